import {flow, getEnv, getParent, types} from 'mobx-state-tree';
import {AppError, logError} from '../../utils/app_error';
import {
  assertAttachmentSize,
  createFileTitle,
  getStorageExtension,
} from '../../utils/attachments';
import {describeError} from '../../utils/error_messages';
import {ATTACHMENT_MESSAGES} from '../../utils/error_messages/attachments';
import {createId} from '../../utils/ids';
import {getStores, runOperation} from '../operations';

/** Picks files and copies them into app storage for its parent, an AttachmentList. */
const AttachmentImporter = types
  .model('AttachmentImporter')
  .volatile(() => ({pendingFileCount: 0}))
  .views(self => ({
    get isImporting() {
      return self.pendingFileCount > 0;
    },
  }))
  .actions(self => {
    const {fileSystem, mediaStorage} = getEnv(self);

    /** Resolves with the size of the written file. */
    async function writeSource(source, path, title) {
      try {
        await source.writeFile(path);
        return await fileSystem.getFileSize(path);
      } catch (error) {
        // describeError recognizes a full disk by the original code or message.
        throw new AppError(
          'ATTACHMENT_COPY_FAILED',
          `writing path ${path} failed: ${error.code} ${error.message}`,
          {title},
        );
      }
    }

    async function importSource(kind, source) {
      const list = getParent(self);
      const usedTitles = list.rows.map(row => row.title);
      const title = createFileTitle(kind, source.name, usedTitles);
      // A picker may report null or 0 for a file that is not downloaded yet.
      if (source.sizeBytes > 0) {
        assertAttachmentSize(source.sizeBytes, title);
      }

      const id = createId();
      const filePath = `media/${id}.${getStorageExtension(kind, source)}`;
      const storagePath = mediaStorage.getStoragePath(filePath);
      await mediaStorage.reservePath(storagePath);
      try {
        await mediaStorage.makeMediaDirectory();
        const path = mediaStorage.resolveStoragePath(storagePath);
        const sizeBytes = await writeSource(source, path, title);
        assertAttachmentSize(sizeBytes, title);
        await list.insertFile(
          {id, kind, title, filePath, mimeType: source.mimeType, sizeBytes},
          storagePath,
        );
      } catch (error) {
        await mediaStorage.discardReservedPath(storagePath);
        throw error;
      }
      await list.loadContent();
    }

    function reportFailures(errors, sourceCount) {
      errors.forEach(error => logError(error));
      const {title, message} = describeError(errors[0]);
      getStores(self).notices.showNotice({
        title:
          sourceCount === 1
            ? title
            : `${errors.length} of ${sourceCount} files couldn’t be added`,
        message,
      });
    }

    return {
      /**
       * Each source is `{name, mimeType, sizeBytes?, writeFile(path)}`. A source
       * that fails leaves no row and no file, and does not stop the others.
       */
      importSources: flow(function* (kind, sources) {
        const errors = [];
        self.pendingFileCount += sources.length;
        getParent(self).setShouldScrollToEnd(true);
        for (const source of sources) {
          yield importSource(kind, source).catch(error => errors.push(error));
          self.pendingFileCount -= 1;
        }
        if (errors.length > 0) {
          reportFailures(errors, sources.length);
        }
      }),
    };
  })
  .actions(self => {
    const {documentPicker, fileSystem, imagePicker, permissions} = getEnv(self);

    async function importImages(images) {
      await self.importSources(
        'image',
        images.map(({path, name, mimeType}) => ({
          name,
          mimeType,
          writeFile: targetPath => fileSystem.moveFile(path, targetPath),
        })),
      );
      // An import that failed before its move has left the picker's temporary file.
      for (const {path} of images) {
        if (await fileSystem.exists(path)) {
          await fileSystem.remove(path);
        }
      }
    }

    return {
      addLibraryImages() {
        return runOperation(self, async () =>
          importImages(await imagePicker.pickImages()),
        );
      },

      addCameraImage() {
        return runOperation(self, async () => {
          if (await permissions.requestPermission('camera')) {
            await importImages(await imagePicker.captureImages());
            return;
          }
          getStores(self).notices.showNotice({
            ...ATTACHMENT_MESSAGES.CAMERA_DENIED(),
            action: {
              label: 'Open Settings',
              onPress: () => runOperation(self, permissions.openSettings),
            },
          });
        });
      },

      /** `kind` is 'audio' or 'pdf'. */
      addDocument(kind) {
        return runOperation(self, async () => {
          const file = await documentPicker.pickFile(kind);
          if (file === null) {
            return;
          }
          if (!file.hasRequestedType) {
            throw new AppError(
              'ATTACHMENT_WRONG_TYPE',
              `mimeType ${file.mimeType} does not match kind ${kind}`,
              {kind},
            );
          }
          const writeFile = path => documentPicker.copyPickedFile(file, path);
          await self.importSources(kind, [{...file, writeFile}]);
        });
      },
    };
  });

export default AttachmentImporter;
