import {AppError} from './app_error';
import {normalizeLine, parseName} from './names';
import {getNextOccurrence} from './recurrence';

export const MAX_LABEL_LENGTH = 80;
const MAX_MONTH_DAY = 31;
const MAX_INTERVAL_DAYS = 365;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function parseReminderLabel(text) {
  if (normalizeLine(text) === '') {
    throw new AppError('REMINDER_LABEL_EMPTY', 'label is empty after trimming');
  }
  return parseName(text, MAX_LABEL_LENGTH);
}

function parseWeekdays(weekdays = []) {
  const sortedWeekdays = WEEKDAYS.filter(weekday => weekdays.includes(weekday));
  if (sortedWeekdays.length === 0) {
    throw new AppError(
      'REMINDER_WEEKDAYS_EMPTY',
      `weekdays [${weekdays}] has no value from 1 to 7`,
    );
  }
  return sortedWeekdays;
}

function parsePositiveInteger(value, max, errorCode) {
  if (!Number.isInteger(value) || value < 1 || value > max) {
    throw new AppError(
      errorCode,
      `value ${value} is not an integer from 1 to ${max}`,
      {max},
    );
  }
  return value;
}

/** Returns the rule in its stored form, with the fields of the other repeat types cleared. */
export function parseRule({startAt, repeat, weekdays, monthDay, intervalDays}) {
  const rule = {
    startAt,
    repeat,
    weekdays: [],
    monthDay: null,
    intervalDays: null,
  };
  if (repeat === 'weekly') {
    rule.weekdays = parseWeekdays(weekdays);
  } else if (repeat === 'monthly') {
    rule.monthDay = parsePositiveInteger(
      monthDay,
      MAX_MONTH_DAY,
      'REMINDER_MONTH_DAY_INVALID',
    );
  } else if (repeat === 'everyNDays') {
    rule.intervalDays = parsePositiveInteger(
      intervalDays,
      MAX_INTERVAL_DAYS,
      'REMINDER_INTERVAL_INVALID',
    );
  }
  return rule;
}

export function isSameRule(rule, otherRule) {
  return (
    JSON.stringify(parseRule(rule)) === JSON.stringify(parseRule(otherRule))
  );
}

export function assertFutureOccurrence(rule, nowMs) {
  if (getNextOccurrence(rule, nowMs) === null) {
    throw new AppError(
      'REMINDER_IN_PAST',
      `startAt ${rule.startAt} is in the past and repeat is ${rule.repeat}`,
    );
  }
}

/** Returns the editable fields of a reminder in their stored form. */
export function parseReminder(fields, nowMs) {
  const label = parseReminderLabel(fields.label);
  const rule = parseRule(fields);
  assertFutureOccurrence(rule, nowMs);
  return {label, ...rule, bookId: fields.bookId ?? null};
}
