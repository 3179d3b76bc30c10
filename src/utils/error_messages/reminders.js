export const REMINDER_MESSAGES = {
  REMINDER_LABEL_EMPTY: () => ({
    title: 'Label needed',
    message: 'Enter a label.',
  }),
  REMINDER_IN_PAST: () => ({
    title: 'This reminder needs a new time',
    message: 'That time has passed. Choose a later date or time.',
  }),
  REMINDER_WEEKDAYS_EMPTY: () => ({
    title: 'Day needed',
    message: 'Choose at least one day of the week.',
  }),
  REMINDER_MONTH_DAY_INVALID: ({max}) => ({
    title: 'No such day',
    message: `Enter a day from 1 to ${max}.`,
  }),
  REMINDER_INTERVAL_INVALID: ({max}) => ({
    title: 'Check the number of days',
    message: `Enter a number of days from 1 to ${max}.`,
  }),
};
