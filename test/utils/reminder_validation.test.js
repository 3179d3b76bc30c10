import {validateField} from '../../src/utils/field_validation';
import {parseReminder} from '../../src/utils/reminder_validation';
import {DAILY_REVIEW} from '../fixtures/reminder_descriptions';

function validateReminder(fields) {
  return validateField(() =>
    parseReminder({...DAILY_REVIEW, ...fields}, Date.parse('2027-01-11T09:00')),
  );
}

test.each([
  [{label: ' \n'}, 'Enter a label.'],
  [{label: 'a'.repeat(81)}, 'Use 80 characters or fewer.'],
  [{repeat: 'none'}, 'That time has passed. Choose a later date or time.'],
  [{repeat: 'weekly', weekdays: []}, 'Choose at least one day of the week.'],
  [
    {repeat: 'weekly', weekdays: [0, 8]},
    'Choose at least one day of the week.',
  ],
  [{repeat: 'monthly', monthDay: 0}, 'Enter a day from 1 to 31.'],
  [{repeat: 'monthly', monthDay: 32}, 'Enter a day from 1 to 31.'],
  [
    {repeat: 'everyNDays', intervalDays: null},
    'Enter a number of days from 1 to 365.',
  ],
  [
    {repeat: 'everyNDays', intervalDays: 1.5},
    'Enter a number of days from 1 to 365.',
  ],
  [
    {repeat: 'everyNDays', intervalDays: 366},
    'Enter a number of days from 1 to 365.',
  ],
])('parseReminder rejects %j', (fields, expectedMessage) => {
  expect(validateReminder(fields).errorMessage).toBe(expectedMessage);
});

test.each([
  {label: '👩‍🔬'.repeat(80)},
  {repeat: 'none', startAt: '2027-01-11T09:01'},
  {repeat: 'daily', startAt: '2020-01-01T09:00'},
  {repeat: 'monthly', monthDay: 31},
  {repeat: 'everyNDays', intervalDays: 1},
  {repeat: 'everyNDays', intervalDays: 365},
])('parseReminder accepts %j', fields => {
  expect(validateReminder(fields).value).toMatchObject(fields);
});

test('parseReminder clears the fields of the other repeat types', () => {
  const {value} = validateReminder({
    weekdays: [1],
    monthDay: 99,
    intervalDays: 0,
  });

  expect(value).toMatchObject({
    weekdays: [],
    monthDay: null,
    intervalDays: null,
  });
});
