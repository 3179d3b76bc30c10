import {createSampleAudio} from './sample_audio';

/** In `text`, `[words]` are highlighted and `*words*` are bold. */
function formatText(text) {
  return text
    .replace(/\[(.+?)\]/g, '<mark>$1</mark>')
    .replace(/\*(.+?)\*/g, '<b>$1</b>');
}

/** A block is a paragraph's text, HTML that starts with a tag, or an array of bullet points. */
function formatBlock(block) {
  if (Array.isArray(block)) {
    return `<ul>${block.map(item => `<li><p>${formatText(item)}</p></li>`).join('')}</ul>`;
  }
  return formatText(block.startsWith('<') ? block : `<p>${block}</p>`);
}

export function describeNote(title, ...blocks) {
  return {title, html: blocks.map(formatBlock).join('')};
}

export function describeChecklist(title, doneTexts, openTexts) {
  return {
    title,
    items: [
      ...doneTexts.map(text => ({text, done: true})),
      ...openTexts.map(text => ({text})),
    ],
  };
}

export function describeVoiceNote(title, ...durationsInSeconds) {
  const durationsMs = durationsInSeconds.map(seconds => seconds * 1000);
  return {
    title,
    clips: durationsMs.map(durationMs => ({
      durationMs,
      content: createSampleAudio(durationMs),
    })),
  };
}
