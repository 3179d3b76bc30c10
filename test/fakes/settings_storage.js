export function createFakeSettingsStorage(device) {
  device.settings ??= new Map();
  return {
    getItem: async key => device.settings.get(key) ?? null,
    async setItem(key, value) {
      device.settings.set(key, value);
    },
  };
}
