import {findElements, wrapInElement} from './dom';

const LIST_STYLE = /mso-list:\s*(l\d+)\s+level(\d)/i;

// Bullets are symbols, or a letter without punctuation in a symbol font, such as "o".
const ORDERED_MARKER = /\d|\p{L}[.)]/u;

/** Removes the bullet or number that Word writes as text, and returns it. */
function extractMarker(paragraph) {
  const marker = paragraph.querySelector(
    '[style*="mso-list"][style*="ignore" i]',
  );
  marker?.remove();
  return marker?.textContent ?? '';
}

/**
 * Word writes a list as sibling paragraphs with an `mso-list` style. Each becomes
 * a list of one item with an `aria-level`; serialization joins consecutive items.
 */
export function convertWordLists(body) {
  const countersByListId = new Map();

  for (const paragraph of findElements(body, 'p[style*="mso-list"]')) {
    const match = paragraph.getAttribute('style').match(LIST_STYLE);
    if (!match) {
      continue;
    }
    const listId = match[1];
    const level = Number(match[2]);
    const marker = extractMarker(paragraph);
    const markerDigits = marker.match(/(\d+)\D*$/)?.[1];

    // Indexed by level. An item restarts the numbering of the levels below it.
    const counters = (countersByListId.get(listId) ?? []).slice(0, level + 1);
    counters[level] = markerDigits
      ? Number(markerDigits)
      : (counters[level] ?? 0) + 1;
    countersByListId.set(listId, counters);

    const item = wrapInElement(paragraph, 'li');
    item.setAttribute('aria-level', level);
    item.setAttribute('value', counters[level]);
    wrapInElement(item, ORDERED_MARKER.test(marker) ? 'ol' : 'ul');
  }
}
