import type { ListingFields } from '@barrel/domain/market/listings';
import type { RecordOf } from '@barrel/domain/records/registry';
import type { Database } from '../../storage/database';
import { indexListing, unindexListing } from './search-index';

export type ListedHorse = Pick<RecordOf<'horse'>, 'breed' | 'sex' | 'birthYear'>;

export interface ListedVideo extends Pick<
  RecordOf<'video'>,
  'id' | 'durationSec' | 'hasViewingCopy' | 'hasPoster'
> {
  ready: boolean;
}

/** A listing holds its own copy of all that buyers may know, so serving one reads nothing private. */
export interface StoredListing extends Omit<ListingFields, 'videoIds'> {
  id: string;
  sellerId: string;
  town: string;
  horse: ListedHorse;
  videos: ListedVideo[];
  /** In buyers' media URLs. It is new each time that the listing goes on the market. */
  mediaKey: string;
  createdAt: string;
  updatedAt: string;
}

export function listedHorse({ breed, sex, birthYear }: RecordOf<'horse'>): ListedHorse {
  return { breed, sex, birthYear };
}

export function listedVideo(video: RecordOf<'video'>): ListedVideo {
  const { id, durationSec, hasViewingCopy, hasPoster } = video;
  return { id, durationSec, hasViewingCopy, hasPoster, ready: video.status === 'ready' };
}

export const decodeListing = (data: string): StoredListing => JSON.parse(data) as StoredListing;

/** `listing` is null for one that was deleted. */
export async function readListing(
  db: Database,
  id: string,
): Promise<{ sellerId: string; listing: StoredListing | null } | undefined> {
  const row = await db
    .selectFrom('listings')
    .select(['sellerId', 'data'])
    .where('id', '=', id)
    .executeTakeFirst();
  return row && { sellerId: row.sellerId, listing: row.data ? decodeListing(row.data) : null };
}

/** Undefined unless it is on the market, or is the rider's own. */
export async function visibleListing(
  db: Database,
  id: string,
  riderId: string,
): Promise<StoredListing | undefined> {
  const listing = (await readListing(db, id))?.listing;
  return listing && (listing.status === 'active' || listing.sellerId === riderId)
    ? listing
    : undefined;
}

/** A seller's listings that hold this text, such as the id of a horse or a video. */
export async function listingsNaming(
  db: Database,
  sellerId: string,
  id: string,
): Promise<StoredListing[]> {
  const rows = await db
    .selectFrom('listings')
    .select('data')
    .where('sellerId', '=', sellerId)
    .where('data', 'like', `%${id}%`)
    .$narrowType<{ data: string }>()
    .execute();
  return rows.map((row) => decodeListing(row.data));
}

/** False if another seller has the id. */
export async function storeListing(db: Database, listing: StoredListing): Promise<boolean> {
  const { id, sellerId, status, createdAt } = listing;
  const columns = { status, data: JSON.stringify(listing) };
  const stored = await db
    .insertInto('listings')
    .values({ id, sellerId, createdAt, ...columns })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(columns).where('listings.sellerId', '=', sellerId),
    )
    .returning('id')
    .executeTakeFirst();
  if (stored) await (status === 'active' ? indexListing(db, listing) : unindexListing(db, id));
  return stored !== undefined;
}

export async function deleteListing(db: Database, id: string): Promise<void> {
  await unindexListing(db, id);
  await db
    .updateTable('listings')
    .set({ status: 'deleted', data: null })
    .where('id', '=', id)
    .execute();
}
