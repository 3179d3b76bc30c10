import {describePages} from '../fixtures/library_descriptions';
import {tapButton} from './support/app';
import {
  getEditor,
  getReadingView,
  readStoredNotes,
  launchReader,
  pasteIntoEditor,
  startEditing,
} from './support/reader';
import {expect, test} from './support/test';

test.beforeEach(async ({page}) => {
  await launchReader(page, describePages([{html: '<p>Cells </p>'}]));
  await startEditing(page);
});

test('acceptance 5: pasted bold text is kept and the script is absent', async ({
  page,
}) => {
  await pasteIntoEditor(page, {
    'text/html':
      '<span style="font-weight:700">divide</span><script>x()</script>',
  });
  await tapButton(page, 'Done');

  await expect
    .poll(() => readStoredNotes(page))
    .toEqual(['<p>Cells <b>divide</b></p>']);
  await expect(
    getReadingView(page).getByText('divide', {exact: true}),
  ).toHaveCSS('font-weight', '700');
});

test('a paste past 1 MB shows a message and leaves the note unchanged', async ({
  page,
}) => {
  await pasteIntoEditor(page, {'text/plain': '文'.repeat(400000)});

  await expect(page.getByText('That’s too much for one page')).toBeVisible();
  await expect(getEditor(page)).toHaveText('Cells');
  expect(await readStoredNotes(page)).toEqual(['<p>Cells </p>']);
});

test('a relative link does not resolve against the address of the app', async ({
  page,
}) => {
  await pasteIntoEditor(page, {
    'text/html': '<a href="/wiki/Mitosis">divide</a>',
  });

  await expect
    .poll(() => readStoredNotes(page))
    .toEqual(['<p>Cells divide</p>']);
});

test('pasting only a picture says where pictures go', async ({page}) => {
  await getEditor(page).evaluate(editor => {
    const clipboardData = new DataTransfer();
    clipboardData.items.add(new File(['png'], 'a.png', {type: 'image/png'}));
    editor.dispatchEvent(
      new ClipboardEvent('paste', {
        clipboardData,
        bubbles: true,
        cancelable: true,
      }),
    );
  });

  await expect(
    page.getByText('Pictures and files go in attachments'),
  ).toBeVisible();
});
