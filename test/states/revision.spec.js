import {chooseMenuItem, getButton, tapButton} from '../e2e/support/app';
import {expectRowAbove, startDrag} from '../e2e/support/gestures';
import {launchReader} from '../e2e/support/reader';
import {
  getHiddenPassages,
  launchQueue,
  launchRevision,
} from '../e2e/support/revision';
import {expect} from '../e2e/support/test';
import {describeStarredBook} from '../fixtures/library_descriptions';
import {REVISION_LIBRARY} from '../fixtures/revision_library';
import {defineState} from './support/define_state';

async function openHiddenHighlights(page) {
  await launchRevision(page, 'sample');
  await tapButton(page, 'Next page');
  await tapButton(page, 'Next page');
  await tapButton(page, 'Hide highlights');
  await expect(getButton(page, 'Show 3 hidden')).toBeVisible();
}

defineState('queue_empty', page => launchQueue(page));

defineState('queue_filled', page => launchQueue(page, 'sample'), {
  isMainScreen: true,
});

defineState('queue_dragging', async page => {
  await launchQueue(page, 'sample');
  await startDrag(page, getButton(page, 'Reorder Irregular Verbs'), {
    x: 348,
    y: 235,
  });
  await expectRowAbove(
    getButton(page, 'Reorder Irregular Verbs'),
    getButton(page, 'Reorder Pharmacology'),
  );
});

defineState('revision_highlights_hidden', openHiddenHighlights, {
  isMainScreen: true,
});

defineState('revision_highlight_revealed', async page => {
  await openHiddenHighlights(page);
  await getHiddenPassages(page).last().tap();
  await expect(getButton(page, 'Show 2 hidden')).toBeVisible();
});

defineState('revision_between_books', async page => {
  await launchRevision(page, 'sample');
  await chooseMenuItem(page, 'Revision options', 'Skip book');
  await tapButton(page, 'Previous page');
  await expect(getButton(page, 'Next book')).toBeVisible();
});

defineState('revision_finished', async page => {
  await launchRevision(page, REVISION_LIBRARY);
  await chooseMenuItem(page, 'Revision options', 'Skip book');
  await tapButton(page, 'Next page');
  await expect(getButton(page, 'Start again')).toBeVisible();
});

defineState('revision_no_highlighted_pages', async page => {
  await launchRevision(page, describeStarredBook([{html: ''}]));
  await chooseMenuItem(page, 'Revision options', 'Only pages with highlights');
  await expect(getButton(page, 'Revise all pages')).toBeVisible();
});

defineState('reader_highlights_hidden', async page => {
  await launchReader(page, REVISION_LIBRARY);
  await chooseMenuItem(page, 'Book options', 'Hide highlights');
  await expect(getButton(page, 'Show 2 hidden')).toBeVisible();
});
