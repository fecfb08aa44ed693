import { MAX_FILE_BYTES, type MediaKind } from '@barrel/domain/upload/protocol';
import { ApiError } from '../../http/errors';
import type { Database } from '../../storage/database';
import type { MediaStore } from '../../storage/media/store';

const MiB = 1024 * 1024;

/** Left free for the database and viewing copies, so that records still save on a full disk. */
export const DISK_MARGIN_BYTES = 256 * MiB;

export function assertWithinLimit(kind: MediaKind, sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_BYTES[kind]) return;
  const message = `A ${kind} can be at most ${MAX_FILE_BYTES[kind] / MiB} MB`;
  throw new ApiError(413, 'too_large', message, { field: 'sizeBytes' });
}

/** Open uploads count at their full size, so that one that was let in has room to finish. */
export async function assertSpace(
  db: Database,
  store: MediaStore,
  need: { ownerId: string; sizeBytes: number; quotaBytes: number },
): Promise<void> {
  const { used } = await db
    .selectFrom('uploads')
    .select((eb) => eb.fn.sum<number | null>('sizeBytes').as('used'))
    .where('ownerId', '=', need.ownerId)
    .executeTakeFirstOrThrow();
  if ((used ?? 0) + need.sizeBytes > need.quotaBytes) {
    throw new ApiError(507, 'quota_exceeded', 'Your cloud storage is full');
  }
  const { promised } = await db
    .selectFrom('uploads')
    .select((eb) =>
      eb.fn.sum<number | null>(eb('sizeBytes', '-', eb.ref('receivedBytes'))).as('promised'),
    )
    .where('contentType', 'is', null)
    .executeTakeFirstOrThrow();
  if ((promised ?? 0) + need.sizeBytes + DISK_MARGIN_BYTES > (await store.freeBytes())) {
    throw diskFull();
  }
}

export const diskFull = (): ApiError => new ApiError(507, 'no_space', "The server's disk is full");
