const LOCK_NAME = 'notebook-pages-preview';

// After a reload, the previous document holds the lock for a moment.
const NOTICE_DELAY_MS = 1000;

/** The database file allows one connection, so a second tab waits for the first to close. */
export function acquireTabLock(onWait) {
  const noticeTimer = setTimeout(onWait, NOTICE_DELAY_MS);
  return new Promise(resolve => {
    navigator.locks.request(LOCK_NAME, () => {
      clearTimeout(noticeTimer);
      resolve();
      // The lock is held until this promise settles, which is until the tab closes.
      return new Promise(() => {});
    });
  });
}
