export const MINUTE_MS = 60 * 1000;

/** The current time in the stored format: ISO 8601 in UTC. */
export function getTimestamp() {
  return new Date().toISOString();
}
