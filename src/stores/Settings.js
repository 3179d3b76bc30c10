import {Mutex} from 'async-mutex';
import {applySnapshot, flow, getEnv, getSnapshot, types} from 'mobx-state-tree';
import {logError} from '../utils/app_error';
import {runOperation} from './operations';

const STORAGE_KEY = 'settings';

const Settings = types
  .model('Settings', {
    // A backup includes these two.
    lastBackupAt: types.maybeNull(types.string),
    defaultZoom: 1,

    collapsedCategoryIds: types.frozen([]),
    lastReadBookId: types.maybeNull(types.string),
    backupBannerDismissedAt: types.maybeNull(types.string),

    /** `{bookId, pageId, pageIndex}` of the step at which revision mode resumes. */
    revisionPosition: types.frozen(null),
    revisesHighlightedPagesOnly: false,
  })
  .actions(self => {
    const {settingsStorage} = getEnv(self);
    const writeMutex = new Mutex();

    function writeSettings() {
      return writeMutex.runExclusive(() =>
        settingsStorage.setItem(STORAGE_KEY, JSON.stringify(getSnapshot(self))),
      );
    }

    return {
      /** Unreadable settings keep their defaults: they must not block the notes. */
      loadSettings: flow(function* () {
        try {
          const json = yield settingsStorage.getItem(STORAGE_KEY);
          applySnapshot(self, JSON.parse(json ?? '{}'));
        } catch (error) {
          logError(error);
        }
      }),

      updateSettings(changes) {
        Object.assign(self, changes);
        return runOperation(self, writeSettings);
      },

      /** Only logs a failed write, so that reading on a full disk shows no error. */
      updateReadingPosition(changes) {
        Object.assign(self, changes);
        return writeSettings().catch(logError);
      },
    };
  });

export default Settings;
