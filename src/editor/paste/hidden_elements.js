import {findElements, removeElements} from './dom';

const NON_TEXT_SELECTOR = `
  script, style, template, title, noscript, noembed, noframes, xml,
  iframe, object, audio, video, canvas, datalist, rp,
  svg desc, svg defs, svg metadata,
  [hidden], dialog:not([open]), input[type="hidden"], input[type="password"],
  img[width="1"][height="1"], br.Apple-interchange-newline`;

/** Web pages clip a label to one pixel to show it to screen readers only. */
function isClipped({clip, width, height, overflow}) {
  return (
    /^rect\(([01]px,? ?){4}\)$/.test(clip) ||
    (width === '1px' && height === '1px' && overflow === 'hidden')
  );
}

function isHidden({style}) {
  return (
    style.display === 'none' ||
    style.visibility === 'hidden' ||
    isClipped(style)
  );
}

export function removeHiddenElements(body) {
  removeElements(body, NON_TEXT_SELECTOR);
  for (const element of findElements(body, '[style]').filter(isHidden)) {
    element.remove();
  }
}
