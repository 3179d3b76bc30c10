import {findElements, findTextNodes, hasText} from './dom';
import {
  convertToParagraphs,
  createNoteHtml,
  preserveWhiteSpace,
} from './html_conversion';
import {isBlock} from './layout';

/** Collapsing would drop the spaces around a phrase, but it keeps a no-break space. */
function preserveEdgeSpaces(body) {
  const textNodes = findTextNodes(body).filter(hasText);
  const firstNode = textNodes[0];
  const lastNode = textNodes[textNodes.length - 1];
  if (firstNode && /^ \S/.test(firstNode.data)) {
    firstNode.deleteData(0, 1);
    firstNode.before('\u00a0');
  }
  if (lastNode && /\S $/.test(lastNode.data)) {
    lastNode.deleteData(lastNode.length - 1, 1);
    lastNode.after('\u00a0');
  }
}

function hasVisibleText({runs}) {
  return runs.some(run => /\S/.test(run.text));
}

/** Empties blank paragraphs, which Word fills with a space, and drops those at either end. */
function trimParagraphs(paragraphs) {
  const visibilities = paragraphs.map(hasVisibleText);
  return paragraphs
    .map((paragraph, index) =>
      visibilities[index] ? paragraph : {...paragraph, runs: []},
    )
    .slice(visibilities.indexOf(true), visibilities.lastIndexOf(true) + 1);
}

/** An open edge of a slice joins the text beside the caret; a depth of 0 keeps the block whole. */
function getOpenDepth({tag, containers}, isAlwaysOpen) {
  const isPlainParagraph = tag === 'p' && containers.length === 0;
  if (!isPlainParagraph && !isAlwaysOpen) {
    return 0;
  }
  const listCount = containers.filter(
    container => container.tag === 'li',
  ).length;
  return listCount + containers.length + 1;
}

/**
 * Converts `body` to ProseMirror's clipboard format, whose white space it preserves.
 * Returns null if `body` has nothing to show.
 */
export function createClipboardHtml(body, $caret) {
  const isEditorCopy = body.querySelector('[data-pm-slice]') !== null;
  if (isEditorCopy) {
    preserveWhiteSpace(body);
  } else if (!findElements(body, '*').some(isBlock)) {
    preserveEdgeSpaces(body);
  }
  const allParagraphs = convertToParagraphs(body);
  const paragraphs = isEditorCopy
    ? allParagraphs
    : trimParagraphs(allParagraphs);
  if (paragraphs.length === 0) {
    return null;
  }

  // Open edges make pasted items siblings of the item at the caret.
  const isCaretNested = $caret.depth > 1;
  const isAlwaysOpen = isEditorCopy || isCaretNested || paragraphs.length === 1;
  const openStart = getOpenDepth(paragraphs[0], isAlwaysOpen);
  const openEnd = getOpenDepth(paragraphs[paragraphs.length - 1], isAlwaysOpen);
  return `<div data-pm-slice="${openStart} ${openEnd} []">${createNoteHtml(paragraphs)}</div>`;
}
