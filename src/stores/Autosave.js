import {Mutex} from 'async-mutex';
import {observable} from 'mobx';
import {flow, getEnv, types} from 'mobx-state-tree';
import {logError} from '../utils/app_error';
import {describeSaveError} from '../utils/error_messages';
import {getStores} from './operations';

/** Leaves 200 ms of the 800 ms durability limit for the commit itself. */
const AUTOSAVE_DELAY_MS = 600;
export const RETRY_DELAY_MS = 3000;

/**
 * The queue of edits that are on screen but not yet committed. It outlives the
 * pages that fill it, so leaving a page or a failed commit loses nothing.
 */
const Autosave = types
  .model('Autosave')
  .volatile(() => ({
    editsByKey: observable.map({}, {deep: false}),
    failedPageIds: [],
  }))
  .views(self => ({
    hasPendingEdits(pageId) {
      return [...self.editsByKey.values()].some(edit => edit.pageId === pageId);
    },

    /** Returns 'saved', 'saving' or 'failed'. */
    getStatus(pageId) {
      if (!self.hasPendingEdits(pageId)) {
        return 'saved';
      }
      return self.failedPageIds.includes(pageId) ? 'failed' : 'saving';
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);
    const flushMutex = new Mutex();
    let saveTimer = null;
    let retryTimer = null;
    let isFailureReported = false;

    function stopTimers() {
      clearTimeout(saveTimer);
      clearTimeout(retryTimer);
      saveTimer = null;
      retryTimer = null;
    }

    // The queue is read inside the transaction, so edits that were discarded
    // while it waited for the database are not written.
    async function writePageEdits(transaction, pageId) {
      const edits = [...self.editsByKey.values()].filter(
        edit => edit.pageId === pageId,
      );
      for (const edit of edits) {
        await edit.write(transaction);
      }
      return edits;
    }

    function handleFailure(error) {
      const {notices} = getStores(self);
      logError(error);
      // A notice with an action, such as Undo, stays. A retry reports the failure.
      if (!isFailureReported && !notices.current?.action) {
        notices.showNotice(describeSaveError(error));
        isFailureReported = true;
      }
      retryTimer ??= setTimeout(self.flushEdits, RETRY_DELAY_MS);
    }

    return {
      /**
       * `edit` is `{key, pageId, write(transaction)}` and replaces the pending
       * edit with the same `key`. `write` must be idempotent, and must do nothing
       * if its page has been deleted.
       */
      queueEdit(edit) {
        self.editsByKey.set(edit.key, edit);
        // The oldest unsaved edit starts the timer, and later edits do not restart
        // it: a debounce would never fire during continuous typing.
        saveTimer ??= setTimeout(self.flushEdits, AUTOSAVE_DELAY_MS);
      },

      /** Commits the queue now. Resolves with whether that succeeded. */
      flushEdits() {
        stopTimers();
        return flushMutex.runExclusive(self.commitEdits);
      },

      /** Each page has its own transaction, so one that fails does not block the others. */
      commitEdits: flow(function* () {
        const pageIds = new Set(
          [...self.editsByKey.values()].map(edit => edit.pageId),
        );
        const failedPageIds = [];
        for (const pageId of pageIds) {
          try {
            const committedEdits = yield database.runTransaction(transaction =>
              writePageEdits(transaction, pageId),
            );
            committedEdits
              .filter(edit => self.editsByKey.get(edit.key) === edit)
              .forEach(edit => self.editsByKey.delete(edit.key));
          } catch (error) {
            failedPageIds.push(pageId);
            handleFailure(error);
          }
        }
        self.failedPageIds = failedPageIds;
        const isCommitted = failedPageIds.length === 0;
        if (isCommitted) {
          isFailureReported = false;
        }
        return isCommitted;
      }),

      discardEdits() {
        stopTimers();
        self.editsByKey.clear();
        self.failedPageIds = [];
        isFailureReported = false;
      },

      beforeDestroy: stopTimers,
    };
  });

export default Autosave;
