import {RETRY_DELAY_MS} from '../../src/stores/Autosave';
import {
  chooseBackup,
  exportBackup,
  getErrorText,
  listOtherFiles,
  readLibrary,
  restoreBackup,
} from '../fixtures/backup';
import {buildArchive} from '../fixtures/backup_archives';
import {readStoredClips} from '../fixtures/voice';
import {limitEveryTransaction} from './database_size_limit';
import {buildStoredSnapshot, readDisplayedSnapshot} from './snapshots';
import {
  AUTOSAVE_COMMANDS,
  launchWritableLibrary,
  TRANSACTION_COMMANDS,
} from './write_commands';

/** Each fills the disk for the database, and resolves with a function that frees it. */
const DATABASE_FAULTS = {
  'the first write of a transaction fails': async ({services}) => {
    services.database.setDiskFull(true);
    return () => services.database.setDiskFull(false);
  },
  'SQLITE_FULL rolls a transaction back': limitEveryTransaction,
};

async function readState(app) {
  const tables = await readLibrary(app);
  return {
    tables,
    displayedSnapshot: await readDisplayedSnapshot(app, tables.files),
    otherFiles: await listOtherFiles(app),
    notifications: app.services.notificationScheduler.listPending(),
  };
}

/** Returns the text of the Backup screen's banner, or else of the snackbar. */
function getMessageText({store: {backup, notices, restore}}) {
  const failedTask = [backup, restore].find(task => task.error !== null);
  return failedTask
    ? getErrorText(failedTask)
    : `${notices.current.title}. ${notices.current.message}`;
}

test('limitEveryTransaction makes SQLite roll back by itself', async () => {
  const app = await launchWritableLibrary();
  const adapter = app.services.database;
  await limitEveryTransaction(app);

  await adapter.execute('BEGIN');

  await expect(adapter.execute('COMMIT')).rejects.toThrow('SQLITE_FULL');
  await expect(adapter.execute('ROLLBACK')).rejects.toThrow(
    'no transaction is active',
  );
});

describe.each(Object.entries(DATABASE_FAULTS))('when %s', (fault, fillDisk) => {
  describe.each(Object.entries(TRANSACTION_COMMANDS))(
    '%s',
    (name, runCommand) => {
      test('reports the full disk and changes nothing', async () => {
        const app = await launchWritableLibrary();
        const expectedState = await readState(app);
        await fillDisk(app);

        await runCommand(app);

        expect(getMessageText(app)).toContain('Your phone is out of space');
        expect(await readState(app)).toEqual(expectedState);
      });

      test('succeeds when repeated with free space', async () => {
        const app = await launchWritableLibrary();
        const initialTables = await readLibrary(app);
        const freeDisk = await fillDisk(app);
        await runCommand(app);
        await freeDisk();

        await runCommand(app);

        expect(await readLibrary(app)).not.toEqual(initialTables);
      });
    },
  );

  describe.each(Object.entries(AUTOSAVE_COMMANDS))('%s', (name, runCommand) => {
    test('reports the full disk and stores no part of the edit', async () => {
      const app = await launchWritableLibrary();
      const expectedTables = await readLibrary(app);
      await fillDisk(app);

      runCommand(app);
      // The snackbar of an Undo times out.
      app.store.notices.dismissNotice();
      await jest.advanceTimersByTimeAsync(800);

      expect(getMessageText(app)).toContain(
        'aren’t saved yet. Your phone is out of space',
      );
      expect(await readLibrary(app)).toEqual(expectedTables);
    });

    test('is stored by itself once space is free', async () => {
      const app = await launchWritableLibrary();
      const initialState = await readState(app);
      const freeDisk = await fillDisk(app);
      await runCommand(app);
      await app.store.autosave.flushEdits();
      const {displayedSnapshot} = await readState(app);

      await freeDisk();
      await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

      expect(displayedSnapshot).not.toEqual(initialState.displayedSnapshot);
      expect(buildStoredSnapshot(await readLibrary(app))).toEqual(
        displayedSnapshot,
      );
    });
  });

  test.each([
    ['createBackup', ({backup}) => backup.createBackup()],
    ['removeArchive', ({backup}) => backup.removeArchive()],
  ])(
    '%s reports the full disk and keeps the previous backup',
    async (name, runCommand) => {
      const app = await launchWritableLibrary();
      await exportBackup(app);
      const expectedState = await readState(app);
      await fillDisk(app);

      await runCommand(app.store);

      expect(getMessageText(app)).toContain('Your phone is out of space');
      expect(await readState(app)).toEqual(expectedState);
    },
  );

  test('replaceAll reports the full disk and changes nothing', async () => {
    const app = await launchWritableLibrary();
    const expectedState = await readState(app);
    await chooseBackup(app, buildArchive());
    await fillDisk(app);

    await app.store.restore.replaceAll();

    expect(getMessageText(app)).toContain('Your phone is out of space');
    expect(await readState(app)).toEqual(expectedState);
  });

  test('stopRecording reports the delay, and the clip is stored once space is free', async () => {
    const app = await launchWritableLibrary();
    await app.store.recorder.startRecording(app.ids.Lecture);
    app.services.audioRecorder.advanceRecording(5000);
    const freeDisk = await fillDisk(app);

    await app.store.recorder.stopRecording();
    const messageText = getMessageText(app);
    await freeDisk();
    await app.store.handleAppStateChange('active');

    expect(messageText).toContain('Check that your phone has free space');
    expect(await readStoredClips(app)).toEqual({
      durationsMs: [2000, 5000],
      fileCount: 2,
    });
  });

  test.each(['deleteLink', 'deleteReminder'])(
    'a failed Undo of %s can be repeated',
    async commandName => {
      const app = await launchWritableLibrary();
      const {notices} = app.store;
      const {displayedSnapshot} = await readState(app);
      await TRANSACTION_COMMANDS[commandName](app);
      const freeDisk = await fillDisk(app);
      await notices.current.action.onPress();
      await freeDisk();

      await notices.current.action.onPress();

      expect(buildStoredSnapshot(await readLibrary(app))).toEqual(
        displayedSnapshot,
      );
    },
  );
});

test.each([
  [
    'addDocument',
    TRANSACTION_COMMANDS.addDocument,
    'Your phone is out of space',
  ],
  [
    'addLibraryImages',
    TRANSACTION_COMMANDS.addLibraryImages,
    'Your phone is out of space',
  ],
  [
    'addCameraImage',
    TRANSACTION_COMMANDS.addCameraImage,
    'Your phone is out of space',
  ],
  [
    'startRecording',
    TRANSACTION_COMMANDS.startRecording,
    'Not enough space to record',
  ],
  [
    'createBackup',
    ({store}) => store.backup.createBackup(),
    'Not enough space for a backup',
  ],
  [
    'chooseBackup',
    app => restoreBackup(app, buildArchive()),
    'Not enough space to restore',
  ],
  [
    'exportBook',
    ({store, book}) =>
      store.exporter.exportBook(book.row, new AbortController().signal),
    'Your phone is out of space',
  ],
  [
    'shareFile',
    ({attachments}) => attachments.files.shareFile(attachments.rows[1]),
    'Your phone is out of space',
  ],
])(
  'when no file fits, %s reports it and changes nothing',
  async (name, runCommand, expectedText) => {
    const app = await launchWritableLibrary();
    const expectedState = await readState(app);
    app.services.fileSystem.setFreeSpace(0);

    await runCommand(app);

    expect(getMessageText(app)).toContain(expectedText);
    expect(await readState(app)).toEqual(expectedState);
  },
);
