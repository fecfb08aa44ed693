import { id, photoRefOf } from '@barrel/domain/values/fields';
import { z } from 'zod';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { notFound } from '../../http/errors';
import type { Media } from '../media';
import { MEDIA_ROUTE } from '../media/send-file';
import { readListing, type StoredListing } from './listing-store';

/** Never the original, which holds the place where it was filmed. */
const buyerVariant = z.enum(['viewing', 'poster', 'photo']);
export type BuyerVariant = z.output<typeof buyerVariant>;

export function buyerMediaPath(
  listing: StoredListing,
  mediaId: string,
  variant: BuyerVariant,
): string {
  return `/listings/${listing.id}/media/${mediaId}/${variant}?key=${listing.mediaKey}`;
}

function shows(listing: StoredListing, mediaId: string, variant: BuyerVariant): boolean {
  return variant === 'photo'
    ? listing.photoUrls.includes(photoRefOf(mediaId))
    : listing.videos.some((video) => video.id === mediaId && video.ready);
}

/** A player cannot send a token, so the key stands in for one: only signed-in riders are told it. */
export function buyerMediaRoute(app: App, { db }: Context, media: Media): void {
  app.route({
    ...MEDIA_ROUTE,
    url: '/listings/:id/media/:mediaId/:variant',
    config: { public: true },
    schema: {
      summary: "A listing's photo, poster or viewing copy, for as long as the listing is active",
      tags: ['listings'],
      params: z.object({ id: z.string(), mediaId: z.string(), variant: z.string() }),
      querystring: z.object({ key: z.string().optional() }),
    },
    async handler(request, reply) {
      const { params, query } = request;
      const variant = buyerVariant.safeParse(params.variant).data;
      const row = id.safeParse(params.id).success ? await readListing(db, params.id) : undefined;
      const listing = row?.listing;
      const open = listing?.status === 'active' && listing.mediaKey === query.key;
      if (!open || !variant || !shows(listing, params.mediaId, variant)) throw notFound('file');
      return media.send(request, reply, { ownerId: listing.sellerId, id: params.mediaId, variant });
    },
  });
}
