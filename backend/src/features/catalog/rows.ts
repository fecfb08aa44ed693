import type { FieldsOf, RecordOf } from '@barrel/domain/records/registry';
import type { Point } from '@barrel/domain/values/geo';
import { searchWords } from '@barrel/domain/values/search-text';
import type { Database } from '../../storage/database';
import type { CatalogTables } from '../../storage/tables/catalog';
import { onSphere } from '../places/sphere';

export type Arena = RecordOf<'arena'>;
export type Event = RecordOf<'event'>;
export type EventRow = CatalogTables['events'];
export type ArenaRow = CatalogTables['catalogArenas'];

export function pointOf(arena: FieldsOf<'arena'> | null | undefined): Point | undefined {
  return arena && arena.lat !== null && arena.lng !== null
    ? { lat: arena.lat, lng: arena.lng }
    : undefined;
}

export function positionColumns(arena: Arena | null): Pick<EventRow, 'x' | 'y' | 'z'> {
  const point = pointOf(arena);
  return point ? onSphere(point) : { x: null, y: null, z: null };
}

/** Padded with spaces, so that `like` can match whole words. It holds no wildcard. */
export const wordsOf = (text: string): string => ` ${searchWords(text).join(' ')} `;

/** A `like` pattern for each word typed, which matches the start of a word. */
export const wordStarts = (text: string): string[] => searchWords(text).map((word) => `% ${word}%`);

/** Always later than the last, since edits and copies are told apart by it. */
export function nextStamp(now: Date, last?: string): string {
  return new Date(Math.max(now.getTime(), last ? Date.parse(last) + 1 : 0)).toISOString();
}

/** The publisher is kept in the column alone, which deleting her account clears. */
function encode(record: Arena | Event): Pick<ArenaRow, 'id' | 'createdBy' | 'updatedAt' | 'data'> {
  const { id, createdBy, updatedAt, ...data } = record;
  return { id, createdBy, updatedAt, data: JSON.stringify(data) };
}

export function decode<R extends Arena | Event>(
  row: Pick<EventRow, 'id' | 'createdBy' | 'updatedAt' | 'data'>,
): R {
  const { id, createdBy, updatedAt, data } = row;
  return { ...(JSON.parse(data as string) as R), id, createdBy, updatedAt };
}

export function arenaRow(arena: Arena): ArenaRow {
  return { ...encode(arena), words: wordsOf(`${arena.name} ${arena.city}`) };
}

export function eventRow(event: Event, arena: Arena): EventRow {
  return {
    ...encode(event),
    ...positionColumns(arena),
    privateTo: event.isPublic ? null : event.createdBy,
    arenaId: event.arenaId,
    startDate: event.startDate,
    endDate: event.endDate,
    associationWords: wordsOf(event.association),
    words: wordsOf(`${event.name} ${event.association}`),
  };
}

export async function catalogArenas(db: Database, ids: string[]): Promise<Map<string, Arena>> {
  if (ids.length === 0) return new Map();
  const rows = await db.selectFrom('catalogArenas').selectAll().where('id', 'in', ids).execute();
  return new Map(rows.map((row) => [row.id, decode<Arena>(row)]));
}

export async function catalogArena(db: Database, id: string): Promise<Arena | undefined> {
  return (await catalogArenas(db, [id])).get(id);
}

export function readEventRow(db: Database, id: string): Promise<EventRow | undefined> {
  return db.selectFrom('events').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Undefined if it is deleted, or is another rider's private event. */
export function visibleEvent(row: EventRow | undefined, riderId: string): Event | undefined {
  return row?.data && (row.privateTo ?? riderId) === riderId ? decode<Event>(row) : undefined;
}

/** Events carry their arena's position, for searching. */
export async function moveEventsTo(db: Database, arena: Arena): Promise<void> {
  await db
    .updateTable('events')
    .set(positionColumns(arena))
    .where('arenaId', '=', arena.id)
    .execute();
}
