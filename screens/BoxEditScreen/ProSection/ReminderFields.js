// The date and note of a scheduled reminder.
import AppText from '../../../components/AppText';
import TextField from '../../../components/TextField';
import { MAX_REMINDER_NOTE_LENGTH } from '../../../domain/limits';
import { strings } from '../../../locales';
import { getTodayIsoDate } from '../../../utils/calendarDates';
import DateField from '../DateField';

export default function ReminderFields({ reminder: { dueDate, note }, error, onChange }) {
  const messages = strings.pro.reminder;
  const today = getTodayIsoDate();

  return (
    <>
      <DateField
        label={messages.date}
        value={dueDate}
        minimum={today}
        error={error}
        onChange={(changedDate) => onChange({ dueDate: changedDate, note })}
      />
      <TextField
        label={messages.note}
        placeholder={messages.notePlaceholder}
        multiline
        maxLength={MAX_REMINDER_NOTE_LENGTH}
        value={note ?? ''}
        onChangeText={(changedNote) => onChange({ dueDate, note: changedNote })}
      />
      <AppText variant="caption" color="mutedText">
        {dueDate === today ? messages.scheduleToday : messages.schedule}
      </AppText>
    </>
  );
}
