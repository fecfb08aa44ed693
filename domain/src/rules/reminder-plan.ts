import type { RecordOf } from '../records/registry';

type Item = RecordOf<'calendarItem'>;

/** iOS keeps 64 pending notifications, and the app needs a few for other things. */
export const MAX_SCHEDULED = 60;

const UNITS = [
  ['week', 10_080],
  ['day', 1440],
  ['hour', 60],
  ['minute', 1],
] as const;

/** `1 day`, `90 minutes` */
export function formatMinutes(minutes: number): string {
  const [unit, size] = UNITS.find(([, each]) => minutes % each === 0) ?? ['minute', 1];
  return `${minutes / size} ${unit}${minutes === size ? '' : 's'}`;
}

export function offsetLabel(minutes: number): string {
  return minutes === 0 ? 'At the time' : `${formatMinutes(minutes)} before`;
}

export interface Reminder {
  /** Differs once its item moves, so that the old notification is cancelled. */
  id: string;
  fireAt: Date;
  item: Item;
  offset: number;
}

/** Every reminder of the items not ticked off, past ones too, soonest first. */
export function remindersOf(items: readonly Item[]): Reminder[] {
  return items
    .filter((item) => !item.done)
    .flatMap((item) =>
      [...new Set(item.reminders)].map((offset) => {
        const fireAt = new Date(Date.parse(item.start) - offset * 60_000);
        return { id: `${item.id}:${fireAt.getTime()}`, fireAt, item, offset };
      }),
    )
    .sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime() || a.id.localeCompare(b.id));
}

export function reminderTitle({ item, offset }: Reminder): string {
  return `${item.title} (${offset === 0 ? 'now' : `in ${formatMinutes(offset)}`})`;
}

export function soonestReminders(reminders: readonly Reminder[], now: Date): Reminder[] {
  return reminders.filter(({ fireAt }) => fireAt > now).slice(0, MAX_SCHEDULED);
}
