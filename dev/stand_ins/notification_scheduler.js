export function createBrowserNotificationScheduler() {
  return {};
}
