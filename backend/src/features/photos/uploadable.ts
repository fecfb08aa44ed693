import pLimit from 'p-limit';
import type { Database } from '../../storage/database';
import type { MediaTables } from '../../storage/tables/media';
import type { Uploadable } from '../media/uploadable';
import { refreshPoster } from './posters';
import { resizePhoto } from './resize';

export type Photo = MediaTables['photos'];

export function findPhoto(db: Database, ownerId: string, id: string): Promise<Photo | undefined> {
  return db
    .selectFrom('photos')
    .selectAll()
    .where((eb) => eb.and({ ownerId, id }))
    .executeTakeFirst();
}

export function photoUploadable(): Uploadable {
  // Decoding can take hundreds of megabytes, and a thread that uploads need.
  const oneAtATime = pLimit(1);
  return {
    kind: 'photo',
    fileName: 'photo',
    async find(db, ownerId, id) {
      const photo = await findPhoto(db, ownerId, id);
      return photo?.status === 'deleted' ? 'gone' : photo && { ...photo, status: photo.status };
    },
    examine: (file) => oneAtATime(() => resizePhoto(file)),
    async record(writer, id, verdict) {
      const { videoId } = await writer.db
        .updateTable('photos')
        .set({
          status: verdict.status,
          failure: verdict.status === 'failed' ? verdict.failure : null,
          blockHash: verdict.status === 'ready' ? verdict.blockHash : null,
        })
        .where((eb) => eb.and({ ownerId: writer.ownerId, id }))
        .returning('videoId')
        .executeTakeFirstOrThrow();
      if (videoId) await refreshPoster(writer, videoId);
    },
  };
}
