/** Rejects a file that Android's FileProvider does not cover. */
async function readSharedFile(fileSystem, path) {
  const sharedDirectories = [
    `${fileSystem.cacheDirectory}/`,
    `${fileSystem.dataDirectory}/backups/`,
  ];
  if (!sharedDirectories.some(directory => path.startsWith(directory))) {
    throw new Error(`path ${path} is outside the FileProvider's directories`);
  }
  return {name: path.split('/').at(-1), blob: await fileSystem.readBlob(path)};
}

export function createFakeShareSheet(fileSystem) {
  const sharedItems = [];
  let nextResult = true;

  function completeShare(item) {
    const result = nextResult;
    nextResult = true;
    if (result instanceof Error) {
      throw result;
    }
    if (result) {
      sharedItems.push(item);
    }
    return result;
  }

  return {
    shareFile: async ({path, mimeType}) =>
      completeShare({...(await readSharedFile(fileSystem, path)), mimeType}),

    shareText: async ({title, text}) => completeShare({title, text}),

    // The rest is for tests. The native adapter does not have it.

    /** `{name, mimeType, blob}` for each shared file, `{title, text}` for each text. */
    sharedItems,

    /** Pass false to cancel the next share, or an Error to fail it. */
    setNextResult(result) {
      nextResult = result;
    },
  };
}
