import {AppError} from '../utils/app_error';
import {COLLECTIONS} from './backup_collections';
import {compactRevisionQueue} from './revision_queue_repository';
import {clearSearchIndex} from './search_index';

// SQLite binds at most 32,766 parameters in one statement.
const MAX_ROWS_PER_INSERT = 500;

const PAGE_TYPES_BY_TABLE = {
  note_contents: 'note',
  voice_clips: 'voice',
  checklist_items: 'checklist',
};

const PARENT_COLUMNS_BY_TABLE = {
  categories: null,
  books: 'categoryId',
  pages: 'bookId',
  voice_clips: 'pageId',
  checklist_items: 'pageId',
  attachments: 'pageId',
};

/**
 * Deletes every row, lists the current media directory for deletion, and makes
 * `mediaGenerationId` current. Foreign keys are deferred until the commit, so
 * the new collections can arrive in any order.
 */
export async function resetLibrary(transaction, mediaGenerationId) {
  await transaction.execute('PRAGMA defer_foreign_keys = ON');
  await clearSearchIndex(transaction);
  for (const {table} of Object.values(COLLECTIONS).reverse()) {
    await transaction.execute(`DELETE FROM ${table}`);
  }
  // One recursive removal replaces the files that the delete triggers listed.
  await transaction.execute(
    `DELETE FROM pending_deletions
     WHERE path GLOB (SELECT mediaGenerationId || '/*' FROM media_generation)`,
  );
  await transaction.execute(
    `INSERT INTO pending_deletions (path, isReserved)
     SELECT mediaGenerationId, 0 FROM media_generation`,
  );
  await transaction.execute(
    'UPDATE media_generation SET mediaGenerationId = ?',
    [mediaGenerationId],
  );
}

function insertBatch(transaction, {table, columns}, entities) {
  const parameters = [];
  for (const entity of entities) {
    for (const column of columns) {
      const value = entity[column];
      parameters.push(Array.isArray(value) ? JSON.stringify(value) : value);
    }
  }
  const rowSql = `(${columns.map(() => '?').join(', ')})`;
  return transaction.execute(
    `INSERT INTO ${table} (${columns.join(', ')})
     VALUES ${entities.map(() => rowSql).join(', ')}`,
    parameters,
  );
}

function translateConstraintError(error) {
  if (error.message.includes('UNIQUE constraint failed')) {
    return new AppError('BACKUP_DUPLICATE_ENTITY', error.message);
  }
  if (error.message.includes('CHECK constraint failed')) {
    return new AppError('BACKUP_INVALID_DATA', error.message);
  }
  return error;
}

export async function insertEntities(transaction, collection, entities) {
  try {
    for (let start = 0; start < entities.length; start += MAX_ROWS_PER_INSERT) {
      const batch = entities.slice(start, start + MAX_ROWS_PER_INSERT);
      await insertBatch(transaction, COLLECTIONS[collection], batch);
    }
  } catch (error) {
    throw translateConstraintError(error);
  }
}

async function assertNoRows(transaction, sql, errorCode, description) {
  const [row] = await transaction.execute(`${sql} LIMIT 1`);
  if (row !== undefined) {
    throw new AppError(errorCode, `${description}: ${JSON.stringify(row)}`);
  }
}

/** Checks the rules that span tables. Call after the last insertion. */
export async function assertReferences(transaction) {
  await assertNoRows(
    transaction,
    'SELECT * FROM pragma_foreign_key_check',
    'BACKUP_DANGLING_REFERENCE',
    'foreign key has no parent row',
  );
  for (const [table, pageType] of Object.entries(PAGE_TYPES_BY_TABLE)) {
    await assertNoRows(
      transaction,
      `SELECT pageId, type FROM ${table} JOIN pages ON pages.id = pageId
       WHERE type <> '${pageType}'`,
      'BACKUP_DANGLING_REFERENCE',
      `${table} row is on a page of another type`,
    );
  }
  await assertNoRows(
    transaction,
    'SELECT filePath FROM voice_clips JOIN attachments USING (filePath)',
    'BACKUP_DUPLICATE_ENTITY',
    'a clip and an attachment share a file',
  );
}

/**
 * Establishes the invariants that a backup from another tool can lack without
 * being ambiguous: contiguous indexes, and a content row for each note page.
 */
export async function normalizeLibrary(transaction) {
  for (const [table, parentColumn] of Object.entries(PARENT_COLUMNS_BY_TABLE)) {
    const partition = parentColumn ? `PARTITION BY ${parentColumn}` : '';
    await transaction.execute(
      `UPDATE ${table} SET sortIndex = ordered.newIndex
       FROM (
         SELECT rowid AS sourceRowId, sortIndex AS oldIndex,
           row_number() OVER (${partition} ORDER BY sortIndex, rowid) - 1 AS newIndex
         FROM ${table}) AS ordered
       WHERE ${table}.rowid = sourceRowId AND oldIndex <> newIndex`,
    );
  }
  await compactRevisionQueue(transaction);
  await transaction.execute(
    `INSERT INTO note_contents (pageId)
     SELECT id FROM pages
     WHERE type = 'note' AND id NOT IN (SELECT pageId FROM note_contents)`,
  );
}
