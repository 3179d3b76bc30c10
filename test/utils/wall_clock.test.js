import {
  getDatePart,
  getNextFullHour,
  getTimePart,
  replaceDatePart,
  replaceTimePart,
} from '../../src/utils/wall_clock';
import {setTimeZone} from '../fixtures/clock';

test('the time part keeps a time that daylight saving skips on the start date', () => {
  setTimeZone('Europe/Berlin');

  const time = getTimePart('2027-03-28T02:30');

  expect(replaceTimePart('2027-03-28T09:00', time)).toBe('2027-03-28T02:30');
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'the date part keeps its date in %s',
  timeZone => {
    setTimeZone(timeZone);

    const date = getDatePart('2027-02-01T23:59');

    expect(replaceDatePart('2027-01-11T09:00', date)).toBe('2027-02-01T09:00');
  },
);

test('getNextFullHour crosses midnight', () => {
  expect(getNextFullHour(Date.parse('2026-12-31T23:20'))).toBe(
    '2027-01-01T00:00',
  );
});
