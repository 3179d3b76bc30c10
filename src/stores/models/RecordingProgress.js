import {types} from 'mobx-state-tree';
import {formatDuration} from '../../utils/formatting';
import {clampNumber} from '../../utils/numbers';

const SILENT_LEVELS = new Array(40).fill(0);
const SILENCE_DECIBELS = -55;

/** The live readings of a recording, which change ten times a second. */
const RecordingProgress = types
  .model('RecordingProgress')
  .volatile(() => ({
    elapsedMs: 0,
    /** The latest input levels, from 0 to 1, oldest first. */
    levels: SILENT_LEVELS,
  }))
  .views(self => ({
    /** Changes once a second, and so do its observers. */
    get elapsedText() {
      return formatDuration(self.elapsedMs);
    },
  }))
  .actions(self => ({
    addReading({elapsedMs, decibels}) {
      // Android measures with the wall clock, which can be set back.
      self.elapsedMs = Math.max(self.elapsedMs, elapsedMs);
      const level = clampNumber(1 - decibels / SILENCE_DECIBELS, 0, 1);
      self.levels = [...self.levels.slice(1), level];
    },

    resetReadings() {
      self.elapsedMs = 0;
      self.levels = SILENT_LEVELS;
    },
  }));

export default RecordingProgress;
