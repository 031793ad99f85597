// Calendar dates as `yyyy-MM-dd` text in the device's time zone, which sorts chronologically.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export function formatIsoDate(date) {
  return format(date, 'yyyy-MM-dd');
}

export function getTodayIsoDate() {
  return formatIsoDate(new Date());
}

/** Returns text such as "Fri, Jan 8, 2027". */
export function formatDisplayDate(isoDate) {
  return format(parseISO(isoDate), 'EEE, PP');
}

/** Returns the date of `timestamp` as text such as "Jan 8, 2027". */
export function formatTimestamp(timestamp) {
  return format(timestamp, 'PP');
}
