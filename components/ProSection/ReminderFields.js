// The date and note of a scheduled reminder.
import { MAX_REMINDER_NOTE_LENGTH } from '../../domain/limits';
import { useInputFocus } from '../../hooks/useInputFocus';
import { strings } from '../../locales';
import { getTodayIsoDate } from '../../utils/calendarDates';
import AppText from '../AppText';
import DateField from '../DateField';
import ScrollTarget from '../ScrollTarget';
import TextField from '../TextField';

export default function ReminderFields({ reminder: { dueDate, note }, error, onChange }) {
  const text = strings.pro.reminder;
  const today = getTodayIsoDate();
  const { isFocused, focusHandlers } = useInputFocus();

  return (
    <>
      <DateField
        label={text.date}
        value={dueDate}
        minimum={today}
        error={error}
        onChange={(changedDate) => onChange({ dueDate: changedDate, note })}
      />
      <ScrollTarget isFocused={isFocused}>
        <TextField
          label={text.note}
          placeholder={text.notePlaceholder}
          multiline
          maxLength={MAX_REMINDER_NOTE_LENGTH}
          value={note ?? ''}
          onChangeText={(changedNote) => onChange({ dueDate, note: changedNote })}
          {...focusHandlers}
        />
      </ScrollTarget>
      <AppText variant="caption" color="mutedText">
        {dueDate === today ? text.scheduleToday : text.schedule}
      </AppText>
    </>
  );
}
