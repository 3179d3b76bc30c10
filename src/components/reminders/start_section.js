import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import {SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/use_theme';
import {formatTime} from '../../utils/date_formatting';
import {formatStartDate} from '../../utils/reminder_formatting';
import {
  getDatePart,
  getTimePart,
  replaceDatePart,
  replaceTimePart,
} from '../../utils/wall_clock';
import {useServices, useStore} from '../app_context';
import FormSection from '../common/form_section';
import {FieldError} from '../common/text_field';
import {useStableCallback} from '../common/use_stable_callback';
import {DragExclusionZone} from '../sheets/sheet_scroll_view';
import FieldButton from './field_button';

const PICKER_MODES = {
  date: {getPart: getDatePart, replacePart: replaceDatePart},
  time: {getPart: getTimePart, replacePart: replaceTimePart},
};

export default function StartSection({startAt, nowMs, errorMessage, onChange}) {
  const {DateTimePicker} = useServices();
  const {notices} = useStore();
  const {colors} = useTheme();
  const [pickerMode, setPickerMode] = useState(null);
  const isInvalid = errorMessage !== undefined;

  function togglePicker(mode) {
    Keyboard.dismiss();
    setPickerMode(mode === pickerMode ? null : mode);
  }

  const closePicker = useStableCallback(() => setPickerMode(null));
  const handlePickerChange = useStableCallback(date =>
    onChange(PICKER_MODES[pickerMode].replacePart(startAt, date)),
  );
  const handlePickerError = useStableCallback(error => {
    closePicker();
    notices.showError(error);
  });

  return (
    <FormSection title="Starts">
      <View>
        <View style={styles.fields}>
          <FieldButton
            label="Start date"
            value={formatStartDate(startAt, nowMs)}
            left={<CalendarIcon size={20} color={colors.text} />}
            isActive={pickerMode === 'date'}
            isInvalid={isInvalid}
            onPress={() => togglePicker('date')}
            style={styles.dateField}
          />
          <FieldButton
            label="Start time"
            value={formatTime(getTimePart(startAt))}
            left={<ClockIcon size={20} color={colors.text} />}
            isActive={pickerMode === 'time'}
            isInvalid={isInvalid}
            onPress={() => togglePicker('time')}
          />
        </View>
        {isInvalid && <FieldError message={errorMessage} />}
      </View>
      {pickerMode !== null && (
        <DragExclusionZone>
          <DateTimePicker
            key={pickerMode}
            mode={pickerMode}
            value={PICKER_MODES[pickerMode].getPart(startAt)}
            accentColor={colors.accentText}
            onChange={handlePickerChange}
            onClose={closePicker}
            onError={handlePickerError}
          />
        </DragExclusionZone>
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  fields: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  dateField: {flexGrow: 1},
});
