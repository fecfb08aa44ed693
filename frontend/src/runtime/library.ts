import { Intake, Keeper } from '@/core/library';
import type { RiderBase, RiderService } from '@/core/session/rider';
import { bytesOf } from '@/platform/files';
import { joinFiles } from '@/platform/join-files';
import { makePoster } from '@/platform/poster';
import { saveVideo } from '@/platform/save-original';
import type { Uploads } from './uploads';

export interface Library extends RiderService {
  intake: Intake;
  keeper: Keeper;
}

export async function openLibrary(base: RiderBase, uploads: Uploads): Promise<Library> {
  const { files, queue, picks } = uploads;
  const intake = new Intake(base, uploads, { bytesOf, makePoster });
  const keeper = new Keeper(base, queue, {
    ...files,
    join: (parts, to) => joinFiles(files, parts, to),
  });
  await keeper.open();

  const stopRecovering = picks.recover(async (picked, intent) => {
    for (const file of picked) {
      const { tag } = await intake.accept(file, intent);
      // No sheet is open to ask in, and the cache holds the only copy.
      if (tag === 'refused' && intent.source === 'camera') await saveVideo(file.uri, 'Recording');
    }
  });

  return {
    intake,
    keeper,
    close(reason) {
      stopRecovering();
      return keeper.close(reason);
    },
  };
}
