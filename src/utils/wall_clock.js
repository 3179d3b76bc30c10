import {addHours} from 'date-fns/addHours';
import {lightFormat} from 'date-fns/lightFormat';

// Converts between a reminder's `startAt` ("2027-01-11T07:30") and the Date values
// of the pickers. The date and the time convert separately, because one Date cannot
// hold a time that daylight saving skips on that date.

/** Returns noon on the date of `startAt`. */
export function getDatePart(startAt) {
  const [year, month, day] = startAt.split('T')[0].split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** Returns the time of `startAt` on a date that has no daylight saving transition. */
export function getTimePart(startAt) {
  const [hours, minutes] = startAt.split('T')[1].split(':').map(Number);
  return new Date(new Date().getFullYear(), 0, 2, hours, minutes);
}

export function replaceDatePart(startAt, date) {
  return `${lightFormat(date, 'yyyy-MM-dd')}T${startAt.split('T')[1]}`;
}

export function replaceTimePart(startAt, date) {
  return `${startAt.split('T')[0]}T${lightFormat(date, 'HH:mm')}`;
}

/** Returns the next full hour as a `startAt`. */
export function getNextFullHour(nowMs) {
  return lightFormat(addHours(nowMs, 1), "yyyy-MM-dd'T'HH:00");
}
