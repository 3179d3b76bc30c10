import {Platform} from 'react-native';
import {check, openSettings, request} from 'react-native-permissions';
import {createPermissions} from '../../src/native/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const permissions = createPermissions();

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
])(
  'on %s, %s is requested as %s',
  async (platform, permissionName, expectedPermission) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await permissions.requestPermission(permissionName);

    expect(request).toHaveBeenCalledWith(expectedPermission);
  },
);

test('on android, the camera is granted without a request', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await permissions.requestPermission('camera')).toBe(true);
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('the status %s resolves as %s', async (status, expected) => {
  request.mockResolvedValueOnce(status);

  expect(await permissions.requestPermission('microphone')).toBe(expected);
});

test('checkPermission reads the status without a request', async () => {
  check.mockResolvedValueOnce('denied');

  expect(await permissions.checkPermission('microphone')).toBe(false);
  expect(request).not.toHaveBeenCalled();
});

test("openSettings opens the app's own settings", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
