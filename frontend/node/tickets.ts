import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The id of one file's upload. It outlives a run that is cut short, so that the next resumes. */
export interface Ticket {
  id: string;
  resumed: boolean;
  tearUp: () => Promise<void>;
}

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** Takes over the ticket that an ended run left for the same `subject`, or else writes a new one. */
export async function takeTicket(subject: unknown[]): Promise<Ticket> {
  const folder = path.join(tmpdir(), `barrel-uploads-${process.getuid?.() ?? 'user'}`);
  const key = createHash('sha256').update(JSON.stringify(subject)).digest('hex');
  const fileFor = (id: string): string => path.join(folder, `${key}.${id}.${process.pid}`);
  const ticket = (id: string, resumed: boolean): Ticket => ({
    id,
    resumed,
    tearUp: () => rm(fileFor(id), { force: true }),
  });
  await mkdir(folder, { recursive: true, mode: 0o700 });
  for (const name of await readdir(folder)) {
    const [owner, id = '', pid] = name.split('.');
    if (owner !== key || isRunning(Number(pid))) continue;
    // Of several runs that try this at once, only one can rename it.
    const taken = rename(path.join(folder, name), fileFor(id)).then(() => true);
    if (await taken.catch(() => false)) return ticket(id, true);
  }
  const id = randomUUID();
  await writeFile(fileFor(id), '');
  return ticket(id, false);
}
