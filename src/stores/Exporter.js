import {getEnv, types} from 'mobx-state-tree';
import {writeBookArchive} from '../export/book_export';
import {createSharePath, shareTitledFile} from '../export/file_sharing';
import {readPageContent} from '../export/page_content';
import {formatPageText} from '../export/page_text';
import {AppError} from '../utils/app_error';
import {getStores, runOperation} from './operations';

/** Android passes shared text through a buffer of 1 MB, as UTF-16 and more than once. */
const MAX_SHARED_TEXT_LENGTH = 100000;

const Exporter = types.model('Exporter', {progress: 0}).actions(self => {
  const services = getEnv(self);

  async function saveEdits() {
    if (!(await getStores(self).autosave.flushEdits())) {
      throw new AppError(
        'EXPORT_EDITS_UNSAVED',
        'flushEdits failed, so the stored pages are out of date',
      );
    }
  }

  function shareText(title, text) {
    if (text === '') {
      throw new AppError('EXPORT_PAGE_EMPTY', 'text is empty');
    }
    if (text.length <= MAX_SHARED_TEXT_LENGTH) {
      return services.shareSheet.shareText({title, text});
    }
    return shareTitledFile(services, {
      title,
      extension: 'txt',
      mimeType: 'text/plain',
      writeFile: path => services.fileSystem.appendText(path, text),
    });
  }

  return {
    sharePage(pageId) {
      return runOperation(self, async () => {
        await saveEdits();
        const content = await readPageContent(services.database, pageId);
        await shareText(content.title ?? 'Page', formatPageText(content));
      });
    },

    /** Rounds to a percentage, so that observers update at most 100 times. */
    setProgress(progress) {
      self.progress = Math.round(progress * 100) / 100;
    },

    /** Resolves with the zip's path, or undefined after a failure or a cancellation. */
    async exportBook(book, signal) {
      self.setProgress(0);
      try {
        await saveEdits();
        const archivePath = await createSharePath(
          services.fileSystem,
          book.name,
          'zip',
        );
        await writeBookArchive(services, book.id, archivePath, {
          signal,
          onProgress: self.setProgress,
        });
        return archivePath;
      } catch (error) {
        if (!signal.aborted) {
          getStores(self).notices.showError(error);
        }
        return undefined;
      }
    },

    shareArchive(path) {
      return runOperation(self, () =>
        services.shareSheet.shareFile({path, mimeType: 'application/zip'}),
      );
    },
  };
});

export default Exporter;
