import {DomUtils, parseDocument} from 'htmlparser2';
import {
  CONTAINER_TAGS,
  hasWebScheme,
  PARAGRAPH_TAGS,
} from '../utils/note_format';

// These functions convert a note's HTML to mdast nodes. Stored HTML is untrusted:
// any other element gives only its text, and `script` and `style` give nothing.

const BLOCK_TAGS = [...PARAGRAPH_TAGS, ...CONTAINER_TAGS];
const WORD_EDGES = /^[\p{L}\p{N}](.*[\p{L}\p{N}])?$/u;
const HTML_BREAK = {type: 'html', value: '<br>'};

function wrapInHtmlTag(tag, children) {
  return [
    {type: 'html', value: `<${tag}>`},
    ...children,
    {type: 'html', value: `</${tag}>`},
  ];
}

/** `~~` is literal text when a space or punctuation is inside it and a letter outside. */
function convertStrikethrough(children) {
  const [{type, value}] = children;
  const canUseTildes =
    children.length === 1 && type === 'text' && WORD_EDGES.test(value);
  return canUseTildes
    ? {type: 'delete', children}
    : wrapInHtmlTag('s', children);
}

function convertTextToCode(node) {
  if (node.children) {
    return {...node, children: node.children.map(convertTextToCode)};
  }
  return node.type === 'text' ? {type: 'inlineCode', value: node.value} : node;
}

function convertInlineElement({name, attribs}, children) {
  switch (name) {
    case 'b':
      return {type: 'strong', children};
    case 'i':
      return {type: 'emphasis', children};
    case 's':
      return convertStrikethrough(children);
    case 'mark':
      return wrapInHtmlTag('mark', children);
    case 'code':
      return children.map(convertTextToCode);
    case 'a':
      return hasWebScheme(attribs.href)
        ? {type: 'link', url: attribs.href, children}
        : children;
    default:
      return children;
  }
}

function convertInlineNodes(nodes) {
  return nodes.flatMap(node => {
    if (node.type === 'text') {
      return {type: 'text', value: node.data};
    }
    if (node.type !== 'tag') {
      return [];
    }
    if (node.name === 'br') {
      return HTML_BREAK;
    }
    const children = convertInlineNodes(node.children);
    return children.length === 0 ? [] : convertInlineElement(node, children);
  });
}

function isCodeBlock(children) {
  return (
    children.includes(HTML_BREAK) &&
    children.every(child => child === HTML_BREAK || child.type === 'inlineCode')
  );
}

/** Markdown's own line break is reliable only outside formatting and before plain text. */
function simplifyBreak(node, index, siblings) {
  return node === HTML_BREAK && siblings[index + 1].type === 'text'
    ? {type: 'break'}
    : node;
}

function convertParagraph(tag, nodes) {
  const allChildren = convertInlineNodes(nodes);
  // Markdown has no empty paragraph and no final line break.
  const children = allChildren.slice(
    0,
    allChildren.findLastIndex(child => child !== HTML_BREAK) + 1,
  );
  if (children.length === 0) {
    return [];
  }
  if (tag !== 'p') {
    return {type: 'heading', depth: Number(tag[1]), children};
  }
  if (isCodeBlock(children)) {
    const parts = children.map(child =>
      child === HTML_BREAK ? '\n' : child.value,
    );
    return {type: 'code', value: parts.join('')};
  }
  return {type: 'paragraph', children: children.map(simplifyBreak)};
}

function convertBlockElement({name, attribs, children}) {
  if (PARAGRAPH_TAGS.includes(name)) {
    return convertParagraph(name, children);
  }
  if (name === 'blockquote') {
    return {type: 'blockquote', children: convertBlockNodes(children)};
  }
  if (name === 'li') {
    return convertBlockNodes(children);
  }
  return {
    type: 'list',
    ordered: name === 'ol',
    start: Number(attribs.start ?? 1),
    spread: false,
    children: groupIntoBlocks(children).map(item => ({
      type: 'listItem',
      spread: false,
      children: convertBlockNodes([item]),
    })),
  };
}

/** Wraps each run of inline nodes that holds text in a paragraph. */
function groupIntoBlocks(nodes) {
  const blocks = [];
  let openParagraph = null;
  for (const node of nodes) {
    if (BLOCK_TAGS.includes(node.name)) {
      blocks.push(node);
      openParagraph = null;
    } else if (openParagraph) {
      openParagraph.children.push(node);
    } else if (DomUtils.textContent(node).trim() !== '') {
      openParagraph = {name: 'p', children: [node]};
      blocks.push(openParagraph);
    }
  }
  return blocks;
}

function convertBlockNodes(nodes) {
  return groupIntoBlocks(nodes).flatMap(convertBlockElement);
}

export function convertNoteHtml(html) {
  return convertBlockNodes(parseDocument(html).children);
}
