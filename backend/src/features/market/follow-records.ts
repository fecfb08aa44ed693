import { hasSomethingToShow } from '@barrel/domain/market/listings';
import { dequal } from 'dequal/lite';
import type { Context } from '../../context';
import {
  listedHorse,
  listedVideo,
  listingsNaming,
  storeListing,
  type StoredListing,
} from './listing-store';
import { stampAfter } from './stamps';

/**
 * Keeps listings in step with the seller's horse and videos, in the transaction that changes them.
 * `updatedAt` moves only when a field that she may set does, so that her edits meet no false conflict.
 */
export function followRecords({ records: { hooks }, now }: Context): void {
  const edited = (listing: StoredListing, changes: Partial<StoredListing>): StoredListing => ({
    ...listing,
    ...changes,
    updatedAt: stampAfter(now(), listing.updatedAt),
  });

  hooks.afterWrite('horse', async ({ db, ownerId }, { id, before, after }) => {
    if (!before) return;
    const horse = after && listedHorse(after);
    if (dequal(horse, listedHorse(before))) return;
    for (const listing of await listingsNaming(db, ownerId, id)) {
      if (listing.horseId !== id) continue;
      if (horse) await storeListing(db, { ...listing, horse });
      else if (listing.status !== 'sold') {
        await storeListing(db, edited(listing, { status: 'withdrawn' }));
      }
    }
  });

  hooks.afterWrite('video', async ({ db, ownerId }, { id, before, after }) => {
    if (!before) return;
    const video = after && !after.trashed ? listedVideo(after) : null;
    if (dequal(video, listedVideo(before))) return;
    for (const listing of await listingsNaming(db, ownerId, id)) {
      if (!listing.videos.some((each) => each.id === id)) continue;
      const videos = listing.videos.flatMap((each) => (each.id === id ? (video ?? []) : each));
      const bare = !hasSomethingToShow(listing.photoUrls.length, videos);
      const status = bare && listing.status === 'active' ? 'withdrawn' : listing.status;
      const same = video && status === listing.status;
      await storeListing(db, same ? { ...listing, videos } : edited(listing, { videos, status }));
    }
  });
}
