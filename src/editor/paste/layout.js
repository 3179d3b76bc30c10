const BLOCK_TAGS = new Set(
  `address article aside blockquote caption center dd details dialog div dl dt
  fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 header hgroup hr legend
  li main menu nav ol p pre section summary table td textarea th tr ul`.split(
    /\s+/,
  ),
);
const BLOCK_DISPLAYS = [
  'block',
  'flex',
  'grid',
  'list-item',
  'table',
  'table-row',
];

// `text` is SVG's.
const INLINE_BOX_TAGS = ['button', 'div', 'label', 'text'];

export function isBlock({localName, style}) {
  if (localName === 'div' && style.display.startsWith('inline')) {
    return false;
  }
  return BLOCK_TAGS.has(localName) || BLOCK_DISPLAYS.includes(style.display);
}

/** True for an inline element that layout, not white space, separates from its neighbors. */
export function isInlineBox({localName, parentElement}) {
  return (
    INLINE_BOX_TAGS.includes(localName) ||
    /flex|grid|table-row/.test(parentElement.style.display)
  );
}
