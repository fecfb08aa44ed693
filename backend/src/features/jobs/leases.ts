import { randomUUID } from 'node:crypto';
import type { Database } from '../../storage/database';
import type { MediaTables } from '../../storage/tables/media';

/**
 * How long a killed process keeps its jobs from the others. Leases are read by every process
 * against its own wall clock, so those clocks must agree to within a second or two.
 */
export const LEASE_MS = 8000;

export type JobRow = MediaTables['jobs'];
export type JobKey = Pick<JobRow, 'kind' | 'ownerId' | 'subject'>;

export const keyOf = ({ kind, ownerId, subject }: JobKey): JobKey => ({ kind, ownerId, subject });

/** Takes up to `limit` due jobs. Of processes that reach for the same job, one gets it. */
export async function claimJobs(
  db: Database,
  kind: string,
  now: Date,
  limit: number,
): Promise<JobRow[]> {
  const due = await db
    .selectFrom('jobs')
    .select(['kind', 'ownerId', 'subject', 'runAt', 'leaseUntil'])
    .where('kind', '=', kind)
    .where('runAt', '<=', now.toISOString())
    .where('leaseUntil', '<', Date.now())
    .orderBy('runAt')
    .limit(limit)
    .execute();
  const claimed: JobRow[] = [];
  for (const asSeen of due) {
    const job = await db
      .updateTable('jobs')
      .set((eb) => ({
        leaseId: randomUUID(),
        leaseUntil: Date.now() + LEASE_MS,
        attempts: eb('attempts', '+', 1),
      }))
      .where((eb) => eb.and(asSeen))
      .returningAll()
      .executeTakeFirst();
    if (job) claimed.push(job);
  }
  return claimed;
}

const heldAs = (job: JobRow): Partial<JobRow> => ({ ...keyOf(job), leaseId: job.leaseId });

/** False if another process has taken the job over. */
export async function renewLease(db: Database, job: JobRow): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('jobs')
    .set({ leaseUntil: Date.now() + LEASE_MS })
    .where((eb) => eb.and(heldAs(job)))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function releaseJob(
  db: Database,
  job: JobRow,
  changes: Partial<JobRow>,
): Promise<void> {
  await db
    .updateTable('jobs')
    .set({ ...changes, leaseId: null, leaseUntil: 0 })
    .where((eb) => eb.and(heldAs(job)))
    .execute();
}

/** Ends the job, or sets it to run `again`. One that was asked for meanwhile stays due. */
export async function settleJob(db: Database, job: JobRow, again: Date | void): Promise<void> {
  const unchanged = { ...heldAs(job), requests: job.requests };
  const query = again
    ? db
        .updateTable('jobs')
        .set({ runAt: again.toISOString() })
        .where((eb) => eb.and(unchanged))
    : db.deleteFrom('jobs').where((eb) => eb.and(unchanged));
  await query.execute();
  await releaseJob(db, job, { attempts: 0, lastError: null });
}
