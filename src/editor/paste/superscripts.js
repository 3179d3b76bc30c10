import {findElements, findTextNodes, hasText} from './dom';

function createNotation(operator, characters, forms) {
  return {
    operator,
    formsByCharacter: new Map(
      [...characters].map((character, index) => [character, forms[index]]),
    ),
  };
}

export const SUPERSCRIPT = createNotation(
  '^',
  '0123456789+-−–=()abcdefghijklmnoprstuvwxyz',
  '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ',
);
export const SUBSCRIPT = createNotation(
  '_',
  '0123456789+-−–=()aehijklmnoprstuvx',
  '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ',
);

// Keys are tag names and values of `vertical-align`.
const NOTATIONS = new Map([
  ['sup', SUPERSCRIPT],
  ['super', SUPERSCRIPT],
  ['sub', SUBSCRIPT],
]);

// Citations such as [1], and these signs, mean the same on the baseline.
const BASELINE_TEXT = /^\s*(\[.*\]|[*†‡®™©°′″]*)\s*$/;

function hasUnicodeForms(text, {formsByCharacter}) {
  return [...text.replace(/\s/g, '')].every(character =>
    formsByCharacter.has(character),
  );
}

function convertToUnicodeForms(text, {formsByCharacter}) {
  return text.replace(/\S/g, character => formsByCharacter.get(character));
}

/** `notation` is SUPERSCRIPT or SUBSCRIPT. */
export function formatInNotation(text, notation) {
  if (BASELINE_TEXT.test(text)) {
    return text;
  }
  return hasUnicodeForms(text, notation)
    ? convertToUnicodeForms(text, notation)
    : `${notation.operator}(${text})`;
}

function getNotation({localName, style}) {
  return NOTATIONS.get(localName) ?? NOTATIONS.get(style.verticalAlign);
}

/** Some editors mark one exponent twice, with a tag and with a style. */
function repeatsParentNotation(element) {
  return (
    getNotation(element.parentElement) === getNotation(element) &&
    element.parentElement.textContent === element.textContent
  );
}

/** Changes text nodes only, so a footnote keeps its link. */
function convertElement(element, notation) {
  const textNodes = findTextNodes(element).filter(hasText);
  if (hasUnicodeForms(element.textContent, notation)) {
    for (const textNode of textNodes) {
      textNode.data = convertToUnicodeForms(textNode.data, notation);
    }
  } else {
    const firstNode = textNodes[0];
    const lastNode = textNodes[textNodes.length - 1];
    firstNode.insertData(firstNode.data.search(/\S/), `${notation.operator}(`);
    lastNode.insertData(lastNode.data.trimEnd().length, ')');
  }
}

/** A note has no `sup` or `sub`, and dropping them would turn 10³ into 103. */
export function convertSuperscriptsAndSubscripts(body) {
  const elements = findElements(body, 'sup, sub, [style*="vertical-align" i]');
  // Reverse document order converts a nested exponent before its parent.
  for (const element of elements.reverse()) {
    const notation = getNotation(element);
    if (
      notation &&
      !BASELINE_TEXT.test(element.textContent) &&
      !repeatsParentNotation(element)
    ) {
      convertElement(element, notation);
    }
  }
}
