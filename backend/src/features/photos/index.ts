import { randomUUID } from 'node:crypto';
import { mediaReply, photoRequest, uploadPath } from '@barrel/domain/upload/protocol';
import { photoRefOf } from '@barrel/domain/values/fields';
import { z } from 'zod';
import type { App } from '../../http/app';
import { gone, notFound } from '../../http/errors';
import { idParams } from '../../http/params';
import type { MediaServices } from '../media/services';
import { assertWithinLimit } from '../media/space';
import type { MediaFeature } from '../media/upload-routes';
import type { RecordWriter } from '../records/writer';
import { refreshPoster } from './posters';
import { defineReview, scheduleReview, type PhotoNamer } from './unused';
import { findPhoto, photoUploadable, type Photo } from './uploadable';

const tags = ['photos'];
const photoReply = mediaReply.extend({
  videoId: z.string().nullable(),
  failure: z.string().nullable(),
  /** What a record or a listing names it by. */
  ref: z.string(),
  uploadUrl: z.string(),
  url: z.string().nullable(),
});

async function insertPhoto(
  services: MediaServices,
  writer: RecordWriter,
  photo: Pick<Photo, 'id' | 'sizeBytes' | 'videoId' | 'status'>,
): Promise<void> {
  const createdAt = services.now().toISOString();
  await writer.db
    .insertInto('photos')
    .values({ ...photo, ownerId: writer.ownerId, createdAt, unnamedSince: createdAt })
    .onConflict((found) => found.columns(['ownerId', 'id']).doUpdateSet({ status: photo.status }))
    .execute();
  await scheduleReview(services, writer);
}

/** Photos are not synced: a record names one by its `ref`, and the phone signs its URL. */
export function registerPhotos(
  app: App,
  services: MediaServices,
  namers: PhotoNamer[],
): MediaFeature {
  const { db, records, uploads, signer } = services;
  const params = idParams('photo');

  async function read(ownerId: string, id: string): Promise<z.infer<typeof photoReply>> {
    const photo = await findPhoto(db, ownerId, id);
    if (!photo || photo.status === 'deleted') throw notFound('photo');
    const { status } = photo;
    const url = status === 'ready' ? signer.pathOf({ ownerId, id, variant: 'photo' }) : null;
    return { ...photo, status, url, ref: photoRefOf(id), uploadUrl: uploadPath('photo', id) };
  }

  const summary = 'Create; a repeat of the same id is 200 and changes nothing';
  const response = { 200: photoReply, 201: photoReply };
  app.post(
    '/photos',
    { schema: { summary, tags, body: photoRequest, response } },
    async ({ riderId: ownerId, body: { id = randomUUID(), sizeBytes, videoId } }, reply) => {
      assertWithinLimit('photo', sizeBytes);
      const created = await records.transact(ownerId, async (writer) => {
        const existing = await findPhoto(writer.db, ownerId, id);
        if (existing?.status === 'deleted') throw gone('photo');
        if (existing) return false;
        await insertPhoto(services, writer, { id, sizeBytes, videoId, status: 'uploading' });
        await uploads.recordArrived(writer.db, { ownerId, kind: 'photo', id }, sizeBytes);
        await uploads.open(writer.db, { ownerId, kind: 'photo', id }, sizeBytes);
        return true;
      });
      return reply.code(created ? 201 : 200).send(await read(ownerId, id));
    },
  );

  app.get(
    '/photos/:id',
    { schema: { summary: 'Read one', tags, params, response: { 200: photoReply } } },
    (request) => read(request.riderId, request.params.id),
  );

  app.delete(
    '/photos/:id',
    { schema: { summary: 'Delete', tags, params, response: { 204: z.undefined() } } },
    async ({ riderId: ownerId, params: { id } }, reply) => {
      await records.transact(ownerId, async (writer) => {
        const videoId = (await findPhoto(writer.db, ownerId, id))?.videoId ?? null;
        await insertPhoto(services, writer, { id, sizeBytes: 0, videoId, status: 'deleted' });
        await uploads.discard(writer.db, { ownerId, kind: 'photo', id });
        if (videoId) await refreshPoster(writer, videoId);
      });
      return reply.code(204).send();
    },
  );

  defineReview(services, namers);
  return { uploadable: photoUploadable(), presenter: { schema: photoReply, read } };
}
