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

async function* readBack(file: FileHandle, start: number, end: number): Bytes {
  for (let at = start; at < end; at += READ_BYTES) {
    yield await readAt(file, Buffer.allocUnsafeSlow(Math.min(READ_BYTES, end - at)), at);
  }
}

/** Holds chunks apart until they are verified, so that a bad one never touches the store. */
export class Spool {
  constructor(private readonly scratch: Scratch) {}

  async withVerified<T>(
    body: Readable,
    { range, digest }: ChunkClaim,
    onBytes: () => void,
    work: (chunk: VerifiedChunk) => Promise<T>,
  ): Promise<T> {
    const [first, end] = range;
    const file = await this.scratch.anonymousFile();
    try {
      const hash = createHash('sha256');
      let length = 0;
      try {
        // The request stays open on a refusal, or the client would never see the reply.
        for await (const part of body.iterator({ destroyOnReturn: false }) as Bytes) {
          if (length + part.length > end - first) throw wrongBodyLength(range);
          onBytes();
          hash.update(part);
          await writeAt(file, part, length);
          length += part.length;
        }
      } catch (error) {
        body.resume();
        throw body.readableAborted ? wrongBodyLength(range) : error;
      }
      if (length !== end - first) throw wrongBodyLength(range);
      if (!hash.digest().equals(digest)) {
        throw new ApiError(422, 'wrong_digest', 'This chunk does not match its Content-Digest');
      }
      return await work(([from, to]) => readBack(file, from - first, to - first));
    } finally {
      await file.close();
    }
  }
}
