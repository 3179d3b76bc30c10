import {hasWebScheme} from '../../utils/note_format';
import {findElements, replaceWithElement, wrapInElement} from './dom';

const UNNAMED_IMAGE_LABEL = '[Image]';
const EMOJI_ONLY =
  /^(\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200d|\ufe0f)+$/u;

/** Returns the attribute as an absolute http(s) URL, or null. A relative URL needs a `<base>`. */
export function getWebUrl(element, attributeName) {
  const value = element.getAttribute(attributeName)?.trim();
  if (!value) {
    return null;
  }
  if (value.startsWith('//')) {
    return `https:${value}`;
  }
  const resolvedUrl = element[attributeName];
  return [value, resolvedUrl].find(hasWebScheme) ?? null;
}

function isInsideWebLink(element) {
  const link = element.closest('a');
  return link !== null && getWebUrl(link, 'href') !== null;
}

/** Replaces each image with its description, linked to its source unless a link encloses it. */
export function convertImages(body) {
  for (const image of findElements(body, 'img')) {
    const description =
      image.alt.trim() || image.title.trim() || UNNAMED_IMAGE_LABEL;
    if (EMOJI_ONLY.test(description)) {
      image.replaceWith(description);
      continue;
    }
    const sourceUrl = getWebUrl(image, 'src');
    const label = replaceWithElement(image, 'label', description);
    if (sourceUrl && !isInsideWebLink(label)) {
      wrapInElement(label, 'a').setAttribute('href', sourceUrl);
    }
  }
}
