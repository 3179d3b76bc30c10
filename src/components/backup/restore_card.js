import {observer} from 'mobx-react';
import {View} from 'react-native';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import {useStore} from '../app_context';
import AppText from '../common/app_text';
import Button from '../common/button';
import {useShowSheet} from '../sheets/sheet_host';
import Card from './card';
import RestorePreviewSheet from './restore_preview_sheet';
import TaskProgress from './task_progress';

function RestoreCard() {
  const {backup, restore} = useStore();
  const showSheet = useShowSheet();

  async function previewBackup() {
    if (!(await restore.chooseBackup())) {
      return;
    }
    const isConfirmed = await showSheet(RestorePreviewSheet, {
      stagedBackup: restore.stagedBackup,
      libraryCounts: backup.libraryCounts,
    });
    await (isConfirmed ? restore.replaceAll() : restore.discardStagedBackup());
  }

  return (
    <Card>
      <View>
        <AppText variant="row" role="heading">
          Restore
        </AppText>
        <AppText variant="detail" color="textSecondary">
          Pick a backup from your files or a cloud drive. You see what is in it
          before anything changes.
        </AppText>
      </View>
      {restore.isBusy ? (
        <TaskProgress
          label={restore.isReplacing ? 'Restoring' : 'Checking backup'}
          task={restore}
        />
      ) : (
        <Button
          variant="outlined"
          icon={ArrowDownTrayIcon}
          label="Choose a backup"
          isDisabled={!backup.canStartOperation}
          onPress={previewBackup}
        />
      )}
    </Card>
  );
}

export default observer(RestoreCard);
