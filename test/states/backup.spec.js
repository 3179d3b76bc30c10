import {
  callService,
  getButton,
  launchApp,
  suspendService,
  tapButton,
} from '../e2e/support/app';
import {
  backdateFirstChange,
  chooseBackupFile,
  downloadBackup,
  launchBackupScreen,
  restoreBackupFile,
} from '../e2e/support/backup';
import {expect} from '../e2e/support/test';
import {buildArchive} from '../fixtures/backup_archives';
import {describeFullLibrary} from '../fixtures/backup_library';
import {describePages} from '../fixtures/library_descriptions';
import {
  buildOversizedArchive,
  REFUSED_BACKUPS,
} from '../fixtures/refused_backups';
import {MEGABYTE} from '../fixtures/sizes';
import {defineState} from './support/define_state';

function expectText(page, text) {
  return expect(page.getByText(text)).toBeVisible();
}

async function cancelShare(page) {
  await launchBackupScreen(page, 'sample');
  await callService(page, 'shareSheet', 'setNextResult', false);
  await tapButton(page, 'Create backup');
  await expectText(page, 'Not saved outside this phone');
}

defineState(
  'backup_never',
  async page => {
    await launchBackupScreen(page, 'sample');
    await expectText(page, 'Never backed up');
  },
  {isMainScreen: true},
);

defineState('backup_progress', async page => {
  await launchBackupScreen(page, describeFullLibrary());
  await suspendService(page, 'zipArchive', 'createArchive');
  await tapButton(page, 'Create backup');
  await expectText(page, 'Creating backup… 40%');
});

defineState('backup_shared', async page => {
  await launchBackupScreen(page, 'sample');
  await downloadBackup(page);
  await expectText(page, 'Backup shared');
});

defineState('backup_share_cancelled', cancelShare, {isMainScreen: true});

defineState('backup_remove_confirmation', async page => {
  await cancelShare(page);
  await tapButton(page, 'Remove');
  await expectText(page, 'Remove this backup file?');
});

defineState('backup_missing_file', async page => {
  await launchBackupScreen(
    page,
    describePages([{clips: [{durationMs: 1000}]}]),
  );
  await downloadBackup(page);
  await expectText(page, '1 file couldn’t be backed up');
});

defineState('backup_insufficient_space', async page => {
  await launchBackupScreen(page, describeFullLibrary());
  await callService(page, 'fileSystem', 'setFreeSpace', 5 * MEGABYTE);
  await tapButton(page, 'Create backup');
  await expectText(page, 'Not enough space for a backup');
});

defineState('backup_library_banner', async page => {
  await launchApp(page, 'sample');
  await backdateFirstChange(page);
  await expectText(page, 'Time for a backup');
});

defineState('restore_checking', async page => {
  await launchBackupScreen(page, describeFullLibrary());
  await suspendService(page, 'hasher', 'hashFile');
  await chooseBackupFile(page, buildArchive());
  await expectText(page, 'Checking backup… 95%');
});

defineState(
  'restore_preview',
  async page => {
    await launchBackupScreen(page, 'sample');
    await chooseBackupFile(page, (await downloadBackup(page)).content);
    await expect(getButton(page, 'Replace all')).toBeVisible();
  },
  {isMainScreen: true},
);

defineState('restore_progress', async page => {
  await launchBackupScreen(page, describeFullLibrary());
  await suspendService(page, 'fileSystem', 'moveFile');
  await restoreBackupFile(page, buildArchive());
  await expectText(page, 'Restoring… 80%');
});

defineState('restore_finished', async page => {
  await launchBackupScreen(page);
  await restoreBackupFile(page, buildArchive());
  await expectText(page, 'Your library now has 1 book and 3 pages.');
});

defineState('restore_refused_insufficient_space', async page => {
  await launchBackupScreen(page, describeFullLibrary());
  await callService(page, 'fileSystem', 'setFreeSpace', 500 * MEGABYTE);
  await chooseBackupFile(page, buildOversizedArchive());
  await expectText(page, 'Not enough space to restore this backup');
});

for (const [cause, refusal] of Object.entries(REFUSED_BACKUPS)) {
  defineState(`restore_refused_${cause}`, async page => {
    const submitFile = refusal.reachesPreview
      ? restoreBackupFile
      : chooseBackupFile;
    await launchBackupScreen(page, describeFullLibrary());
    await submitFile(page, refusal.buildFile());
    await expectText(page, refusal.expectedText);
  });
}
