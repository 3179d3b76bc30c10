import {useState} from 'react';
import {useStore} from '../../components/app_context';
import AppText from '../../components/common/app_text';
import TextField from '../../components/common/text_field';
import LinkedBookSection from '../../components/reminders/linked_book_section';
import RepeatSection from '../../components/reminders/repeat_section';
import StartSection from '../../components/reminders/start_section';
import {useCurrentTime} from '../../components/reminders/use_current_time';
import {useReminderForm} from '../../components/reminders/use_reminder_form';
import EditorSheet from '../../components/sheets/editor_sheet';
import {formatOccurrencePreview} from '../../utils/reminder_formatting';
import {MAX_LABEL_LENGTH} from '../../utils/reminder_validation';
import {getNextFullHour} from '../../utils/wall_clock';

function createDefaultReminder(book) {
  return {
    label: book ? `Revise ${book.name}` : '',
    startAt: getNextFullHour(Date.now()),
    repeat: 'none',
    weekdays: [],
    monthDay: null,
    intervalDays: null,
    bookId: book?.id ?? null,
  };
}

/** Route parameters: `{reminderId}` to edit; `{bookId}` or `{}` to create. */
export default function ReminderEditorScreen({route: {params}}) {
  const {library, reminders} = useStore();
  const nowMs = useCurrentTime();
  const [reminder] = useState(
    () =>
      reminders.getReminder(params.reminderId) ??
      createDefaultReminder(library.getBook(params.bookId)),
  );
  const isNew = reminder.id === undefined;
  const form = useReminderForm(reminder, nowMs);
  const {draft, errorMessages, updateDraft} = form;

  function saveReminder() {
    if (!form.validate()) {
      return false;
    }
    return isNew
      ? reminders.createReminder(form.fields)
      : reminders.updateReminder(reminder.id, form.fields);
  }

  return (
    <EditorSheet
      title={isNew ? 'New reminder' : 'Edit reminder'}
      hasChanges={form.hasChanges}
      onSave={saveReminder}
      deleteLabel="Delete reminder"
      onDelete={
        isNew ? undefined : () => reminders.deleteReminder(reminder.id)
      }>
      <TextField
        label="Reminder label"
        value={draft.label}
        onChangeText={label => updateDraft({label})}
        errorMessage={errorMessages.label}
        lengthLimit={MAX_LABEL_LENGTH}
        autoFocus={reminder.label === ''}
        returnKeyType="done"
      />
      <StartSection
        startAt={draft.startAt}
        nowMs={nowMs}
        errorMessage={errorMessages.startAt}
        onChange={startAt => updateDraft({startAt})}
      />
      <RepeatSection
        draft={draft}
        errorMessage={errorMessages.repeat}
        onChange={updateDraft}
      />
      {library.books.length > 0 && (
        <LinkedBookSection
          book={library.getBook(draft.bookId)}
          onChange={bookId => updateDraft({bookId})}
        />
      )}
      <AppText
        variant="caption"
        color="textSecondary"
        accessibilityLiveRegion="polite">
        {formatOccurrencePreview(form.rule, nowMs)}
      </AppText>
    </EditorSheet>
  );
}
