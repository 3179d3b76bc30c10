import {AppError} from '../utils/app_error';

const MAX_ENTRY_COUNT = 200000;

// Android's free space includes blocks that only the system can use.
const FREE_SPACE_MARGIN_BYTES = 16 * 1024 * 1024;

export function assertEntryCount(entryCount) {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new AppError(
      'BACKUP_TOO_MANY_ENTRIES',
      `entryCount ${entryCount} exceeds the limit of ${MAX_ENTRY_COUNT}`,
      {maxEntryCount: MAX_ENTRY_COUNT},
    );
  }
}

/** Throws an AppError with `errorCode` unless `byteCount` and the margin are free. */
export async function assertFreeSpace(fileSystem, byteCount, errorCode) {
  const requiredBytes = byteCount + FREE_SPACE_MARGIN_BYTES;
  const freeBytes = await fileSystem.getFreeSpace();
  if (requiredBytes > freeBytes) {
    throw new AppError(
      errorCode,
      `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`,
      {requiredBytes, freeBytes},
    );
  }
}
