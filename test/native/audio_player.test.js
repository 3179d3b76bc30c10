import {createSound} from 'react-native-nitro-sound';
import {createAudioPlayer} from '../../src/native/audio_player';

jest.mock('react-native-nitro-sound', () => ({createSound: jest.fn()}));

/** Like the Android source, it rejects every command until `startPlayer` has resolved. */
function mockSound() {
  let isStarted = false;
  const mockCommand = () =>
    jest.fn(async () => {
      if (!isStarted) {
        throw new Error('No player instance');
      }
    });
  const sound = {
    setSubscriptionDuration: jest.fn(),
    addPlayBackListener: listener => (sound.emitProgress = listener),
    addPlaybackEndListener: listener => (sound.emitEnd = listener),
    startPlayer: jest.fn(async path => {
      isStarted = await Promise.resolve(true);
      return path;
    }),
    seekToPlayer: mockCommand(),
    setPlaybackSpeed: mockCommand(),
    pausePlayer: mockCommand(),
    resumePlayer: mockCommand(),
    stopPlayer: jest.fn(async () => 'Player stopped'),
  };
  createSound.mockReturnValue(sound);
  return sound;
}

async function startPlayback(options) {
  const sound = mockSound();
  const player = createAudioPlayer();
  const listeners = {onProgress: jest.fn(), onEnd: jest.fn()};
  await player.startPlayback('/media/a.m4a', {
    positionMs: 0,
    speed: 1,
    ...listeners,
    ...options,
  });
  return {sound, player, ...listeners};
}

test('startPlayback applies the position and the speed once the player exists', async () => {
  const {sound} = await startPlayback({positionMs: 4000, speed: 1.5});

  expect(sound.startPlayer).toHaveBeenCalledWith('/media/a.m4a');
  expect(sound.seekToPlayer).toHaveBeenCalledWith(4000);
  expect(sound.setPlaybackSpeed).toHaveBeenCalledWith(1.5);
});

test('a playback event is reported as progress', async () => {
  const {sound, onProgress} = await startPlayback();

  sound.emitProgress({isMuted: false, currentPosition: 250, duration: 9000});

  expect(onProgress).toHaveBeenCalledWith({positionMs: 250, durationMs: 9000});
});

test('the final events report the end but no position', async () => {
  const {sound, onProgress, onEnd} = await startPlayback();

  sound.emitProgress({isMuted: false, currentPosition: 9000, duration: 9000});
  sound.emitEnd({currentPosition: 9000, duration: 9000});

  expect(onProgress).not.toHaveBeenCalled();
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test.each([
  ['pausePlayback', 'pausePlayer', []],
  ['resumePlayback', 'resumePlayer', []],
  ['stopPlayback', 'stopPlayer', []],
  ['setPosition', 'seekToPlayer', [1500]],
  ['setSpeed', 'setPlaybackSpeed', [2]],
])('%s calls %s', async (methodName, libraryMethodName, parameters) => {
  const {sound, player} = await startPlayback();

  await player[methodName](...parameters);

  expect(sound[libraryMethodName]).toHaveBeenLastCalledWith(...parameters);
});
