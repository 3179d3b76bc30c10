import {strFromU8, unzipSync} from 'fflate';
import {describeNotes} from '../fixtures/library_descriptions';
import {chooseMenuItem} from './support/app';
import {captureDownload} from './support/file_transfer';
import {launchReader} from './support/reader';
import {expect, test} from './support/test';

/** The preview's share sheet delivers a download. */
function shareFromMenu(page, itemTitle) {
  return captureDownload(page, () =>
    chooseMenuItem(page, 'Book options', itemTitle),
  );
}

test('the menu shares the current page as text', async ({page}) => {
  await launchReader(page, describeNotes('First'));

  const {content} = await shareFromMenu(page, 'Share page as text');

  expect(content.toString()).toBe('First\n\nText of First');
});

test('the menu exports the book as a zip of Markdown files', async ({page}) => {
  await launchReader(page, describeNotes('First', 'Second'));

  const {name, content} = await shareFromMenu(page, 'Export book');

  expect(name).toBe('Biology.zip');
  expect(strFromU8(unzipSync(content)['02 Second.md'])).toBe(
    '# Second\n\nText of Second\n',
  );
});
