import {differenceInDays} from 'date-fns/differenceInDays';
import {flow, getEnv} from 'mobx-state-tree';
import {createLocalArchive} from '../backup/archive_writer';
import {ARCHIVE_MIME_TYPE} from '../backup/format';
import {countEntities} from '../database/backup_export';
import * as statusRepository from '../database/backup_status_repository';
import {AppError, logError} from '../utils/app_error';
import {getTimestamp} from '../utils/timestamps';
import CancellableTask from './models/CancellableTask';
import {commitTransaction, getStores} from './operations';

export const REMINDER_INTERVAL_DAYS = 14;

const Backup = CancellableTask.named('Backup')
  .volatile(() => ({
    /** The `local_archive` row of the newest backup file in app storage, or null. */
    archive: null,
    /** Whether the share sheet or the save dialog is open. */
    isExporting: false,
    /** The time of the oldest change that no exported backup holds, or null. */
    firstChangeAt: null,
    statusLoadedAt: null,
    /** The current library's counts, as in a manifest, or null until they load. */
    libraryCounts: null,
  }))
  .views(self => {
    function hasIntervalElapsed(timestamp) {
      return (
        differenceInDays(self.statusLoadedAt, timestamp) >=
        REMINDER_INTERVAL_DAYS
      );
    }

    return {
      /** A dismissal suppresses the reminder for one more interval. */
      get isReminderDue() {
        const dismissedAt = getStores(self).settings.backupBannerDismissedAt;
        return (
          self.firstChangeAt !== null &&
          hasIntervalElapsed(self.firstChangeAt) &&
          (dismissedAt === null || hasIntervalElapsed(dismissedAt))
        );
      },

      /** Backups, restores and their system dialogs exclude each other. */
      get canStartOperation() {
        const {restore} = getStores(self);
        return !(
          self.isBusy ||
          self.isExporting ||
          restore.isBusy ||
          restore.isPicking
        );
      },
    };
  })
  .actions(self => {
    const services = getEnv(self);
    const {database, documentPicker, mediaStorage, shareSheet} = services;

    async function writeArchive(task) {
      const {autosave, notices, player, recorder, settings} = getStores(self);
      if (recorder.isRecording) {
        notices.showNotice({
          message: 'Recording stopped, so that the backup includes it',
        });
      }
      await recorder.stopRecording();
      // An unfinished clip would be backed up with a duration of 0.
      await recorder.recoverUnfinishedClips();
      await player.stopPlayback();
      if (!(await autosave.flushEdits())) {
        throw new AppError('BACKUP_UNSAVED_EDITS', 'flushEdits failed');
      }
      return createLocalArchive(
        services,
        {defaultZoom: settings.defaultZoom},
        task,
      );
    }

    /** A backup counts as the last backup only once it has left the app's storage. */
    const recordExport = flow(function* () {
      self.archive = {...self.archive, isExported: true};
      yield getStores(self).settings.updateSettings({
        lastBackupAt: self.archive.createdAt,
      });
      yield commitTransaction(self, statusRepository.markArchiveExported);
      yield self.loadBackupStatus();
    });

    /** `openDialog(path)` resolves with whether the user completed the export. */
    const exportArchive = flow(function* (openDialog) {
      if (!self.canStartOperation || self.archive === null) {
        return;
      }
      const {directory, fileName} = self.archive;
      self.dismissOutcome();
      self.isExporting = true;
      try {
        const path = mediaStorage.resolveStoragePath(
          `${directory}/${fileName}`,
        );
        if (yield openDialog(path)) {
          yield recordExport();
        }
      } catch (error) {
        self.showError(
          new AppError(
            'BACKUP_EXPORT_FAILED',
            `exporting ${fileName} failed: ${error.message}`,
          ),
        );
      } finally {
        self.isExporting = false;
      }
    });

    return {
      /** Reads two single-row tables. Never rejects. */
      loadBackupStatus: flow(function* () {
        try {
          self.statusLoadedAt = getTimestamp();
          self.firstChangeAt =
            yield statusRepository.readFirstChangeTime(database);
          self.archive = yield statusRepository.readLocalArchive(database);
        } catch (error) {
          logError(error);
        }
      }),

      loadLibraryCounts: flow(function* () {
        try {
          self.libraryCounts = yield countEntities(database);
        } catch (error) {
          getStores(self).notices.showError(error);
        }
      }),

      /** Writes a backup, then opens the share sheet. Resolves with whether it was written. */
      createBackup: flow(function* () {
        if (!self.canStartOperation) {
          return false;
        }
        self.dismissOutcome();
        const archive = yield self.runTask(writeArchive, 'BACKUP_FAILED');
        if (archive === null) {
          return false;
        }
        self.archive = archive;
        yield self.shareArchive();
        return true;
      }),

      shareArchive() {
        return exportArchive(path =>
          shareSheet.shareFile({path, mimeType: ARCHIVE_MIME_TYPE}),
        );
      },

      saveArchiveToFiles() {
        return exportArchive(path =>
          documentPicker.saveFile(path, {
            fileName: self.archive.fileName,
            mimeType: ARCHIVE_MIME_TYPE,
          }),
        );
      },

      removeArchive: flow(function* () {
        if (
          yield commitTransaction(self, statusRepository.deleteLocalArchive)
        ) {
          self.archive = null;
          self.dismissError();
          yield mediaStorage.removeDeletedFiles();
        }
      }),

      /** Clears the outcome of the last backup or restore. */
      dismissOutcome() {
        const {restore} = getStores(self);
        self.dismissError();
        restore.dismissError();
        restore.dismissResult();
      },

      dismissReminder() {
        return getStores(self).settings.updateSettings({
          backupBannerDismissedAt: getTimestamp(),
        });
      },
    };
  });

export default Backup;
