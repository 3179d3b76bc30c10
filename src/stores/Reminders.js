import {types} from 'mobx-state-tree';

const Reminders = types
  .model('Reminders')
  .volatile(() => ({}))
  .actions(() => ({
    async rescheduleReminders() {},
    async subscribeToNotifications() {},
  }));

export default Reminders;
