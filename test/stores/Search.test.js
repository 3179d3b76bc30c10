import {destroy} from 'mobx-state-tree';
import {
  hasStaleDocuments,
  MAX_BATCH_PAGE_COUNT,
} from '../../src/database/search_index';
import {INDEXING_DELAY_MS} from '../../src/stores/Search';
import {parseSearchQuery} from '../../src/utils/search_query';
import {launchApp, launchReader, relaunchApp} from '../fixtures/app';
import {exportBackup, restoreBackup} from '../fixtures/backup';
import {describeNotes, describePages} from '../fixtures/library_descriptions';
import {getSnippets, getTitles, runSearch} from '../fixtures/search';
import {
  describeNumberedNotes,
  SEARCH_LIBRARY,
} from '../fixtures/search_library';

async function launchIndexedReader() {
  const app = await launchReader(describeNotes('Mitosis', 'Meiosis'));
  await app.store.search.indexStalePages();
  return app;
}

async function scrollToMatch({store}, pageId, queryText) {
  await store.search.scrollToMatch(pageId, parseSearchQuery(queryText));
  return store.openPages.getPage(pageId);
}

describe('after a change', () => {
  test('an edit that autosave has not committed is found', async () => {
    const app = await launchIndexedReader();

    app.page.note.replaceBlocks(['<p>Spindle</p>']);

    expect(getSnippets(await runSearch(app, 'spindle'))).toEqual(['[Spindle]']);
  });

  test.each(['text', 'of'])('the replaced text %j is not found', async term => {
    const app = await launchIndexedReader();

    app.page.note.replaceBlocks(['<p>Spindle</p>']);

    expect(getTitles(await runSearch(app, term))).toEqual(['Meiosis']);
  });

  test('a new title is found', async () => {
    const app = await launchIndexedReader();

    app.page.setTitle('Anaphase');

    expect(getTitles(await runSearch(app, 'anaphase'))).toEqual(['[Anaphase]']);
  });

  test('deleting a page removes its result and renumbers the next', async () => {
    const app = await launchIndexedReader();

    await app.book.deletePage(app.ids.Mitosis);

    expect((await runSearch(app, 'text')).results.pages).toMatchObject([
      {pageId: app.ids.Meiosis, pageNumber: 1},
    ]);
  });

  test('a page moved to another book is found in that book', async () => {
    const app = await launchApp(SEARCH_LIBRARY);
    await app.store.search.indexStalePages();

    await app.database.execute(
      'UPDATE pages SET bookId = ?, sortIndex = 3 WHERE id = ?',
      [app.ids.Biology, app.ids.Metformin],
    );

    const session = await runSearch(app, 'liver', app.ids.Biology);
    expect(session.results.pages).toMatchObject([
      {bookId: app.ids.Biology, pageNumber: 4},
    ]);
  });

  test('an edit that was saved but not indexed is found after a relaunch', async () => {
    const app = await launchIndexedReader();
    app.page.note.replaceBlocks(['<p>Spindle</p>']);
    await app.store.autosave.flushEdits();

    const relaunchedApp = await relaunchApp(app);

    expect(getTitles(await runSearch(relaunchedApp, 'spindle'))).toEqual([
      'Mitosis',
    ]);
  });

  test.each([
    ['text of mitosis', ['[Mitosis]']],
    ['spindle', []],
  ])(
    'a restore that undoes an edit makes %j find %j',
    async (queryText, expectedTitles) => {
      const app = await launchIndexedReader();
      const backup = await exportBackup(app);
      app.page.note.replaceBlocks(['<p>Spindle</p>']);
      await runSearch(app, 'spindle');

      await restoreBackup(app, backup);

      expect(getTitles(await runSearch(app, queryText))).toEqual(
        expectedTitles,
      );
    },
  );

  test('an edited checklist item is found', async () => {
    const app = await launchReader(describePages([{items: [{text: 'Milk'}]}]));
    await app.store.search.indexStalePages();

    app.page.checklist.updateItem(app.ids.Milk, {text: 'Bread'});

    expect(getSnippets(await runSearch(app, 'bread'))).toEqual(['[Bread]']);
  });

  test('VACUUM keeps each document with its page', async () => {
    const app = await launchIndexedReader();
    await app.book.deletePage(app.ids.Mitosis);
    await app.store.search.indexStalePages();

    await app.database.execute('VACUUM');

    expect(getTitles(await runSearch(app, 'meiosis'))).toEqual(['[Meiosis]']);
  });
});

describe('on a full disk', () => {
  async function launchWithStalePage() {
    const app = await launchIndexedReader();
    app.page.note.replaceBlocks(['<p>Spindle</p>']);
    await app.store.autosave.flushEdits();
    app.services.database.setDiskFull(true);
    return app;
  }

  test('a search answers from the existing index', async () => {
    const app = await launchWithStalePage();

    expect((await runSearch(app, 'meiosis')).results).toMatchObject({
      pages: [{pageId: app.ids.Meiosis}],
      isIndexCurrent: false,
    });
  });

  test('a deleted page that is still in the index is not counted', async () => {
    const app = await launchIndexedReader();
    await app.database.execute("DELETE FROM pages WHERE title = 'Meiosis'");
    app.services.database.setDiskFull(true);

    expect((await runSearch(app, 'text')).results.pageCount).toBe(1);
  });

  test('the index catches up once there is space', async () => {
    const app = await launchWithStalePage();
    await runSearch(app, 'spindle');

    app.services.database.setDiskFull(false);

    expect(getTitles(await runSearch(app, 'spindle'))).toEqual(['Mitosis']);
  });
});

describe('scheduleIndexing', () => {
  function launchWithTwoBatches() {
    jest.useFakeTimers();
    return launchApp(describeNumberedNotes(MAX_BATCH_PAGE_COUNT + 1));
  }

  test.each([
    [1, true],
    [2, false],
  ])(
    'after %i of 2 delays, hasStaleDocuments is %s',
    async (delayCount, expected) => {
      const {database} = await launchWithTwoBatches();

      await jest.advanceTimersByTimeAsync(delayCount * INDEXING_DELAY_MS);

      expect(await hasStaleDocuments(database)).toBe(expected);
    },
  );

  test('a failed batch is not retried', async () => {
    const {services} = await launchWithTwoBatches();
    services.database.setDiskFull(true);

    await jest.advanceTimersByTimeAsync(INDEXING_DELAY_MS);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('destroying the store clears the timer', async () => {
    const {store} = await launchWithTwoBatches();

    destroy(store);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('a batch that ends after the store is destroyed starts no timer', async () => {
    const {store, database} = await launchWithTwoBatches();
    jest
      .spyOn(database, 'runTransaction')
      .mockImplementation(async () => destroy(store));

    await jest.advanceTimersByTimeAsync(INDEXING_DELAY_MS);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('scrollToMatch', () => {
  test('anchors a note at the matching paragraph', async () => {
    const html =
      '<p>a<br>b</p><p></p><ul><li><p>c</p></li><li><p><b>Ca</b>fé</p></li></ul>';
    const app = await launchApp(describePages([{title: 'Note', html}]));

    const page = await scrollToMatch(app, app.ids.Note, 'cafe');

    expect(page.note.scrollAnchor).toMatchObject({
      paragraphIndex: 4,
      isMatch: true,
    });
  });

  test('gives the share of the paragraph that precedes the match', async () => {
    const html = '<p>first</p><p>12345678 end</p>';
    const app = await launchApp(describePages([{title: 'Note', html}]));

    const page = await scrollToMatch(app, app.ids.Note, 'end');

    expect(page.note.scrollAnchor.matchFraction).toBe(0.75);
  });

  test('sets no anchor when only the title matches', async () => {
    const app = await launchApp(SEARCH_LIBRARY);

    const page = await scrollToMatch(app, app.ids.Membranes, 'membranes');

    expect(page.note.scrollAnchor).toBeNull();
  });

  test('scrolls to the matching checklist item', async () => {
    const app = await launchApp(SEARCH_LIBRARY);

    const page = await scrollToMatch(app, app.ids['To do'], 'flash');

    expect(page.checklist.scrollTargetItemId).toBe(app.ids['Make flashcards']);
  });
});
