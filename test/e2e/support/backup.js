import {
  closeSheetWith,
  launchApp,
  queryDatabase,
  setAppState,
  tapButton,
} from './app';
import {captureDownload, selectFiles} from './file_transfer';

export async function launchBackupScreen(page, library) {
  await launchApp(page, library);
  await tapButton(page, 'Backup & Restore');
}

/** Taps a button that shares or saves the backup, and resolves with `{name, content}`. */
export function downloadBackup(page, buttonName = 'Create backup') {
  return captureDownload(page, () => tapButton(page, buttonName));
}

export function chooseBackupFile(page, buffer) {
  const file = {name: 'Backup.zip', mimeType: 'application/zip', buffer};
  return selectFiles(page, [file], () => tapButton(page, 'Choose a backup'));
}

export async function restoreBackupFile(page, buffer) {
  await chooseBackupFile(page, buffer);
  await closeSheetWith(page, 'Replace all');
}

/** Dates the oldest change outside a backup to 2020, and foregrounds the app. */
export async function backdateFirstChange(page) {
  await queryDatabase(
    page,
    "UPDATE backup_status SET firstChangeSinceBackupAt = '2020-01-01T00:00:00.000Z'",
  );
  await setAppState(page, 'active');
}
