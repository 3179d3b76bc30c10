import {getTimestamp} from '../utils/timestamps';
import {compactRevisionQueue} from './revision_queue_repository';
import {updateRow} from './rows';
import {
  appendSibling,
  countSiblings,
  defineSiblings,
  deleteSibling,
  moveSibling,
  rewriteSiblingOrder,
} from './sibling_order';

function getBookSiblings(categoryId) {
  return defineSiblings({
    table: 'books',
    parentColumn: 'categoryId',
    parentId: categoryId,
  });
}

/** Resolves with null, which matches no siblings, when the book is deleted. */
async function readCategoryId(transaction, bookId) {
  const [book] = await transaction.execute(
    'SELECT categoryId FROM books WHERE id = ?',
    [bookId],
  );
  return book?.categoryId ?? null;
}

/** sortIndex is contiguous, so pageCount costs one index lookup for a book of any size. */
export async function listBooks(database) {
  const rows = await database.execute(
    `SELECT id, categoryId, name, color, revisionIndex, lastPageIndex,
       (SELECT coalesce(max(sortIndex) + 1, 0) FROM pages WHERE bookId = books.id)
         AS pageCount
     FROM books ORDER BY categoryId, sortIndex`,
  );
  return rows.map(row => ({
    ...row,
    inRevisionQueue: row.revisionIndex !== null,
  }));
}

export function insertBook(transaction, {id, categoryId, name, color}) {
  const createdAt = getTimestamp();
  return appendSibling(transaction, getBookSiblings(categoryId), {
    id,
    categoryId,
    name,
    color,
    createdAt,
    updatedAt: createdAt,
  });
}

export function updateBook(transaction, bookId, {name, color}) {
  return updateRow(transaction, 'books', bookId, {
    name,
    color,
    updatedAt: getTimestamp(),
  });
}

export function updateLastPageIndex(transaction, bookId, lastPageIndex) {
  return updateRow(transaction, 'books', bookId, {lastPageIndex});
}

export async function reorderBook(transaction, bookId, toIndex) {
  const categoryId = await readCategoryId(transaction, bookId);
  await moveSibling(transaction, getBookSiblings(categoryId), bookId, toIndex);
}

/** Appends the book to `categoryId`, unless it is already in that category. */
export async function moveBook(transaction, bookId, categoryId) {
  const sourceCategoryId = await readCategoryId(transaction, bookId);
  if (sourceCategoryId === categoryId) {
    return;
  }
  await updateRow(transaction, 'books', bookId, {
    categoryId,
    sortIndex: await countSiblings(transaction, getBookSiblings(categoryId)),
    updatedAt: getTimestamp(),
  });
  await rewriteSiblingOrder(transaction, getBookSiblings(sourceCategoryId));
}

export async function deleteBook(transaction, bookId) {
  const categoryId = await readCategoryId(transaction, bookId);
  await deleteSibling(transaction, getBookSiblings(categoryId), bookId);
  await compactRevisionQueue(transaction);
}
