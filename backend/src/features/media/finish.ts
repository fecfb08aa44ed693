import { Readable } from 'node:stream';
import type { FileFailure, MediaKind } from '@barrel/domain/upload/protocol';
import { fileSize } from '../../storage/media/files';
import { MissingFile, type Piece, type Workspace } from '../../storage/media/store';
import type { FileHashes } from './digests';
import type { MediaServices } from './services';
import type { Examined, Upload, Uploadable } from './uploadable';
import { folderJob, isFinished } from './uploads';

const FINISHES_AT_ONCE = 4;

type Outcome = (Examined & FileHashes) | FileFailure | 'lost';

async function piecesOf({ db }: MediaServices, folder: string): Promise<Piece[]> {
  const rows = await db
    .selectFrom('uploadPieces')
    .selectAll()
    .where('folder', '=', folder)
    .orderBy('startByte')
    .execute();
  return rows.map(({ startByte, endByte, pieceId }) => ({ range: [startByte, endByte], pieceId }));
}

async function examineAndKeep(
  services: MediaServices,
  uploadable: Uploadable,
  { folder, sizeBytes }: Upload,
  workspace: Workspace,
): Promise<Outcome> {
  const { store, digests } = services;
  const key = `${folder}/${uploadable.fileName}`;
  let file: string;
  try {
    file = await store.gather(key, await piecesOf(services, folder), workspace);
  } catch (error) {
    if (error instanceof MissingFile) return 'lost';
    throw error;
  }
  if ((await fileSize(file)) !== sizeBytes) return 'lost';

  const examined = await uploadable.examine(file);
  if (typeof examined === 'string') return examined;
  const hashes = await digests.of(folder, file, sizeBytes);
  workspace.signal.throwIfAborted();
  const { replacement } = examined;
  if (replacement) await store.write(key, Readable.from([replacement]), replacement.length);
  else await store.keep(key, file, workspace.signal);
  return { ...examined, ...hashes };
}

function conclude(
  { records, uploads, jobs, log }: MediaServices,
  uploadable: Uploadable,
  { ownerId, folder }: Upload,
  outcome: Outcome,
): Promise<void> {
  return records.transact(ownerId, async (writer) => {
    const { db } = writer;
    const upload = await uploads.inFolder(db, folder);
    if (!upload || isFinished(upload)) return;
    if (typeof outcome === 'string') {
      await uploads.discard(db, upload);
      // With nothing received, the phone sends the file again.
      if (outcome === 'lost') log.error({ folder }, 'the media store lost part of an upload');
      else await uploadable.record(writer, upload.id, { status: 'failed', failure: outcome });
      return;
    }
    const { contentType, replacement, ...facts } = outcome;
    const sizeBytes = replacement?.length ?? upload.sizeBytes;
    await uploads.update(db, upload, { contentType, sizeBytes });
    await db.deleteFrom('uploadPieces').where('folder', '=', folder).execute();
    await jobs.cancel(db, folderJob('expire', upload));
    await uploadable.record(writer, upload.id, { status: 'ready', folder, ...facts });
  });
}

/** Finishes an upload whose record and bytes are all there, whether or not anyone asks. */
export function defineFinishing(
  services: MediaServices,
  uploadables: Record<MediaKind, Uploadable>,
): void {
  const { db, jobs, uploads, scratch } = services;
  jobs.define('finish', FINISHES_AT_ONCE, async (job) => {
    await scratch.withWorkspace(job, async (workspace) => {
      const upload = await uploads.inFolder(db, job.subject);
      if (!upload || isFinished(upload)) return;
      const uploadable = uploadables[upload.kind];
      // The record's arrival asks for this job again.
      if (!(await uploadable.find(db, upload.ownerId, upload.id))) return;
      const outcome = await examineAndKeep(services, uploadable, upload, workspace);
      await conclude(services, uploadable, upload, outcome);
    });
    await uploads.removeStrays({ ownerId: job.ownerId, folder: job.subject });
  });
}
