import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';

const RELATIVE_DAY_NAMES = {'-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow'};

/** Formats in the device's locale and time zone. `options` are Intl.DateTimeFormat's. */
export function formatDate(date, options) {
  return new Intl.DateTimeFormat(undefined, options).format(date);
}

export function formatTime(date) {
  return formatDate(date, {hour: 'numeric', minute: '2-digit'});
}

function formatRelativeDay(date, now) {
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset in RELATIVE_DAY_NAMES) {
    return RELATIVE_DAY_NAMES[dayOffset];
  }
  if (dayOffset > 0 && dayOffset < 7) {
    return formatDate(date, {weekday: 'long'});
  }
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return formatDate(date, {day: 'numeric', month: 'long', year});
}

/** "Today, 9:38", "Monday, 7:30" for the coming week, or "31 January, 9:00". */
export function formatRelativeDateTime(date, now = new Date()) {
  return `${formatRelativeDay(date, now)}, ${formatTime(date)}`;
}
