import {getTimestamp} from '../utils/timestamps';
import {insertRow, updateRow} from './rows';
import {
  appendSibling,
  countSiblings,
  defineSiblings,
  deleteSibling,
  moveSibling,
  rewriteSiblingOrder,
} from './sibling_order';

// Enough to fill a thumbnail, and a row's line of detail on a tablet.
const SUMMARY_TEXT_LENGTH = 240;
const SUMMARY_ITEM_COUNT = 7;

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

/** Reads the counts and the start of the content of each page in `pageIds`. */
export async function listPageSummaries(database, pageIds) {
  const rows = await database.execute(
    `SELECT id, type, title,
       coalesce((SELECT substr(ltrim(plainText, char(10, 32)), 1, ${SUMMARY_TEXT_LENGTH})
         FROM note_contents WHERE pageId = pages.id), '') AS excerpt,
       (SELECT json_group_array(
           json_object('text', substr(text, 1, ${SUMMARY_TEXT_LENGTH}), 'done', done)
           ORDER BY sortIndex)
         FROM checklist_items
         WHERE pageId = pages.id AND sortIndex < ${SUMMARY_ITEM_COUNT}) AS firstItems,
       (SELECT count(*) FROM checklist_items WHERE pageId = pages.id) AS itemCount,
       (SELECT count(*) FROM checklist_items WHERE pageId = pages.id AND done) AS doneCount,
       (SELECT count(*) FROM voice_clips
         WHERE pageId = pages.id AND NOT isRecording) AS clipCount,
       (SELECT total(durationMs) FROM voice_clips
         WHERE pageId = pages.id AND NOT isRecording) AS durationMs,
       (SELECT count(*) FROM attachments WHERE pageId = pages.id) AS attachmentCount
     FROM pages WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(pageIds)],
  );
  return rows.map(row => ({...row, firstItems: JSON.parse(row.firstItems)}));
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

export function reorderPage(transaction, bookId, pageId, toIndex) {
  return moveSibling(transaction, getPageSiblings(bookId), pageId, toIndex);
}

/** Appends the page to `targetBookId`. Its content, clips and attachments refer to its id, and so follow. */
export async function movePage(transaction, bookId, pageId, targetBookId) {
  await updateRow(transaction, 'pages', pageId, {
    bookId: targetBookId,
    sortIndex: await countSiblings(transaction, getPageSiblings(targetBookId)),
  });
  await rewriteSiblingOrder(transaction, getPageSiblings(bookId));
}

export function deletePage(transaction, bookId, pageId) {
  return deleteSibling(transaction, getPageSiblings(bookId), pageId);
}
