import {View} from 'react-native';

/** A test picks a value with `fireEvent(picker, 'change', date)`. */
export default function FakeDateTimePicker({mode, value, onChange}) {
  if (!(value instanceof Date) || Number.isNaN(value.getTime())) {
    throw new TypeError(`value ${value} is not a valid Date`);
  }
  return <View aria-label={`System ${mode} picker`} onChange={onChange} />;
}
