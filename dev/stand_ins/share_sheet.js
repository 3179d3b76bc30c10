export function createBrowserShareSheet() {
  return {};
}
