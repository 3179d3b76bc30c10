import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import ArchiveBoxIcon from 'react-native-heroicons/outline/ArchiveBoxIcon';
import {REMINDER_INTERVAL_DAYS} from '../../stores/Backup';
import {useStore} from '../app_context';
import Banner from '../common/banner';

function BackupReminderBanner() {
  const navigation = useNavigation();
  const {backup} = useStore();
  if (!backup.isReminderDue) {
    return null;
  }
  return (
    <Banner
      icon={ArchiveBoxIcon}
      title="Time for a backup"
      message={`Some changes have gone ${REMINDER_INTERVAL_DAYS} days without one. Your notes are not in this phone’s cloud backup.`}
      actions={[
        {label: 'Back up now', onPress: () => navigation.navigate('Backup')},
      ]}
      onDismiss={() => backup.dismissReminder()}
    />
  );
}

export default observer(BackupReminderBanner);
