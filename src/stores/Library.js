import {flow, getEnv, types} from 'mobx-state-tree';
import * as bookRepository from '../database/book_repository';
import * as categoryRepository from '../database/category_repository';
import {BOOK_COLORS} from '../theme/colors';
import {moveRow, patchRow} from '../utils/arrays';
import {createId} from '../utils/ids';
import {parseName} from '../utils/names';
import {commitTransaction, getStores, runOperation} from './operations';

/** Categories and books as frozen rows, in display order. */
const Library = types
  .model('Library', {
    categories: types.frozen([]),
    books: types.frozen([]),
  })
  .views(self => ({
    get isEmpty() {
      return self.categories.length === 0;
    },

    get nextBookColor() {
      return BOOK_COLORS[self.books.length % BOOK_COLORS.length].hex;
    },

    /** The book for the "Continue" row, or undefined. */
    get lastReadBook() {
      const book = self.getBook(getStores(self).settings.lastReadBookId);
      return book?.pageCount > 0 ? book : undefined;
    },

    getCategory(categoryId) {
      return self.categories.find(category => category.id === categoryId);
    },

    getBook(bookId) {
      return self.books.find(book => book.id === bookId);
    },

    getCategoryBooks(categoryId) {
      return self.books.filter(book => book.categoryId === categoryId);
    },

    isCategoryCollapsed(categoryId) {
      return getStores(self).settings.collapsedCategoryIds.includes(categoryId);
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);
    let pendingChangeCount = 0;

    return {
      loadLibrary: flow(function* () {
        const [categories, books] = yield Promise.all([
          categoryRepository.listCategories(database),
          bookRepository.listBooks(database),
        ]);
        // These rows predate a pending change, which reloads when it ends.
        if (pendingChangeCount === 0) {
          self.categories = categories;
          self.books = books;
        }
      }),

      /**
       * Shows `optimisticState` at once, commits, then reloads the rows, which
       * reverts a failed change. Resolves with whether the change was stored.
       */
      commitChange: flow(function* (runStatements, optimisticState) {
        Object.assign(self, optimisticState);
        pendingChangeCount += 1;
        const isCommitted = yield commitTransaction(self, runStatements);
        pendingChangeCount -= 1;
        yield runOperation(self, self.loadLibrary);
        return isCommitted;
      }),

      /** Mirrors columns that another store has written. */
      patchBook(bookId, changes) {
        self.books = patchRow(self.books, bookId, changes);
      },
    };
  })
  .actions(self => {
    async function commitInsertion(insertEntity) {
      const id = createId();
      const isCommitted = await self.commitChange(transaction =>
        insertEntity(transaction, id),
      );
      return isCommitted ? id : null;
    }

    async function commitDeletion(runStatements) {
      const isCommitted = await self.commitChange(runStatements);
      await getStores(self).cleanUpAfterDeletion();
      // The cascade has cleared bookId on the reminders of deleted books.
      await getStores(self).reminders.rescheduleReminders();
      return isCommitted;
    }

    return {
      /** Resolves with the new id, or null after a failure. */
      createCategory(name) {
        return commitInsertion((transaction, id) =>
          categoryRepository.insertCategory(transaction, {
            id,
            name: parseName(name),
          }),
        );
      },

      renameCategory(categoryId, name) {
        return self.commitChange(transaction =>
          categoryRepository.renameCategory(
            transaction,
            categoryId,
            parseName(name),
          ),
        );
      },

      reorderCategory(categoryId, toIndex) {
        return self.commitChange(
          transaction =>
            categoryRepository.reorderCategory(
              transaction,
              categoryId,
              toIndex,
            ),
          {categories: moveRow(self.categories, categoryId, toIndex)},
        );
      },

      deleteCategory(categoryId) {
        return commitDeletion(transaction =>
          categoryRepository.deleteCategory(transaction, categoryId),
        );
      },

      setCategoryCollapsed(categoryId, isCollapsed) {
        const collapsedCategoryIds = self.categories
          .map(category => category.id)
          .filter(id =>
            id === categoryId ? isCollapsed : self.isCategoryCollapsed(id),
          );
        return getStores(self).settings.updateSettings({collapsedCategoryIds});
      },

      /** Resolves with the new id, or null after a failure. */
      createBook({categoryId, name, color = self.nextBookColor}) {
        return commitInsertion((transaction, id) =>
          bookRepository.insertBook(transaction, {
            id,
            categoryId,
            name: parseName(name),
            color,
          }),
        );
      },

      updateBook(bookId, {categoryId, name, color}) {
        return self.commitChange(async transaction => {
          await bookRepository.updateBook(transaction, bookId, {
            name: parseName(name),
            color,
          });
          await bookRepository.moveBook(transaction, bookId, categoryId);
        });
      },

      /** `toIndex` is an index within the book's category. */
      reorderBook(bookId, toIndex) {
        const {categoryId} = self.getBook(bookId);
        const otherBooks = self.books.filter(
          book => book.categoryId !== categoryId,
        );
        const siblings = moveRow(
          self.getCategoryBooks(categoryId),
          bookId,
          toIndex,
        );
        return self.commitChange(
          transaction =>
            bookRepository.reorderBook(transaction, bookId, toIndex),
          {books: [...otherBooks, ...siblings]},
        );
      },

      moveBook(bookId, categoryId) {
        const otherBooks = self.books.filter(book => book.id !== bookId);
        return self.commitChange(
          transaction =>
            bookRepository.moveBook(transaction, bookId, categoryId),
          {books: [...otherBooks, {...self.getBook(bookId), categoryId}]},
        );
      },

      deleteBook(bookId) {
        return commitDeletion(transaction =>
          bookRepository.deleteBook(transaction, bookId),
        );
      },
    };
  });

export default Library;
