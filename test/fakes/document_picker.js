const MIME_TYPE_PATTERNS = {
  audio: /^audio\//,
  pdf: /^application\/pdf$/,
  zip: /^application\/(zip|x-zip|x-zip-compressed|octet-stream)$/,
};

export function createFakeDocumentPicker(fileSystem) {
  const blobsByUri = new Map();
  const savedFiles = [];
  let nextPick = null;
  let nextSaveResult = true;
  let pickCount = 0;

  return {
    async pickFile(kind) {
      const pick = nextPick;
      nextPick = null;
      if (pick === null) {
        return null;
      }
      const blob = new Blob([pick.content]);
      const {name = null, mimeType = null, sizeBytes = blob.size} = pick;
      const uri = `content://documents/${++pickCount}`;
      blobsByUri.set(uri, blob);
      const hasRequestedType = MIME_TYPE_PATTERNS[kind].test(mimeType);
      return {uri, name, mimeType, sizeBytes, hasRequestedType};
    },

    async copyPickedFile({uri}, targetPath) {
      const blob = blobsByUri.get(uri);
      // iOS moves the source, and Android refuses an empty file.
      if (!blobsByUri.delete(uri)) {
        throw new Error(`keepLocalCopy failed: ${uri} does not exist`);
      }
      if (blob.size === 0) {
        throw new Error(
          'keepLocalCopy failed: No data was copied to the destination file',
        );
      }
      if (await fileSystem.exists(targetPath)) {
        throw new Error(`EEXIST: ${targetPath}`);
      }
      await fileSystem.writeBlob(targetPath, blob);
    },

    async saveFile(path, {fileName, mimeType}) {
      const blob = await fileSystem.readBlob(path);
      const isSaved = nextSaveResult;
      nextSaveResult = true;
      if (isSaved) {
        savedFiles.push({name: fileName, mimeType, blob});
      }
      return isSaved;
    },

    // The rest is for tests. The native adapter does not have it.

    savedFiles,

    /**
     * `pick` is `{name, mimeType, sizeBytes, content}`, or null to cancel.
     * `content` is a string, bytes or a Blob, and `sizeBytes` defaults to its size.
     */
    setNextPick(pick) {
      nextPick = pick;
    },

    /** Pass false to cancel the next `saveFile`. */
    setNextSaveResult(isSaved) {
      nextSaveResult = isSaved;
    },
  };
}
