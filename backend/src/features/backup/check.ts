import { createHash } from 'node:crypto';
import type { Context } from '../../context';
import { MissingFile, type MediaStore } from '../../storage/media/store';
import type { Media } from '../media';

export interface CheckReport {
  checked: number;
  /** A line for each original that is missing or differs from its hash. */
  faults: string[];
}

async function sha256Of(store: MediaStore, key: string | undefined): Promise<string | undefined> {
  if (!key) return undefined;
  try {
    const hash = createHash('sha256');
    for await (const bytes of await store.read(key)) hash.update(bytes as Uint8Array);
    return hash.digest('hex');
  } catch (error) {
    if (error instanceof MissingFile) return undefined;
    throw error;
  }
}

/** Reads every ready video's original, those in "Recently deleted" too. */
export async function checkOriginals({ db, records }: Context, media: Media): Promise<CheckReport> {
  const report: CheckReport = { checked: 0, faults: [] };
  for (const { id: ownerId, email } of await db
    .selectFrom('accounts')
    .select(['id', 'email'])
    .execute()) {
    const pages = [false, true].map((trashed) => records.list(ownerId, 'video', { trashed }));
    const videos = (await Promise.all(pages)).flatMap((page) => page.items);
    for (const { id, date, sha256 } of videos.filter((video) => video.status === 'ready')) {
      const found = await sha256Of(media.store, await media.originalKey(ownerId, id));
      report.checked++;
      // The server may be running, and the rider may have deleted the video meanwhile.
      if (found === sha256 || (await records.get(ownerId, 'video', id))?.sha256 !== sha256)
        continue;
      report.faults.push(
        `${found ? 'Damaged' : 'Missing'}: video ${id} of ${email}, filmed ${date}`,
      );
    }
  }
  return report;
}
