import {isBlock, isInlineBox} from './layout';
import {ParagraphBuilder} from './paragraph_builder';
import {DATA_ROW_ATTRIBUTE} from './tables';
import {DEFAULT_FORMAT, getTextFormat} from './text_format';

const LIST_TAGS = ['ul', 'ol'];

// Punctuation for what a browser generates, or shows by position.
const DELIMITERS = new Map([
  ['q', ['“', '”']],
  ['rt', ['(', ')']],
]);

function getIntegerAttribute(element, attributeName) {
  const value = element.getAttribute(attributeName);
  return /^\d{1,9}$/.test(value) ? Number(value) : null;
}

function createList(element, parentList) {
  return {
    tag: element.localName,
    level: parentList.level + 1,
    nextNumber: getIntegerAttribute(element, 'start') ?? 1,
  };
}

function addListItem(element, list) {
  const number = getIntegerAttribute(element, 'value') ?? list.nextNumber;
  list.nextNumber = number + 1;
  const level =
    getIntegerAttribute(element, 'aria-level') ??
    getIntegerAttribute(element, 'data-aria-level') ??
    list.level;
  return {tag: 'li', listTag: list.tag, number, level};
}

/**
 * Google Docs, Word and Apple Notes write a nested item after its parent item, not
 * inside it. Its parents are then among the containers of the previous paragraph.
 */
function getItemContainers(item, containers, previousContainers) {
  const enclosingLevel = Math.max(0, ...containers.map(({level = 0}) => level));
  const impliedParents = previousContainers.filter(
    ({level = 0}) => level > enclosingLevel && level < item.level,
  );
  return [...containers, ...impliedParents, item];
}

/** A table row and a code block are one paragraph each, whatever blocks they hold. */
function getBlockSeparator(element, format, parentSeparator) {
  if (parentSeparator === 'space' || element.hasAttribute(DATA_ROW_ATTRIBUTE)) {
    return 'space';
  }
  const isCodeBlock =
    format.isCode &&
    format.whiteSpace.startsWith('pre') &&
    element.matches('pre, div');
  return isCodeBlock ? 'line' : parentSeparator;
}

function createContext(element, parentContext, builder) {
  const format = getTextFormat(element, parentContext.format);
  const context = {
    ...parentContext,
    format,
    blockSeparator: getBlockSeparator(
      element,
      format,
      parentContext.blockSeparator,
    ),
  };
  if (LIST_TAGS.includes(element.localName)) {
    context.list = createList(element, context.list);
  } else if (element.localName === 'li') {
    const item = addListItem(element, context.list);
    context.containers = getItemContainers(
      item,
      context.containers,
      builder.lastContainers,
    );
  } else if (element.localName === 'blockquote') {
    context.containers = [...context.containers, {tag: 'blockquote'}];
  }
  // A list or a heading in the first cell must not apply to the whole row.
  if (context.blockSeparator === 'space') {
    context.containers = parentContext.containers;
    context.format = {...format, paragraphTag: 'p', whiteSpace: 'normal'};
  }
  return context;
}

function appendBoundary(element, context, builder) {
  if (!isBlock(element)) {
    if (isInlineBox(element)) {
      builder.appendWordBoundary(context);
    }
  } else if (context.blockSeparator === 'space') {
    builder.appendSpace(context);
  } else if (context.blockSeparator === 'line') {
    builder.endLine(context);
  } else {
    builder.endParagraph();
  }
}

function getDelimiters({localName}, {blockSeparator}) {
  if (localName === 'li' && blockSeparator === 'space') {
    return ['• ', ''];
  }
  return DELIMITERS.get(localName) ?? ['', ''];
}

function appendElement(element, parentContext, builder) {
  const context = createContext(element, parentContext, builder);
  const [prefix, suffix] = getDelimiters(element, context);
  appendBoundary(element, parentContext, builder);
  builder.appendText(prefix, context);
  appendChildren(element, context, builder);
  builder.appendText(suffix, context);
  appendBoundary(element, parentContext, builder);
}

function appendChildren(element, context, builder) {
  for (const node of element.childNodes) {
    if (node.nodeType === Node.TEXT_NODE) {
      builder.appendText(node.data, context);
    } else if (node.localName === 'br' && context.blockSeparator === 'space') {
      builder.appendSpace(context);
    } else if (node.localName === 'br') {
      builder.appendLineBreak(context);
    } else if (node.nodeType === Node.ELEMENT_NODE) {
      appendElement(node, context, builder);
    }
  }
}

/**
 * Flattens `body` into the paragraphs of a ParagraphBuilder. The `containers` of a
 * paragraph are its list items and quotes, outermost first, compared by identity.
 */
export function extractParagraphs(body) {
  const builder = new ParagraphBuilder();
  const rootContext = {
    format: DEFAULT_FORMAT,
    containers: [],
    // Holds items that were copied without their list.
    list: {tag: 'ul', level: 0, nextNumber: 1},
    blockSeparator: 'paragraph',
  };
  appendChildren(body, rootContext, builder);
  builder.endParagraph();
  return builder.paragraphs;
}
