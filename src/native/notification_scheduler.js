export function createNotificationScheduler() {
  return {};
}
