import {insertRow, updateRow} from './rows';

/** Omits scheduledIds and nextFireAt, which only `updateSchedules` writes. */
function toColumns(reminder) {
  return {
    label: reminder.label,
    startAt: reminder.startAt,
    repeat: reminder.repeat,
    weekdays: JSON.stringify(reminder.weekdays),
    monthDay: reminder.monthDay,
    intervalDays: reminder.intervalDays,
    bookId: reminder.bookId,
    enabled: reminder.enabled,
  };
}

export async function listReminders(database) {
  const rows = await database.execute(
    `SELECT id, label, startAt, repeat, weekdays, monthDay, intervalDays, bookId,
       enabled, scheduledIds, nextFireAt
     FROM reminders ORDER BY label, id`,
  );
  return rows.map(row => ({
    ...row,
    weekdays: JSON.parse(row.weekdays),
    enabled: row.enabled === 1,
    scheduledIds: JSON.parse(row.scheduledIds),
  }));
}

export function insertReminder(transaction, reminder) {
  return insertRow(transaction, 'reminders', {
    id: reminder.id,
    ...toColumns(reminder),
  });
}

export function updateReminder(transaction, reminderId, reminder) {
  return updateRow(transaction, 'reminders', reminderId, toColumns(reminder));
}

export function setReminderEnabled(transaction, reminderId, enabled) {
  return updateRow(transaction, 'reminders', reminderId, {enabled});
}

export function deleteReminder(transaction, reminderId) {
  return transaction.execute('DELETE FROM reminders WHERE id = ?', [
    reminderId,
  ]);
}

/** Writes any number of `{id, scheduledIds, nextFireAt}` in one statement. */
export function updateSchedules(database, schedules) {
  return database.execute(
    `UPDATE reminders
     SET scheduledIds = schedule.value -> 'scheduledIds',
       nextFireAt = schedule.value ->> 'nextFireAt'
     FROM json_each(?) AS schedule
     WHERE reminders.id = schedule.value ->> 'id'`,
    [JSON.stringify(schedules)],
  );
}
