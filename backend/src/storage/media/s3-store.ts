import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  PutObjectCommand,
  paginateListObjectsV2,
  type S3Client,
} from '@aws-sdk/client-s3';
import type { ByteRange } from '@barrel/domain/upload/protocol';
import pLimit from 'p-limit';
import { READ_BYTES, withFile, pourAt } from './files';
import { statusOf } from './s3-bucket';
import {
  MissingFile,
  checkedKey,
  exactly,
  folderOf,
  type Bytes,
  type MediaStore,
  type Piece,
  type StoredFile,
  type Workspace,
} from './store';

const FILES = 'media/';
const PIECES = 'pieces/';
const CALLS_AT_ONCE = 8;

/**
 * Media in an S3 bucket, for any number of server processes. S3's own multipart upload needs parts
 * of 5 MiB, so each piece is an object with a name of its own, which no other write can replace.
 */
export class S3Store implements MediaStore {
  constructor(
    private readonly client: S3Client,
    private readonly bucket: string,
  ) {}

  async write(key: string, bytes: Bytes, sizeBytes: number): Promise<void> {
    await this.put(FILES + checkedKey(key), bytes, sizeBytes);
  }

  read(key: string, range?: ByteRange): Promise<Readable> {
    return this.get(FILES + key, range);
  }

  async sizeOf(key: string): Promise<number | undefined> {
    try {
      const head = new HeadObjectCommand({ Bucket: this.bucket, Key: FILES + key });
      return (await this.client.send(head)).ContentLength;
    } catch (error) {
      if (statusOf(error) === 404) return undefined;
      throw error;
    }
  }

  async *list(): AsyncIterable<StoredFile> {
    for await (const page of this.pages(FILES)) {
      yield* page.map((file) => ({ ...file, key: file.key.slice(FILES.length) }));
    }
  }

  async localCopy(key: string, { dir, signal }: Workspace): Promise<string> {
    const copy = path.join(dir, path.posix.basename(key));
    await writeFile(copy, await this.get(FILES + key, undefined, signal));
    return copy;
  }

  async removeFolder(folder: string): Promise<void> {
    await this.removePieces(folder);
    await this.removeUnder(`${FILES}${folder}/`);
  }

  async writePiece(folder: string, [start, end]: ByteRange, bytes: Bytes): Promise<string> {
    const pieceId = `${start}_${randomUUID()}`;
    await this.put(`${PIECES}${folder}/${pieceId}`, bytes, end - start);
    return pieceId;
  }

  growingFile(): undefined {
    return undefined;
  }

  async gather(key: string, pieces: Piece[], { dir, signal }: Workspace): Promise<string> {
    const whole = path.join(dir, 'upload');
    await withFile(whole, 'w', (file) =>
      pLimit(CALLS_AT_ONCE).map(pieces, async ({ pieceId, range: [start, end] }) => {
        const offset = parseInt(pieceId, 10);
        const name = `${PIECES}${folderOf(key)}/${pieceId}`;
        const bytes = await this.get(name, [start - offset, end - offset], signal);
        await pourAt(file, exactly(end - start, bytes), start);
      }),
    );
    return whole;
  }

  async keep(key: string, gathered: string, signal: AbortSignal): Promise<void> {
    const { size } = await stat(gathered);
    const bytes = createReadStream(gathered, { highWaterMark: READ_BYTES });
    await this.put(FILES + key, bytes, size, signal).finally(() => bytes.destroy());
  }

  removePieces(folder: string): Promise<void> {
    return this.removeUnder(`${PIECES}${checkedKey(folder)}/`);
  }

  async freeBytes(): Promise<number> {
    return Infinity;
  }

  close(): void {
    this.client.destroy();
  }

  private async put(key: string, bytes: Bytes, size: number, signal?: AbortSignal): Promise<void> {
    // The client pipes the body and does not watch it, so a failed one would leave the call hanging.
    const failed = new AbortController();
    const body = Readable.from(exactly(size, bytes), { objectMode: false });
    body.on('error', (error) => failed.abort(error));
    const abortSignal = signal ? AbortSignal.any([signal, failed.signal]) : failed.signal;
    try {
      const object = { Bucket: this.bucket, Key: key, Body: body, ContentLength: size };
      await this.client.send(new PutObjectCommand(object), { abortSignal });
    } catch (error) {
      if (statusOf(error) === 507) throw Object.assign(error as Error, { code: 'ENOSPC' });
      throw failed.signal.reason ?? error;
    } finally {
      body.destroy();
    }
  }

  private async get(key: string, range?: ByteRange, abortSignal?: AbortSignal): Promise<Readable> {
    const bounds = range && { Range: `bytes=${range[0]}-${range[1] - 1}` };
    try {
      const get = new GetObjectCommand({ Bucket: this.bucket, Key: key, ...bounds });
      return (await this.client.send(get, { abortSignal })).Body as Readable;
    } catch (error) {
      // Not any 404: a missing bucket is a fault in the settings, and says nothing about the file.
      throw (error as Error).name === 'NoSuchKey' ? new MissingFile(key) : error;
    }
  }

  private async *pages(prefix: string): AsyncIterable<StoredFile[]> {
    const query = { Bucket: this.bucket, Prefix: prefix };
    for await (const { Contents = [] } of paginateListObjectsV2({ client: this.client }, query)) {
      yield Contents.flatMap(({ Key: key, Size: sizeBytes = 0 }) =>
        key && !key.endsWith('/') ? [{ key, sizeBytes }] : [],
      );
    }
  }

  /** One by one, since stores disagree on the checksum that a batch delete must carry. */
  private async removeUnder(prefix: string): Promise<void> {
    for await (const page of this.pages(prefix)) {
      await pLimit(CALLS_AT_ONCE).map(page, ({ key }) =>
        this.client.send(new DeleteObjectCommand({ Bucket: this.bucket, Key: key })),
      );
    }
  }
}
