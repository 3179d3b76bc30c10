import {getEnv, types} from 'mobx-state-tree';

const STORAGE_KEY = 'initialNotificationId';

/** Holds a pressed notification until the navigator can show its target. */
const NotificationPresses = types
  .model('NotificationPresses')
  .volatile(() => ({pendingNotification: null}))
  .actions(self => {
    const {notificationScheduler, settingsStorage} = getEnv(self);
    // A cold start reports one press twice: as an event and as the initial notification.
    const pressedIds = new Set();

    return {
      handlePress(notification) {
        if (!pressedIds.has(notification.id)) {
          pressedIds.add(notification.id);
          self.pendingNotification = notification;
        }
      },

      /** Android reports the same initial notification again when it restores the task. */
      async loadInitialPress() {
        const notification =
          await notificationScheduler.getInitialNotification();
        if (
          notification !== null &&
          notification.id !== (await settingsStorage.getItem(STORAGE_KEY))
        ) {
          self.handlePress(notification);
          await settingsStorage.setItem(STORAGE_KEY, notification.id);
        }
      },

      clearPendingNotification() {
        self.pendingNotification = null;
      },
    };
  });

export default NotificationPresses;
