import fc from 'fast-check';
import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {parseSearchQuery} from '../../src/utils/search_query';
import {
  createLeadingSnippet,
  createMatchSnippet,
  markMatches,
} from '../../src/utils/search_snippets';
import {formatSegments} from '../fixtures/search';

function formatSnippet(text, queryText) {
  return formatSegments(createMatchSnippet(text, parseSearchQuery(queryText)));
}

test('every occurrence of every term is marked', () => {
  expect(formatSnippet('Wall of a cell wall', 'wall cell')).toBe(
    '[Wall] of a [cell] [wall]',
  );
});

test('overlapping terms mark each character once', () => {
  expect(formatSnippet('mitosis', 'mito tosi')).toBe('[mito][si]s');
});

test('a snippet holds only the line of the match', () => {
  expect(formatSnippet('eggs\noat milk\nbread', 'milk')).toBe('oat [milk]');
});

test('a snippet prefers the whole phrase to an earlier term', () => {
  expect(formatSnippet('a cell\na wall\nthe cell wall', 'cell wall')).toBe(
    'the [cell wall]',
  );
});

test('a long line is cut between words', () => {
  const text = `${'before '.repeat(50)}match${' afterwards'.repeat(50)}`;

  expect(formatSnippet(text, 'match')).toBe(
    `…${'before '.repeat(4)}[match]${' afterwards'.repeat(9)}…`,
  );
});

test('a long line without spaces is cut between graphemes', () => {
  const emoji = '👩‍👩‍👧';

  expect(
    formatSnippet(`${emoji.repeat(30)}目录${emoji.repeat(30)}`, '目录'),
  ).toBe(`…${emoji.repeat(2)}[目录]${emoji.repeat(12)}…`);
});

test('createMatchSnippet returns null without a match', () => {
  expect(createMatchSnippet('mitosis', parseSearchQuery('meiosis'))).toBeNull();
});

test('a leading snippet is the first non-blank line', () => {
  const snippet = createLeadingSnippet(
    '\n\nfirst\nsecond',
    parseSearchQuery('title'),
  );

  expect(formatSegments(snippet)).toBe('first');
});

test('the segments of any text join to that text', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), fc.nat(), (prefix, seed) => {
      const text = `${prefix} x`;
      const graphemes = [...splitGraphemes(text)];
      const query = parseSearchQuery(`${graphemes[seed % graphemes.length]} x`);

      const segments = markMatches(text, query);

      expect(segments.map(segment => segment.text).join('')).toBe(text);
    }),
  );
});

test('a term is marked exactly, whatever text precedes it', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme', size: 'medium'}), prefix => {
      expect(formatSnippet(`${prefix} Mitosis.`, 'mitosis')).toMatch(
        /\[Mitosis\]\.$/,
      );
    }),
  );
});
