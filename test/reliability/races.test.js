import {listPageIds} from '../../src/database/page_repository';
import {launchReader} from '../fixtures/app';
import {
  exportBackup,
  interceptStatements,
  readLibrary,
  restoreBackup,
} from '../fixtures/backup';
import {describePages} from '../fixtures/library_descriptions';
import {getStoredClips, launchRecording} from '../fixtures/voice';
import {AUTOSAVE_COMMANDS, launchWritableLibrary} from './write_commands';

/** Resolves with the result of `runCommand`, which starts at the next statement containing `sqlPart`. */
function runAtStatement(app, sqlPart, runCommand) {
  return new Promise(resolve => {
    const spy = interceptStatements(app, sql => {
      if (sql.includes(sqlPart)) {
        spy.mockRestore();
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

    await Promise.all([checklist.untickAllItems(), checklist.untickAllItems()]);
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

  expect((await getStoredClips(app)).durationsMs).toEqual([5000]);
});
