import type { FieldsOf } from '@barrel/domain/records/registry';
import { InvalidField } from '@barrel/domain/values/invalid';
import { ApiError, gone, notFound } from '../../http/errors';
import type { RecordWriter } from '../records/writer';
import { copyEvent } from './copies';
import { revised } from './revise';
import {
  decode,
  eventRow,
  nextStamp,
  readEventRow,
  visibleEvent,
  type Arena,
  type Event,
  type EventRow,
} from './rows';

// Locks are taken in one order: the rider's account, then the arena, then events.

/** Throws unless the event, deleted or not, is the rider's own. */
function requireHers(row: EventRow | undefined, riderId: string): asserts row is EventRow {
  if (row?.createdBy === riderId) return;
  if (!visibleEvent(row, riderId)) throw notFound('event');
  throw new ApiError(403, 'not_yours', 'Only its publisher can change this event');
}

/** The event's arena, which a public event puts in the catalog. */
async function arenaFor(writer: RecordWriter, fields: FieldsOf<'event'>): Promise<Arena> {
  const { db, ownerId } = writer;
  const own = await writer.get('arena', fields.arenaId);
  if (own && !own.isPublic) {
    if (!fields.isPublic) return own;
    return writer.save('arena', { ...own, isPublic: true, createdBy: ownerId });
  }
  // An update that changes nothing locks the row, so the arena cannot move before the event is in.
  const row = await db
    .updateTable('catalogArenas')
    .set((columns) => ({ updatedAt: columns.ref('updatedAt') }))
    .where('id', '=', fields.arenaId)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new InvalidField('arenaId', 'There is no such arena');
  return decode<Arena>(row);
}

export async function createEvent(
  writer: RecordWriter,
  id: string,
  fields: FieldsOf<'event'>,
  now: Date,
): Promise<{ event: Event; isNew: boolean }> {
  const { db, ownerId } = writer;
  const existing = await readEventRow(db, id);
  if (existing) {
    requireHers(existing, ownerId);
    if (!existing.data) throw gone('event');
    return { event: decode<Event>(existing), isNew: false };
  }
  // An event that went with its account may still have copies, which a new one must not take over.
  const copy = db.selectFrom('catalogCopies').select('id').where('id', '=', id).limit(1);
  if (await copy.executeTakeFirst()) throw gone('event');

  const event = revised({ id, createdBy: ownerId }, fields, undefined, now);
  const stored = await db
    .insertInto('events')
    .values(eventRow(event, await arenaFor(writer, fields)))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!stored) throw notFound('event');
  await copyEvent(writer, id);
  return { event, isNew: true };
}

/** If it has changed since `updatedAt`, nothing is written and the current event is given. */
export async function updateEvent(
  writer: RecordWriter,
  id: string,
  { updatedAt, ...fields }: FieldsOf<'event'> & { updatedAt: string },
  now: Date,
): Promise<{ event: Event; isStale: boolean }> {
  const row = await readEventRow(writer.db, id);
  requireHers(row, writer.ownerId);
  const current = visibleEvent(row, writer.ownerId);
  if (!current) throw notFound('event');
  if (current.updatedAt !== updatedAt) return { event: current, isStale: true };

  const event = revised(current, fields, current, now);
  const columns = eventRow(event, await arenaFor(writer, fields));
  await writer.db.updateTable('events').set(columns).where('id', '=', id).execute();
  await copyEvent(writer, id);
  return { event, isStale: false };
}

export async function deleteEvent(writer: RecordWriter, id: string, now: Date): Promise<void> {
  const row = await readEventRow(writer.db, id);
  requireHers(row, writer.ownerId);
  const emptied = { data: null, startDate: null, endDate: null, words: '', associationWords: '' };
  await writer.db
    .updateTable('events')
    .set({ ...emptied, updatedAt: nextStamp(now, row.updatedAt) })
    .where('id', '=', id)
    .execute();
  await copyEvent(writer, id);
}
