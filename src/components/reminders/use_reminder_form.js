import {getISODay} from 'date-fns/getISODay';
import {useState} from 'react';
import {validateField} from '../../utils/field_validation';
import {parseNonNegativeInteger} from '../../utils/numbers';
import {
  assertFutureOccurrence,
  parseReminderLabel,
  parseRule,
} from '../../utils/reminder_validation';
import {getDatePart} from '../../utils/wall_clock';

const DEFAULT_INTERVAL_DAYS = 2;

/** The weekday and the day of the month follow the start date until they have a value of their own. */
function createDraft(reminder, edits = {}) {
  const {label, startAt, repeat, weekdays, monthDay, intervalDays, bookId} =
    reminder;
  const startDate = getDatePart(edits.startAt ?? startAt);
  return {
    label,
    startAt,
    repeat,
    weekdays: weekdays.length > 0 ? weekdays : [getISODay(startDate)],
    monthDayText: String(monthDay ?? startDate.getDate()),
    intervalDaysText: String(intervalDays ?? DEFAULT_INTERVAL_DAYS),
    bookId,
    ...edits,
  };
}

/**
 * State for the reminder editor. `rule` is undefined while the repeat options are
 * invalid. Errors show from the first `validate()` on, and clear as they are fixed.
 */
export function useReminderForm(reminder, nowMs) {
  const [edits, setEdits] = useState({});
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const draft = createDraft(reminder, edits);
  const fields = {
    ...draft,
    monthDay: parseNonNegativeInteger(draft.monthDayText),
    intervalDays: parseNonNegativeInteger(draft.intervalDaysText),
  };

  const {value: rule, errorMessage: repeatError} = validateField(
    parseRule,
    fields,
  );
  const errorMessages = {
    label: validateField(parseReminderLabel, draft.label).errorMessage,
    startAt:
      rule &&
      validateField(() => assertFutureOccurrence(rule, nowMs)).errorMessage,
    repeat: repeatError,
  };

  return {
    draft,
    fields,
    rule,
    errorMessages: areErrorsVisible ? errorMessages : {},
    hasChanges: JSON.stringify(draft) !== JSON.stringify(createDraft(reminder)),
    updateDraft(changes) {
      setEdits(previousEdits => ({...previousEdits, ...changes}));
    },
    validate() {
      setAreErrorsVisible(true);
      return Object.values(errorMessages).every(
        message => message === undefined,
      );
    },
  };
}
