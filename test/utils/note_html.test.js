import {sanitizeInlineHtml} from '../../src/utils/inline_html';
import {parseNoteParagraphs} from '../../src/utils/note_paragraphs';
import {getPlainText} from '../../src/utils/note_text';

function formatOutline(html) {
  return parseNoteParagraphs(html).map(({indents, inlineHtml}) =>
    [...indents.map(indent => indent.marker ?? '>'), inlineHtml].join('|'),
  );
}

test.each([
  ['<p>a</p><p></p><h2>b</h2>', ['a', '', 'b']],
  [
    '<ol start="3"><li><p>a</p><p>b</p></li><li><p>c</p></li></ol>',
    ['3.|a', '|b', '4.|c'],
  ],
  ['<ul><li><p>a</p><ol><li><p>b</p></li></ol></li></ul>', ['•|a', '|1.|b']],
  ['<blockquote><p>a</p></blockquote>', ['>|a']],
  ['a<UL>\n<LI>b</LI>\n</UL>', ['a', '•|b']],
  ['</ul></li><p>a', ['a']],
])('parseNoteParagraphs flattens %j', (html, expected) => {
  expect(formatOutline(html)).toEqual(expected);
});

test('parseNoteParagraphs marks the first paragraph of each top-level block', () => {
  const paragraphs = parseNoteParagraphs(
    '<p>a</p><ul><li><p>b</p></li><li><p>c</p></li></ul><p>d</p>',
  );

  expect(paragraphs.map(paragraph => paragraph.startsBlock)).toEqual([
    true,
    true,
    false,
    true,
  ]);
});

test('parseNoteParagraphs stops at maxCount', () => {
  expect(parseNoteParagraphs('<p>a</p>'.repeat(10), 3)).toHaveLength(3);
});

test.each([
  ['<b onclick="x()" style="color:red">a</b>', '<b>a</b>'],
  ['a<script>x()</script><img src="https://example.org/a.png">', 'a'],
  ['<a href="javascript:x()">a</a>', '<a>a</a>'],
  [
    '<a class="x" href="https://example.org">a</a>',
    '<a href="https://example.org">a</a>',
  ],
  ['<<x>img src="a">', '&lt;img src="a">'],
])('sanitizeInlineHtml reduces %j to %j', (html, expected) => {
  expect(sanitizeInlineHtml(html)).toBe(expected);
});

test.each([
  ['<p><b>mito</b>chondria</p>', 'mitochondria'],
  ['<p>a<br>b</p><ul><li><p>c</p></li></ul><p>d</p>', 'a\nb\nc\nd'],
  ['<p>a &lt;b&gt; &amp;amp;</p>', 'a <b> &amp;'],
])('getPlainText of %j is %j', (html, expected) => {
  expect(getPlainText(html)).toBe(expected);
});
