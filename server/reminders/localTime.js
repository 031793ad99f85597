// Converts timestamps to wall-clock time in an IANA time zone.

/** Returns `{ date, hour }`, where `date` is YYYY-MM-DD and `hour` is 0 to 23. */
export function getLocalTime(timestamp, timeZone) {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    hourCycle: 'h23',
  });
  const parts = Object.fromEntries(
    formatter.formatToParts(timestamp).map(({ type, value }) => [type, value]),
  );
  return { date: `${parts.year}-${parts.month}-${parts.day}`, hour: Number(parts.hour) };
}

export function isValidTimeZone(timeZone) {
  try {
    getLocalTime(0, timeZone);
    return true;
  } catch {
    return false;
  }
}
