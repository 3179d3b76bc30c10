export function createBrowserAudioPlayer() {
  return {};
}
