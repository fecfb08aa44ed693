import {
  FILE_FAILURES,
  chunkReply,
  completePath,
  restartPath,
  restartRequest,
  uploadPath,
  uploadProgress,
  type FileFailure,
} from '@barrel/domain/upload/protocol';
import { missingRanges } from '@barrel/domain/upload/ranges';
import type { z } from 'zod';
import type { App } from '../../http/app';
import { ApiError, gone, notFound } from '../../http/errors';
import { idParams } from '../../http/params';
import { readChunkClaim } from './chunk-headers';
import { Receiver } from './receiver';
import type { MediaServices } from './services';
import { diskFull } from './space';
import type { Spool } from './spool';
import type { MediaId, Uploadable } from './uploadable';
import { folderJob } from './uploads';

/** Below the minute after which proxies commonly give up on a reply. */
const FINISH_WAIT_MS = 50_000;

/** How a video or photo appears in a reply. */
export interface Presenter {
  schema: z.ZodType<Record<string, unknown>>;
  read: (ownerId: string, id: string) => Promise<Record<string, unknown>>;
}

export interface MediaFeature {
  uploadable: Uploadable;
  presenter: Presenter;
}

/** Waits while the server finishes the upload, and throws unless it is then ready. */
async function awaitReady(
  services: MediaServices,
  receiver: Receiver,
  media: MediaId,
): Promise<void> {
  let state = await receiver.progress(media);
  let outcome = 'done';
  if (state.record && state.upload?.receivedBytes === state.sizeBytes) {
    outcome = await services.jobs.outcome(folderJob('finish', state.upload), FINISH_WAIT_MS);
    state = await receiver.progress(media);
  }
  const { record, sizeBytes, received } = state;
  if (!record) throw notFound(media.kind);
  if (record.status === 'ready') return;
  if (record.status === 'failed') {
    const failure = record.failure as FileFailure;
    throw new ApiError(422, failure, FILE_FAILURES[failure]);
  }
  const missing = missingRanges([0, sizeBytes], received);
  if (missing.length > 0) {
    throw new ApiError(409, 'incomplete', `Some of this ${media.kind} has not arrived`, {
      missing,
    });
  }
  if (outcome === 'no_space') throw diskFull();
  const message = `The server has all of this ${media.kind}, and is still finishing it`;
  throw new ApiError(503, 'finishing', message, { retryAfter: 2 });
}

/** The steps after the create, which are the same for videos and photos. */
export async function uploadRoutes(
  app: App,
  services: MediaServices,
  spool: Spool,
  { uploadable, presenter }: MediaFeature,
): Promise<void> {
  const { kind } = uploadable;
  const receiver = new Receiver(services, spool, uploadable);
  const shared = { tags: [`${kind}s`], params: idParams(kind) };
  const mediaOf = (request: { riderId: string; params: { id: string } }): MediaId => ({
    ownerId: request.riderId,
    kind,
    id: request.params.id,
  });

  await app.register(async (scope) => {
    // A chunk is raw bytes whatever type it is sent as, and is read by the route as it arrives.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, done) => done(null));
    const schema = {
      ...shared,
      summary: 'Send a chunk: raw bytes, with Content-Range and Content-Digest',
      response: { 200: chunkReply },
    };
    (scope as App).put(uploadPath(kind, ':id'), { schema, compress: false }, (request) =>
      receiver.receive(mediaOf(request), readChunkClaim(kind, request.headers), request.raw),
    );
  });

  app.get(
    uploadPath(kind, ':id'),
    { schema: { ...shared, summary: 'What has arrived', response: { 200: uploadProgress } } },
    (request, reply) => {
      reply.header('cache-control', 'no-store');
      return receiver.progress(mediaOf(request));
    },
  );

  const answered = { ...shared, response: { 200: presenter.schema } };
  app.post(
    completePath(kind, ':id'),
    { schema: { ...answered, summary: 'Finish the upload; safe to repeat' } },
    async (request) => {
      await awaitReady(services, receiver, mediaOf(request));
      return presenter.read(request.riderId, request.params.id);
    },
  );

  const summary = 'Upload afresh a file that failed, or that is ready with this blockHash';
  app.post(
    restartPath(kind, ':id'),
    { schema: { ...answered, summary, body: restartRequest.nullish() } },
    async (request) => {
      const media = mediaOf(request);
      await services.records.transact(media.ownerId, async (writer) => {
        const record = await uploadable.find(writer.db, media.ownerId, media.id);
        if (!record) throw notFound(kind);
        if (record === 'gone') throw gone(kind);
        const rejected = record.status === 'ready' && record.blockHash === request.body?.blockHash;
        if (record.status !== 'failed' && !rejected) return;
        await services.uploads.discard(writer.db, media);
        await uploadable.record(writer, media.id, { status: 'uploading' });
      });
      return presenter.read(media.ownerId, media.id);
    },
  );
}
