import {trigger} from 'react-native-haptic-feedback';
import {createHaptics} from '../../src/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test('playTick triggers one light impact', () => {
  createHaptics().playTick();

  expect(trigger.mock.calls).toEqual([['impactLight']]);
});
