export function createFakeAudioPlayer() {
  return {};
}
