import {testPastedHtml} from './support/editor_page';

testPastedHtml('text formats', [
  [
    'a bold span is kept and a script is removed',
    '<span style="font-weight:700">a</span><script>x()</script>',
    '<p><b>a</b></p>',
  ],
  [
    'a normal weight overrides b',
    '<b style="font-weight:normal">a<span style="font-weight:700">b</span></b>',
    '<p>a<b>b</b></p>',
  ],
  [
    'strong, em and del become b, i and s',
    '<strong>a</strong><em>b</em><del>c</del>',
    '<p><b>a</b><i>b</i><s>c</s></p>',
  ],
  [
    'italic and line-through styles become tags',
    '<span style="font-style:italic">a</span><span style="text-decoration:underline line-through">b</span>',
    '<p><i>a</i><s>b</s></p>',
  ],
  [
    'the font shorthand is read',
    '<span style="font:italic 600 12px serif">a</span>',
    '<p><b><i>a</i></b></p>',
  ],
  [
    'escaped markup stays text',
    '&lt;b&gt;a&lt;/b&gt; &amp;amp; **b**',
    '<p>&lt;b&gt;a&lt;/b&gt; &amp;amp; **b**</p>',
  ],
  ['a quotation gains its quotation marks', '<q>a</q>', '<p>“a”</p>'],
  [
    'a ruby reading follows its base',
    '<ruby>漢<rp>(</rp><rt>kan</rt><rp>)</rp></ruby>',
    '<p>漢(kan)</p>',
  ],
]);

testPastedHtml('highlights', [
  [
    'a highlight on a vivid page is marked',
    '<span style="background:#ffc">a </span><span style="background:lime">b</span><span style="background:#ffc"> c</span>',
    '<p>a <mark>b</mark> c</p>',
  ],
  [
    'a yellow background becomes mark',
    'a <span style="background:yellow">b</span>',
    '<p>a <mark>b</mark></p>',
  ],
  [
    'a highlighted phrase copied alone is marked',
    '<span style="background-color:#ff0">a</span>',
    '<p><mark>a</mark></p>',
  ],
  ...['white', '#fdf6e3', 'rgb(0, 43, 54)', 'yellow', 'transparent'].map(
    color => [
      `${color} on every span is the page background`,
      `<span style="background-color:${color}">a </span><span style="background-color:${color}">b</span>`,
      '<p>a b</p>',
    ],
  ),
  [
    'a tinted page background on a single span is ignored',
    '<span style="background-color:#fdf6e3">a</span>',
    '<p>a</p>',
  ],
  [
    'a highlight on a tinted page is marked',
    '<span style="background:#fdf6e3">a </span><span style="background:hsl(60 100% 70%)">long phrase</span>',
    '<p>a <mark>long phrase</mark></p>',
  ],
  [
    'the background of a block is ignored',
    '<p>a</p><div style="background:yellow">b</div>',
    '<p>a</p><p>b</p>',
  ],
]);

testPastedHtml('superscripts and subscripts', [
  [
    'digits take their Unicode forms',
    '10<sup>3</sup> H<sub>2</sub>O 10<sup>−19</sup>',
    '<p>10³ H₂O 10⁻¹⁹</p>',
  ],
  [
    'text without Unicode forms is parenthesized',
    'e<sup>iπ</sup> 2<sup>0.5</sup> k<sub>B</sub>',
    '<p>e^(iπ) 2^(0.5) k_(B)</p>',
  ],
  [
    'a nested exponent stays nested',
    'e<sup>x<sup>2</sup></sup>',
    '<p>e^(x²)</p>',
  ],
  [
    'vertical-align counts as the tag',
    'm<span style="vertical-align:super">2</span>',
    '<p>m²</p>',
  ],
  [
    'a tag and a style together convert once',
    'm<sup><span style="vertical-align:super">2</span></sup>',
    '<p>m²</p>',
  ],
  [
    'MathML becomes one line',
    '<math><mi>x</mi><mo>=</mo><mfrac><msqrt><msup><mi>b</mi><mn>2</mn></msup><mo>-</mo><msub><mi>c</mi><mn>0</mn></msub></msqrt><mrow><mn>2</mn><mi>a</mi></mrow></mfrac></math>',
    '<p>x=(√(b²-c₀))/(2a)</p>',
  ],
  [
    'a MathML fraction does not join its neighbors',
    '<math><mn>3</mn><mfrac><mn>1</mn><mn>2</mn></mfrac><mi>x</mi></math>',
    '<p>3 1/2 x</p>',
  ],
]);

testPastedHtml('images', [
  [
    'a web image becomes a link',
    '<img src="https://example.org/a.png" alt="Chart">',
    '<p><a href="https://example.org/a.png">Chart</a></p>',
  ],
  [
    'a data image becomes its alt text',
    '<img src="data:image/png;base64,AAAA" alt="a <b>">',
    '<p>a &lt;b&gt;</p>',
  ],
  [
    'a file image without alt text is labelled',
    '<img src="file:///a.png">',
    '<p>[Image]</p>',
  ],
  [
    'an image inside a link labels that link',
    '<a href="https://example.org/page"><img src="https://example.org/a.png" alt="Chart"></a>',
    '<p><a href="https://example.org/page">Chart</a></p>',
  ],
  [
    'labels do not join the words beside them',
    'a<img alt="b"><img alt="c">.',
    '<p>a b c.</p>',
  ],
  [
    'an emoji image becomes the emoji',
    'a<img src="https://example.org/e.png" alt="👩‍🔬">',
    '<p>a👩‍🔬</p>',
  ],
  [
    'a tracking pixel is removed',
    'a<img src="https://example.org/p.gif" width="1" height="1">',
    '<p>a</p>',
  ],
  [
    'the labels of an SVG are kept',
    '<svg><title>x</title><text>a</text><text>b</text></svg>',
    '<p>a b</p>',
  ],
]);

testPastedHtml('links', [
  [
    'only href is kept',
    '<a href="https://example.org/?a=1&amp;b=2" target="_blank" onclick="x()">a</a>',
    '<p><a href="https://example.org/?a=1&amp;b=2">a</a></p>',
  ],
  ['a script link becomes text', '<a href="javascript:x()">a</a>', '<p>a</p>'],
  [
    'a mailto link becomes text',
    '<a href="mailto:ana@example.org">Ana</a>',
    '<p>Ana</p>',
  ],
  [
    'relative links become text',
    '<a href="/wiki/Cell">a</a> <a href="#top">b</a>',
    '<p>a b</p>',
  ],
  [
    'a relative link resolves against base',
    '<base href="https://example.org/wiki/"><a href="Cell">a</a>',
    '<p><a href="https://example.org/wiki/Cell">a</a></p>',
  ],
  [
    'a protocol-relative link gains https',
    '<a href="//example.org/a">a</a>',
    '<p><a href="https://example.org/a">a</a></p>',
  ],
]);

testPastedHtml('invisible content', [
  [
    'frames, styles and media are removed without a request',
    `<link rel="stylesheet" href="https://example.org/a.css">
     <style>@import url(https://example.org/b.css);</style>
     <p onclick="x()" style="background:url(https://example.org/c.png)">a</p>
     <iframe src="https://example.org/d">x</iframe>
     <video src="https://example.org/e.mp4" poster="https://example.org/f.png">x</video>`,
    '<p>a</p>',
  ],
  [
    'hidden elements and comments are removed',
    'a<span hidden>x</span><p style="display:none">x</p><i style="visibility:hidden">x</i><!-- x -->',
    '<p>a</p>',
  ],
  [
    'a label for screen readers is removed',
    '<span aria-hidden="true">£5</span><span style="position:absolute;clip:rect(0,0,0,0)">five pounds</span>',
    '<p>£5</p>',
  ],
  [
    'fields show their values only',
    '<input value="a"><input type="hidden" value="x"><select><option>x<option selected>b</select><textarea>c</textarea>',
    '<p>a b</p><p>c</p>',
  ],
]);
