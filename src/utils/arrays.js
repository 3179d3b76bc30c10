/** Returns a copy of `items` in which the item at `fromIndex` is at `toIndex`. */
export function moveItem(items, fromIndex, toIndex) {
  const result = [...items];
  const [item] = result.splice(fromIndex, 1);
  result.splice(toIndex, 0, item);
  return result;
}

/** Returns a copy of `rows` in which the row with `id` is at `toIndex`. */
export function moveRow(rows, id, toIndex) {
  const fromIndex = rows.findIndex(row => row.id === id);
  return fromIndex === -1 ? rows : moveItem(rows, fromIndex, toIndex);
}

/** Returns a copy of `rows` in which only the row with `id` is a new object. */
export function patchRow(rows, id, changes) {
  return rows.map(row => (row.id === id ? {...row, ...changes} : row));
}
