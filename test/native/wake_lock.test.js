import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {createWakeLock} from '../../src/native/wake_lock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

test('setActive(true) keeps the screen on', () => {
  createWakeLock().setActive(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('setActive(false) lets the screen turn off', () => {
  createWakeLock().setActive(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  expect(activateKeepAwake).not.toHaveBeenCalled();
});
