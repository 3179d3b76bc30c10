import {getButton, tapButton} from '../e2e/support/app';
import {swipeBy} from '../e2e/support/gestures';
import {
  changeSystemSetting,
  fireNextNotification,
  getLabeledButton,
  launchAtFixedTime,
  launchReminders,
  pickStart,
} from '../e2e/support/reminders';
import {expect} from '../e2e/support/test';
import {describeReminders} from '../fixtures/reminder_descriptions';
import {defineState} from './support/define_state';

const LONG_LABEL =
  'Go through the cardiovascular and respiratory flash cards before the ward round.';
const LIBRARY = describeReminders(
  {startAt: '2027-01-11T18:00', bookName: 'Biology'},
  {
    label: 'Problem sets',
    startAt: '2027-01-11T07:30',
    repeat: 'weekly',
    weekdays: [1, 3, 5],
    bookName: 'Physics',
  },
  {
    label: 'Flash cards',
    startAt: '2027-01-14T20:00',
    repeat: 'everyNDays',
    intervalDays: 4,
    bookName: 'Chemistry',
  },
  {label: 'Back up my notes', repeat: 'monthly', monthDay: 31},
  {
    label: 'Lab report',
    startAt: '2027-02-05T16:00',
    repeat: 'none',
    enabled: false,
  },
);

async function openEditor(page, label) {
  await launchReminders(page, LIBRARY);
  await getLabeledButton(page, label).tap();
  await expect(page.getByRole('dialog', {name: 'Edit reminder'})).toBeVisible();
}

defineState('reminders_empty', async page => {
  await launchReminders(page);
  await expect(page.getByText('No reminders yet')).toBeVisible();
});

defineState(
  'reminders_filled',
  async page => {
    await launchReminders(page, LIBRARY);
    await expect(page.getByText('Monthly on day 31')).toBeVisible();
  },
  {isMainScreen: true},
);

defineState('reminders_swipe_actions', async page => {
  await launchReminders(page, LIBRARY);
  await swipeBy(page, getLabeledButton(page, 'Problem sets'), {x: -130});
  await expect(getButton(page, 'Delete')).toBeVisible();
});

defineState('reminders_notifications_off', async page => {
  await launchReminders(page, LIBRARY);
  await changeSystemSetting(page, 'setPermission', 'denied');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(page.getByText('Notifications off')).toHaveCount(4);
});

defineState('reminders_exact_alarms_off', async page => {
  await launchReminders(page, LIBRARY);
  await changeSystemSetting(page, 'setExactAlarmsAllowed', false);
  await expect(page.getByText('Reminders may be late')).toBeVisible();
});

defineState('reminders_scheduling_failed', async page => {
  await launchReminders(page, LIBRARY);
  await page.evaluate(() => {
    window.previewServices.notificationScheduler.schedule = () =>
      Promise.reject(new Error('native failure'));
  });
  await page.getByRole('switch', {name: 'Lab report'}).tap();
  await expect(getButton(page, 'Try again')).toBeVisible();
});

defineState('reminders_finished_one_off', async page => {
  await launchReminders(
    page,
    describeReminders(
      {
        label: LONG_LABEL,
        repeat: 'weekly',
        weekdays: [1, 2, 3, 4, 5, 6],
        bookName: 'Chemistry',
      },
      {label: 'Lab report', startAt: '2027-01-10T16:00', repeat: 'none'},
    ),
  );
  await expect(page.getByText('Done · Yesterday, 16:00')).toBeVisible();
});

defineState('reminders_notification', async page => {
  await launchAtFixedTime(page, LIBRARY);
  await fireNextNotification(page);
  await expect(getButton(page, 'Notification: Review')).toBeVisible();
});

defineState('reminder_editor_new', async page => {
  await launchReminders(page, LIBRARY);
  await tapButton(page, 'New reminder');
  await expect(page.getByText('Next: Mon 11 Jan at 9:00')).toBeVisible();
});

defineState('reminder_editor_daily', page => openEditor(page, 'Review'));

defineState(
  'reminder_editor_weekly',
  page => openEditor(page, 'Problem sets'),
  {isMainScreen: true},
);

defineState('reminder_editor_monthly', page =>
  openEditor(page, 'Back up my notes'),
);

defineState('reminder_editor_every_few_days', page =>
  openEditor(page, 'Flash cards'),
);

defineState('reminder_editor_invalid_label_and_time', async page => {
  await launchReminders(page, LIBRARY);
  await tapButton(page, 'New reminder');
  await pickStart(page, 'time', '07:00');
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a label.',
    'That time has passed. Choose a later date or time.',
  ]);
});

defineState('reminder_editor_no_weekday', async page => {
  await openEditor(page, 'Problem sets');
  for (const name of ['Monday', 'Wednesday', 'Friday']) {
    await page.getByRole('checkbox', {name}).tap();
  }
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(
    'Choose at least one day of the week.',
  );
});

defineState('reminder_editor_book_chooser', async page => {
  await openEditor(page, 'Review');
  await getLabeledButton(page, 'Linked book').tap();
  await expect(getButton(page, 'No book')).toBeVisible();
});
