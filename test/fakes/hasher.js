export function createFakeHasher() {
  return {};
}
