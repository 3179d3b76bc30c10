import {
  describeClip,
  readStoredClips,
  launchRecording,
  launchVoicePage,
} from '../fixtures/voice';

test('deleteClip removes the row and its file', async () => {
  const app = await launchVoicePage([1000, 2000].map(describeClip));
  const {voice} = app.page;

  await voice.deleteClip(voice.clips[0].id);

  expect(await readStoredClips(app)).toEqual({
    durationsMs: [2000],
    fileCount: 1,
  });
});

test('deleteClip during a recording keeps sortIndex contiguous', async () => {
  const {page, recorder, database} = await launchRecording(2000, [
    describeClip(1000),
  ]);

  await page.voice.deleteClip(page.voice.clips[0].id);
  await recorder.stopRecording();

  expect(
    await database.execute('SELECT sortIndex, durationMs FROM voice_clips'),
  ).toEqual([{sortIndex: 0, durationMs: 2000}]);
});

test('a failed deleteClip keeps the clip and shows the error', async () => {
  const app = await launchVoicePage([describeClip(1000)]);
  app.services.database.setDiskFull(true);

  await app.page.voice.deleteClip(app.page.voice.clips[0].id);

  expect(await readStoredClips(app)).toEqual({
    durationsMs: [1000],
    fileCount: 1,
  });
  expect(app.notices.current.title).toBe('Your phone is out of space');
});

test('a clip without its file is marked as missing', async () => {
  const {page} = await launchVoicePage([
    describeClip(1000),
    {durationMs: 2000},
  ]);

  expect(page.voice.clips.map(clip => clip.isMissing)).toEqual([false, true]);
});

test('the clip that is being recorded is not listed', async () => {
  const {page} = await launchRecording(2000);

  await page.voice.loadContent();

  expect(page.voice.clips).toEqual([]);
});
