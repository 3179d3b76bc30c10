import {closeSheetWith, getButton, tapButton} from './support/app';
import {
  AUDIO_FILE,
  getPdfPage,
  IMAGE_FILE,
  launchViewer,
  LOCKED_PDF_FILE,
  PDF_FILE,
  PDF_PASSWORD,
  submitPassword,
} from './support/attachments';
import {doubleTapAt, getCenter, pinchAt, swipeBy} from './support/gestures';
import {
  expectPosition,
  getPageNumberField,
  startEditing,
} from './support/reader';
import {expect, test} from './support/test';

const VIEWPORT_WIDTH = 390;

function getImage(page) {
  return page.getByRole('img', {name: IMAGE_FILE.name});
}

/** `property` is a key of the image's bounding box. */
function pollImageBox(page, property) {
  return expect.poll(async () =>
    Math.round((await getImage(page).boundingBox())[property]),
  );
}

/** Resolves with the center of the image. */
async function launchImageViewer(page) {
  await launchViewer(page, 'Photo library', IMAGE_FILE);
  return getCenter(getImage(page));
}

test('a pinch enlarges an image', async ({page}) => {
  const center = await launchImageViewer(page);

  await pinchAt(page, center, 80, 300);

  await pollImageBox(page, 'width').toBeGreaterThan(2 * VIEWPORT_WIDTH);
});

test('a double tap enlarges an image, and another fits it again', async ({
  page,
}) => {
  const center = await launchImageViewer(page);

  await doubleTapAt(page, center);
  await pollImageBox(page, 'width').toBe(2.5 * VIEWPORT_WIDTH);

  await doubleTapAt(page, center);
  await pollImageBox(page, 'width').toBe(VIEWPORT_WIDTH);
});

test('an enlarged image pans as far as its edge', async ({page}) => {
  const center = await launchImageViewer(page);
  await doubleTapAt(page, center);
  await pollImageBox(page, 'width').toBe(2.5 * VIEWPORT_WIDTH);

  await swipeBy(page, {...center, x: 380}, {x: -370});

  await pollImageBox(page, 'x').toBe(-1.5 * VIEWPORT_WIDTH);
});

test('a PDF with reserved characters in its name opens under that name', async ({
  page,
}) => {
  await launchViewer(page, 'PDF', {...PDF_FILE, name: 'Résumé 100% #2.pdf'});

  await expectPosition(page, 'Page 1 of 4');
  await expect(page.getByRole('heading')).toHaveText('Résumé 100% #2.pdf');
});

test('the page field jumps to a page of the PDF', async ({page}) => {
  await launchViewer(page, 'PDF', PDF_FILE);
  await expectPosition(page, 'Page 1 of 4');

  await getPageNumberField(page).fill('3');
  await getPageNumberField(page).press('Enter');

  await expect(getPdfPage(page, 3)).toBeInViewport({ratio: 0.9});
  await expectPosition(page, 'Page 3 of 4');
});

test('a locked PDF opens with its password after a wrong one', async ({
  page,
}) => {
  await launchViewer(page, 'PDF', LOCKED_PDF_FILE);
  await submitPassword(page, 'calvin');
  await expect(page.getByRole('alert')).toContainText('Wrong password');

  await submitPassword(page, PDF_PASSWORD);

  await expectPosition(page, 'Page 1 of 4');
});

test('a renamed file is shared under its new name', async ({page}) => {
  await launchViewer(page, 'PDF', PDF_FILE);
  await tapButton(page, 'Rename');
  await page.getByRole('textbox', {name: 'File name'}).fill('Past paper');
  await closeSheetWith(page, 'Save');
  const downloadPromise = page.waitForEvent('download');

  await tapButton(page, 'Share');

  expect((await downloadPromise).suggestedFilename()).toBe('Past paper.pdf');
});

test('an audio chip plays in the inline player', async ({page}) => {
  await launchViewer(page, 'Audio file', AUDIO_FILE);

  await expect(page.getByText(/^0:(?!00)\d\d \/ 1:30$/)).toBeVisible();
});

test('turning the page stops an audio attachment', async ({page}) => {
  await launchViewer(page, 'Audio file', AUDIO_FILE);
  await expect(getButton(page, 'Pause Tutorial.wav')).toBeVisible();

  await tapButton(page, 'Next page');
  await tapButton(page, 'Previous page');

  await expect(getButton(page, 'Play Tutorial.wav')).toBeVisible();
});

test('an audio attachment plays on while the note is edited', async ({
  page,
}) => {
  await launchViewer(page, 'Audio file', AUDIO_FILE);

  await startEditing(page);

  await expect(getButton(page, 'Pause audio')).toBeVisible();
});
