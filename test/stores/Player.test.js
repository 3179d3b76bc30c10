import {UNPLAYABLE_CONTENT} from '../fakes/audio_player';
import {
  describeClip,
  launchRecording,
  launchVoicePage,
} from '../fixtures/voice';

const CLIPS = [60000, 30000].map(describeClip);

/** Plays the first clip, which lasts a minute, up to `positionMs`. */
async function launchPlayback(positionMs) {
  const app = await launchVoicePage(CLIPS);
  const [filePath] = app.filePaths;
  await app.player.playFile(filePath);
  app.audioPlayer.advancePlayback(positionMs);
  return {...app, filePath};
}

test('the position follows playback', async () => {
  const {player, filePath} = await launchPlayback(4000);

  expect(player.getPositionMs(filePath)).toBe(4000);
});

test('of two quick plays, the second file is the one that sounds', async () => {
  const {player, audioPlayer, filePaths} = await launchVoicePage(CLIPS);

  await Promise.all(filePaths.map(filePath => player.playFile(filePath)));

  expect(audioPlayer.getPlayback().path).toContain(filePaths[1]);
  expect(player.currentFilePath).toBe(filePaths[1]);
});

test.each(['pausePlayback', 'stopPlayback'])(
  'after %s, a file continues from its position',
  async actionName => {
    const {player, audioPlayer, filePath} = await launchPlayback(4000);
    await player[actionName]();

    await player.playFile(filePath);

    expect(audioPlayer.getPlayback()).toMatchObject({
      positionMs: 4000,
      isPlaying: true,
    });
  },
);

test('a seek before playing sets the start position', async () => {
  const {player, audioPlayer, filePaths} = await launchVoicePage(CLIPS);

  await player.seekFile(filePaths[0], 20000);
  await player.playFile(filePaths[0]);

  expect(audioPlayer.getPlayback().positionMs).toBe(20000);
});

test('a seek in another file does not move the one that plays', async () => {
  const {player, audioPlayer, filePaths} = await launchPlayback(4000);

  await player.seekFile(filePaths[1], 20000);

  expect(audioPlayer.getPlayback().positionMs).toBe(4000);
});

test.each([
  [20000, 15000, 35000],
  [20000, -15000, 5000],
  [4000, -15000, 0],
  [50000, 15000, 60000],
])(
  'from %d ms, a skip of %d ms reaches %d ms',
  async (positionMs, offsetMs, expectedPositionMs) => {
    const {player, audioPlayer, filePath} = await launchPlayback(positionMs);

    await player.seekFileBy(filePath, offsetMs);

    expect(audioPlayer.getPlayback().positionMs).toBe(expectedPositionMs);
  },
);

test.each([
  [1, 1.5],
  [2, 2],
  [3, 1],
])('%d calls of cycleSpeed give speed %d', async (callCount, expectedSpeed) => {
  const {player, audioPlayer} = await launchPlayback(0);

  await Promise.all(Array.from({length: callCount}, () => player.cycleSpeed()));

  expect(audioPlayer.getPlayback().speed).toBe(expectedSpeed);
});

test('a speed change does not resume a paused file', async () => {
  const {player, audioPlayer} = await launchPlayback(4000);
  await player.pausePlayback();

  await player.cycleSpeed();

  expect(audioPlayer.getPlayback().isPlaying).toBe(false);
});

test('a speed chosen while paused applies on resuming', async () => {
  const {player, audioPlayer, filePath} = await launchPlayback(4000);
  await player.pausePlayback();
  await player.cycleSpeed();

  await player.playFile(filePath);

  expect(audioPlayer.getPlayback().speed).toBe(1.5);
});

test.each([
  ['the end of the file rewinds it', 59800, 0],
  ['an interruption keeps the position', 20000, 20000],
])('%s', async (title, positionMs, expectedPositionMs) => {
  const {player, audioPlayer, filePath} = await launchPlayback(positionMs);

  await audioPlayer.endPlayback();

  expect(player.isPlaying).toBe(false);
  expect(player.getPositionMs(filePath)).toBe(expectedPositionMs);
});

test('backgrounding pauses playback', async () => {
  const {store, audioPlayer} = await launchPlayback(4000);

  await store.handleAppStateChange('background');

  expect(audioPlayer.getPlayback().isPlaying).toBe(false);
});

test('stopFile stops a file that is still starting', async () => {
  const {player, audioPlayer, filePaths} = await launchVoicePage(CLIPS);

  await Promise.all([
    player.playFile(filePaths[0]),
    player.stopFile(filePaths[0]),
  ]);

  expect(audioPlayer.getPlayback()).toBeNull();
});

test('stopFile leaves another file playing', async () => {
  const {player, audioPlayer, filePaths} = await launchPlayback(4000);

  await player.stopFile(filePaths[1]);

  expect(audioPlayer.getPlayback().isPlaying).toBe(true);
});

test('deleting the clip stops its playback', async () => {
  const {page, audioPlayer} = await launchPlayback(4000);

  await page.voice.deleteClip(page.voice.clips[0].id);

  expect(audioPlayer.getPlayback()).toBeNull();
});

test('starting a recording stops playback', async () => {
  const {recorder, page, audioPlayer} = await launchPlayback(4000);

  await recorder.startRecording(page.id);

  expect(audioPlayer.getPlayback()).toBeNull();
});

test('nothing plays during a recording', async () => {
  const {player, audioPlayer, notices, filePaths} = await launchRecording(
    1000,
    CLIPS,
  );

  await player.playFile(filePaths[0]);

  expect(audioPlayer.getPlayback()).toBeNull();
  expect(notices.current.message).toBe('Stop the recording to play audio.');
});

test.each([
  ['File missing', undefined],
  ['This audio can’t be played', UNPLAYABLE_CONTENT],
])('a file that does not play shows "%s"', async (expectedTitle, content) => {
  const {player, notices, filePaths} = await launchVoicePage([
    {durationMs: 1000, content},
  ]);

  await player.playFile(filePaths[0]);

  expect(notices.current.title).toBe(expectedTitle);
  expect(player.currentFilePath).toBeNull();
});
