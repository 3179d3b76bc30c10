const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];

/** "1 page", "1,200 pages". */
export function formatCount(count, singular, plural = `${singular}s`) {
  // toLocaleString is slow on Hermes, and changes nothing below 1000.
  const number = count < 1000 ? count : count.toLocaleString();
  return `${number} ${count === 1 ? singular : plural}`;
}

/** "1 book and 3 pages". */
export function formatBookAndPageCounts(bookCount, pageCount) {
  return `${formatCount(bookCount, 'book')} and ${formatCount(pageCount, 'page')}`;
}

/** "512 bytes", "2.4 MB", "212 MB". One KB is 1,024 bytes. */
export function formatBytes(byteCount) {
  if (byteCount < 1024) {
    return formatCount(byteCount, 'byte');
  }
  const exponent = Math.min(
    Math.floor(Math.log2(byteCount) / 10),
    BYTE_UNITS.length,
  );
  const value = byteCount / 1024 ** exponent;
  const roundedValue = Number(value.toFixed(value < 100 ? 1 : 0));
  return `${roundedValue} ${BYTE_UNITS[exponent - 1]}`;
}

/** "0:42", "11:05", "1:00:00". */
export function formatDuration(durationMs) {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
