import {formatBytes} from '../formatting';

export const VOICE_MESSAGES = {
  AUDIO_FILE_MISSING: () => ({
    title: 'File missing',
    message: 'This audio is no longer on your phone.',
  }),
  PLAYBACK_FAILED: () => ({
    title: 'This audio can’t be played',
    message:
      'If you’re on a call, try again afterwards. Otherwise the file may be damaged, or in a format this phone doesn’t play.',
  }),
  PLAYBACK_DURING_RECORDING: () => ({
    title: 'You’re recording',
    message: 'Stop the recording to play audio.',
  }),
  RECORDING_SPACE_INSUFFICIENT: ({missingBytes}) => ({
    title: 'Not enough space to record',
    message: `Free up ${formatBytes(missingBytes)} on your phone, then try again.`,
  }),
  RECORDING_START_FAILED: () => ({
    title: 'Recording couldn’t start',
    message:
      'A call or another app may be using the microphone. Try again when it has finished.',
  }),
  RECORDING_TOO_SHORT: () => ({
    title: 'Too short to keep',
    message: 'Record for at least a second.',
  }),
  RECORDING_LOST: () => ({
    title: 'A recording was lost',
    message: 'It was cut off before it could be saved, and doesn’t play.',
  }),
  RECORDING_SAVE_DEFERRED: () => ({
    title: 'Your recording isn’t on its page yet',
    message:
      'The audio is safe, and is added when you next open the app. Check that your phone has free space.',
  }),
};
