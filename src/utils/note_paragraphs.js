import {ALLOWED_TAGS, INLINE_TAGS, PARAGRAPH_TAGS} from './note_format';

export const BULLET = '•';

const TAG_SOURCE = `<(/?)(${ALLOWED_TAGS.join('|')})([\\s/][^<>]*)?>`;

function createContainer(tag, attributes, parent) {
  if (tag === 'ol') {
    const startNumber = Number(attributes.match(/\bstart="(\d+)"/)?.[1] ?? 1);
    return {tag, nextNumber: startNumber};
  }
  if (tag === 'li') {
    return {
      tag,
      marker: parent?.tag === 'ol' ? `${parent.nextNumber++}.` : BULLET,
    };
  }
  return {tag};
}

/** Only the first paragraph of a list item shows its marker. */
function takeIndents(containers) {
  const indents = [];
  for (const container of containers) {
    if (container.tag === 'li') {
      indents.push({type: 'list', marker: container.marker});
      container.marker = '';
    } else if (container.tag === 'blockquote') {
      indents.push({type: 'quote'});
    }
  }
  return indents;
}

/**
 * Flattens a note into its first `maxCount` paragraphs, so that a long list or
 * code listing virtualizes like any other text. It only scans for tags, which is
 * much faster without a JIT than a full HTML parse.
 *
 * A `<br>` also starts a paragraph, except in a highlight, which must stay one
 * passage. src/editor/scrolling.js indexes paragraphs by the same rule.
 *
 * A paragraph is `{tag, inlineHtml, indents, startsBlock}`. `inlineHtml` is not
 * sanitized, and may leave tags unclosed. `indents` lists the enclosing list items
 * and quotes, outermost first.
 */
export function parseNoteParagraphs(html, maxCount = Infinity) {
  const tagPattern = new RegExp(TAG_SOURCE, 'gi');
  const paragraphs = [];
  const containers = [];
  const openInlineTags = new Map();
  let paragraphTag = null;
  let startsBlock = true;
  let textStartIndex = 0;
  let reopenedTagsHtml = '';

  // Text outside a paragraph tag, as in `<li>text</li>`, is a paragraph too.
  function endParagraph(textEndIndex) {
    const inlineHtml = html.slice(textStartIndex, textEndIndex);
    if (paragraphTag !== null || inlineHtml.trim() !== '') {
      paragraphs.push({
        tag: paragraphTag ?? 'p',
        inlineHtml: reopenedTagsHtml + inlineHtml,
        indents: takeIndents(containers),
        startsBlock,
      });
      startsBlock = containers.length === 0;
    }
    textStartIndex = tagPattern.lastIndex;
  }

  function handleInlineTag(tag, match) {
    const [tagHtml, closingSlash] = match;
    if (closingSlash) {
      openInlineTags.delete(tag);
    } else if (tag !== 'br') {
      openInlineTags.set(tag, tagHtml);
    } else if (!openInlineTags.has('mark')) {
      paragraphTag ??= 'p';
      endParagraph(match.index);
      startsBlock = false;
      reopenedTagsHtml = [...openInlineTags.values()].join('');
    }
  }

  function handleBlockTag(tag, match) {
    const [, closingSlash, , attributes = ''] = match;
    endParagraph(match.index);
    paragraphTag = null;
    reopenedTagsHtml = '';
    openInlineTags.clear();

    if (PARAGRAPH_TAGS.includes(tag)) {
      paragraphTag = closingSlash ? null : tag;
    } else if (closingSlash) {
      containers.pop();
      startsBlock ||= containers.length === 0;
    } else {
      containers.push(createContainer(tag, attributes, containers.at(-1)));
    }
  }

  while (paragraphs.length < maxCount) {
    const match = tagPattern.exec(html);
    if (match === null) {
      endParagraph(html.length);
      break;
    }
    const tag = match[2].toLowerCase();
    if (INLINE_TAGS.includes(tag)) {
      handleInlineTag(tag, match);
    } else {
      handleBlockTag(tag, match);
    }
  }
  return paragraphs;
}
