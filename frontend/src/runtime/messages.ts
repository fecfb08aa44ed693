import type { RiderBase, RiderService } from '@/core/session/rider';

export type Messages = RiderService;

export async function openMessages(_base: RiderBase): Promise<Messages> {
  return { close: async () => {} };
}
