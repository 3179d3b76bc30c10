const DECODING_SAMPLE_RATE = 8000;

/** Resolves with milliseconds, and rejects when the browser cannot decode `blob`. */
export async function decodeDuration(blob) {
  const context = new OfflineAudioContext(1, 1, DECODING_SAMPLE_RATE);
  const {duration} = await context.decodeAudioData(await blob.arrayBuffer());
  return Math.round(duration * 1000);
}

export function createBrowserAudioPlayer(fileSystem) {
  const audio = new Audio();

  return {
    async startPlayback(path, {positionMs, speed, onProgress, onEnd}) {
      audio.src = await fileSystem.getFileUri(path);
      audio.currentTime = positionMs / 1000;
      audio.playbackRate = speed;
      audio.onended = () => onEnd();
      await audio.play();
      // MediaRecorder writes a stream, whose header may have no duration.
      const durationMs = Number.isFinite(audio.duration)
        ? audio.duration * 1000
        : await decodeDuration(await fileSystem.readBlob(path));
      audio.ontimeupdate = () =>
        onProgress({positionMs: audio.currentTime * 1000, durationMs});
    },

    pausePlayback: async () => audio.pause(),
    resumePlayback: () => audio.play(),

    async stopPlayback() {
      audio.ontimeupdate = null;
      audio.onended = null;
      const fileUri = audio.src;
      audio.removeAttribute('src');
      audio.load();
      URL.revokeObjectURL(fileUri);
    },

    async setPosition(positionMs) {
      audio.currentTime = positionMs / 1000;
    },

    async setSpeed(speed) {
      audio.playbackRate = speed;
    },

    /** For tests. The native adapter does not have it. */
    getPlayback: () => ({
      isPlaying: !audio.paused,
      positionMs: audio.currentTime * 1000,
      speed: audio.playbackRate,
    }),
  };
}
