import {acquireWebLock} from './web_lock';

const LOCK_NAME = 'notebook-pages-preview';

// After a reload, the previous document holds the lock for a moment.
const NOTICE_DELAY_MS = 1000;

/** The database file allows one connection, so a second tab waits for the first to close. */
export async function acquireTabLock(onWait) {
  const noticeTimer = setTimeout(onWait, NOTICE_DELAY_MS);
  await acquireWebLock(LOCK_NAME);
  clearTimeout(noticeTimer);
}
