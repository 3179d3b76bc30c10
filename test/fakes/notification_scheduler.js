const IOS_PENDING_LIMIT = 64;

function assertNotification({fireAt, data}) {
  if (typeof fireAt !== 'number' || fireAt <= Date.now()) {
    throw new Error(`fireAt ${fireAt} is not a timestamp in the future`);
  }
  for (const [key, value] of Object.entries(data)) {
    if (typeof value !== 'string') {
      throw new TypeError(`data.${key} is ${value}, not a string`);
    }
  }
}

/**
 * Keeps pending and displayed notifications in `device.notifications`. The permission
 * is undetermined until its first request, which grants it unless `setPermission` denied it.
 */
export function createFakeNotificationScheduler(device = {}) {
  device.notifications ??= {
    pending: [],
    displayed: [],
    initialNotification: null,
    permission: 'undetermined',
    areExactAlarmsAllowed: true,
  };
  const state = device.notifications;
  let listeners = null;

  function removePending(ids) {
    state.pending = state.pending.filter(({id}) => !ids.includes(id));
  }

  /** Waits for the app after each delivery, so the app can cancel the next one. */
  async function deliverDueNotifications() {
    const displayedCount = state.displayed.length;
    while (state.pending[0]?.fireAt <= Date.now()) {
      const notification = state.pending.shift();
      if (state.permission === 'granted') {
        state.displayed.push(notification);
        await listeners?.onDelivery();
      }
    }
    return state.displayed.slice(displayedCount);
  }

  return {
    async schedule(id, fireAt, title, data, body) {
      const notification = {id, fireAt, title, data, body};
      assertNotification(notification);
      removePending([id]);
      state.pending = [...state.pending, notification]
        .sort((first, second) => first.fireAt - second.fireAt)
        .slice(0, IOS_PENDING_LIMIT);
    },
    cancel: async ids => removePending(ids),
    async cancelAll() {
      state.pending = [];
    },
    getPendingIds: async () => state.pending.map(({id}) => id),
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') {
        state.permission = 'granted';
      }
    },
    canScheduleExactAlarms: async () => state.areExactAlarmsAllowed,
    async openExactAlarmSettings() {},
    // Like Android, this repeats its result at every start.
    getInitialNotification: async () => state.initialNotification,
    subscribe(newListeners) {
      listeners = newListeners;
    },

    // The remaining methods are test controls.
    listPending: () => [...state.pending],
    listDisplayed: () => [...state.displayed],
    deliverDueNotifications,

    /** Moves the clock to `toMs` through `setSystemTime`, stopping at each pending notification to fire it. */
    async advanceClock(toMs, setSystemTime) {
      while (state.pending[0]?.fireAt <= toMs) {
        setSystemTime(Math.max(state.pending[0].fireAt, Date.now()));
        await deliverDueNotifications();
      }
      setSystemTime(toMs);
    },
    pressNotification({id, data}) {
      listeners.onPress({id, data});
    },
    /** Makes the next start a cold start from a press on this notification. */
    setInitialNotification({id, data}) {
      state.initialNotification = {id, data};
    },
    setPermission(permission) {
      state.permission = permission;
    },
    setExactAlarmsAllowed(isAllowed) {
      state.areExactAlarmsAllowed = isAllowed;
    },
  };
}
