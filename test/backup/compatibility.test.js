import {launchApp} from '../fixtures/app';
import {readLibrary, restoreBackup} from '../fixtures/backup';
import {
  buildArchive,
  buildEntries,
  createBackupData,
  zipEntries,
} from '../fixtures/backup_archives';

async function restoreOnFreshInstall(content, pickChanges) {
  const app = await launchApp();
  await restoreBackup(app, content, pickChanges);
  expect(app.store.restore.error).toBeNull();
  return readLibrary(app);
}

function prefixEntries(prefix) {
  return Object.fromEntries(
    Object.entries(buildEntries()).map(([path, text]) => [prefix + path, text]),
  );
}

/** Serializes the data after passing the entries of each of its objects through `mapEntries`. */
function stringifyData(mapEntries) {
  return JSON.stringify(createBackupData(), (key, value) =>
    value?.constructor === Object && key !== 'extra'
      ? Object.fromEntries(mapEntries(Object.entries(value)))
      : value,
  );
}

const DATA_TEXT = JSON.stringify(createBackupData());

test.each([
  ['directory entries', {'media/': '', ...buildEntries()}],
  ['a wrapper directory', {'Backup 1/': '', ...prefixEntries('Backup 1/')}],
  ['nested wrapper directories', prefixEntries('Downloads/Résumé/')],
  ['paths that start with ./', prefixEntries('./')],
  [
    'macOS metadata',
    {
      ...prefixEntries('Backup/'),
      '__MACOSX/Backup/._manifest.json': 'x',
      'Backup/.DS_Store': 'x',
      'Backup/media/.DS_Store': 'x',
    },
  ],
  [
    'a media file that no row names',
    {...buildEntries(), 'media/other.png': 'x'},
  ],
  [
    'a byte order mark in the manifest',
    {
      ...buildEntries(),
      'manifest.json': `\ufeff${buildEntries()['manifest.json']}`,
    },
  ],
])('a zip with %s restores the same', async (description, entries) => {
  const library = await restoreOnFreshInstall(zipEntries(entries));

  expect(library).toEqual(await restoreOnFreshInstall(buildArchive()));
});

test.each([
  [
    'reversed keys, so children precede parents',
    stringifyData(entries => entries.reverse()),
  ],
  [
    'unknown keys',
    stringifyData(entries => [
      ['tags', [1, [2], '],']],
      ...entries,
      ['extra', {pages: [1]}],
    ]),
  ],
  [
    'null fields left out',
    stringifyData(entries => entries.filter(([, value]) => value !== null)),
  ],
  [
    'tabs and CRLF',
    JSON.stringify(createBackupData(), null, '\t').replaceAll('\n', '\r\n'),
  ],
  ['a byte order mark', `\ufeff${DATA_TEXT}`],
  ['Unicode escapes', DATA_TEXT.replaceAll('🧬', '\\ud83e\\uddec')],
  ['datetimes without milliseconds', DATA_TEXT.replaceAll('.000Z', 'Z')],
  [
    'datetimes with microseconds and an offset',
    DATA_TEXT.replaceAll('09:00:00.000Z', '11:00:00.000000+02:00'),
  ],
  ['seconds in startAt', DATA_TEXT.replace('T07:30', 'T07:30:00')],
  [
    'startAt in UTC',
    DATA_TEXT.replace(
      '2027-01-11T07:30',
      new Date(2027, 0, 11, 7, 30).toISOString(),
    ),
  ],
])('a data.json with %s restores the same', async (description, dataText) => {
  const library = await restoreOnFreshInstall(
    zipEntries(buildEntries({dataText})),
  );

  expect(library).toEqual(await restoreOnFreshInstall(buildArchive()));
});

test('a renamed file of unknown type and size restores', async () => {
  const {books} = await restoreOnFreshInstall(buildArchive(), {
    name: 'Backup (1).ZIP',
    mimeType: null,
    sizeBytes: null,
  });

  expect(books).toMatchObject([{name: 'Plans'}]);
});

test('indexes with gaps become contiguous and keep their order', async () => {
  const {books, pages} = await restoreOnFreshInstall(
    buildArchive(data => {
      data.books[0].revisionIndex = 4;
      data.pages.forEach((page, index) => (page.sortIndex = 30 - 10 * index));
    }),
  );

  expect(books[0].revisionIndex).toBe(0);
  expect(
    Object.fromEntries(pages.map(page => [page.id, page.sortIndex])),
  ).toEqual({checklist: 0, voice: 1, note: 2});
});

test('a note page without content gets an empty note', async () => {
  const library = await restoreOnFreshInstall(
    buildArchive(data => (data.noteContents = [])),
  );

  expect(library.note_contents).toEqual([
    {pageId: 'note', html: '', plainText: '', revision: 0},
  ]);
});
