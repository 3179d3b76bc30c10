export function createBrowserHasher() {
  return {};
}
