const PARAMETER_TYPES = ['string', 'number', 'boolean'];

function assertParameters(parameters) {
  parameters.forEach((parameter, index) => {
    if (parameter !== null && !PARAMETER_TYPES.includes(typeof parameter)) {
      throw new TypeError(
        `parameters[${index}] has the unsupported type ${typeof parameter}`,
      );
    }
  });
}

function truncateAtNul(value) {
  return typeof value === 'string' ? value.split('\0', 1)[0] : value;
}

/** Runs `sql` on a sqlite-wasm connection, under the restrictions of nitro-sqlite. */
export function executeStatement(sqlite, connection, sql, parameters = []) {
  assertParameters(parameters);
  const statement = connection.prepare(sql);
  try {
    if (sqlite.capi.sqlite3_sql(statement).trim() !== sql.trim()) {
      throw new Error(`sql holds more than one statement: ${sql}`);
    }
    if (parameters.length > 0) {
      statement.bind(parameters);
    }
    const columnNames =
      statement.columnCount > 0 ? statement.getColumnNames() : [];
    const rows = [];
    while (statement.step()) {
      rows.push(
        Object.fromEntries(
          columnNames.map((name, index) => [
            name,
            truncateAtNul(statement.get(index)),
          ]),
        ),
      );
    }
    return rows;
  } finally {
    statement.finalize();
  }
}
