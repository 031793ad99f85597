// The iOS date control: the system's compact picker, which opens a calendar when pressed.
import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';

import { formatIsoDate } from '../../../utils/calendarDates';

export default function DateInput({ label, value, minimum, onChange }) {
  // UIDatePicker displays its minimum in place of an earlier value, without reporting a change.
  const earliestDate = value < minimum ? value : minimum;

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="compact"
      value={parseISO(value)}
      minimumDate={parseISO(earliestDate)}
      onValueChange={(event, date) => onChange(formatIsoDate(date))}
    />
  );
}
