import type { ByteRange, MediaKind } from '@barrel/domain/upload/protocol';
import { createBodyOf, type Job } from './job';
import type { JobStore } from './job-store';
import type { Runner } from './runner';

/** An upload that may be sent on any network. */
export interface Parcel {
  id: string;
  kind: MediaKind;
  path: string;
  sizeBytes: number;
  /** As the server last told it. */
  received: ByteRange[];
  createBody: object;
}

/** Lets the system's uploader take jobs over. The queue sends nothing of a job while it is lent. */
export interface Lender {
  /** In the order of sending, lent ones included. */
  parcels: () => Parcel[];
  lend: (id: string) => void;
  /** The queue asks the server what it has, and carries on. */
  reclaim: (id: string) => void;
  report: (id: string, received: ByteRange[]) => void;
  subscribe: (listener: () => void) => () => void;
}

export function lenderOf(jobs: JobStore, runner: Runner, subscribe: Lender['subscribe']): Lender {
  const mayLend = (job: Job): boolean =>
    job.phase.tag === 'queued' && !job.afresh && (!runner.wifiOnly || job.anyNetwork === true);
  const setLent = (id: string, lent: boolean): void => {
    Object.assign(runner.effortOn(id), { lent, untouched: false });
    runner.review();
  };
  return {
    parcels: () =>
      (runner.signedOut ? [] : jobs.all().filter(mayLend)).map((job) => {
        const { id, kind, path, sizeBytes, received } = job;
        return { id, kind, path, sizeBytes, received, createBody: createBodyOf(job) };
      }),
    lend: (id) => setLent(id, true),
    reclaim: (id) => setLent(id, false),
    report: (id, received) => jobs.noteReceived(id, received),
    subscribe,
  };
}
