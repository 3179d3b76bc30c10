import {readFile} from 'node:fs/promises';
import {
  closeSheetWith,
  launchApp,
  queryDatabase,
  setAppState,
  tapButton,
} from './app';

export async function launchBackupScreen(page, library) {
  await launchApp(page, library);
  await tapButton(page, 'Backup & Restore');
}

/** Taps a button that shares or saves the backup, and resolves with `{name, content}`. */
export async function downloadBackup(page, buttonName = 'Create backup') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, buttonName),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}

export async function chooseBackupFile(page, buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Choose a backup'),
  ]);
  await fileChooser.setFiles({
    name: 'Backup.zip',
    mimeType: 'application/zip',
    buffer,
  });
}

export async function restoreBackupFile(page, buffer) {
  await chooseBackupFile(page, buffer);
  await closeSheetWith(page, 'Replace all');
}

/** Makes calls to a stand-in's method wait, and resolves with the function that resumes them. */
export async function suspendService(page, serviceName, methodName) {
  const resumeHandle = await page.evaluateHandle(
    target => {
      const service = window.previewServices[target.serviceName];
      const callMethod = service[target.methodName];
      const {promise, resolve} = Promise.withResolvers();
      service[target.methodName] = (...args) =>
        promise.then(() => callMethod(...args));
      return resolve;
    },
    {serviceName, methodName},
  );
  return () => resumeHandle.evaluate(resume => resume());
}

/** Dates the oldest change outside a backup to 2020, and foregrounds the app. */
export async function backdateFirstChange(page) {
  await queryDatabase(
    page,
    "UPDATE backup_status SET firstChangeSinceBackupAt = '2020-01-01T00:00:00.000Z'",
  );
  await setAppState(page, 'active');
}
