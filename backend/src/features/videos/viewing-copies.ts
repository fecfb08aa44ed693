import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { Workspace } from '../../storage/media/store';
import type { MediaServices } from '../media/services';
import type { Upload } from '../media/uploadable';
import { posterPhotoId, refreshPoster } from '../photos/posters';
import { Ffmpeg, FfmpegMissing, Unconvertible } from './ffmpeg';

/** Each conversion keeps about two cores busy, and uploads get the other half. */
const CONVERSIONS_AT_ONCE = Math.max(1, Math.floor(availableParallelism() / 4));

/** About an hour of retries. A file that crashes the converter each time is then left alone. */
const MAX_ATTEMPTS = 20;

/** Generous, since 4K HDR converts many times slower than it plays on a busy server. */
const timeLimitSeconds = (durationSec: number): number => Math.min(300 + 30 * durationSec, 3600);

type Made = Pick<Upload, 'viewingType' | 'posterType'>;

async function make(
  { db, records, store }: MediaServices,
  program: string | false,
  { ownerId, id, folder }: Upload,
  workspace: Workspace,
): Promise<Made> {
  const { dir, signal } = workspace;
  const original = await store.localCopy(`${folder}/original`, workspace);
  const [viewing, poster] = [path.join(dir, 'viewing'), path.join(dir, 'poster')];
  if (program) {
    const durationSec = (await records.get(ownerId, 'video', id))?.durationSec ?? 0;
    const ffmpeg = new Ffmpeg(program, timeLimitSeconds(durationSec), signal);
    try {
      await ffmpeg.makeViewingCopy(original, viewing);
      const needsPoster = !(await posterPhotoId(db, ownerId, id));
      if (needsPoster) await ffmpeg.makePoster(viewing, poster);
      return { viewingType: 'video/mp4', posterType: needsPoster ? 'image/jpeg' : null };
    } catch (error) {
      if (!(error instanceof FfmpegMissing)) throw error;
    }
  }
  const viewingType = await (await import('./container')).remux(original, viewing, signal);
  signal.throwIfAborted();
  if (!viewingType) throw new Unconvertible('This codec cannot be copied without ffmpeg');
  return { viewingType, posterType: null };
}

async function publish(
  { records, store, uploads }: MediaServices,
  upload: Upload,
  made: Made,
  dir: string,
): Promise<void> {
  for (const name of made.posterType ? ['viewing', 'poster'] : ['viewing']) {
    const file = path.join(dir, name);
    const { size } = await stat(file);
    const bytes = createReadStream(file);
    await store.write(`${upload.folder}/${name}`, bytes, size).finally(() => bytes.destroy());
  }
  await records.transact(upload.ownerId, async (writer) => {
    if (!(await uploads.inFolder(writer.db, upload.folder))) return;
    await uploads.update(writer.db, upload, made);
    await writer.patch('video', upload.id, { hasViewingCopy: true });
    await refreshPoster(writer, upload.id);
  });
}

/** Gives each ready video a copy that plays everywhere and holds no location. */
export function defineViewingCopies(services: MediaServices, ffmpeg: string | false): void {
  const { db, jobs, uploads, scratch, log } = services;
  jobs.define('convert', CONVERSIONS_AT_ONCE, async (job) => {
    const { ownerId, subject: folder } = job;
    await scratch.withWorkspace(job, async (workspace) => {
      const upload = await uploads.inFolder(db, folder);
      if (!upload || upload.viewingType) return;
      try {
        if (job.attempts > MAX_ATTEMPTS) throw new Unconvertible('Too many attempts');
        const made = await make(services, ffmpeg, upload, workspace);
        await publish(services, upload, made, workspace.dir);
      } catch (error) {
        if (!(error instanceof Unconvertible)) throw error;
        log.warn({ videoId: upload.id, reason: error.message }, 'video kept with no viewing copy');
      }
    });
    if (!(await uploads.inFolder(db, folder))) await uploads.removeStrays({ ownerId, folder });
  });
}
