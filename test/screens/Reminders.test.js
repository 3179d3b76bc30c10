import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {describeReminders} from '../fixtures/reminder_descriptions';
import {
  getStringsOutsideText,
  pressButton,
  renderApp,
  runAccessibilityAction,
} from '../fixtures/rendering';

async function renderReminders(...reminders) {
  const app = await renderApp(describeReminders(...reminders));
  await pressButton('Reminders');
  return app;
}

test('the list renders no string outside Text', async () => {
  await renderReminders(
    {bookName: 'Biology'},
    {label: 'Disabled', enabled: false},
    {label: 'Finished', startAt: '2020-01-01T09:00', repeat: 'none'},
  );
  await screen.findByText('Finished');

  expect(getStringsOutsideText()).toEqual([]);
});

test.each(['Never', 'Weekly', 'Monthly', 'Every few days'])(
  'the editor renders no string outside Text for the rule %s',
  async ruleName => {
    await renderReminders({bookName: 'Biology'});
    await pressButton(/^Review, /);

    await fireEventAsync.press(
      await screen.findByRole('radio', {name: ruleName}),
    );

    expect(getStringsOutsideText()).toEqual([]);
  },
);

test('the Delete accessibility action removes the reminder', async () => {
  await renderReminders({});

  await runAccessibilityAction(/^Review, /, 'Delete');

  expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
});

test('with notifications denied, Open Settings opens the settings of the app', async () => {
  const {services, store} = await renderReminders({});
  const openSettings = jest.spyOn(services.permissions, 'openSettings');
  services.notificationScheduler.setPermission('denied');
  await act(() => store.handleAppStateChange('active'));

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('with exact alarms denied, Open Settings opens the alarm setting', async () => {
  const {services, store} = await renderReminders({});
  const scheduler = services.notificationScheduler;
  const openSettings = jest.spyOn(scheduler, 'openExactAlarmSettings');
  scheduler.setPermission('granted');
  scheduler.setExactAlarmsAllowed(false);
  await act(() => store.handleAppStateChange('active'));

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a picked time replaces only the time of startAt', async () => {
  const {store} = await renderReminders({});
  await pressButton(/^Review, /);
  await pressButton(/^Start time, /);

  await fireEventAsync(
    screen.getByLabelText('System time picker'),
    'change',
    new Date(2030, 5, 1, 17, 45),
  );
  await pressButton('Save');

  expect(store.reminders.rows).toMatchObject([{startAt: '2027-01-11T17:45'}]);
});

test('a pressed notification without a book opens Reminders', async () => {
  const {services} = await renderApp(describeReminders({}));
  const scheduler = services.notificationScheduler;

  await act(async () =>
    scheduler.pressNotification(scheduler.listPending()[0]),
  );

  expect(
    await screen.findByRole('button', {name: 'New reminder'}),
  ).toBeOnTheScreen();
});
