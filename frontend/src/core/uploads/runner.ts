import { bytesIn } from '@barrel/domain/upload/ranges';
import { ApiFailure, isOffline } from '../../api/failure';
import { backoffMs } from '../backoff';
import { Attempt, type Known, type Outcome } from './attempt';
import type { Hashes } from './block-hash';
import { arrivesDamaged, asFault } from './fault';
import type { Job, Phase } from './job';
import type { JobStore } from './job-store';
import { Pace } from './pace';
import type { QueuePorts } from './ports';
import { hasStatus } from './remote';
import { SignalSearch } from './signal-search';
import type { UploadState } from './upload';

export const MAX_SERVER_ERRORS = 8;
const MAX_MISMATCHES = 3;
/** Tries that may end with nothing sent before the queue slows down. */
const FREE_MISSES = 3;

/** How a job has fared since the app opened. */
interface Effort extends Known {
  lent: boolean;
  serverErrors: number;
  mismatches: number;
  /** Tries in a row that found the server and then lost it, with nothing accepted. */
  misses: number;
  /** Set while it waits out a failure. */
  stopResting?: () => void;
  attempt?: Attempt;
}

/** Decides which job is sent and when, and what each way of ending means for it. */
export class Runner {
  wifiOnly = false;
  signedOut = false;
  private running = false;
  private pace = new Pace();
  private readonly search: SignalSearch;
  private readonly efforts = new Map<string, Effort>();
  private readonly ending = new Set<Promise<void>>();

  constructor(
    private readonly ports: QueuePorts,
    private readonly jobs: JobStore,
    private readonly hashes: Hashes,
    private readonly onChange: () => void,
  ) {
    this.search = new SignalSearch(ports, onChange);
  }

  start(): void {
    this.running = true;
    this.review();
  }

  async stop(): Promise<void> {
    this.running = false;
    for (const effort of this.efforts.values()) effort.stopResting?.();
    this.review();
    await Promise.all(this.ending);
  }

  /** Whatever stood in the way may be gone. */
  prompt(): void {
    this.signedOut = false;
    this.search.prompt();
    this.review();
  }

  /** What was measured on the last network says nothing of this one. */
  changeLink(): void {
    this.pace = new Pace();
    for (const { attempt } of this.efforts.values()) attempt?.abandon();
  }

  effortOn(id: string): Effort {
    const effort = this.efforts.get(id) ?? {
      ...{ created: false, untouched: false, lent: false },
      ...{ serverErrors: 0, mismatches: 0, misses: 0 },
    };
    this.efforts.set(id, effort);
    return effort;
  }

  /** Gives a job its full number of tries again. */
  forgive(id: string): void {
    const effort = this.effortOn(id);
    effort.stopResting?.();
    Object.assign(effort, { serverErrors: 0, mismatches: 0, misses: 0 });
  }

  stateOf(job: Job): UploadState {
    const { phase } = job;
    if (phase.tag !== 'queued' && phase.tag !== 'accepting') return phase;
    const { lent, stopResting, attempt } = this.effortOn(job.id);
    if (this.signedOut) return { tag: 'waiting', on: 'signIn' };
    if (lent) return { tag: 'handedOver' };
    if (this.lacksWifi(job)) return { tag: 'waiting', on: 'wifi' };
    if (this.search.isGone) return { tag: 'waiting', on: 'signal' };
    if (stopResting) return { tag: 'waiting', on: 'server' };
    if (!attempt) return { tag: 'waiting', on: 'turn' };
    if (attempt.stage === 'finishing') return { tag: 'finishing' };
    const leftMs = (job.sizeBytes - bytesIn(job.received)) / this.pace.bytesPerMs;
    return {
      tag: 'sending',
      secondsLeft: Number.isFinite(leftMs) ? Math.ceil(leftMs / 1000) : null,
    };
  }

  /** Brings the attempts in line with the jobs. It is safe to call at any time, and often. */
  review(): void {
    const sendable = this.jobs.all().filter((job) => this.maySend(job));
    const next = sendable.find(({ id }) => this.effortOn(id).attempt?.stage !== 'finishing');
    const ids = new Set(sendable.map(({ id }) => id));
    let isLinkTaken = false;
    for (const [id, { attempt }] of this.efforts) {
      if (!attempt) continue;
      isLinkTaken ||= attempt.stage !== 'finishing';
      if (!ids.has(id)) attempt.abandon();
      else if (id !== next?.id && attempt.stage !== 'finishing') attempt.giveWay();
    }
    if (next && !isLinkTaken) this.begin(next);
    this.onChange();
  }

  private lacksWifi(job: Job): boolean {
    return this.wifiOnly && !job.anyNetwork && this.ports.network.current().metered;
  }

  private maySend(job: Job): boolean {
    if (!this.running || this.signedOut || job.phase.tag !== 'queued') return false;
    const { lent, stopResting } = this.effortOn(job.id);
    return !lent && !stopResting && !this.lacksWifi(job);
  }

  private begin(job: Job): void {
    const { ports, jobs, hashes, pace, search } = this;
    const effort = this.effortOn(job.id);
    const context = { ports, jobs, hashes, pace, search, onFinishing: () => this.review() };
    const attempt = (effort.attempt = new Attempt(context, job, effort));
    const conclude = (act: () => Phase | undefined): void => {
      if (attempt.madeProgress) Object.assign(effort, { serverErrors: 0, misses: 0 });
      const phase = attempt.abandoned ? undefined : act();
      effort.attempt = undefined;
      this.ending.delete(ended);
      if (phase) void jobs.changeQuietly(job.id, { phase });
      else if (attempt.madeProgress) void jobs.changeQuietly(job.id, {});
      this.review();
    };
    const ended: Promise<void> = attempt.run().then(
      (outcome) => conclude(() => this.afterOutcome(effort, outcome)),
      (error) => conclude(() => this.afterError(effort, error)),
    );
    this.ending.add(ended);
  }

  private afterOutcome(effort: Effort, outcome: Outcome): Phase | undefined {
    if (outcome === 'ready') return { tag: 'ready' };
    if (outcome === 'mismatch' && ++effort.mismatches >= MAX_MISMATCHES) {
      return failed(arrivesDamaged());
    }
    if (outcome !== 'incomplete') return undefined;
    return this.afterError(effort, new ApiFailure('busy', 'The server lost part of the file'));
  }

  private afterError(effort: Effort, error: unknown): Phase | undefined {
    const { random } = this.ports;
    if (isOffline(error)) {
      this.search.lose();
      const excess = ++effort.misses - FREE_MISSES;
      if (excess > 0) this.rest(effort, backoffMs(excess, random));
      return undefined;
    }
    if (hasStatus(error, 410)) return { tag: 'deleted' };
    if (!(error instanceof ApiFailure) || error.kind === 'refused') return failed(error);
    if (error.kind === 'unauthorized') {
      this.signedOut = true;
      return undefined;
    }
    const { retryAfterMs } = error;
    // `Retry-After` speaks for the server as a whole.
    for (const { id } of retryAfterMs ? this.jobs.all() : []) {
      const other = this.effortOn(id);
      if (!other.attempt) this.rest(other, backoffMs(1, random, retryAfterMs));
    }
    if (++effort.serverErrors >= MAX_SERVER_ERRORS) return failed(error);
    this.rest(effort, backoffMs(effort.serverErrors, random, retryAfterMs));
    return undefined;
  }

  private rest(effort: Effort, ms: number): void {
    effort.stopResting?.();
    const cancel = this.ports.clock.after(ms, () => {
      effort.stopResting = undefined;
      this.review();
    });
    effort.stopResting = () => {
      cancel();
      effort.stopResting = undefined;
    };
  }
}

function failed(error: unknown): Phase {
  const { reason, message } = asFault(error);
  return { tag: 'failed', reason, message };
}
