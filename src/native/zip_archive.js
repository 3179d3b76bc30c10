export function createZipArchive() {
  return {};
}
