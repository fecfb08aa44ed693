import type { RecordOf } from '@barrel/domain/records/registry';
import type { JobKey } from '../jobs/leases';
import type { MediaServices } from '../media/services';
import { assertWithinLimit } from '../media/space';
import { retainedUntil } from '../media/uploads';
import { posterPhotoId, removePosters } from '../photos/posters';

export type Video = RecordOf<'video'>;

const purgeJob = (ownerId: string, id: string): JobKey => ({ kind: 'purge', ownerId, subject: id });

/** A video's rules are record hooks, so that they hold for the routes and for sync alike. */
export function addVideoRules({ records, uploads, jobs, now }: MediaServices): void {
  records.hooks.beforeWrite('video', async (writer, { id, before, after, byRider }) => {
    if (!after) return null;
    const trashedAt = after.trashed ? (before?.trashedAt ?? now().toISOString()) : null;
    if (!before) {
      assertWithinLimit('video', after.sizeBytes);
      const hasPoster = Boolean(await posterPhotoId(writer.db, writer.ownerId, id));
      return { ...after, trashedAt, hasPoster };
    }
    const { durationSec } = byRider && before.status === 'ready' ? before : after;
    return { ...after, trashedAt, durationSec, sizeBytes: before.sizeBytes };
  });

  records.hooks.afterWrite('video', async ({ db, ownerId }, { id, before, after }) => {
    const media = { ownerId, kind: 'video', id } as const;
    if (!after) {
      await uploads.discard(db, media);
      await removePosters(db, uploads, ownerId, id);
    } else if (after.trashedAt && !before?.trashed) {
      if (after.status !== 'ready') await uploads.discard(db, media);
      await jobs.add(db, purgeJob(ownerId, id), retainedUntil(after.trashedAt));
    } else if (!before) {
      await uploads.recordArrived(db, media, after.sizeBytes);
    }
  });

  jobs.define('purge', 1, async ({ ownerId, subject: id }) => {
    if (!(await records.get(ownerId, 'video', id))?.trashed) return undefined;
    return records.transact(ownerId, async (writer) => {
      const trashedAt = (await writer.get('video', id))?.trashedAt;
      if (!trashedAt) return undefined;
      const due = retainedUntil(trashedAt);
      return due > now() ? due : writer.remove('video', id);
    });
  });
}
