import { z } from 'zod';
import { SEXES } from '../records/kinds/horses';
import * as f from '../values/fields';

export const LISTING_STATUSES = ['draft', 'active', 'sold', 'withdrawn'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const LISTING_LIMITS = { photos: 12, videos: 12, description: 5000, age: 60 } as const;

function distinct(item: z.ZodType<string, string>, max: number, noun: string) {
  return z
    .array(item)
    .max(max, `Use at most ${max} ${noun}`)
    .overwrite((items) => [...new Set(items)])
    .default([]);
}

const point = z.object(
  { lat: f.latitude, lng: f.longitude },
  { error: 'Say where the horse is, as {lat, lng}' },
);

/** What a seller may set. */
export const listingFields = z.object({
  horseId: f.id,
  title: f.requiredText(120),
  price: f.money,
  location: point,
  description: f.text(LISTING_LIMITS.description),
  photoUrls: distinct(f.photoRef, LISTING_LIMITS.photos, 'photos'),
  videoIds: distinct(f.id, LISTING_LIMITS.videos, 'videos'),
  status: z.enum(LISTING_STATUSES).default('draft'),
});
export type ListingFields = z.output<typeof listingFields>;

export const NEEDS_MEDIA = 'Add a photo, or a video that has finished uploading';

/** The rule for being on the market. */
export function hasSomethingToShow(photos: number, videos: readonly { ready: boolean }[]): boolean {
  return photos > 0 || videos.some((video) => video.ready);
}

const listingVideo = z.object({
  id: z.string(),
  durationSec: z.number().nullable(),
  /** Null until the viewing copy exists. */
  playUrl: z.string().nullable(),
  posterUrl: z.string().nullable(),
});
export type ListingVideo = z.output<typeof listingVideo>;

export const listingReply = z.object({
  ...listingFields.shape,
  id: z.string(),
  sellerId: z.string(),
  sellerName: z.string(),
  /** The town whose centre `location` is. */
  town: z.string(),
  breed: z.string(),
  sex: z.enum(SEXES).nullable(),
  age: z.number().nullable(),
  /** The seller reads the `/photos/{id}` paths that she sent; a buyer, URLs that she can open. */
  photoUrls: z.array(z.string()),
  videos: z.array(listingVideo),
  /** In a search with `near`. */
  distanceMiles: z.number().optional(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Listing = z.output<typeof listingReply>;

export const listingsReply = z.object({
  items: z.array(listingReply),
  nextCursor: z.string().nullable(),
});

export interface Ranges {
  minPrice?: number | null;
  maxPrice?: number | null;
  minAge?: number | null;
  maxAge?: number | null;
}

/** A search whose range ends before it starts would find nothing, and not say why. */
export function checkRanges(ranges: Ranges, context: z.RefinementCtx): void {
  for (const [low, high] of [
    ['minPrice', 'maxPrice'],
    ['minAge', 'maxAge'],
  ] as const) {
    if ((ranges[low] ?? 0) > (ranges[high] ?? Infinity)) {
      context.addIssue({ code: 'custom', path: [high], message: 'This is under the minimum' });
    }
  }
}

export const searchedText = f.text();
export const searchedAge = f.whole(0, LISTING_LIMITS.age);
