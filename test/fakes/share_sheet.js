export function createFakeShareSheet() {
  return {};
}
