import {listPageIds} from '../../src/database/page_repository';
import {launchReader} from '../fixtures/app';
import {
  chooseBackup,
  exportBackup,
  interceptStatements,
  listOtherFiles,
  readLibrary,
  restoreBackup,
} from '../fixtures/backup';
import {describePages} from '../fixtures/library_descriptions';
import {readStoredClips, launchRecording} from '../fixtures/voice';
import {
  AUTOSAVE_COMMANDS,
  launchWritableLibrary,
  TRANSACTION_COMMANDS,
} from './write_commands';

/** Resolves with the result of `runCommand`, which starts at the next statement containing `sqlPart`. */
function runAtStatement(app, sqlPart, runCommand) {
  return new Promise(resolve => {
    let hasStarted = false;
    interceptStatements(app, sql => {
      if (!hasStarted && sql.includes(sqlPart)) {
        hasStarted = true;
        resolve(runCommand(app));
      }
    });
  });
}

describe('a double tap', () => {
  test('on a page type of an empty book adds one page', async () => {
    const {book} = await launchReader(describePages([]));

    await Promise.all([book.addPage('note'), book.addPage('note')]);

    expect(book.pageCount).toBe(1);
  });

  test('on Delete of a reminder leaves an Undo that restores it', async () => {
    const {
      ids,
      store: {notices, reminders},
    } = await launchWritableLibrary();

    await Promise.all([
      reminders.deleteReminder(ids.Revise),
      reminders.deleteReminder(ids.Revise),
    ]);
    await notices.current.action.onPress();

    expect(reminders.rows).toMatchObject([{label: 'Revise'}]);
  });

  test('on Untick all leaves an Undo that restores the ticks', async () => {
    const {checklist, store} = await launchWritableLibrary();

    await Promise.all([
      checklist.uncheckAllItems(),
      checklist.uncheckAllItems(),
    ]);
    await store.notices.current.action.onPress();

    expect(checklist.doneCount).toBe(1);
  });

  test('on Remove of a link leaves an Undo that restores it', async () => {
    const {attachments, ids, store} = await launchWritableLibrary();

    await Promise.all([
      attachments.deleteLink(ids.Source),
      attachments.deleteLink(ids.Source),
    ]);
    await store.notices.current.action.onPress();

    expect(attachments.rows).toMatchObject([
      {title: 'Source'},
      {title: 'Slides.pdf'},
    ]);
  });
});

test('a page dropped while the pages reload shows at its stored index', async () => {
  const app = await launchWritableLibrary();
  const {book, database, ids} = app;

  await Promise.all([
    runAtStatement(app, 'AS pageIds', () => book.reorderPage(ids.Tasks, 0)),
    book.deletePage(ids.Lecture),
  ]);

  expect(await listPageIds(database, book.id)).toEqual([
    ids.Tasks,
    ids.Enzymes,
  ]);
  expect(book.pageIds).toEqual([ids.Tasks, ids.Enzymes]);
});

describe.each(['defer_foreign_keys', 'COMMIT'])(
  'at the %s statement of a restore',
  sqlPart => {
    test.each([
      ['a late note edit', AUTOSAVE_COMMANDS.replaceBlocks],
      ['a tick', AUTOSAVE_COMMANDS.toggleItem],
      ['an import', TRANSACTION_COMMANDS.addDocument],
      ['a link removal', TRANSACTION_COMMANDS.deleteLink],
    ])('%s leaves the restored library unchanged', async (name, runCommand) => {
      const app = await launchWritableLibrary();
      const expectedLibrary = await readLibrary(app);
      await chooseBackup(app, await exportBackup(app));

      await Promise.all([
        runAtStatement(app, sqlPart, runCommand),
        app.store.restore.replaceAll(),
      ]);
      await app.store.autosave.flushEdits();

      expect(app.store.restore.error).toBeNull();
      expect(await readLibrary(app)).toEqual(expectedLibrary);
      expect(await listOtherFiles(app)).toEqual([
        app.store.backup.archive.fileName,
      ]);
    });
  },
);

test('an import that finishes during a restore leaves no row without its file', async () => {
  const app = await launchWritableLibrary();
  const expectedLibrary = await readLibrary(app);
  await chooseBackup(app, await exportBackup(app));
  let restorePromise;
  jest
    .spyOn(app.services.fileSystem, 'getFileSize')
    .mockImplementationOnce(() => {
      restorePromise = app.store.restore.replaceAll();
      return runAtStatement(app, 'defer_foreign_keys', () => 'pdf'.length);
    });

  await TRANSACTION_COMMANDS.addDocument(app);
  await restorePromise;

  expect(app.store.restore.error).toBeNull();
  expect(await readLibrary(app)).toEqual(expectedLibrary);
});

test('an edit during a backup is stored after it', async () => {
  const app = await launchWritableLibrary();

  await Promise.all([
    runAtStatement(app, 'AS filePaths', AUTOSAVE_COMMANDS.toggleItem),
    app.store.backup.createBackup(),
  ]);

  expect((await readLibrary(app)).checklist_items).toMatchObject([
    {done: 1},
    {done: 1},
  ]);
});

test('a backup holds the duration of a clip whose save had failed', async () => {
  const app = await launchRecording(5000);
  app.services.database.setDiskFull(true);
  await app.recorder.stopRecording();
  app.services.database.setDiskFull(false);

  await restoreBackup(app, await exportBackup(app));

  expect((await readStoredClips(app)).durationsMs).toEqual([5000]);
});
