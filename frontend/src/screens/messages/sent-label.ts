import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';

/** `3:05 PM` today, `Mar 12, 3:05 PM` this year, and `Mar 12, 2026` before. */
export function sentLabel(instant: string): string {
  const sent = new Date(instant);
  if (isToday(sent)) return format(sent, 'h:mm a');
  return format(sent, isThisYear(sent) ? 'MMM d, h:mm a' : 'MMM d, yyyy');
}
