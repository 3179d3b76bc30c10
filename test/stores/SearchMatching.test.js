import fc from 'fast-check';
import {launchApp} from '../fixtures/app';
import {describePages} from '../fixtures/library_descriptions';
import {getSnippets, runSearch} from '../fixtures/search';

const OPERATORS = '100% "sure" AND c++';

async function searchNote(html, queryText) {
  const app = await launchApp(describePages([{html: `<p>${html}</p>`}]));
  return getSnippets(await runSearch(app, queryText));
}

// The text is the expected snippet without its brackets.
test.each([
  ['CAFE', '[café]'],
  ['café', '[CAFE]'],
  ['café', 'le [cafe\u0301] noir'],
  ['привет', '[Привет]'],
  ['елка', '[Ёлка]'],
  ['tieng viet', '[Tiếng Việt]'],
  ['lodz', '[Łódź]'],
  ['oeuvre', '[Œuvre]'],
  ['STRASSE', 'Große [Straße] 5'],
  ['straße', '[STRASSE]'],
  ['stras', '[Straß]e'],
  ['istanbul', 'İyi [İstanbul]'],
  ['ISPARTA', '[ısparta]'],
  ['οδοσ', '[οδός]'],
  ['ΚΟΣ', '[κόσ]μος'],
  ['目录 文件', '[文件][目录]'],
  ['件目录', '文[件目录]'],
  ['تلویزیو', '[تلویزیو]ن'],
  ['تلويزيون', '[تلویزیون]'],
  ['محمد', 'قَالَ [مُحَمَّد]'],
  ['میخواهم', '[می\u200cخواهم]'],
  ['שלום', '[שָׁלוֹם]'],
  ['한국', '대[한국]민'],
  ['한국어', '나의 [한국어]'.normalize('NFD')],
  ['がっこう', '[か\u3099っこう]へ'],
  ['ガイド', 'ﾊﾟﾘ[ｶﾞｲﾄﾞ]'],
  ['किताब', 'मेरी [किताब]'],
  ['abc123', '[ＡＢＣ１２３]'],
  ['ｄｎａ\u3000ｒｎａ', '[DNA] and [RNA]'],
  ['file', 'wait… [ﬁle]'],
  ['co2', '[CO₂]'],
  ["don't", '[don’t]'],
  ['“sure”', '["sure"]'],
  ['1914-18', '[1914–18]'],
  ['a—b', '[a-b]'],
  ['10 mg', '[10\u00a0mg]'],
  ['hyphen', '[hy\u00adphen]'],
  ['🧬', 'DNA [🧬] helix'],
  ['🧬🧪', 'a[🧬🧪]b'],
  ['🧬🧪🔬', '😀😀[🧬🧪🔬]'],
  ['❤', 'I [❤️] it'],
  ['👍', 'ok [👍🏽]'],
  ['100%', '[100%] "sure" AND c++'],
  ['"sure"', '100% ["sure"] AND c++'],
  ['AND', '100% "sure" [AND] c++'],
  ['c++', '100% "sure" AND [c++]'],
  ['"', '100% ["]sure["] AND c++'],
  ['NEAR(a,b)', '[NEAR(a,b)]'],
  ['title:^x*', '[title:^x*]'],
  ["');--", "a[');--]"],
  ['c:\\new', '[C:\\new]'],
  ['123', '[123]'],
  ['null', '[null]'],
  ['ph level', 'The [level] of [pH]'],
  ['after', 'before\0[after]'],
  ['one\0two', '[one two]'],
])('the query %j gives the snippet %j', async (queryText, expectedSnippet) => {
  const text = expectedSnippet.replace(/[[\]]/g, '');

  expect(await searchNote(text, queryText)).toEqual([expectedSnippet]);
});

test.each([
  ['1%0', OPERATORS],
  ['s_re', OPERATORS],
  ['sur*', OPERATORS],
  ['sure OR missing', OPERATORS],
  ['sure zz', OPERATORS],
  ['かき', 'かぎ'],
  ['ハン', 'パン'],
  ['사라', '사람'],
  ['कम', 'काम'],
  ['🧪', '🧬'],
  ['mark', '<mark>tag</mark>'],
  ['endstart', 'end</p><p>start'],
])('the query %j does not find %j', async (queryText, html) => {
  expect(await searchNote(html, queryText)).toEqual([]);
});

test('a word is found across formatting', async () => {
  expect(await searchNote('<b>mito</b>chondria', 'mitochondria')).toEqual([
    '[mitochondria]',
  ]);
});

test('escaped HTML is found as text', async () => {
  expect(await searchNote('R&amp;D &lt;b&gt;', 'r&d <b>')).toEqual([
    '[R&D <b>]',
  ]);
});

test('a term of 5,000 characters is found', async () => {
  const term = 'acgt'.repeat(1250);

  expect(await searchNote(term, term)).toEqual([`[${term}]`]);
});

test('a long term that differs only in its last character is not found', async () => {
  const prefix = 'acgt'.repeat(1250);

  expect(await searchNote(`${prefix}x`, `${prefix}y`)).toEqual([]);
});

test('a passage of 3,000 distinct words is found', async () => {
  const passage = Array.from({length: 3000}, (_, index) => `w${index}`).join(
    ' ',
  );

  expect(await searchNote(passage, passage)).toEqual([`[${passage}]`]);
});

test.each([
  ['keeps', 'plain text '],
  ['lengthens', 'groß… '],
  ['shortens', 'مُحَمَّد '],
  ['has surrogate pairs in', '🧬🧪 '],
])(
  'the snippet is found in a long note when normalization %s its text',
  async (_, filler) => {
    const text = filler.repeat(5000);

    expect(
      await searchNote(`${text}<br>the target line<br>${text}`, 'target'),
    ).toEqual(['the [target] line']);
  },
);

test('the snippet is found when length changes before and after it cancel out', async () => {
  const html = `${'ß'.repeat(2000)}<br>the target<br>${'e\u0301'.repeat(2000)}`;

  expect(await searchNote(html, 'target')).toEqual(['the [target]']);
});

test('no query fails', async () => {
  const app = await launchApp(describePages([{html: OPERATORS}]));
  const unit = fc.constantFrom(
    ...'"\'*^:()-+{}%_\\?a \0\n\uffff',
    '\ud83d',
    'NOT',
  );

  await fc.assert(
    fc.asyncProperty(fc.string({unit}), async queryText => {
      expect((await runSearch(app, queryText)).error).toBeNull();
    }),
  );
});
