import {formatBytes, formatCount} from '../formatting';

const NOTHING_CHANGED = 'Nothing on this phone was changed.';
const CHOOSE_BACKUP = 'Choose a .zip file made with “Create backup”.';

function describeRequiredSpace({requiredBytes, freeBytes}) {
  const required = `${formatBytes(requiredBytes)} (${formatCount(requiredBytes, 'byte')})`;
  return `It needs ${required}. Free up ${formatBytes(requiredBytes - freeBytes)} more, then try again.`;
}

function describeDamage(cause) {
  return {
    title: 'This backup is damaged',
    message: `${cause} ${NOTHING_CHANGED}`,
  };
}

export const BACKUP_MESSAGES = {
  BACKUP_INSUFFICIENT_SPACE: details => ({
    title: 'Not enough space for a backup',
    message: describeRequiredSpace(details),
  }),
  BACKUP_UNSAVED_EDITS: () => ({
    title: 'No backup was made',
    message:
      'Your latest changes aren’t saved yet, so it would miss them. Check that this phone has free space, then try again.',
  }),
  BACKUP_VERIFICATION_FAILED: () => ({
    title: 'No backup was made',
    message:
      'The file came out incomplete, so it wasn’t kept. Your notes are safe. Try again.',
  }),
  BACKUP_FAILED: () => ({
    title: 'No backup was made',
    message:
      'This phone’s storage reported an error. Your notes are safe. Try again.',
  }),
  BACKUP_EXPORT_FAILED: () => ({
    title: 'The backup couldn’t be sent',
    message: 'It is still on this phone. Try again, or choose another place.',
  }),

  RESTORE_INSUFFICIENT_SPACE: details => ({
    title: 'Not enough space to restore this backup',
    message: `${describeRequiredSpace(details)} ${NOTHING_CHANGED}`,
  }),
  RESTORE_FAILED: () => ({
    title: 'This backup wasn’t restored',
    message: `This phone’s storage reported an error. ${NOTHING_CHANGED} Try again.`,
  }),
  RESTORE_RELOAD_FAILED: () => ({
    title: 'Close and reopen the app',
    message: 'Your backup was restored, but it can’t be shown until you do.',
  }),
  BACKUP_UNREADABLE: () => ({
    title: 'This file can’t be opened',
    message: `If it is on a cloud drive, download it first. ${NOTHING_CHANGED}`,
  }),
  BACKUP_NOT_ZIP: () => ({
    title: 'This isn’t a zip file',
    message: `${CHOOSE_BACKUP} ${NOTHING_CHANGED}`,
  }),
  BACKUP_UNRECOGNIZED: () => ({
    title: 'This isn’t a Notebook Pages backup',
    message: `${CHOOSE_BACKUP} ${NOTHING_CHANGED}`,
  }),
  BACKUP_TRUNCATED: () => ({
    title: 'This backup is incomplete',
    message: `Part of the file is missing. Download or copy it again. ${NOTHING_CHANGED}`,
  }),
  BACKUP_ENCRYPTED: () => ({
    title: 'This zip file has a password',
    message: `Unzip it, then zip it again without one. ${NOTHING_CHANGED}`,
  }),
  BACKUP_TOO_NEW: () => ({
    title: 'Update the app to restore this backup',
    message: `It was made by a newer version of Notebook Pages. ${NOTHING_CHANGED}`,
  }),
  BACKUP_TOO_MANY_ENTRIES: ({maxEntryCount}) => ({
    title: 'This backup has too many files',
    message: `A backup holds up to ${formatCount(maxEntryCount, 'file')}. ${NOTHING_CHANGED}`,
  }),
  BACKUP_CHECKSUM_MISMATCH: () => describeDamage('Its checksum doesn’t match.'),
  BACKUP_INVALID_DATA: () =>
    describeDamage('Some of what it holds can’t be read.'),
  BACKUP_UNSAFE_PATH: () =>
    describeDamage('It names a file outside its own media folder.'),
  BACKUP_DUPLICATE_ENTITY: () =>
    describeDamage('It lists the same item twice.'),
  BACKUP_DANGLING_REFERENCE: () =>
    describeDamage(
      'Something in it belongs to a category, book or page that isn’t there.',
    ),
  BACKUP_COUNT_MISMATCH: () =>
    describeDamage('What it holds doesn’t match its preview.'),
};
