// NUL is removed because nitro-sqlite truncates a string at it.
const REPLACEMENTS = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\0': '',
};

function getReplacement(character) {
  return REPLACEMENTS[character];
}

export function escapeHtmlText(text) {
  return text.replace(/[&<>\0]/g, getReplacement);
}

export function escapeAttribute(text) {
  return text.replace(/[&<>"\0]/g, getReplacement);
}
