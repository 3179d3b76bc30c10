import {describeNotes, describePages} from '../fixtures/library_descriptions';
import {
  chooseMenuItem,
  closeSheetWith,
  getButton,
  getOpenedUrls,
  queryDatabase,
  tapButton,
} from './support/app';
import {getCenter, swipeBy} from './support/gestures';
import {
  expectPosition,
  getPageNumberField,
  getReadingView,
  readStoredNotes,
  getTitleField,
  launchReader,
  waitForEditor,
} from './support/reader';
import {expect, test} from './support/test';

test('a swipe to the left turns to the next page', async ({page}) => {
  await launchReader(page, describeNotes('First', 'Second', 'Third'));

  await swipeBy(page, getReadingView(page), {x: -170});

  await expectPosition(page, 'Page 2 of 3');
  await expect(getReadingView(page)).toHaveText('Text of Second');
});

test('a swipe to the right turns back', async ({page}) => {
  await launchReader(page, describeNotes('First', 'Second'));
  await tapButton(page, 'Next page');

  await swipeBy(page, getReadingView(page), {x: 170});

  await expectPosition(page, 'Page 1 of 2');
});

test('a quick swipe over checklist items turns the page', async ({page}) => {
  await launchReader(page, describePages([{items: [{text: 'A'}]}, {html: ''}]));
  const {y} = await getCenter(getButton(page, 'Edit A'));

  await swipeBy(page, {x: 300, y}, {x: -280});

  await expectPosition(page, 'Page 2 of 2');
});

test('a swipe beside the record button turns the page', async ({page}) => {
  await launchReader(page, describePages([{clips: []}, {html: ''}]));

  await swipeBy(page, page.getByText('Tap to record'), {x: -170});

  await expectPosition(page, 'Page 2 of 2');
});

test('the page number field jumps to the typed page', async ({page}) => {
  await launchReader(page, describeNotes('First', 'Second', 'Third', 'Fourth'));

  await getPageNumberField(page).fill('4');
  await page.keyboard.press('Enter');

  await expect(getReadingView(page)).toHaveText('Text of Fourth');
  await expect(getReadingView(page)).toBeInViewport();
});

test('a page number out of range names the valid range', async ({page}) => {
  await launchReader(page, describeNotes('First', 'Second'));

  await getPageNumberField(page).fill('3');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toHaveText('Enter a page from 1 to 2.');
  await expectPosition(page, 'Page 1 of 2');
});

test('a new page is inserted after the current one', async ({page}) => {
  await launchReader(page, describeNotes('First', 'Second'));

  await tapButton(page, 'Add page');
  await closeSheetWith(page, 'Text note');
  await waitForEditor(page);

  expect(await readStoredNotes(page)).toEqual([
    '<p>Text of First</p>',
    '',
    '<p>Text of Second</p>',
  ]);
});

test('deleting the only page shows the empty book', async ({page}) => {
  await launchReader(page, describeNotes('First'));

  await tapButton(page, 'Delete page');
  await closeSheetWith(page, 'Delete page');

  await expect(page.getByText('No pages yet')).toBeVisible();
});

test('a page title is saved trimmed', async ({page}) => {
  await launchReader(page, describePages([{html: ''}]));

  await getTitleField(page).fill('  Mitosis ');

  await expect
    .poll(() => queryDatabase(page, 'SELECT title FROM pages'))
    .toEqual([{title: 'Mitosis'}]);
});

test('deleting the book from its editor returns to the Library', async ({
  page,
}) => {
  await launchReader(page, describeNotes('First'));
  await chooseMenuItem(page, 'Book options', 'Edit book');

  await tapButton(page, 'Delete book');
  await tapButton(
    page.getByRole('dialog', {name: 'Delete “Biology”?'}),
    'Delete book',
  );

  await expect(getButton(page, 'Add the first book')).toBeVisible();
});

test('a link in the reading view opens in the system browser', async ({
  page,
}) => {
  await launchReader(
    page,
    describePages([
      {html: '<p>See <a href="https://example.org/?a=1&amp;b=2">this</a></p>'},
    ]),
  );

  await getReadingView(page).getByText('this').tap();

  await expect
    .poll(() => getOpenedUrls(page))
    .toEqual(['https://example.org/?a=1&b=2']);
});

test('the reading view shows only the text of disallowed stored HTML', async ({
  page,
}) => {
  const html =
    '<p><img src="https://example.org/a.png"><script>x()</script><a href="javascript:x()">a</a><iframe src="https://example.org"></iframe></p>';

  await launchReader(page, describePages([{html}]));

  await expect(getReadingView(page)).toHaveText('a');
  await expect(
    getReadingView(page).locator('img, iframe, script, [href]'),
  ).toHaveCount(0);
});

test('a long note scrolls to its last paragraph', async ({page}) => {
  const html = Array.from(
    {length: 500},
    (_, index) => `<p>Line ${index + 1}</p>`,
  ).join('');
  await launchReader(page, describePages([{html}]));
  await getReadingView(page).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(page.getByText('Line 500')).toBeInViewport({timeout: 500});
  }).toPass();
});

test('the menu opens a new reminder that is linked to the book', async ({
  page,
}) => {
  await launchReader(page, describeNotes('First'));

  await chooseMenuItem(page, 'Book options', 'Remind me…');

  await expect(getButton(page, 'Linked book, Biology')).toBeVisible();
});
