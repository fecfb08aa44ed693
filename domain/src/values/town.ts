import { z } from 'zod';

export const town = z.object({
  name: z.string(),
  /** A state's or province's postal abbreviation; elsewhere, the region's name. */
  region: z.string(),
  /** ISO 3166, such as `US`. */
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Town = z.output<typeof town>;

export const townsReply = z.object({ items: z.array(town) });

export const usesPostalRegions = (country: string): boolean => country === 'US' || country === 'CA';

/** `Lipan, TX`, `Ponoka, AB` or `Tamworth, New South Wales, AU` */
export function townLabel({ name, region, country }: Town): string {
  return [name, region, usesPostalRegions(country) ? '' : country].filter(Boolean).join(', ');
}
