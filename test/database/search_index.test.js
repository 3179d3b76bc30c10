import {getDatabase} from '../../src/database/database';
import {
  clearSearchIndex,
  indexStaleBatch,
  MAX_BATCH_BYTES,
  MAX_BATCH_PAGE_COUNT,
} from '../../src/database/search_index';
import {createFakeServices} from '../fakes/services';
import {describePages} from '../fixtures/library_descriptions';
import {seedLibrary} from '../fixtures/library_seeding';

const PAGES = [
  {title: 'Note', html: '<p>mitosis</p>'},
  {title: 'List', items: [{text: 'milk'}]},
  {title: 'Links', attachments: [{kind: 'link', url: 'https://example.org'}]},
];

/** Stores `pages` and indexes one batch. No store runs, so nothing else indexes. */
async function createIndexedDatabase(pages = PAGES) {
  const services = createFakeServices({});
  await seedLibrary(services, describePages(pages));
  const database = getDatabase(services);
  await database.runTransaction(indexStaleBatch);
  return database;
}

async function listStaleTitles(database) {
  const rows = await database.execute(
    `SELECT title FROM search_documents JOIN pages ON pages.id = pageId
     WHERE isStale ORDER BY sortIndex`,
  );
  return rows.map(row => row.title);
}

async function countIndexRows(database) {
  const [counts] = await database.execute(
    `SELECT (SELECT count(*) FROM search_documents) AS documents,
       (SELECT count(*) FROM search_bodies) AS bodies,
       (SELECT count(*) FROM search_trigrams) AS trigrams`,
  );
  return counts;
}

test.each([
  ["UPDATE pages SET title = 'New' WHERE title = 'Note'", ['New']],
  ["UPDATE note_contents SET plainText = 'x' WHERE html <> ''", ['Note']],
  [
    "REPLACE INTO note_contents (pageId) SELECT id FROM pages WHERE title = 'Note'",
    ['Note'],
  ],
  ["REPLACE INTO pages SELECT * FROM pages WHERE title = 'Note'", ['Note']],
  [
    "INSERT INTO checklist_items SELECT 'new', pageId, 'x', 0, 1 FROM checklist_items",
    ['List'],
  ],
  [
    "INSERT INTO checklist_items SELECT * FROM checklist_items WHERE true ON CONFLICT DO UPDATE SET text = 'x'",
    ['List'],
  ],
  ['DELETE FROM checklist_items', ['List']],
  ["UPDATE attachments SET title = 'x'", ['Links']],
  ["UPDATE attachments SET url = 'https://example.com'", ['Links']],
  [
    "UPDATE attachments SET pageId = (SELECT id FROM pages WHERE title = 'Note')",
    ['Note', 'Links'],
  ],
  ['DELETE FROM attachments', ['Links']],
])('%s marks %j stale', async (sql, expectedTitles) => {
  const database = await createIndexedDatabase();

  await database.execute(sql);

  expect(await listStaleTitles(database)).toEqual(expectedTitles);
});

test.each([
  "UPDATE pages SET sortIndex = 2 - sortIndex, zoom = 2, updatedAt = ''",
  'UPDATE checklist_items SET text = text, done = 1, sortIndex = 1',
  'UPDATE attachments SET sortIndex = 1',
])('%s marks no page stale', async sql => {
  const database = await createIndexedDatabase();

  await database.execute(sql);

  expect(await listStaleTitles(database)).toEqual([]);
});

test('indexing removes the documents of pages deleted by cascade', async () => {
  const database = await createIndexedDatabase();
  await database.execute('DELETE FROM categories');

  await database.runTransaction(indexStaleBatch);

  expect(await countIndexRows(database)).toEqual({
    documents: 0,
    bodies: 0,
    trigrams: 0,
  });
});

test('clearSearchIndex empties every search table', async () => {
  const database = await createIndexedDatabase();

  await database.runTransaction(clearSearchIndex);

  expect(await countIndexRows(database)).toEqual({
    documents: 0,
    bodies: 0,
    trigrams: 0,
  });
});

test('a rollback undoes clearSearchIndex', async () => {
  const database = await createIndexedDatabase();

  await expect(
    database.runTransaction(async transaction => {
      await clearSearchIndex(transaction);
      throw new Error('invalid backup');
    }),
  ).rejects.toThrow('invalid backup');

  expect(await countIndexRows(database)).toEqual({
    documents: 3,
    bodies: 3,
    trigrams: 3,
  });
});

test('a batch ends at MAX_BATCH_PAGE_COUNT', async () => {
  const database = await createIndexedDatabase([
    ...Array(MAX_BATCH_PAGE_COUNT).fill({}),
    {title: 'Last'},
  ]);

  expect(await listStaleTitles(database)).toEqual(['Last']);
});

test('a batch ends with the page that exceeds MAX_BATCH_BYTES', async () => {
  const database = await createIndexedDatabase([
    {title: 'Large', html: 'a'.repeat(MAX_BATCH_BYTES + 1)},
    {title: 'Last'},
  ]);

  expect(await listStaleTitles(database)).toEqual(['Last']);
});
