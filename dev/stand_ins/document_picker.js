import {createFakeDocumentPicker} from '../../test/fakes/document_picker';
import {chooseFiles, downloadFile} from './file_transfer';

const ACCEPTED_TYPES = {
  audio: 'audio/*',
  pdf: 'application/pdf',
  zip: '.zip,application/zip',
};

/** Picks with the file chooser, and saves with a download. */
export function createBrowserDocumentPicker(fileSystem) {
  const picker = createFakeDocumentPicker(fileSystem);
  return {
    async pickFile(kind) {
      const [file = null] = await chooseFiles({accept: ACCEPTED_TYPES[kind]});
      picker.setNextPick(
        file && {name: file.name, mimeType: file.type || null, content: file},
      );
      return picker.pickFile(kind);
    },

    copyPickedFile: picker.copyPickedFile,

    async saveFile(path, {fileName, mimeType}) {
      const blob = await fileSystem.readBlob(path);
      downloadFile({name: fileName, mimeType, blob});
      return true;
    },
  };
}
