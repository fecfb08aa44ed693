import { getDistance } from 'geolib';

export interface Point {
  lat: number;
  lng: number;
}

export const METERS_PER_MILE = 1609.344;

export function metersBetween(a: Point, b: Point): number {
  return getDistance(a, b, 0.01);
}

export function milesBetween(a: Point, b: Point): number {
  return metersBetween(a, b) / METERS_PER_MILE;
}
