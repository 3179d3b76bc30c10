const AUDIO_CONTENT_PATTERN = /^audio of (\d+) ms$/;
const DEFAULT_DURATION_MS = 60000;

/** The content of a file that does not play, such as an unfinished recording. */
export const UNPLAYABLE_CONTENT = 'audio without an index';

/** Returns file content that plays for `durationMs`. Any other content plays for a minute. */
export function createAudioContent(durationMs) {
  return `audio of ${durationMs} ms`;
}

/** Resolves with the duration of a fake audio file, or null when it does not play. */
export async function readFakeDuration(blob) {
  const content = await blob.text();
  if (content === '' || content === UNPLAYABLE_CONTENT) {
    return null;
  }
  return Number(
    content.match(AUDIO_CONTENT_PATTERN)?.[1] ?? DEFAULT_DURATION_MS,
  );
}

/** Time passes only through `advancePlayback`. */
export function createFakeAudioPlayer(fileSystem) {
  let playback = null;

  function updatePlayback(changes) {
    if (playback === null) {
      throw new Error('No player instance');
    }
    Object.assign(playback, changes);
  }

  return {
    async startPlayback(path, options) {
      const durationMs = await readFakeDuration(
        await fileSystem.readBlob(path),
      );
      if (durationMs === null) {
        throw new Error('MediaPlayer error: what=1, extra=-2147483648');
      }
      playback = {...options, path, durationMs, isPlaying: true};
    },
    pausePlayback: async () => updatePlayback({isPlaying: false}),
    resumePlayback: async () => updatePlayback({isPlaying: true}),
    async stopPlayback() {
      playback = null;
    },
    setPosition: async positionMs => updatePlayback({positionMs}),
    setSpeed: async speed => updatePlayback({speed, isPlaying: true}),

    // The rest is for tests. The native adapter does not have it.

    /** Returns `{path, positionMs, speed, isPlaying}`, or null when stopped. */
    getPlayback: () => playback,

    advancePlayback(elapsedMs) {
      updatePlayback({positionMs: playback.positionMs + elapsedMs});
      const {positionMs, durationMs} = playback;
      playback.onProgress({positionMs, durationMs});
    },

    /** Emits the event that follows both the end of the file and an iOS interruption. */
    endPlayback() {
      updatePlayback({isPlaying: false});
      return playback.onEnd();
    },
  };
}
