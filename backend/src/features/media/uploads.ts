import { randomBytes } from 'node:crypto';
import { RETENTION_DAYS, type ByteRange } from '@barrel/domain/upload/protocol';
import type { Context } from '../../context';
import { ApiError } from '../../http/errors';
import type { Database } from '../../storage/database';
import type { MediaStore } from '../../storage/media/store';
import type { Jobs } from '../jobs/jobs';
import type { JobKey } from '../jobs/leases';
import { assertSpace } from './space';
import type { MediaId, Upload } from './uploadable';

export const DAY_MS = 24 * 3600 * 1000;

/** When something that has been idle, unused or trashed since `instant` is removed. */
export const retainedUntil = (instant: string): Date =>
  new Date(Date.parse(instant) + RETENTION_DAYS * DAY_MS);

export const receivedOf = (upload: Upload): ByteRange[] =>
  JSON.parse(upload.received) as ByteRange[];

export const isFinished = (upload: Upload): boolean => upload.contentType !== null;

type FolderJob = 'finish' | 'expire' | 'convert' | 'remove-folder' | 'remove-pieces';

export const folderJob = (
  kind: FolderJob,
  { ownerId, folder }: Pick<Upload, 'ownerId' | 'folder'>,
): JobKey => ({ kind, ownerId, subject: folder });

/** Keeps track of whose bytes are where. A change needs a transaction that holds the rider's lock. */
export class Uploads {
  constructor(
    private readonly context: Context,
    private readonly store: MediaStore,
    private readonly jobs: Jobs,
  ) {}

  find(db: Database, { ownerId, kind, id }: MediaId): Promise<Upload | undefined> {
    return this.first(db, { ownerId, kind, id });
  }

  inFolder(db: Database, folder: string): Promise<Upload | undefined> {
    return this.first(db, { folder });
  }

  assertSpace(db: Database, ownerId: string, sizeBytes: number): Promise<void> {
    const quotaBytes = this.context.settings.riderQuotaBytes;
    return assertSpace(db, this.store, { ownerId, sizeBytes, quotaBytes });
  }

  /** Reserves space for the file, unless its upload is open already. */
  async open(db: Database, media: MediaId, sizeBytes: number): Promise<Upload> {
    const existing = await this.find(db, media);
    if (existing) return existing;
    const { ownerId, kind, id } = media;
    await this.assertSpace(db, ownerId, sizeBytes);
    const folder = `${ownerId}/${id}_${randomBytes(6).toString('hex')}`;
    const openedAt = this.context.now().toISOString();
    const upload = await db
      .insertInto('uploads')
      .values({ ownerId, kind, id, folder, sizeBytes, openedAt, received: '[]', receivedBytes: 0 })
      .returningAll()
      .executeTakeFirstOrThrow();
    await this.jobs.add(db, folderJob('expire', upload), retainedUntil(openedAt));
    return upload;
  }

  async update(db: Database, { folder }: Upload, changes: Partial<Upload>): Promise<void> {
    await db.updateTable('uploads').set(changes).where('folder', '=', folder).execute();
  }

  /** Call when a record is created: its chunks may have come first, even all of them. */
  async recordArrived(db: Database, media: MediaId, sizeBytes: number): Promise<void> {
    const upload = await this.find(db, media);
    if (!upload) return;
    if (upload.sizeBytes !== sizeBytes) {
      const message = `The chunks sent for this ${media.kind} say it has ${upload.sizeBytes} bytes`;
      throw new ApiError(409, 'size_mismatch', message, { field: 'sizeBytes' });
    }
    if (upload.receivedBytes === sizeBytes) await this.jobs.add(db, folderJob('finish', upload));
  }

  /** Frees the space at once, and the files soon after. */
  async discard(db: Database, media: MediaId): Promise<void> {
    const upload = await this.find(db, media);
    if (!upload) return;
    await db.deleteFrom('uploads').where('folder', '=', upload.folder).execute();
    await this.jobs.cancel(db, folderJob('expire', upload));
    await this.jobs.add(db, folderJob('remove-folder', upload));
  }

  /** Call after writing to the store for an upload that may have moved on in the meantime. */
  async removeStrays(place: Pick<Upload, 'ownerId' | 'folder'>): Promise<void> {
    const { db } = this.context;
    const upload = await this.inFolder(db, place.folder);
    if (!upload) await this.jobs.add(db, folderJob('remove-folder', place));
    else if (isFinished(upload)) await this.jobs.add(db, folderJob('remove-pieces', place));
  }

  private first(db: Database, match: Partial<Upload>): Promise<Upload | undefined> {
    return db
      .selectFrom('uploads')
      .selectAll()
      .where((eb) => eb.and(match))
      .executeTakeFirst();
  }
}
