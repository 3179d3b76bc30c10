import {relaunchApp} from '../fixtures/app';
import {DAILY_REVIEW} from '../fixtures/reminder_descriptions';
import {
  advanceClock,
  getDisplayedTitles,
  getPendingTimes,
  launchWithReminders,
} from '../fixtures/reminders';

function getLabels(reminders) {
  return reminders.rows.map(reminder => reminder.label);
}

describe('editing', () => {
  test('createReminder stores the rule and the linked book', async () => {
    const app = await launchWithReminders();
    const fields = {
      ...DAILY_REVIEW,
      repeat: 'weekly',
      weekdays: [1, 5],
      bookId: app.ids.Biology,
    };

    await app.reminders.createReminder(fields);

    const {store} = await relaunchApp(app);
    expect(store.reminders.rows).toMatchObject([{...fields, enabled: true}]);
  });

  test.each(['<b>R&D</b>', `'); DROP TABLE reminders; --`, '100% "sure" 🧬'])(
    'the label %s is the notification title, unchanged',
    async label => {
      const {reminders, scheduler} = await launchWithReminders();
      await reminders.createReminder({...DAILY_REVIEW, label});

      await advanceClock(scheduler, '2027-01-11T09:00');

      expect(getDisplayedTitles(scheduler)).toEqual([label]);
    },
  );

  test('createReminder stores no one-off in the past', async () => {
    const {reminders} = await launchWithReminders();

    const id = await reminders.createReminder({
      label: 'Late',
      startAt: '2027-01-11T07:59',
      repeat: 'none',
    });

    expect(id).toBeNull();
    expect(reminders.rows).toEqual([]);
  });

  test('rows are sorted by next occurrence, with finished one-offs last', async () => {
    const {reminders} = await launchWithReminders(
      {label: 'Finished', startAt: '2027-01-10T09:00', repeat: 'none'},
      {label: 'Later', startAt: '2027-01-11T07:00'},
      {label: 'Sooner', startAt: '2027-01-11T20:00'},
    );

    expect(getLabels(reminders)).toEqual(['Sooner', 'Later', 'Finished']);
  });

  test('updateReminder replaces the pending time', async () => {
    const {reminders, scheduler, ids} = await launchWithReminders({});

    await reminders.updateReminder(ids.Review, {
      label: 'Review',
      startAt: '2027-01-11T10:00',
      repeat: 'none',
    });

    expect(getPendingTimes(scheduler)).toEqual(['2027-01-11T10:00']);
  });

  test('updateReminder changes the title of every pending notification', async () => {
    const {reminders, scheduler, ids} = await launchWithReminders({});

    await reminders.updateReminder(ids.Review, {
      ...DAILY_REVIEW,
      label: 'Revise',
    });

    expect(scheduler.listPending().map(({title}) => title)).toEqual(
      Array(50).fill('Revise'),
    );
  });

  test.each([
    [{startAt: '2027-01-11T10:00'}, true],
    [{label: 'Revise'}, false],
  ])(
    'updating a disabled reminder with %j sets enabled to %s',
    async (changes, expected) => {
      const {reminders, ids} = await launchWithReminders({enabled: false});

      await reminders.updateReminder(ids.Review, {...DAILY_REVIEW, ...changes});

      expect(reminders.getReminder(ids.Review).enabled).toBe(expected);
    },
  );
});

describe('the switch', () => {
  test('disabling a reminder cancels its notifications', async () => {
    const {reminders, scheduler, ids} = await launchWithReminders({});

    await reminders.setReminderEnabled(ids.Review, false);

    expect(scheduler.listPending()).toEqual([]);
  });

  test('the last of several overlapping changes determines the schedule', async () => {
    const {reminders, scheduler, ids} = await launchWithReminders({
      enabled: false,
    });

    await Promise.all(
      [true, false, true].map(enabled =>
        reminders.setReminderEnabled(ids.Review, enabled),
      ),
    );

    expect(scheduler.listPending()).toHaveLength(50);
  });

  test('a failed write reverts the row', async () => {
    const {reminders, services, ids} = await launchWithReminders({});
    services.database.setDiskFull(true);

    await reminders.setReminderEnabled(ids.Review, false);

    expect(reminders.getReminder(ids.Review).enabled).toBe(true);
  });

  test('enabling a one-off in the past shows the problem', async () => {
    const {reminders, store, ids} = await launchWithReminders({
      startAt: '2027-01-10T09:00',
      repeat: 'none',
      enabled: false,
    });

    await reminders.setReminderEnabled(ids.Review, true);

    expect(store.notices.current.title).toBe('This reminder needs a new time');
  });
});

describe('deletion', () => {
  test('deleteReminder cancels only its own notifications', async () => {
    const {reminders, scheduler, ids} = await launchWithReminders(
      {},
      {label: 'Once', repeat: 'none'},
    );

    await reminders.deleteReminder(ids.Review);

    expect(scheduler.listPending()).toMatchObject([{title: 'Once'}]);
  });

  test('Undo schedules the same notifications again', async () => {
    const {reminders, scheduler, store, ids} = await launchWithReminders({
      bookName: 'Biology',
    });
    const expectedNotifications = scheduler.listPending();
    await reminders.deleteReminder(ids.Review);

    await store.notices.current.action.onPress();

    expect(scheduler.listPending()).toEqual(expectedNotifications);
  });

  test('Undo after the linked book was deleted restores the reminder without a book', async () => {
    const {reminders, store, ids} = await launchWithReminders({
      bookName: 'Biology',
    });
    await reminders.deleteReminder(ids.Review);
    const {action} = store.notices.current;
    await store.library.deleteBook(ids.Biology);

    await action.onPress();

    expect(reminders.rows).toMatchObject([{label: 'Review', bookId: null}]);
  });

  test('deleting a book keeps its reminder and removes bookId from the notification', async () => {
    const {scheduler, store, ids} = await launchWithReminders({
      bookName: 'Biology',
    });

    await store.library.deleteBook(ids.Biology);

    expect(scheduler.listPending()[0].data).toEqual({reminderId: ids.Review});
  });
});

describe('permission', () => {
  test('start-up does not request it', async () => {
    const {scheduler} = await launchWithReminders({});

    expect(await scheduler.getPermission()).toBe('undetermined');
  });

  test('saving the first reminder requests it', async () => {
    const {reminders} = await launchWithReminders();

    await reminders.createReminder(DAILY_REVIEW);

    expect(reminders.permission).toBe('granted');
  });

  test('when it is denied, the reminder is saved with notifications off', async () => {
    const {reminders, scheduler} = await launchWithReminders();
    scheduler.setPermission('denied');

    await reminders.createReminder(DAILY_REVIEW);

    expect(getLabels(reminders)).toEqual(['Review']);
    expect(reminders.areNotificationsOff).toBe(true);
  });

  test('a grant in Settings is read on foregrounding', async () => {
    const {reminders, scheduler, store} = await launchWithReminders({});
    scheduler.setPermission('granted');

    await store.handleAppStateChange('active');

    expect(reminders.areNotificationsOff).toBe(false);
  });
});

describe('notification presses', () => {
  async function relaunchFromNotification() {
    const app = await launchWithReminders({});
    const [notification] = app.scheduler.listPending();
    app.scheduler.setInitialNotification(notification);
    return {...(await relaunchApp(app)), notification};
  }

  test('the initial notification is pending after a cold start', async () => {
    const {store, notification} = await relaunchFromNotification();

    expect(store.reminders.presses.pendingNotification.id).toBe(
      notification.id,
    );
  });

  test('a press event for the initial notification is ignored', async () => {
    const {store, services, notification} = await relaunchFromNotification();
    store.reminders.presses.clearPendingNotification();

    services.notificationScheduler.pressNotification(notification);

    expect(store.reminders.presses.pendingNotification).toBeNull();
  });

  test('an initial notification that repeats at the next start is ignored', async () => {
    const app = await relaunchFromNotification();

    const {store} = await relaunchApp(app);

    expect(store.reminders.presses.pendingNotification).toBeNull();
  });
});
