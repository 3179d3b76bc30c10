import {CONTAINER_TAGS, PARAGRAPH_TAGS} from './note_format';

export const BULLET = '•';

const BLOCK_TAG_SOURCE = `<(/?)(${[...PARAGRAPH_TAGS, ...CONTAINER_TAGS].join('|')})(\\s[^<>]*)?>`;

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
 * Flattens a note into its first `maxCount` paragraphs, so that a long list
 * virtualizes like any other text. It scans block tags only, which is much
 * faster without a JIT than a full HTML parse.
 *
 * A paragraph is `{tag, inlineHtml, indents, startsBlock}`. `inlineHtml` is not
 * sanitized. `indents` lists the enclosing list items and quotes, outermost first.
 */
export function parseNoteParagraphs(html, maxCount = Infinity) {
  const blockTagPattern = new RegExp(BLOCK_TAG_SOURCE, 'gi');
  const paragraphs = [];
  const containers = [];
  let paragraphTag = null;
  let startsBlock = true;
  let textStartIndex = 0;

  // Text outside a paragraph tag, as in `<li>text</li>`, is a paragraph too.
  function endParagraph(textEndIndex) {
    const inlineHtml = html.slice(textStartIndex, textEndIndex);
    if (paragraphTag !== null || inlineHtml.trim() !== '') {
      paragraphs.push({
        tag: paragraphTag ?? 'p',
        inlineHtml,
        indents: takeIndents(containers),
        startsBlock,
      });
      startsBlock = containers.length === 0;
    }
    paragraphTag = null;
  }

  while (paragraphs.length < maxCount) {
    const match = blockTagPattern.exec(html);
    endParagraph(match?.index ?? html.length);
    if (match === null) {
      break;
    }
    textStartIndex = blockTagPattern.lastIndex;

    const [, closingSlash, tagName, attributes = ''] = match;
    const tag = tagName.toLowerCase();
    if (PARAGRAPH_TAGS.includes(tag)) {
      paragraphTag = closingSlash ? null : tag;
    } else if (closingSlash) {
      containers.pop();
      startsBlock ||= containers.length === 0;
    } else {
      containers.push(createContainer(tag, attributes, containers.at(-1)));
    }
  }
  return paragraphs;
}
