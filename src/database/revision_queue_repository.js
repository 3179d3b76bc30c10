import {getTimestamp} from '../utils/timestamps';
import {updateRow} from './rows';
import {
  countSiblings,
  defineSiblings,
  moveSibling,
  rewriteSiblingOrder,
} from './sibling_order';

const QUEUED_BOOKS = defineSiblings({
  table: 'books',
  parentColumn: 'inRevisionQueue',
  parentId: 1,
  indexColumn: 'revisionIndex',
});

export function compactRevisionQueue(transaction) {
  return rewriteSiblingOrder(transaction, QUEUED_BOOKS);
}

export async function enqueueBook(transaction, bookId) {
  const revisionIndex = await countSiblings(transaction, QUEUED_BOOKS);
  await transaction.execute(
    `UPDATE books SET inRevisionQueue = 1, revisionIndex = ?, updatedAt = ?
     WHERE id = ? AND inRevisionQueue = 0`,
    [revisionIndex, getTimestamp(), bookId],
  );
}

export async function dequeueBook(transaction, bookId) {
  await updateRow(transaction, 'books', bookId, {
    inRevisionQueue: 0,
    revisionIndex: null,
    updatedAt: getTimestamp(),
  });
  await compactRevisionQueue(transaction);
}

export function reorderQueuedBook(transaction, bookId, toIndex) {
  return moveSibling(transaction, QUEUED_BOOKS, bookId, toIndex);
}
