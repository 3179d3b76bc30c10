import {Platform} from 'react-native';
import {createSound} from 'react-native-nitro-sound';
import {logError} from '../utils/app_error';
import {readMp4Duration} from '../utils/mp4_duration';
import {acquireAudioFocus} from './audio_focus';
import {createFileSystem} from './file_system';

const PROGRESS_INTERVAL_SECONDS = 0.1;
const PROGRESS_TIMEOUT_MS = 4000;

// iOS release builds can corrupt the fields of an AudioSet (nitro-sound issue
// 782), so iOS records at the library's default of 192 kbit/s.
const FORMATS_BY_PLATFORM = {
  ios: {audioSet: undefined, bitsPerSecond: 192000},
  android: {audioSet: {AudioQuality: 'low'}, bitsPerSecond: 64000},
};

/** Records one m4a/AAC file at a time. */
export function createAudioRecorder() {
  const {audioSet, bitsPerSecond} = FORMATS_BY_PLATFORM[Platform.OS];
  const fileSystem = createFileSystem();
  const sound = createSound();
  let listeners = null;
  let progressTimer;
  let releaseAudioFocus;

  // On iOS, progress events cease after an interruption, but also while a list
  // scrolls, because their timer runs in the default run loop mode. Only
  // `pauseRecorder` tells the two apart: it rejects when nothing is recording.
  async function handleProgressTimeout() {
    try {
      await sound.pauseRecorder();
      if (listeners !== null) {
        await sound.resumeRecorder();
        restartProgressTimer();
      }
    } catch (error) {
      logError(error);
      listeners?.onInterruption();
    }
  }

  function restartProgressTimer() {
    clearTimeout(progressTimer);
    if (Platform.OS === 'ios' && listeners !== null) {
      progressTimer = setTimeout(handleProgressTimeout, PROGRESS_TIMEOUT_MS);
    }
  }

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  sound.addRecordBackListener(({currentPosition, currentMetering}) => {
    restartProgressTimer();
    listeners?.onProgress({
      elapsedMs: currentPosition,
      decibels: currentMetering,
    });
  });

  return {
    bytesPerSecond: bitsPerSecond / 8,

    /**
     * The directory of `path` must exist. `onProgress` receives `{elapsedMs, decibels}`.
     * After `onInterruption`, `stopRecording` must still be called.
     */
    async startRecording(path, {onProgress, onInterruption}) {
      if (Platform.OS === 'android') {
        releaseAudioFocus = await acquireAudioFocus(onInterruption);
      }
      try {
        await sound.startRecorder(path, audioSet, true);
      } catch (error) {
        await releaseAudioFocus?.();
        throw error;
      }
      listeners = {onProgress, onInterruption};
      restartProgressTimer();
    },

    /** Finishes the file. On Android it rejects when no audio was captured. */
    async stopRecording() {
      listeners = null;
      clearTimeout(progressTimer);
      try {
        await sound.stopRecorder();
      } finally {
        await releaseAudioFocus?.();
      }
    },

    /**
     * Resolves with milliseconds, or null for an unfinished file. A trial playback
     * would be audible, and fails during a call even when the file is whole.
     */
    async readDuration(path) {
      return readMp4Duration(
        (position, byteCount) =>
          fileSystem.readBytes(path, position, byteCount),
        await fileSystem.getFileSize(path),
      );
    },
  };
}
