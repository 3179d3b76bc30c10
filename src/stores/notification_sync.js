import {logError} from '../utils/app_error';
import {isNotificationDue, planNotifications} from '../utils/notification_plan';

/** Returns a function that makes the system's pending notifications match the reminders. */
export function createNotificationSync(scheduler) {
  // Starts empty, so each process schedules every notification once. A force stop
  // on Android removes the alarms, but the scheduler still lists their ids.
  let previousNotifications = new Map();

  function isUnchanged(notification) {
    const previousNotification = previousNotifications.get(notification.id);
    return (
      JSON.stringify(previousNotification) === JSON.stringify(notification)
    );
  }

  /** Resolves with whether the notification is now pending. */
  async function scheduleNotification({id, fireAt, title, data, body}) {
    try {
      await scheduler.schedule(id, fireAt, title, data, body);
      return true;
    } catch (error) {
      logError(error);
      return false;
    }
  }

  /** Resolves with `{scheduledNotifications, isComplete}`. Calls must not overlap. */
  return async function syncNotifications(sortedReminders, nowMs) {
    const notifications = planNotifications(sortedReminders);
    const plannedIds = new Set(notifications.map(({id}) => id));
    const pendingIds = await scheduler.getPendingIds();
    // A due notification is still pending when the system delivers it late.
    const obsoleteIds = pendingIds.filter(
      id =>
        !plannedIds.has(id) && !isNotificationDue(id, sortedReminders, nowMs),
    );
    if (obsoleteIds.length > 0) {
      await (obsoleteIds.length === pendingIds.length
        ? scheduler.cancelAll()
        : scheduler.cancel(obsoleteIds));
    }

    const scheduledNotifications = [];
    for (const notification of notifications) {
      const isPending =
        pendingIds.includes(notification.id) && isUnchanged(notification);
      if (isPending || (await scheduleNotification(notification))) {
        scheduledNotifications.push(notification);
      }
    }
    previousNotifications = new Map(
      scheduledNotifications.map(notification => [
        notification.id,
        notification,
      ]),
    );
    return {
      scheduledNotifications,
      isComplete: scheduledNotifications.length === notifications.length,
    };
  };
}
