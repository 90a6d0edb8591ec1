const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

const clock = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit', second: '2-digit' });
const calendar = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

export const stepLabel = (label: readonly string[]) => label.join(' · ');

export const dayAndTime = (instant: string) => calendar.format(new Date(instant));

/** Today's times have seconds, which tell a row from a slip of the thumb. */
export function timeOf(instant: string): string {
  const date = new Date(instant);
  return (date.toDateString() === new Date().toDateString() ? clock : calendar).format(date);
}

export function timeSince(instant: string, now: number): string {
  const elapsed = now - Date.parse(instant);
  if (elapsed < 10_000) return 'just now';
  if (elapsed < MINUTE) return `${Math.floor(elapsed / 10_000) * 10} seconds ago`;
  if (elapsed < HOUR) return `${Math.floor(elapsed / MINUTE)} min ago`;
  return dayAndTime(instant);
}
