import {describeNotes, describePages} from '../fixtures/library_descriptions';
import {
  chooseMenuItem,
  closeSheetWith,
  getButton,
  queryDatabase,
  tapButton,
} from './support/app';
import {doubleTapAt, getCenter, pinchAt, swipeBy} from './support/gestures';
import {
  expectPosition,
  getEditor,
  getReadingView,
  getTitleField,
  launchReader,
  startEditing,
} from './support/reader';
import {expect, test} from './support/test';
import {describePlayableClip, openVoicePage} from './support/voice';

const PAGE_CENTER = {x: 195, y: 400};
const PAGES_BY_TYPE = {
  note: {html: '<p>a</p>'},
  voice: {clips: []},
  checklist: {items: [{text: 'a'}]},
};

async function getStoredZooms(page) {
  const rows = await queryDatabase(
    page,
    'SELECT zoom FROM pages ORDER BY sortIndex',
  );
  return rows.map(row => row.zoom);
}

for (const [type, description] of Object.entries(PAGES_BY_TYPE)) {
  test(`a wide pinch zooms only the current ${type} page, to the limit of 3`, async ({
    page,
  }) => {
    await launchReader(page, describePages([description, {html: ''}]));
    await expect(getTitleField(page)).toBeVisible();

    await pinchAt(page, PAGE_CENTER, 30, 320);

    await expect.poll(() => getStoredZooms(page)).toEqual([3, 1]);
  });

  test(`a double tap resets the zoom of a ${type} page without starting to edit`, async ({
    page,
  }) => {
    await launchReader(page, describePages([{...description, zoom: 2}]));
    await expect(getTitleField(page)).toBeVisible();

    await doubleTapAt(page, PAGE_CENTER);

    await expect.poll(() => getStoredZooms(page)).toEqual([1]);
    await expect(getButton(page, 'Done')).toBeHidden();
  });
}

test('a pinch inwards stops at the limit of 1', async ({page}) => {
  await launchReader(page, describePages([{html: '<p>a</p>', zoom: 1.5}]));
  await expect(getReadingView(page).getByText('a')).toHaveCSS(
    'font-size',
    '25.5px',
  );

  await pinchAt(page, PAGE_CENTER, 300, 40);

  await expect(getReadingView(page).getByText('a')).toHaveCSS(
    'font-size',
    '17px',
  );
});

test('the editor shows the zoom of the page', async ({page}) => {
  await launchReader(page, describePages([{html: '<p>a</p>', zoom: 2}]));

  await startEditing(page);

  await expect(getEditor(page).getByText('a')).toHaveCSS('font-size', '34px');
});

test('a zoomed page still turns', async ({page}) => {
  await launchReader(
    page,
    describePages([{html: '<p>a</p>', zoom: 3}, {html: ''}]),
  );

  await swipeBy(page, getReadingView(page), {x: -170});

  await expectPosition(page, 'Page 2 of 2');
});

test('a zoomed page still scrolls', async ({page}) => {
  await launchReader(
    page,
    describePages([{html: `<p>Top</p>${'<p>a</p>'.repeat(20)}`, zoom: 3}]),
  );
  await expect(page.getByText('Top')).toBeInViewport();

  await swipeBy(page, getReadingView(page), {y: -200});

  await expect(page.getByText('Top')).not.toBeInViewport();
});

test('a new page takes the default zoom chosen in the menu', async ({page}) => {
  await launchReader(page, describeNotes('First'));
  await chooseMenuItem(page, 'Book options', 'Zoom in');
  await chooseMenuItem(page, 'Book options', 'Use this zoom for new pages');

  await tapButton(page, 'Add page');
  await closeSheetWith(page, 'Text note');

  await expect.poll(() => getStoredZooms(page)).toEqual([1.25, 1.25]);
});

test('two quick presses on a player button both count and keep the zoom', async ({
  page,
}) => {
  await openVoicePage(page, {zoom: 1.5, clips: [describePlayableClip(60000)]});
  await tapButton(page, 'Play Recording 1');

  await doubleTapAt(page, await getCenter(getButton(page, 'Speed 1×')));

  await expect(getButton(page, 'Speed 2×').getByText('2×')).toHaveCSS(
    'font-size',
    '19.5px',
  );
});

test('zooming far down a long note keeps the first visible paragraph in the viewport', async ({
  page,
}) => {
  const html = Array.from(
    {length: 150},
    (_, index) => `<p>Line ${index}: ${'word '.repeat(index % 20)}</p>`,
  ).join('');
  await launchReader(page, describePages([{html}]));
  const paragraph = page.getByText(/^Line 100:/);
  await getReadingView(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(paragraph).toBeAttached({timeout: 300});
  }).toPass({intervals: [0]});
  await paragraph.evaluate(element => element.scrollIntoView());

  await pinchAt(page, PAGE_CENTER, 100, 220);

  await expect(paragraph).not.toHaveCSS('font-size', '17px');
  await expect(paragraph).toBeInViewport();
});
