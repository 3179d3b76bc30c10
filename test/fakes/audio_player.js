const AUDIO_CONTENT_PATTERN = /^audio of (\d+) ms$/;
const DEFAULT_DURATION_MS = 60000;

/** The content of a file that does not play, such as an unfinished recording. */
export const UNPLAYABLE_CONTENT = 'audio without an index';

/** Returns file content that plays for `durationMs`. Any other content plays for a minute. */
export function createAudioContent(durationMs) {
  return `audio of ${durationMs} ms`;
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

  async function readDuration(path) {
    const content = await (await fileSystem.readBlob(path)).text();
    if (content === '' || content === UNPLAYABLE_CONTENT) {
      throw new Error('MediaPlayer error: what=1, extra=-2147483648');
    }
    return Number(
      content.match(AUDIO_CONTENT_PATTERN)?.[1] ?? DEFAULT_DURATION_MS,
    );
  }

  function endPlayback() {
    updatePlayback({isPlaying: false});
    return playback.onEnd();
  }

  return {
    async startPlayback(path, options) {
      const durationMs = await readDuration(path);
      playback = {...options, path, durationMs, isPlaying: true};
    },
    pausePlayback: async () => updatePlayback({isPlaying: false}),
    resumePlayback: async () => updatePlayback({isPlaying: true}),
    async stopPlayback() {
      playback = null;
    },
    setPosition: async positionMs => updatePlayback({positionMs}),
    setSpeed: async speed => updatePlayback({speed, isPlaying: true}),
    readDuration,

    // The rest is for tests. The native adapter does not have it.

    /** Returns `{path, positionMs, speed, isPlaying}`, or null when stopped. */
    getPlayback: () => playback,

    advancePlayback(elapsedMs) {
      updatePlayback({positionMs: playback.positionMs + elapsedMs});
      const {positionMs, durationMs} = playback;
      playback.onProgress({positionMs, durationMs});
    },

    /** Emits the event that follows both the end of the file and an iOS interruption. */
    endPlayback,
  };
}
