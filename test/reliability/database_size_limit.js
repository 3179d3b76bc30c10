const DEFAULT_MAX_PAGE_COUNT = 1073741823;

/**
 * Makes SQLite itself raise SQLITE_FULL for any write that needs another page.
 * Resolves with a function that removes the limit.
 */
export async function limitDatabaseSize({database}) {
  // SQLite raises a value below the current page count to that count.
  await database.execute('PRAGMA max_page_count = 1');
  return () =>
    database.execute(`PRAGMA max_page_count = ${DEFAULT_MAX_PAGE_COUNT}`);
}

/**
 * `limitDatabaseSize` for transactions of any size. Each one needs more pages
 * just before its COMMIT, which is when a phone appends to the write-ahead log.
 */
export async function limitEveryTransaction(app) {
  const adapter = app.services.database;
  const {execute} = adapter;
  await app.database.execute('CREATE TABLE padding (bytes BLOB)');
  const removeLimit = await limitDatabaseSize(app);
  adapter.execute = async (sql, parameters) => {
    if (sql === 'COMMIT') {
      await execute('INSERT INTO padding VALUES (?)', ['x'.repeat(100000)]);
    }
    return execute(sql, parameters);
  };
  return removeLimit;
}
