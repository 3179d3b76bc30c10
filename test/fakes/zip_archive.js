export function createFakeZipArchive() {
  return {};
}
