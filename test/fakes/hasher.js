export async function hashBytes(bytes) {
  const digest = await globalThis.crypto.subtle.digest('SHA-256', bytes);
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

export function createFakeHasher(fileSystem) {
  return {
    async hashFile(path) {
      const blob = await fileSystem.readBlob(path);
      return hashBytes(new Uint8Array(await blob.arrayBuffer()));
    },
  };
}
