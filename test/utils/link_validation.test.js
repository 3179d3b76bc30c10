import {getLinkHost, parseLink} from '../../src/utils/link_validation';

test.each([
  [' HTTPS://Example.org/a ', 'https://example.org/a'],
  ['example.org/a', 'https://example.org/a'],
  ['https://example.org/@me', 'https://example.org/@me'],
  ['example.org:8080?q=1#top', 'https://example.org:8080/?q=1#top'],
  ['http://intranet', 'http://intranet/'],
  ['example.org/my notes.pdf', 'https://example.org/my%20notes.pdf'],
  ['example.org/Zürich', 'https://example.org/Z%C3%BCrich'],
  ['example.org/100%', 'https://example.org/100%'],
])('parseLink accepts %j as %s', (text, expectedUrl) => {
  expect(parseLink(text)).toBe(expectedUrl);
});

test('parseLink accepts an internationalized host', () => {
  expect(new URL(parseLink('bücher.example')).hostname).toBe(
    'xn--bcher-kva.example',
  );
});

test.each([
  '',
  'not a url',
  'notes',
  'https://',
  'https://exa mple.org',
  'https://example.org:99999',
  // eslint-disable-next-line no-script-url
  'javascript:x()',
  'file:///a',
  'ftp://example.org',
  'mailto:me@example.org',
  'me@example.org',
  '3.14',
])('parseLink refuses %j', text => {
  expect(() => parseLink(text)).toThrow(
    expect.objectContaining({code: 'LINK_INVALID'}),
  );
});

test.each([
  ['https://example.org/@me', 'example.org'],
  ['https://www.example.org/', 'example.org'],
  ['https://example.com@example.org/', 'example.org'],
  ['https://', 'https://'],
])('getLinkHost of %s is %s', (url, expectedHost) => {
  expect(getLinkHost(url)).toBe(expectedHost);
});
