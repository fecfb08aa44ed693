import type { RiderBase, RiderService } from '@/core/session/rider';

export type Uploads = RiderService;

export async function openUploads(_base: RiderBase): Promise<Uploads> {
  return { close: async () => {} };
}
