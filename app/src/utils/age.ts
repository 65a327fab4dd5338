const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** "now", "5 m", "2 h", "3 d", and after a week the date. */
export function shortAge(timestamp: string): string {
  const age = Date.now() - Date.parse(timestamp);
  if (age < MINUTE) return 'now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} m`;
  if (age < DAY) return `${Math.floor(age / HOUR)} h`;
  if (age < 7 * DAY) return `${Math.floor(age / DAY)} d`;
  return new Date(timestamp).toLocaleDateString(undefined, { dateStyle: 'medium' });
}
