import {describePages} from '../fixtures/library_descriptions';
import {
  describeNumberedNotes,
  SEARCH_LIBRARY,
} from '../fixtures/search_library';
import {closeSheetWith, tapButton} from './support/app';
import {
  expectPosition,
  getReadingView,
  launchReader,
  startEditing,
} from './support/reader';
import {
  getResult,
  getSearchField,
  launchSearch,
  searchOpenBook,
} from './support/search';
import {expect, test} from './support/test';

const FILLER_HTML =
  '<p>An ordinary paragraph that is long enough to wrap onto a second line.</p>'.repeat(
    300,
  );
const LONG_PAGES = describePages([
  {
    title: 'Long note',
    html: `${FILLER_HTML}<p>The centromere</p>${FILLER_HTML}`,
  },
  {
    title: 'Long list',
    items: Array.from({length: 300}, (_, index) => ({text: `Item ${index}`})),
  },
]);

test('results appear as the user types, with snippet, book and page number', async ({
  page,
}) => {
  await launchSearch(page, SEARCH_LIBRARY, '');

  await page.keyboard.type('mitoch');

  await expect(page.getByText('2 pages', {exact: true})).toBeVisible();
  await expect(getResult(page, 'Organelles')).toHaveAccessibleName(
    'Organelles, Biology, page 2, Mitochondria have DNA.',
  );
  await expect(page.getByText('Mitoch', {exact: true})).toHaveCSS(
    'background-color',
    'rgb(255, 233, 138)',
  );
});

test('a page result opens its page', async ({page}) => {
  await launchSearch(page, SEARCH_LIBRARY, 'mitoch');

  await getResult(page, 'Organelles').tap();

  await expectPosition(page, 'Page 2 of 3');
});

test('a book result opens its book', async ({page}) => {
  await launchSearch(page, SEARCH_LIBRARY, 'pharma');

  await getResult(page, 'Pharmacology, book in Study').tap();

  await expect(getReadingView(page)).toContainText('in the liver');
});

test('a long note opens scrolled to the match', async ({page}) => {
  await launchSearch(page, LONG_PAGES, 'centromere');

  await getResult(page, 'Long note').tap();

  await expect(
    getReadingView(page).getByText('The centromere'),
  ).toBeInViewport();
});

test('a long note with uneven paragraphs opens scrolled to the match', async ({
  page,
}) => {
  const paragraphs = Array.from(
    {length: 300},
    (_, index) =>
      `<p>Line${index} ${'and some more words on it '.repeat(index % 6)}</p>`,
  );
  await launchSearch(
    page,
    describePages([{title: 'Long note', html: paragraphs.join('')}]),
    'Line251',
  );

  await getResult(page, 'Long note').tap();

  await expect(getReadingView(page).getByText('Line251')).toBeInViewport();
});

test('a paragraph taller than the screen opens scrolled to the match', async ({
  page,
}) => {
  const filler = 'An ordinary sentence. '.repeat(200);
  const html = `<p>${filler}<b>centromere</b> ${filler}</p>`;
  await launchSearch(
    page,
    describePages([{title: 'Essay', html}]),
    'centromere',
  );

  await getResult(page, 'Essay').tap();

  await expect(
    getReadingView(page).getByText('centromere', {exact: true}),
  ).toBeInViewport();
});

test('the note that is already open scrolls to the match', async ({page}) => {
  await launchReader(page, LONG_PAGES);
  await searchOpenBook(page, 'centromere');

  await getResult(page, 'Long note').tap();

  await expect(
    getReadingView(page).getByText('The centromere'),
  ).toBeInViewport();
});

test('a long checklist opens scrolled to the match', async ({page}) => {
  await launchSearch(page, LONG_PAGES, 'item 250');

  await getResult(page, 'Long list').tap();

  await expect(page.getByRole('checkbox', {name: 'Item 250'})).toBeInViewport();
});

test('a checklist next to the open page scrolls to the match', async ({
  page,
}) => {
  await launchReader(page, LONG_PAGES);
  await searchOpenBook(page, 'item 250');

  await getResult(page, 'Long list').tap();

  await expect(page.getByRole('checkbox', {name: 'Item 250'})).toBeInViewport();
});

test('Search this book omits other books', async ({page}) => {
  await launchReader(page, SEARCH_LIBRARY);

  await searchOpenBook(page, 'mitoch');

  await expect(page.getByText('1 page in Biology')).toBeVisible();
  await expect(getResult(page, 'Metformin')).toBeHidden();
});

test('Search all books widens a search without results', async ({page}) => {
  await launchReader(page, SEARCH_LIBRARY);
  await searchOpenBook(page, 'liver');

  await tapButton(page, 'Search all books');
  await getResult(page, 'Metformin').tap();

  await expect(getReadingView(page)).toContainText('in the liver');
});

test('two Search screens in the stack keep their own queries', async ({
  page,
}) => {
  await launchSearch(page, SEARCH_LIBRARY, 'mitoch');
  await getResult(page, 'Organelles').tap();
  await searchOpenBook(page, 'lipid');
  await getResult(page, 'Membranes').tap();

  await tapButton(page, 'Back');

  await expect(getSearchField(page)).toHaveValue('mitoch');
  await expect(getResult(page, 'Metformin')).toBeVisible();
});

test('going back to the results shows an edit', async ({page}) => {
  await launchSearch(page, SEARCH_LIBRARY, 'lipid');
  await getResult(page, 'Membranes').tap();
  await startEditing(page);
  await page.keyboard.type(' Fluid.');
  await tapButton(page, 'Done');

  await tapButton(page, 'Back');

  await expect(getResult(page, 'Membranes')).toContainText(
    'A lipid bilayer. Fluid.',
  );
});

test('going back to the results omits a deleted page', async ({page}) => {
  await launchSearch(page, SEARCH_LIBRARY, 'lipid');
  await getResult(page, 'Membranes').tap();
  await tapButton(page, 'Delete page');
  await closeSheetWith(page, 'Delete page');

  await tapButton(page, 'Back');

  await expect(page.getByText('No results')).toBeVisible();
});

test('scrolling loads the results after the first 50', async ({page}) => {
  await launchSearch(page, describeNumberedNotes(120), 'text');
  await getResult(page, 'Note 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20000);
    await expect(getResult(page, 'Note 120')).toBeInViewport({timeout: 500});
  }).toPass();
});

test('Clear search empties the field and keeps its focus', async ({page}) => {
  await launchSearch(page, SEARCH_LIBRARY, 'mitoch');

  await tapButton(page, 'Clear search');

  await expect(page.getByText('Search your library')).toBeVisible();
  await expect(getSearchField(page)).toBeFocused();
});

test('Cancel returns to the Library', async ({page}) => {
  await launchSearch(page, SEARCH_LIBRARY, 'mitoch');

  await tapButton(page, 'Cancel');

  await expect(
    page.getByRole('heading', {name: 'Library', exact: true}),
  ).toBeVisible();
});
