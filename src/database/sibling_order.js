import {moveRow} from '../utils/arrays';
import {insertRow} from './rows';

/**
 * Identifies an ordered list: the rows of `table` whose `parentColumn` equals
 * `parentId`, or the whole table when there is no `parentColumn`.
 */
export function defineSiblings({
  table,
  parentColumn,
  parentId,
  indexColumn = 'sortIndex',
}) {
  return {
    table,
    indexColumn,
    source: parentColumn ? `${table} WHERE ${parentColumn} = ?` : table,
    parameters: parentColumn ? [parentId] : [],
  };
}

export async function countSiblings(transaction, {source, parameters}) {
  const [{rowCount}] = await transaction.execute(
    `SELECT count(*) AS rowCount FROM ${source}`,
    parameters,
  );
  return rowCount;
}

/**
 * Numbers the list contiguously from 0, in the order that `reorderRows` returns.
 * The current order is read inside the transaction, so a stale list on screen
 * cannot drop or duplicate an index.
 */
export async function rewriteSiblingOrder(
  transaction,
  siblings,
  reorderRows = rows => rows,
) {
  const {table, indexColumn, source, parameters} = siblings;
  const rows = await transaction.execute(
    `SELECT id FROM ${source} ORDER BY ${indexColumn}`,
    parameters,
  );
  await transaction.execute(
    `UPDATE ${table} SET ${indexColumn} = ordered.key
     FROM json_each(?) AS ordered
     WHERE ${table}.id = ordered.value AND ${indexColumn} <> ordered.key`,
    [JSON.stringify(reorderRows(rows).map(row => row.id))],
  );
}

export function moveSibling(transaction, siblings, id, toIndex) {
  return rewriteSiblingOrder(transaction, siblings, rows =>
    moveRow(rows, id, toIndex),
  );
}

export async function appendSibling(transaction, siblings, row) {
  const sortIndex = await countSiblings(transaction, siblings);
  await insertRow(transaction, siblings.table, {...row, sortIndex});
}

export async function deleteSibling(transaction, siblings, id) {
  await transaction.execute(`DELETE FROM ${siblings.table} WHERE id = ?`, [id]);
  await rewriteSiblingOrder(transaction, siblings);
}
