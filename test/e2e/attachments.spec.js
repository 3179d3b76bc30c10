import {
  describeFile,
  describeLink,
  describeMissingFile,
} from '../fixtures/attachments';
import {describeStarredBook} from '../fixtures/library_descriptions';
import {
  callService,
  closeSheetWith,
  getButton,
  getOpenedUrls,
  queryDatabase,
  relaunchApp,
  tapButton,
} from './support/app';
import {
  addFiles,
  addLink,
  chooseSource,
  expectChipOrder,
  fillLinkEditor,
  getAddressField,
  getChip,
  getPdfPage,
  getTray,
  IMAGE_FILE,
  launchTray,
  PDF_FILE,
} from './support/attachments';
import {dragTo, getCenter, startDrag, swipeBy} from './support/gestures';
import {expectPosition, openBook} from './support/reader';
import {launchRevision} from './support/revision';
import {expect, test} from './support/test';

async function readStoredKinds(page) {
  const rows = await queryDatabase(
    page,
    'SELECT kind FROM attachments ORDER BY sortIndex',
  );
  return rows.map(row => row.kind);
}

/** Holds `chip` at the tray's left edge until the tray has scrolled past `firstChip`. */
async function dragToStart(page, chip, firstChip) {
  const edgePoint = await getCenter(getButton(page, 'Add attachment'));
  const touch = await startDrag(page, chip, edgePoint);
  const {width} = await chip.boundingBox();
  await expect
    .poll(async () => (await firstChip.boundingBox()).x)
    .toBeGreaterThan(edgePoint.x + width);
  await touch.release();
}

test('acceptance 8: a PDF dragged before a link and an image stays first, and each opens', async ({
  page,
}) => {
  await launchTray(page);
  await addLink(page, 'https://example.org/cells', 'Article');
  await addFiles(page, 'Photo library', IMAGE_FILE);
  await addFiles(page, 'PDF', PDF_FILE);

  await dragToStart(page, getChip(page, 'Notes.pdf'), getChip(page, 'Article'));

  await expect
    .poll(() => readStoredKinds(page))
    .toEqual(['pdf', 'link', 'image']);
  await relaunchApp(page);
  await openBook(page);
  await expectChipOrder(page, ['Notes.pdf', 'Article', 'Cell.png']);

  await getChip(page, 'Notes.pdf').tap();
  await expect(getPdfPage(page, 1)).toBeInViewport();
  await tapButton(page, 'Back');

  await getChip(page, 'Article').tap();
  await expect
    .poll(() => getOpenedUrls(page))
    .toEqual(['https://example.org/cells']);

  await getChip(page, 'Cell.png').tap();
  await expect(page.getByRole('img', {name: 'Cell.png'})).toBeVisible();
});

test('dragging a chip neither turns the page nor opens the chip', async ({
  page,
}) => {
  await launchTray(page, describeFile('pdf', 'A'), describeLink('B'));

  await dragTo(page, getChip(page, 'B'), getChip(page, 'A'));

  await expectChipOrder(page, ['B', 'A']);
  await expectPosition(page, 'Page 1 of 2');
  expect(await getOpenedUrls(page)).toEqual([]);
});

test('a swipe on the tray scrolls it and does not turn the page', async ({
  page,
}) => {
  await launchTray(page, ...['A', 'B', 'C', 'D'].map(describeLink));
  const {y} = await getCenter(getChip(page, 'A'));

  await swipeBy(page, {x: 340, y}, {x: -260});

  await expect(getChip(page, 'A')).not.toBeInViewport();
  await expectPosition(page, 'Page 1 of 2');
});

test('the tray scrolls to a new chip', async ({page}) => {
  await launchTray(page, ...[...'ABCDEFGHIJKL'].map(describeLink));

  await addLink(page, 'example.com');

  await expect(getChip(page, 'example.com')).toBeInViewport({ratio: 1});
});

test('several pictures are added at once', async ({page}) => {
  await launchTray(page);

  await addFiles(page, 'Photo library', IMAGE_FILE, {
    ...IMAGE_FILE,
    name: 'Tissue.png',
  });

  await expectChipOrder(page, ['Cell.png', 'Tissue.png']);
});

test('an invalid address is refused beside the field, which keeps its text', async ({
  page,
}) => {
  await launchTray(page);
  await chooseSource(page, 'Link');

  await fillLinkEditor(page, 'not a url');
  await tapButton(page, 'Save');

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
    'Enter a web address, such as example.org/page.',
  );
  await expect(getAddressField(page)).toHaveValue('not a url');
});

test('an edited link opens its new address', async ({page}) => {
  await launchTray(page, describeLink('A'));

  await tapButton(page, 'Edit A');
  await fillLinkEditor(page, 'example.com/new', 'B');
  await closeSheetWith(page, 'Save');
  await getChip(page, 'B').tap();

  await expect
    .poll(() => getOpenedUrls(page))
    .toEqual(['https://example.com/new']);
});

test('Undo brings back a deleted link', async ({page}) => {
  await launchTray(page, describeLink('A'), describeLink('B'));
  await tapButton(page, 'Delete A');
  await expect(getChip(page, 'A')).toBeHidden();

  await tapButton(page, 'Undo');

  await expectChipOrder(page, ['A', 'B']);
});

test('a confirmed delete removes the file', async ({page}) => {
  await launchTray(page, describeFile('pdf', 'A'));

  await tapButton(page, 'Delete A');
  await closeSheetWith(page, 'Delete attachment');

  await expect
    .poll(() => callService(page, 'fileSystem', 'listFiles', '/documents'))
    .toEqual([]);
});

test('a missing file can only be deleted', async ({page}) => {
  await launchTray(page, describeMissingFile('pdf', 'A'));

  await expect(getTray(page)).toContainText('File missing');
  await expect(getButton(page, 'Delete A')).toBeVisible();
  await expect(getChip(page, 'A')).toHaveCount(0);
});

test('revision mode shows chips with no add, edit or delete control', async ({
  page,
}) => {
  const pages = [{html: '<p>Text</p>', attachments: [describeLink('A')]}];

  await launchRevision(page, describeStarredBook(pages));

  await expect(getTray(page).getByRole('button')).toHaveAccessibleName(
    'A, example.org',
  );
});
