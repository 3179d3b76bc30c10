import {
  findElements,
  findTextNodes,
  hasText,
  removeElements,
  replaceWithElement,
} from './dom';

// In order: web pages, Google Docs, Evernote and Tiptap, Quill, Notion.
const CHECKBOX_SELECTOR = `
  input[type="checkbox"], input[type="radio"], [role="checkbox"], li[data-checked],
  li[data-list$="checked"], .checkbox-on, .checkbox-off`;
const CHECKED_SELECTOR = `
  [checked], [aria-checked="true"], [data-checked="true"],
  [data-list="checked"], .checkbox-on`;

// The elements that draw a box. Google Docs uses an image.
const BOX_SELECTOR =
  'input[type="checkbox"], input[type="radio"], img[aria-roledescription="checkbox"]';

/** The text of a list item may be in a block of its own, after the box. */
function findItemText(checkbox) {
  const item = checkbox.closest('li');
  if (
    item === checkbox ||
    item?.querySelector(CHECKBOX_SELECTOR) === checkbox
  ) {
    return findTextNodes(item).find(hasText);
  }
  return undefined;
}

/** Replaces each checkbox with ☑ or ☐. */
export function convertCheckboxes(body) {
  const prefixedNodes = new Set();
  for (const checkbox of findElements(body, CHECKBOX_SELECTOR)) {
    const node = findItemText(checkbox) ?? checkbox;
    // An item may state its value twice: as an attribute and as an input.
    if (!prefixedNodes.has(node)) {
      prefixedNodes.add(node);
      const prefix = checkbox.matches(CHECKED_SELECTOR) ? '☑ ' : '☐ ';
      if (node === checkbox) {
        checkbox.before(prefix);
      } else {
        node.data = prefix + node.data.trimStart();
      }
    }
  }
  removeElements(body, BOX_SELECTOR);
}

/** Replaces each input and drop-down with the value that it shows. */
export function convertFields(body) {
  for (const input of findElements(body, 'input')) {
    replaceWithElement(input, 'label', input.value || input.placeholder);
  }
  for (const select of findElements(body, 'select')) {
    const labels = findElements(select, ':checked').map(option => option.label);
    replaceWithElement(select, 'label', labels.join(', '));
  }
}
