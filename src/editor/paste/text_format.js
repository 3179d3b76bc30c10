import {getWebUrl} from './links';

const HEADING_SELECTOR = 'h1, h2, h3, h4, h5, h6, [role="heading"], p.MsoTitle';
const BOLD_SELECTOR =
  'b, strong, th, thead td, dt, [role="columnheader"], [role="rowheader"]';
const ITALIC_TAGS = ['i', 'em', 'cite', 'dfn', 'var'];
const STRIKE_TAGS = ['s', 'del', 'strike'];
const CODE_TAGS = ['code', 'kbd', 'pre', 'samp', 'tt'];
const PREFORMATTED_TAGS = ['pre', 'textarea'];
const MONOSPACE_FONTS = /monospace|\bmono\b|courier|consolas|menlo|monaco/i;
const MIN_BOLD_WEIGHT = 600;
const MAX_HEADING_LEVEL = 3;

export const DEFAULT_FORMAT = {
  paragraphTag: 'p',
  whiteSpace: 'normal',
  href: null,
  isHighlighted: false,
  isBold: false,
  isItalic: false,
  isStruck: false,
  isCode: false,
};

function getOwnStyle(element, property) {
  const value = element.style[property];
  return value === 'inherit' || value.startsWith('var(') ? '' : value;
}

function getParagraphTag(element, inheritedTag) {
  if (!element.matches(HEADING_SELECTOR)) {
    return inheritedTag;
  }
  const levelSource = element.getAttribute('aria-level') ?? element.localName;
  const level = Number(levelSource.match(/[1-9]/)?.[0] ?? 1);
  return `h${Math.min(level, MAX_HEADING_LEVEL)}`;
}

/** A style overrides the tag: Google Docs wraps a whole copy in a `b` of normal weight. */
function isBold(element, paragraphTag, isParentBold) {
  const weight = getOwnStyle(element, 'fontWeight');
  // The weight of a heading belongs to the heading, not to its text.
  if (paragraphTag !== 'p') {
    return element
      .closest(`b, strong, ${HEADING_SELECTOR}`)
      .matches('b, strong');
  }
  if (weight) {
    return weight.startsWith('bold') || Number(weight) >= MIN_BOLD_WEIGHT;
  }
  return isParentBold || element.matches(BOLD_SELECTOR);
}

function isItalic(element, isParentItalic) {
  const fontStyle = getOwnStyle(element, 'fontStyle');
  return fontStyle
    ? /italic|oblique/.test(fontStyle)
    : isParentItalic || ITALIC_TAGS.includes(element.localName);
}

/** Returns the format of the text in `element`, given the format of its parent. */
export function getTextFormat(element, parentFormat) {
  const {localName, style} = element;
  const paragraphTag = getParagraphTag(element, parentFormat.paragraphTag);
  return {
    paragraphTag,
    whiteSpace:
      getOwnStyle(element, 'whiteSpace') ||
      (PREFORMATTED_TAGS.includes(localName) ? 'pre' : parentFormat.whiteSpace),
    href: localName === 'a' ? getWebUrl(element, 'href') : parentFormat.href,
    isHighlighted: parentFormat.isHighlighted || localName === 'mark',
    isBold: isBold(element, paragraphTag, parentFormat.isBold),
    isItalic: isItalic(element, parentFormat.isItalic),
    isStruck:
      parentFormat.isStruck ||
      STRIKE_TAGS.includes(localName) ||
      (style.textDecorationLine || style.textDecoration).includes(
        'line-through',
      ),
    isCode:
      parentFormat.isCode ||
      CODE_TAGS.includes(localName) ||
      MONOSPACE_FONTS.test(style.fontFamily),
  };
}
