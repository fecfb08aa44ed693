import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { RecordOf } from '../records/registry';
import { dayOf, formatDay, type Day, type DayRange } from '../values/day';

type Item = RecordOf<'calendarItem'>;

const NEXT_UP = 3;
/** Home lists deadlines this far ahead, and unpaid fees this far back. */
const DEADLINE_DAYS = 14;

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

/** `Overdue`, `Today`, `Tomorrow` or `In 5 days` */
export function dueLabel(item: Item, now: Date): string {
  if (!isAhead(item, now)) return 'Overdue';
  const days = differenceInCalendarDays(item.start, now);
  if (days < 1) return 'Today';
  return days === 1 ? 'Tomorrow' : `In ${days} days`;
}

/** The items that touch any of these days on the device's calendar. */
export function itemsOn(items: readonly Item[], { from, to }: DayRange): Item[] {
  const first = parseISO(from).toISOString();
  const beyond = addDays(parseISO(to), 1).toISOString();
  return items.filter(({ start, end }) => start < beyond && (end ?? start) >= first);
}

/** The first day of the month that is `months` after this day's. */
export function shiftMonth(day: Day, months: number): Day {
  return dayOf(addMonths(startOfMonth(parseISO(day)), months));
}

export function monthOf(day: Day): DayRange {
  return { from: shiftMonth(day, 0), to: dayOf(endOfMonth(parseISO(day))) };
}

/** The day's month in weeks from Sunday, with gaps before its first day and after its last. */
export function monthWeeks(day: Day): (Day | undefined)[][] {
  const first = startOfMonth(parseISO(day));
  const length = endOfMonth(first).getDate();
  return Array.from({ length: Math.ceil((first.getDay() + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const offset = week * 7 + weekday - first.getDay();
      return offset >= 0 && offset < length ? dayOf(addDays(first, offset)) : undefined;
    }),
  );
}
