import { EventEmitter, once } from 'node:events';
import type { Context } from '../../context';
import { asRefusal } from '../../http/errors';
import { engineOf, type Database } from '../../storage/database';
import {
  LEASE_MS,
  claimJobs,
  keyOf,
  releaseJob,
  renewLease,
  settleJob,
  type JobKey,
  type JobRow,
} from './leases';

const POLL_MS = 500;
const LONGEST_RETRY_MS = 300_000;

export interface Job extends JobKey {
  /** 1 the first time. A crash counts. */
  attempts: number;
  /** Fires at shutdown, and if another process has taken the job over. */
  signal: AbortSignal;
}

/** Must be safe to repeat. Gives a time to run again, or throws to be retried after a pause. */
export type JobHandler = (job: Job) => Promise<Date | void>;

interface Lane {
  handler: JobHandler;
  concurrency: number;
  running: Set<Promise<void>>;
}

/** Durable work, shared through the database by every server process. */
export class Jobs {
  private readonly lanes = new Map<string, Lane>();
  private readonly events = new EventEmitter().setMaxListeners(0);
  private polling?: Promise<void>;
  private woken = false;
  private stopped = false;

  constructor(private readonly context: Context) {}

  define(kind: string, concurrency: number, handler: JobHandler): void {
    this.lanes.set(kind, { handler, concurrency, running: new Set() });
  }

  /** Pass the transaction that makes the job necessary. Asked for twice, it keeps the earlier time. */
  async add(db: Database, key: JobKey, at?: Date): Promise<void> {
    const runAt = (at ?? this.context.now()).toISOString();
    await db
      .insertInto('jobs')
      .values({ ...keyOf(key), runAt, requests: 1, attempts: 0, leaseUntil: 0 })
      .onConflict((conflict) =>
        conflict.columns(['ownerId', 'kind', 'subject']).doUpdateSet((eb) => ({
          requests: eb('jobs.requests', '+', 1),
          runAt: eb
            .case()
            .when('jobs.runAt', '>', runAt)
            .then(runAt)
            .else(eb.ref('jobs.runAt'))
            .end(),
        })),
      )
      .execute();
    if (!at) this.wake();
  }

  async cancel(db: Database, key: JobKey): Promise<void> {
    await db
      .deleteFrom('jobs')
      .where((eb) => eb.and(keyOf(key)))
      .execute();
  }

  /**
   * Tries a failing job again at once, and waits for whichever process runs it. Gives `done`,
   * `busy` if it outlasts the wait, or the code of the error that it met.
   */
  async outcome(key: JobKey, waitMs: number): Promise<string> {
    const { db, now } = this.context;
    await db
      .updateTable('jobs')
      .set({ runAt: now().toISOString(), lastError: null })
      .where((eb) => eb.and(keyOf(key)))
      .where('lastError', 'is not', null)
      .execute();
    this.wake();
    const job = db
      .selectFrom('jobs')
      .select('lastError')
      .where((eb) => eb.and(keyOf(key)));
    const deadline = Date.now() + waitMs;
    while (Date.now() < deadline && !this.stopped) {
      const ended = this.next('ended', POLL_MS / 2);
      const row = await job.executeTakeFirst();
      if (!row || row.lastError) return row?.lastError ?? 'done';
      await ended;
    }
    return 'busy';
  }

  async start(): Promise<void> {
    const { db, settings } = this.context;
    // SQLite serves one process, so any lease in it was left by a crash.
    if (engineOf(settings) === 'sqlite') {
      await db.updateTable('jobs').set({ leaseUntil: 0 }).where('leaseUntil', '>', 0).execute();
    }
    this.polling = this.poll();
  }

  /** Interrupts running jobs and hands them back. */
  async stop(): Promise<void> {
    this.stopped = true;
    this.events.emit('stop');
    this.wake();
    await this.polling;
    await Promise.all([...this.lanes.values()].flatMap((lane) => [...lane.running]));
  }

  private wake(): void {
    this.woken = true;
    this.events.emit('wake');
  }

  /** Resolves at the event or after the time, whichever is first. */
  private async next(event: 'wake' | 'ended', withinMs: number): Promise<void> {
    const late = new AbortController();
    const timer = setTimeout(() => late.abort(), withinMs);
    await once(this.events, event, { signal: late.signal }).catch(() => {});
    clearTimeout(timer);
  }

  private async poll(): Promise<void> {
    while (!this.stopped) {
      this.woken = false;
      for (const [kind, lane] of this.lanes) {
        await this.fill(kind, lane).catch((error) => this.report(kind, error));
      }
      if (!this.woken) await this.next('wake', POLL_MS);
    }
  }

  private async fill(kind: string, { handler, concurrency, running }: Lane): Promise<void> {
    if (running.size >= concurrency) return;
    const { db, now } = this.context;
    for (const job of await claimJobs(db, kind, now(), concurrency - running.size)) {
      const run = this.run(job, handler)
        .catch((error) => this.report(kind, error))
        .finally(() => {
          running.delete(run);
          this.events.emit('ended');
          this.wake();
        });
      running.add(run);
    }
  }

  private async run(job: JobRow, handler: JobHandler): Promise<void> {
    const { db, now } = this.context;
    const interrupt = new AbortController();
    const abort = (): void => interrupt.abort();
    const heartbeat = setInterval(() => {
      renewLease(db, job).then(
        (held) => held || abort(),
        (error) => this.report(job.kind, error),
      );
    }, LEASE_MS / 4);
    this.events.on('stop', abort);
    if (this.stopped) abort();
    try {
      interrupt.signal.throwIfAborted();
      const again = await handler({ ...job, signal: interrupt.signal });
      await settleJob(db, job, again);
    } catch (error) {
      if (interrupt.signal.aborted) {
        return await releaseJob(db, job, { attempts: job.attempts - 1 });
      }
      this.report(job.kind, error);
      const pauseMs = Math.min(500 * 2 ** job.attempts, LONGEST_RETRY_MS);
      const runAt = new Date(now().getTime() + pauseMs).toISOString();
      await releaseJob(db, job, { runAt, lastError: asRefusal(error)?.code ?? 'internal' });
    } finally {
      clearInterval(heartbeat);
      this.events.off('stop', abort);
    }
  }

  private report(job: string, err: unknown): void {
    this.context.log.error({ err, job }, 'job failed');
  }
}
