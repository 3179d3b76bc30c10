import {createNames} from '../fixtures/checklists';
import {describeNotes} from '../fixtures/library_descriptions';
import {
  chooseMenuItem,
  closeSheetWith,
  getButton,
  tapButton,
} from './support/app';
import {dragTo, startDrag, swipeBy} from './support/gestures';
import {
  expectPosition,
  getPageNumberField,
  getTitleField,
  launchReader,
  waitForEditor,
} from './support/reader';
import {expect, test} from './support/test';

function getHandle(page, pageNumber) {
  return getButton(page, `Reorder page ${pageNumber}`);
}

async function launchPageList(page, library) {
  await launchReader(page, library);
  await tapButton(page, 'Pages');
}

async function launchAtPage700Of1000(page) {
  await launchReader(page, describeNotes(...createNames('Note', 1000)));
  await getPageNumberField(page).fill('700');
  await page.keyboard.press('Enter');
  await tapButton(page, 'Pages');
}

async function submitNewPageNumber(page, pageNumber, text) {
  await chooseMenuItem(page, `Page ${pageNumber} options`, 'Move to page…');
  await page.getByRole('textbox', {name: 'New page number'}).fill(text);
  await tapButton(page, 'Move page');
}

test('acceptance 3: page 3 dragged to position 1 is page 1, and the old page 1 is page 2', async ({
  page,
}) => {
  await launchPageList(page, describeNotes('A', 'B', 'C'));

  await dragTo(page, getHandle(page, 3), getHandle(page, 1));
  await tapButton(page, 'Page 1, C');

  await expectPosition(page, 'Page 1 of 3');
  await expect(getTitleField(page)).toHaveValue('C');
  await tapButton(page, 'Next page');
  await expectPosition(page, 'Page 2 of 3');
  await expect(getTitleField(page)).toHaveValue('A');
});

test('the reader stays on its page after a drag', async ({page}) => {
  await launchPageList(page, describeNotes('A', 'B', 'C'));
  await dragTo(page, getHandle(page, 3), getHandle(page, 1));
  await expect(getButton(page, 'Page 1, C')).toBeVisible();

  await tapButton(page, 'Back');

  await expectPosition(page, 'Page 2 of 3');
  await expect(getTitleField(page)).toHaveValue('A');
});

test('page numbers follow a drag before the drop', async ({page}) => {
  await launchPageList(page, describeNotes('A', 'B', 'C'));

  await startDrag(page, getHandle(page, 3), getHandle(page, 1));

  await expect(getButton(page, 'Page 3, C')).toHaveText(/^1C/);
});

test('1,000 pages open at the current page, with under 100 rows mounted', async ({
  page,
}) => {
  await launchAtPage700Of1000(page);

  await expect(getButton(page, 'Page 700, Note 700')).toBeInViewport();
  expect(await getButton(page, /^Reorder page/).count()).toBeLessThan(100);
});

test('page 700 of 1,000 drags to position 698', async ({page}) => {
  await launchAtPage700Of1000(page);

  await dragTo(page, getHandle(page, 700), getHandle(page, 698));

  await expect(getButton(page, 'Page 698, Note 700')).toBeInViewport();
});

test('a page held at the edge stays lifted while the list scrolls several screens', async ({
  page,
}) => {
  await launchAtPage700Of1000(page);
  const draggedRow = getButton(page, 'Page 700, Note 700');

  await startDrag(page, getHandle(page, 700), {x: 360, y: 835});

  await expect
    .poll(async () => parseInt(await draggedRow.textContent(), 10), {
      timeout: 30000,
    })
    .toBeGreaterThan(745);
});

test('Move to page moves the page and scrolls to it', async ({page}) => {
  await launchPageList(page, describeNotes(...createNames('Note', 300)));

  await submitNewPageNumber(page, 2, '250');

  await expect(getButton(page, 'Page 250, Note 2')).toBeInViewport();
});

test('Move to page refuses a number outside the book', async ({page}) => {
  await launchPageList(page, describeNotes('A', 'B'));

  await submitNewPageNumber(page, 1, '3');

  await expect(page.getByRole('alert')).toHaveText('Enter a page from 1 to 2.');
});

test('Move to another book removes the row and names the new position', async ({
  page,
}) => {
  const books = [
    {name: 'Biology', pages: [{title: 'A'}, {title: 'B'}]},
    {name: 'Physics', pages: [{title: 'P'}]},
  ];
  await launchPageList(page, {categories: [{name: 'Study', books}]});

  await chooseMenuItem(page, 'Page 1 options', 'Move to another book…');
  await closeSheetWith(page, 'Physics');

  await expect(page.getByText('Moved to page 2 of “Physics”')).toBeVisible();
  await expect(getButton(page, 'Page 1, B')).toBeVisible();
});

test('a swiped row deletes its page after a confirmation', async ({page}) => {
  await launchPageList(page, describeNotes('A', 'B'));

  await swipeBy(page, getButton(page, 'Page 1, A'), {x: -140});
  await tapButton(page, 'Delete');
  await closeSheetWith(page, 'Delete page');

  await expect(getButton(page, 'Page 1, B')).toBeVisible();
});

test('a note added from the Page List opens in the editor', async ({page}) => {
  await launchPageList(page, describeNotes('A'));

  await tapButton(page, 'Add page');
  await closeSheetWith(page, 'Text note');

  await waitForEditor(page);
  await expect(page.getByText('Page 2 of 2', {exact: true})).toBeVisible();
});
