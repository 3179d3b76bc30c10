import {formatCount} from './formatting';
import {getNextOccurrence, isOccurrence} from './recurrence';

/** iOS keeps at most 64 pending notifications. */
const MAX_SCHEDULED_COUNT = 50;
const ID_SEPARATOR = '@';
const OPEN_BOOK_MESSAGE = 'Tap to open your book.';
const OPEN_APP_MESSAGE = 'Open Notebook Pages to keep your reminders coming.';

function getSortKey(reminder) {
  return reminder.nextOccurrence ?? Number.MAX_SAFE_INTEGER;
}

/**
 * Adds `nextOccurrence` to each reminder and sorts by it, with null last. A disabled
 * reminder has one too, so that its row keeps its index when it is switched.
 */
export function sortByNextOccurrence(reminders, nowMs) {
  return reminders
    .map(reminder => ({
      ...reminder,
      nextOccurrence: getNextOccurrence(reminder, nowMs),
    }))
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}

export function isReminderActive(reminder) {
  return reminder.enabled && reminder.nextOccurrence !== null;
}

/** Merges the occurrences of all reminders, and returns the first `maxCount`. */
function mergeOccurrences(sortedReminders, maxCount) {
  // A reminder at a higher index has at least `maxCount` occurrences before its first.
  const queue = sortedReminders
    .slice(0, maxCount)
    .map(reminder => ({reminder, fireAt: reminder.nextOccurrence}));
  const occurrences = [];
  while (queue.length > 0 && occurrences.length < maxCount) {
    const {reminder, fireAt} = queue.shift();
    occurrences.push({reminder, fireAt});
    const nextOccurrence = getNextOccurrence(reminder, fireAt);
    if (nextOccurrence !== null) {
      queue.push({reminder, fireAt: nextOccurrence});
      queue.sort((first, second) => first.fireAt - second.fireAt);
    }
  }
  return occurrences;
}

function createNotification({reminder: {id, label, bookId}, fireAt}) {
  return {
    id: `${id}${ID_SEPARATOR}${fireAt}`,
    fireAt,
    title: label,
    body: bookId === null ? undefined : OPEN_BOOK_MESSAGE,
    // The scheduler rejects a null value in `data`.
    data: bookId === null ? {reminderId: id} : {reminderId: id, bookId},
  };
}

/** Also counts the reminders that are due at the same time but exceed the limit. */
function getFinalBody(activeReminders, notifications) {
  const {fireAt} = notifications.at(-1);
  const dueCount = activeReminders.filter(
    reminder =>
      reminder.nextOccurrence === fireAt ||
      (reminder.nextOccurrence < fireAt && isOccurrence(reminder, fireAt)),
  ).length;
  const scheduledCount = notifications.filter(
    notification => notification.fireAt === fireAt,
  ).length;
  return dueCount > scheduledCount
    ? `${formatCount(dueCount - scheduledCount, 'more reminder')} due now. ${OPEN_APP_MESSAGE}`
    : OPEN_APP_MESSAGE;
}

/**
 * Returns `{id, fireAt, title, body, data}` for the next 50 occurrences across
 * `sortedReminders`. iOS does not run the app at a fire, so when more occurrences
 * remain, the last notification asks the user to open it.
 */
export function planNotifications(sortedReminders) {
  const activeReminders = sortedReminders.filter(isReminderActive);
  const occurrences = mergeOccurrences(
    activeReminders,
    MAX_SCHEDULED_COUNT + 1,
  );
  const notifications = occurrences
    .slice(0, MAX_SCHEDULED_COUNT)
    .map(createNotification);
  if (occurrences.length > MAX_SCHEDULED_COUNT) {
    notifications.at(-1).body = getFinalBody(activeReminders, notifications);
  }
  return notifications;
}

/** Whether `notificationId` names a past occurrence that an enabled reminder still has. */
export function isNotificationDue(notificationId, reminders, nowMs) {
  const separatorIndex = notificationId.lastIndexOf(ID_SEPARATOR);
  const reminderId = notificationId.slice(0, separatorIndex);
  const fireAt = Number(notificationId.slice(separatorIndex + 1));
  return (
    fireAt <= nowMs &&
    reminders.some(
      reminder =>
        reminder.id === reminderId &&
        reminder.enabled &&
        isOccurrence(reminder, fireAt),
    )
  );
}

/** Returns `{id, scheduledIds, nextFireAt}` for each reminder whose stored values differ. */
export function listScheduleChanges(sortedReminders, scheduledNotifications) {
  const idsByReminderId = new Map();
  for (const {id, data} of scheduledNotifications) {
    const previousIds = idsByReminderId.get(data.reminderId) ?? [];
    idsByReminderId.set(data.reminderId, [...previousIds, id]);
  }
  return sortedReminders.flatMap(reminder => {
    const scheduledIds = idsByReminderId.get(reminder.id) ?? [];
    const nextFireAt = isReminderActive(reminder)
      ? new Date(reminder.nextOccurrence).toISOString()
      : null;
    const isUnchanged =
      nextFireAt === reminder.nextFireAt &&
      scheduledIds.join() === reminder.scheduledIds.join();
    return isUnchanged ? [] : [{id: reminder.id, scheduledIds, nextFireAt}];
  });
}
