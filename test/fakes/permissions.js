/** A permission is undetermined until its first request, which grants it unless `setPermission` denied it. */
export function createFakePermissions(device = {}) {
  device.permissions ??= {};
  return {
    checkPermission: async permissionName =>
      device.permissions[permissionName] === true,

    async requestPermission(permissionName) {
      device.permissions[permissionName] ??= true;
      return device.permissions[permissionName];
    },

    async openSettings() {},

    setPermission(permissionName, isGranted) {
      device.permissions[permissionName] = isGranted;
    },
  };
}
