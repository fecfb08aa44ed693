import { randomUUID } from 'node:crypto';
import { video } from '@barrel/domain/records/kinds/videos';
import { mediaPath, type MediaPass, type MediaVariant } from '@barrel/domain/upload/media-url';
import { uploadPath } from '@barrel/domain/upload/protocol';
import * as f from '@barrel/domain/values/fields';
import { z } from 'zod';
import type { App } from '../../http/app';
import { gone, notFound } from '../../http/errors';
import { idParams } from '../../http/params';
import type { MediaServices } from '../media/services';
import type { Presenter } from '../media/upload-routes';
import { applyEdit } from '../records/apply-edit';
import { collectionRoutes } from '../records/collection-routes';
import type { Video } from './rules';

const tags = ['videos'];
const urlShape = {
  uploadUrl: z.string(),
  blobUrl: z.string().nullable(),
  playUrl: z.string().nullable(),
  posterUrl: z.string().nullable(),
};

function urlsOf(record: Video, pass: MediaPass): Record<keyof typeof urlShape, string | null> {
  const signed = (variant: MediaVariant): string => mediaPath(pass, record.id, variant);
  const blobUrl = record.status === 'ready' ? signed('original') : null;
  return {
    uploadUrl: uploadPath('video', record.id),
    blobUrl,
    playUrl: record.hasViewingCopy ? signed('viewing') : blobUrl,
    posterUrl: record.hasPoster ? signed('poster') : null,
  };
}

export function videoRoutes(app: App, services: MediaServices): Presenter {
  const { records, uploads, signer } = services;
  const { schema, present } = collectionRoutes(app, services, 'video', {
    extra: { shape: urlShape, of: (record, ownerId) => urlsOf(record, signer.passFor(ownerId)) },
    except: ['create', 'delete'],
  });
  const params = idParams('video');

  async function read(ownerId: string, id: string): Promise<Record<string, unknown>> {
    const record = await records.get(ownerId, 'video', id);
    if (!record) throw gone('video');
    return present(record, ownerId);
  }

  // Sync reserves nothing, so that a full server never refuses a record: its first chunk gets the 507.
  app.post(
    '/videos',
    {
      schema: {
        summary: 'Create, and reserve space; a repeat of the same id is 200 and changes nothing',
        tags,
        body: video.fields.safeExtend({ id: f.id.optional() }),
        response: { 200: schema, 201: schema },
      },
    },
    async ({ riderId: ownerId, body: { id = randomUUID(), ...fields } }, reply) => {
      // Loads while the chunks travel. If it fails, finishing meets the error again.
      import('./container').catch(() => {});
      const created = await records.transact(ownerId, async (writer) => {
        const edit = { kind: 'video', id, baseUpdatedAt: null, fields } as const;
        const { outcome, record } = await applyEdit(writer, edit);
        if (!record || (outcome === 'stale' && record.trashed)) throw gone('video');
        if (outcome === 'stale') return false;
        if (!record.trashed) await uploads.open(writer.db, { ownerId, ...edit }, fields.sizeBytes);
        return true;
      });
      return reply.code(created ? 201 : 200).send(await read(ownerId, id));
    },
  );

  const summary = 'Move to "Recently deleted"; an id not seen yet can then never be used';
  app.delete(
    '/videos/:id',
    { schema: { summary, tags, params, response: { 204: z.undefined() } } },
    async ({ riderId, params: { id } }, reply) => {
      await records.transact(riderId, async (writer) => {
        if (!(await writer.patch('video', id, { trashed: true }))) await writer.remove('video', id);
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/videos/:id/restore',
    {
      schema: {
        summary: 'Take out of "Recently deleted"',
        tags,
        params,
        response: { 200: schema },
      },
    },
    async ({ riderId, params: { id } }) => {
      await records.transact(riderId, async (writer) => {
        if (!(await writer.row('video', id))) throw notFound('video');
        await writer.patch('video', id, { trashed: false });
      });
      return read(riderId, id);
    },
  );

  return { schema, read };
}
