import { createHash, subtle, type Hash } from 'node:crypto';
import { HASH_BLOCK_BYTES } from '@barrel/domain/upload/protocol';
import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import { readAt, withFile } from '../../storage/media/files';

export interface FileHashes {
  sha256: string;
  blockHash: string;
}

interface Progress {
  hashedBytes: number;
  whole: Hash;
  blocks: Hash;
  inTurn: LimitFunction;
}

/**
 * Hashes uploads from what was stored, as far as they are contiguous, so that little is left when
 * the last chunk lands. This is only a head start: after a restart, `of` reads the whole file.
 */
export class Digests {
  private readonly started = new LRUCache<string, Progress>({ max: 1000 });
  /** Blocks take turns, which bounds memory and lets other requests in between them. */
  private readonly reading = pLimit(2);
  private readonly buffers: Buffer[] = [];

  /** The file's first `contiguousBytes` will never change. */
  follow(folder: string, file: string, contiguousBytes: number): void {
    const wholeBlocks = contiguousBytes - (contiguousBytes % HASH_BLOCK_BYTES);
    // A failure leaves the progress where it was, and `of` meets it again if it lasts.
    if (wholeBlocks > 0) this.advance(this.progressOf(folder), file, wholeBlocks).catch(() => {});
  }

  async of(folder: string, file: string, sizeBytes: number): Promise<FileHashes> {
    const progress = this.progressOf(folder);
    this.started.delete(folder);
    await this.advance(progress, file, sizeBytes);
    return { sha256: progress.whole.digest('hex'), blockHash: progress.blocks.digest('hex') };
  }

  private progressOf(folder: string): Progress {
    const progress = this.started.get(folder) ?? {
      hashedBytes: 0,
      whole: createHash('sha256'),
      blocks: createHash('sha256'),
      inTurn: pLimit(1),
    };
    this.started.set(folder, progress);
    return progress;
  }

  private advance(progress: Progress, file: string, toByte: number): Promise<void> {
    return progress.inTurn(async () => {
      if (progress.hashedBytes >= toByte) return;
      await withFile(file, 'r', async (handle) => {
        while (progress.hashedBytes < toByte) {
          const length = Math.min(HASH_BLOCK_BYTES, toByte - progress.hashedBytes);
          await this.reading(async () => {
            const buffer = this.buffers.pop() ?? Buffer.allocUnsafeSlow(HASH_BLOCK_BYTES);
            const block = await readAt(handle, buffer.subarray(0, length), progress.hashedBytes);
            await this.add(progress, block);
            this.buffers.push(buffer);
          });
        }
      });
    });
  }

  private async add(progress: Progress, block: Buffer): Promise<void> {
    // The block's own digest is made on another thread meanwhile.
    const blockDigest = subtle.digest('SHA-256', block as Buffer<ArrayBuffer>);
    const whole = progress.whole.copy().update(block);
    progress.blocks.update(Buffer.from(await blockDigest));
    progress.whole = whole;
    progress.hashedBytes += block.length;
  }
}
