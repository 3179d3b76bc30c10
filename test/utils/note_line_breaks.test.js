import {parseNoteParagraphs} from '../../src/utils/note_paragraphs';

function getField(html, fieldName) {
  return parseNoteParagraphs(html).map(paragraph => paragraph[fieldName]);
}

test.each([
  ['starts a paragraph', '<p>a<br><br/>b<br></p>', ['a', '', 'b', '']],
  [
    'reopens the formats that span it',
    '<p><i>a</i><b>b<br>c</b><br>d</p>',
    ['<i>a</i><b>b', '<b>c</b>', 'd'],
  ],
  [
    'reopens no format of an earlier block',
    '<p><b>a</p><p>b<br>c</p>',
    ['<b>a', 'b', 'c'],
  ],
  [
    'does not split a highlight',
    '<p><mark>a<br>b</mark><br>c</p>',
    ['<mark>a<br>b</mark>', 'c'],
  ],
])('a line break %s', (title, html, expected) => {
  expect(getField(html, 'inlineHtml')).toEqual(expected);
});

test('a line break does not start a block', () => {
  expect(getField('<p>a<br>b</p><p>c</p>', 'startsBlock')).toEqual([
    true,
    false,
    true,
  ]);
});

test('a line break in a list item does not repeat the marker', () => {
  expect(getField('<ul><li><p>a<br>b</p></li></ul>', 'indents')).toEqual([
    [{type: 'list', marker: '•'}],
    [{type: 'list', marker: ''}],
  ]);
});

test('maxCount stops the scan inside a paragraph with line breaks', () => {
  expect(parseNoteParagraphs(`<p>${'a<br>'.repeat(10)}</p>`, 3)).toHaveLength(
    3,
  );
});
