import {describeReminders} from '../fixtures/reminder_descriptions';
import {
  callService,
  chooseMenuItem,
  closeSheetWith,
  getButton,
  relaunchApp,
  setAppState,
  tapButton,
} from './support/app';
import {swipeBy} from './support/gestures';
import {getReadingView, openBook} from './support/reader';
import {
  changeSystemSetting,
  chooseRepeat,
  fireNextNotification,
  getLabeledButton,
  getLabelField,
  getRemindersHeading,
  launchAtFixedTime,
  launchReminders,
  pickStart,
  waitForPendingNotification,
} from './support/reminders';
import {expect, test} from './support/test';

test('acceptance 10: a daily reminder fires, and its next time moves one day ahead', async ({
  page,
}) => {
  await launchReminders(page, describeReminders());
  await tapButton(page, 'New reminder');
  await getLabelField(page).fill('Review');
  await chooseRepeat(page, 'Daily');
  await pickStart(page, 'time', '08:31');
  await page.clock.setSystemTime('2027-01-11T08:30:00Z');
  await closeSheetWith(page, 'Save');
  await expect(getLabeledButton(page, 'Review')).toContainText('Today, 8:31');

  await page.clock.fastForward('01:00');

  await expect(getButton(page, 'Notification: Review')).toBeVisible();
  await expect(getLabeledButton(page, 'Review')).toContainText(
    'Tomorrow, 8:31',
  );
});

test('the editor saves the chosen date, weekdays and book', async ({page}) => {
  await launchReminders(page, describeReminders());
  await tapButton(page, 'Add a reminder');
  await getLabelField(page).fill('Drills');
  await pickStart(page, 'date', '2027-02-02');
  await chooseRepeat(page, 'Weekly');
  await page.getByRole('checkbox', {name: 'Friday'}).tap();
  await getLabeledButton(page, 'Linked book').tap();
  await tapButton(page, 'Physics');
  await expect(getButton(page, 'Linked book, Physics')).toBeVisible();

  await closeSheetWith(page, 'Save');

  await expect(getLabeledButton(page, 'Drills')).toHaveAccessibleName(
    'Drills, 2 February, 9:00, Tue, Fri, Physics',
  );
});

test('the editor previews the next three times', async ({page}) => {
  await launchReminders(page, describeReminders({}));
  await getLabeledButton(page, 'Review').tap();

  await chooseRepeat(page, 'Monthly');
  await page.getByLabel('Day of the month').fill('30');

  await expect(page.getByText(/^Next:/)).toHaveText(
    'Next: Sat 30 Jan, Sun 28 Feb and Tue 30 Mar at 9:00',
  );
});

test('a reminder that is switched off stays off after a relaunch', async ({
  page,
}) => {
  await launchReminders(page, describeReminders({}));
  await waitForPendingNotification(page);

  await page.getByRole('switch', {name: 'Review'}).tap();
  await expect
    .poll(() => callService(page, 'notificationScheduler', 'listPending'))
    .toEqual([]);
  await relaunchApp(page);
  await tapButton(page, 'Reminders');

  await expect(page.getByRole('switch', {name: 'Review'})).not.toBeChecked();
});

test('Undo restores a reminder that was deleted by swipe', async ({page}) => {
  await launchReminders(page, describeReminders({}));
  await swipeBy(page, getLabeledButton(page, 'Review'), {x: -130});
  await tapButton(page, 'Delete');
  await expect(page.getByText('No reminders yet')).toBeVisible();

  await tapButton(page, 'Undo');

  await expect(getLabeledButton(page, 'Review')).toBeVisible();
});

test('a one-off shows as done after it fires', async ({page}) => {
  await launchReminders(page, describeReminders({repeat: 'none'}));

  await page.clock.fastForward('01:00:00');

  await expect(getLabeledButton(page, 'Review')).toContainText(
    'Done · Today, 9:00',
  );
});

test('with notifications off, the next time still moves ahead', async ({
  page,
}) => {
  await launchReminders(page, describeReminders({}));
  await changeSystemSetting(page, 'setPermission', 'denied');
  await expect(page.getByText('Today, 9:00 · Notifications off')).toBeVisible();

  await page.clock.fastForward('01:00:00');

  await expect(
    page.getByText('Tomorrow, 9:00 · Notifications off'),
  ).toBeVisible();
});

test('the banner requests a permission that is undetermined', async ({
  page,
}) => {
  await launchReminders(page, describeReminders({}));
  await changeSystemSetting(page, 'setPermission', 'undetermined');

  await tapButton(page, 'Allow notifications');

  await expect(page.getByText('Notifications off')).toBeHidden();
});

test('the label <b>R&D</b> shows as text in the row and in the notification', async ({
  page,
}) => {
  await launchReminders(page, describeReminders({label: '<b>R&D</b>'}));

  await fireNextNotification(page);

  await expect(page.getByText('<b>R&D</b>', {exact: true})).toHaveCount(2);
});

test('a list of 1,000 reminders scrolls to its last row', async ({page}) => {
  await launchReminders(
    page,
    describeReminders(...Array(999).fill({}), {
      label: 'Last',
      startAt: '2027-01-11T10:00',
    }),
  );
  await getLabeledButton(page, 'Review').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000000);
    await expect(getLabeledButton(page, 'Last')).toBeInViewport({
      timeout: 1000,
    });
  }).toPass();
});

test.describe('a tapped notification', () => {
  test.beforeEach(({page}) =>
    launchAtFixedTime(page, describeReminders({bookName: 'Physics'})),
  );

  test('replaces the open book with its linked book', async ({page}) => {
    await openBook(page, 'Biology');
    await fireNextNotification(page);

    await tapButton(page, 'Notification: Review');

    await expect(getReadingView(page)).toHaveText('Text of Physics');
  });

  test('closes a confirmation about the replaced book', async ({page}) => {
    await openBook(page, 'Biology');
    await tapButton(page, 'Delete page');
    await fireNextNotification(page);

    await tapButton(page, 'Notification: Review');

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('opens its book from the background', async ({page}) => {
    await waitForPendingNotification(page);
    await setAppState(page, 'background');
    await page.clock.fastForward('01:00:00');

    await tapButton(page, 'Notification: Review');
    await setAppState(page, 'active');

    await expect(getReadingView(page)).toHaveText('Text of Physics');
  });

  test('opens its book from a cold start', async ({page}) => {
    const notification = await waitForPendingNotification(page);

    await callService(
      page,
      'notificationScheduler',
      'setInitialNotification',
      notification,
    );
    await page.reload();

    await expect(getReadingView(page)).toHaveText('Text of Physics');
  });

  test('opens Reminders after its book was deleted', async ({page}) => {
    const notification = await waitForPendingNotification(page);
    await chooseMenuItem(page, 'Options for Study', 'Delete');
    await closeSheetWith(page, 'Delete category');
    await expect(page.getByText('Create your first category')).toBeVisible();

    await callService(
      page,
      'notificationScheduler',
      'pressNotification',
      notification,
    );

    await expect(getRemindersHeading(page)).toBeVisible();
  });

  test('waits until an open editor is saved', async ({page}) => {
    await tapButton(page, 'New category');
    await page.getByLabel('Category name').fill('Work');
    await fireNextNotification(page);
    await tapButton(page, 'Notification: Review');
    await expect(
      page.getByText('Your reminder will open when you finish here.'),
    ).toBeVisible();

    await closeSheetWith(page, 'Save');

    await expect(getReadingView(page)).toHaveText('Text of Physics');
  });
});
