import {formatDuration} from '../utils/formatting';
import {sanitizeInlineHtml} from '../utils/inline_html';
import {parseNoteParagraphs} from '../utils/note_paragraphs';
import {getPlainText} from '../utils/note_text';

const LINKS = /<a href="([^"]*)">(.*?)<\/a>/g;

function formatLink(label, url) {
  return !label || label === url ? url : `${label} (${url})`;
}

function formatParagraph({indents, inlineHtml}) {
  const prefix = indents
    .map(({type, marker}) => (type === 'quote' ? '> ' : `${marker || ' '} `))
    .join('');
  const html = sanitizeInlineHtml(inlineHtml).replace(
    LINKS,
    (link, url, label) => formatLink(label, url),
  );
  return prefix + getPlainText(html);
}

/** `content` comes from `readPageContent`. */
export function formatPageText({title, html, items, clips, attachments}) {
  const sections = [
    [title ?? ''],
    parseNoteParagraphs(html).map(formatParagraph),
    items.map(({text, done}) => `${done ? '[x]' : '[ ]'} ${text}`),
    clips.map(formatClipLabel),
    attachments.map(attachment =>
      attachment.url
        ? formatLink(attachment.title, attachment.url)
        : `Attachment: ${attachment.title ?? attachment.kind}`,
    ),
  ];
  return sections
    .map(lines => lines.join('\n').trimEnd())
    .filter(section => section !== '')
    .join('\n\n');
}

export function formatClipLabel(clip, clipIndex) {
  return `Recording ${clipIndex + 1} (${formatDuration(clip.durationMs)})`;
}
