import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import BellSlashIcon from 'react-native-heroicons/outline/BellSlashIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import {SCREEN_MARGIN, SPACING} from '../../theme/metrics';
import {useStore} from '../app_context';
import Banner from '../common/banner';

function getBannerProps(reminders) {
  if (reminders.areNotificationsOff) {
    // After a restore on a new phone, iOS has no setting to open until the app has asked.
    const action =
      reminders.permission === 'undetermined'
        ? {
            label: 'Allow notifications',
            onPress: () => reminders.requestPermission(),
          }
        : {
            label: 'Open Settings',
            onPress: () => reminders.openNotificationSettings(),
          };
    return {
      icon: BellSlashIcon,
      title: 'Reminders can’t alert you',
      message:
        'They are saved, and will work as soon as you allow notifications.',
      actions: [action],
    };
  }
  if (reminders.hasSchedulingFailed) {
    return {
      tone: 'danger',
      title: 'Some reminders may not alert you',
      message:
        'They are saved, but your phone couldn’t set them. The app tries again each time it opens.',
      actions: [
        {label: 'Try again', onPress: () => reminders.rescheduleReminders()},
      ],
    };
  }
  if (!reminders.areExactAlarmsAllowed) {
    return {
      icon: ClockIcon,
      title: 'Reminders may be late',
      message: 'Allow “Alarms & reminders” for this app to get them on time.',
      actions: [
        {
          label: 'Open Settings',
          onPress: () => reminders.openExactAlarmSettings(),
        },
      ],
    };
  }
  return null;
}

/** Shows the most serious reason why notifications will not arrive on time, if any. */
function DeliveryBanner() {
  const bannerProps = getBannerProps(useStore().reminders);
  return bannerProps && <Banner {...bannerProps} style={styles.banner} />;
}

export default observer(DeliveryBanner);

const styles = StyleSheet.create({
  banner: {marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm},
});
