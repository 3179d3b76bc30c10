import {Keyboard, StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import {parseNonNegativeInteger} from '../../utils/numbers';
import AppText from '../common/app_text';
import ChipGroup from '../common/chip_group';
import FormSection from '../common/form_section';
import {FieldError} from '../common/text_field';
import NumberField from './number_field';
import WeekdayPicker from './weekday_picker';

const SHORTEST_MONTH_DAY_COUNT = 28;

function WeeklyOptions({draft, onChange}) {
  return (
    <WeekdayPicker
      weekdays={draft.weekdays}
      onChange={weekdays => onChange({weekdays})}
    />
  );
}

function MonthlyOptions({draft, isInvalid, onChange}) {
  const monthDay = parseNonNegativeInteger(draft.monthDayText);
  return (
    <>
      <NumberField
        label="Day of the month"
        prefix="On day"
        suffix="of the month"
        value={draft.monthDayText}
        isInvalid={isInvalid}
        onChangeText={monthDayText => onChange({monthDayText})}
      />
      {!isInvalid && monthDay > SHORTEST_MONTH_DAY_COUNT && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          Shorter months use their last day.
        </AppText>
      )}
    </>
  );
}

function IntervalOptions({draft, isInvalid, onChange}) {
  return (
    <NumberField
      label="Days between reminders"
      prefix="Every"
      suffix={
        parseNonNegativeInteger(draft.intervalDaysText) === 1 ? 'day' : 'days'
      }
      value={draft.intervalDaysText}
      isInvalid={isInvalid}
      onChangeText={intervalDaysText => onChange({intervalDaysText})}
    />
  );
}

const REPEAT_TYPES = [
  {value: 'none', label: 'Never'},
  {value: 'daily', label: 'Daily'},
  {value: 'weekly', label: 'Weekly', Options: WeeklyOptions},
  {value: 'monthly', label: 'Monthly', Options: MonthlyOptions},
  {value: 'everyNDays', label: 'Every few days', Options: IntervalOptions},
];

/** `onChange` receives the changed fields of `draft`. */
export default function RepeatSection({draft, errorMessage, onChange}) {
  const {Options} = REPEAT_TYPES.find(({value}) => value === draft.repeat);
  const isInvalid = errorMessage !== undefined;

  function selectRepeat(repeat) {
    Keyboard.dismiss();
    onChange({repeat});
  }

  return (
    <FormSection title="Repeat">
      <ChipGroup
        label="Repeat"
        options={REPEAT_TYPES}
        value={draft.repeat}
        onChange={selectRepeat}
      />
      {Options && (
        <View>
          <Options draft={draft} isInvalid={isInvalid} onChange={onChange} />
          {isInvalid && <FieldError message={errorMessage} />}
        </View>
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({hint: {marginTop: SPACING.sm}});
