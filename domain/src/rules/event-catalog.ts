import { z } from 'zod';
import { arena } from '../records/kinds/arenas';
import { event } from '../records/kinds/events';
import type { FieldsOf } from '../records/registry';
import { isInRange } from '../values/day';
import type { ZoneClock } from './event-zone';

const stamp = { id: z.string(), createdAt: z.string(), updatedAt: z.string() };

export const arenaReply = z.object({ ...stamp, ...arena.fields.shape, ...arena.owned.shape });
export const arenasReply = z.object({ items: z.array(arenaReply) });

export const eventReply = z.object({
  ...stamp,
  ...event.fields.shape,
  ...event.owned.shape,
  // Checking a zone is slow, and this one was checked when it was stored.
  timeZone: z.string(),
  /** Null only for a private event whose arena was deleted. */
  arena: arenaReply.nullable(),
  /** In a search with `near`. */
  distanceMiles: z.number().optional(),
});
export type CatalogEvent = z.output<typeof eventReply>;

export const eventsReply = z.object({
  items: z.array(eventReply),
  nextCursor: z.string().nullable(),
});

export type EntryStatus = 'upcoming' | 'open' | 'closed';

/** Undefined for an event that gives no entry dates. */
export function entryStatus(
  { entryOpen, entryClose }: Pick<CatalogEvent, 'entryOpen' | 'entryClose'>,
  now: Date,
): EntryStatus | undefined {
  const instant = now.toISOString();
  if (entryClose && entryClose <= instant) return 'closed';
  if (entryOpen && entryOpen > instant) return 'upcoming';
  return entryOpen || entryClose ? 'open' : undefined;
}

/** The index of the first go-round on a day outside the event's, which is a slip of typing, or -1. */
export function goRoundOutside(
  { goRounds, startDate, endDate }: Pick<FieldsOf<'event'>, 'goRounds' | 'startDate' | 'endDate'>,
  clock: ZoneClock,
): number {
  const days = { from: startDate, to: endDate };
  return goRounds.findIndex(({ date }) => !isInRange(clock.wallTime(date).day, days));
}
