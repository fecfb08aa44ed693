import { checkRanges, searchedAge, searchedText } from '@barrel/domain/market/listings';
import { FIELD_LIMITS } from '@barrel/domain/values/fields';
import { toCents } from '@barrel/domain/values/money';
import { z } from 'zod';
import { pageQuery, readCursor, toPage, type Page } from '../../http/paging';
import type { Database } from '../../storage/database';
import { nearQuery, unlessBlank } from '../places/near-query';
import { withinMiles } from '../places/sphere';
import { candidates } from './candidates';
import { holdsAll, keywordsOf, tokensOf } from './keywords';
import { decodeListing, type StoredListing } from './listing-store';

const number = z.coerce.number({ error: 'Use a number' }).min(0, 'This cannot be negative');

export const searchQuery = z
  .object({
    ...pageQuery,
    mine: z.stringbool().optional().describe("The caller's listings of every status, unfiltered"),
    q: searchedText.describe('Keywords. Each must be in the listing, from the start of a word'),
    breed: searchedText,
    minPrice: unlessBlank(number),
    maxPrice: unlessBlank(number),
    minAge: unlessBlank(number.pipe(searchedAge)),
    maxAge: unlessBlank(number.pipe(searchedAge)),
    ...nearQuery,
  })
  .superRefine(checkRanges);
export type SearchQuery = z.output<typeof searchQuery>;

const cents = (dollars: number): number => toCents(Math.min(dollars, FIELD_LIMITS.dollars + 1));

/** Active listings, the newest on the market first. A horse's age counts from 1 January. */
export async function searchListings(
  db: Database,
  filter: SearchQuery,
  year: number,
): Promise<Page<StoredListing>> {
  const { minPrice, maxPrice, minAge, maxAge, cursor, limit } = filter;
  let found = db.selectFrom('listingFacts').select(['listingFacts.seq', 'listingId']);
  if (cursor) found = found.where('seq', '<', readCursor(cursor, z.tuple([z.int32()]))[0]);
  if (minPrice !== undefined) found = found.where('priceCents', '>=', cents(minPrice));
  if (maxPrice !== undefined) found = found.where('priceCents', '<=', cents(maxPrice));
  if (minAge !== undefined) found = found.where('birthYear', '<=', year - minAge);
  if (maxAge !== undefined) found = found.where('birthYear', '>=', year - maxAge);
  if (filter.near) found = found.where(withinMiles(filter.near, filter.radiusMiles));
  if (filter.breed) found = found.where(holdsAll('breed', [tokensOf(filter.breed)]));

  const keywords = keywordsOf(filter.q);
  if (keywords.length > 0) {
    const narrowed = await candidates(db, keywords);
    if (narrowed) found = found.where('seq', 'in', narrowed);
    found = found.where((eb) =>
      eb.exists(
        eb
          .selectFrom('listingTexts')
          .select('listingTexts.seq')
          .whereRef('listingTexts.seq', '=', 'listingFacts.seq')
          .where(holdsAll('text', keywords)),
      ),
    );
  }

  const rows = await db
    .selectFrom(
      found
        .orderBy('seq', 'desc')
        .limit(limit + 1)
        .as('found'),
    )
    .innerJoin('listings', 'listings.id', 'found.listingId')
    .select(['found.seq', 'data'])
    .orderBy('found.seq', 'desc')
    .$narrowType<{ data: string }>()
    .execute();
  const page = toPage(rows, limit, (row) => [row.seq]);
  return { ...page, items: page.items.map((row) => decodeListing(row.data)) };
}

/** A seller's own listings of every status, newest first. */
export async function listingsOf(
  db: Database,
  sellerId: string,
  { cursor, limit }: SearchQuery,
): Promise<Page<StoredListing>> {
  let query = db
    .selectFrom('listings')
    .select(['id', 'createdAt', 'data'])
    .where('sellerId', '=', sellerId)
    .where('status', '!=', 'deleted')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .$narrowType<{ data: string }>();
  if (cursor) {
    const after = readCursor(cursor, z.tuple([z.iso.datetime(), z.guid()]));
    query = query.where((eb) => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...after)));
  }
  const page = toPage(await query.execute(), limit, (row) => [row.createdAt, row.id]);
  return { ...page, items: page.items.map((row) => decodeListing(row.data)) };
}
