import * as searchRepository from '../../src/database/search_repository';
import {launchApp} from '../fixtures/app';
import {describeNotes, describePages} from '../fixtures/library_descriptions';
import {
  formatSegments,
  getSnippets,
  getTitles,
  runSearch,
} from '../fixtures/search';
import {
  describeNumberedNotes,
  SEARCH_LIBRARY,
} from '../fixtures/search_library';

/** Suspends the next readPageResults call after its query, then resolves with the function that resumes it. */
function suspendNextRead() {
  const {readPageResults} = searchRepository;
  const spy = jest.spyOn(searchRepository, 'readPageResults');
  return new Promise(resolveSuspension => {
    spy.mockImplementation(async (...args) => {
      spy.mockRestore();
      const pages = await readPageResults(...args);
      await new Promise(resumeRead => resolveSuspension(resumeRead));
      return pages;
    });
  });
}

test('a result names its page, book and page number', async () => {
  const app = await launchApp(describeNotes('Mitosis', 'Meiosis'));

  const session = await runSearch(app, 'meiosis');

  expect(session.results.pages).toMatchObject([
    {pageId: app.ids.Meiosis, bookId: app.ids.Biology, pageNumber: 2},
  ]);
});

test.each([
  ['checklist item', 'flashcards', 'Make [flashcards]'],
  ['link title', 'atlas', 'Cell [atlas] https://example.org/histology'],
  ['link address', 'org/histo', 'Cell atlas https://example.[org/histo]logy'],
  ['file name', 'syllabus', '[Syllabus].pdf'],
])('a %s is found', async (_, queryText, expectedSnippet) => {
  const app = await launchApp(SEARCH_LIBRARY);

  expect(getSnippets(await runSearch(app, queryText))).toEqual([
    expectedSnippet,
  ]);
});

test('a matching book name gives a book result', async () => {
  const app = await launchApp(SEARCH_LIBRARY);

  const {books} = (await runSearch(app, 'PHARMA')).results;

  expect(books.map(book => formatSegments(book.title))).toEqual([
    '[Pharma]cology',
  ]);
});

test.each(['ph', 'phase'])(
  'a title match for %j precedes a body match',
  async term => {
    const app = await launchApp(
      describePages([{title: 'Body', html: term}, {title: term}]),
    );

    expect(getTitles(await runSearch(app, term))).toEqual([
      `[${term}]`,
      'Body',
    ]);
  },
);

test('the most recently edited of equal matches comes first', async () => {
  const app = await launchApp(describeNotes('Old', 'New'));
  await app.database.execute(
    "UPDATE pages SET updatedAt = '2001-01-01T00:00:00.000Z' WHERE title = 'Old'",
  );

  expect(getTitles(await runSearch(app, 'text'))).toEqual(['New', 'Old']);
});

test('terms may be split between the title and the body', async () => {
  const app = await launchApp(SEARCH_LIBRARY);

  expect(getTitles(await runSearch(app, 'liver metformin'))).toEqual([
    '[Metformin]',
  ]);
});

test('a page that matches only by title shows its first line', async () => {
  const app = await launchApp(
    describePages([{title: 'Mitosis', html: '<p>One</p><p>Two</p>'}]),
  );

  expect(getSnippets(await runSearch(app, 'mitosis'))).toEqual(['One']);
});

test.each(['mitoch', 'mi'])(
  'a session with a bookId finds %j in that book only',
  async term => {
    const app = await launchApp(SEARCH_LIBRARY);

    const session = await runSearch(app, term, app.ids.Pharmacology);

    expect(session.results.pages).toMatchObject([{pageId: app.ids.Metformin}]);
  },
);

test('two sessions keep their own results', async () => {
  const app = await launchApp(describeNotes('Mitosis', 'Meiosis'));

  const sessions = await Promise.all([
    runSearch(app, 'mitosis'),
    runSearch(app, 'meiosis'),
  ]);

  expect(sessions.map(getTitles)).toEqual([['[Mitosis]'], ['[Meiosis]']]);
});

test.each(['', ' \t', '\0', '\u0301'])(
  'the termless query %j clears the results',
  async queryText => {
    const session = await runSearch(await launchApp(SEARCH_LIBRARY), 'mitoch');

    await session.setQueryText(queryText);

    expect(session.results).toBeNull();
  },
);

test('a slow search does not replace the results of a newer one', async () => {
  const {store} = await launchApp(describeNotes('Mitosis', 'Meiosis'));
  const session = store.search.createSession();
  const suspension = suspendNextRead();
  const slowSearch = session.setQueryText('mitosis');
  const resumeRead = await suspension;

  await session.setQueryText('meiosis');
  resumeRead();
  await slowSearch;

  expect(getTitles(session)).toEqual(['[Meiosis]']);
});

test('a search counts every match and reads the first 50', async () => {
  const app = await launchApp(describeNumberedNotes(120));

  const {pageCount, pages} = (await runSearch(app, 'text')).results;

  expect(pageCount).toBe(120);
  expect(pages).toHaveLength(50);
});

test('overlapping calls of loadMoreResults append each result once', async () => {
  const library = describeNumberedNotes(120);
  const session = await runSearch(await launchApp(library), 'text');

  await Promise.all([session.loadMoreResults(), session.loadMoreResults()]);
  await session.loadMoreResults();

  expect(getTitles(session)).toEqual(
    library.categories[0].books[0].pages.map(page => page.title),
  );
});

test('a slow batch is not appended to the results of a newer query', async () => {
  const session = await runSearch(
    await launchApp(describeNumberedNotes(60)),
    'text',
  );
  const suspension = suspendNextRead();
  const slowBatch = session.loadMoreResults();
  const resumeRead = await suspension;

  await session.setQueryText('60');
  resumeRead();
  await slowBatch;

  expect(getTitles(session)).toEqual(['Note [60]']);
});

test('refreshResults keeps the number of results read', async () => {
  const session = await runSearch(
    await launchApp(describeNumberedNotes(120)),
    'text',
  );
  await session.loadMoreResults();

  await session.refreshResults();

  expect(session.results.pages).toHaveLength(100);
});

test('a failed query sets error', async () => {
  const app = await launchApp(SEARCH_LIBRARY);
  jest
    .spyOn(app.services.database, 'execute')
    .mockRejectedValue(new Error('disk I/O error'));

  const session = await runSearch(app, 'mitoch');

  expect(session.error.message).toBe('disk I/O error');
});

test('a snippet of a 1 MB note reads under 1 kB from the database', async () => {
  const html = `${'It’s café text. '.repeat(55000)}target`;
  const app = await launchApp(describePages([{html}]));
  await app.store.search.indexStalePages();
  const execute = jest.spyOn(app.services.database, 'execute');

  const session = await runSearch(app, 'target');

  const queryResults = await Promise.all(
    execute.mock.results.map(result => result.value),
  );
  expect(getSnippets(session)).toEqual([
    '…It’s café text. It’s café text. [target]',
  ]);
  expect(JSON.stringify(queryResults).length).toBeLessThan(1000);
});
