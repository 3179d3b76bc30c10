import {escapeAttribute, escapeHtmlText} from '../utils/html_escaping';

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

// ProseMirror nodes are immutable, so an unchanged block is serialized once.
const serializedBlocks = new WeakMap();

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

function serializeChildren(node) {
  let html = '';
  let openMarks = [];
  node.forEach(child => {
    html +=
      serializeMarkTransition(openMarks, child.marks) + serializeNode(child);
    openMarks = child.marks;
  });
  return html + serializeMarkTransition(openMarks, []);
}

function serializeNode(node) {
  if (node.isText) {
    return escapeHtmlText(node.text);
  }
  if (node.type.name === 'hardBreak') {
    return '<br>';
  }
  const tag =
    node.type.name === 'heading'
      ? `h${node.attrs.level}`
      : NODE_TAGS[node.type.name];
  const attributes =
    tag === 'ol' && node.attrs.start !== 1
      ? ` start="${node.attrs.start}"`
      : '';
  return `<${tag}${attributes}>${serializeChildren(node)}</${tag}>`;
}

/** Returns `{html, byteCount}` for a top-level node. */
export function serializeBlock(node) {
  if (!serializedBlocks.has(node)) {
    const html = serializeNode(node);
    serializedBlocks.set(node, {
      html,
      byteCount: textEncoder.encode(html).length,
    });
  }
  return serializedBlocks.get(node);
}
