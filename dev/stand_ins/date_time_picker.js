import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';

const INPUT_FORMATS = {date: 'yyyy-MM-dd', time: 'HH:mm'};
// The range of Android's date dialog. It also rejects a year that is partly typed.
const DATE_RANGE = {min: '1900-01-01', max: '2100-12-31'};

function openPicker(input) {
  if (navigator.userActivation.isActive) {
    input?.showPicker();
  }
}

/** The browser's own date or time picker. */
export default function BrowserDateTimePicker({mode, value, onChange}) {
  function handleChange({target}) {
    if (target.validity.valid) {
      onChange(parse(target.value, INPUT_FORMATS[mode], value));
    }
  }

  return (
    <input
      ref={openPicker}
      className="date-time-picker"
      aria-label={`System ${mode} picker`}
      type={mode}
      required
      {...(mode === 'date' && DATE_RANGE)}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      onChange={handleChange}
    />
  );
}
