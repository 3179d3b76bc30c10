import {clear, del, get, keys, set} from 'idb-keyval';
import {createStrictFileSystem} from '../../test/fakes/file_system';

/** The strict fake, with its files stored in IndexedDB. */
export function createBrowserFileSystem() {
  const fileSystem = createStrictFileSystem({get, set, keys, delete: del});
  return {
    ...fileSystem,
    getFileUri: async path =>
      URL.createObjectURL(await fileSystem.readBlob(path)),
    deleteAllFiles: () => clear(),
  };
}
