import { constants, mkdirSync, statfsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { ByteRange } from '@barrel/domain/upload/protocol';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { READ_BYTES, fileSize, ifPresent, syncFolder, withFile, pourAt } from './files';
import {
  MissingFile,
  checkedKey,
  exactly,
  folderOf,
  type Bytes,
  type MediaStore,
  type StoredFile,
} from './store';

/** No key holds a dot, so a name with this ending is never a stored file. */
const UNFINISHED = '.part';

/** Half of Node's file threads, so that reads and other requests never queue behind disk syncs. */
const CONCURRENT_SYNCS = 2;
/** Each step of a piece waits a turn of the event loop, which is long under a crowd: overlap them. */
const CONCURRENT_PIECES = 12;
const FILES_REMEMBERED = 1000;

/**
 * Media in a folder, for one server process. Pieces land in one file at their own offsets, so a
 * piece costs one disk sync and finishing is a rename.
 */
export class DiskStore implements MediaStore {
  private readonly writing = pLimit(CONCURRENT_PIECES);
  private readonly syncing = pLimit(CONCURRENT_SYNCS);
  /** The growing files that this process has made, or found, with a durable name. */
  private readonly growing = new LRUCache<string, true>({ max: FILES_REMEMBERED });
  /** One at a time, so that nobody relies on a name that another has made but not yet synced. */
  private readonly naming = pLimit(1);

  private readonly root: string;

  constructor(root: string) {
    this.root = path.resolve(root);
    mkdirSync(root, { recursive: true, mode: 0o700 });
  }

  async write(key: string, bytes: Bytes, sizeBytes: number): Promise<void> {
    const draft = this.pathOf(key) + UNFINISHED;
    await this.create(draft);
    try {
      await withFile(draft, 'w', async (file) => {
        await pourAt(file, exactly(sizeBytes, bytes), 0);
        await file.datasync();
      });
      await this.keep(key, draft);
    } finally {
      await rm(draft, { force: true });
    }
  }

  async read(key: string, range?: ByteRange): Promise<Readable> {
    const file = await ifPresent(open(this.pathOf(key)));
    if (!file) throw new MissingFile(key);
    const bounds = range && { start: range[0], end: range[1] - 1 };
    return file.createReadStream({ ...bounds, highWaterMark: READ_BYTES });
  }

  sizeOf(key: string): Promise<number | undefined> {
    return fileSize(this.pathOf(key));
  }

  async *list(folder = ''): AsyncIterable<StoredFile> {
    const entries = await ifPresent(readdir(path.join(this.root, folder), { withFileTypes: true }));
    for (const entry of entries ?? []) {
      if (!/^[\w-]+$/.test(entry.name)) continue;
      const key = path.posix.join(folder, entry.name);
      if (entry.isDirectory()) {
        yield* this.list(key);
      } else {
        const sizeBytes = await this.sizeOf(key);
        if (sizeBytes !== undefined) yield { key, sizeBytes };
      }
    }
  }

  async localCopy(key: string): Promise<string> {
    if ((await this.sizeOf(key)) === undefined) throw new MissingFile(key);
    return this.pathOf(key);
  }

  async removeFolder(folder: string): Promise<void> {
    await rm(this.pathOf(folder), { recursive: true, force: true });
  }

  writePiece(folder: string, [start, end]: ByteRange, bytes: Bytes): Promise<string> {
    return this.writing(async () => {
      const growing = this.growingFile(folder);
      if (!this.growing.has(growing)) await this.create(growing);
      this.growing.set(growing, true);
      await withFile(growing, constants.O_WRONLY | constants.O_CREAT, async (file) => {
        await pourAt(file, exactly(end - start, bytes), start);
        await this.syncing(() => file.datasync());
      });
      return String(start);
    });
  }

  growingFile(folder: string): string {
    return path.join(this.pathOf(folder), `upload${UNFINISHED}`);
  }

  async gather(key: string): Promise<string> {
    const growing = this.growingFile(folderOf(key));
    return (await fileSize(growing)) === undefined ? this.localCopy(key) : growing;
  }

  async keep(key: string, gathered: string): Promise<void> {
    await rename(gathered, this.pathOf(key));
    await syncFolder(this.pathOf(folderOf(key)));
  }

  removePieces(folder: string): Promise<void> {
    this.growing.delete(this.growingFile(folder));
    return rm(this.growingFile(folder), { force: true });
  }

  async freeBytes(): Promise<number> {
    // Asked inside a transaction, which must not wait for a file thread. The call reads no disk.
    const { bavail, bsize } = statfsSync(this.root);
    return bavail * bsize;
  }

  close(): void {}

  private pathOf(key: string): string {
    return path.join(this.root, checkedKey(key));
  }

  /** Makes an empty file, if there is none, whose whole path survives a power cut. */
  private create(file: string): Promise<void> {
    return this.naming(async () => {
      if ((await fileSize(file)) !== undefined) return;
      await mkdir(path.dirname(file), { recursive: true });
      await withFile(file, 'a', async () => {});
      for (let dir = file; dir !== this.root;) await syncFolder((dir = path.dirname(dir)));
    });
  }
}
