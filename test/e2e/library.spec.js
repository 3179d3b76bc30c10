import {describeBooks, describeNotes} from '../fixtures/library_descriptions';
import {
  callService,
  chooseMenuItem,
  closeSheetWith,
  getButton,
  launchApp,
  queryDatabase,
  relaunchApp,
  tapButton,
} from './support/app';
import {dragTo, getCenter, swipeBy} from './support/gestures';
import {
  expectPosition,
  getBookRow,
  getReadingView,
  openBook,
  waitForEditor,
} from './support/reader';
import {expect, test} from './support/test';

/** Resolves with the names of the category and book rows, from top to bottom. */
function getRowNames(page) {
  return page
    .getByRole('button', {name: /, \d+ (book|page)s?$/})
    .evaluateAll(rows =>
      rows.map(row => row.ariaLabel.replace(/, \d+ \w+$/, '')),
    );
}

function expectRowNames(page, expectedNames) {
  return expect.poll(() => getRowNames(page)).toEqual(expectedNames);
}

async function getStoredBookNames(page) {
  const rows = await queryDatabase(
    page,
    'SELECT name FROM books ORDER BY sortIndex',
  );
  return rows.map(row => row.name);
}

test('acceptance 1: a fresh install shows the empty state and no categories', async ({
  page,
}) => {
  await page.goto('/');

  await expect(page.getByText('Create your first category')).toBeVisible();
  expect(await queryDatabase(page, 'SELECT id FROM categories')).toEqual([]);
});

test('acceptance 2: a book dragged to the top is first after a relaunch', async ({
  page,
}) => {
  await launchApp(page, describeBooks({Study: ['A', 'B', 'C']}));

  await dragTo(page, getBookRow(page, 'C'), getBookRow(page, 'A'));
  await expect.poll(() => getStoredBookNames(page)).toEqual(['C', 'A', 'B']);
  await relaunchApp(page);

  await expectRowNames(page, ['Study', 'C', 'A', 'B']);
});

test('a new category, book and note are there after a relaunch', async ({
  page,
}) => {
  await launchApp(page);

  await tapButton(page, 'New category');
  await page.getByLabel('Category name').fill('Study');
  await closeSheetWith(page, 'Save');
  await tapButton(page, 'Add the first book');
  await page.getByLabel('Book name').fill('Biology');
  await closeSheetWith(page, 'Save');
  await openBook(page);
  await tapButton(page, 'Text note');
  await waitForEditor(page);
  await page.keyboard.type('Cells divide');
  await tapButton(page, 'Done');
  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
  await relaunchApp(page);
  await openBook(page);

  await expect(getReadingView(page)).toHaveText('Cells divide');
});

test('a book dragged into another category is appended to it', async ({
  page,
}) => {
  await launchApp(page, describeBooks({Study: ['A', 'B'], Work: ['C']}));

  await dragTo(page, getBookRow(page, 'C'), getBookRow(page, 'A'));

  await expectRowNames(page, ['Study', 'A', 'B', 'C', 'Work']);
});

test('a book can be dragged into an empty category', async ({page}) => {
  await launchApp(page, describeBooks({Study: ['A', 'B'], Work: []}));

  await dragTo(
    page,
    getBookRow(page, 'A'),
    getButton(page, 'Add the first book'),
  );

  await expectRowNames(page, ['Study', 'B', 'Work', 'A']);
});

test('a book dragged onto a collapsed category is appended to it', async ({
  page,
}) => {
  await launchApp(page, describeBooks({Study: ['A'], Work: ['B']}));
  await tapButton(page, 'Work, 1 book');

  await dragTo(page, getBookRow(page, 'A'), getButton(page, 'Work, 1 book'));
  await tapButton(page, 'Work, 2 books');

  await expectRowNames(page, ['Study', 'Work', 'B', 'A']);
});

test('a drag in a scrolled list drops at the row under the finger', async ({
  page,
}) => {
  const bookNames = Array.from({length: 24}, (_, index) => `Book ${index}`);
  await launchApp(page, describeBooks({Study: bookNames}));
  await getBookRow(page, 'Book 14').evaluate(row =>
    row.scrollIntoView({block: 'center'}),
  );

  await dragTo(page, getBookRow(page, 'Book 15'), getBookRow(page, 'Book 13'));

  await expect
    .poll(async () => (await getStoredBookNames(page)).slice(12, 17))
    .toEqual(['Book 12', 'Book 15', 'Book 13', 'Book 14', 'Book 16']);
});

test('a vertical swipe on a book scrolls the list', async ({page}) => {
  const bookNames = Array.from({length: 24}, (_, index) => `Book ${index}`);
  await launchApp(page, describeBooks({Study: bookNames}));

  await swipeBy(page, getBookRow(page, 'Book 5'), {y: -400});

  await expect(getBookRow(page, 'Book 0')).not.toBeInViewport();
});

test('a long press without movement leaves the book tappable', async ({
  page,
}) => {
  await launchApp(page, describeNotes('First'));

  await dragTo(
    page,
    getBookRow(page, 'Biology'),
    await getCenter(getBookRow(page, 'Biology')),
  );
  await openBook(page);

  await expectPosition(page, 'Page 1 of 1');
});

test('a drop that cannot be saved reverts and says why', async ({page}) => {
  await launchApp(page, describeBooks({Study: ['A', 'B']}));
  await callService(page, 'database', 'setDiskFull', true);

  await dragTo(page, getBookRow(page, 'B'), getBookRow(page, 'A'));

  await expect(page.getByText('Your phone is out of space')).toBeVisible();
  await expectRowNames(page, ['Study', 'A', 'B']);
});

test('a collapsed category stays collapsed after a relaunch', async ({
  page,
}) => {
  await launchApp(page, describeBooks({Study: ['A'], Work: ['B']}));

  await tapButton(page, 'Study, 1 book');
  await relaunchApp(page);

  await expectRowNames(page, ['Study', 'Work', 'B']);
});

test('the category menu moves a category down', async ({page}) => {
  await launchApp(page, describeBooks({Study: ['A'], Work: ['B']}));

  await chooseMenuItem(page, 'Options for Study', 'Move down');

  await expectRowNames(page, ['Work', 'B', 'Study', 'A']);
});

test('deleting a category first shows how many books and pages it holds', async ({
  page,
}) => {
  await launchApp(page, describeNotes('First', 'Second'));

  await chooseMenuItem(page, 'Options for Study', 'Delete');

  await expect(page.getByRole('dialog')).toContainText(
    'This removes 1 book and 2 pages',
  );
});

test('a swipe action deletes a book after confirmation', async ({page}) => {
  await launchApp(page, describeBooks({Study: ['A', 'B']}));

  await swipeBy(page, getBookRow(page, 'A'), {x: -130});
  await tapButton(page, 'Delete');
  await closeSheetWith(page, 'Delete book');

  await expectRowNames(page, ['Study', 'B']);
});

test('a blank name is refused beside the field', async ({page}) => {
  await launchApp(page);
  await tapButton(page, 'New category');

  await page.getByLabel('Category name').fill('   ');
  await tapButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
});

test('the back button asks before it discards a typed name', async ({page}) => {
  await launchApp(page);
  await tapButton(page, 'New category');
  await page.getByLabel('Category name').fill('Study');

  await page.keyboard.press('Escape');
  await closeSheetWith(page, 'Keep editing');

  await expect(page.getByLabel('Category name')).toHaveValue('Study');
});

test('the Continue row reopens the page last read after a relaunch', async ({
  page,
}) => {
  await launchApp(page, describeNotes('First', 'Second'));
  await openBook(page);
  await tapButton(page, 'Next page');
  await expect
    .poll(() => queryDatabase(page, 'SELECT lastPageIndex FROM books'))
    .toEqual([{lastPageIndex: 1}]);
  await relaunchApp(page);

  await tapButton(page, 'Continue Biology, page 2');

  await expect(getReadingView(page)).toHaveText('Text of Second');
});
