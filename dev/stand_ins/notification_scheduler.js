import {createFakeNotificationScheduler} from '../../test/fakes/notification_scheduler';
import {showNotificationBanner} from './notification_banner';

const POLL_INTERVAL_MS = 1000;
const INITIAL_NOTIFICATION_KEY = 'initialNotification';

/** Fires notifications by the browser's clock while the preview is open. */
export function createBrowserNotificationScheduler() {
  const scheduler = createFakeNotificationScheduler();
  const previewedIds = new Set();
  scheduler.setPermission('granted');

  function showNotification(notification) {
    showNotificationBanner(notification, () =>
      scheduler.pressNotification(notification),
    );
  }

  setInterval(async () => {
    const notifications = await scheduler.deliverDueNotifications();
    notifications.forEach(showNotification);
  }, POLL_INTERVAL_MS);

  return {
    ...scheduler,

    /** Shows a copy of the next pending notification now. The clock does not move. */
    async fireNext() {
      const notification = scheduler
        .listPending()
        .find(({id}) => !previewedIds.has(id));
      if (notification && (await scheduler.getPermission()) === 'granted') {
        previewedIds.add(notification.id);
        showNotification({...notification, id: `copy of ${notification.id}`});
      }
    },

    // A reload is the preview's cold start.
    getInitialNotification: async () =>
      JSON.parse(localStorage.getItem(INITIAL_NOTIFICATION_KEY)),
    setInitialNotification({id, data}) {
      localStorage.setItem(
        INITIAL_NOTIFICATION_KEY,
        JSON.stringify({id, data}),
      );
    },
  };
}
