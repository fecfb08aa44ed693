import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD` in the rider's own zone. Days sort and compare as text. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** The day on the device's own calendar, never UTC's. */
export function dayOf(moment: Date): Day {
  return format(moment, 'yyyy-MM-dd');
}

export function isInRange(day: Day, range: DayRange): boolean {
  return day >= range.from && day <= range.to;
}

/** `Mar 12, 2027`, or any date-fns pattern. */
export function formatDay(day: Day, pattern = 'MMM d, yyyy'): string {
  return format(parseISO(day), pattern);
}
