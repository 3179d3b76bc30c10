export function createBrowserAudioRecorder() {
  return {};
}
