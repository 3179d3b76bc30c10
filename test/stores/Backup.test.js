import {createHash} from 'node:crypto';
import {addDays} from 'date-fns/addDays';
import {reaction, when} from 'mobx';
import {launchApp, launchReader, relaunchApp} from '../fixtures/app';
import {
  createUnsharedBackup,
  exportBackup,
  getErrorText,
  listOtherFiles,
  restoreBackup,
} from '../fixtures/backup';
import {
  buildArchive,
  createBackupData,
  unzipEntries,
} from '../fixtures/backup_archives';
import {describeFullLibrary} from '../fixtures/backup_library';
import {describeNotes, describePages} from '../fixtures/library_descriptions';

const FIRST_TIME = new Date(2027, 0, 8, 21, 14);
const FIRST_FILE_NAME = 'Notebook Pages 2027-01-08 2114.zip';

async function launchFullLibrary() {
  const app = await launchApp(describeFullLibrary());
  jest.useFakeTimers({now: FIRST_TIME});
  return {...app, backup: app.store.backup};
}

describe('the archive', () => {
  test('is shared as a zip named after the local time', async () => {
    const {backup, services} = await launchFullLibrary();

    await backup.createBackup();

    expect(services.shareSheet.sharedItems).toMatchObject([
      {name: FIRST_FILE_NAME, mimeType: 'application/zip'},
    ]);
  });

  test('has a manifest with the counts and the SHA-256 of data.json', async () => {
    const entries = unzipEntries(await exportBackup(await launchFullLibrary()));

    expect(JSON.parse(entries['manifest.json'])).toEqual({
      formatVersion: 1,
      createdAt: FIRST_TIME.toISOString(),
      appVersion: expect.stringMatching(/^\d+\.\d+\.\d+$/),
      counts: {
        categories: 1,
        books: 1,
        pages: 3,
        attachments: 2,
        clips: 1,
        reminders: 1,
      },
      checksum: createHash('sha256').update(entries['data.json']).digest('hex'),
    });
  });

  test('has the documented entries, fields and JSON types', async () => {
    const app = await launchApp();
    await restoreBackup(app, buildArchive());

    const entries = unzipEntries(await exportBackup(app));

    expect(Object.keys(entries).sort()).toEqual([
      'data.json',
      'manifest.json',
      'media/clip.m4a',
      'media/pdf.pdf',
    ]);
    expect(JSON.parse(entries['data.json'])).toEqual({
      ...createBackupData(),
      settings: {defaultZoom: 1.5, lastBackupAt: expect.any(String)},
    });
  });

  test('includes an edit that was still pending', async () => {
    const app = await launchReader(describeNotes('Enzymes'));
    app.page.note.replaceBlocks(['<p>just typed</p>']);

    const entries = unzipEntries(await exportBackup(app));

    expect(entries['data.json']).toContain('<p>just typed</p>');
  });

  test('omits a missing media file and reports it', async () => {
    const app = await launchApp(
      describePages([
        {clips: [{durationMs: 1}, {durationMs: 2, content: 'a'}]},
      ]),
    );

    const entries = unzipEntries(await exportBackup(app));

    expect(Object.keys(entries)).toHaveLength(3);
    expect(app.store.backup.archive.missingFileCount).toBe(1);
  });

  test('replaces the previous file in app storage', async () => {
    const app = await launchFullLibrary();
    await app.backup.createBackup();
    jest.setSystemTime(addDays(FIRST_TIME, 1));

    await app.backup.createBackup();

    expect(await listOtherFiles(app)).toEqual([
      'Notebook Pages 2027-01-09 2114.zip',
    ]);
  });

  test('can be removed', async () => {
    const app = await launchFullLibrary();
    await app.backup.createBackup();

    await app.backup.removeArchive();

    expect(app.backup.archive).toBeNull();
    expect(await listOtherFiles(app)).toEqual([]);
  });
});

describe('createBackup', () => {
  test('refuses when a pending edit cannot be saved', async () => {
    const {store, services, page} = await launchReader(
      describeNotes('Enzymes'),
    );
    page.note.replaceBlocks(['<p>just typed</p>']);
    services.database.setDiskFull(true);

    await store.backup.createBackup();

    expect(getErrorText(store.backup)).toContain(
      'Your latest changes aren’t saved yet',
    );
  });

  test('states the required bytes when free space is too low', async () => {
    const {backup, services} = await launchFullLibrary();
    services.fileSystem.setFreeSpace(1024 * 1024);

    await backup.createBackup();

    expect(getErrorText(backup)).toMatch(
      /It needs 16 MB \(16\D7\d\d\D\d{3} bytes\)\. Free up 15 MB more/,
    );
  });

  test('keeps the previous file when the new zip lacks an entry', async () => {
    const app = await launchFullLibrary();
    await app.backup.createBackup();
    jest.setSystemTime(addDays(FIRST_TIME, 1));
    const {createArchive} = app.services.zipArchive;
    app.services.zipArchive.createArchive = (sourcePaths, archivePath) =>
      createArchive(sourcePaths.slice(0, 1), archivePath);

    await app.backup.createBackup();

    expect(getErrorText(app.backup)).toContain('The file came out incomplete');
    expect(await listOtherFiles(app)).toEqual([FIRST_FILE_NAME]);
  });

  test.each([0.01, 0.5, 0.95])(
    'leaves no file and no error when cancelled at progress %s',
    async progress => {
      const app = await launchFullLibrary();
      when(() => app.backup.progress >= progress, app.backup.cancelTask);

      const isCreated = await app.backup.createBackup();

      expect(isCreated).toBe(false);
      expect(app.backup.error).toBeNull();
      expect(await listOtherFiles(app)).toEqual([]);
    },
  );

  test('ignores a second tap', async () => {
    const {backup} = await launchFullLibrary();

    const results = await Promise.all([
      backup.createBackup(),
      backup.createBackup(),
    ]);

    expect(results).toEqual([true, false]);
  });

  test('holds the wake lock only while it runs', async () => {
    const {store} = await launchFullLibrary();
    const wakeLockStates = [];
    reaction(
      () => store.needsWakeLock,
      isActive => wakeLockStates.push(isActive),
    );

    await store.backup.createBackup();

    expect(wakeLockStates).toEqual([true, false]);
  });
});

describe('exporting', () => {
  test('a completed share sets the last backup time', async () => {
    const app = await launchFullLibrary();

    await app.backup.createBackup();

    const {store} = await relaunchApp(app);
    expect(store.settings.lastBackupAt).toBe(FIRST_TIME.toISOString());
  });

  test('a cancelled share keeps the file across a relaunch', async () => {
    const app = await launchFullLibrary();

    await createUnsharedBackup(app);

    const {store} = await relaunchApp(app);
    expect(store.backup.archive).toMatchObject({
      fileName: FIRST_FILE_NAME,
      isExported: false,
    });
  });

  test('a cancelled share does not set the last backup time', async () => {
    const app = await launchFullLibrary();

    await createUnsharedBackup(app);

    const {store} = await relaunchApp(app);
    expect(store.settings.lastBackupAt).toBeNull();
  });

  test('a failed share keeps the file and says so', async () => {
    const app = await launchFullLibrary();
    app.services.shareSheet.setNextResult(new Error('No activity found'));

    await app.backup.createBackup();

    expect(getErrorText(app.backup)).toContain('It is still on this phone');
    expect(await listOtherFiles(app)).toEqual([FIRST_FILE_NAME]);
  });

  test.each([true, false])(
    'the save dialog’s result %s decides whether the file is exported',
    async isSaved => {
      const app = await launchFullLibrary();
      await createUnsharedBackup(app);
      app.services.documentPicker.setNextSaveResult(isSaved);

      await app.backup.saveArchiveToFiles();

      expect(app.backup.archive.isExported).toBe(isSaved);
      expect(app.services.documentPicker.savedFiles).toHaveLength(
        Number(isSaved),
      );
    },
  );
});
