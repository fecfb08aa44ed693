import { createHash } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import type { ByteRange } from '@barrel/domain/upload/protocol';
import { ApiError } from '../../http/errors';
import { READ_BYTES, readAt, writeAt } from '../../storage/media/files';
import type { Bytes } from '../../storage/media/store';
import { wrongBodyLength, type ChunkClaim } from './chunk-headers';
import type { Scratch } from './scratch';

/** Gives any range of a verified chunk, by its offsets in the whole file. */
export type VerifiedChunk = (range: ByteRange) => Bytes;

/** Memory for the chunks of a couple of fast uploads. Beyond that they wait in files. */
const SLABS = { count: 10, bytes: 2 * 1024 * 1024 };

/** A slow link delivers a few KB at a time, too little to be worth a write each. */
const STAGING_BYTES = 128 * 1024;

/** A chunk's bytes: in the buffer while they fit, and otherwise in a file that the buffer feeds. */
class HeldChunk {
  length = 0;
  private filedBytes = 0;
  private file?: FileHandle;

  constructor(
    private readonly buffer: Buffer,
    private readonly scratch: Scratch,
  ) {}

  async append(part: Buffer): Promise<void> {
    for (let taken = 0; taken < part.length;) {
      if (this.length - this.filedBytes === this.buffer.length) await this.flush();
      const copied = part.copy(this.buffer, this.length - this.filedBytes, taken);
      this.length += copied;
      taken += copied;
    }
  }

  async *read(start: number, end: number): Bytes {
    if (!this.file) return yield this.buffer.subarray(start, end);
    await this.flush();
    for (let at = start; at < end; at += READ_BYTES) {
      yield await readAt(this.file, Buffer.allocUnsafeSlow(Math.min(READ_BYTES, end - at)), at);
    }
  }

  async close(): Promise<void> {
    await this.file?.close();
  }

  private async flush(): Promise<void> {
    this.file ??= await this.scratch.anonymousFile();
    const staged = this.buffer.subarray(0, this.length - this.filedBytes);
    await writeAt(this.file, staged, this.filedBytes);
    this.filedBytes = this.length;
  }
}

/** Holds chunks apart until they are verified, so that a bad one never touches the store. */
export class Spool {
  /** The system gives a slab real memory only as it is first filled. */
  private readonly freeSlabs = Array.from({ length: SLABS.count }, () =>
    Buffer.allocUnsafeSlow(SLABS.bytes),
  );

  constructor(private readonly scratch: Scratch) {}

  async withVerified<T>(
    body: Readable,
    { range, digest }: ChunkClaim,
    onBytes: () => void,
    work: (chunk: VerifiedChunk) => Promise<T>,
  ): Promise<T> {
    const [first, end] = range;
    const size = end - first;
    const slab = size > STAGING_BYTES ? this.freeSlabs.pop() : undefined;
    const buffer = slab ?? Buffer.allocUnsafeSlow(Math.min(size, STAGING_BYTES));
    const held = new HeldChunk(buffer, this.scratch);
    try {
      const hash = createHash('sha256');
      try {
        // The request stays open on a refusal, or the client would never see the reply.
        for await (const part of body.iterator({ destroyOnReturn: false })) {
          if (held.length + (part as Buffer).length > size) throw wrongBodyLength(range);
          onBytes();
          hash.update(part);
          await held.append(part);
        }
      } catch (error) {
        body.resume();
        throw body.readableAborted ? wrongBodyLength(range) : error;
      }
      if (held.length !== size) throw wrongBodyLength(range);
      if (!hash.digest().equals(digest)) {
        throw new ApiError(422, 'wrong_digest', 'This chunk does not match its Content-Digest');
      }
      return await work(([from, to]) => held.read(from - first, to - first));
    } finally {
      if (slab) this.freeSlabs.push(slab);
      await held.close();
    }
  }
}
