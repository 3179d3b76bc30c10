export function createShareSheet() {
  return {};
}
