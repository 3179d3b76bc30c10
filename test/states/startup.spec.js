import {getButton, launchApp, queryDatabase} from '../e2e/support/app';
import {getBookRow} from '../e2e/support/reader';
import {expect} from '../e2e/support/test';
import {describeNotes} from '../fixtures/library_descriptions';
import {defineState} from './support/define_state';

defineState('startup_launch', async page => {
  await page.route('**/database_worker.js', route =>
    route.fulfill({contentType: 'text/javascript', body: ''}),
  );
  await page.goto('/?frame=fill');
  await expect(page.getByLabel('Opening Notebook Pages')).toBeVisible();
});

defineState('startup_database_error', async page => {
  await launchApp(page);
  await queryDatabase(page, 'PRAGMA user_version = 0');
  await page.reload();
  await expect(page.getByText('Your notes can’t be opened')).toBeVisible();
});

defineState('startup_database_too_new', async page => {
  await launchApp(page);
  await queryDatabase(page, 'PRAGMA user_version = 999');
  await page.reload();
  await expect(
    page.getByText('Update the app to open your notes'),
  ).toBeVisible();
});

defineState('startup_unexpected_error', async page => {
  await launchApp(page, describeNotes('Enzymes'));
  await page.evaluate(() => {
    // React logs the render error that this state exists to show.
    console.error = console.warn;
    window.previewServices.EditorWebView = undefined;
  });
  await getBookRow(page, 'Biology').tap();
  await expect(getButton(page, 'Try again')).toBeVisible();
});
