import type { ItemType } from '../records/kinds/calendar';
import type { Draft, FieldsOf, RecordOf } from '../records/registry';
import { derivedId } from '../values/ids';
import { ZoneClock } from './event-zone';

type Event = FieldsOf<'event'> & { id: string };
type Item = RecordOf<'calendarItem'>;

/** The time of day that an all-day item's reminders count back from. */
export const ALL_DAY_TIME = '09:00';

const FEE = 'fee:';

/** One dated thing in an event. Its role stays the same when its date moves. */
export interface EventDate {
  role: string;
  type: ItemType;
  label: string;
  start: string;
  allDay?: boolean;
}

const importedStart = (item: Item): string => item.imported?.start ?? item.start;

/**
 * Fee dates have no ids, so each takes the role of an earlier item: the one with its date, or else
 * the one that moved to it. A paid fee is never taken to have moved past a fee that stayed.
 */
function feeRoles(dates: string[], items: readonly Item[]): string[] {
  const left = items
    .filter((item) => item.imported?.role.startsWith(FEE))
    .sort((a, b) => importedStart(a).localeCompare(importedStart(b)));
  const used = new Set(left.map((item) => item.imported?.role));
  const take = (item: Item | undefined): string | undefined =>
    item && left.splice(left.indexOf(item), 1)[0]?.imported?.role;

  const kept = dates.map((date) => take(left.find((item) => importedStart(item) === date)));
  const stayed = dates.filter((_, index) => kept[index]);
  const allMoved = left.length === dates.length - stayed.length;
  return dates.map((date, index) => {
    if (kept[index]) return kept[index];
    const gap = (item: Item): number =>
      Math.abs(Date.parse(importedStart(item)) - Date.parse(date));
    const candidates = left.filter(
      (item) => !item.done || stayed.every((each) => each < date === each < importedStart(item)),
    );
    const moved = take(allMoved ? candidates[0] : candidates.sort((a, b) => gap(a) - gap(b))[0]);
    if (moved) return moved;
    let number = 1;
    while (used.has(FEE + number)) number++;
    used.add(FEE + number);
    return FEE + number;
  });
}

/** An event's go-rounds and deadlines, soonest first. With no go-round, its first day stands in. */
export function eventDates(event: Event, items: readonly Item[] = []): EventDate[] {
  const { entryOpen, entryClose, goRounds, startDate, timeZone } = event;
  const dates: EventDate[] = goRounds.map(({ id, label, date }) => ({
    role: `go:${id}`,
    type: 'competition',
    label,
    start: date,
  }));
  if (goRounds.length === 0) {
    const start = new ZoneClock(timeZone).instant({ day: startDate, time: ALL_DAY_TIME });
    dates.push({ role: 'event', type: 'competition', label: 'First day', start, allDay: true });
  }
  if (entryOpen) {
    dates.push({ role: 'open', type: 'deadline', label: 'Entries open', start: entryOpen });
  }
  if (entryClose) {
    dates.push({ role: 'close', type: 'deadline', label: 'Entries close', start: entryClose });
  }
  const fees = [...new Set(event.feeDue)].sort();
  feeRoles(fees, items).forEach((role, index) => {
    dates.push({ role, type: 'payment', label: 'Fee due', start: fees[index] as string });
  });
  return dates.sort((a, b) => a.start.localeCompare(b.start));
}

export interface ImportPlan {
  add: { id: string; draft: Draft<'calendarItem'> }[];
  change: { id: string; changes: Partial<Draft<'calendarItem'>> }[];
  remove: string[];
}

export function importedItems(eventId: string, calendar: readonly Item[]): Item[] {
  return calendar.filter((item) => item.eventId === eventId && item.imported);
}

/**
 * What "Add to calendar" does, the first time or again. Ids follow from the event and the role, so
 * two phones make the same items. What the rider changed stands until the event changes it.
 */
export function planImport(
  event: Event,
  calendar: readonly Item[],
  reminderDefaults: number[],
): ImportPlan {
  const items = importedItems(event.id, calendar);
  const dates = eventDates(event, items);
  const plan: ImportPlan = { add: [], change: [], remove: [] };
  for (const { role, type, label, start, allDay = false } of dates) {
    const title = `${label}: ${event.name}`;
    const imported = { role, title, start };
    const item = items.find((each) => each.imported?.role === role);
    if (!item) {
      const draft = { type, title, start, allDay, eventId: event.id, imported };
      plan.add.push({
        id: derivedId(event.id, role),
        draft: { ...draft, reminders: reminderDefaults },
      });
      continue;
    }
    const moved = item.imported?.start !== start;
    const renamed = item.imported?.title !== title;
    if (!moved && !renamed) continue;
    const shift = Date.parse(start) - Date.parse(item.start);
    const end = item.end && new Date(Date.parse(item.end) + shift).toISOString();
    const changes = { imported, ...(moved && { start, end, allDay }), ...(renamed && { title }) };
    plan.change.push({ id: item.id, changes });
  }
  plan.remove = items
    .filter((item) => !item.done && !dates.some(({ role }) => role === item.imported?.role))
    .map(({ id }) => id);
  return plan;
}

export const stepCount = ({ add, change, remove }: ImportPlan): number =>
  add.length + change.length + remove.length;
