import { HASH_BLOCK_BYTES } from '@barrel/domain/upload/protocol';
import type { ByteSource } from '@barrel/domain/video/byte-source';
import pLimit from 'p-limit';
import { fileGone } from './fault';
import type { Job } from './job';
import type { JobStore } from './job-store';
import type { Digest, FileStore } from './ports';

const DIGEST_BYTES = 32;

/** The hash that the server gives a whole file, worked out one block at a time. */
export async function blockHashOf(source: ByteSource, digest: Digest): Promise<string> {
  const blocks = Math.ceil(source.size / HASH_BLOCK_BYTES);
  const digests = new Uint8Array(blocks * DIGEST_BYTES);
  for (let block = 0; block < blocks; block++) {
    const start = block * HASH_BLOCK_BYTES;
    const bytes = await source.read(start, Math.min(start + HASH_BLOCK_BYTES, source.size));
    digests.set(await digest(bytes), block * DIGEST_BYTES);
  }
  return Array.from(await digest(digests), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Exactly the bytes asked for, or an `UploadFault`. */
export async function readRange(
  files: FileStore,
  job: Job,
  start: number,
  end: number,
): Promise<Uint8Array> {
  const bytes = await files.read(job.path, start, end).catch(() => undefined);
  if (bytes?.length !== end - start) throw fileGone();
  return bytes;
}

/** The phone's own hash of each queued file, from a pass that shares nothing with the chunks. */
export class Hashes {
  private readonly inTurn = pLimit(1);
  private stopped = false;

  constructor(
    private readonly jobs: JobStore,
    private readonly files: FileStore,
    private readonly digest: Digest,
  ) {}

  /** Reads the file only the first time. */
  of(id: string): Promise<string> {
    const known = (): string | undefined => this.jobs.get(id)?.blockHash;
    const hash = known();
    return hash ? Promise.resolve(hash) : this.inTurn(() => known() ?? this.read(id));
  }

  again(id: string): Promise<string> {
    return this.inTurn(() => this.read(id));
  }

  stop(): Promise<void> {
    this.stopped = true;
    return this.inTurn(() => {});
  }

  private async read(id: string): Promise<string> {
    const job = this.jobs.get(id);
    if (!job) throw fileGone();
    const read = (start: number, end: number): Promise<Uint8Array> =>
      this.stopped ? Promise.reject(fileGone()) : readRange(this.files, job, start, end);
    const blockHash = await blockHashOf({ size: job.sizeBytes, read }, this.digest);
    await this.jobs.changeQuietly(id, { blockHash });
    return blockHash;
  }
}
