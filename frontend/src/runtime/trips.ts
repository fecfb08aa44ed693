import type { RiderBase } from '@/core/session/rider';
import { TripRecorder } from '@/core/trips/recorder';
import { deviceGps } from '@/platform/gps';

export type Trips = TripRecorder;

export function openTrips(base: RiderBase): Promise<Trips> {
  return TripRecorder.open(base, deviceGps());
}
