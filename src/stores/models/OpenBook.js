import {flow, getEnv, types} from 'mobx-state-tree';
import {updateLastPageIndex} from '../../database/book_repository';
import * as pageRepository from '../../database/page_repository';
import {logError} from '../../utils/app_error';
import {moveItem} from '../../utils/arrays';
import {createId} from '../../utils/ids';
import {clampNumber} from '../../utils/numbers';
import {commitTransaction, getStores, runOperation} from '../operations';
import NoteEditor from './NoteEditor';
import PageList from './PageList';

/** The book in the reader: the order of its pages, and the current page. */
const OpenBook = types
  .model('OpenBook', {
    id: types.string,
    currentIndex: 0,
    editor: types.optional(NoteEditor, {}),
    pageList: types.optional(PageList, {}),
  })
  .volatile(() => ({pageIds: [], currentPage: null, isLoaded: false}))
  .views(self => ({
    /** The book's row in the Library store; undefined once the book is deleted. */
    get row() {
      return getStores(self).library.getBook(self.id);
    },

    get pageCount() {
      return self.pageIds.length;
    },

    get isEmpty() {
      return self.pageCount === 0;
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);
    const {library, openPages, settings} = getStores(self);
    let isAddingPage = false;

    function savePosition() {
      const {id, currentIndex} = self;
      return database
        .runTransaction(transaction =>
          updateLastPageIndex(transaction, id, currentIndex),
        )
        .catch(logError);
    }

    return {
      /** Ends editing, saves, and schedules search indexing. */
      async leavePage() {
        const {autosave, search} = getStores(self);
        self.editor.releaseDocument();
        if (self.currentPage?.type === 'checklist') {
          self.currentPage.checklist.editor.stopEditing();
        }
        await autosave.flushEdits();
        search.scheduleIndexing();
      },

      goToIndex(index) {
        const previousIndex = self.currentIndex;
        self.currentIndex = clampNumber(index, 0, self.pageCount - 1);
        const pageId = self.pageIds[self.currentIndex];
        if (pageId !== self.currentPage?.id) {
          if (self.currentPage !== null) {
            self.leavePage();
          }
          self.currentPage =
            pageId === undefined ? null : openPages.getPage(pageId);
        }
        if (self.currentIndex !== previousIndex) {
          savePosition();
        }
      },

      /** Shows `pageId` if `pageIds` has it, and otherwise keeps the current index. */
      setPageIds(pageIds, pageId = self.currentPage?.id) {
        const index = pageIds.indexOf(pageId);
        self.pageIds = pageIds;
        self.isLoaded = true;
        self.goToIndex(index === -1 ? self.currentIndex : index);
      },

      loadPages(pageId) {
        return runOperation(self, async () => {
          self.setPageIds(
            await pageRepository.listPageIds(database, self.id),
            pageId,
          );
        });
      },

      /** Inserts a page after the current one and shows it. A note or a checklist opens for typing. */
      addPage: flow(function* (type) {
        if (isAddingPage) {
          return false;
        }
        isAddingPage = true;
        const row = {
          id: createId(),
          bookId: self.id,
          type,
          zoom: settings.defaultZoom,
        };
        const index = self.isEmpty ? 0 : self.currentIndex + 1;
        const isCommitted = yield library.commitChange(transaction =>
          pageRepository.insertPage(transaction, row, index),
        );
        if (isCommitted) {
          const page = openPages.getPage(row.id);
          yield page.loadPage();
          yield self.loadPages(row.id);
          if (type === 'note') {
            self.editNote(page);
          } else if (type === 'checklist') {
            page.checklist.editor.appendItem();
          }
        }
        isAddingPage = false;
        return isCommitted;
      }),

      /** Ignores a request for a page that is no longer current, or failed to load. */
      editNote(page, caret) {
        if (page === self.currentPage && page.isLoaded) {
          self.editor.startEditing(page, caret);
        }
      },

      /** Shows the new order at once, on the same page, and reverts it if the write fails. */
      reorderPage: flow(function* (pageId, toIndex) {
        const fromIndex = self.pageIds.indexOf(pageId);
        if (fromIndex === -1) {
          return false;
        }
        const reorderedPageIds = moveItem(self.pageIds, fromIndex, toIndex);
        self.setPageIds(reorderedPageIds);
        const isCommitted = yield commitTransaction(self, transaction =>
          pageRepository.reorderPage(transaction, self.id, pageId, toIndex),
        );
        // A load that was already running has replaced the new order with the old one.
        const isStale = self.pageIds !== reorderedPageIds;
        if (!isCommitted || isStale) {
          yield self.loadPages();
        }
        return isCommitted;
      }),

      /** Appends the page to another book. Resolves with whether it was moved. */
      movePage: flow(function* (pageId, targetBookId) {
        const isCommitted = yield library.commitChange(transaction =>
          pageRepository.movePage(transaction, self.id, pageId, targetBookId),
        );
        if (isCommitted) {
          getStores(self).recorder.handlePageMove(pageId, targetBookId);
        }
        yield self.loadPages();
        return isCommitted;
      }),

      deletePage: flow(function* (pageId) {
        yield library.commitChange(transaction =>
          pageRepository.deletePage(transaction, self.id, pageId),
        );
        yield self.loadPages();
        yield getStores(self).cleanUpAfterDeletion();
      }),
    };
  });

export default OpenBook;
