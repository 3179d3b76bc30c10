import {formatRule} from '../../src/utils/reminder_formatting';

test.each([
  [{repeat: 'none'}, 'Does not repeat'],
  [{repeat: 'daily'}, 'Every day'],
  [{repeat: 'weekly', weekdays: [1, 2, 3, 4, 5, 6, 7]}, 'Every day'],
  [{repeat: 'monthly', monthDay: 31}, 'Monthly on day 31'],
  [{repeat: 'everyNDays', intervalDays: 1}, 'Every day'],
  [{repeat: 'everyNDays', intervalDays: 4}, 'Every 4 days'],
])('formatRule formats %j as %s', (rule, expected) => {
  expect(formatRule(rule)).toBe(expected);
});
