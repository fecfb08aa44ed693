import { listingFields, type Listing, type ListingFields } from '@barrel/domain/market/listings';
import type { Point } from '@barrel/domain/values/geo';
import { asTyped, required, typedMoney } from '@barrel/domain/values/typed';
import { z } from 'zod';
import type { Place } from '@/components/places/PlaceSheet';

export const listingForm = listingFields.omit({ status: true }).extend({
  horseId: z.string().nullable().pipe(z.string('Choose a horse')),
  price: required(typedMoney),
  location: z
    .custom<Place | null>()
    .refine((place) => place !== null, 'Choose the town that the horse is near')
    .transform((place): Point => ({ lat: place.lat, lng: place.lng })),
  listed: z.boolean(),
});

export function listingDefaults(
  listing: Listing | undefined,
  home: Place | null,
): z.input<typeof listingForm> {
  return {
    horseId: listing?.horseId ?? null,
    title: listing?.title ?? '',
    price: asTyped(listing?.price, 2),
    location: listing ? { name: listing.town, ...listing.location } : home,
    description: listing?.description ?? '',
    photoUrls: listing?.photoUrls ?? [],
    videoIds: listing?.videoIds ?? [],
    listed: !listing || listing.status === 'active',
  };
}

export function fieldsToSave(
  { listed, ...fields }: z.output<typeof listingForm>,
  opened: Listing | undefined,
): ListingFields {
  const offMarket = opened?.status === 'active' ? 'withdrawn' : (opened?.status ?? 'draft');
  return { ...fields, status: listed ? 'active' : offMarket };
}
