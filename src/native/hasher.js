import {createHash} from 'react-native-quick-crypto';

const CHUNK_BYTES = 1024 * 1024;

export function createHasher(fileSystem) {
  return {
    /** Resolves with the file's SHA-256 in lowercase hexadecimal. */
    async hashFile(path) {
      const hash = createHash('sha256');
      const sizeBytes = await fileSystem.getFileSize(path);
      for (let position = 0; position < sizeBytes; position += CHUNK_BYTES) {
        hash.update(await fileSystem.readBytes(path, position, CHUNK_BYTES));
      }
      return hash.digest('hex');
    },
  };
}
