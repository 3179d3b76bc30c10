import {createNames, describeChecklist} from '../fixtures/checklists';
import {describePages} from '../fixtures/library_descriptions';
import {getButton, queryDatabase, relaunchApp, tapButton} from './support/app';
import {
  editItem,
  expectItems,
  getCheckbox,
  getItemInput,
} from './support/checklist';
import {doubleTapAt, dragTo, getCenter, swipeBy} from './support/gestures';
import {expectPosition, launchReader, openBook} from './support/reader';
import {expect, test} from './support/test';

function expectStrikethrough(page, itemText) {
  return expect(
    getButton(page, `Edit ${itemText}`).getByText(itemText),
  ).toHaveCSS('text-decoration-line', 'line-through');
}

function dragItem(page, itemText, targetText) {
  return dragTo(
    page,
    getButton(page, `Reorder ${itemText}`),
    getButton(page, `Reorder ${targetText}`),
  );
}

async function relaunchAfterSave(page) {
  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
  await relaunchApp(page);
  await openBook(page);
}

async function scrollToEnd(page) {
  await page.getByRole('group', {name: 'Checklist'}).hover();
  await page.mouse.wheel(0, 100000);
  await expect(getButton(page, 'Add item')).toBeInViewport();
}

test('acceptance 6: a ticked item is struck through and stays ticked after a relaunch', async ({
  page,
}) => {
  await launchReader(page, describeChecklist('A', 'B'));

  await getCheckbox(page, 'A').tap();
  await expectStrikethrough(page, 'A');
  await relaunchAfterSave(page);

  await expect(getCheckbox(page, 'A')).toBeChecked();
  await expectStrikethrough(page, 'A');
  await expect(getCheckbox(page, 'B')).not.toBeChecked();
});

test('a drag and a later tick both survive a relaunch', async ({page}) => {
  await launchReader(page, describeChecklist('A', 'B', 'C', 'D'));

  await dragItem(page, 'C', 'B');
  await expectItems(page, ['A', 'C', 'B', 'D']);
  await getCheckbox(page, 'D').tap();
  await relaunchAfterSave(page);

  await expectItems(page, ['A', 'C', 'B', 'D']);
  await expectStrikethrough(page, 'D');
});

test('a handle drags without a long press', async ({page}) => {
  await launchReader(page, describeChecklist(...createNames('Item', 30)));

  await swipeBy(page, getButton(page, 'Reorder Item 7'), {y: -290});

  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName(
    'Item 7',
  );
});

test('Enter adds the next item and moves the focus to it', async ({page}) => {
  await launchReader(page, describeChecklist('A', 'B', 'C'));
  await editItem(page, 'A');

  await page.keyboard.type('\nX');

  await expectItems(page, ['A', 'X', 'B', 'C']);
  await expect(getItemInput(page)).toHaveValue('X');
  await expect(getItemInput(page)).toBeFocused();
});

test('Backspace in an empty item removes it and continues at the end of the previous item', async ({
  page,
}) => {
  await launchReader(page, describeChecklist('Ab', 'C'));
  await editItem(page, 'C');

  await page.keyboard.press('Backspace');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('c');

  await expectItems(page, ['Abc']);
});

test('a new checklist takes more items than fit on the page, with the edited one in view', async ({
  page,
}) => {
  const texts = createNames('A', 20);
  await launchReader(page, describePages([]));
  await tapButton(page, 'Checklist');
  await expect(getItemInput(page)).toBeFocused();

  await page.keyboard.type(texts.join('\n'));

  await expectItems(page, texts);
  await expect(getItemInput(page)).toBeInViewport({ratio: 0.9});
});

test('the edited item stays in view when the page shrinks', async ({page}) => {
  await launchReader(page, describeChecklist(...createNames('Item', 12)));
  await editItem(page, 'Item 9');

  await page.setViewportSize({width: 390, height: 520});

  await expect(getItemInput(page)).toBeInViewport({ratio: 0.9});
});

test('a tick opens no input and does not scroll', async ({page}) => {
  await launchReader(page, describeChecklist(...createNames('Item', 40)));
  await scrollToEnd(page);
  const checkbox = getCheckbox(page, 'Item 36');
  const expectedCenter = await getCenter(checkbox);

  await checkbox.tap();

  await expect(checkbox).toBeChecked();
  await expect(getItemInput(page)).toHaveCount(0);
  expect(await getCenter(checkbox)).toEqual(expectedCenter);
});

test('text typed just before a swipe over the items turns the page is stored', async ({
  page,
}) => {
  await launchReader(
    page,
    describePages([{items: [{text: 'A'}, {text: 'B'}]}, {html: ''}]),
  );
  await editItem(page, 'A');

  await page.keyboard.type('pples');
  await swipeBy(page, getButton(page, 'Edit B'), {x: -170});

  await expectPosition(page, 'Page 2 of 2');
  expect(
    await queryDatabase(
      page,
      'SELECT text FROM checklist_items WHERE sortIndex = 0',
    ),
  ).toEqual([{text: 'Apples'}]);
});

test('three pasted lines become three items', async ({page}) => {
  await launchReader(page, describeChecklist());
  await tapButton(page, 'Add item');
  await expect(getItemInput(page)).toBeFocused();

  await page.keyboard.insertText('Milk\nEggs\nFlour');

  await expectItems(page, ['Milk', 'Eggs', 'Flour']);
});

test('Undo brings back a deleted item', async ({page}) => {
  await launchReader(page, describeChecklist('A', 'B', 'C'));
  await editItem(page, 'B');
  await tapButton(page, 'Delete item');
  await expectItems(page, ['A', 'C']);

  await tapButton(page, 'Undo');

  await expectItems(page, ['A', 'B', 'C']);
});

test('Untick all resets the progress line', async ({page}) => {
  await launchReader(
    page,
    describePages([{items: [{text: 'A', done: true}, {text: 'B'}]}]),
  );

  await tapButton(page, 'Untick all');

  await expect(page.getByText('0 of 2 done')).toBeVisible();
});

test('a double tap on a zoomed item resets the zoom and opens no input', async ({
  page,
}) => {
  await launchReader(page, describePages([{zoom: 2, items: [{text: 'A'}]}]));

  await doubleTapAt(page, await getCenter(getButton(page, 'Edit A')));

  await expect
    .poll(() => queryDatabase(page, 'SELECT zoom FROM pages'))
    .toEqual([{zoom: 1}]);
  await expect(getItemInput(page)).toHaveCount(0);
});

test('the end of 1,000 items is reached with under 100 rows mounted', async ({
  page,
}) => {
  await launchReader(page, describeChecklist(...createNames('Item', 1000)));

  await scrollToEnd(page);

  await expect(getCheckbox(page, 'Item 1000')).toBeInViewport();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(100);
});

test('an item drags in a scrolled list', async ({page}) => {
  await launchReader(page, describeChecklist(...createNames('Item', 100)));
  await scrollToEnd(page);

  await dragItem(page, 'Item 97', 'Item 100');

  await expect(page.getByRole('checkbox').last()).toHaveAccessibleName(
    'Item 97',
  );
});
