import {Platform} from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import {escapeHtmlText} from '../utils/html_escaping';

// Without `sound`, the library creates a silent channel.
const CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const PLATFORM_OPTIONS = {
  android: {
    channelId: CHANNEL.id,
    smallIcon: 'ic_notification',
    color: '#FF8800',
    // Android 7 has no channels.
    importance: CHANNEL.importance,
    sound: CHANNEL.sound,
  },
  ios: {sound: 'default'},
};

/** On Android the library parses the title and the body as HTML. */
function encodeText(text) {
  return Platform.OS === 'android' ? escapeHtmlText(text) : text;
}

function toPressedNotification({id, data = {}}) {
  return {id, data};
}

export function createNotificationScheduler() {
  return {
    /**
     * Replaces a pending notification with the same `id`. Rejects if `fireAt`, in
     * epoch milliseconds, is not in the future, or if a value of `data` is null.
     */
    async schedule(id, fireAt, title, data, body) {
      await notifee.createChannel(CHANNEL);
      await notifee.createTriggerNotification(
        {
          id,
          title: encodeText(title),
          ...(body !== undefined && {body: encodeText(body)}),
          data,
          ...PLATFORM_OPTIONS,
        },
        {type: TriggerType.TIMESTAMP, timestamp: fireAt},
      );
    },

    // Neither call removes a notification that is already displayed.
    cancel: ids => notifee.cancelTriggerNotifications(ids),
    cancelAll: () => notifee.cancelTriggerNotifications(),

    getPendingIds: () => notifee.getTriggerNotificationIds(),

    /** Resolves with 'granted', 'denied' or 'undetermined', and shows no dialog. */
    async getPermission() {
      const {authorizationStatus} = await notifee.getNotificationSettings();
      if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
        return 'undetermined';
      }
      const isDenied =
        authorizationStatus === AuthorizationStatus.DENIED ||
        (await notifee.isChannelBlocked(CHANNEL.id));
      return isDenied ? 'denied' : 'granted';
    },

    async requestPermission() {
      await notifee.requestPermission();
    },

    /** Always resolves with true on iOS. */
    async canScheduleExactAlarms() {
      const {android} = await notifee.getNotificationSettings();
      return android.alarm !== AndroidNotificationSetting.DISABLED;
    },

    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    /** Resolves with `{id, data}` of the notification that launched the app, or null. */
    async getInitialNotification() {
      const result = await notifee.getInitialNotification();
      return result ? toPressedNotification(result.notification) : null;
    },

    /** Android's headless task runs until the promise of `onDelivery` settles. */
    subscribe({onDelivery, onPress}) {
      async function handleEvent({type, detail}) {
        if (type === EventType.DELIVERED) {
          await onDelivery();
        } else if (type === EventType.PRESS) {
          onPress(toPressedNotification(detail.notification));
        }
      }
      notifee.onBackgroundEvent(handleEvent);
      notifee.onForegroundEvent(handleEvent);
    },
  };
}
