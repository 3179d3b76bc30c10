import {
  formatBytes,
  formatCount,
  formatDuration,
} from '../../src/utils/formatting';

test.each([
  [0, '0 pages'],
  [1, '1 page'],
  [2, '2 pages'],
])('formatCount of %i is %j', (count, expected) => {
  expect(formatCount(count, 'page')).toBe(expected);
});

test.each([
  [512, '512 bytes'],
  [1024, '1 KB'],
  [2516582, '2.4 MB'],
  [222298112, '212 MB'],
])('formatBytes of %i is %j', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [42900, '0:42'],
  [665000, '11:05'],
  [3600000, '1:00:00'],
])('formatDuration of %i is %j', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
