import {getInitials, parseName} from '../../src/utils/names';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test.each([
  ['  Study ', 'Study'],
  ['Cell\r\nBiology', 'Cell Biology'],
  ['\ufeffa\u00a0b\0', 'a b'],
])('parseName normalizes %j to %j', (text, expected) => {
  expect(parseName(text)).toBe(expected);
});

test('parseName counts an emoji of several code points as one character', () => {
  expect(parseName(FAMILY_EMOJI.repeat(60))).toBe(FAMILY_EMOJI.repeat(60));
});

test.each([
  ['', 'NAME_EMPTY'],
  [' \u200b\t', 'NAME_EMPTY'],
  ['a'.repeat(61), 'NAME_TOO_LONG'],
])('parseName refuses %j with %s', (text, code) => {
  expect(() => parseName(text)).toThrow(expect.objectContaining({code}));
});

test.each([
  ['Cell Biology', 'CB'],
  ['Anatomy of the Thorax', 'AT'],
  ['pharmacology', 'Ph'],
  [`${FAMILY_EMOJI} Family`, FAMILY_EMOJI],
  ['', ''],
])('getInitials of %j is %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
