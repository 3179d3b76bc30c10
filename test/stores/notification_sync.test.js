import {destroy} from 'mobx-state-tree';
import {getRootStore} from '../../src/stores/RootStore';
import {createFakeServices} from '../fakes/services';
import {relaunchApp} from '../fixtures/app';
import {setClock, setTimeZone} from '../fixtures/clock';
import {DAILY_REVIEW} from '../fixtures/reminder_descriptions';
import {
  advanceClock,
  getDisplayedTitles,
  getPendingTimes,
  launchWithReminders,
} from '../fixtures/reminders';

const OPEN_APP_MESSAGE = 'Open Notebook Pages to keep your reminders coming.';

function createList(length, createItem) {
  return Array.from({length}, (item, index) => createItem(index));
}

describe('the limit of 50 occurrences', () => {
  test('one daily reminder has its next 50 days scheduled', async () => {
    const {scheduler} = await launchWithReminders({});

    expect(getPendingTimes(scheduler)).toHaveLength(50);
    expect(getPendingTimes(scheduler).at(-1)).toBe('2027-03-01T09:00');
  });

  test('the occurrences of several reminders are merged by time', async () => {
    const {scheduler} = await launchWithReminders(
      {},
      {
        label: 'Weekly',
        startAt: '2027-01-11T10:00',
        repeat: 'weekly',
        weekdays: [1],
      },
    );

    expect(getPendingTimes(scheduler).slice(47)).toEqual([
      '2027-02-21T09:00',
      '2027-02-22T09:00',
      '2027-02-22T10:00',
    ]);
  });

  test('of 500 reminders, the 50 earliest are scheduled', async () => {
    const {scheduler} = await launchWithReminders(
      ...createList(500, index => ({
        label: `Reminder ${index}`,
        startAt: new Date(Date.UTC(2027, 0, 11, 9, index))
          .toISOString()
          .slice(0, 16),
      })),
    );

    expect(scheduler.listPending().map(({title}) => title)).toEqual(
      createList(50, index => `Reminder ${index}`),
    );
  });

  test('each fire schedules a further occurrence', async () => {
    const {scheduler} = await launchWithReminders({});
    scheduler.setPermission('granted');

    await advanceClock(scheduler, '2027-03-21T09:00');

    expect(scheduler.listDisplayed()).toHaveLength(70);
  });

  test('after a fire, only the last notification asks the user to open the app', async () => {
    const {scheduler} = await launchWithReminders({});
    scheduler.setPermission('granted');

    await advanceClock(scheduler, '2027-01-11T09:00');

    expect(scheduler.listPending().map(({body}) => body)).toEqual([
      ...Array(49),
      OPEN_APP_MESSAGE,
    ]);
  });

  test('the last notification asks nothing when no occurrence remains', async () => {
    const {scheduler} = await launchWithReminders(
      ...createList(50, () => ({repeat: 'none'})),
    );

    expect(scheduler.listPending()[49].body).toBeUndefined();
  });

  test('the last notification counts simultaneous reminders beyond the limit', async () => {
    const {scheduler} = await launchWithReminders(
      ...createList(60, () => ({})),
    );

    expect(scheduler.listPending()[49].body).toBe(
      `10 more reminders due now. ${OPEN_APP_MESSAGE}`,
    );
  });
});

describe('firing', () => {
  test('nextFireAt moves one day ahead after a daily reminder fires', async () => {
    const {scheduler, database} = await launchWithReminders({});
    scheduler.setPermission('granted');

    await advanceClock(scheduler, '2027-01-11T09:00');

    expect(await database.execute('SELECT nextFireAt FROM reminders')).toEqual([
      {nextFireAt: '2027-01-12T14:00:00.000Z'},
    ]);
  });

  test('a one-off has no schedule after it fires', async () => {
    const {scheduler, database} = await launchWithReminders({repeat: 'none'});
    scheduler.setPermission('granted');

    await advanceClock(scheduler, '2027-01-11T09:00');

    expect(
      await database.execute('SELECT nextFireAt, scheduledIds FROM reminders'),
    ).toEqual([{nextFireAt: null, scheduledIds: '[]'}]);
  });

  test('three reminders at 09:00 all fire, each with its own book', async () => {
    const {scheduler, ids} = await launchWithReminders(
      {label: 'A', bookName: 'Biology'},
      {label: 'B', bookName: 'Chemistry', repeat: 'none'},
      {label: 'C', bookName: 'Physics'},
    );
    scheduler.setPermission('granted');

    await advanceClock(scheduler, '2027-01-11T09:00');

    expect(scheduler.listDisplayed().map(({data}) => data.bookId)).toEqual([
      ids.Biology,
      ids.Chemistry,
      ids.Physics,
    ]);
  });

  test('rescheduling keeps a due notification that the system delivers late', async () => {
    const {reminders, scheduler} = await launchWithReminders({repeat: 'none'});
    scheduler.setPermission('granted');
    setClock('2027-01-11T09:10');

    await reminders.rescheduleReminders();
    await scheduler.deliverDueNotifications();

    expect(getDisplayedTitles(scheduler)).toEqual(['Review']);
  });

  test('a changed time cancels a due notification', async () => {
    const {reminders, scheduler, ids} = await launchWithReminders({});
    setClock('2027-01-11T09:10');

    await reminders.updateReminder(ids.Review, {
      ...DAILY_REVIEW,
      startAt: '2027-01-11T10:00',
    });

    expect(getPendingTimes(scheduler)[0]).toBe('2027-01-11T10:00');
  });

  test('a fire reschedules in a process that never starts the app', async () => {
    const {store, device} = await launchWithReminders({});
    destroy(store);
    const services = createFakeServices(device);
    const scheduler = services.notificationScheduler;
    scheduler.setPermission('granted');
    await getRootStore(services).reminders.subscribeToNotifications();

    await advanceClock(scheduler, '2027-01-11T09:00');

    expect(getPendingTimes(scheduler).at(-1)).toBe('2027-03-02T09:00');
  });
});

describe('rescheduleReminders', () => {
  test('moves 17:00 in New York to 17:00 in Berlin', async () => {
    const {reminders, scheduler} = await launchWithReminders({
      startAt: '2027-01-11T17:00',
    });
    setTimeZone('Europe/Berlin');

    await reminders.rescheduleReminders();

    expect(scheduler.listPending().slice(0, 2)).toMatchObject([
      {fireAt: Date.parse('2027-01-11T17:00+01:00')},
      {fireAt: Date.parse('2027-01-12T17:00+01:00')},
    ]);
  });

  test('schedules nothing when nothing has changed', async () => {
    const {reminders, scheduler} = await launchWithReminders({});
    jest.spyOn(scheduler, 'schedule');

    await reminders.rescheduleReminders();

    expect(scheduler.schedule).not.toHaveBeenCalled();
  });

  test('writes no row when nothing has changed', async () => {
    const {reminders, services} = await launchWithReminders(
      {},
      {label: 'Off', enabled: false},
    );
    jest.spyOn(services.database, 'execute');

    await reminders.rescheduleReminders();

    expect(services.database.execute.mock.calls.map(([sql]) => sql)).toEqual([
      expect.stringMatching(/^SELECT/),
    ]);
  });

  test('runs once for calls that arrive together', async () => {
    const {reminders, scheduler} = await launchWithReminders({});
    jest.spyOn(scheduler, 'getPendingIds');

    await Promise.all(createList(10, () => reminders.rescheduleReminders()));

    expect(scheduler.getPendingIds).toHaveBeenCalledTimes(1);
  });

  test('leaves nothing pending for a reminder deleted during a run', async () => {
    const {reminders, scheduler, ids} = await launchWithReminders({
      enabled: false,
    });
    let deletion;
    jest.spyOn(scheduler, 'getPendingIds').mockImplementationOnce(async () => {
      deletion = reminders.deleteReminder(ids.Review);
      return [];
    });

    await reminders.setReminderEnabled(ids.Review, true);
    await deletion;

    expect(scheduler.listPending()).toEqual([]);
  });

  test('replaces scheduledIds and nextFireAt that come from another phone', async () => {
    const {database, scheduler} = await launchWithReminders({
      repeat: 'none',
      scheduledIds: '["stale"]',
      nextFireAt: '2020-01-01T00:00:00.000Z',
    });

    expect(
      await database.execute('SELECT nextFireAt, scheduledIds FROM reminders'),
    ).toEqual([
      {
        nextFireAt: '2027-01-11T14:00:00.000Z',
        scheduledIds: `["${scheduler.listPending()[0].id}"]`,
      },
    ]);
  });

  test('schedules notifications that the system has removed', async () => {
    const {reminders, scheduler} = await launchWithReminders({});
    await scheduler.cancelAll();

    await reminders.rescheduleReminders();

    expect(scheduler.listPending()).toHaveLength(50);
  });
});

describe.each(['schedule', 'getPendingIds'])('when %s rejects', methodName => {
  async function createUnscheduledReminder() {
    const app = await launchWithReminders();
    jest
      .spyOn(app.scheduler, methodName)
      .mockRejectedValue(new Error('native failure'));
    await app.reminders.createReminder(DAILY_REVIEW);
    return app;
  }

  test('the reminder is kept and the failure is reported', async () => {
    const {reminders} = await createUnscheduledReminder();

    expect(reminders.rows).toMatchObject([{label: 'Review'}]);
    expect(reminders.hasSchedulingFailed).toBe(true);
  });

  test('the next start schedules the reminder', async () => {
    const app = await createUnscheduledReminder();

    const {services} = await relaunchApp(app);

    expect(services.notificationScheduler.listPending()).toHaveLength(50);
  });
});
