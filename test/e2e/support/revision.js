import {expect} from '@playwright/test';
import {getButton, launchApp, tapButton} from './app';

export async function launchQueue(page, library) {
  await launchApp(page, library);
  await tapButton(page, 'Revision Queue');
  await expect(
    page.getByRole('heading', {name: 'Revision Queue'}),
  ).toBeVisible();
}

export async function launchRevision(page, library) {
  await launchQueue(page, library);
  await tapButton(page, 'Start revising');
  await expect(getButton(page, 'Stop revising')).toBeVisible();
}

export function getHiddenPassages(page) {
  return page.getByRole('link', {name: 'Hidden passage'});
}
