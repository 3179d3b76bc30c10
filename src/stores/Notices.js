import {types} from 'mobx-state-tree';
import {logError} from '../utils/app_error';
import {describeError} from '../utils/error_messages';

/** The message in the snackbar. A new notice replaces the current one. */
const Notices = types
  .model('Notices')
  .volatile(() => ({current: null}))
  .actions(self => ({
    /** `notice` is `{message, title?, action?: {label, onPress}}`. */
    showNotice(notice) {
      self.current = notice;
    },

    /**
     * `undoChange` resolves with whether it succeeded, and shows its own error.
     * That notice gets the action, which holds the only copy of what was removed.
     */
    showUndoNotice(message, undoChange) {
      async function runUndo() {
        if (!(await undoChange())) {
          self.showNotice({
            ...self.current,
            action: {label: 'Try again', onPress: runUndo},
          });
        }
      }
      self.current = {message, action: {label: 'Undo', onPress: runUndo}};
    },

    showError(error) {
      logError(error);
      self.current = describeError(error);
    },

    dismissNotice() {
      self.current = null;
    },
  }));

export default Notices;
