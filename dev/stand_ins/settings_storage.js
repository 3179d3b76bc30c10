export function createBrowserSettingsStorage() {
  return {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
  };
}
