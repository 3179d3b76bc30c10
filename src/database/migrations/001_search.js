function createStaleTrigger(name, event, pageIds) {
  return `CREATE TRIGGER ${name} AFTER ${event}
    BEGIN
      UPDATE search_documents SET isStale = 1
      WHERE pageId IN (${pageIds}) AND isStale = 0;
    END`;
}

function createContentTriggers(table, searchedColumns) {
  const columns = ['pageId', ...searchedColumns];
  const hasChanged = columns
    .map(column => `OLD.${column} IS NOT NEW.${column}`)
    .join(' OR ');
  return [
    createStaleTrigger(
      `${table}_search_insertion`,
      `INSERT ON ${table}`,
      'NEW.pageId',
    ),
    createStaleTrigger(
      `${table}_search_update`,
      `UPDATE OF ${columns.join(', ')} ON ${table} WHEN ${hasChanged}`,
      'OLD.pageId, NEW.pageId',
    ),
    createStaleTrigger(
      `${table}_search_deletion`,
      `DELETE ON ${table}`,
      'OLD.pageId',
    ),
  ];
}

export const SEARCH_SCHEMA = [
  // One row for each page. id is explicit because VACUUM renumbers implicit
  // rowids. pageId is not a foreign key: a deleted page's row is only marked
  // stale, so deleting a large book does not wait for the index.
  // pageUpdatedAt is copied at indexing, so that ranking needs no join.
  // lengthDifference is how much normalization changed the length of the body.
  `CREATE TABLE search_documents (
    id INTEGER PRIMARY KEY,
    pageId TEXT NOT NULL UNIQUE,
    isStale INTEGER NOT NULL DEFAULT 1 CHECK (isStale IN (0, 1)),
    normalizedTitle TEXT NOT NULL DEFAULT '',
    pageUpdatedAt TEXT NOT NULL DEFAULT '',
    lengthDifference INTEGER NOT NULL DEFAULT 0 CHECK (lengthDifference >= 0)
  ) STRICT`,
  'CREATE INDEX stale_search_documents ON search_documents (id) WHERE isStale = 1',

  // A separate table, so that ranking and marking a page stale touch no body.
  `CREATE TABLE search_bodies (
    documentId INTEGER PRIMARY KEY,
    normalizedBody TEXT NOT NULL
  ) STRICT`,

  // rowid is search_documents.id. The text is normalized before it is tokenized.
  `CREATE VIRTUAL TABLE search_trigrams USING fts5 (
    normalizedText,
    content = '',
    contentless_delete = 1,
    tokenize = 'trigram case_sensitive 1'
  )`,

  `CREATE TRIGGER pages_search_insertion AFTER INSERT ON pages
    BEGIN
      INSERT INTO search_documents (pageId) VALUES (NEW.id)
      ON CONFLICT (pageId) DO UPDATE SET isStale = 1;
    END`,
  createStaleTrigger(
    'pages_search_update',
    'UPDATE OF title ON pages',
    'NEW.id',
  ),
  createStaleTrigger('pages_search_deletion', 'DELETE ON pages', 'OLD.id'),
  ...createContentTriggers('note_contents', ['plainText']),
  ...createContentTriggers('checklist_items', ['text']),
  ...createContentTriggers('attachments', ['title', 'url']),
];
