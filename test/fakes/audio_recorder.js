export function createFakeAudioRecorder() {
  return {};
}
