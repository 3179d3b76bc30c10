/** Resolves once this tab or worker has the lock, which it holds until it closes. */
export function acquireWebLock(lockName) {
  return new Promise(resolve => {
    navigator.locks.request(lockName, () => {
      resolve();
      // The lock is held until this promise settles, which it never does.
      return new Promise(() => {});
    });
  });
}
