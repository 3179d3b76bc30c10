export function createHasher() {
  return {};
}
