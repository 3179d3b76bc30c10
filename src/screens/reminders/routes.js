import {SHEET_ROUTE_OPTIONS} from '../stacks/route_options';
import ReminderEditorScreen from './ReminderEditor';
import RemindersScreen from './Reminders';

export const REMINDER_ROUTES = [
  {name: 'Reminders', getComponent: () => RemindersScreen},
  {
    name: 'ReminderEditor',
    getComponent: () => ReminderEditorScreen,
    options: SHEET_ROUTE_OPTIONS,
  },
];
