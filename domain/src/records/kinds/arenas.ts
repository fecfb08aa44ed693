import * as f from '../../values/fields';
import { declareKind } from '../declare';

export const arena = declareKind({
  path: '/arenas',
  label: 'arena',
  fields: {
    name: f.requiredText(),
    city: f.text(),
    lat: f.optional(f.latitude),
    lng: f.optional(f.longitude),
  },
  owned: {
    /** In the shared catalog, where it cannot be deleted. */
    isPublic: f.flag,
    /** The coordinates are the town's centre, filled in by the server. */
    isApproximate: f.flag,
    /** The rider who put it in the catalog, if one did. */
    createdBy: f.optional(f.id),
  },
  check: ({ lat, lng }) =>
    (lat === null) !== (lng === null) ? ['lng', 'Give both coordinates or neither'] : undefined,
});

/** Only its publisher may correct a catalog arena. */
export function mayChangeArena(
  { isPublic, createdBy }: { isPublic: boolean; createdBy: string | null },
  riderId: string,
): boolean {
  return !isPublic || createdBy === riderId;
}
