import {normalizeSearchText} from '../utils/search_normalization';

// A batch holds the database for its whole transaction. It ends with the page
// that reaches either limit.
export const MAX_BATCH_PAGE_COUNT = 200;
export const MAX_BATCH_BYTES = 256 * 1024;

/** SQL expression for the searched text of the current `pages` row, without its title. */
export const PAGE_BODY = `concat_ws(char(10),
  (SELECT plainText FROM note_contents WHERE pageId = pages.id),
  (SELECT group_concat(text, char(10) ORDER BY sortIndex)
   FROM checklist_items WHERE pageId = pages.id),
  (SELECT group_concat(concat_ws(' ', title, url), char(10) ORDER BY sortIndex)
   FROM attachments WHERE pageId = pages.id))`;

export async function hasStaleDocuments(database) {
  const rows = await database.execute(
    'SELECT id FROM search_documents WHERE isStale = 1 LIMIT 1',
  );
  return rows.length > 0;
}

/** octet_length reads a row's header only, so this loads no text. */
async function listBatchDocumentIds(transaction) {
  const rows = await transaction.execute(
    `SELECT id,
       (SELECT total(octet_length(plainText)) FROM note_contents
        WHERE pageId = search_documents.pageId) +
       (SELECT total(octet_length(text)) FROM checklist_items
        WHERE pageId = search_documents.pageId) AS byteCount
     FROM search_documents WHERE isStale = 1 ORDER BY id LIMIT ?`,
    [MAX_BATCH_PAGE_COUNT],
  );
  const documentIds = [];
  let batchByteCount = 0;
  for (const {id, byteCount} of rows) {
    documentIds.push(id);
    batchByteCount += byteCount;
    if (batchByteCount >= MAX_BATCH_BYTES) {
      break;
    }
  }
  return documentIds;
}

/** Resolves with the original `{id, title, body}` of each document whose page exists. */
export async function readDocumentSources(database, documentIds) {
  // JSON escapes NUL, at which the driver would truncate a text column.
  const [{sources}] = await database.execute(
    `SELECT json_group_array(json_object(
       'id', search_documents.id,
       'title', coalesce(pages.title, ''),
       'body', ${PAGE_BODY})) AS sources
     FROM json_each(?) AS requested
     CROSS JOIN search_documents ON search_documents.id = requested.value
     CROSS JOIN pages ON pages.id = search_documents.pageId`,
    [JSON.stringify(documentIds)],
  );
  return JSON.parse(sources);
}

async function writeDocuments(transaction, sources) {
  const documents = [];
  const bodiesById = {};
  for (const {id, title, body} of sources) {
    bodiesById[id] = normalizeSearchText(body);
    documents.push({
      id,
      title: normalizeSearchText(title),
      lengthDifference: Math.abs(bodiesById[id].length - body.length),
    });
  }
  await transaction.execute(
    `UPDATE search_documents
     SET isStale = 0, normalizedTitle = value ->> 'title',
       pageUpdatedAt = (SELECT updatedAt FROM pages WHERE pages.id = pageId),
       lengthDifference = value ->> 'lengthDifference'
     FROM json_each(?) WHERE search_documents.id = value ->> 'id'`,
    [JSON.stringify(documents)],
  );
  await transaction.execute(
    `REPLACE INTO search_bodies (documentId, normalizedBody)
     SELECT key, value FROM json_each(?)`,
    [JSON.stringify(bodiesById)],
  );
  // FTS5 writes a new segment whenever a rowid is lower than the previous one.
  await transaction.execute(
    `REPLACE INTO search_trigrams (rowid, normalizedText)
     SELECT id, normalizedTitle || char(10) || normalizedBody
     FROM search_documents JOIN search_bodies ON documentId = id
     WHERE id IN (SELECT value FROM json_each(?)) ORDER BY id`,
    [JSON.stringify(sources.map(source => source.id))],
  );
}

async function deleteDocuments(transaction, documentIds) {
  for (const table of [
    'search_trigrams',
    'search_bodies',
    'search_documents',
  ]) {
    await transaction.execute(
      `DELETE FROM ${table} WHERE rowid IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(documentIds)],
    );
  }
}

/** Indexes one batch of stale pages, and removes the documents of deleted ones. */
export async function indexStaleBatch(transaction) {
  const documentIds = await listBatchDocumentIds(transaction);
  const sources = await readDocumentSources(transaction, documentIds);
  await writeDocuments(transaction, sources);
  if (sources.length < documentIds.length) {
    const existingIds = new Set(sources.map(source => source.id));
    await deleteDocuments(
      transaction,
      documentIds.filter(id => !existingIds.has(id)),
    );
  }
}

/** Call before deleting every page. Each page inserted afterwards is stale. */
export async function clearSearchIndex(transaction) {
  await transaction.execute(
    "INSERT INTO search_trigrams (search_trigrams) VALUES ('delete-all')",
  );
  await transaction.execute('DELETE FROM search_bodies');
  await transaction.execute('DELETE FROM search_documents');
}
