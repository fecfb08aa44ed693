import { METERS_PER_MILE, type Point } from '@barrel/domain/values/geo';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** The radius that `milesBetween` uses, so that a search and the distances it shows agree. */
const EARTH_RADIUS_MILES = 6_378_137 / METERS_PER_MILE;

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** A point on the unit sphere. Stored so, a distance needs no trigonometry in SQL. */
export function onSphere({ lat, lng }: Point): { x: number; y: number; z: number } {
  const ring = Math.cos(radians(lat));
  const z = Math.sin(radians(lat));
  return { x: ring * Math.cos(radians(lng)), y: ring * Math.sin(radians(lng)), z };
}

/** For a table whose columns `x`, `y` and `z` are from `onSphere`. */
export function withinMiles(centre: Point, miles: number): RawBuilder<SqlBool> {
  const { x, y, z } = onSphere(centre);
  // The margin keeps a place at the very centre in spite of rounding.
  const least = Math.cos(Math.min(miles / EARTH_RADIUS_MILES, Math.PI)) - 1e-14;
  return sql<SqlBool>`x * ${x} + y * ${y} + z * ${z} >= ${least}`;
}

/** True of every row that is `withinMiles`, and a range that an index on `z` can serve. */
export function inLatitudeBand(centre: Point, miles: number): RawBuilder<SqlBool> {
  const { z } = onSphere(centre);
  const reach = miles / EARTH_RADIUS_MILES + 1e-7;
  return sql<SqlBool>`z between ${z - reach} and ${z + reach}`;
}
