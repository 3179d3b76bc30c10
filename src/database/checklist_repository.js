import {updateRow} from './rows';
import {defineSiblings, rewriteSiblingOrder} from './sibling_order';

// Parameter 1 is the page id, and parameter 2 is the JSON array of its items.
const WITH_ITEMS = `WITH items AS (
  SELECT value ->> 'id' AS id, value ->> 'text' AS text,
    value ->> 'done' AS done, key AS sortIndex
  FROM json_each(?2)
)`;

const REPLACEMENT_STATEMENTS = [
  `${WITH_ITEMS} DELETE FROM checklist_items
   WHERE pageId = ?1 AND id NOT IN (SELECT id FROM items)`,

  `${WITH_ITEMS} UPDATE checklist_items AS stored
   SET text = items.text, done = items.done
   FROM items
   WHERE stored.id = items.id AND stored.pageId = ?1
     AND (stored.text <> items.text OR stored.done <> items.done)`,

  `${WITH_ITEMS} INSERT INTO checklist_items (id, pageId, text, done, sortIndex)
   SELECT id, ?1, text, done, sortIndex FROM items
   WHERE id NOT IN (SELECT id FROM checklist_items)
     AND EXISTS (SELECT 1 FROM pages WHERE id = ?1)`,
];

export async function listChecklistItems(database, pageId) {
  const rows = await database.execute(
    'SELECT id, text, done FROM checklist_items WHERE pageId = ? ORDER BY sortIndex',
    [pageId],
  );
  return rows.map(row => ({...row, done: row.done === 1}));
}

export function updateChecklistItem(transaction, {id, text, done}) {
  return updateRow(transaction, 'checklist_items', id, {text, done});
}

/**
 * Makes the page's rows equal to `items`, and writes only the rows that differ.
 * Does nothing when the page is deleted.
 */
export async function replaceChecklistItems(transaction, pageId, items) {
  const parameters = [pageId, JSON.stringify(items)];
  for (const statement of REPLACEMENT_STATEMENTS) {
    await transaction.execute(statement, parameters);
  }
  const siblings = defineSiblings({
    table: 'checklist_items',
    parentColumn: 'pageId',
    parentId: pageId,
  });
  await rewriteSiblingOrder(transaction, siblings, () => items);
}
