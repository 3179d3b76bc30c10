// Each input is written for this test, in the structure that its application puts on the clipboard.
import {testPastedHtml} from './support/editor_page';

const COMPUTED_STYLE =
  'color: rgb(32, 33, 34); font-family: sans-serif; font-style: normal; font-weight: 400; white-space: normal; background-color: rgb(255, 255, 255); text-decoration-style: initial';

function createWordItem(level, marker, text) {
  return `<p class=MsoListParagraph style='text-indent:-18pt;mso-list:l0 level${level} lfo1'><![if !supportLists]><span
    style='font-family:"Courier New"'><span style='mso-list:Ignore'>${marker}<span>&nbsp; </span></span></span><![endif]>${text}<o:p></o:p></p>`;
}

testPastedHtml('browsers', [
  [
    'the page background on wrapped text adds no mark',
    '<span style="background-color: #ffc; display: inline !important; float: none">a </span><b>b </b><span style="background: lime">c</span>',
    '<p>a <b>b </b><mark>c</mark></p>',
  ],
  [
    'computed styles add no format',
    `<meta charset='utf-8'><span style="${COMPUTED_STYLE}">The<span>\u00a0</span></span><a href="https://example.org/cell" style="${COMPUTED_STYLE}">cell</a><span style="${COMPUTED_STYLE}"><span class="Apple-converted-space">\u00a0</span>is 10\u00a0µm</span><br class="Apple-interchange-newline">`,
    '<p>The <a href="https://example.org/cell">cell</a> is 10\u00a0µm</p>',
  ],
  [
    'the computed weight of a heading adds no b',
    '<html><body>\r\n<!--StartFragment--><h2 style="font-weight: 700">a</h2><p>b</p><!--EndFragment-->\r\n</body></html>',
    '<h2>a</h2><p>b</p>',
  ],
]);

testPastedHtml('Wikipedia', [
  [
    'a citation stays a bracketed link',
    'a<sup class="reference"><a href="https://example.org/#note-1"><span>[</span>1<span>]</span></a></sup>',
    '<p>a<a href="https://example.org/#note-1">[1]</a></p>',
  ],
  [
    'a formula appears once',
    `<span class="mwe-math-element"><span style="display: none"><math><semantics>
       <msup> <mi>c</mi> <mn>2</mn> </msup><annotation>c^{2}</annotation>
     </semantics></math></span><img src="https://example.org/c.svg" alt="c^{2}"></span>`,
    '<p>c²</p>',
  ],
]);

testPastedHtml('KaTeX', [
  [
    'a formula appears once',
    '<span class="katex"><span class="katex-mathml"><math><msub><mi>x</mi><mn>1</mn></msub></math></span><span class="katex-html" aria-hidden="true">x1</span></span>',
    '<p>x₁</p>',
  ],
]);

testPastedHtml('Google Docs', [
  [
    'a list after an item nests in it',
    '<b style="font-weight:normal"><ol><li style="white-space:pre"><p>a</p></li><ul><li><p>b</p></li></ul><li><p>c</p></li></ol></b>',
    '<ol><li><p>a</p><ul><li><p>b</p></li></ul></li><li><p>c</p></li></ol>',
  ],
  [
    'an empty line is an empty paragraph',
    '<b style="font-weight:normal"><p>a</p><br><p>b</p></b>',
    '<p>a</p><p></p><p>b</p>',
  ],
  [
    'a checklist shows one box an item',
    '<ul><li role="checkbox" aria-checked="true"><img src="data:image/png;base64,AAAA" alt="checked" aria-roledescription="checkbox"><p>a</p></li></ul>',
    '<ul><li><p>☑ a</p></li></ul>',
  ],
]);

testPastedHtml('Google Sheets', [
  [
    'cells keep their styles',
    '<google-sheets-html-origin><style><!--td {border: 1px solid #ccc;}--></style><table><colgroup><col><col></colgroup><tr><td style="font-weight:bold">a</td><td>1,5</td></tr></table>',
    '<p><b>a</b> | 1,5</p>',
  ],
]);

testPastedHtml('Word', [
  [
    'list paragraphs become nested lists',
    createWordItem(1, '1.', 'a') +
      createWordItem(2, 'o', 'b') +
      createWordItem(4, 'i.', 'c') +
      createWordItem(1, '2.', 'd'),
    '<ol><li><p>a</p><ul><li><p>b</p><ol><li><p>c</p></li></ol></li></ul></li><li><p>d</p></li></ol>',
  ],
  [
    'numbering continues after a paragraph',
    `${createWordItem(1, 'a)', 'a')}<p>b</p>${createWordItem(1, 'b)', 'c')}`,
    '<ol><li><p>a</p></li></ol><p>b</p><ol start="2"><li><p>c</p></li></ol>',
  ],
  [
    'a numbered heading keeps its number',
    '<h1 style="mso-list:l0 level1 lfo1"><span style="mso-list:Ignore">2.1 </span>a</h1>',
    '<h1>2.1 a</h1>',
  ],
  [
    'a blank paragraph is empty',
    '<p>a</p><p class=MsoNormal><o:p>&nbsp;</o:p></p><p>b</p>',
    '<p>a</p><p></p><p>b</p>',
  ],
  [
    'the one-item lists of the web app are joined',
    '<div><ul><li data-aria-level="1"><p>a</p></li></ul></div><div><ul><li data-aria-level="2"><p>b</p></li></ul></div>',
    '<ul><li><p>a</p><ul><li><p>b</p></li></ul></li></ul>',
  ],
  [
    'a heading of the web app is a heading',
    '<p role="heading" aria-level="2">a</p>',
    '<h2>a</h2>',
  ],
]);

testPastedHtml('Excel', [
  [
    'cells are formatted by class',
    '<head><style><!-- td {font-weight:400; white-space:nowrap} .xl65 {font-weight:700} --></style></head><table><!--StartFragment--><tr>\n <td class=xl65>a</td>\n <td>2</td>\n</tr><!--EndFragment--></table>',
    '<p><b>a</b> | 2</p>',
  ],
]);

testPastedHtml('Apple Notes', [
  [
    'spans are formatted by class',
    '<style>span.s1 {font-weight: bold; font-style: normal} span.s2 {text-decoration: line-through}</style>\n<p class="p1"><span class="s1">a</span></p>\n<p class="p2"><span class="s1"></span><br></p>\n<ul>\n<li><span class="s2">b</span></li>\n</ul>',
    '<p><b>a</b></p><p></p><ul><li><p><s>b</s></p></li></ul>',
  ],
]);

testPastedHtml('Notion', [
  [
    'one list an item becomes one list',
    '<ol start="1"><li>a</li></ol><ol start="2"><li>b</li></ol>',
    '<ol><li><p>a</p></li><li><p>b</p></li></ol>',
  ],
  [
    'a to-do shows its value',
    '<ul class="to-do-list"><li><div class="checkbox checkbox-on"></div> <span>a</span></li></ul>',
    '<ul><li><p>☑ a</p></li></ul>',
  ],
  [
    'a toggle keeps its content',
    '<details><summary>a</summary>b</details>',
    '<p>a</p><p>b</p>',
  ],
]);

testPastedHtml('Evernote', [
  [
    'an empty div is an empty paragraph',
    '<div data-pm-slice="1 1 []">a</div><div><br></div><div>b</div>',
    '<p>a</p><p></p><p>b</p>',
  ],
  [
    'a checklist shows one box an item',
    '<ul><li data-checked="true"><input type="checkbox"><div>a</div></li></ul>',
    '<ul><li><p>☑ a</p></li></ul>',
  ],
]);

testPastedHtml('VS Code', [
  [
    'lines form one code block',
    '<div style="background-color: #1f1f1f; font-family: Menlo, monospace; white-space: pre;"><div><span>if</span><span> a:</span></div><br><div><span>&#160; &#160; b()</span></div></div>',
    '<p><code>if a:<br><br>    b()</code></p>',
  ],
]);

testPastedHtml('GitHub', [
  [
    'a highlighted block is code',
    '<div class="highlight"><pre style="background-color: #f6f8fa"><span class="pl-k">if</span> a &lt; b:\n  c()</pre></div>',
    '<p><code>if a &lt; b:<br>  c()</code></p>',
  ],
  [
    'a file table is code without cell separators',
    '<table><tr><td class="blob-num" data-line-number="1"></td><td class="blob-code">a {</td></tr><tr><td class="blob-num" data-line-number="2"></td><td class="blob-code">  b</td></tr></table>',
    '<p><code>a {<br>  b</code></p>',
  ],
]);
