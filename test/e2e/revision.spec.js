import {describeBooks} from '../fixtures/library_descriptions';
import {REVISION_LIBRARY} from '../fixtures/revision_library';
import {chooseMenuItem, getButton, launchApp, tapButton} from './support/app';
import {dragTo, swipeBy} from './support/gestures';
import {
  expectPosition,
  getReadingView,
  launchReader,
  startEditing,
} from './support/reader';
import {
  getHiddenPassages,
  launchQueue,
  launchRevision,
} from './support/revision';
import {expect, test} from './support/test';

function expectQueue(page, expectedNames) {
  const handles = getButton(page, /^Reorder /);
  return expect
    .poll(() =>
      handles.evaluateAll(elements =>
        elements.map(element => element.ariaLabel.replace('Reorder ', '')),
      ),
    )
    .toEqual(expectedNames);
}

test('acceptance 9: starred books from two categories are listed with their category names', async ({
  page,
}) => {
  await launchApp(page, describeBooks({Study: ['A'], Work: ['B']}));

  await tapButton(page, 'Star A');
  await tapButton(page, 'Star B');
  await tapButton(page, 'Revision Queue');

  await expect(getButton(page, 'A, Study · No pages')).toBeVisible();
  await expect(getButton(page, 'B, Work · No pages')).toBeVisible();
});

test('the reader removes its book from the queue', async ({page}) => {
  await launchQueue(page, REVISION_LIBRARY);
  await tapButton(page, 'Biology, Study · Page 1 of 3');

  await tapButton(page, /^In queue/);
  await tapButton(page, 'Back');

  await expectQueue(page, ['Physics', 'Spanish']);
});

test('dragging a handle reorders the queue', async ({page}) => {
  await launchQueue(page, REVISION_LIBRARY);

  await dragTo(
    page,
    getButton(page, 'Reorder Spanish'),
    getButton(page, 'Reorder Biology'),
  );

  await expectQueue(page, ['Spanish', 'Biology', 'Physics']);
});

test('a swipe action removes a book from the queue', async ({page}) => {
  await launchQueue(page, REVISION_LIBRARY);

  await swipeBy(page, getButton(page, /^Physics, /), {x: -130});
  await tapButton(page, 'Remove from queue');

  await expectQueue(page, ['Biology', 'Spanish']);
});

test('revision mode turns through every book to the finish screen', async ({
  page,
}) => {
  await launchRevision(page, REVISION_LIBRARY);

  await swipeBy(page, getReadingView(page), {x: -170});
  await tapButton(page, 'Next page');
  await tapButton(page, 'Next page');
  await tapButton(page, 'Next book');
  await tapButton(page, 'Next page');

  await expect(
    page.getByRole('heading', {name: 'Revision finished'}),
  ).toBeVisible();
});

test('a tap reveals one hidden passage', async ({page}) => {
  await launchRevision(page, REVISION_LIBRARY);
  await tapButton(page, 'Hide highlights');

  await getHiddenPassages(page).last().tap();

  await expect(getReadingView(page)).toHaveText('In the or the matrix');
});

test('Hide highlights blanks the passages in the reader', async ({page}) => {
  await launchReader(page, REVISION_LIBRARY);

  await chooseMenuItem(page, 'Book options', 'Hide highlights');

  await expect(getReadingView(page)).toHaveText('In the or the');
});

test('the button below the page reveals every hidden passage', async ({
  page,
}) => {
  await launchReader(page, REVISION_LIBRARY);
  await chooseMenuItem(page, 'Book options', 'Hide highlights');
  await expect(getReadingView(page)).toHaveText('In the or the');

  await tapButton(page, 'Show 2 hidden');

  await expect(getReadingView(page)).toHaveText('In the cytosol or the matrix');
});

test('a book without highlights explains the feature', async ({page}) => {
  await launchRevision(page, REVISION_LIBRARY);

  await chooseMenuItem(page, 'Revision options', 'Skip book');

  await expect(
    page.getByText('Highlight text in a note, then hide it to test yourself.'),
  ).toBeVisible();
});

test('an edit made through Edit this page shows on returning to revision mode', async ({
  page,
}) => {
  await launchRevision(page, REVISION_LIBRARY);
  await tapButton(page, 'Next page');

  await chooseMenuItem(page, 'Revision options', 'Edit this page');
  await expectPosition(page, 'Page 2 of 3');
  await startEditing(page);
  await page.keyboard.type('!');
  await tapButton(page, 'Back');

  await expect(getReadingView(page)).toHaveText('Four kinds!');
});
