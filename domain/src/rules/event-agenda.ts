import { addDays } from 'date-fns/addDays';
import type { RecordOf } from '../records/registry';
import { dayOf, formatDay, type Day, type DayRange } from '../values/day';

type Item = RecordOf<'calendarItem'>;

const NEXT_UP = 3;
/** Home lists deadlines this far ahead, and unpaid fees this far back. */
export const DEADLINE_DAYS = 14;

export function daysOf({ start, end }: Pick<Item, 'start' | 'end'>): DayRange {
  return { from: dayOf(new Date(start)), to: dayOf(new Date(end ?? start)) };
}

export function soonestFirst(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => a.start.localeCompare(b.start));
}

/** Whether its moment, or for an all-day item its last day, is still to come. */
export function isAhead(item: Item, now: Date): boolean {
  if (item.allDay) return daysOf(item).to >= dayOf(now);
  return Date.parse(item.end ?? item.start) >= now.getTime();
}

export function nextUp(items: readonly Item[], now: Date): Item[] {
  return soonestFirst(items.filter((item) => !item.done && isAhead(item, now))).slice(0, NEXT_UP);
}

/** Entry deadlines and payments coming soon, after any payment that is late and not ticked off. */
export function pressingDeadlines(items: readonly Item[], now: Date): Item[] {
  const from = addDays(now, -DEADLINE_DAYS).toISOString();
  const to = addDays(now, DEADLINE_DAYS).toISOString();
  return soonestFirst(
    items.filter((item) => {
      if (item.done || item.start > to) return false;
      if (item.type === 'payment') return item.start >= from;
      return item.type === 'deadline' && isAhead(item, now);
    }),
  );
}

/** `Mar 20–21, 2027` */
export function formatDays(from: Day, to: Day): string {
  if (from === to) return formatDay(from);
  if (from.slice(0, 7) === to.slice(0, 7)) {
    return `${formatDay(from, 'MMM d')}–${formatDay(to, 'd, yyyy')}`;
  }
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDay(from, sameYear ? 'MMM d' : undefined)} – ${formatDay(to)}`;
}
