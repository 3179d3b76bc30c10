import {types} from 'mobx-state-tree';
import {
  dequeueBook,
  enqueueBook,
  reorderQueuedBook,
} from '../database/revision_queue_repository';
import {moveRow} from '../utils/arrays';
import {sumNumbers} from '../utils/numbers';
import {getStores} from './operations';

/** Returns `books` with the queue columns set from the order of `queuedBooks`. */
function applyQueueOrder(books, queuedBooks) {
  const indexesById = new Map(
    queuedBooks.map((book, index) => [book.id, index]),
  );
  return books.map(book => ({
    ...book,
    inRevisionQueue: indexesById.has(book.id),
    revisionIndex: indexesById.get(book.id) ?? null,
  }));
}

/** The starred books. Their rows belong to the Library store. */
const RevisionQueue = types
  .model('RevisionQueue')
  .views(self => ({
    get books() {
      return getStores(self)
        .library.books.filter(book => book.inRevisionQueue)
        .sort((left, right) => left.revisionIndex - right.revisionIndex);
    },

    get pageCount() {
      return sumNumbers(self.books.map(book => book.pageCount));
    },
  }))
  .actions(self => {
    function commitQueue(queuedBooks, runStatements) {
      const {library} = getStores(self);
      return library.commitChange(runStatements, {
        books: applyQueueOrder(library.books, queuedBooks),
      });
    }

    return {
      addBook(bookId) {
        return commitQueue([...self.books, {id: bookId}], transaction =>
          enqueueBook(transaction, bookId),
        );
      },

      removeBook(bookId) {
        return commitQueue(
          self.books.filter(book => book.id !== bookId),
          transaction => dequeueBook(transaction, bookId),
        );
      },

      toggleBook(bookId) {
        const isQueued = self.books.some(book => book.id === bookId);
        return isQueued ? self.removeBook(bookId) : self.addBook(bookId);
      },

      reorderBook(bookId, toIndex) {
        return commitQueue(moveRow(self.books, bookId, toIndex), transaction =>
          reorderQueuedBook(transaction, bookId, toIndex),
        );
      },
    };
  });

export default RevisionQueue;
