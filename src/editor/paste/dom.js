/** Returns a static array, so callers can change the tree while they iterate. */
export function findElements(root, selector) {
  return [...root.querySelectorAll(selector)];
}

export function removeElements(root, selector) {
  findElements(root, selector).forEach(element => element.remove());
}

export function findTextNodes(root) {
  const walker = root.ownerDocument.createTreeWalker(
    root,
    NodeFilter.SHOW_TEXT,
  );
  const textNodes = [];
  while (walker.nextNode()) {
    textNodes.push(walker.currentNode);
  }
  return textNodes;
}

export function hasText(node) {
  return /\S/.test(node.textContent);
}

/** Puts a new element at the position of `node`, in its inert document, and returns it. */
export function replaceWithElement(node, tagName, ...children) {
  const element = node.ownerDocument.createElement(tagName);
  node.replaceWith(element);
  element.append(...children);
  return element;
}

export function wrapInElement(node, tagName) {
  return replaceWithElement(node, tagName, node);
}
