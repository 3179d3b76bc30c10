import {when} from 'mobx';
import {MEGABYTE} from '../fixtures/sizes';
import {
  describeClip,
  readStoredClips,
  launchRecording,
  launchVoicePage,
} from '../fixtures/voice';

const NO_CLIPS = {durationsMs: [], fileCount: 0};

describe('recording', () => {
  test('stopRecording appends the clip to its page', async () => {
    const {recorder, page} = await launchRecording(4200.4, [
      describeClip(9000),
    ]);

    await recorder.stopRecording();

    expect(page.voice.clips.map(clip => clip.durationMs)).toEqual([9000, 4200]);
  });

  test('a recording continues on another page, and its clip stays on the first', async () => {
    const {recorder, audioRecorder, book, database, ids} =
      await launchRecording(1000);

    await book.goToIndex(1);
    audioRecorder.advanceRecording(2000);
    await recorder.stopRecording();

    expect(
      await database.execute('SELECT pageId, durationMs FROM voice_clips'),
    ).toEqual([{pageId: ids.Lecture, durationMs: 3000}]);
  });

  test('two quick starts make one clip', async () => {
    const app = await launchVoicePage();
    const {recorder, audioRecorder, page} = app;

    await Promise.all([
      recorder.startRecording(page.id),
      recorder.startRecording(page.id),
    ]);
    audioRecorder.advanceRecording(2000);
    await recorder.stopRecording();

    expect(await readStoredClips(app)).toEqual({
      durationsMs: [2000],
      fileCount: 1,
    });
  });

  test('two quick stops make one clip', async () => {
    const app = await launchRecording(2000);

    await Promise.all([
      app.recorder.stopRecording(),
      app.recorder.stopRecording(),
    ]);

    expect(await readStoredClips(app)).toEqual({
      durationsMs: [2000],
      fileCount: 1,
    });
  });

  test('a stop before the start has finished leaves no clip, and says why', async () => {
    const app = await launchVoicePage();

    app.recorder.startRecording(app.page.id);
    await app.recorder.stopRecording();

    expect(await readStoredClips(app)).toEqual(NO_CLIPS);
    expect(app.notices.current.title).toBe('Too short to keep');
  });

  test('a failed start leaves no clip, and says why', async () => {
    const app = await launchVoicePage();
    jest
      .spyOn(app.audioRecorder, 'startRecording')
      .mockRejectedValue(new Error('start failed.'));

    await app.recorder.startRecording(app.page.id);

    expect(await readStoredClips(app)).toEqual(NO_CLIPS);
    expect(app.notices.current.title).toBe('Recording couldn’t start');
  });

  test('the screen stays awake only while recording', async () => {
    const {recorder, page, services} = await launchVoicePage();
    const setActive = jest.spyOn(services.wakeLock, 'setActive');

    await recorder.startRecording(page.id);
    await recorder.stopRecording();

    expect(setActive.mock.calls).toEqual([[true], [false]]);
  });

  test('deleting the page ends its recording and removes the file', async () => {
    const app = await launchRecording(2000);

    await app.book.deletePage(app.page.id);

    expect(app.audioRecorder.isCapturing()).toBe(false);
    expect(await readStoredClips(app)).toEqual(NO_CLIPS);
  });

  test('deleting another page leaves the recording running', async () => {
    const {book, ids, audioRecorder} = await launchRecording(2000);

    await book.deletePage(ids.Notes);

    expect(audioRecorder.isCapturing()).toBe(true);
  });

  test('a clock that is set back does not shorten the recording', async () => {
    const {recorder, audioRecorder} = await launchRecording(42000);

    audioRecorder.advanceRecording(-3600000);

    expect(recorder.progress.elapsedText).toBe('0:42');
  });

  test.each([
    [-160, 0],
    [-27.5, 0.5],
    [3, 1],
  ])('%d dB shows as level %d', async (decibels, expectedLevel) => {
    const {recorder, audioRecorder} = await launchRecording(100);

    audioRecorder.advanceRecording(100, decibels);

    expect(recorder.progress.levels.at(-1)).toBe(expectedLevel);
  });
});

describe('automatic stops', () => {
  test.each([
    ['background', 5000, app => app.store.handleAppStateChange('background')],
    ['interruption', 5000, app => app.audioRecorder.simulateCall()],
    [
      'durationLimit',
      3600000,
      app => app.audioRecorder.advanceRecording(3595080),
    ],
  ])(
    'the reason %s saves a clip of %d ms',
    async (reason, durationMs, causeStop) => {
      const app = await launchRecording(5000);

      causeStop(app);
      await when(() => app.recorder.automaticStop !== null);

      expect(app.recorder.automaticStop).toEqual({pageId: app.page.id, reason});
      expect(await readStoredClips(app)).toEqual({
        durationsMs: [durationMs],
        fileCount: 1,
      });
    },
  );

  test('the inactive state of Control Center does not stop a recording', async () => {
    const {store, audioRecorder} = await launchRecording(5000);

    await store.handleAppStateChange('inactive');
    await store.handleAppStateChange('active');

    expect(audioRecorder.isCapturing()).toBe(true);
    expect(store.notices.current).toBeNull();
  });

  test('backgrounding during the start releases the microphone', async () => {
    const {store, recorder, audioRecorder, page} = await launchVoicePage();

    await Promise.all([
      recorder.startRecording(page.id),
      store.handleAppStateChange('background'),
    ]);

    expect(audioRecorder.isCapturing()).toBe(false);
  });

  test('deleting the page withdraws the offer to continue', async () => {
    const {recorder, audioRecorder, book, page} = await launchRecording(5000);
    await audioRecorder.simulateCall();

    await book.deletePage(page.id);

    expect(recorder.automaticStop).toBeNull();
  });
});

describe('free space', () => {
  async function startWithFreeSpace(freeBytes) {
    const app = await launchVoicePage();
    app.services.fileSystem.setFreeSpace(freeBytes);
    await app.recorder.startRecording(app.page.id);
    return app;
  }

  test('too little is reported before recording starts', async () => {
    const app = await startWithFreeSpace(MEGABYTE);

    expect(app.notices.current.message).toBe(
      'Free up 19.5 MB on your phone, then try again.',
    );
    expect(await readStoredClips(app)).toEqual(NO_CLIPS);
  });

  test('space for less than an hour is reported in minutes', async () => {
    const {notices} = await startWithFreeSpace(25 * MEGABYTE);

    expect(notices.current.message).toBe(
      'There is room to record for 10 minutes.',
    );
  });

  test('a recording stops before it fills the disk', async () => {
    const {recorder, audioRecorder} = await startWithFreeSpace(25 * MEGABYTE);

    audioRecorder.advanceRecording(11 * 60000);
    await when(() => recorder.automaticStop !== null);

    expect(recorder.automaticStop.reason).toBe('storageLimit');
  });

  test('a recording is saved before other writes take the last free space', async () => {
    const app = await launchRecording(5000);
    const {fileSystem} = app.services;
    jest.useFakeTimers();

    fileSystem.setFreeSpace(MEGABYTE);
    app.audioRecorder.advanceRecording(5000);
    await jest.advanceTimersByTimeAsync(0);
    fileSystem.setFreeSpace(0);
    await app.recorder.stopRecording();

    expect((await readStoredClips(app)).durationsMs).toEqual([10000]);
  });
});

describe('microphone permission', () => {
  async function startWhileDenied() {
    const app = await launchVoicePage();
    app.services.permissions.setPermission('microphone', false);
    await app.recorder.startRecording(app.page.id);
    return app;
  }

  test('a refusal creates no clip', async () => {
    const app = await startWhileDenied();

    expect(await readStoredClips(app)).toEqual(NO_CLIPS);
  });

  test.each([
    [true, false],
    [false, true],
  ])(
    'returning from Settings with isGranted %s sets isMicrophoneDenied to %s',
    async (isGranted, expectedIsDenied) => {
      const {store, recorder, services} = await startWhileDenied();

      services.permissions.setPermission('microphone', isGranted);
      await store.handleAppStateChange('active');

      expect(recorder.isMicrophoneDenied).toBe(expectedIsDenied);
    },
  );

  test('the background state of Android’s dialog does not stop the recording', async () => {
    const {store, recorder, page, services} = await launchVoicePage();
    let stateChanges;
    jest
      .spyOn(services.permissions, 'requestPermission')
      .mockImplementation(async () => {
        stateChanges = ['background', 'active'].map(appState =>
          store.handleAppStateChange(appState),
        );
        return true;
      });

    await recorder.startRecording(page.id);
    await Promise.all(stateChanges);

    expect(recorder.isRecording).toBe(true);
  });
});
