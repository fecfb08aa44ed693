import { Picks } from '@/core/handover/picks';
import type { Background } from '@/core/handover/ports';
import type { RiderBase, RiderService } from '@/core/session/rider';
import { openUploadService, type UploadService } from '@/core/uploads';
import { openBackground } from '@/platform/background';
import { deviceDigest } from '@/platform/digest';
import { openFiles, type DeviceFiles } from '@/platform/files';
import { interruptedPick, pickVideos, recordVideo } from '@/platform/picker';
import { presence } from '@/platform/presence';

export interface Uploads extends UploadService {
  /** All the rider's files on this device. They go when her account does. */
  files: DeviceFiles;
  picks: Picks;
  background: Background;
}

export async function openUploads(base: RiderBase): Promise<Uploads> {
  const { storage, clock } = base;
  const files = openFiles(base.id);
  const device = { files, digest: deviceDigest(clock) };
  const service = await openUploadService(base, device);
  // Before the queue starts, so that it leaves alone what the system is already sending.
  const background = await openBackground(base, service.queue, device);
  service.queue.start();

  const open = { camera: recordVideo, library: pickVideos };
  const picks = new Picks({ storage, clock, presence, open, interrupted: interruptedPick });
  const closeService = service.close.bind(service);
  const close: RiderService['close'] = async (reason) => {
    await closeService(reason);
    await background.close();
    if (reason === 'erase') await files.remove('');
  };
  return Object.assign(service, { files, picks, background, close });
}
