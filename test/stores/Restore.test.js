import {when} from 'mobx';
import {launchApp, launchReader, relaunchApp} from '../fixtures/app';
import {
  chooseBackup,
  exportBackup,
  getErrorText,
  interceptStatements,
  listOtherFiles,
  readLibrary,
  restoreBackup,
} from '../fixtures/backup';
import {
  BACKUP_TIME,
  buildArchive,
  buildEntries,
  zipEntries,
} from '../fixtures/backup_archives';
import {describeFullLibrary} from '../fixtures/backup_library';
import {readStoredNotes} from '../fixtures/editor';
import {describeNotes} from '../fixtures/library_descriptions';
import {getSnippets, runSearch} from '../fixtures/search';

describe('the preview', () => {
  test('has the date and the counts', async () => {
    const app = await launchApp(describeFullLibrary());

    await chooseBackup(app, buildArchive());

    expect(app.store.restore.stagedBackup.manifest).toMatchObject({
      createdAt: BACKUP_TIME,
      counts: {books: 1, pages: 3},
    });
  });

  test('leaves the library unchanged', async () => {
    const app = await launchApp(describeFullLibrary());
    const expectedLibrary = await readLibrary(app);

    await chooseBackup(app, buildArchive());

    expect(await readLibrary(app)).toEqual(expectedLibrary);
  });

  test('does not open, and shows no error, when the picker is cancelled', async () => {
    const {restore} = (await launchApp()).store;

    expect(await restore.chooseBackup()).toBe(false);
    expect(restore.error).toBeNull();
  });

  test('leaves no file when it is declined', async () => {
    const app = await launchApp();
    await chooseBackup(app, buildArchive());

    await app.store.restore.discardStagedBackup();

    expect(await listOtherFiles(app)).toEqual([]);
  });
});

describe('replaceAll', () => {
  test('shows the restored library without a relaunch', async () => {
    const app = await launchApp(describeFullLibrary());

    await restoreBackup(app, buildArchive());

    expect(app.store.library.books).toMatchObject([
      {name: 'Plans', pageCount: 3, inRevisionQueue: true},
    ]);
  });

  test('removes the previous media and the staging directory', async () => {
    const app = await launchApp(describeFullLibrary());

    await restoreBackup(app, buildArchive());

    expect((await readLibrary(app)).files).toEqual({
      'media/clip.m4a': 'audio bytes',
      'media/pdf.pdf': 'pdf',
    });
    expect(await listOtherFiles(app)).toEqual([]);
  });

  test('keeps the backup file of the previous library', async () => {
    const app = await launchApp(describeFullLibrary());
    await exportBackup(app);

    await restoreBackup(app, buildArchive());

    expect(await listOtherFiles(app)).toEqual([
      app.store.backup.archive.fileName,
    ]);
  });

  test.each([
    ['defaultZoom', 1.5],
    ['lastBackupAt', BACKUP_TIME],
  ])('stores the setting %s from the backup', async (settingName, expected) => {
    const app = await launchApp();

    await restoreBackup(app, buildArchive());

    const {settings} = (await relaunchApp(app)).store;
    expect(settings[settingName]).toBe(expected);
  });

  test('replaces what a search finds', async () => {
    const app = await launchApp(describeFullLibrary());
    await app.store.search.indexStalePages();

    await restoreBackup(app, buildArchive());

    expect(getSnippets(await runSearch(app, 'cafe'))).toEqual(['[Café] 🧬']);
    expect(getSnippets(await runSearch(app, 'lock'))).toEqual([]);
  });

  test('reschedules reminders', async () => {
    const app = await launchApp();

    await restoreBackup(
      app,
      buildArchive(data => (data.reminders[0].enabled = true)),
    );

    const [{nextFireAt}] = await app.database.execute(
      'SELECT nextFireAt FROM reminders',
    );
    expect(Date.parse(nextFireAt)).toBeGreaterThan(Date.now());
  });

  test('keeps the row of a file that the backup lacks, and reports it', async () => {
    const app = await launchApp();
    const entries = buildEntries();
    delete entries['media/pdf.pdf'];

    await restoreBackup(app, zipEntries(entries));

    expect((await readLibrary(app)).attachments).toMatchObject([
      {title: 'Plan.pdf'},
    ]);
    expect(app.store.restore.result.missingFileCount).toBe(1);
  });

  test('does not report a failure after the commit as an unchanged library', async () => {
    const app = await launchApp();
    await chooseBackup(app, buildArchive());
    interceptStatements(app, sql => {
      if (sql.includes('AS pageCount')) {
        throw new Error('disk I/O error');
      }
    });

    await app.store.restore.replaceAll();

    expect(getErrorText(app.store.restore)).toContain(
      'Your backup was restored',
    );
  });
});

test.each([
  {step: 'extraction', isReplacing: false, progress: 0.3},
  {step: 'the insertion of rows', isReplacing: true, progress: 0.3},
  {step: 'the last media move', isReplacing: true, progress: 0.95},
])(
  'cancelling during $step leaves the library unchanged',
  async ({isReplacing, progress}) => {
    const app = await launchApp(describeFullLibrary());
    const {restore} = app.store;
    const expectedLibrary = await readLibrary(app);
    when(
      () => restore.isReplacing === isReplacing && restore.progress >= progress,
      restore.cancelTask,
    );

    await restoreBackup(app, buildArchive());

    expect(await readLibrary(app)).toEqual(expectedLibrary);
    expect(restore.error).toBeNull();
    expect(await listOtherFiles(app)).toEqual([]);
  },
);

describe('an unsaved edit', () => {
  async function previewOwnBackupAndEdit() {
    const app = await launchReader(describeNotes('Enzymes'));
    await chooseBackup(app, await exportBackup(app));
    app.page.note.replaceBlocks(['<p>unsaved</p>']);
    return app;
  }

  /** Fails the flush before the restore, and calls `onCommit` at the restore's COMMIT. */
  function failFirstFlush(app, onCommit) {
    const spy = interceptStatements(app, sql => {
      if (sql.startsWith('UPDATE note_contents')) {
        throw new Error('disk I/O error');
      }
      if (sql === 'COMMIT') {
        spy.mockRestore();
        onCommit();
      }
    });
  }

  test('is not written into the restored page', async () => {
    const {store, database} = await previewOwnBackupAndEdit();

    await store.restore.replaceAll();
    await store.autosave.flushEdits();

    expect(await readStoredNotes(database)).toEqual(['<p>Text of Enzymes</p>']);
  });

  test('is not written by a retry that waits for the restore’s transaction', async () => {
    const app = await previewOwnBackupAndEdit();
    failFirstFlush(app, app.store.autosave.flushEdits);

    await app.store.restore.replaceAll();

    expect(await readStoredNotes(app.database)).toEqual([
      '<p>Text of Enzymes</p>',
    ]);
  });

  test('is saved later when the restore fails to commit', async () => {
    const app = await previewOwnBackupAndEdit();
    failFirstFlush(app, () => {
      throw new Error('disk I/O error');
    });

    await app.store.restore.replaceAll();
    await app.store.autosave.flushEdits();

    expect(await readStoredNotes(app.database)).toEqual(['<p>unsaved</p>']);
  });
});
