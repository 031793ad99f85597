// The Android date control: a button that opens the system's calendar dialog.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';

import Button from '../../../components/Button';
import { formatDisplayDate, formatIsoDate } from '../../../utils/calendarDates';

export default function DateInput({ label, value, minimum, onChange }) {
  const displayDate = formatDisplayDate(value);

  function openCalendar() {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      minimumDate: parseISO(minimum),
      onValueChange: (event, date) => onChange(formatIsoDate(date)),
    });
  }

  return (
    <Button
      variant="tinted"
      isCompact
      icon="calendar-outline"
      label={displayDate}
      aria-label={label}
      aria-valuetext={displayDate}
      onPress={openCalendar}
    />
  );
}
