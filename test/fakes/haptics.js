export function createFakeHaptics() {
  return {playTick() {}};
}
