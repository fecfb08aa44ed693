import type { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ByteRange, ChunkReply, UploadProgress } from '@barrel/domain/upload/protocol';
import { bytesIn, mergeRanges, missingRanges } from '@barrel/domain/upload/ranges';
import { LRUCache } from 'lru-cache';
import { gone, notFound } from '../../http/errors';
import type { Database } from '../../storage/database';
import type { Piece } from '../../storage/media/store';
import { wrongLength, type ChunkClaim } from './chunk-headers';
import { RangeLocks } from './range-locks';
import type { MediaServices } from './services';
import type { Spool, VerifiedChunk } from './spool';
import type { Declared, MediaId, Upload, Uploadable } from './uploadable';
import { folderJob, receivedOf } from './uploads';

export interface UploadState extends UploadProgress {
  record?: Declared;
  /** Present only while bytes are still wanted or being finished. */
  upload?: Upload;
}

interface Batch {
  pieces: Piece[];
  received: Promise<ByteRange[] | undefined>;
}

const nameOf = ({ ownerId, id }: MediaId): string => `${ownerId}/${id}`;

/** Takes the chunks of one kind of media, and says what has arrived. */
export class Receiver {
  private readonly locks = new RangeLocks();
  /** When this process last read a byte of each upload, so that a slow chunk shows as alive. */
  private readonly heardAt = new LRUCache<string, Date>({ max: 10_000 });
  /** By folder, the written pieces that wait for the next commit. */
  private readonly batches = new Map<string, Batch>();

  constructor(
    private readonly services: MediaServices,
    private readonly spool: Spool,
    private readonly uploadable: Uploadable,
  ) {}

  /** Throws 404 if neither the record nor a chunk has arrived, and 410 once it is deleted. */
  async progress(media: MediaId): Promise<UploadState> {
    const state = await this.state(this.services.db, media);
    if (!state) throw notFound(media.kind);
    const heardAt = this.heardAt.get(nameOf(media))?.toISOString() ?? '';
    return heardAt > (state.lastByteAt ?? '') ? { ...state, lastByteAt: heardAt } : state;
  }

  /** Resolves once the chunk is verified and durable. Bytes that are held already stay as they are. */
  async receive(media: MediaId, claim: ChunkClaim, body: Readable): Promise<ChunkReply> {
    const { db, uploads, now } = this.services;
    const before = await this.state(db, media, claim.totalBytes);
    if (needsOpening(before)) await uploads.assertSpace(db, media.ownerId, claim.totalBytes);
    const name = nameOf(media);
    const heard = (): void => void this.heardAt.set(name, now());
    const { status, received } = await this.spool.withVerified(body, claim, heard, (chunk) =>
      this.store(media, claim, chunk),
    );
    return { id: media.id, status, receivedBytes: bytesIn(received) };
  }

  private async state(
    db: Database,
    media: MediaId,
    claimedBytes?: number,
  ): Promise<UploadState | undefined> {
    // In this order, an upload that finishes between the two reads is seen as finished.
    const upload = await this.services.uploads.find(db, media);
    const record = await this.uploadable.find(db, media.ownerId, media.id);
    if (record === 'gone') throw gone(media.kind);
    const sizeBytes = (record ?? upload)?.sizeBytes;
    if (sizeBytes === undefined) return undefined;
    if (claimedBytes !== undefined && claimedBytes !== sizeBytes) {
      throw wrongLength(`This ${media.kind} has ${sizeBytes} bytes, not ${claimedBytes}`);
    }
    const status = record?.status ?? 'uploading';
    const known = { record, status, sizeBytes, lastByteAt: upload?.lastByteAt ?? null };
    if (status !== 'uploading') return { ...known, received: [[0, sizeBytes]] };
    return { ...known, upload, received: upload ? receivedOf(upload) : [] };
  }

  /** Goes round again if the upload was discarded and begun afresh while this chunk was on its way. */
  private async store(
    media: MediaId,
    { range, totalBytes }: ChunkClaim,
    chunk: VerifiedChunk,
  ): Promise<UploadState> {
    const { db, records, uploads } = this.services;
    return this.locks.hold(nameOf(media), range, async () => {
      for (;;) {
        const state = await this.state(db, media, totalBytes);
        if (state && missingRanges(range, state.received).length === 0) return state;
        if (state?.upload) {
          await this.fillGaps(state.upload, range, chunk);
        } else {
          await records.transact(media.ownerId, async ({ db: locked }) => {
            const current = await this.state(locked, media, totalBytes);
            if (needsOpening(current)) await uploads.open(locked, media, totalBytes);
          });
        }
      }
    });
  }

  private async fillGaps(upload: Upload, range: ByteRange, chunk: VerifiedChunk): Promise<void> {
    const { store, uploads, digests } = this.services;
    const { folder } = upload;
    let received: ByteRange[] | undefined;
    try {
      const pieces: Piece[] = [];
      for (const gap of missingRanges(range, receivedOf(upload))) {
        pieces.push({ range: gap, pieceId: await store.writePiece(folder, gap, chunk(gap)) });
      }
      received = await this.acknowledgeTogether(upload, pieces);
    } catch (error) {
      // Writing fails, with no harm done, if the folder is being removed.
      if (await uploads.inFolder(this.services.db, folder)) throw error;
    } finally {
      if (!received) await uploads.removeStrays(upload);
    }
    const growing = store.growingFile(folder);
    const [start, end] = received?.[0] ?? [];
    if (growing && start === 0 && end) digests.follow(folder, growing, end);
  }

  /** A commit is a disk sync, so the chunks of an upload that are written together share one. */
  private acknowledgeTogether({ ownerId, folder }: Upload, written: Piece[]): Batch['received'] {
    const waiting = this.batches.get(folder);
    waiting?.pieces.push(...written);
    if (waiting) return waiting.received;
    const pieces = [...written];
    const received = nextTurn().then(() => {
      this.batches.delete(folder);
      return this.services.records.transact(ownerId, ({ db }) =>
        this.acknowledge(db, folder, pieces),
      );
    });
    this.batches.set(folder, { pieces, received });
    return received;
  }

  /** Of pieces that other processes wrote for the same range, the first to get here counts. */
  private async acknowledge(
    db: Database,
    folder: string,
    pieces: Piece[],
  ): Promise<ByteRange[] | undefined> {
    const { uploads, jobs, now } = this.services;
    const upload = await uploads.inFolder(db, folder);
    if (!upload) return undefined;
    const held = receivedOf(upload);
    const rows = pieces.flatMap(({ range, pieceId }) =>
      missingRanges(range, held).map(([startByte, endByte]) => ({
        folder,
        startByte,
        endByte,
        pieceId,
      })),
    );
    if (rows.length === 0) return undefined;

    const received = mergeRanges([...held, ...pieces.map((piece) => piece.range)]);
    const receivedBytes = bytesIn(received);
    await db.insertInto('uploadPieces').values(rows).execute();
    await uploads.update(db, upload, {
      received: JSON.stringify(received),
      receivedBytes,
      lastByteAt: now().toISOString(),
    });
    if (receivedBytes === upload.sizeBytes) await jobs.add(db, folderJob('finish', upload));
    return received;
  }
}

function needsOpening(state: UploadState | undefined): boolean {
  return !state || (state.status === 'uploading' && !state.upload);
}
