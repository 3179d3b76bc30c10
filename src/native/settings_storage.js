import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export function createSettingsStorage() {
  return createAsyncStorage('settings');
}
