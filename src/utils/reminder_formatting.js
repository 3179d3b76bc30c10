import {isSameYear} from 'date-fns/isSameYear';
import {formatDate, formatTime} from './date_formatting';
import {listOccurrences} from './recurrence';
import {getDatePart, getTimePart} from './wall_clock';

const PREVIEW_OCCURRENCE_COUNT = 3;

/** `width` is 'narrow', 'short' or 'long'. */
export function formatWeekday(weekday, width) {
  // 1 January 2024 was a Monday.
  return formatDate(new Date(2024, 0, weekday, 12), {weekday: width});
}

/** "Every day", "Mon, Wed, Fri", "Monthly on day 31". */
export function formatRule({repeat, weekdays, monthDay, intervalDays}) {
  switch (repeat) {
    case 'daily':
      return 'Every day';
    case 'weekly':
      return weekdays.length === 7
        ? 'Every day'
        : weekdays.map(weekday => formatWeekday(weekday, 'short')).join(', ');
    case 'monthly':
      return `Monthly on day ${monthDay}`;
    case 'everyNDays':
      return intervalDays === 1 ? 'Every day' : `Every ${intervalDays} days`;
    default:
      return 'Does not repeat';
  }
}

function formatDay(date, monthWidth, nowMs) {
  return formatDate(date, {
    weekday: 'short',
    day: 'numeric',
    month: monthWidth,
    year: isSameYear(date, nowMs) ? undefined : 'numeric',
  });
}

/** "Mon 11 January", with the year if it is not the current one. */
export function formatStartDate(startAt, nowMs) {
  return formatDay(getDatePart(startAt), 'long', nowMs);
}

/** "Next: Mon 11 Jan, Wed 13 Jan and Fri 15 Jan at 7:30". `rule` may be undefined. */
export function formatOccurrencePreview(rule, nowMs) {
  const occurrences = rule
    ? listOccurrences(rule, nowMs, PREVIEW_OCCURRENCE_COUNT)
    : [];
  if (occurrences.length === 0) {
    return 'No upcoming times';
  }
  // Some locales put commas inside a date, where they would read as list separators.
  const days = occurrences.map(occurrence =>
    formatDay(occurrence, 'short', nowMs).replace(/,/g, ''),
  );
  const lastDay = days.pop();
  const dayList =
    days.length > 0 ? `${days.join(', ')} and ${lastDay}` : lastDay;
  return `Next: ${dayList} at ${formatTime(getTimePart(rule.startAt))}`;
}
