// React Native's own URL accepts any text and misreads hosts.
import {URL} from 'react-native-url-polyfill';
import {AppError} from './app_error';
import {normalizeLine} from './names';
import {hasWebScheme} from './note_format';

// A dotted name and an optional port. This excludes other schemes, e-mail
// addresses and decimal numbers, which URL would read as IP addresses.
const STARTS_WITH_HOST = /^([^\s./:@]+\.)+(?!\d)[^\s./:@]+(:\d+)?([/?#]|$)/;

/** Returns the normalized http(s) URL for typed `text`. A missing scheme becomes https. */
export function parseLink(text) {
  const address = normalizeLine(text);
  const url = STARTS_WITH_HOST.test(address) ? `https://${address}` : address;
  if (!hasWebScheme(url) || !URL.canParse(url)) {
    throw new AppError('LINK_INVALID', 'text is not an http or https URL');
  }
  return new URL(url).href;
}

/** Returns the host for display, or `url` itself if a backup supplied an unparsable one. */
export function getLinkHost(url) {
  const hostname = URL.canParse(url) ? new URL(url).hostname : '';
  return hostname.replace(/^www\./, '') || url;
}
