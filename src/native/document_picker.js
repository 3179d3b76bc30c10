import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {toFilePath, toFileUri} from '../utils/file_uris';

// Android's cloud drives report zip files under these types too.
const ANDROID_ZIP_TYPES = [
  'application/x-zip-compressed',
  'application/x-zip',
  'application/octet-stream',
];

function getPickerTypes(kind) {
  return kind === 'zip' && Platform.OS === 'android'
    ? [types.zip, ...ANDROID_ZIP_TYPES]
    : [types[kind]];
}

/** Resolves with the dialog's one result, or with null when the user cancels. */
async function getDialogResult(resultsPromise) {
  try {
    const [result] = await resultsPromise;
    return result;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export function createDocumentPicker(fileSystem) {
  return {
    /**
     * `kind` is 'audio', 'pdf' or 'zip'. Resolves with null on cancellation.
     * `name`, `mimeType` and `sizeBytes` can be null.
     */
    async pickFile(kind) {
      const result = await getDialogResult(pick({type: getPickerTypes(kind)}));
      if (result === null) {
        return null;
      }
      const {uri, name, type, size, hasRequestedType} = result;
      return {uri, name, mimeType: type, sizeBytes: size, hasRequestedType};
    },

    /**
     * Works once for each pick, because iOS moves the source. `targetPath` must
     * not exist, and its directory must.
     */
    async copyPickedFile({uri}, targetPath) {
      const [result] = await keepLocalCopy({
        files: [{uri, fileName: 'picked_file'}],
        destination: 'cachesDirectory',
      });
      if (result.status === 'error') {
        throw new Error(`keepLocalCopy failed: ${result.copyError}`);
      }
      // The library creates a directory for each copy and never removes it.
      const copyPath = toFilePath(result.localUri);
      try {
        await fileSystem.moveFile(copyPath, targetPath);
      } finally {
        await fileSystem.remove(copyPath.slice(0, copyPath.lastIndexOf('/')));
      }
    },

    /** Resolves with whether a copy was saved. iOS ignores `fileName` and keeps the base name. */
    async saveFile(path, {fileName, mimeType}) {
      const result = await getDialogResult(
        saveDocuments({
          sourceUris: [toFileUri(path)],
          fileName,
          mimeType,
          copy: true,
        }),
      );
      if (result?.error) {
        throw new Error(`saveDocuments failed: ${result.error}`);
      }
      return result !== null;
    },
  };
}
