export function createFakeWakeLock() {
  const wakeLock = {
    isActive: false,
    setActive(isActive) {
      wakeLock.isActive = isActive;
    },
  };
  return wakeLock;
}
