import {Mutex} from 'async-mutex';
import {observable} from 'mobx';
import {flow, getEnv, types} from 'mobx-state-tree';
import {logError} from '../utils/app_error';
import {describeSaveError} from '../utils/error_messages';
import {getStores} from './operations';

/** Leaves 200 ms of the 800 ms durability limit for the commit itself. */
export const AUTOSAVE_DELAY_MS = 600;
export const RETRY_DELAY_MS = 3000;

/**
 * The queue of edits that are on screen but not yet committed. It outlives the
 * pages that fill it, so leaving a page or a failed commit loses nothing.
 */
const Autosave = types
  .model('Autosave')
  .volatile(() => ({
    editsByKey: observable.map({}, {deep: false}),
    hasFailed: false,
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
      return self.hasFailed ? 'failed' : 'saving';
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);
    const flushMutex = new Mutex();
    let timer = null;

    // The oldest unsaved edit starts the timer, and later edits do not restart
    // it: a debounce would never fire during continuous typing.
    function startTimer(delayMs) {
      timer ??= setTimeout(self.flushEdits, delayMs);
    }

    function stopTimer() {
      clearTimeout(timer);
      timer = null;
    }

    // The queue is read inside the transaction, so edits that were discarded
    // while it waited for the database are not written.
    async function writeEdits(transaction) {
      const edits = [...self.editsByKey.values()];
      for (const edit of edits) {
        await edit.write(transaction);
      }
      return edits;
    }

    return {
      /**
       * `edit` is `{key, pageId, write(transaction)}` and replaces the pending
       * edit with the same `key`. `write` must be idempotent, and must do nothing
       * if its page has been deleted.
       */
      queueEdit(edit) {
        self.editsByKey.set(edit.key, edit);
        startTimer(AUTOSAVE_DELAY_MS);
      },

      /** Commits the queue now. Resolves with whether that succeeded. */
      flushEdits() {
        stopTimer();
        return flushMutex.runExclusive(self.commitEdits);
      },

      commitEdits: flow(function* () {
        if (self.editsByKey.size === 0) {
          return true;
        }
        try {
          const committedEdits = yield database.runTransaction(writeEdits);
          committedEdits
            .filter(edit => self.editsByKey.get(edit.key) === edit)
            .forEach(edit => self.editsByKey.delete(edit.key));
          self.hasFailed = false;
        } catch (error) {
          logError(error);
          if (!self.hasFailed) {
            getStores(self).notices.showNotice(describeSaveError(error));
          }
          self.hasFailed = true;
          startTimer(RETRY_DELAY_MS);
        }
        return !self.hasFailed;
      }),

      discardEdits() {
        stopTimer();
        self.editsByKey.clear();
        self.hasFailed = false;
      },

      beforeDestroy: stopTimer,
    };
  });

export default Autosave;
