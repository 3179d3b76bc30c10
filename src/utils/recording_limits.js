import {AppError} from './app_error';
import {MINUTE_MS} from './timestamps';

export const MAX_CLIP_DURATION_MS = 60 * MINUTE_MS;
/** A shorter recording is an accidental tap, and may hold no audio frame. */
export const MIN_CLIP_DURATION_MS = 500;

/** Stays free, so that the file's index, the clip's row and notes can still be written. */
const RESERVED_BYTES = 20 * 1024 * 1024;

/** Whether other writes have taken so much of the reserve that a recording must stop. */
export function isReserveDepleted(freeBytes) {
  return freeBytes < RESERVED_BYTES / 2;
}

/** Returns how long a recording may run. Throws when less than a minute fits. */
export function getDurationLimitMs(freeBytes, bytesPerSecond) {
  const bytesPerMs = bytesPerSecond / 1000;
  const requiredBytes = RESERVED_BYTES + MINUTE_MS * bytesPerMs;
  if (freeBytes < requiredBytes) {
    throw new AppError(
      'RECORDING_SPACE_INSUFFICIENT',
      `freeBytes ${freeBytes} is below the required ${requiredBytes}`,
      {missingBytes: requiredBytes - freeBytes},
    );
  }
  return Math.min(
    (freeBytes - RESERVED_BYTES) / bytesPerMs,
    MAX_CLIP_DURATION_MS,
  );
}
