import {getTimestamp} from '../utils/timestamps';
import {insertRow, updateRow} from './rows';
import {
  appendSibling,
  defineSiblings,
  deleteSibling,
  moveSibling,
} from './sibling_order';

function getPageSiblings(bookId) {
  return defineSiblings({
    table: 'pages',
    parentColumn: 'bookId',
    parentId: bookId,
  });
}

export async function listPageIds(database, bookId) {
  // One JSON value crosses the native boundary much faster than a row a page.
  const [{pageIds}] = await database.execute(
    'SELECT json_group_array(id ORDER BY sortIndex) AS pageIds FROM pages WHERE bookId = ?',
    [bookId],
  );
  return JSON.parse(pageIds);
}

/** Resolves with undefined when the page is deleted. */
export async function readPage(database, pageId) {
  const [page] = await database.execute(
    'SELECT type, title, zoom, updatedAt FROM pages WHERE id = ?',
    [pageId],
  );
  return page;
}

export async function insertPage(transaction, {id, bookId, type, zoom}, index) {
  const siblings = getPageSiblings(bookId);
  const createdAt = getTimestamp();
  await appendSibling(transaction, siblings, {
    id,
    bookId,
    type,
    zoom,
    createdAt,
    updatedAt: createdAt,
  });
  await moveSibling(transaction, siblings, id, index);
  if (type === 'note') {
    await insertRow(transaction, 'note_contents', {pageId: id});
  }
}

/** `changes` holds any of `title`, `zoom` and `updatedAt`. */
export function updatePage(transaction, pageId, changes) {
  return updateRow(transaction, 'pages', pageId, changes);
}

export function deletePage(transaction, bookId, pageId) {
  return deleteSibling(transaction, getPageSiblings(bookId), pageId);
}
