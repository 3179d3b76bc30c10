import {MEGABYTE} from '../fixtures/sizes';
import {expect, test} from './support/editor_page';

/** Returns HTML of `byteCount` bytes. Most are in a URL, which costs no layout. */
function createNoteOfSize(byteCount) {
  const suffix = '">link</a> text</p>';
  return (
    '<p><a href="https://example.org/'.padEnd(byteCount - suffix.length, 'a') +
    suffix
  );
}

async function getNoteByteCount(editor) {
  return Buffer.byteLength(await editor.getNoteHtml());
}

async function repeatCommand(editor, commandName, count) {
  for (let index = 0; index < count; index++) {
    await editor.runCommand(commandName);
  }
}

test('a paste that reaches exactly 1 MB is accepted', async ({editor}) => {
  await editor.loadNote(createNoteOfSize(MEGABYTE - 3));

  await editor.pasteText('文');

  expect(await getNoteByteCount(editor)).toBe(MEGABYTE);
});

test('a paste that passes 1 MB by one UTF-8 byte is refused', async ({
  editor,
}) => {
  await editor.loadNote(createNoteOfSize(MEGABYTE - 2));

  await editor.pasteText('文');

  expect(await editor.getMessages('editRefused')).toHaveLength(1);
  expect(await getNoteByteCount(editor)).toBe(MEGABYTE - 2);
});

test('keyboard input past 1 MB is refused and leaves the screen', async ({
  editor,
}) => {
  await editor.loadNote(createNoteOfSize(MEGABYTE));

  await editor.page.keyboard.insertText('XYZ');

  expect(await editor.getMessages('editRefused')).toHaveLength(1);
  expect(await getNoteByteCount(editor)).toBe(MEGABYTE);
  expect((await editor.textbox.textContent()).includes('XYZ')).toBe(false);
});

for (const [inputName, insertContent] of [
  ['HTML', (editor, text) => editor.pasteHtml(`<b>${text}</b>`)],
  ['plain text', (editor, text) => editor.pasteText(text)],
  ['keyboard input', (editor, text) => editor.page.keyboard.insertText(text)],
]) {
  test(`2 MB of ${inputName} is refused and the selected text remains`, async ({
    editor,
  }) => {
    await editor.loadNote('<p>ab</p>');
    await editor.selectRange([0, 0], [0, 2]);

    await insertContent(editor, ''.padEnd(2 * MEGABYTE, 'cell '));

    expect(await editor.getMessages('editRefused')).toHaveLength(1);
    expect(await editor.getNoteHtml()).toBe('<p>ab</p>');
  });
}

test('2 MB of markup with little text is accepted', async ({editor}) => {
  await editor.pasteHtml(
    `a <img alt="b" src="data:image/png;base64,${'A'.repeat(2 * MEGABYTE)}">`,
  );

  expect(await editor.getNoteHtml()).toBe('<p>a b</p>');
});

test('a stored note past 1 MB can be shortened', async ({editor}) => {
  await editor.loadNote(createNoteOfSize(MEGABYTE + 10));

  await editor.page.keyboard.press('Backspace');

  await expect.poll(() => getNoteByteCount(editor)).toBe(MEGABYTE + 9);
});

// ProseMirror trims its own history at 121 steps.
for (const editCount of [101, 125]) {
  test(`exactly 100 of ${editCount} edits can be undone`, async ({editor}) => {
    for (let index = 0; index < editCount; index++) {
      await editor.pasteText('a');
    }

    await repeatCommand(editor, 'undo', editCount);

    expect(await editor.getNoteHtml()).toBe(
      `<p>${'a'.repeat(editCount - 100)}</p>`,
    );
    const {toolbarState} = (await editor.getMessages('toolbarChanged')).at(-1);
    expect(toolbarState.disabledCommands).toContain('undo');
  });
}

test('a paste is one undo step, apart from the typing before it', async ({
  editor,
}) => {
  await editor.page.keyboard.type('a');
  await editor.pasteHtml('<p>b</p><ul><li>c</li></ul>');

  await editor.runCommand('undo');

  expect(await editor.getNoteHtml()).toBe('<p>a</p>');
});

test('typing after a paste is a new undo step', async ({editor}) => {
  await editor.pasteText('a');
  await editor.page.keyboard.type('b');

  await editor.runCommand('undo');

  expect(await editor.getNoteHtml()).toBe('<p>a</p>');
});

for (const [storedHtml, expectedHtml] of [
  [
    '<p onclick="x()">a  b<script>x()</script></p><p></p><p>c<br></p>',
    '<p>a  b</p><p></p><p>c<br></p>',
  ],
  [
    '<p><a href="javascript:x()">a</a><a href="file:///b">b</a></p>',
    '<p>ab</p>',
  ],
  [
    '<img src="https://example.org/a.png" alt="a" onerror="x()"><iframe src="https://example.org/"></iframe>',
    '<p><a href="https://example.org/a.png">a</a></p>',
  ],
  [
    '<table><tr><td>1</td><td>2</td></tr></table><h5>a</h5>b',
    '<p>1 | 2</p><h3>a</h3><p>b</p>',
  ],
  ['<ol start="x&quot;y">\n  <li>a</li>\n</ol>', '<ol><li><p>a</p></li></ol>'],
  ['<p>a<span hidden>b</span></p>', '<p>ab</p>'],
  ['a < b', '<p>a &lt; b</p>'],
]) {
  test(`the stored HTML ${JSON.stringify(storedHtml)} loads as ${expectedHtml}`, async ({
    editor,
  }) => {
    await editor.loadNote(storedHtml);

    await editor.postMessage({type: 'resendBlocks', documentId: 0});

    expect(await editor.getNoteHtml()).toBe(expectedHtml);
  });
}

test('a tap on a link does not open it while editing', async ({editor}) => {
  await editor.loadNote(
    '<p><a href="https://example.org/">mitochondria</a></p>',
  );

  await editor.textbox.getByRole('link').click({position: {x: 1, y: 5}});
  await editor.page.keyboard.type('X');

  expect(await editor.getNoteHtml()).toBe(
    '<p>X<a href="https://example.org/">mitochondria</a></p>',
  );
  expect(editor.page.context().pages()).toHaveLength(1);
});

test('a message that Android delivers twice on document runs once', async ({
  editor,
}) => {
  await editor.loadNote('<p>a</p>');

  await editor.postMessage({type: 'runCommand', commandName: 'heading'}, [
    'document',
    'document',
  ]);

  expect(await editor.getNoteHtml()).toBe('<h2>a</h2>');
});

test('a keystroke in a list sends only its own paragraph', async ({editor}) => {
  await editor.loadNote('<ul><li><p>a</p></li><li><p>b</p></li></ul>');

  await editor.page.keyboard.type('cd');

  expect(await editor.getMessages('blocksSpliced')).toMatchObject([
    {deleteCount: 1, blocks: ['<p>bcd</p>']},
  ]);
});
