import {flow, getEnv} from 'mobx-state-tree';
import {replaceLibrary} from '../backup/library_replacement';
import {stageBackup} from '../backup/staging';
import {AppError} from '../utils/app_error';
import CancellableTask from './models/CancellableTask';
import {getStores} from './operations';

const Restore = CancellableTask.named('Restore')
  .volatile(() => ({
    isPicking: false,
    isReplacing: false,
    /** The verified backup that awaits "Replace all", or null. */
    stagedBackup: null,
    /** `{counts, missingFileCount}` of the restore that just finished, or null. */
    result: null,
  }))
  .actions(self => {
    const services = getEnv(self);
    const {documentPicker, mediaStorage} = services;

    const pickArchive = flow(function* () {
      self.isPicking = true;
      try {
        yield self.discardStagedBackup();
        return yield documentPicker.pickFile('zip');
      } catch (error) {
        self.showError(
          new AppError(
            'BACKUP_UNREADABLE',
            `pickFile failed: ${error.message}`,
          ),
        );
        return null;
      } finally {
        self.isPicking = false;
      }
    });

    /**
     * Edits that could not be flushed leave the queue while the database is still
     * locked, so a retry that waits for the lock cannot reach a restored page.
     * They return to the queue if the commit fails.
     */
    async function commitStagedBackup(task) {
      const {autosave} = getStores(self);
      let unsavedEdits = [];
      function onBeforeCommit() {
        unsavedEdits = [...autosave.editsByKey.values()];
        autosave.discardEdits();
      }

      await autosave.flushEdits();
      try {
        return await replaceLibrary(
          services,
          {stagedBackup: self.stagedBackup, onBeforeCommit},
          task,
        );
      } catch (error) {
        unsavedEdits
          .filter(edit => !autosave.editsByKey.has(edit.key))
          .forEach(edit => autosave.queueEdit(edit));
        throw error;
      }
    }

    /** Runs after the commit, so its failure must not read as a failed restore. */
    async function reloadStores() {
      try {
        await getStores(self).reloadAfterRestore();
      } catch (error) {
        self.showError(
          new AppError(
            'RESTORE_RELOAD_FAILED',
            `reloadAfterRestore failed: ${error.message}`,
          ),
        );
      }
    }

    async function restoreStagedBackup(task) {
      const {backup, player, recorder, settings} = getStores(self);
      const {counts, createdAt} = self.stagedBackup.manifest;
      try {
        await recorder.stopRecording();
        await player.stopPlayback();
        const restored = await commitStagedBackup(task);
        await reloadStores();
        await settings.updateSettings({
          ...restored.settings,
          lastBackupAt: createdAt,
        });
        await backup.loadBackupStatus();
        await backup.loadLibraryCounts();
        return {counts, missingFileCount: restored.missingFileCount};
      } finally {
        await self.discardStagedBackup();
      }
    }

    return {
      /** Opens the picker and stages the chosen file. Resolves with whether it can be previewed. */
      chooseBackup: flow(function* () {
        const {backup} = getStores(self);
        if (!backup.canStartOperation) {
          return false;
        }
        backup.dismissOutcome();
        const pickedFile = yield pickArchive();
        if (pickedFile !== null) {
          self.stagedBackup = yield self.runTask(
            task => stageBackup(services, pickedFile, task),
            'RESTORE_FAILED',
          );
        }
        return self.stagedBackup !== null;
      }),

      /** Resolves with whether the staged backup replaced the library. */
      replaceAll: flow(function* () {
        if (
          !getStores(self).backup.canStartOperation ||
          self.stagedBackup === null
        ) {
          return false;
        }
        self.isReplacing = true;
        self.result = yield self.runTask(restoreStagedBackup, 'RESTORE_FAILED');
        self.isReplacing = false;
        return self.result !== null;
      }),

      discardStagedBackup: flow(function* () {
        if (self.stagedBackup !== null) {
          const {stagingPath} = self.stagedBackup;
          self.stagedBackup = null;
          yield mediaStorage.discardReservedPath(stagingPath);
        }
      }),

      dismissResult() {
        self.result = null;
      },
    };
  });

export default Restore;
