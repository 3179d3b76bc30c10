import {readFileSync} from 'node:fs';
import {strFromU8, unzipSync} from 'fflate';
import {describeNotes} from '../fixtures/library_descriptions';
import {chooseMenuItem} from './support/app';
import {launchReader} from './support/reader';
import {expect, test} from './support/test';

/** The preview's share sheet delivers a download. */
async function shareFromMenu(page, itemTitle) {
  const downloadEvent = page.waitForEvent('download');
  await chooseMenuItem(page, 'Book options', itemTitle);
  const download = await downloadEvent;
  return {
    fileName: download.suggestedFilename(),
    bytes: readFileSync(await download.path()),
  };
}

test('the menu shares the current page as text', async ({page}) => {
  await launchReader(page, describeNotes('First'));

  const {bytes} = await shareFromMenu(page, 'Share page as text');

  expect(bytes.toString()).toBe('First\n\nText of First');
});

test('the menu exports the book as a zip of Markdown files', async ({page}) => {
  await launchReader(page, describeNotes('First', 'Second'));

  const {fileName, bytes} = await shareFromMenu(page, 'Export book');

  expect(fileName).toBe('Biology.zip');
  expect(strFromU8(unzipSync(bytes)['02 Second.md'])).toBe(
    '# Second\n\nText of Second\n',
  );
});
