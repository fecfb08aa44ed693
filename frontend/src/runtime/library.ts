import { Intake, Keeper } from '@/core/library';
import type { RiderBase, RiderService } from '@/core/session/rider';
import { openLibraryFiles, readPicked } from '@/platform/library-files';
import { makePoster } from '@/platform/poster';
import type { Uploads } from './uploads';

export interface Library extends RiderService {
  intake: Intake;
  keeper: Keeper;
}

export async function openLibrary(base: RiderBase, uploads: Uploads): Promise<Library> {
  const keeper = new Keeper(base, uploads.queue, openLibraryFiles(base.id));
  await keeper.open();
  return {
    intake: new Intake(base, uploads, { readPicked, makePoster }),
    keeper,
    close: (reason) => keeper.close(reason),
  };
}
