export function createBrowserZipArchive() {
  return {};
}
