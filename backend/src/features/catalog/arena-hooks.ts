import { mayChangeArena } from '@barrel/domain/records/kinds/arenas';
import { dequal } from 'dequal/lite';
import type { Context } from '../../context';
import { ApiError } from '../../http/errors';
import type { Places } from '../places/places';
import type { RecordWriter } from '../records/writer';
import { arenaRow, catalogArena, moveEventsTo, pointOf, positionColumns, type Arena } from './rows';

export const notHerArena = (): ApiError =>
  new ApiError(403, 'not_yours', 'Only its publisher can change an arena in the catalog');

/** Coordinates that the rider gave stand. Otherwise they are the town's, if it is only one town. */
async function located(places: Places, before: Arena | null, after: Arena): Promise<Arena> {
  const point = pointOf(after);
  if (point && !dequal(point, pointOf(before))) return { ...after, isApproximate: false };
  if (point && (!after.isApproximate || after.city === before?.city)) return after;
  const towns = after.city ? await places.townsNamed(after.city) : [];
  const town = towns.length === 1 ? towns[0] : undefined;
  return { ...after, lat: town?.lat ?? null, lng: town?.lng ?? null, isApproximate: Boolean(town) };
}

/** The publisher's own record is the original, and the catalog follows it. */
async function putInCatalog({ db, ownerId }: RecordWriter, arena: Arena): Promise<void> {
  const row = arenaRow(arena);
  const stored = await db
    .insertInto('catalogArenas')
    .values(row)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(row).where('catalogArenas.createdBy', '=', ownerId),
    )
    .returning('id')
    .executeTakeFirst();
  if (!stored) throw notHerArena();
}

export function keepArenas({ records: { hooks }, places }: Context): void {
  hooks.beforeWrite('arena', async (writer, { id, before, after, byRider }) => {
    if (!byRider) return after;
    const current = before ?? (await catalogArena(writer.db, id));
    if (current?.isPublic && !after) {
      throw new ApiError(403, 'in_catalog', 'An arena in the catalog cannot be deleted');
    }
    if (current && !mayChangeArena(current, writer.ownerId)) throw notHerArena();
    return after && located(places, before, after);
  });

  hooks.afterWrite('arena', async (writer, { id, before, after }) => {
    const moved = before !== null && !dequal(pointOf(before), pointOf(after));
    if (after?.isPublic) {
      if (after.createdBy !== writer.ownerId) return;
      await putInCatalog(writer, after);
      if (moved) await moveEventsTo(writer.db, after);
    } else if (moved) {
      await writer.db
        .updateTable('events')
        .set(positionColumns(after))
        .where('arenaId', '=', id)
        .where('privateTo', '=', writer.ownerId)
        .execute();
    }
  });
}
