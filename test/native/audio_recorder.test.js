import {DeviceEventEmitter, Platform} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {createSound} from 'react-native-nitro-sound';
import {createAudioRecorder} from '../../src/native/audio_recorder';

jest.mock('react-native-incall-manager', () => ({
  requestAudioFocus: jest.fn(),
  abandonAudioFocus: jest.fn(),
}));
jest.mock('react-native-nitro-sound', () => ({createSound: jest.fn()}));
jest.mock('../../src/native/file_system', () => ({
  createFileSystem: jest.fn(),
}));

const PATH = '/media/a.m4a';
const PROGRESS_EVENT = {
  isRecording: true,
  currentPosition: 1200,
  currentMetering: -31,
  recordSecs: 1200,
};

beforeEach(() => {
  jest.useFakeTimers();
  DeviceEventEmitter.removeAllListeners('onAudioFocusChange');
  InCallManager.requestAudioFocus.mockResolvedValue(
    'AUDIOFOCUS_REQUEST_GRANTED',
  );
  InCallManager.abandonAudioFocus.mockClear();
});

function createRecorder(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const sound = {
    setSubscriptionDuration: jest.fn(),
    addRecordBackListener: listener => (sound.emitProgress = listener),
    startRecorder: jest.fn(async () => `file://${PATH}`),
    stopRecorder: jest.fn(async () => `file://${PATH}`),
    pauseRecorder: jest.fn(async () => 'Recorder paused'),
    resumeRecorder: jest.fn(async () => 'Recorder resumed'),
  };
  createSound.mockReturnValue(sound);
  return {sound, recorder: createAudioRecorder()};
}

async function startRecording(platform) {
  const {sound, recorder} = createRecorder(platform);
  const listeners = {onProgress: jest.fn(), onInterruption: jest.fn()};
  await recorder.startRecording(PATH, listeners);
  return {sound, recorder, ...listeners};
}

test.each([
  ['ios', undefined],
  ['android', {AudioQuality: 'low'}],
])(
  '%s records with metering and the AudioSet %j',
  async (platform, expectedAudioSet) => {
    const {sound} = await startRecording(platform);

    expect(sound.startRecorder).toHaveBeenCalledWith(
      PATH,
      expectedAudioSet,
      true,
    );
  },
);

test('a recording event is reported as progress', async () => {
  const {sound, onProgress} = await startRecording('ios');

  sound.emitProgress(PROGRESS_EVENT);

  expect(onProgress).toHaveBeenCalledWith({elapsedMs: 1200, decibels: -31});
});

test('the events that Android sends after a failed stop are ignored', async () => {
  const {sound, recorder, onProgress} = await startRecording('android');
  sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed.'));
  await expect(recorder.stopRecording()).rejects.toThrow('stop failed.');

  sound.emitProgress(PROGRESS_EVENT);

  expect(onProgress).not.toHaveBeenCalled();
});

describe('on iOS', () => {
  test('stalled progress of an inactive recorder is an interruption', async () => {
    const {sound, onInterruption} = await startRecording('ios');
    sound.pauseRecorder.mockRejectedValue(
      new Error('Recorder is not recording'),
    );

    await jest.runOnlyPendingTimersAsync();

    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  test('stalled progress during a scroll leaves the recording running', async () => {
    const {sound, onInterruption} = await startRecording('ios');

    await jest.runOnlyPendingTimersAsync();

    expect(sound.resumeRecorder).toHaveBeenCalledTimes(1);
    expect(onInterruption).not.toHaveBeenCalled();
  });

  test('each event postpones the progress timeout', async () => {
    const {sound} = await startRecording('ios');

    await jest.advanceTimersByTimeAsync(3000);
    sound.emitProgress(PROGRESS_EVENT);
    await jest.advanceTimersByTimeAsync(3000);

    expect(sound.pauseRecorder).not.toHaveBeenCalled();
  });

  test('stopRecording cancels the progress timeout', async () => {
    const {recorder} = await startRecording('ios');

    await recorder.stopRecording();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('on Android', () => {
  test.each([
    ['AUDIOFOCUS_LOSS', 1],
    ['AUDIOFOCUS_LOSS_TRANSIENT', 1],
    ['AUDIOFOCUS_LOSS_TRANSIENT_CAN_DUCK', 0],
    ['AUDIOFOCUS_GAIN', 0],
  ])('%s reports %d interruptions', async (eventText, expectedCount) => {
    const {onInterruption} = await startRecording('android');

    DeviceEventEmitter.emit('onAudioFocusChange', {eventText});

    expect(onInterruption).toHaveBeenCalledTimes(expectedCount);
  });

  test('a recording does not start while a call holds the audio focus', async () => {
    const {sound, recorder} = createRecorder('android');
    InCallManager.requestAudioFocus.mockResolvedValue(
      'AUDIOFOCUS_REQUEST_FAILED',
    );

    await expect(recorder.startRecording(PATH, {})).rejects.toThrow(
      'AUDIOFOCUS_REQUEST_FAILED',
    );

    expect(sound.startRecorder).not.toHaveBeenCalled();
  });

  test('a failed start releases the audio focus', async () => {
    const {sound, recorder} = createRecorder('android');
    sound.startRecorder.mockRejectedValue(new Error('start failed.'));

    await expect(recorder.startRecording(PATH, {})).rejects.toThrow(
      'start failed.',
    );

    expect(InCallManager.abandonAudioFocus).toHaveBeenCalledTimes(1);
  });

  test('stopRecording releases the audio focus', async () => {
    const {recorder} = await startRecording('android');

    await recorder.stopRecording();

    expect(InCallManager.abandonAudioFocus).toHaveBeenCalledTimes(1);
    expect(DeviceEventEmitter.listenerCount('onAudioFocusChange')).toBe(0);
  });
});
