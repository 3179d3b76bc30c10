import {
  chooseMenuItem,
  closeSheetWith,
  getButton,
  tapButton,
} from '../e2e/support/app';
import {startDrag, swipeBy} from '../e2e/support/gestures';
import {launchReader, launchSampleReader} from '../e2e/support/reader';
import {expect} from '../e2e/support/test';
import {describeNotes} from '../fixtures/library_descriptions';
import {defineState} from './support/define_state';

async function openSamplePageList(page) {
  await launchSampleReader(page);
  await tapButton(page, 'Pages');
  await expect(getButton(page, 'Page 2, Organelles')).toBeVisible();
}

async function chooseActionOfOnlyPage(page, actionTitle) {
  await launchReader(page, describeNotes('Enzymes'));
  await tapButton(page, 'Pages');
  await chooseMenuItem(page, 'Page 1 options', actionTitle);
}

defineState('page_list_filled', openSamplePageList, {isMainScreen: true});

defineState('page_list_dragging', async page => {
  await openSamplePageList(page);
  await startDrag(
    page,
    getButton(page, 'Reorder page 5'),
    getButton(page, 'Reorder page 4'),
  );
  await expect(getButton(page, 'Page 5, Before the exam')).toHaveText(/^4/);
});

defineState('page_list_swipe_actions', async page => {
  await openSamplePageList(page);
  await swipeBy(page, getButton(page, 'Page 2, Organelles'), {x: -140});
  await expect(getButton(page, 'Delete')).toBeVisible();
});

defineState('page_list_empty', async page => {
  await chooseActionOfOnlyPage(page, 'Delete');
  await closeSheetWith(page, 'Delete page');
  await expect(page.getByRole('heading', {name: 'No pages yet'})).toBeVisible();
});

defineState('page_list_move_to_page_out_of_range', async page => {
  await openSamplePageList(page);
  await chooseMenuItem(page, 'Page 2 options', 'Move to page…');
  await page.getByRole('textbox', {name: 'New page number'}).fill('40');
  await tapButton(page, 'Move page');
  await expect(page.getByText('Enter a page from 1 to 12.')).toBeVisible();
});

defineState('page_list_book_chooser', async page => {
  await openSamplePageList(page);
  await chooseMenuItem(page, 'Page 2 options', 'Move to another book…');
  await expect(getButton(page, 'Pharmacology')).toBeVisible();
});

defineState('page_list_book_chooser_empty', async page => {
  await chooseActionOfOnlyPage(page, 'Move to another book…');
  await expect(page.getByText('No other books')).toBeVisible();
});
