import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import ArchiveBoxIcon from 'react-native-heroicons/outline/ArchiveBoxIcon';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import {SPACING} from '../../theme/metrics';
import {formatRelativeDateTime} from '../../utils/date_formatting';
import {useStore} from '../app_context';
import AppText from '../common/app_text';
import Button from '../common/button';
import IconBadge from '../common/icon_badge';
import Card from './card';
import CountGrid from './count_grid';
import TaskProgress from './task_progress';

const COUNT_NAMES = ['books', 'pages', 'attachments'];

function BackupCard() {
  const {backup, settings} = useStore();
  const {lastBackupAt} = settings;
  return (
    <Card>
      <View accessible style={styles.summary}>
        <IconBadge icon={ArchiveBoxIcon} />
        <View style={styles.summaryText}>
          <AppText variant="caption" color="textSecondary">
            Last backup
          </AppText>
          <AppText variant="row">
            {lastBackupAt === null
              ? 'Never backed up'
              : formatRelativeDateTime(new Date(lastBackupAt))}
          </AppText>
        </View>
      </View>
      <CountGrid counts={backup.libraryCounts} names={COUNT_NAMES} />
      {backup.isBusy ? (
        <TaskProgress label="Creating backup" task={backup} />
      ) : (
        <Button
          icon={ArrowUpTrayIcon}
          label="Create backup"
          isDisabled={!backup.canStartOperation}
          onPress={() => backup.createBackup()}
        />
      )}
    </Card>
  );
}

export default observer(BackupCard);

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  summaryText: {flex: 1},
});
