import {getTimestamp} from '../utils/timestamps';
import {compactRevisionQueue} from './revision_queue_repository';
import {updateRow} from './rows';
import {
  appendSibling,
  defineSiblings,
  deleteSibling,
  moveSibling,
} from './sibling_order';

const CATEGORIES = defineSiblings({table: 'categories'});

export function listCategories(database) {
  return database.execute('SELECT id, name FROM categories ORDER BY sortIndex');
}

export function insertCategory(transaction, {id, name}) {
  const createdAt = getTimestamp();
  return appendSibling(transaction, CATEGORIES, {
    id,
    name,
    createdAt,
    updatedAt: createdAt,
  });
}

export function renameCategory(transaction, categoryId, name) {
  return updateRow(transaction, 'categories', categoryId, {
    name,
    updatedAt: getTimestamp(),
  });
}

export function reorderCategory(transaction, categoryId, toIndex) {
  return moveSibling(transaction, CATEGORIES, categoryId, toIndex);
}

export async function deleteCategory(transaction, categoryId) {
  await deleteSibling(transaction, CATEGORIES, categoryId);
  await compactRevisionQueue(transaction);
}
