import {Platform} from 'react-native';
import {createSound} from 'react-native-nitro-sound';
import {createAudioRecorder} from '../../src/native/audio_recorder';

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
});

async function startRecording(platformName) {
  jest.replaceProperty(Platform, 'OS', platformName);
  const sound = {
    setSubscriptionDuration: jest.fn(),
    addRecordBackListener: listener => (sound.emitProgress = listener),
    startRecorder: jest.fn(async () => `file://${PATH}`),
    stopRecorder: jest.fn(async () => `file://${PATH}`),
    pauseRecorder: jest.fn(async () => 'Recorder paused'),
    resumeRecorder: jest.fn(async () => 'Recorder resumed'),
  };
  createSound.mockReturnValue(sound);
  const recorder = createAudioRecorder();
  const listeners = {onProgress: jest.fn(), onInterruption: jest.fn()};
  await recorder.startRecording(PATH, listeners);
  return {sound, recorder, ...listeners};
}

test.each([
  ['ios', undefined],
  ['android', {AudioQuality: 'low'}],
])(
  '%s records with metering and the AudioSet %j',
  async (platformName, expectedAudioSet) => {
    const {sound} = await startRecording(platformName);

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
