import {escapeAttribute, escapeHtmlText} from '../../utils/html_escaping';

const MARK_TAGS = Object.entries({
  isCode: 'code',
  isStruck: 's',
  isItalic: 'i',
  isBold: 'b',
  isHighlighted: 'mark',
});

function hasSameMarks(format, otherFormat) {
  return (
    format.href === otherFormat.href &&
    MARK_TAGS.every(([flag]) => format[flag] === otherFormat[flag])
  );
}

/** Syntax highlighting has a span a token, which would multiply the size of the result. */
function mergeRuns(runs) {
  const mergedRuns = [];
  for (const {text, format} of runs) {
    const lastRun = mergedRuns[mergedRuns.length - 1];
    if (lastRun && hasSameMarks(lastRun.format, format)) {
      lastRun.text += text;
    } else {
      mergedRuns.push({text, format});
    }
  }
  return mergedRuns;
}

function serializeRun({text, format}) {
  let html = escapeHtmlText(text).replace(/\n/g, '<br>');
  for (const [flag, tag] of MARK_TAGS) {
    if (format[flag]) {
      html = `<${tag}>${html}</${tag}>`;
    }
  }
  return format.href
    ? `<a href="${escapeAttribute(format.href)}">${html}</a>`
    : html;
}

/** The schema requires a list item to start with `p`, so a heading there becomes bold. */
function serializeParagraph({tag, runs}, startsListItem) {
  const html = mergeRuns(runs).map(serializeRun).join('');
  return startsListItem && tag !== 'p'
    ? `<p><b>${html}</b></p>`
    : `<${tag}>${html}</${tag}>`;
}

function getOpeningTags({tag, listTag, number}) {
  if (tag !== 'li') {
    return [`<${tag}>`];
  }
  return [listTag === 'ol' ? `<ol start="${number}">` : '<ul>', '<li>'];
}

function getClosingTags({tag, listTag}) {
  return tag === 'li' ? ['</li>', `</${listTag}>`] : [`</${tag}>`];
}

function areConsecutiveItems(first, second) {
  return (
    first?.tag === 'li' &&
    first.listTag === second?.listTag &&
    (first.listTag === 'ul' || first.number + 1 === second.number)
  );
}

function serializeContainerTransition(previous, next) {
  let sharedCount = 0;
  while (
    sharedCount < previous.length &&
    previous[sharedCount] === next[sharedCount]
  ) {
    sharedCount += 1;
  }
  const closingTags = previous
    .slice(sharedCount)
    .reverse()
    .flatMap(getClosingTags);
  const openingTags = next.slice(sharedCount).flatMap(getOpeningTags);
  if (areConsecutiveItems(previous[sharedCount], next[sharedCount])) {
    // Their list stays open.
    closingTags.pop();
    openingTags.shift();
  }
  // An item that starts with a list or a quote gets the `p` that the schema requires.
  return [...closingTags, ...openingTags]
    .join('')
    .replace(/<li>(?=<)/g, '<li><p></p>');
}

/** Returns the HTML for the result of `extractParagraphs`. */
export function serializeParagraphs(paragraphs) {
  let html = '';
  let openContainers = [];
  for (const paragraph of paragraphs) {
    const transition = serializeContainerTransition(
      openContainers,
      paragraph.containers,
    );
    html +=
      transition + serializeParagraph(paragraph, transition.endsWith('<li>'));
    openContainers = paragraph.containers;
  }
  return html + serializeContainerTransition(openContainers, []);
}
