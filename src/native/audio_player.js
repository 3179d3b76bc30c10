import {createSound} from 'react-native-nitro-sound';

const PROGRESS_INTERVAL_SECONDS = 0.25;
const DURATION_TIMEOUT_MS = 5000;

/** The library has no duration query, so this plays `path` muted until its first event. */
async function readDuration(path) {
  const sound = createSound();
  let timer;
  try {
    return await new Promise((resolve, reject) => {
      timer = setTimeout(
        () => reject(new Error(`no playback event for path ${path}`)),
        DURATION_TIMEOUT_MS,
      );
      sound.addPlayBackListener(({duration}) => resolve(Math.round(duration)));
      sound
        .startPlayer(path)
        .then(() => sound.setVolume(0))
        .catch(reject);
    });
  } finally {
    clearTimeout(timer);
    await sound.stopPlayer();
  }
}

/** Plays one file at a time. Pausing, resuming, seeking and `setSpeed` need a started playback. */
export function createAudioPlayer() {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);

  return {
    /**
     * `onProgress` receives `{positionMs, durationMs}`. `onEnd` follows the end of
     * the file, and on iOS an interruption too.
     */
    async startPlayback(path, {positionMs, speed, onProgress, onEnd}) {
      sound.addPlayBackListener(({currentPosition, duration}) => {
        // The final event reports the full duration, even after an interruption.
        if (currentPosition < duration) {
          onProgress({positionMs: currentPosition, durationMs: duration});
        }
      });
      sound.addPlaybackEndListener(() => onEnd());
      await sound.startPlayer(path);
      if (positionMs > 0) {
        await sound.seekToPlayer(positionMs);
      }
      await sound.setPlaybackSpeed(speed);
    },

    pausePlayback: () => sound.pausePlayer(),
    resumePlayback: () => sound.resumePlayer(),
    stopPlayback: () => sound.stopPlayer(),
    setPosition: positionMs => sound.seekToPlayer(positionMs),

    /** On Android this also resumes a paused playback. */
    setSpeed: speed => sound.setPlaybackSpeed(speed),

    /** Resolves with milliseconds, and rejects when the file does not play. */
    readDuration,
  };
}
