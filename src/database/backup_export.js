import {
  ARRAY_COLUMNS,
  BOOLEAN_COLUMNS,
  COLLECTIONS,
} from './backup_collections';

const BATCH_BYTES = 512 * 1024;
const FIELD_PUNCTUATION = '"":"",';

function getJsonValueSql(column) {
  if (BOOLEAN_COLUMNS.includes(column)) {
    return `json(iif(${column}, 'true', 'false'))`;
  }
  return ARRAY_COLUMNS.includes(column) ? `json(${column})` : column;
}

/** Returns the SQL expression for the current row as an element of data.json. */
export function getJsonObjectSql(columns) {
  const fields = columns.map(
    column => `'${column}', ${getJsonValueSql(column)}`,
  );
  return `json_object(${fields.join(', ')})`;
}

// octet_length reads the record header only, never the text itself.
function getFieldSizeSql(column) {
  return `${column.length + FIELD_PUNCTUATION.length} + coalesce(octet_length(${column}), 0)`;
}

/** Resolves with the `counts` of a manifest. */
export async function countEntities(database) {
  const [counts] = await database.execute(
    `SELECT
       (SELECT count(*) FROM categories) AS categories,
       (SELECT count(*) FROM books) AS books,
       (SELECT count(*) FROM pages) AS pages,
       (SELECT count(*) FROM attachments) AS attachments,
       (SELECT count(*) FROM voice_clips) AS clips,
       (SELECT count(*) FROM reminders) AS reminders`,
  );
  return counts;
}

export async function readMediaGenerationId(transaction) {
  const [{mediaGenerationId}] = await transaction.execute(
    'SELECT mediaGenerationId FROM media_generation',
  );
  return mediaGenerationId;
}

/** Resolves with the `filePath` of every clip and file attachment. */
export async function listReferencedFiles(transaction) {
  const [{filePaths}] = await transaction.execute(
    `SELECT json_group_array(filePath) AS filePaths FROM (
       SELECT filePath FROM voice_clips
       UNION ALL SELECT filePath FROM attachments WHERE filePath IS NOT NULL)`,
  );
  return JSON.parse(filePaths);
}

/**
 * Divides every collection into `{collection, firstRowId, lastRowId, sizeBytes}`
 * by size, since a row can hold 100 bytes or 2 MB. `sizeBytes` ignores JSON escapes.
 */
export async function planBatches(transaction) {
  const batches = [];
  for (const [collection, {table, columns}] of Object.entries(COLLECTIONS)) {
    const ranges = await transaction.execute(
      `WITH
         sizes AS (
           SELECT rowid AS id, ${columns.map(getFieldSizeSql).join(' + ')} AS rowBytes
           FROM ${table}),
         offsets AS (
           SELECT *, sum(rowBytes) OVER (ORDER BY id) AS endOffset FROM sizes)
       SELECT min(id) AS firstRowId, max(id) AS lastRowId, sum(rowBytes) AS sizeBytes
       FROM offsets GROUP BY endOffset / ${BATCH_BYTES} ORDER BY firstRowId`,
    );
    batches.push(...ranges.map(range => ({collection, ...range})));
  }
  return batches;
}

/** Resolves with the batch's rows as comma-separated JSON objects, one on each line. */
export async function readBatchJson(
  transaction,
  {collection, firstRowId, lastRowId},
) {
  const {table, columns} = COLLECTIONS[collection];
  const [{json}] = await transaction.execute(
    `SELECT group_concat(${getJsonObjectSql(columns)}, ?) AS json
     FROM ${table} WHERE rowid BETWEEN ? AND ?`,
    [',\n', firstRowId, lastRowId],
  );
  return json;
}
