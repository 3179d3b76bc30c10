import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

// Android captures images through the system camera app, which needs no permission.
const PERMISSIONS_BY_PLATFORM = {
  ios: {microphone: PERMISSIONS.IOS.MICROPHONE, camera: PERMISSIONS.IOS.CAMERA},
  android: {microphone: PERMISSIONS.ANDROID.RECORD_AUDIO, camera: null},
};

async function isPermissionGranted(getStatus, permissionName) {
  const permission = PERMISSIONS_BY_PLATFORM[Platform.OS][permissionName];
  return (
    permission === null || (await getStatus(permission)) === RESULTS.GRANTED
  );
}

/** `permissionName` is 'microphone' or 'camera'. */
export function createPermissions() {
  return {
    /** Resolves with whether the permission is granted, and shows no dialog. */
    checkPermission: permissionName =>
      isPermissionGranted(check, permissionName),

    /** Shows the system dialog if it may, and resolves with whether the permission is granted. */
    requestPermission: permissionName =>
      isPermissionGranted(request, permissionName),

    openSettings: () => openSettings('application'),
  };
}
