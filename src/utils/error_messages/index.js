import {ATTACHMENT_MESSAGES} from './attachments';
import {BACKUP_MESSAGES} from './backup';
import {GENERAL_MESSAGES} from './general';
import {REMINDER_MESSAGES} from './reminders';
import {VOICE_MESSAGES} from './voice';

const MESSAGES = {
  ...GENERAL_MESSAGES,
  ...ATTACHMENT_MESSAGES,
  ...BACKUP_MESSAGES,
  ...REMINDER_MESSAGES,
  ...VOICE_MESSAGES,
};

// SQLite, POSIX and Foundation report a full disk with no shared error code.
// Foundation localizes its message, so NSFileWriteOutOfSpaceError (640) is
// matched by code.
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|NSCocoaErrorDomain:640/i;

function isStorageFullError(error) {
  return STORAGE_FULL_PATTERN.test(`${error.code} ${error.message}`);
}

/** Returns `{title, message}` in the user's words, for any thrown error. */
export function describeError(error) {
  if (isStorageFullError(error)) {
    return MESSAGES.STORAGE_FULL();
  }
  const getDescription = MESSAGES[error.code] ?? MESSAGES.UNEXPECTED;
  return getDescription(error.details);
}

/** Describes a failed autosave, which keeps the edit and retries by itself. */
export function describeSaveError(error) {
  return {
    title: 'Your latest changes aren’t saved yet',
    message: isStorageFullError(error)
      ? 'Your phone is out of space. Free some up, and they will save by themselves.'
      : 'Keep the app open while it tries again.',
  };
}
