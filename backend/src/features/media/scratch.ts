import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rm, stat, unlink, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { ifPresent } from '../../storage/media/files';
import type { Workspace } from '../../storage/media/store';
import type { Job } from '../jobs/jobs';

/** Longer than any job runs. */
const ABANDONED_MS = 6 * 3600 * 1000;

/** Temporary files, on the data folder's disk since the system's may be memory. */
export class Scratch {
  private readonly root: string;

  constructor(dataDir: string) {
    this.root = path.join(dataDir, 'scratch');
  }

  /** A file with no name, so that not even a crash can leave it behind. */
  async anonymousFile(): Promise<FileHandle> {
    const file = path.join(this.root, randomUUID());
    const handle = await open(file, 'wx+', 0o600);
    await ifPresent(unlink(file));
    return handle;
  }

  /** The folder is named after the job, so a retry clears what a crash left. */
  async withWorkspace<T>(job: Job, work: (workspace: Workspace) => Promise<T>): Promise<T> {
    const dir = path.join(this.root, `${job.kind}-${path.posix.basename(job.subject)}`);
    const clear = (): Promise<void> => rm(dir, { recursive: true, force: true });
    await clear();
    await mkdir(dir, { recursive: true });
    try {
      return await work({ dir, signal: job.signal });
    } finally {
      await clear();
    }
  }

  /** Also removes what was left for a job that another machine then took over. */
  async prepare(): Promise<void> {
    await mkdir(this.root, { recursive: true, mode: 0o700 });
    for (const name of await readdir(this.root)) {
      const entry = path.join(this.root, name);
      const found = await ifPresent(stat(entry));
      if (found && (found.isFile() || Date.now() - found.mtimeMs > ABANDONED_MS)) {
        await rm(entry, { recursive: true, force: true });
      }
    }
  }
}
