import { KIND_NAMES, fieldNames, type Fields } from '@barrel/domain/records/registry';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { RecordHooks } from '../records/hooks';
import type { RecordWriter } from '../records/writer';
import { catalogArena, readEventRow, visibleEvent } from './rows';

type CopiedKind = 'arena' | 'event';

const COPIED_BY_FIELD = { arenaId: 'arena', eventId: 'event' } as const;

async function noteVersion(
  { db, ownerId }: RecordWriter,
  kind: CopiedKind,
  id: string,
  version: string,
): Promise<void> {
  await db
    .insertInto('catalogCopies')
    .values({ ownerId, kind, id, version })
    .onConflict((conflict) => conflict.columns(['ownerId', 'kind', 'id']).doUpdateSet({ version }))
    .execute();
}

async function copyArena(writer: RecordWriter, id: string): Promise<void> {
  const arena = await catalogArena(writer.db, id);
  if (!arena) return;
  await writer.save('arena', arena);
  await noteVersion(writer, 'arena', id, arena.updatedAt);
}

/** Brings the rider's copy up to date. One that she may no longer see stays, marked as withdrawn. */
export async function copyEvent(writer: RecordWriter, id: string): Promise<void> {
  const row = await readEventRow(writer.db, id);
  const event = visibleEvent(row, writer.ownerId);
  const copy = event
    ? await writer.save('event', event)
    : await writer.patch('event', id, { isWithdrawn: true });
  if (copy) await noteVersion(writer, 'event', id, row?.updatedAt ?? '');
}

const COPY = { arena: copyArena, event: copyEvent };

/** Gives a rider a copy of each catalog arena and event that her records link to. */
export function copyWhatIsLinked(hooks: RecordHooks): void {
  for (const kind of KIND_NAMES) {
    for (const [field, target] of Object.entries(COPIED_BY_FIELD)) {
      if (!fieldNames(kind).includes(field)) continue;
      hooks.afterWrite(kind, async (writer, { before, after }) => {
        const id = (after as Fields | null)?.[field];
        if (typeof id !== 'string' || id === (before as Fields | null)?.[field]) return;
        if (!(await writer.row(target, id))) await COPY[target](writer, id);
      });
    }
  }
}

/**
 * Corrections reach a rider's copies when she next asks for her records. A publisher's write thus
 * locks no other rider, and costs the same however many have the event on their calendars.
 */
export async function refreshCopies({ db, records }: Context, ownerId: string): Promise<void> {
  const stale = await db
    .selectFrom('catalogCopies as copy')
    .leftJoin('events', (join) =>
      join.onRef('events.id', '=', 'copy.id').on('copy.kind', '=', 'event'),
    )
    .leftJoin('catalogArenas as arenas', (join) =>
      join.onRef('arenas.id', '=', 'copy.id').on('copy.kind', '=', 'arena'),
    )
    .select(['copy.kind', 'copy.id'])
    .where('copy.ownerId', '=', ownerId)
    .where(({ eb, fn }) =>
      eb('copy.version', '<>', fn.coalesce('events.updatedAt', 'arenas.updatedAt', sql.lit(''))),
    )
    .execute();
  if (stale.length === 0) return;
  await records.transact(ownerId, async (writer) => {
    for (const { kind, id } of stale) await COPY[kind](writer, id);
  });
}
