import {Mutex} from 'async-mutex';
import {getEnv, types} from 'mobx-state-tree';
import {listUnfinishedClips, readClip} from '../database/clip_repository';
import {readPage} from '../database/page_repository';
import {AppError, logError} from '../utils/app_error';
import {formatCount} from '../utils/formatting';
import {
  getDurationLimitMs,
  isReserveDepleted,
  MAX_CLIP_DURATION_MS,
  MIN_CLIP_DURATION_MS,
} from '../utils/recording_limits';
import {MINUTE_MS} from '../utils/timestamps';
import RecordingProgress from './models/RecordingProgress';
import {getStores, runOperation} from './operations';
import {
  createUnfinishedClip,
  discardClip,
  recoverClip,
  saveClip,
} from './unfinished_clips';

const SPACE_CHECK_INTERVAL_MS = 2000;

/** The one recording that can run. It belongs to the app, so it outlives its page's screen. */
const Recorder = types
  .model('Recorder', {progress: types.optional(RecordingProgress, {})})
  .volatile(() => ({
    isStarting: false,
    /** The `{id, pageId, bookId, filePath}` that is being recorded, or null. */
    clip: null,
    /**
     * `{pageId, reason}` after a recording was saved without the user stopping it.
     * `reason` is 'durationLimit', 'storageLimit', 'interruption' or 'background'.
     */
    automaticStop: null,
    isMicrophoneDenied: false,
    /** The page whose recording controls are on screen, or null. */
    visiblePageId: null,
  }))
  .views(self => ({
    get isRecording() {
      return self.clip !== null;
    },

    get isBusy() {
      return self.isStarting || self.isRecording;
    },
  }))
  .actions(self => ({
    updateState(changes) {
      Object.assign(self, changes);
    },

    setVisiblePageId(pageId) {
      self.visiblePageId = pageId;
    },

    /** Keeps the recording bar's link valid when its page moves to another book. */
    handlePageMove(pageId, bookId) {
      if (self.clip?.pageId === pageId) {
        self.clip = {...self.clip, bookId};
      }
    },

    dismissAutomaticStop() {
      self.automaticStop = null;
    },
  }))
  .actions(self => {
    const {audioRecorder, database, fileSystem, mediaStorage, permissions} =
      getEnv(self);
    const mutex = new Mutex();
    let isInBackground = false;
    let lastSpaceCheckMs = 0;

    function runCommand(command) {
      return mutex.runExclusive(() => runOperation(self, command));
    }

    /** A recorder that cannot write its file's index loses the whole recording. */
    async function checkFreeSpace() {
      if (isReserveDepleted(await fileSystem.getFreeSpace())) {
        await stopCapture('storageLimit');
      }
    }

    function handleProgress(reading, limitMs) {
      self.progress.addReading(reading);
      if (reading.elapsedMs >= limitMs) {
        stopCapture(
          limitMs < MAX_CLIP_DURATION_MS ? 'storageLimit' : 'durationLimit',
        );
      } else if (
        reading.elapsedMs - lastSpaceCheckMs >=
        SPACE_CHECK_INTERVAL_MS
      ) {
        lastSpaceCheckMs = reading.elapsedMs;
        checkFreeSpace().catch(logError);
      }
    }

    async function startCapture(pageId) {
      const {notices, player} = getStores(self);
      const limitMs = getDurationLimitMs(
        await fileSystem.getFreeSpace(),
        audioRecorder.bytesPerSecond,
      );
      await player.stopPlayback();
      const clip = await createUnfinishedClip(self, pageId);
      const path = mediaStorage.resolveFilePath(clip.filePath);
      self.progress.resetReadings();
      lastSpaceCheckMs = 0;
      try {
        await audioRecorder.startRecording(path, {
          onProgress: reading => handleProgress(reading, limitMs),
          onInterruption: () => stopCapture('interruption'),
        });
      } catch (error) {
        await discardClip(self, clip);
        throw new AppError('RECORDING_START_FAILED', error.message);
      }
      self.updateState({clip, automaticStop: null});
      if (limitMs < MAX_CLIP_DURATION_MS) {
        const minuteCount = Math.floor(limitMs / MINUTE_MS);
        notices.showNotice({
          title: 'Your phone is nearly full',
          message: `There is room to record for ${formatCount(minuteCount, 'minute')}.`,
        });
      }
    }

    /** Resolves with whether the recorder finished its file. */
    async function releaseMicrophone() {
      try {
        await audioRecorder.stopRecording();
        return true;
      } catch (error) {
        logError(error);
        return false;
      } finally {
        self.updateState({clip: null});
      }
    }

    /** `reason` is that of `automaticStop`, or null when the user stops. */
    function stopCapture(reason) {
      return runCommand(async () => {
        const {clip} = self;
        if (clip === null) {
          return;
        }
        const isFileFinished = await releaseMicrophone();
        const {elapsedMs} = self.progress;
        if (elapsedMs < MIN_CLIP_DURATION_MS) {
          await discardClip(self, clip);
          throw new AppError(
            'RECORDING_TOO_SHORT',
            `elapsedMs ${elapsedMs} is below the minimum of ${MIN_CLIP_DURATION_MS}`,
          );
        }
        if (isFileFinished) {
          await saveClip(self, clip, elapsedMs);
        } else {
          await recoverClip(self, clip);
        }
        if (reason !== null) {
          self.updateState({automaticStop: {pageId: clip.pageId, reason}});
        }
      });
    }

    return {
      /** Does nothing while another recording is starting or running. */
      async startRecording(pageId) {
        if (self.isBusy) {
          return;
        }
        self.isStarting = true;
        isInBackground = false;
        await runCommand(async () => {
          const isGranted = await permissions.requestPermission('microphone');
          self.updateState({isMicrophoneDenied: !isGranted});
          if (isGranted) {
            await startCapture(pageId);
          }
        });
        self.updateState({isStarting: false});
        if (isInBackground) {
          await stopCapture('background');
        }
      },

      /** Saves the recording, if there is one. */
      stopRecording() {
        return stopCapture(null);
      },

      openSettings() {
        return runOperation(self, () => permissions.openSettings());
      },

      async handleBackground() {
        isInBackground = true;
        // Android's permission dialog backgrounds the app while a recording starts.
        if (self.isRecording) {
          await stopCapture('background');
        }
      },

      async handleForeground() {
        isInBackground = false;
        if (self.isMicrophoneDenied) {
          await runCommand(async () => {
            const isGranted = await permissions.checkPermission('microphone');
            self.updateState({isMicrophoneDenied: !isGranted});
          });
        }
        await self.recoverUnfinishedClips();
      },

      recoverUnfinishedClips() {
        return runCommand(async () => {
          const clips = await listUnfinishedClips(database);
          for (const clip of clips.filter(({id}) => id !== self.clip?.id)) {
            if (await runOperation(self, () => recoverClip(self, clip))) {
              getStores(self).notices.showNotice({
                title: 'Recording recovered',
                message: 'Your last recording is now on its page.',
              });
            }
          }
        });
      },

      discardRecordingIfDeleted() {
        return runCommand(async () => {
          const {clip, automaticStop} = self;
          if (clip && !(await readClip(database, clip.id))) {
            await releaseMicrophone();
          }
          if (
            automaticStop &&
            !(await readPage(database, automaticStop.pageId))
          ) {
            self.dismissAutomaticStop();
          }
        });
      },
    };
  });

export default Recorder;
