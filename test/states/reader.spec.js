import {
  callService,
  chooseMenuItem,
  getButton,
  suspendService,
  tapButton,
} from '../e2e/support/app';
import {startTouch} from '../e2e/support/gestures';
import {
  getPageNumberField,
  getReadingView,
  launchReader,
  launchSampleReader,
  pasteIntoEditor,
  startEditing,
  waitForEditor,
} from '../e2e/support/reader';
import {expect} from '../e2e/support/test';
import {describeNotes, describePages} from '../fixtures/library_descriptions';
import {defineState} from './support/define_state';

async function openSampleNote(page) {
  await launchSampleReader(page);
  await expect(getReadingView(page)).toContainText('The stages');
}

defineState(
  'reader_empty_book',
  async page => {
    await launchReader(page, describePages([]));
    await expect(page.getByText('No pages yet')).toBeVisible();
  },
  {isMainScreen: true},
);

defineState('note_reading', openSampleNote, {isMainScreen: true});

defineState('note_empty', async page => {
  await launchReader(page, describePages([{html: ''}]));
  await expect(page.getByText('Tap to start writing')).toBeVisible();
});

defineState(
  'note_editing',
  async page => {
    await openSampleNote(page);
    await getReadingView(page).getByText('Krebs cycle').tap();
    await waitForEditor(page);
  },
  {isMainScreen: true},
);

defineState('note_saving', async page => {
  await openSampleNote(page);
  await startEditing(page);
  await suspendService(page, 'database', 'execute');
  await page.keyboard.type(' Ask why.');
  await expect(page.getByText('Saving…')).toBeVisible();
});

defineState('note_save_failed', async page => {
  await openSampleNote(page);
  await startEditing(page);
  await callService(page, 'database', 'setDiskFull', true);
  await page.keyboard.type(' Ask why.');
  await expect(page.getByText('Not saved. Trying again…')).toBeVisible();
});

defineState('note_paste_refused', async page => {
  await launchReader(page, describeNotes('Enzymes'));
  await startEditing(page);
  await pasteIntoEditor(page, {'text/plain': 'a'.repeat(1024 * 1024)});
  await expect(page.getByText('That’s too much for one page')).toBeVisible();
});

defineState('reader_turning', async page => {
  await openSampleNote(page);
  await tapButton(page, 'Previous page');
  const touch = await startTouch(page, {x: 330, y: 520});
  await touch.moveTo({x: 190, y: 520});
  await expect
    .poll(async () => (await getReadingView(page).boundingBox()).x)
    .toBeLessThan(0);
});

defineState('reader_add_page', async page => {
  await openSampleNote(page);
  await tapButton(page, 'Add page');
  await expect(getButton(page, 'Checklist')).toBeVisible();
});

defineState('reader_page_jump', async page => {
  await openSampleNote(page);
  await getPageNumberField(page).fill('10');
  await expect(getPageNumberField(page)).toHaveValue('10');
});

defineState('reader_page_jump_out_of_range', async page => {
  await openSampleNote(page);
  await getPageNumberField(page).fill('40');
  await expect(page.getByText('Enter a page from 1 to 12.')).toBeVisible();
});

defineState('reader_zoomed', async page => {
  await openSampleNote(page);
  await chooseMenuItem(page, 'Book options', 'Zoom in');
  await chooseMenuItem(page, 'Book options', 'Zoom in');
  await expect(
    getReadingView(page).getByText('three stages', {exact: true}),
  ).toHaveCSS('font-size', '25.5px');
});

defineState('reader_menu', async page => {
  await openSampleNote(page);
  await tapButton(page, 'Book options');
  await expect(page.getByRole('menu')).toBeVisible();
});

defineState('reader_delete_confirmation', async page => {
  await openSampleNote(page);
  await tapButton(page, 'Delete page');
  await expect(page.getByText('Delete page 3?')).toBeVisible();
});

defineState('reader_exporting', async page => {
  await openSampleNote(page);
  await suspendService(page, 'zipArchive', 'createArchive');
  await chooseMenuItem(page, 'Book options', 'Export book');
  await expect(page.getByLabel('Export progress')).toHaveAttribute(
    'aria-valuenow',
    '70',
  );
});
