import { photoIdOf } from '@barrel/domain/values/fields';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import type { Media } from '../media';
import { buyerMediaRoute } from './buyer-media';
import { followRecords } from './follow-records';
import { listingRoutes } from './listing-routes';
import { listingsNaming } from './listing-store';
import { messageRoutes } from './message-routes';
import { threadRoutes } from './thread-routes';

/** The marketplace and its messages: the one place where riders see each other's data. */
export function registerMarket(app: App, context: Context, media: Media): void {
  followRecords(context);
  media.keepPhotosNamedBy(async (db, ownerId) => {
    const listings = await listingsNaming(db, ownerId, '/photos/');
    return listings.flatMap((listing) => listing.photoUrls.map(photoIdOf));
  });
  listingRoutes(app, context, media);
  buyerMediaRoute(app, context, media);
  messageRoutes(app, context);
  threadRoutes(app, context);
}
