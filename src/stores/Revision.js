import {getEnv, types} from 'mobx-state-tree';
import {listHighlightedPageIds} from '../database/note_repository';
import {listPageIds} from '../database/page_repository';
import {clampNumber} from '../utils/numbers';
import {buildRevisionSteps, findResumeIndex} from '../utils/revision_steps';
import HighlightMask from './models/HighlightMask';
import {getStores, runOperation} from './operations';

/** Revision mode: the pages of the queued books as one sequence of steps. */
const Revision = types
  .model('Revision', {
    currentIndex: 0,
    highlightMask: types.optional(HighlightMask, {}),
  })
  .volatile(() => ({steps: [], isLoaded: false, currentPage: null}))
  .views(self => ({
    get currentStep() {
      return self.steps[self.currentIndex];
    },

    get stepKeys() {
      return self.steps.map(step => step.key);
    },

    /** Each book ends with one step that has no page. */
    get bookCount() {
      return self.steps.filter(step => step.pageId === null).length;
    },

    get pageCount() {
      return self.steps.length - self.bookCount;
    },

    get progress() {
      return self.currentIndex / Math.max(self.steps.length - 1, 1);
    },

    get isFinished() {
      return self.currentIndex === self.steps.length - 1;
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);

    async function readBookPages(bookId, isFiltered) {
      const pageIds = await listPageIds(database, bookId);
      const includedPageIds = isFiltered
        ? await listHighlightedPageIds(database, bookId)
        : pageIds;
      return {bookId, pageIds, includedPageIds: new Set(includedPageIds)};
    }

    return {
      /** Reads the queue and resumes at the stored position. */
      loadSteps() {
        const {autosave, revisionQueue, settings} = getStores(self);
        return runOperation(self, async () => {
          await autosave.flushEdits();
          const books = await Promise.all(
            revisionQueue.books.map(book =>
              readBookPages(book.id, settings.revisesHighlightedPagesOnly),
            ),
          );
          const steps = buildRevisionSteps(books);
          self.setSteps(
            steps,
            findResumeIndex(steps, books, settings.revisionPosition),
          );
        });
      },

      setSteps(steps, index) {
        self.steps = steps;
        self.isLoaded = true;
        if (steps.length > 0) {
          self.goToIndex(index);
        }
      },

      goToIndex(index) {
        const {openPages, settings} = getStores(self);
        self.currentIndex = clampNumber(index, 0, self.steps.length - 1);
        const {bookId, pageId, pageIndex} = self.currentStep;
        self.currentPage = pageId === null ? null : openPages.getPage(pageId);
        return settings.updateReadingPosition({
          revisionPosition: self.isFinished
            ? null
            : {bookId, pageId, pageIndex},
        });
      },

      skipBook() {
        const {bookId} = self.currentStep;
        return self.goToIndex(
          self.steps.findLastIndex(step => step.bookId === bookId) + 1,
        );
      },

      async setHighlightedPagesOnly(revisesHighlightedPagesOnly) {
        await getStores(self).settings.updateSettings({
          revisesHighlightedPagesOnly,
        });
        await self.loadSteps();
      },

      closeRevision() {
        self.isLoaded = false;
        self.currentPage = null;
        self.highlightMask.maskAllPages();
      },
    };
  });

export default Revision;
