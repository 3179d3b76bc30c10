import {escapeAttribute, escapeHtmlText} from '../utils/html_escaping';
import {sumNumbers} from '../utils/numbers';

const NODE_TAGS = {
  paragraph: 'p',
  blockquote: 'blockquote',
  bulletList: 'ul',
  orderedList: 'ol',
  listItem: 'li',
};
const MARK_TAGS = {
  link: 'a',
  highlight: 'mark',
  bold: 'b',
  italic: 'i',
  strike: 's',
  code: 'code',
};

const textEncoder = new TextEncoder();

// ProseMirror nodes are immutable, so an unchanged node is serialized once.
const serializedNodes = new WeakMap();

function getOpeningMarkTag({type, attrs}) {
  return type.name === 'link'
    ? `<a href="${escapeAttribute(attrs.href)}">`
    : `<${MARK_TAGS[type.name]}>`;
}

function getClosingMarkTag({type}) {
  return `</${MARK_TAGS[type.name]}>`;
}

/** Keeps the shared outer marks open, so one highlighted passage stays one element. */
function serializeMarkTransition(openMarks, nextMarks) {
  let sharedCount = 0;
  while (
    sharedCount < openMarks.length &&
    nextMarks[sharedCount]?.eq(openMarks[sharedCount])
  ) {
    sharedCount += 1;
  }
  return [
    ...openMarks.slice(sharedCount).reverse().map(getClosingMarkTag),
    ...nextMarks.slice(sharedCount).map(getOpeningMarkTag),
  ].join('');
}

function serializeInlineContent(textblock) {
  let html = '';
  let openMarks = [];
  textblock.forEach(child => {
    html += serializeMarkTransition(openMarks, child.marks);
    html += child.isText ? escapeHtmlText(child.text) : '<br>';
    openMarks = child.marks;
  });
  return html + serializeMarkTransition(openMarks, []);
}

function getTags({type, attrs}) {
  const tag =
    type.name === 'heading' ? `h${attrs.level}` : NODE_TAGS[type.name];
  const attributes =
    tag === 'ol' && attrs.start !== 1 ? ` start="${attrs.start}"` : '';
  return {openingTag: `<${tag}${attributes}>`, closingTag: `</${tag}>`};
}

function serializeTextblock(node) {
  const {openingTag, closingTag} = getTags(node);
  const html = openingTag + serializeInlineContent(node) + closingTag;
  return {blocks: [html], byteCount: textEncoder.encode(html).length};
}

function serializeContainer(node) {
  const {openingTag, closingTag} = getTags(node);
  return {
    blocks: [openingTag].concat(getBlocks(node), closingTag),
    byteCount: openingTag.length + countBytes(node) + closingTag.length,
  };
}

function serializeNode(node) {
  if (!serializedNodes.has(node)) {
    serializedNodes.set(
      node,
      node.isTextblock ? serializeTextblock(node) : serializeContainer(node),
    );
  }
  return serializedNodes.get(node);
}

/**
 * Returns the HTML inside `parentNode` as blocks, which the host concatenates. A block
 * is one paragraph or one tag of a list or quote, so an edit in a long list changes few.
 */
export function getBlocks(parentNode) {
  // This runs on every keystroke, and flatMap is several times slower.
  const blocks = [];
  for (const child of parentNode.children) {
    for (const block of serializeNode(child).blocks) {
      blocks.push(block);
    }
  }
  return blocks;
}

/** Returns the UTF-8 size of the HTML inside `parentNode`. */
export function countBytes(parentNode) {
  return sumNumbers(
    parentNode.children.map(child => serializeNode(child).byteCount),
  );
}
