import { createHmac } from 'node:crypto';
import { dequal } from 'dequal/lite';
import type { Context } from '../../context';
import type { Database } from '../../storage/database';
import { sharedSecret } from '../../storage/secrets';
import type { DateOrder } from './csv/dates';
import { readEvents } from './csv/read-events';
import type { ListedEvent } from './csv/row-reader';
import { revised } from './revise';
import {
  arenaRow,
  catalogArenas,
  decode,
  eventRow,
  moveEventsTo,
  nextStamp,
  type Arena,
  type Event,
} from './rows';

/** Keeps a statement within the number of values that either database takes. */
const BATCH = 500;

export interface ImportSummary {
  added: number;
  updated: number;
  unchanged: number;
  /** How many the file names. */
  arenas: number;
  ignoredColumns: string[];
}

function* batches<T>(items: T[]): Generator<T[]> {
  for (let at = 0; at < items.length; at += BATCH) yield items.slice(at, at + BATCH);
}

const isSame = (next: Arena | Event, current: Arena | Event): boolean =>
  dequal({ ...next, updatedAt: current.updatedAt }, current);

async function storeArenas(
  db: Database,
  listed: ListedEvent['arena'][],
  now: Date,
): Promise<Arena[]> {
  const known = await catalogArenas(
    db,
    listed.map(({ id }) => id),
  );
  const stored: Arena[] = [];
  for (const given of listed) {
    const current = known.get(given.id);
    const updatedAt = nextStamp(now, current?.updatedAt);
    const createdAt = current?.createdAt ?? updatedAt;
    const arena = { ...given, isPublic: true, createdBy: null, createdAt, updatedAt };
    // A later file with no coordinates must not move an arena back to its town's centre.
    if (current && (isSame(arena, current) || (given.isApproximate && !current.isApproximate))) {
      stored.push(current);
      continue;
    }
    const row = arenaRow(arena);
    await db
      .insertInto('catalogArenas')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
    if (current) await moveEventsTo(db, arena);
    stored.push(arena);
  }
  return stored;
}

async function storeEvents(
  db: Database,
  listed: ListedEvent[],
  arenas: Map<string, Arena>,
  now: Date,
): Promise<{ added: number; updated: number }> {
  const ids = listed.map(({ id }) => id);
  const rows = await db.selectFrom('events').selectAll().where('id', 'in', ids).execute();
  const known = new Map(rows.map((row) => [row.id, decode<Event>(row)]));
  const fresh = [];
  let updated = 0;
  for (const { id, fields } of listed) {
    const current = known.get(id);
    const event = revised({ id, createdBy: null }, fields, current, now);
    const row = eventRow(event, arenas.get(event.arenaId) as Arena);
    if (!current) fresh.push(row);
    else if (!isSame(event, current)) {
      await db.updateTable('events').set(row).where('id', '=', id).execute();
      updated++;
    }
  }
  if (fresh.length > 0) await db.insertInto('events').values(fresh).execute();
  return { added: fresh.length, updated };
}

/** Loads an operator's CSV of events and their arenas: all of it or, if a row is bad, none. */
export async function importEvents(
  { db, places, now }: Context,
  csv: string,
  dateOrder?: DateOrder,
): Promise<ImportSummary> {
  // Keyed with a secret, so that no rider can take an id before the operator's event arrives.
  const secret = await sharedSecret(db, 'catalog');
  const idOf = (...parts: string[]): string =>
    createHmac('sha256', secret)
      .update(parts.join('\n'))
      .digest('hex')
      .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
  const { events, arenas, ignoredColumns } = await readEvents(csv, places, idOf, dateOrder);

  return db.transaction().execute(async (transaction) => {
    const stored = new Map<string, Arena>();
    for (const batch of batches(arenas)) {
      for (const arena of await storeArenas(transaction, batch, now())) stored.set(arena.id, arena);
    }
    let [added, updated] = [0, 0];
    for (const batch of batches(events)) {
      const counts = await storeEvents(transaction, batch, stored, now());
      added += counts.added;
      updated += counts.updated;
    }
    const unchanged = events.length - added - updated;
    return { added, updated, unchanged, arenas: arenas.length, ignoredColumns };
  });
}
