import type { MediaPass } from '@barrel/domain/upload/media-url';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import type { Database } from '../../storage/database';
import { openStore } from '../../storage/media/open-store';
import type { MediaStore } from '../../storage/media/store';
import { sharedSecret } from '../../storage/secrets';
import { Jobs } from '../jobs/jobs';
import { registerPhotos } from '../photos';
import type { PhotoNamer } from '../photos/unused';
import { registerVideos } from '../videos';
import { afterRestore } from './after-restore';
import { Digests } from './digests';
import { defineFinishing } from './finish';
import { defineRemoval, eraseAccount, keepingFiles } from './removal';
import { Scratch } from './scratch';
import { locate, sendFile, type SendOptions } from './send-file';
import type { MediaServices } from './services';
import { signedRoute } from './signed-route';
import { Signer, type MediaFile } from './signer';
import { Spool } from './spool';
import { uploadRoutes } from './upload-routes';
import type { Uploadable } from './uploadable';
import { Uploads } from './uploads';

export interface MediaOptions {
  /** False leaves finishing, converting and removing to a process that serves. */
  runJobs?: boolean;
  /** In place of the store that the settings name. */
  store?: MediaStore;
  /** The program that makes viewing copies, looked up on PATH. With false, they are remuxed. */
  ffmpeg?: string | false;
}

/** Whether it is this rider's, ready and not deleted. Inside a transaction, pass that. */
type Owns = (db: Database, ownerId: string, id: string) => Promise<boolean>;

export interface Media {
  passFor: (ownerId: string) => MediaPass;
  ownsPhoto: Owns;
  ownsVideo: Owns;
  /** For a `MEDIA_ROUTE` that has decided the requester may see the file. 404 if there is none. */
  send: (
    request: FastifyRequest,
    reply: FastifyReply,
    file: MediaFile,
    options?: SendOptions,
  ) => Promise<FastifyReply>;
  /** Saves from removal the photos that something other than a synced record names. */
  keepPhotosNamedBy: (namer: PhotoNamer) => void;
  /** Deletes the rider's account row, and with it everything that is hers, media included. */
  eraseAccount: (riderId: string) => Promise<void>;

  store: MediaStore;
  /** The store's key for a ready video's original, also one in "Recently deleted". */
  originalKey: (ownerId: string, videoId: string) => Promise<string | undefined>;
  /** Wrap a backup in this: read the tables first, and then copy all that the store lists. */
  keepingFiles: <T>(work: () => Promise<T>) => Promise<T>;
  /** Call once a backup's tables and files are in place, before serving. */
  afterRestore: () => Promise<void>;
  close: () => Promise<void>;
}

const ownsReady =
  (uploadable: Uploadable): Owns =>
  async (db, ownerId, id) => {
    const record = await uploadable.find(db, ownerId, id);
    return record !== 'gone' && record?.status === 'ready';
  };

export async function registerMedia(
  app: App,
  context: Context,
  { runJobs = true, ffmpeg = 'ffmpeg', ...options }: MediaOptions = {},
): Promise<Media> {
  const { db, settings, now } = context;
  const store = options.store ?? (await openStore(settings));
  const jobs = new Jobs(context);
  const services: MediaServices = {
    ...context,
    store,
    jobs,
    uploads: new Uploads(context, store, jobs),
    digests: new Digests(),
    scratch: new Scratch(settings.dataDir),
    signer: new Signer(await sharedSecret(db, 'media'), now),
  };

  const namers: PhotoNamer[] = [];
  const videos = registerVideos(app, services, ffmpeg);
  const photos = registerPhotos(app, services, namers);
  const spool = new Spool(services.scratch);
  await uploadRoutes(app, services, spool, videos);
  await uploadRoutes(app, services, spool, photos);
  signedRoute(app, services);
  defineFinishing(services, { video: videos.uploadable, photo: photos.uploadable });
  defineRemoval(services);
  await services.scratch.prepare();
  // Only then has every feature added its record hooks and named its photos.
  if (runJobs) app.addHook('onReady', () => jobs.start());

  return {
    passFor: (ownerId) => services.signer.passFor(ownerId),
    ownsPhoto: ownsReady(photos.uploadable),
    ownsVideo: ownsReady(videos.uploadable),
    send: (...call) => sendFile(services, ...call),
    keepPhotosNamedBy: (namer) => void namers.push(namer),
    eraseAccount: (riderId) => eraseAccount(services, riderId),
    store,
    originalKey: async (ownerId, id) =>
      (await locate(services, db, { ownerId, id, variant: 'original' }))?.key,
    keepingFiles: (work) => keepingFiles(services, work),
    afterRestore: () => afterRestore(services),
    async close() {
      await jobs.stop();
      if (!options.store) store.close();
    },
  };
}
