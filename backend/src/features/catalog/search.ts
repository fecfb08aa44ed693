import type { Point } from '@barrel/domain/values/geo';
import { z } from 'zod';
import { readCursor, toPage, type Page } from '../../http/paging';
import type { Database } from '../../storage/database';
import { inLatitudeBand, withinMiles } from '../places/sphere';
import { decode, wordStarts, wordsOf, type Event } from './rows';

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
  if (near) query = query.where(withinMiles(near, radiusMiles));
  if (near && radiusMiles <= NARROW_MILES) query = query.where(inLatitudeBand(near, radiusMiles));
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
