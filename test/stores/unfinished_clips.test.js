import {relaunchApp} from '../fixtures/app';
import {readStoredClips, launchRecording} from '../fixtures/voice';

async function stopWithFullDatabase() {
  const app = await launchRecording(5000);
  app.services.database.setDiskFull(true);
  await app.recorder.stopRecording();
  app.services.database.setDiskFull(false);
  return app;
}

test('after a kill, a finished file becomes a clip', async () => {
  const killedApp = await launchRecording(5000);
  await killedApp.audioRecorder.stopRecording();

  const app = await relaunchApp(killedApp);

  expect(await readStoredClips(app)).toEqual({
    durationsMs: [5000],
    fileCount: 1,
  });
  expect(app.store.notices.current.title).toBe('Recording recovered');
});

test('after a kill, an unfinished file is removed and reported as lost', async () => {
  const app = await relaunchApp(await launchRecording(5000));

  expect(await readStoredClips(app)).toEqual({durationsMs: [], fileCount: 0});
  expect(app.store.notices.current.title).toBe('A recording was lost');
});

test('a recorder that fails to finish its file leaves no broken clip', async () => {
  const app = await launchRecording(5000);
  app.services.fileSystem.setFreeSpace(0);

  await app.recorder.stopRecording();

  expect(await readStoredClips(app)).toEqual({durationsMs: [], fileCount: 0});
  expect(app.notices.current.title).toBe('A recording was lost');
});

test('a failed save is reported', async () => {
  const {notices} = await stopWithFullDatabase();

  expect(notices.current.title).toBe('Your recording isn’t on its page yet');
});

test('a failed save is repeated on foregrounding', async () => {
  const {store, page} = await stopWithFullDatabase();

  await store.handleAppStateChange('active');

  expect(page.voice.clips).toMatchObject([{durationMs: 5000}]);
});

test('a read error during recovery keeps the file', async () => {
  const app = await stopWithFullDatabase();
  jest
    .spyOn(app.audioRecorder, 'readDuration')
    .mockRejectedValue(new Error('EIO'));

  await app.recorder.recoverUnfinishedClips();

  expect(await readStoredClips(app)).toMatchObject({fileCount: 1});
});
