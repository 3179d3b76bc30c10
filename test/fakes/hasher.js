export function createFakeHasher(fileSystem) {
  return {
    async hashFile(path) {
      const bytes = await (await fileSystem.readBlob(path)).arrayBuffer();
      const digest = await globalThis.crypto.subtle.digest('SHA-256', bytes);
      return Array.from(new Uint8Array(digest), byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },
  };
}
