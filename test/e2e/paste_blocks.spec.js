import {testPastedHtml} from './support/editor_page';

testPastedHtml('blocks', [
  [
    'a heading does not inherit bold',
    '<div style="font-weight:700"><h2>a</h2></div>',
    '<h2>a</h2>',
  ],
  ['each div is a paragraph', '<div>a</div><div>b</div>', '<p>a</p><p>b</p>'],
  [
    'text around a nested block is kept',
    '<section>a<div>b</div>c</section>',
    '<p>a</p><p>b</p><p>c</p>',
  ],
  ['h5 becomes h3', '<h5>a</h5>', '<h3>a</h3>'],
  [
    'nested quotes stay nested',
    '<blockquote>a<blockquote>b</blockquote></blockquote>',
    '<blockquote><p>a</p><blockquote><p>b</p></blockquote></blockquote>',
  ],
  [
    'a term is bold above its definition',
    '<dl><dt>a</dt><dd>b</dd></dl>',
    '<p><b>a</b></p><p>b</p>',
  ],
  [
    'source indentation and CRLF collapse',
    '<p>\r\n  a\r\n  <b>b</b>\r\n</p>\r\n<p>c <br>\r\n d</p>',
    '<p>a <b>b</b></p><p>c<br>d</p>',
  ],
  [
    'pre-wrap text keeps its spaces and lines',
    '<span style="white-space:pre-wrap">a  b\nc</span>',
    '<p>a  b<br>c</p>',
  ],
  [
    'flex items do not run together',
    '<div style="display:flex"><span>10</span><span>20</span></div>',
    '<p>10 20</p>',
  ],
  [
    'an inline div stays in its sentence',
    'Ask <div style="display:inline-flex">@ana</div>, please',
    '<p>Ask @ana, please</p>',
  ],
  [
    'unclosed tags lose no text',
    '<P>a<B>b<P>c',
    '<p>a<b>b</b></p><p><b>c</b></p>',
  ],
]);

testPastedHtml('lists', [
  [
    'the start number is kept',
    '<ol start="4"><li>a</li><li>b</li></ol>',
    '<ol start="4"><li><p>a</p></li><li><p>b</p></li></ol>',
  ],
  [
    'a single item stays an item',
    '<ul><li>a</li></ul>',
    '<ul><li><p>a</p></li></ul>',
  ],
  [
    'items without a list gain one',
    '<li>a</li><li>b</li>',
    '<ul><li><p>a</p></li><li><p>b</p></li></ul>',
  ],
  [
    'text after a nested list stays in its item',
    '<ul><li>a<ol><li>b</li></ol>c</li></ul>',
    '<ul><li><p>a</p><ol><li><p>b</p></li></ol><p>c</p></li></ul>',
  ],
  [
    'a heading that starts an item becomes bold',
    '<ol><li><h3>a</h3>b</li></ol>',
    '<ol><li><p><b>a</b></p><p>b</p></li></ol>',
  ],
  [
    'an item may start with a list',
    '<ul><li><ol><li>a</li><li>b</li></ol></li></ul>',
    '<ul><li><p></p><ol><li><p>a</p></li><li><p>b</p></li></ol></li></ul>',
  ],
  [
    'checkboxes show their values',
    '<ul><li><input type="checkbox" checked> a</li><li><input type="checkbox"><p>b</p></li></ul>',
    '<ul><li><p>☑ a</p></li><li><p>☐ b</p></li></ul>',
  ],
  [
    'a checkbox outside a list shows its value',
    '<label><input type="checkbox" checked> a</label>',
    '<p>☑ a</p>',
  ],
]);

testPastedHtml('tables', [
  [
    'a row is a paragraph and header cells are bold',
    '<table><tr><th>Year</th><th>Count</th></tr><tr><td>2020</td><td>15</td></tr></table>',
    '<p><b>Year</b> | <b>Count</b></p><p>2020 | 15</p>',
  ],
  [
    'empty cells are kept',
    '<table><tr><td>a<td><td>c<tr><td><td>b<td></table>',
    '<p>a | | c</p><p>| b |</p>',
  ],
  [
    'a cell after a colspan stays in its column',
    '<table><tr><td colspan="2">a<td>c</table>',
    '<p>a | | c</p>',
  ],
  [
    'a cell beside a rowspan stays in its column',
    '<table><tr><td rowspan="2">a<td>b<tr><td>c</table>',
    '<p>a | b</p><p>| c</p>',
  ],
  [
    'blocks in a cell stay in the row',
    '<table><tr><td><ul><li>a<li>b</ul><td><p>c</p><p>d<br>e</p></table>',
    '<p>• a • b | c d e</p>',
  ],
  [
    'a caption is kept',
    '<table><caption>a</caption><tr><td>b<td>c</table>',
    '<p>a</p><p>b | c</p>',
  ],
  [
    'a nested table keeps its rows',
    '<table><tr><td>a<td><table><tr><td>b<td>c<tr><td>d<td>e</table></table>',
    '<p>a</p><p>b | c</p><p>d | e</p>',
  ],
  [
    'a one-column layout table keeps its blocks',
    '<table><tr><td><h1>a</h1><p>b</p></table>',
    '<h1>a</h1><p>b</p>',
  ],
  [
    'rows without a table keep their cells',
    '<tr><td>1</td><td>2</td></tr>',
    '<p>1 | 2</p>',
  ],
  [
    'an ARIA table is a table',
    '<div role="table"><div role="row"><div role="rowheader">a</div><div role="cell">b</div></div></div>',
    '<p><b>a</b> | b</p>',
  ],
]);

testPastedHtml('code', [
  [
    'pre keeps its line breaks and indentation',
    '<pre>  a\r\n    b\r\n\r\n\tc\r\n</pre>',
    '<p><code>  a<br>    b<br><br>\tc</code></p>',
  ],
  ['kbd is code', 'Press <kbd>Esc</kbd>', '<p>Press <code>Esc</code></p>'],
]);
