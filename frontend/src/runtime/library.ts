import type { RiderBase, RiderService } from '@/core/session/rider';
import type { Uploads } from './uploads';

export type Library = RiderService;

export async function openLibrary(_base: RiderBase, _uploads: Uploads): Promise<Library> {
  return { close: async () => {} };
}
