import { planImport, type ImportPlan } from '@barrel/domain/rules/event-import';
import type { RecordOf } from '@barrel/domain/records/registry';
import type { CatalogEvent } from '@barrel/domain/rules/event-catalog';
import type { RiderBase } from '../session/rider';

export async function keepArena(
  { records }: Pick<RiderBase, 'records'>,
  arena: RecordOf<'arena'>,
): Promise<void> {
  if (!records.get('arena', arena.id)) await records.remember('arena', arena);
}

/** Keeps an event and its arena on the phone at once, so that they are there if the signal goes. */
export async function keepEvent(
  { records }: Pick<RiderBase, 'records'>,
  { arena, distanceMiles: _, ...event }: CatalogEvent,
): Promise<void> {
  if (arena) await keepArena({ records }, arena);
  await records.remember('event', event);
}

/** Imports an event, or imports it again. If it is cut short, doing it again finishes it. */
export async function addToCalendar(
  { id: riderId, records }: Pick<RiderBase, 'id' | 'records'>,
  event: RecordOf<'event'>,
): Promise<ImportPlan> {
  const defaults = records.get('user', riderId)?.reminderDefaults ?? [];
  const plan = planImport(event, records.all('calendarItem'), defaults);
  for (const { id, draft } of plan.add) await records.create('calendarItem', draft, id);
  for (const { id, changes } of plan.change) await records.update('calendarItem', id, changes);
  for (const id of plan.remove) await records.remove('calendarItem', id);
  return plan;
}
