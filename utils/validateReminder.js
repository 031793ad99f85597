// Checks a new or changed reminder before it is saved.
import { reminderSchema } from '../domain/schemas.js';
import { strings } from '../locales/index.js';
import { getTodayIsoDate } from './calendarDates.js';
import { validateForm } from './validateForm.js';

/** Returns the message that users see, or undefined for a valid or cleared (null) `reminder`. */
export function validateReminder(reminder, today = getTodayIsoDate()) {
  if (!reminder) return undefined;
  const { errors } = validateForm(reminderSchema, reminder);
  if (errors.dueDate || reminder.dueDate < today) return strings.errors.byCode.invalid_due_date;
  return errors.note;
}
