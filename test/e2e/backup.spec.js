import {unzipEntries, zipEntries} from '../fixtures/backup_archives';
import {describeFullLibrary} from '../fixtures/backup_library';
import {describePages} from '../fixtures/library_descriptions';
import {
  callService,
  chooseMenuItem,
  closeSheetWith,
  getButton,
  launchApp,
  queryDatabase,
  relaunchApp,
  suspendService,
  tapButton,
} from './support/app';
import {
  backdateFirstChange,
  chooseBackupFile,
  downloadBackup,
  launchBackupScreen,
  restoreBackupFile,
} from './support/backup';
import {getBookRow, openBook} from './support/reader';
import {expect, test} from './support/test';

const LIBRARY_QUERIES = [
  'SELECT * FROM categories',
  'SELECT * FROM books',
  'SELECT * FROM pages',
  'SELECT * FROM note_contents',
  'SELECT * FROM voice_clips',
  'SELECT * FROM checklist_items',
  'SELECT * FROM attachments',
  'SELECT id, label, startAt, repeat, bookId, enabled FROM reminders',
];

function readRows(page) {
  return Promise.all(
    LIBRARY_QUERIES.map(sql => queryDatabase(page, `${sql} ORDER BY 1`)),
  );
}

test('acceptance 11: restoring a backup returns a deleted category with all that it held', async ({
  page,
}) => {
  await launchBackupScreen(page, describeFullLibrary());
  const expectedRows = await readRows(page);
  const {content} = await downloadBackup(page);
  await tapButton(page, 'Back');
  await chooseMenuItem(page, 'Options for Study', 'Delete');
  await closeSheetWith(page, 'Delete category');
  await expect(page.getByText('Create your first category')).toBeVisible();

  await tapButton(page, 'Backup & Restore');
  await restoreBackupFile(page, content);
  await tapButton(page, 'Open Library');

  expect(await readRows(page)).toEqual(expectedRows);
  await openBook(page, 'Biology');
  await expect(page.getByText('Lock and key')).toBeVisible();
  await expect(page.getByText('PDF · 6 bytes')).toBeVisible();
});

test('acceptance 12: a corrupted data.json shows the checksum error and changes nothing', async ({
  page,
}) => {
  await launchBackupScreen(page, describeFullLibrary());
  const expectedRows = await readRows(page);
  const entries = unzipEntries((await downloadBackup(page)).content);
  entries['data.json'] = entries['data.json'].replace('Biology', 'Geology');

  await chooseBackupFile(page, zipEntries(entries));

  await expect(page.getByText('Its checksum doesn’t match.')).toBeVisible();
  await relaunchApp(page);
  await expect(getBookRow(page, 'Biology')).toBeVisible();
  expect(await readRows(page)).toEqual(expectedRows);
});

for (const buttonName of ['Share again', 'Save to files']) {
  test(`"${buttonName}" exports the file of a cancelled share after a relaunch`, async ({
    page,
  }) => {
    await launchBackupScreen(page, describeFullLibrary());
    await callService(page, 'shareSheet', 'setNextResult', false);
    await tapButton(page, 'Create backup');
    await expect(page.getByText('Not saved outside this phone')).toBeVisible();
    await relaunchApp(page);
    await tapButton(page, 'Backup & Restore');

    const {name} = await downloadBackup(page, buttonName);

    expect(name).toMatch(/^Notebook Pages \d{4}-\d\d-\d\d \d{4}\.zip$/);
    await expect(page.getByText('Backup shared')).toBeVisible();
  });
}

test('a file that was missing at the backup shows as "File missing" after the restore', async ({
  page,
}) => {
  await launchBackupScreen(
    page,
    describePages([
      {attachments: [{kind: 'pdf', title: 'Lost.pdf', extension: 'pdf'}]},
    ]),
  );
  const {content} = await downloadBackup(page);
  await expect(page.getByText('1 file couldn’t be backed up')).toBeVisible();

  await restoreBackupFile(page, content);
  await tapButton(page, 'Open Library');
  await openBook(page, 'Biology');

  await expect(page.getByText('File missing', {exact: true})).toBeVisible();
});

test('the screen cannot be left until a running backup is cancelled', async ({
  page,
}) => {
  await launchBackupScreen(page, describeFullLibrary());
  const resumeZip = await suspendService(page, 'zipArchive', 'createArchive');
  await tapButton(page, 'Create backup');

  await tapButton(page, 'Back');
  await expect(page.getByText('Wait for this to finish')).toBeVisible();
  await tapButton(page, 'Cancel');
  await resumeZip();
  await expect(getButton(page, 'Create backup')).toBeEnabled();
  await tapButton(page, 'Back');

  await expect(getBookRow(page, 'Biology')).toBeVisible();
});

test('the Library’s banner leads to a backup, which clears it', async ({
  page,
}) => {
  await launchApp(page, describeFullLibrary());
  await backdateFirstChange(page);

  await tapButton(page, 'Back up now');
  await downloadBackup(page);
  await tapButton(page, 'Back');

  await expect(getBookRow(page, 'Biology')).toBeVisible();
  await expect(page.getByText('Time for a backup')).toBeHidden();
});
