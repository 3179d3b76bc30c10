import {Mutex} from 'async-mutex';
import {flow, getEnv, types} from 'mobx-state-tree';
import * as reminderRepository from '../database/reminder_repository';
import {logError} from '../utils/app_error';
import {patchRow} from '../utils/arrays';
import {createId} from '../utils/ids';
import {
  listScheduleChanges,
  sortByNextOccurrence,
} from '../utils/notification_plan';
import {
  assertFutureOccurrence,
  isSameRule,
  parseReminder,
} from '../utils/reminder_validation';
import NotificationPresses from './models/NotificationPresses';
import {createNotificationSync} from './notification_sync';
import {commitTransaction, getStores, runOperation} from './operations';

/** Reminders as frozen rows, sorted by their `nextOccurrence`. */
const Reminders = types
  .model('Reminders', {
    rows: types.frozen([]),
    presses: types.optional(NotificationPresses, {}),
  })
  .volatile(() => ({
    isLoaded: false,
    /** 'granted', 'denied' or 'undetermined'. */
    permission: 'undetermined',
    areExactAlarmsAllowed: true,
    hasSchedulingFailed: false,
  }))
  .views(self => ({
    get areNotificationsOff() {
      return self.permission !== 'granted';
    },

    getReminder(reminderId) {
      return self.rows.find(reminder => reminder.id === reminderId);
    },
  }))
  .actions(self => {
    const {database, notificationScheduler} = getEnv(self);
    const syncNotifications = createNotificationSync(notificationScheduler);
    const mutex = new Mutex();
    let queuedRescheduling = null;
    let pendingChangeCount = 0;

    async function recomputeSchedule() {
      const [storedRows] = await Promise.all([
        reminderRepository.listReminders(database),
        self.loadPermissions().catch(logError),
      ]);
      const nowMs = Date.now();
      const rows = sortByNextOccurrence(storedRows, nowMs);
      self.setRows(rows);

      const {scheduledNotifications, isComplete} = await syncNotifications(
        rows,
        nowMs,
      );
      self.setSchedulingFailed(!isComplete);

      const changes = listScheduleChanges(rows, scheduledNotifications);
      if (changes.length > 0) {
        // Scheduling never reads these columns, so it also works on a full disk.
        await reminderRepository
          .updateSchedules(database, changes)
          .catch(logError);
      }
    }

    return {
      setRows(rows) {
        // These rows predate a pending change, which reloads when it ends.
        if (pendingChangeCount === 0) {
          self.rows = rows;
          self.isLoaded = true;
        }
      },

      setSchedulingFailed(hasFailed) {
        self.hasSchedulingFailed = hasFailed;
      },

      loadPermissions: flow(function* () {
        self.permission = yield notificationScheduler.getPermission();
        self.areExactAlarmsAllowed =
          yield notificationScheduler.canScheduleExactAlarms();
      }),

      /**
       * Reloads the rows and schedules their next occurrences. Never rejects. All
       * calls that arrive during one run share the next run.
       */
      rescheduleReminders() {
        queuedRescheduling ??= mutex.runExclusive(async () => {
          queuedRescheduling = null;
          try {
            await recomputeSchedule();
          } catch (error) {
            logError(error);
            self.setSchedulingFailed(true);
          }
        });
        return queuedRescheduling;
      },

      /**
       * Shows `optimisticRows` at once, commits, then reschedules, which reverts a
       * failed change. Resolves with whether the change was stored.
       */
      commitChange: flow(function* (runStatements, optimisticRows = self.rows) {
        self.rows = optimisticRows;
        pendingChangeCount += 1;
        const isCommitted = yield commitTransaction(self, runStatements);
        pendingChangeCount -= 1;
        yield self.rescheduleReminders();
        return isCommitted;
      }),
    };
  })
  .actions(self => {
    const {database, notificationScheduler, permissions} = getEnv(self);

    /** On Android this also runs without a UI, in a process that never calls `startApp`. */
    function handleDelivery() {
      return database.open().then(self.rescheduleReminders, logError);
    }

    async function commitSave(runStatements) {
      const isCommitted = await self.commitChange(runStatements);
      if (isCommitted && self.permission === 'undetermined') {
        await self.requestPermission();
      }
      return isCommitted;
    }

    function undoDeletion(reminder) {
      const book = getStores(self).library.getBook(reminder.bookId);
      return self.commitChange(transaction =>
        reminderRepository.insertReminder(transaction, {
          ...reminder,
          bookId: book?.id ?? null,
        }),
      );
    }

    return {
      /** Call once, before `startApp`. Never rejects. */
      async subscribeToNotifications() {
        try {
          notificationScheduler.subscribe({
            onDelivery: handleDelivery,
            onPress: self.presses.handlePress,
          });
          await self.presses.loadInitialPress();
        } catch (error) {
          logError(error);
        }
      },

      /** `fields` is `{label, bookId}` and a rule. Resolves with the new id, or null after a failure. */
      async createReminder(fields) {
        const id = createId();
        const isCommitted = await commitSave(transaction =>
          reminderRepository.insertReminder(transaction, {
            id,
            ...parseReminder(fields, Date.now()),
            enabled: true,
          }),
        );
        return isCommitted ? id : null;
      },

      /** A changed rule also enables the reminder. */
      updateReminder(reminderId, fields) {
        const reminder = self.getReminder(reminderId);
        return commitSave(transaction =>
          reminderRepository.updateReminder(transaction, reminderId, {
            ...parseReminder(fields, Date.now()),
            enabled: reminder.enabled || !isSameRule(reminder, fields),
          }),
        );
      },

      setReminderEnabled(reminderId, enabled) {
        const reminder = self.getReminder(reminderId);
        return self.commitChange(
          transaction => {
            if (enabled) {
              assertFutureOccurrence(reminder, Date.now());
            }
            return reminderRepository.setReminderEnabled(
              transaction,
              reminderId,
              enabled,
            );
          },
          patchRow(self.rows, reminderId, {enabled}),
        );
      },

      async deleteReminder(reminderId) {
        const reminder = self.getReminder(reminderId);
        if (reminder === undefined) {
          return false;
        }
        const isCommitted = await self.commitChange(
          transaction =>
            reminderRepository.deleteReminder(transaction, reminderId),
          self.rows.filter(row => row !== reminder),
        );
        if (isCommitted) {
          getStores(self).notices.showUndoNotice(
            `Deleted “${reminder.label}”`,
            () => undoDeletion(reminder),
          );
        }
        return isCommitted;
      },

      async requestPermission() {
        await runOperation(self, notificationScheduler.requestPermission);
        await self.rescheduleReminders();
      },

      openNotificationSettings() {
        return runOperation(self, permissions.openSettings);
      },

      openExactAlarmSettings() {
        return runOperation(self, notificationScheduler.openExactAlarmSettings);
      },
    };
  });

export default Reminders;
