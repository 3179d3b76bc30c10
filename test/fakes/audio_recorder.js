import {
  createAudioContent,
  readFakeDuration,
  UNPLAYABLE_CONTENT,
} from './audio_player';

/** Time passes only through `advanceRecording`. A file plays only after a stop. */
export function createFakeAudioRecorder(fileSystem) {
  let recording = null;

  return {
    bytesPerSecond: 8000,

    async startRecording(path, listeners) {
      if (recording !== null) {
        throw new Error('start failed: the microphone is in use');
      }
      await fileSystem.writeBlob(path, new Blob([UNPLAYABLE_CONTENT]));
      recording = {...listeners, path, elapsedMs: 0};
    },

    async stopRecording() {
      const {path, elapsedMs} = recording;
      recording = null;
      if (elapsedMs === 0) {
        throw new Error('stop failed.');
      }
      await fileSystem.writeBlob(
        path,
        new Blob([createAudioContent(elapsedMs)]),
      );
    },

    readDuration: async path =>
      readFakeDuration(await fileSystem.readBlob(path)),

    // The rest is for tests. The native adapter does not have it.

    isCapturing: () => recording !== null,

    advanceRecording(durationMs, decibels = -20) {
      recording.elapsedMs += durationMs;
      recording.onProgress({elapsedMs: recording.elapsedMs, decibels});
    },

    simulateCall: () => recording?.onInterruption(),
  };
}
