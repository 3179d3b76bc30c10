import createMarkdownRenderer from 'markdown-it';
import {formatPageMarkdown} from '../../src/export/page_markdown';
import {escapeAttribute} from '../../src/utils/html_escaping';

const EMPTY_PAGE = {
  title: null,
  html: '',
  items: [],
  clipLinks: [],
  attachmentLinks: [],
};
const renderer = createMarkdownRenderer({html: true});

function renderNote(html) {
  return renderer.render(formatPageMarkdown({...EMPTY_PAGE, html})).trim();
}

test.each([
  [
    '<h2>a</h2><p><b>b</b> <i>c</i> <s>d</s> <mark>e</mark> <code>f</code></p>',
    '## a\n\n**b** *c* ~~d~~ <mark>e</mark> `f`\n',
  ],
  [
    '<ul><li><p>a</p><ol><li><p>b</p></li></ol></li><li><p>c</p></li></ul>',
    '- a\n  1. b\n- c\n',
  ],
  ['<ol start="3">\n<li>a</li>\n<li>b</li>\n</ol>', '3. a\n4. b\n'],
  ['<blockquote><p>a</p></blockquote>', '> a\n'],
  [
    '<p><a href="https://example.org/a">b</a></p>',
    '[b](https://example.org/a)\n',
  ],
  ['<p><code>if (a)<br>  b()</code></p>', '```\nif (a)\n  b()\n```\n'],
  ['<p>a<br>b<br></p><p></p><p>c</p>', 'a\\\nb\n\nc\n'],
  [
    '<p><a href="javascript:x()">a</a><script>x()</script><img src="https://example.org/a.png"><u>b</u></p>',
    'ab\n',
  ],
])('the note %s is exported as %j', (html, expected) => {
  expect(formatPageMarkdown({...EMPTY_PAGE, html})).toBe(expected);
});

test.each([
  '# a',
  '1. a',
  '- a',
  '> a',
  '**a** _b_ ~~c~~ `d`',
  '<b>a</b> &amp;',
  '[a](https://example.org) ![b](c)',
  '---',
  'a \\* b',
  '    a',
  '| a | b | $1 $2',
])('the text %j renders as the same text', text => {
  const html = `<p>${escapeAttribute(text)}</p>`;

  expect(renderNote(html)).toBe(html);
});

test.each([
  ['<p>a<b> b </b>c</p>', '<p>a<strong> b </strong>c</p>'],
  ['<p>a<s>(b)</s>c</p>', '<p>a<s>(b)</s>c</p>'],
  [
    '<p><b>a<i>b</i></b><i>c</i></p>',
    '<p><strong>a<em>b</em></strong><em>c</em></p>',
  ],
  ['<p>a<br><mark>b</mark></p>', '<p>a<br><mark>b</mark></p>'],
  ['<p><b>a<br></b>b</p>', '<p><strong>a<br></strong>b</p>'],
])('the formatting of %s survives rendering', (html, expected) => {
  expect(renderNote(html)).toBe(expected);
});

test('a checklist is exported as a task list', () => {
  const items = [
    {text: 'a', done: true},
    {text: '[x] b', done: false},
  ];

  expect(formatPageMarkdown({...EMPTY_PAGE, title: '*To do*', items})).toBe(
    '# \\*To do\\*\n\n- [x] a\n- [ ] \\[x] b\n',
  );
});
