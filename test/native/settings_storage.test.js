import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createSettingsStorage} from '../../src/native/settings_storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

// The name identifies a database on the device: changing it loses the stored settings.
test('the adapter is the storage named "settings"', () => {
  const storage = {getItem: jest.fn(), setItem: jest.fn()};
  createAsyncStorage.mockReturnValue(storage);

  expect(createSettingsStorage()).toBe(storage);
  expect(createAsyncStorage).toHaveBeenCalledWith('settings');
});
