import {describeNotes, describePages} from '../fixtures/library_descriptions';
import {
  callService,
  getButton,
  relaunchApp,
  setAppState,
  tapButton,
} from './support/app';
import {
  getEditor,
  getReadingView,
  readStoredNotes,
  launchReader,
  openBook,
  pasteIntoEditor,
  startEditing,
  waitForEditor,
} from './support/reader';
import {expect, test} from './support/test';

async function launchEditor(page, html = '') {
  await launchReader(page, describePages([{html}]));
  await startEditing(page);
}

function expectStoredNotes(page, ...expectedNotes) {
  return expect.poll(() => readStoredNotes(page)).toEqual(expectedNotes);
}

test('acceptance 4: typed text and a bold word survive a force quit after 2 seconds', async ({
  page,
}) => {
  await launchEditor(page);

  await page.keyboard.type('Cells divide');
  await page.keyboard.press('Control+Shift+ArrowLeft');
  await tapButton(page, 'Bold');
  await page.waitForTimeout(2000);
  await relaunchApp(page);
  await openBook(page);

  await expect(getReadingView(page)).toHaveText('Cells divide');
  await expect(
    getReadingView(page).getByText('divide', {exact: true}),
  ).toHaveCSS('font-weight', '700');
});

for (const [buttonName, expectedHtml] of [
  ['Bold', '<p><b>a</b></p>'],
  ['Italic', '<p><i>a</i></p>'],
  ['Strikethrough', '<p><s>a</s></p>'],
  ['Highlight', '<p><mark>a</mark></p>'],
  ['Heading', '<h2>a</h2>'],
  ['Bulleted list', '<ul><li><p>a</p></li></ul>'],
]) {
  test(`the ${buttonName} button formats the selection and shows as active`, async ({
    page,
  }) => {
    await launchEditor(page, '<p>a</p>');
    await page.keyboard.press('Shift+ArrowLeft');

    await tapButton(page, buttonName);

    await expectStoredNotes(page, expectedHtml);
    await expect(getButton(page, `${buttonName}, on`)).toBeVisible();
  });
}

const FLAT_LIST = '<ul><li><p>a</p></li><li><p>b</p></li></ul>';
const NESTED_LIST = '<ul><li><p>a</p><ul><li><p>b</p></li></ul></li></ul>';

for (const [buttonName, html, expectedHtml] of [
  ['Indent', FLAT_LIST, NESTED_LIST],
  ['Outdent', NESTED_LIST, FLAT_LIST],
  ['Numbered list', FLAT_LIST, '<ol><li><p>a</p></li><li><p>b</p></li></ol>'],
]) {
  test(`the ${buttonName} button restructures the list at the caret`, async ({
    page,
  }) => {
    await launchEditor(page, html);

    await tapButton(page, buttonName);

    await expectStoredNotes(page, expectedHtml);
  });
}

test('a tap on the text puts the caret at the tapped position', async ({
  page,
}) => {
  await launchReader(
    page,
    describePages([{html: '<p>one</p><p>two <b>three</b></p>'}]),
  );

  await getReadingView(page)
    .getByText('three')
    .tap({position: {x: 1, y: 8}});
  await waitForEditor(page);
  await page.keyboard.type('X');

  await expectStoredNotes(page, '<p>one</p><p>two X<b>three</b></p>');
});

test('a paste is stored when the user goes back at once', async ({page}) => {
  await launchEditor(page);

  await pasteIntoEditor(page, {'text/plain': 'abc'});
  await getButton(page, 'Back').dispatchEvent('click');

  await expectStoredNotes(page, '<p>abc</p>');
});

test('typing before and after backgrounding is stored', async ({page}) => {
  await launchEditor(page);

  await page.keyboard.type('a');
  await setAppState(page, 'background');
  await expectStoredNotes(page, '<p>a</p>');
  await setAppState(page, 'active');
  await page.keyboard.type('b');
  await tapButton(page, 'Back');

  await expectStoredNotes(page, '<p>ab</p>');
});

test('Undo is disabled after turning to another page', async ({page}) => {
  await launchReader(page, describeNotes('First', 'Second'));
  await startEditing(page);
  await page.keyboard.type('a');
  await tapButton(page, 'Done');

  await tapButton(page, 'Next page');
  await startEditing(page);

  await expect(getEditor(page)).toHaveText('Text of Second');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('Undo still works after Done, while the page has not been left', async ({
  page,
}) => {
  await launchEditor(page, '<p>a</p>');
  await page.keyboard.type('b');
  await tapButton(page, 'Done');
  await startEditing(page);

  await tapButton(page, 'Undo');

  await expectStoredNotes(page, '<p>a</p>');
});

test('Redo restores an undone edit', async ({page}) => {
  await launchEditor(page, '<p>a</p>');
  await page.keyboard.type('b');
  await tapButton(page, 'Undo');

  await tapButton(page, 'Redo');

  await expect(getEditor(page)).toHaveText('ab');
});

test('the editor returns with its text after the WebView restarts', async ({
  page,
}) => {
  await launchEditor(page);
  await page.keyboard.type('abc');
  await expect(getButton(page, 'Undo')).toBeEnabled();

  await getEditor(page).evaluate(() => location.reload());
  await expect(getButton(page, 'Undo')).toBeDisabled();
  await waitForEditor(page);
  await page.keyboard.type('d');

  await expectStoredNotes(page, '<p>abcd</p>');
});

test('spaces, empty paragraphs, markup characters and emoji survive a relaunch and a second edit', async ({
  page,
}) => {
  await launchEditor(page);
  await page.keyboard.type('a  b\n\na < b & c 👩‍🔬 مرحبا');
  await expectStoredNotes(
    page,
    '<p>a  b</p><p></p><p>a &lt; b &amp; c 👩‍🔬 مرحبا</p>',
  );

  await relaunchApp(page);
  await openBook(page);
  await startEditing(page);
  await page.keyboard.type('!');

  await expectStoredNotes(
    page,
    '<p>a  b</p><p></p><p>a &lt; b &amp; c 👩‍🔬 مرحبا!</p>',
  );
});

test('the reading view keeps repeated spaces and markup characters', async ({
  page,
}) => {
  await launchReader(
    page,
    describePages([{html: '<p>a  b &lt;i&gt; &amp;amp;</p>'}]),
  );

  await expect
    .poll(() => getReadingView(page).innerText())
    .toBe('a  b <i> &amp;');
});

test('an Arabic paragraph is aligned to the right in the reading view', async ({
  page,
}) => {
  await launchReader(page, describePages([{html: '<p>مرحبا</p>'}]));

  await expect(getReadingView(page).getByText('مرحبا')).toHaveCSS(
    'text-align',
    'right',
  );
});

test('a failed save says so and succeeds once there is space', async ({
  page,
}) => {
  await launchEditor(page);
  await callService(page, 'database', 'setDiskFull', true);

  await page.keyboard.type('abc');
  await expect(page.getByText('Not saved. Trying again…')).toBeVisible();
  await callService(page, 'database', 'setDiskFull', false);

  await expectStoredNotes(page, '<p>abc</p>');
});
