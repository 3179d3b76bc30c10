import fc from 'fast-check';
import {listOccurrences} from '../../src/utils/recurrence';
import {setTimeZone} from '../fixtures/clock';
import {formatLocalTime} from '../fixtures/reminders';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function listLocalTimes(rule, after) {
  return listOccurrences(rule, Date.parse(after), 3).map(formatLocalTime);
}

function listUtcTimes(rule, after) {
  return listOccurrences(rule, Date.parse(after), 2).map(timeMs =>
    new Date(timeMs).toISOString(),
  );
}

test.each([
  [
    'a one-off occurs once',
    {repeat: 'none'},
    '2027-01-01T00:00',
    ['2027-01-11'],
  ],
  [
    'a one-off does not occur after its time',
    {repeat: 'none'},
    '2027-01-11T07:30',
    [],
  ],
  [
    'daily does not occur before startAt',
    {repeat: 'daily'},
    '2026-12-01T00:00',
    ['2027-01-11', '2027-01-12', '2027-01-13'],
  ],
  [
    'weekday 1 is Monday and 7 is Sunday',
    {repeat: 'weekly', weekdays: [1, 7]},
    '2027-01-11T07:29',
    ['2027-01-11', '2027-01-17', '2027-01-18'],
  ],
  [
    'weekly skips a start date on another weekday',
    {repeat: 'weekly', weekdays: [3]},
    '2027-01-01T00:00',
    ['2027-01-13', '2027-01-20', '2027-01-27'],
  ],
  [
    'monthly skips a monthDay before the start date',
    {repeat: 'monthly', monthDay: 5},
    '2027-01-01T00:00',
    ['2027-02-05', '2027-03-05', '2027-04-05'],
  ],
  [
    'monthDay 31 uses the last day of shorter months in a leap year',
    {repeat: 'monthly', monthDay: 31},
    '2028-02-01T00:00',
    ['2028-02-29', '2028-03-31', '2028-04-30'],
  ],
  [
    'everyNDays counts from startAt',
    {repeat: 'everyNDays', intervalDays: 10},
    '2027-01-25T00:00',
    ['2027-01-31', '2027-02-10', '2027-02-20'],
  ],
  [
    'intervalDays 365 is not a calendar year',
    {repeat: 'everyNDays', intervalDays: 365},
    '2027-01-01T00:00',
    ['2027-01-11', '2028-01-11', '2029-01-10'],
  ],
])('%s', (title, fields, after, expectedDates) => {
  const rule = {startAt: '2027-01-11T07:30', ...fields};

  expect(listLocalTimes(rule, after)).toEqual(
    expectedDates.map(date => `${date}T07:30`),
  );
});

test('monthly on day 30 occurs on 28 February and then on 30 March', () => {
  const rule = {startAt: '2026-01-30T09:00', repeat: 'monthly', monthDay: 30};

  expect(listLocalTimes(rule, '2026-01-30T08:00')).toEqual([
    '2026-01-30T09:00',
    '2026-02-28T09:00',
    '2026-03-30T09:00',
  ]);
});

test('daily 09:00 in Auckland occurs 23 hours later when daylight saving starts', () => {
  setTimeZone('Pacific/Auckland');
  const rule = {startAt: '2022-09-01T09:00', repeat: 'daily'};

  expect(listUtcTimes(rule, '2022-09-24T08:00')).toEqual([
    '2022-09-23T21:00:00.000Z',
    '2022-09-24T20:00:00.000Z',
  ]);
});

test('a skipped 02:30 occurs at 03:30, and at 02:30 the next night', () => {
  setTimeZone('Europe/Berlin');
  const rule = {startAt: '2027-03-28T02:30', repeat: 'daily'};

  expect(listLocalTimes(rule, '2027-03-27T12:00')).toEqual([
    '2027-03-28T03:30',
    '2027-03-29T02:30',
    '2027-03-30T02:30',
  ]);
});

test('a repeated 02:30 occurs once, and at 02:30 the next night', () => {
  setTimeZone('Europe/Berlin');
  const rule = {startAt: '2027-10-01T02:30', repeat: 'daily'};

  expect(listUtcTimes(rule, '2027-10-30T12:00')).toEqual([
    '2027-10-31T00:30:00.000Z',
    '2027-11-01T01:30:00.000Z',
  ]);
});

test('a skipped 23:30 is still found after midnight', () => {
  setTimeZone('America/Nuuk');
  const rule = {startAt: '2027-03-27T23:30', repeat: 'none'};

  expect(listLocalTimes(rule, '2027-03-28T00:10')).toEqual([
    '2027-03-28T00:30',
  ]);
});

describe('compared with a day-by-day reference', () => {
  const OCCURRENCE_COUNT = 12;

  function isMatchingDate(rule, date, dayIndex) {
    const monthDay = date.getUTCDate();
    const isLastMonthDay = new Date(date.getTime() + DAY_MS).getUTCDate() === 1;
    return {
      none: dayIndex === 0,
      daily: true,
      weekly: rule.weekdays.includes(date.getUTCDay() || 7),
      monthly:
        monthDay === rule.monthDay ||
        (isLastMonthDay && monthDay < rule.monthDay),
      everyNDays: dayIndex % rule.intervalDays === 0,
    }[rule.repeat];
  }

  function listReferenceOccurrences(rule, afterMs) {
    const [startDate, time] = rule.startAt.split('T');
    const dayCount = rule.repeat === 'none' ? 1 : Infinity;
    const occurrences = [];
    for (
      let dayIndex = 0;
      dayIndex < dayCount && occurrences.length < OCCURRENCE_COUNT;
      dayIndex++
    ) {
      const date = new Date(Date.parse(startDate) + dayIndex * DAY_MS);
      if (isMatchingDate(rule, date, dayIndex)) {
        const timeMs = Date.parse(`${date.toISOString().slice(0, 10)}T${time}`);
        if (timeMs > afterMs) {
          occurrences.push(timeMs);
        }
      }
    }
    return occurrences;
  }

  // Half-hour steps make `afterMs` equal an occurrence, or fall inside a transition, more often.
  const STEP_MS = 30 * MINUTE_MS;
  const timeArbitrary = fc
    .integer({
      min: Date.UTC(2026, 0) / STEP_MS,
      max: Date.UTC(2029, 0) / STEP_MS,
    })
    .map(stepCount => stepCount * STEP_MS);
  const ruleArbitrary = fc.record({
    startAt: timeArbitrary.map(timeMs =>
      new Date(timeMs).toISOString().slice(0, 16),
    ),
    repeat: fc.constantFrom('none', 'daily', 'weekly', 'monthly', 'everyNDays'),
    weekdays: fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1}),
    monthDay: fc.integer({min: 1, max: 31}),
    intervalDays: fc.integer({min: 1, max: 365}),
  });

  test.each([
    'UTC',
    'America/New_York',
    'America/Nuuk',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Europe/Berlin',
    'Pacific/Auckland',
    'Pacific/Kiritimati',
  ])('listOccurrences gives the same times in %s', timeZone => {
    setTimeZone(timeZone);

    fc.assert(
      fc.property(ruleArbitrary, timeArbitrary, (rule, afterMs) => {
        expect(listOccurrences(rule, afterMs, OCCURRENCE_COUNT)).toEqual(
          listReferenceOccurrences(rule, afterMs),
        );
      }),
      {seed: 20270111, numRuns: 500},
    );
  });
});
