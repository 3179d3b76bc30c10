import {findElements, findTextNodes, hasText, wrapInElement} from './dom';
import {isBlock} from './layout';

// Chroma is the largest RGB channel minus the smallest, from 0 for gray to 255.
const MIN_HIGHLIGHT_CHROMA = 20;
const MIN_VIVID_CHROMA = 48;
const MIN_HIGHLIGHT_BRIGHTNESS = 128;

/** Paints `color` over white, so the browser resolves every CSS color syntax. */
function measureColor(color, canvasContext) {
  for (const fillStyle of ['white', color]) {
    canvasContext.fillStyle = fillStyle;
    canvasContext.fillRect(0, 0, 1, 1);
  }
  const channels = canvasContext.getImageData(0, 0, 1, 1).data.slice(0, 3);
  const brightness = Math.max(...channels);
  return {brightness, chroma: brightness - Math.min(...channels)};
}

function hasBackground({style}) {
  return !/^(|transparent|initial|inherit|unset|rgba\(.*, 0\))$/.test(
    style.backgroundColor,
  );
}

function isOnBackground({parentElement}) {
  return (
    parentElement !== null &&
    (hasBackground(parentElement) || isOnBackground(parentElement))
  );
}

/** Returns `{elements, brightness, chroma}` for each color: most frequent first, then palest. */
function findBackgrounds(body) {
  const canvasContext = document
    .createElement('canvas')
    .getContext('2d', {willReadFrequently: true});
  const backgroundsByColor = new Map();
  for (const element of findElements(body.ownerDocument, '[style]').filter(
    hasBackground,
  )) {
    const color = element.style.backgroundColor;
    if (!backgroundsByColor.has(color)) {
      backgroundsByColor.set(color, {
        elements: [],
        ...measureColor(color, canvasContext),
      });
    }
    backgroundsByColor.get(color).elements.push(element);
  }
  return [...backgroundsByColor.values()].sort(
    (first, second) =>
      second.elements.length - first.elements.length ||
      first.chroma - second.chroma,
  );
}

/** Chrome and Safari wrap copied text in a span with this style and the background behind it. */
function isBrowserTextWrapper({style}) {
  return (
    style.getPropertyPriority('display') === 'important' &&
    style.cssFloat === 'none'
  );
}

/** If all text has a background, the page's is a pale one, or else a repeated one. */
function inferPageBackground(body, backgrounds) {
  if (!findTextNodes(body).filter(hasText).every(isOnBackground)) {
    return undefined;
  }
  return (
    backgrounds.find(({chroma}) => chroma < MIN_VIVID_CHROMA) ??
    backgrounds.find(({elements}) => elements.length > 1)
  );
}

function findPageBackground(body, backgrounds) {
  return (
    backgrounds.find(({elements}) => elements.some(isBrowserTextWrapper)) ??
    inferPageBackground(body, backgrounds)
  );
}

function isHighlightColor({chroma, brightness}) {
  return (
    chroma >= MIN_HIGHLIGHT_CHROMA && brightness >= MIN_HIGHLIGHT_BRIGHTNESS
  );
}

/** The background of a block, a button or a code span is decoration. */
function canBeHighlighted(element) {
  return (
    element.matches('span, font, a, b, strong, i, em, u, s') &&
    !isBlock(element)
  );
}

/** Wraps text with a colored background in `mark`. */
export function convertHighlights(body) {
  const backgrounds = findBackgrounds(body);
  const pageBackground = findPageBackground(body, backgrounds);
  backgrounds
    .filter(
      background =>
        background !== pageBackground && isHighlightColor(background),
    )
    .flatMap(background => background.elements)
    .filter(canBeHighlighted)
    .forEach(element => wrapInElement(element, 'mark'));
}
