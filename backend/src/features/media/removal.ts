import { randomUUID } from 'node:crypto';
import type { MediaServices } from './services';
import { folderJob, isFinished, retainedUntil } from './uploads';

/** A backup that dies keeps files from being removed for this long. */
const HOLD_MS = 600_000;
const RECHECK_HOLD_MS = 5000;

/** The jobs that take bytes out of the store. */
export function defineRemoval({ db, records, store, jobs, uploads, now }: MediaServices): void {
  jobs.define('remove-folder', 2, async ({ subject }) => {
    const holds = db.selectFrom('storeHolds').select('id').where('heldUntil', '>', Date.now());
    if (await holds.executeTakeFirst()) return new Date(now().getTime() + RECHECK_HOLD_MS);
    return store.removeFolder(subject);
  });

  jobs.define('remove-pieces', 2, ({ subject }) => store.removePieces(subject));

  jobs.define('expire', 1, async ({ ownerId, subject }) => {
    if (!(await uploads.inFolder(db, subject))) return undefined;
    return records.transact(ownerId, async (writer) => {
      const upload = await uploads.inFolder(writer.db, subject);
      if (!upload || isFinished(upload)) return undefined;
      const due = retainedUntil(upload.lastByteAt ?? upload.openedAt);
      return due > now() ? due : uploads.discard(writer.db, upload);
    });
  });
}

/** The job is committed with the delete, so her files go even if the server dies next. */
export function eraseAccount({ db, jobs }: MediaServices, ownerId: string): Promise<void> {
  return db.transaction().execute(async (within) => {
    await within.deleteFrom('accounts').where('id', '=', ownerId).execute();
    // A running job is left to end by itself, and to remove whatever it writes meanwhile.
    await within
      .deleteFrom('jobs')
      .where('ownerId', '=', ownerId)
      .where('leaseId', 'is', null)
      .execute();
    await jobs.add(within, folderJob('remove-folder', { ownerId, folder: ownerId }));
  });
}

/** No process removes a file while `work` runs, so every file that the database names stays readable. */
export async function keepingFiles<T>(
  { db, log }: MediaServices,
  work: () => Promise<T>,
): Promise<T> {
  const id = randomUUID();
  const until = (): { heldUntil: number } => ({ heldUntil: Date.now() + HOLD_MS });
  await db
    .insertInto('storeHolds')
    .values({ id, ...until() })
    .execute();
  const heartbeat = setInterval(() => {
    db.updateTable('storeHolds')
      .set(until())
      .where('id', '=', id)
      .execute()
      .catch((err: unknown) => log.error({ err }, 'could not renew the hold on the media store'));
  }, HOLD_MS / 10);
  try {
    return await work();
  } finally {
    clearInterval(heartbeat);
    await db.deleteFrom('storeHolds').where('id', '=', id).execute();
  }
}
