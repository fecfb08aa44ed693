import type { Database } from '../../storage/database';
import type { Uploads } from '../media/uploads';
import type { RecordWriter } from '../records/writer';

/** The newest ready photo that was sent as this video's poster. */
export async function posterPhotoId(
  db: Database,
  ownerId: string,
  videoId: string,
): Promise<string | undefined> {
  const photo = await db
    .selectFrom('photos')
    .select('id')
    .where((eb) => eb.and({ ownerId, videoId, status: 'ready' }))
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  return photo?.id;
}

export async function removePosters(
  db: Database,
  uploads: Uploads,
  ownerId: string,
  videoId: string,
): Promise<void> {
  const posters = await db
    .updateTable('photos')
    .set({ status: 'deleted' })
    .where((eb) => eb.and({ ownerId, videoId }))
    .returning('id')
    .execute();
  for (const { id } of posters) await uploads.discard(db, { ownerId, kind: 'photo', id });
}

/** Tells the video's record, if that has arrived, whether it has a poster now. */
export async function refreshPoster(writer: RecordWriter, videoId: string): Promise<void> {
  const { db, ownerId } = writer;
  const madeHere = await db
    .selectFrom('uploads')
    .select('id')
    .where((eb) => eb.and({ ownerId, kind: 'video', id: videoId }))
    .where('posterType', 'is not', null)
    .executeTakeFirst();
  const hasPoster = Boolean(madeHere ?? (await posterPhotoId(db, ownerId, videoId)));
  await writer.patch('video', videoId, { hasPoster });
}
