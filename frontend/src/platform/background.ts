import type { Background } from '@/core/handover/ports';
import type { RiderBase } from '@/core/session/rider';
import type { QueuePorts, UploadQueue } from '@/core/uploads';

export async function openBackground(
  _base: RiderBase,
  _queue: UploadQueue,
  _device: Pick<QueuePorts, 'files' | 'digest'>,
): Promise<Background> {
  return { mode: 'none', catchUp: async () => {}, close: async () => {} };
}
