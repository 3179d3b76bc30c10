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

    showError(error) {
      logError(error);
      self.current = describeError(error);
    },

    dismissNotice() {
      self.current = null;
    },
  }));

export default Notices;
