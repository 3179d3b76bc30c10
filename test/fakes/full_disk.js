const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE)/i;

/** Adds `setDiskFull(isFull)` to a database adapter. While it is set, every write fails. */
export function addFullDiskControl(adapter) {
  let isDiskFull = false;
  return {
    ...adapter,
    async execute(sql, parameters) {
      if (isDiskFull && WRITE_STATEMENT.test(sql)) {
        throw new Error('database or disk is full');
      }
      return adapter.execute(sql, parameters);
    },
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
  };
}
