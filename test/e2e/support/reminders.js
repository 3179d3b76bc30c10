import {expect} from '@playwright/test';
import {callService, launchApp, setAppState, tapButton} from './app';

/** Launches at 08:00 on Monday 11 January 2027. The clock runs on from there. */
export async function launchAtFixedTime(page, library) {
  await page.clock.install({time: '2027-01-11T08:00:00Z'});
  await launchApp(page, library);
}

export async function launchReminders(page, library) {
  await launchAtFixedTime(page, library);
  await tapButton(page, 'Reminders');
  await expect(getRemindersHeading(page)).toBeVisible();
}

export function getRemindersHeading(page) {
  return page.getByRole('heading', {name: 'Reminders', exact: true});
}

/** Finds a reminder's row or an editor field, whose name is "<label>, <value>". */
export function getLabeledButton(page, label) {
  return page.getByRole('button', {name: new RegExp(`^${label}, `)});
}

export function getLabelField(page) {
  return page.getByRole('textbox', {name: 'Reminder label'});
}

export function chooseRepeat(page, name) {
  return page.getByRole('radio', {name}).tap();
}

/** `mode` is 'date' or 'time'. */
export async function pickStart(page, mode, value) {
  await getLabeledButton(page, `Start ${mode}`).tap();
  await page.getByLabel(`System ${mode} picker`).fill(value);
}

/** Changes a setting of the scheduler while the app is in the background. */
export async function changeSystemSetting(page, methodName, value) {
  await setAppState(page, 'background');
  await callService(page, 'notificationScheduler', methodName, value);
  await setAppState(page, 'active');
}

/** Waits for start-up scheduling, and resolves with the earliest pending notification. */
export async function waitForPendingNotification(page) {
  const listPending = () =>
    callService(page, 'notificationScheduler', 'listPending');
  await expect.poll(listPending).not.toEqual([]);
  return (await listPending())[0];
}

export async function fireNextNotification(page) {
  await waitForPendingNotification(page);
  await callService(page, 'notificationScheduler', 'fireNext');
}
