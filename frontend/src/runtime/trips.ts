import type { RiderBase, RiderService } from '@/core/session/rider';

export type Trips = RiderService;

export async function openTrips(_base: RiderBase): Promise<Trips> {
  return { close: async () => {} };
}
