import {flow, getEnv, types} from 'mobx-state-tree';
import HighlightMask from './models/HighlightMask';
import OpenBook from './models/OpenBook';
import {getStores} from './operations';

const Reader = types
  .model('Reader', {highlightMask: types.optional(HighlightMask, {})})
  .volatile(() => ({
    /** The OpenBook of the reader and its Page List, or null. */
    book: null,
  }))
  .actions(self => ({
    /** Opens at `pageId`, or else at the page last read. */
    openBook: flow(function* (bookId, pageId) {
      const {library, settings} = getStores(self);
      if (self.book?.id !== bookId) {
        self.closeBook(self.book?.id);
        const currentIndex = library.getBook(bookId)?.lastPageIndex ?? 0;
        self.book = OpenBook.create({id: bookId, currentIndex}, getEnv(self));
      }
      yield Promise.all([
        self.book.loadPages(pageId),
        settings.updateReadingPosition({lastReadBookId: bookId}),
      ]);
    }),

    /** Does nothing if another book has been opened since `bookId`. */
    closeBook: flow(function* (bookId) {
      const {book} = self;
      if (book !== null && book.id === bookId) {
        self.book = null;
        self.highlightMask.setEnabled(false);
        getStores(self).library.patchBook(book.id, {
          lastPageIndex: book.currentIndex,
        });
        yield book.leavePage();
      }
    }),
  }));

export default Reader;
