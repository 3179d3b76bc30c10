// Version 1.0.0 wrote both fixtures from describeFullLibrary. Never regenerate
// them: every later version must open these exact files.
import {readFileSync} from 'node:fs';
import {loadSqlite} from '../fakes/database';
import {launchApp, relaunchApp} from '../fixtures/app';
import {exportBackup, readLibrary, restoreBackup} from '../fixtures/backup';

function readFixture(fileName) {
  return readFileSync(`${__dirname}/../fixtures/version_1/${fileName}`);
}

async function launchWithVersion1Database() {
  const app = await launchApp();
  const sqlite = await loadSqlite();
  app.device.connection = new sqlite.oo1.DB(':memory:');
  app.device.connection.exec(readFixture('database.sql').toString());
  return relaunchApp(app);
}

function expectFixtureRows(library) {
  expect(library).toMatchObject({
    categories: [{name: 'Study'}],
    books: [{name: 'Biology'}],
    note_contents: [{html: '<p>Lock and <b>key</b></p>'}],
    voice_clips: [{durationMs: 2000}],
    reminders: [
      {
        label: 'Revise',
        startAt: '2026-01-05T09:00',
        bookId: library.books[0].id,
      },
    ],
  });
  expect(library.pages.map(page => page.title).sort()).toEqual([
    'Enzymes',
    'Lecture',
    'Tasks',
  ]);
  expect(library.checklist_items.map(item => item.text).sort()).toEqual([
    'Read',
    'Write',
  ]);
  expect(library.attachments.map(row => row.title).sort()).toEqual([
    'Slides.pdf',
    'Source',
  ]);
}

test('a version 1 backup restores', async () => {
  const app = await launchApp();

  await restoreBackup(app, readFixture('backup.zip'));

  const library = await readLibrary(app);
  expectFixtureRows(library);
  expect(Object.values(library.files).sort()).toEqual(['lecture', 'slides']);
});

test('a version 1 database opens', async () => {
  const app = await launchWithVersion1Database();

  expect(app.store.library.books).toMatchObject([
    {name: 'Biology', pageCount: 3},
  ]);
  expectFixtureRows(await readLibrary(app));
});

test('a version 1 database can be backed up and restored', async () => {
  const app = await launchWithVersion1Database();

  const isRestored = await restoreBackup(app, await exportBackup(app));

  expect(isRestored).toBe(true);
  expectFixtureRows(await readLibrary(app));
});

test('a version 1 database migrates to the schema of a fresh install', async () => {
  const schemaSql = 'SELECT type, name, sql FROM sqlite_schema ORDER BY name';
  const freshApp = await launchApp();

  const {database} = await launchWithVersion1Database();

  expect(await database.execute(schemaSql)).toEqual(
    await freshApp.database.execute(schemaSql),
  );
});
