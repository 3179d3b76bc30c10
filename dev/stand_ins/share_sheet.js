import {createFakeShareSheet} from '../../test/fakes/share_sheet';
import {downloadFile} from './file_transfer';

/** Delivers each share as a download. `setNextResult(false)` cancels the next one. */
export function createBrowserShareSheet(fileSystem) {
  const shareSheet = createFakeShareSheet(fileSystem);
  return {
    async shareFile(file) {
      const isShared = await shareSheet.shareFile(file);
      if (isShared) {
        downloadFile(shareSheet.sharedItems.pop());
      }
      return isShared;
    },

    async shareText(content) {
      const isShared = await shareSheet.shareText(content);
      if (isShared) {
        const {title, text} = shareSheet.sharedItems.pop();
        const blob = new Blob([text]);
        downloadFile({name: `${title}.txt`, mimeType: 'text/plain', blob});
      }
      return isShared;
    },

    setNextResult: shareSheet.setNextResult,
  };
}
