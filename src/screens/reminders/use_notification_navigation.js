export function useNotificationNavigation(navigationRef) {}
