// `table` and the keys of `row` and `changes` are identifiers written in the
// repositories. Values are always bound as parameters.

export function insertRow(transaction, table, row) {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  return transaction.execute(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`,
    Object.values(row),
  );
}

export function updateRow(transaction, table, id, changes) {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  return transaction.execute(
    `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(changes), id],
  );
}
