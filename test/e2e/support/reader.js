import {expect} from '@playwright/test';
import {getButton, launchApp, queryDatabase} from './app';

export function getBookRow(page, bookName) {
  return page.getByRole('button', {
    name: new RegExp(`^${bookName}, \\d.* pages?$`),
  });
}

export async function openBook(page, bookName = 'Biology') {
  await getBookRow(page, bookName).tap();
  await expect(getButton(page, 'Add page')).toBeVisible();
}

/** Launches with a `describePages` or `describeNotes` library, and opens its book. */
export async function launchReader(page, library) {
  await launchApp(page, library);
  await openBook(page);
}

export async function launchSampleReader(page) {
  await launchApp(page, 'sample');
  await openBook(page, 'Cell Biology');
}

export function getPageNumberField(page) {
  return page.getByRole('textbox', {name: /^Page \d+ of \d+$/});
}

export function expectPosition(page, expectedPosition) {
  return expect(getPageNumberField(page)).toHaveAccessibleName(
    expectedPosition,
  );
}

export function getTitleField(page) {
  return page.getByRole('textbox', {name: 'Page title'});
}

export function getReadingView(page) {
  return page.getByRole('group', {name: 'Note text'});
}

export function getEditor(page) {
  return page
    .frameLocator('iframe[title="Note editor"]')
    .getByRole('textbox', {name: 'Note text'});
}

export async function waitForEditor(page) {
  await expect(getButton(page, 'Done')).toBeVisible();
  await expect(getEditor(page)).toBeFocused();
}

/** Taps below the text, which puts the caret at the end of the note. */
export async function startEditing(page) {
  await getButton(page, 'Edit note').tap();
  await waitForEditor(page);
}

/** Resolves with the stored HTML of every note, in page order. */
export async function readStoredNotes(page) {
  const rows = await queryDatabase(
    page,
    'SELECT html FROM note_contents JOIN pages ON id = pageId ORDER BY sortIndex',
  );
  return rows.map(row => row.html);
}

/** `dataByType` maps MIME types, such as 'text/html', to the clipboard's content. */
export function pasteIntoEditor(page, dataByType) {
  return getEditor(page).evaluate((editor, entries) => {
    const clipboardData = new DataTransfer();
    entries.forEach(([type, data]) => clipboardData.setData(type, data));
    editor.dispatchEvent(
      new ClipboardEvent('paste', {
        clipboardData,
        bubbles: true,
        cancelable: true,
      }),
    );
  }, Object.entries(dataByType));
}
