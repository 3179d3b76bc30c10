import {expect, test} from './support/editor_page';

for (const [text, expectedHtml] of [
  ['a\nb\n\nc', '<p>a</p><p>b</p><p></p><p>c</p>'],
  ['\ufeffa\r\nb\rc\u2028d', '<p>a</p><p>b</p><p>c</p><p>d</p>'],
  ['<b>x</b>', '<p>&lt;b&gt;x&lt;/b&gt;</p>'],
  ['  a\tb  **c**', '<p>  a\tb  **c**</p>'],
  [
    'See https://example.org/a.',
    '<p>See <a href="https://example.org/a">https://example.org/a</a>.</p>',
  ],
]) {
  test(`the plain text ${JSON.stringify(text)} is pasted as ${expectedHtml}`, async ({
    editor,
  }) => {
    await editor.pasteText(text);

    expect(await editor.getNoteHtml()).toBe(expectedHtml);
  });
}

test('plain text takes the format at the caret', async ({editor}) => {
  await editor.loadNote('<h2><i>a</i></h2>');

  await editor.pasteText('b');

  expect(await editor.getNoteHtml()).toBe('<h2><i>ab</i></h2>');
});

test('lines that a keyboard inserts as text become paragraphs', async ({
  editor,
}) => {
  await editor.page.keyboard.insertText('a\nb\n\nc');

  expect(await editor.getNoteHtml()).toBe('<p>a</p><p>b</p><p></p><p>c</p>');
});

test('the plain text is used when the HTML shows nothing', async ({editor}) => {
  await editor.dispatchClipboardEvent('paste', {
    'text/html': '<meta charset="utf-8"><span data-buffer="x"></span>',
    'text/plain': 'a',
  });

  expect(await editor.getNoteHtml()).toBe('<p>a</p>');
});

test('a paste with nothing to show keeps the selected text', async ({
  editor,
}) => {
  await editor.loadNote('<p>ab</p>');
  await editor.selectRange([0, 0], [0, 2]);

  await editor.pasteHtml('<script>x()</script>');

  expect(await editor.getNoteHtml()).toBe('<p>ab</p>');
});

test('a pasted file name replaces the selection', async ({editor}) => {
  await editor.loadNote('<p>ab</p>');
  await editor.selectRange([0, 0], [0, 2]);

  await editor.pasteText('notes.md');

  expect(await editor.getNoteHtml()).toBe('<p>notes.md</p>');
});

for (const [title, html, expectedHtml] of [
  ['a phrase joins it', '<b>x</b><span>&nbsp;</span>', '<p>a<b>x</b> b</p>'],
  ['a phrase keeps the spaces at its ends', '<span> x </span>', '<p>a x b</p>'],
  ['words from a heading join it', '<h1>x</h1>', '<p>axb</p>'],
  [
    'an article keeps its heading',
    '<h1>x</h1><p>y</p>',
    '<p>a</p><h1>x</h1><p>yb</p>',
  ],
  [
    'a list keeps every item',
    '<ul><li>x</li><li>y</li></ul>',
    '<p>a</p><ul><li><p>x</p></li><li><p>y</p></li></ul><p>b</p>',
  ],
]) {
  test(`pasted inside a paragraph, ${title}`, async ({editor}) => {
    await editor.loadNote('<p>ab</p>');
    await editor.selectRange([0, 1]);

    await editor.pasteHtml(html);

    expect(await editor.getNoteHtml()).toBe(expectedHtml);
  });
}

test('a list pasted into an empty item continues the list', async ({
  editor,
}) => {
  await editor.loadNote('<ul><li><p>a</p></li><li><p></p></li></ul>');

  await editor.pasteHtml('<ul><li>b</li><li>c</li></ul>');

  expect(await editor.getNoteHtml()).toBe(
    '<ul><li><p>a</p></li><li><p>b</p></li><li><p>c</p></li></ul>',
  );
});

test('text typed after a pasted link is not part of the link', async ({
  editor,
}) => {
  await editor.pasteHtml('<a href="https://example.org/">a</a>');

  await editor.page.keyboard.type('b');

  expect(await editor.getNoteHtml()).toBe(
    '<p><a href="https://example.org/">a</a>b</p>',
  );
});

test('dropped HTML is converted like pasted HTML', async ({editor}) => {
  await editor.textbox.evaluate(textbox => {
    const dataTransfer = new DataTransfer();
    dataTransfer.setData('text/html', '10<sup>3</sup>');
    textbox.dispatchEvent(
      new DragEvent('drop', {
        dataTransfer,
        clientX: 5,
        clientY: 5,
        cancelable: true,
      }),
    );
  });

  expect(await editor.getNoteHtml()).toBe('<p>10³</p>');
});

for (const html of [
  '<p> a  b </p><p></p><p>c<br>d</p>',
  '<h2>a <b>b</b></h2><blockquote><p><mark>c <i>d</i></mark></p></blockquote>',
  '<ol start="3"><li><p><a href="https://example.org"><code>a</code></a></p><ul><li><p></p></li><li><p><s>b</s></p></li></ul></li></ol>',
]) {
  test(`${html} is unchanged by a copy to another note`, async ({editor}) => {
    await editor.loadNote(html);
    await editor.page.keyboard.press('ControlOrMeta+a');
    const clipboard = await editor.dispatchClipboardEvent('copy');
    await editor.loadNote('');

    await editor.dispatchClipboardEvent('paste', clipboard);

    expect(await editor.getNoteHtml()).toBe(html);
  });
}

test('a cut across list items is restored by a paste', async ({editor}) => {
  const html = '<ol><li><p>ab</p></li><li><p>cd</p></li></ol>';
  await editor.loadNote(html);
  await editor.selectRange([0, 1], [1, 1]);
  const clipboard = await editor.dispatchClipboardEvent('cut');
  expect(await editor.getNoteHtml()).toBe('<ol><li><p>ad</p></li></ol>');

  await editor.dispatchClipboardEvent('paste', clipboard);

  expect(await editor.getNoteHtml()).toBe(html);
});
