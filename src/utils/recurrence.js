// A rule is `{startAt, repeat, weekdays, monthDay, intervalDays}`. `startAt` is a
// wall-clock time without an offset ("2027-01-11T07:30"), and weekday 1 is Monday.
// An occurrence is a time in epoch milliseconds, in the device's current time zone.
//
// Calendar dates are epoch days, counted from 1970-01-01, so that daylight saving
// cannot affect the arithmetic.

const DAY_MS = 24 * 60 * 60 * 1000;

function toEpochDay(year, monthIndex, monthDay) {
  return Date.UTC(year, monthIndex, monthDay) / DAY_MS;
}

function findWeeklyDay(weekdays, fromDay) {
  const fromWeekday = new Date(fromDay * DAY_MS).getUTCDay();
  const dayOffsets = weekdays.map(weekday => (weekday - fromWeekday + 7) % 7);
  return fromDay + Math.min(...dayOffsets);
}

/** A month that is shorter than `monthDay` gives its last day. */
function getClampedMonthDay(year, monthIndex, monthDay) {
  const lastDay = toEpochDay(year, monthIndex + 1, 0);
  return Math.min(toEpochDay(year, monthIndex, monthDay), lastDay);
}

function findMonthlyDay(monthDay, fromDay) {
  const fromDate = new Date(fromDay * DAY_MS);
  const year = fromDate.getUTCFullYear();
  const monthIndex = fromDate.getUTCMonth();
  const day = getClampedMonthDay(year, monthIndex, monthDay);
  return day >= fromDay
    ? day
    : getClampedMonthDay(year, monthIndex + 1, monthDay);
}

/** Returns the first epoch day from `fromDay` on that matches `rule`, or null. */
function findMatchingDay(rule, startDay, fromDay) {
  switch (rule.repeat) {
    case 'none':
      return fromDay === startDay ? startDay : null;
    case 'daily':
      return fromDay;
    case 'weekly':
      return findWeeklyDay(rule.weekdays, fromDay);
    case 'monthly':
      return findMonthlyDay(rule.monthDay, fromDay);
    case 'everyNDays': {
      const intervalCount = Math.ceil((fromDay - startDay) / rule.intervalDays);
      return startDay + intervalCount * rule.intervalDays;
    }
    default:
      throw new Error(`rule.repeat has the unsupported value ${rule.repeat}`);
  }
}

/**
 * Returns the first occurrence later than `afterMs`, or null. A wall-clock time
 * that daylight saving skips moves forward by the length of the gap, and one that
 * it repeats occurs only the first time.
 */
export function getNextOccurrence(rule, afterMs) {
  const start = new Date(`${rule.startAt}:00Z`);
  const startDay = Math.floor(start.getTime() / DAY_MS);
  const after = new Date(afterMs);
  // A gap that ends at midnight moves the previous day's occurrence into this day.
  const previousDay =
    toEpochDay(after.getFullYear(), after.getMonth(), after.getDate()) - 1;

  let fromDay = Math.max(startDay, previousDay);
  let occurrence;
  do {
    const day = findMatchingDay(rule, startDay, fromDay);
    if (day === null) {
      return null;
    }
    occurrence = new Date(
      1970,
      0,
      1 + day,
      start.getUTCHours(),
      start.getUTCMinutes(),
    ).getTime();
    fromDay = day + 1;
  } while (occurrence <= afterMs);
  return occurrence;
}

export function isOccurrence(rule, timeMs) {
  return getNextOccurrence(rule, timeMs - 1) === timeMs;
}

/** Returns up to `maxCount` occurrences later than `afterMs`, in order. */
export function listOccurrences(rule, afterMs, maxCount) {
  const occurrences = [];
  while (occurrences.length < maxCount) {
    const occurrence = getNextOccurrence(rule, occurrences.at(-1) ?? afterMs);
    if (occurrence === null) {
      break;
    }
    occurrences.push(occurrence);
  }
  return occurrences;
}
