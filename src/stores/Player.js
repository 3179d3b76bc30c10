import {Mutex} from 'async-mutex';
import {observable} from 'mobx';
import {getEnv, types} from 'mobx-state-tree';
import {AppError, logError} from '../utils/app_error';
import {clampNumber} from '../utils/numbers';
import {getStores, runOperation} from './operations';

const SPEEDS = [1, 1.5, 2];
/** Playback that ends further than this from the end of its file was interrupted. */
const END_TOLERANCE_MS = 1500;

/** Plays one file at a time. Files are identified by their row's `filePath`. */
const Player = types
  .model('Player')
  .volatile(() => ({
    /** The file that is playing, paused or finished, or null. */
    currentFilePath: null,
    isPlaying: false,
    speed: 1,
    // Observed by key, so progress renders only the card of the file that plays.
    positionsMs: observable.map(),
    durationsMs: observable.map(),
  }))
  .views(self => ({
    getPositionMs(filePath) {
      return self.positionsMs.get(filePath) ?? 0;
    },

    /** Returns null until the file has played. */
    getDurationMs(filePath) {
      return self.durationsMs.get(filePath) ?? null;
    },
  }))
  .actions(self => ({
    setPlayback(filePath, isPlaying) {
      self.currentFilePath = filePath;
      self.isPlaying = isPlaying;
    },

    setProgress(filePath, {positionMs, durationMs}) {
      self.positionsMs.set(filePath, positionMs);
      if (durationMs !== undefined) {
        self.durationsMs.set(filePath, durationMs);
      }
    },
  }))
  .actions(self => {
    const {audioPlayer, mediaStorage} = getEnv(self);
    // The native player rejects a command that arrives before playback has started.
    const mutex = new Mutex();
    let loadedFilePath = null;

    async function unloadFile() {
      if (loadedFilePath !== null) {
        loadedFilePath = null;
        await audioPlayer.stopPlayback().catch(logError);
      }
    }

    async function closeCurrentFile() {
      self.setPlayback(null, false);
      await unloadFile();
    }

    /** After a failure the native state is unknown, so playback stops. */
    function runCommand(command) {
      return mutex.runExclusive(async () => {
        const hasSucceeded = await runOperation(self, command);
        if (!hasSucceeded) {
          await closeCurrentFile();
        }
        return hasSucceeded;
      });
    }

    function handleProgress(filePath, progress) {
      // An event that arrives during a command describes the state before it.
      if (filePath === loadedFilePath && !mutex.isLocked()) {
        self.setProgress(filePath, progress);
      }
    }

    async function handleEnd(filePath) {
      if (filePath !== loadedFilePath) {
        return;
      }
      const remainingMs =
        (self.getDurationMs(filePath) ?? 0) - self.getPositionMs(filePath);
      if (remainingMs <= END_TOLERANCE_MS) {
        self.setProgress(filePath, {positionMs: 0});
      }
      self.setPlayback(filePath, false);
      await unloadFile();
    }

    async function startFile(filePath) {
      await unloadFile();
      if (!(await mediaStorage.hasFile(filePath))) {
        throw new AppError(
          'AUDIO_FILE_MISSING',
          `filePath ${filePath} does not exist`,
        );
      }
      loadedFilePath = filePath;
      try {
        await audioPlayer.startPlayback(
          mediaStorage.resolveFilePath(filePath),
          {
            positionMs: self.getPositionMs(filePath),
            speed: self.speed,
            onProgress: progress => handleProgress(filePath, progress),
            onEnd: () => runCommand(() => handleEnd(filePath)),
          },
        );
      } catch (error) {
        throw new AppError('PLAYBACK_FAILED', error.message);
      }
    }

    return {
      /** Plays from the file's last position, and stops any other file. */
      playFile(filePath) {
        return runCommand(async () => {
          if (getStores(self).recorder.isBusy) {
            throw new AppError(
              'PLAYBACK_DURING_RECORDING',
              `filePath ${filePath} cannot play during a recording`,
            );
          }
          if (filePath === loadedFilePath) {
            await audioPlayer.resumePlayback();
            await audioPlayer.setSpeed(self.speed);
          } else {
            await startFile(filePath);
          }
          self.setPlayback(filePath, true);
        });
      },

      pausePlayback() {
        return runCommand(async () => {
          if (self.isPlaying) {
            self.setPlayback(self.currentFilePath, false);
            await audioPlayer.pausePlayback();
          }
        });
      },

      stopPlayback() {
        return runCommand(closeCurrentFile);
      },

      /** Stops playback only if `filePath` is the current file. */
      stopFile(filePath) {
        return runCommand(async () => {
          if (filePath === self.currentFilePath) {
            await closeCurrentFile();
          }
        });
      },

      /** A file that is not playing starts from `positionMs` when it next plays. */
      seekFile(filePath, positionMs) {
        self.setProgress(filePath, {positionMs});
        return runCommand(async () => {
          if (filePath === loadedFilePath) {
            await audioPlayer.setPosition(positionMs);
          }
        });
      },

      seekFileBy(filePath, offsetMs) {
        const positionMs = clampNumber(
          self.getPositionMs(filePath) + offsetMs,
          0,
          self.getDurationMs(filePath) ?? Infinity,
        );
        return self.seekFile(filePath, positionMs);
      },

      cycleSpeed() {
        self.speed = SPEEDS[(SPEEDS.indexOf(self.speed) + 1) % SPEEDS.length];
        return runCommand(async () => {
          if (self.isPlaying) {
            await audioPlayer.setSpeed(self.speed);
          }
        });
      },

      handleBackground() {
        return self.pausePlayback();
      },

      /** Call after deleted files are removed. The native player keeps an open file playing. */
      stopPlaybackIfDeleted() {
        return runCommand(async () => {
          const filePath = self.currentFilePath;
          if (filePath !== null && !(await mediaStorage.hasFile(filePath))) {
            await closeCurrentFile();
          }
        });
      },
    };
  });

export default Player;
