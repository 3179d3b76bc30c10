import SystemDateTimePicker from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import {Platform} from 'react-native';
import DateTimePicker from '../../src/native/date_time_picker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const PICKED_DATE = new Date(2027, 0, 12, 12);
const CHANGE_EVENT = {
  nativeEvent: {timestamp: PICKED_DATE.getTime(), utcOffset: 0},
};

afterEach(() => {
  Platform.OS = 'ios';
});

function renderPicker(platform, mode = 'date') {
  Platform.OS = platform;
  const props = {
    mode,
    value: new Date(2027, 0, 11, 12),
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  const {rerender} = render(<DateTimePicker {...props} />);
  return {props, rerender};
}

function getLibraryProps() {
  return SystemDateTimePicker.mock.lastCall[0];
}

test.each(['android', 'ios'])(
  'onChange receives the picked date on %s',
  platform => {
    const {props} = renderPicker(platform);

    getLibraryProps().onValueChange(CHANGE_EVENT, PICKED_DATE);

    expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE);
  },
);

test.each([
  ['android', 1],
  ['ios', 0],
])('a change on %s calls onClose %d times', (platform, expectedCount) => {
  const {props} = renderPicker(platform);

  getLibraryProps().onValueChange(CHANGE_EVENT, PICKED_DATE);

  expect(props.onClose).toHaveBeenCalledTimes(expectedCount);
});

test('dismissing the Android dialog calls onClose', () => {
  const {props} = renderPicker('android');

  getLibraryProps().onDismiss();

  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test('a render keeps onValueChange, whose change would reopen the Android dialog', () => {
  const {props, rerender} = renderPicker('android');
  const {onValueChange} = getLibraryProps();

  rerender(<DateTimePicker {...props} />);

  expect(getLibraryProps().onValueChange).toBe(onValueChange);
});

test.each([
  ['date', 'inline'],
  ['time', 'spinner'],
])('mode %s uses the %s display on iOS', (mode, expectedDisplay) => {
  renderPicker('ios', mode);

  expect(getLibraryProps().display).toBe(expectedDisplay);
});
