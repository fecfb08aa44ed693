import type { Point } from '@barrel/domain/values/geo';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage, type Page } from '../../http/paging';
import type { Database } from '../../storage/database';
import { EARTH_RADIUS_MILES, decode, onSphere, wordStarts, wordsOf, type Event } from './rows';

export interface EventSearch {
  near?: Point;
  radiusMiles: number;
  association?: string;
  /** Words of its name, association, arena or town. */
  q?: string;
  from?: string;
  to?: string;
  cursor?: string;
  limit: number;
}

/** Beyond this, so many events match that reading them in order of date fills a page sooner. */
const NARROW_MILES = 250;

const position = z.tuple([z.string(), z.string()]);

/** Public events and the rider's own, soonest first. */
export async function searchEvents(
  db: Database,
  riderId: string,
  { near, radiusMiles, association, q = '', from = '', to, cursor, limit }: EventSearch,
): Promise<Page<Event>> {
  let query = db
    .selectFrom('events')
    .select(['id', 'createdBy', 'updatedAt', 'data', 'startDate'])
    // A deleted event has no end, so this leaves it out even with no `from`.
    .where('endDate', '>=', from)
    .where((eb) => eb(eb.fn.coalesce('privateTo', eb.val(riderId)), '=', riderId))
    .orderBy('startDate')
    .orderBy('id')
    .limit(limit + 1);
  if (near) {
    const { x, y, z: up } = onSphere(near);
    // The margin, about a yard, keeps an arena at the very centre in spite of rounding.
    const angle = Math.min(radiusMiles / EARTH_RADIUS_MILES + 1e-7, Math.PI);
    const least = Math.cos(angle);
    query = query.where(sql<SqlBool>`x * ${x} + y * ${y} + z * ${up} >= ${least}`);
    if (radiusMiles <= NARROW_MILES) {
      query = query.where((eb) => eb.between('z', up - angle, up + angle));
    }
  }
  if (to) query = query.where('startDate', '<=', to);
  if (association) query = query.where('associationWords', 'like', `%${wordsOf(association)}%`);
  for (const start of wordStarts(q)) {
    const arenas = db.selectFrom('catalogArenas').select('id').where('words', 'like', start);
    query = query.where((eb) => eb('words', 'like', start).or('arenaId', 'in', arenas));
  }
  if (cursor) {
    const after = readCursor(cursor, position);
    query = query.where((eb) => eb(eb.refTuple('startDate', 'id'), '>', eb.tuple(...after)));
  }
  const page = toPage(await query.execute(), limit, (row) => [row.startDate as string, row.id]);
  return { ...page, items: page.items.map((row) => decode<Event>(row)) };
}
