import {getButton, queryDatabase} from '../e2e/support/app';
import {
  getReadingView,
  launchReader,
  launchSampleReader,
} from '../e2e/support/reader';
import {
  getResult,
  getSearchField,
  launchSearch,
  searchOpenBook,
} from '../e2e/support/search';
import {expect} from '../e2e/support/test';
import {SEARCH_LIBRARY} from '../fixtures/search_library';
import {defineState} from './support/define_state';

const MIXED_BOOK = {
  name: 'DNA Replication, Repair and Recombination in Eukaryotes, II.',
  pages: [
    {title: 'DNA lecture', clips: []},
    {items: [{text: 'Extract DNA from a strawberry'}]},
    {title: 'ژنتیک', html: '<p>مولکول DNA اطلاعات ژنتیکی را نگه می‌دارد.</p>'},
    {
      title: 'Reading',
      attachments: [
        {kind: 'link', title: 'Review', url: 'https://example.org/dna-repair'},
      ],
    },
  ],
};

defineState('search_before_typing', async page => {
  await launchSearch(page, SEARCH_LIBRARY, '');
  await expect(page.getByText('Search your library')).toBeVisible();
});

defineState(
  'search_results',
  async page => {
    await launchSearch(page, 'sample', 'mitoch');
    await expect(getResult(page, 'Organelles')).toBeVisible();
  },
  {isMainScreen: true},
);

defineState('search_each_kind_of_result', async page => {
  await launchSearch(
    page,
    {categories: [{name: 'Genetics', books: [MIXED_BOOK]}]},
    'dna',
  );
  await expect(page.getByText('1 book and 4 pages')).toBeVisible();
});

defineState('search_opened_result', async page => {
  await launchSearch(page, 'sample', 'mitoch');
  await getResult(page, 'Cellular respiration').tap();
  await expect(getReadingView(page)).toContainText('mitoch');
});

defineState('search_no_results', async page => {
  await launchSearch(page, SEARCH_LIBRARY, 'zebra');
  await expect(page.getByText('No results')).toBeVisible();
});

defineState('search_book_before_typing', async page => {
  await launchSampleReader(page);
  await searchOpenBook(page, '');
  await expect(page.getByText('Search Cell Biology')).toBeVisible();
});

defineState('search_book_no_results', async page => {
  await launchReader(page, SEARCH_LIBRARY);
  await searchOpenBook(page, 'liver');
  await expect(getButton(page, 'Search all books')).toBeVisible();
});

defineState('search_in_progress', async page => {
  await launchSearch(page, SEARCH_LIBRARY, '');
  await page.evaluate(() => {
    window.previewDatabase.runTransaction(() => new Promise(() => {}));
  });
  await getSearchField(page).fill('mitoch');
  await expect(page.getByText('Searching…')).toBeVisible();
});

defineState('search_disk_full', async page => {
  await launchSearch(page, SEARCH_LIBRARY, 'lipid');
  await expect(getResult(page, 'Membranes')).toBeVisible();
  // One step, so that background indexing cannot run between the two.
  await page.evaluate(async () => {
    await window.previewDatabase.execute('UPDATE pages SET title = title');
    window.previewServices.database.setDiskFull(true);
  });
  await getSearchField(page).fill('mitoch');
  await expect(page.getByText('Recent changes may be missing')).toBeVisible();
});

defineState('search_failed', async page => {
  await launchSearch(page, SEARCH_LIBRARY, '');
  await queryDatabase(page, 'DROP TABLE search_bodies');
  await getSearchField(page).fill('mitoch');
  await expect(getButton(page, 'Try again')).toBeVisible();
});
