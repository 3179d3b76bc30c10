import {reaction} from 'mobx';
import {addDisposer, flow, getEnv, types} from 'mobx-state-tree';
import {getDatabase} from '../database/database';
import {createMediaStorage} from '../database/media_storage';
import {logError} from '../utils/app_error';
import Autosave from './Autosave';
import Backup from './Backup';
import Exporter from './Exporter';
import Library from './Library';
import Notices from './Notices';
import OpenPages from './OpenPages';
import Player from './Player';
import Reader from './Reader';
import Recorder from './Recorder';
import Reminders from './Reminders';
import Restore from './Restore';
import Revision from './Revision';
import RevisionQueue from './RevisionQueue';
import Search from './Search';
import Settings from './Settings';

/** Holds one store for each feature, and sequences the events that span several. */
const RootStore = types
  .model('RootStore', {
    autosave: types.optional(Autosave, {}),
    backup: types.optional(Backup, {}),
    exporter: types.optional(Exporter, {}),
    library: types.optional(Library, {}),
    notices: types.optional(Notices, {}),
    openPages: types.optional(OpenPages, {}),
    player: types.optional(Player, {}),
    reader: types.optional(Reader, {}),
    recorder: types.optional(Recorder, {}),
    reminders: types.optional(Reminders, {}),
    restore: types.optional(Restore, {}),
    revision: types.optional(Revision, {}),
    revisionQueue: types.optional(RevisionQueue, {}),
    search: types.optional(Search, {}),
    settings: types.optional(Settings, {}),
  })
  .volatile(() => ({isReady: false, startupError: null}))
  .views(self => ({
    get needsWakeLock() {
      return (
        self.recorder.isRecording || self.backup.isBusy || self.restore.isBusy
      );
    },
  }))
  .actions(self => {
    const {database, mediaStorage, wakeLock} = getEnv(self);

    function bindWakeLock() {
      addDisposer(
        self,
        reaction(
          () => self.needsWakeLock,
          isActive => wakeLock.setActive(isActive),
        ),
      );
    }

    return {
      /** Sets `isReady` or `startupError`. It creates only the stores that the Library needs. */
      openLibrary: flow(function* () {
        self.startupError = null;
        try {
          yield Promise.all([database.open(), self.settings.loadSettings()]);
          yield mediaStorage.loadGeneration();
          yield self.library.loadLibrary();
          self.isReady = true;
        } catch (error) {
          logError(error);
          self.startupError = error;
        }
      }),

      /** Opens the library, then does the work that the first screen does not wait for. */
      async startApp() {
        await self.openLibrary();
        if (self.isReady) {
          bindWakeLock();
          await Promise.all([
            mediaStorage.removeAbandonedFiles(),
            self.recorder.recoverUnfinishedClips(),
            self.reminders.rescheduleReminders(),
            self.backup.loadBackupStatus(),
          ]);
          self.search.scheduleIndexing();
        }
      },

      /** `appState` is React Native's: 'active', 'inactive' or 'background'. */
      async handleAppStateChange(appState) {
        // iOS can be killed from the app switcher while only 'inactive'.
        const tasks = [self.autosave.flushEdits()];
        if (appState === 'background') {
          tasks.push(
            self.recorder.handleBackground(),
            self.player.handleBackground(),
          );
        } else if (appState === 'active' && self.isReady) {
          tasks.push(
            self.recorder.handleForeground(),
            self.reminders.rescheduleReminders(),
            self.backup.loadBackupStatus(),
          );
        }
        await Promise.all(tasks);
      },

      /** Call after deleting any row that owns files, directly or by cascade. */
      async cleanUpAfterDeletion() {
        await self.recorder.discardRecordingIfDeleted();
        await mediaStorage.removeDeletedFiles();
        await self.player.stopPlaybackIfDeleted();
      },

      /** Replaces everything that was read from the previous library. */
      async reloadAfterRestore() {
        self.openPages.discardPages();
        self.autosave.discardEdits();
        self.notices.dismissNotice();
        await mediaStorage.loadGeneration();
        await self.library.loadLibrary();
        await self.cleanUpAfterDeletion();
        await self.reminders.rescheduleReminders();
        self.search.scheduleIndexing();
      },
    };
  });

const storesByServices = new WeakMap();

/** Stores receive the database in place of its adapter, so every call takes the mutex. */
function createRootStore(services) {
  const database = getDatabase(services);
  const mediaStorage = createMediaStorage(database, services.fileSystem);
  const rootStore = RootStore.create(
    {},
    {...services, database, mediaStorage, getRootStore: () => rootStore},
  );
  return rootStore;
}

/**
 * Returns the one store for `services`. Android can recreate the activity, and
 * so remount the app, while unsaved edits are still in the store.
 */
export function getRootStore(services) {
  if (!storesByServices.has(services)) {
    storesByServices.set(services, createRootStore(services));
  }
  return storesByServices.get(services);
}
