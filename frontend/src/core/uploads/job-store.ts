import type { ByteRange } from '@barrel/domain/upload/protocol';
import pLimit from 'p-limit';
import { z } from 'zod';
import { savedJob, type Job } from './job';
import type { FileStore, PickedFile } from './ports';

export const UPLOADS_FOLDER = 'uploads';

const savedCopy = z.object({ revision: z.number(), job: savedJob });
type SavedCopy = z.infer<typeof savedCopy>;

/** Saves take turns between two files, so a write that is cut short leaves the one before it. */
const copyPath = (job: Job, revision: number): string => `${job.path}.${revision % 2}.json`;
const isCopy = (name: string): boolean => /\.[01]\.json$/.test(name);

function parseCopy(text: string): SavedCopy | undefined {
  try {
    return savedCopy.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

const noRoom = (cause: unknown): Error =>
  new Error('This could not be saved on this device. Free up some space and try again.', { cause });

/** The jobs and their files. A change shows at once, and is saved in the order it was made. */
export class JobStore {
  /** By path, which stays the same when a job takes a new id. */
  private readonly copies = new Map<string, SavedCopy>();
  private readonly listeners = new Set<() => void>();
  private readonly inTurn = pLimit(1);

  private constructor(private readonly files: FileStore) {}

  static async open(files: FileStore): Promise<JobStore> {
    const store = new JobStore(files);
    for (const name of (await files.list(UPLOADS_FOLDER)).filter(isCopy)) {
      const path = `${UPLOADS_FOLDER}/${name}`;
      const copy = parseCopy(await files.readText(path));
      if (!copy) await files.remove(path);
      else if (copy.revision > (store.copies.get(copy.job.path)?.revision ?? 0)) {
        store.copies.set(copy.job.path, copy);
      }
    }
    for (const copy of [...store.copies.values()]) {
      if (copy.job.phase.tag !== 'accepting') continue;
      const arrived = (await files.size(copy.job.path)) === copy.job.sizeBytes;
      if (arrived) copy.job = { ...copy.job, phase: { tag: 'queued' } };
      else await store.erase(copy);
    }
    return store;
  }

  /** In the order of sending. */
  all(): Job[] {
    const jobs = [...this.copies.values()].map(({ job }) => job);
    return jobs.filter((job) => job.phase.tag !== 'accepting').sort((a, b) => a.order - b.order);
  }

  get(id: string): Job | undefined {
    return this.copyOf(id)?.job;
  }

  /** The `order` that puts a job before, or after, every other. */
  orderAt(end: 'front' | 'back'): number {
    const orders = [...this.copies.values()].map(({ job }) => job.order);
    return end === 'front' ? Math.min(0, ...orders) - 1 : Math.max(0, ...orders) + 1;
  }

  subscribe(listener: () => void): void {
    this.listeners.add(listener);
  }

  /** Either the file is ours and the job is saved, or it rejects and nothing has changed. */
  async add(job: Omit<Job, 'phase'>, source: PickedFile): Promise<void> {
    const copy: SavedCopy = { revision: 0, job: { ...job, phase: { tag: 'accepting' } } };
    this.copies.set(job.path, copy);
    try {
      await this.save(copy);
      await this.files.adopt(source, job.path);
    } catch (error) {
      await this.erase(copy).catch(() => {});
      throw noRoom(error);
    }
    await this.changeQuietly(job.id, { phase: { tag: 'queued' } });
  }

  /** If it cannot be saved it rejects, and the change holds until the app closes. */
  async change(id: string, changes: Partial<Job>): Promise<void> {
    const copy = this.copyOf(id);
    if (!copy) return;
    copy.job = { ...copy.job, ...changes };
    const saved = this.save(copy);
    this.announce();
    await saved.catch((error) => Promise.reject(noRoom(error)));
  }

  /** For what the queue would find out again, so that a full disk never stops an upload. */
  changeQuietly(id: string, changes: Partial<Job>): Promise<void> {
    return this.change(id, changes).catch(() => {});
  }

  /** Saved with the next change. */
  noteReceived(id: string, received: ByteRange[]): void {
    const copy = this.copyOf(id);
    if (!copy) return;
    copy.job = { ...copy.job, received };
    this.announce();
  }

  /** Removes the job and its file. */
  async remove(id: string): Promise<void> {
    const copy = this.copyOf(id);
    if (copy) await this.erase(copy).finally(() => this.announce());
  }

  /** Resolves once every change so far has been written. */
  flush(): Promise<void> {
    return this.inTurn(() => {});
  }

  private copyOf(id: string): SavedCopy | undefined {
    return [...this.copies.values()].find(({ job }) => job.id === id);
  }

  private announce(): void {
    for (const listener of this.listeners) listener();
  }

  private save(copy: SavedCopy): Promise<void> {
    return this.inTurn(async () => {
      if (this.copies.get(copy.job.path) !== copy) return;
      const next = { revision: copy.revision + 1, job: copy.job };
      await this.files.write(copyPath(next.job, next.revision), JSON.stringify(next));
      copy.revision = next.revision;
    });
  }

  /** The newest save goes last, so a crash part-way brings back no older state. */
  private erase(copy: SavedCopy): Promise<void> {
    return this.inTurn(async () => {
      const { job, revision } = copy;
      try {
        await this.files.remove(job.path);
        await this.files.remove(copyPath(job, revision + 1));
        await this.files.remove(copyPath(job, revision));
      } finally {
        this.copies.delete(job.path);
      }
    });
  }
}
