import {getTimestamp} from '../utils/timestamps';
import {updateRow} from './rows';
import {
  appendSibling,
  defineSiblings,
  deleteSibling,
  moveSibling,
} from './sibling_order';

function getAttachmentSiblings(pageId) {
  return defineSiblings({
    table: 'attachments',
    parentColumn: 'pageId',
    parentId: pageId,
  });
}

export function listAttachments(database, pageId) {
  return database.execute(
    `SELECT id, kind, url, title, filePath, mimeType, sizeBytes, createdAt
     FROM attachments WHERE pageId = ? ORDER BY sortIndex`,
    [pageId],
  );
}

/** `columns` has `id`, `kind` and `title`, with `url` for a link or the file's columns. */
export function insertAttachment(transaction, pageId, columns) {
  return appendSibling(transaction, getAttachmentSiblings(pageId), {
    pageId,
    createdAt: getTimestamp(),
    ...columns,
  });
}

export function updateAttachment(transaction, attachmentId, changes) {
  return updateRow(transaction, 'attachments', attachmentId, changes);
}

export function moveAttachment(transaction, pageId, attachmentId, toIndex) {
  const siblings = getAttachmentSiblings(pageId);
  return moveSibling(transaction, siblings, attachmentId, toIndex);
}

export function deleteAttachment(transaction, pageId, attachmentId) {
  const siblings = getAttachmentSiblings(pageId);
  return deleteSibling(transaction, siblings, attachmentId);
}
