import {flow, getEnv, getParent, types} from 'mobx-state-tree';
import {shareTitledFile} from '../../export/file_sharing';
import {AppError} from '../../utils/app_error';
import {getAttachmentTitle} from '../../utils/attachments';
import {getFileExtension} from '../../utils/file_names';
import {getStores, runOperation} from '../operations';

/** Opens, plays and shares the files of its parent, an AttachmentList. */
const AttachmentFiles = types
  .model('AttachmentFiles')
  .volatile(() => ({openAudioId: null, isSharing: false}))
  .views(self => ({
    /** The row in the inline player, or undefined. */
    get openAudio() {
      const row = getParent(self).getRow(self.openAudioId);
      return row?.isMissing ? undefined : row;
    },
  }))
  .actions(self => {
    const {fileSystem, mediaStorage} = getEnv(self);

    async function assertFileExists({filePath}) {
      if (!(await mediaStorage.hasFile(filePath))) {
        await getParent(self).loadContent();
        throw new AppError(
          'ATTACHMENT_MISSING',
          `filePath ${filePath} does not exist`,
        );
      }
    }

    async function shareCopy(row) {
      await assertFileExists(row);
      await shareTitledFile(getEnv(self), {
        title: getAttachmentTitle(row),
        extension: getFileExtension(row.filePath) ?? 'bin',
        mimeType: row.mimeType ?? 'application/octet-stream',
        writeFile: path =>
          fileSystem.copyFile(mediaStorage.resolveFilePath(row.filePath), path),
      });
    }

    return {
      getFileUri(filePath) {
        return fileSystem.getFileUri(mediaStorage.resolveFilePath(filePath));
      },

      /** Resolves with whether the file exists. If not, marks the row and tells the user. */
      verifyFile(row) {
        return runOperation(self, () => assertFileExists(row));
      },

      shareFile: flow(function* (row) {
        // A second share would remove the copy that the first one is sharing.
        if (!self.isSharing) {
          self.isSharing = true;
          yield runOperation(self, () => shareCopy(row));
          self.isSharing = false;
        }
      }),

      playAudio(row) {
        self.openAudioId = row.id;
        return getStores(self).player.playFile(row.filePath);
      },

      closeAudio(row) {
        self.openAudioId = null;
        return getStores(self).player.stopFile(row.filePath);
      },
    };
  });

export default AttachmentFiles;
