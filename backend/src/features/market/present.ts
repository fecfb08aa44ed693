import type { Listing } from '@barrel/domain/market/listings';
import { mediaPath } from '@barrel/domain/upload/media-url';
import { photoIdOf } from '@barrel/domain/values/fields';
import type { Context } from '../../context';
import type { Database } from '../../storage/database';
import type { Media } from '../media';
import { buyerMediaPath, type BuyerVariant } from './buyer-media';
import type { StoredListing } from './listing-store';
import { namesOf } from './rider-names';

/** Turns stored listings into what one rider may read of them. */
export class ListingPresenter {
  constructor(
    private readonly context: Context,
    private readonly media: Media,
  ) {}

  async all(listings: StoredListing[], riderId: string, db = this.context.db): Promise<Listing[]> {
    const sellerIds = listings.map((listing) => listing.sellerId);
    const names = await namesOf(db, sellerIds);
    return listings.map((listing) => this.view(listing, riderId, names.get(listing.sellerId)));
  }

  async one(listing: StoredListing, riderId: string, db?: Database): Promise<Listing> {
    return (await this.all([listing], riderId, db))[0] as Listing;
  }

  private view(listing: StoredListing, riderId: string, sellerName = ''): Listing {
    const { horse, mediaKey: _, ...shown } = listing;
    const pass = listing.sellerId === riderId && this.media.passFor(riderId);
    const urlOf = (id: string, variant: BuyerVariant): string =>
      pass ? mediaPath(pass, id, variant) : buyerMediaPath(listing, id, variant);
    const videos = listing.videos.filter((video) => pass || video.ready);
    const year = this.context.now().getFullYear();
    return {
      ...shown,
      sellerName,
      breed: horse.breed,
      sex: horse.sex,
      age: horse.birthYear === null ? null : Math.max(year - horse.birthYear, 0),
      photoUrls: listing.photoUrls.map((ref) => (pass ? ref : urlOf(photoIdOf(ref), 'photo'))),
      videoIds: videos.map((video) => video.id),
      videos: videos.map(({ id, durationSec, hasViewingCopy, hasPoster }) => ({
        id,
        durationSec,
        playUrl: hasViewingCopy ? urlOf(id, 'viewing') : null,
        posterUrl: hasPoster ? urlOf(id, 'poster') : null,
      })),
    };
  }
}
