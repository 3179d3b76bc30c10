import {addDays} from 'date-fns/addDays';
import {launchApp} from '../fixtures/app';
import {
  createUnsharedBackup,
  exportBackup,
  restoreBackup,
} from '../fixtures/backup';
import {buildArchive} from '../fixtures/backup_archives';
import {describeFullLibrary} from '../fixtures/backup_library';
import {describeNotes} from '../fixtures/library_descriptions';

// SQLite records a change with the real clock, which fake timers do not move.
describe('the reminder', () => {
  async function isReminderDueAfter({store}, dayCount) {
    jest.useFakeTimers({
      now: addDays(jest.getRealSystemTime() + 1000, dayCount),
    });
    await store.backup.loadBackupStatus();
    return store.backup.isReminderDue;
  }

  test.each([
    [13, false],
    [14, true],
  ])('%s days after a change, is due: %s', async (dayCount, expected) => {
    const app = await launchApp(describeNotes('Enzymes'));

    expect(await isReminderDueAfter(app, dayCount)).toBe(expected);
  });

  test('counts from the oldest change, not the newest', async () => {
    const app = await launchApp(describeNotes('Enzymes'));
    await app.database.execute(
      'UPDATE backup_status SET firstChangeSinceBackupAt = ?',
      [addDays(new Date(), -15).toISOString()],
    );

    await app.store.library.createCategory('Work');

    expect(await isReminderDueAfter(app, 0)).toBe(true);
  });

  test('is not due when the user has only read since the backup', async () => {
    const app = await launchApp(describeFullLibrary());
    await exportBackup(app);

    await app.database.execute('UPDATE books SET lastPageIndex = 1');
    await app.database.execute('UPDATE pages SET zoom = 2');
    await app.store.reminders.rescheduleReminders();

    expect(await isReminderDueAfter(app, 60)).toBe(false);
  });

  test('is not due after a restore', async () => {
    const app = await launchApp(describeNotes('Enzymes'));

    await restoreBackup(app, buildArchive());

    expect(await isReminderDueAfter(app, 60)).toBe(false);
  });

  test('is still due when the backup never left the phone', async () => {
    const app = await launchApp(describeNotes('Enzymes'));

    await createUnsharedBackup(app);

    expect(await isReminderDueAfter(app, 14)).toBe(true);
  });

  test('is due for a change made between writing a backup and sharing it', async () => {
    const app = await launchApp(describeNotes('Enzymes'));
    await createUnsharedBackup(app);
    await app.store.library.createCategory('Work');

    await app.store.backup.shareArchive();

    expect(await isReminderDueAfter(app, 14)).toBe(true);
  });

  test.each([
    [27, false],
    [28, true],
  ])(
    'dismissed on day 14, on day %s is due: %s',
    async (dayCount, expected) => {
      const app = await launchApp(describeNotes('Enzymes'));
      await isReminderDueAfter(app, 14);

      await app.store.backup.dismissReminder();

      expect(await isReminderDueAfter(app, dayCount)).toBe(expected);
    },
  );
});
