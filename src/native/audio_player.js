export function createAudioPlayer() {
  return {};
}
