export function createFakeNotificationScheduler() {
  return {};
}
