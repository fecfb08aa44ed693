import type { FileFailure, MediaKind, MediaReply } from '@barrel/domain/upload/protocol';
import { notNull, riderColumn, type SchemaStep } from './area';

export interface MediaTables {
  /** The bytes of a video or photo, arriving or finished. It may exist before the record does. */
  uploads: {
    ownerId: string;
    kind: MediaKind;
    id: string;
    /** Its place in the media store. Each attempt has its own, so none can spoil the next. */
    folder: string;
    /** What counts against the quota: the announced size, or for a photo its resized size. */
    sizeBytes: number;
    /** The acknowledged ranges, as JSON. */
    received: string;
    receivedBytes: number;
    openedAt: string;
    lastByteAt: string | null;
    /** Null until the upload is finished. */
    contentType: string | null;
    /** Null until the server has made a video's viewing copy, and its poster. */
    viewingType: string | null;
    posterType: string | null;
  };
  /** Which stored piece holds each acknowledged range of an unfinished upload. */
  uploadPieces: { folder: string; startByte: number; endByte: number; pieceId: string };
  photos: {
    ownerId: string;
    id: string;
    sizeBytes: number;
    /** The video whose poster this is. */
    videoId: string | null;
    status: MediaReply['status'] | 'deleted';
    failure: FileFailure | null;
    blockHash: string | null;
    createdAt: string;
    /** Null while a record or a listing names it. */
    unnamedSince: string | null;
  };
  /** Work that must outlive a restart. It outlives its rider too, so that her files get removed. */
  jobs: {
    kind: string;
    ownerId: string;
    subject: string;
    runAt: string;
    /** Rises each time the job is asked for, so that a request made while it runs is not lost. */
    requests: number;
    attempts: number;
    lastError: string | null;
    leaseId: string | null;
    /** Unix milliseconds; 0 when no process holds the job. */
    leaseUntil: number;
  };
  /** While one of these lasts, a backup is reading the store and no file is removed from it. */
  storeHolds: { id: string; heldUntil: number };
}

export const createMediaTables: SchemaStep = async ({ schema }) => {
  await schema
    .createTable('uploads')
    .addColumn('ownerId', 'text', riderColumn)
    .addColumn('kind', 'text', notNull)
    .addColumn('id', 'text', notNull)
    .addColumn('folder', 'text', (c) => c.notNull().unique())
    .addColumn('sizeBytes', 'integer', notNull)
    .addColumn('received', 'text', notNull)
    .addColumn('receivedBytes', 'integer', notNull)
    .addColumn('openedAt', 'text', notNull)
    .addColumn('lastByteAt', 'text')
    .addColumn('contentType', 'text')
    .addColumn('viewingType', 'text')
    .addColumn('posterType', 'text')
    .addPrimaryKeyConstraint('uploadsKey', ['ownerId', 'kind', 'id'])
    .execute();
  await schema.createIndex('uploadsByType').on('uploads').column('contentType').execute();
  await schema
    .createTable('uploadPieces')
    .addColumn('folder', 'text', (c) =>
      c.notNull().references('uploads.folder').onDelete('cascade'),
    )
    .addColumn('startByte', 'integer', notNull)
    .addColumn('endByte', 'integer', notNull)
    .addColumn('pieceId', 'text', notNull)
    .addPrimaryKeyConstraint('uploadPiecesKey', ['folder', 'startByte'])
    .execute();

  await schema
    .createTable('photos')
    .addColumn('ownerId', 'text', riderColumn)
    .addColumn('id', 'text', notNull)
    .addColumn('sizeBytes', 'integer', notNull)
    .addColumn('videoId', 'text')
    .addColumn('status', 'text', notNull)
    .addColumn('failure', 'text')
    .addColumn('blockHash', 'text')
    .addColumn('createdAt', 'text', notNull)
    .addColumn('unnamedSince', 'text')
    .addPrimaryKeyConstraint('photosKey', ['ownerId', 'id'])
    .execute();
  await schema.createIndex('photosByVideo').on('photos').columns(['ownerId', 'videoId']).execute();

  await schema
    .createTable('jobs')
    .addColumn('kind', 'text', notNull)
    .addColumn('ownerId', 'text', notNull)
    .addColumn('subject', 'text', notNull)
    .addColumn('runAt', 'text', notNull)
    .addColumn('requests', 'integer', notNull)
    .addColumn('attempts', 'integer', notNull)
    .addColumn('lastError', 'text')
    .addColumn('leaseId', 'text')
    .addColumn('leaseUntil', 'bigint', notNull)
    .addPrimaryKeyConstraint('jobsKey', ['ownerId', 'kind', 'subject'])
    .execute();
  await schema.createIndex('jobsByTime').on('jobs').columns(['kind', 'runAt']).execute();
  await schema
    .createTable('storeHolds')
    .addColumn('id', 'text', (c) => c.primaryKey())
    .addColumn('heldUntil', 'bigint', notNull)
    .execute();
};
