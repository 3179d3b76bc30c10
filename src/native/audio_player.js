import {createSound} from 'react-native-nitro-sound';

const PROGRESS_INTERVAL_SECONDS = 0.25;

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
  };
}
