import { mediaPath, type MediaPass, type MediaVariant } from '@barrel/domain/upload/media-url';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiFailure } from '../../api/failure';
import { backoffMs } from '../backoff';
import type { Clock, NetworkMonitor } from '../ports';
import type { Entries } from './entries';
import type { Exchange } from './exchange';

/** Lets the edits of one tap travel together. */
const AFTER_EDIT_MS = 100;
/** How soon another device's changes show while the app is open. */
const POLL_MS = 30_000;

export interface SyncStatus {
  syncing: boolean;
  /** Why the last round failed. `isOffline` tells no signal from the rest. */
  problem?: Error;
  /** False until this device has pulled once: an empty list may then only be waiting. */
  hasPulled: boolean;
  mediaPass?: MediaPass;
}

export interface SyncPorts {
  serverUrl: string;
  clock: Clock;
  network: NetworkMonitor;
  random: () => number;
}

/** Decides when to talk to the server: at launch, after an edit, on reconnect, and after a failure. */
export class Sync {
  readonly status: StoreApi<SyncStatus>;
  private round?: Promise<void>;
  private nextRound?: Promise<void>;
  private request = new AbortController();
  private cancelTimer = (): void => {};
  private stopListening: (() => void)[] = [];
  private failures = 0;
  private closed = false;

  constructor(
    private readonly entries: Entries,
    private readonly exchange: Exchange,
    private readonly ports: SyncPorts,
  ) {
    this.status = createStore(() => ({ syncing: false, ...this.progress() }));
  }

  /** From here on it syncs by itself. */
  start(): void {
    this.stopListening = [
      this.entries.subscribe(() => {
        const backingOff = this.failures > 0 && this.problemKind() === 'busy';
        if (!this.round && !backingOff && this.entries.unsentCount > 0) this.runIn(AFTER_EDIT_MS);
      }),
      this.ports.network.subscribe(({ online }) => {
        // A request made on the old link may never be answered.
        this.request.abort();
        if (online || !this.round) void this.now();
      }),
    ];
    void this.now();
  }

  /** Runs a round that starts after this call. One runs at a time. Never rejects: see `status`. */
  now(): Promise<void> {
    if (this.closed) return Promise.resolve();
    if (!this.round) return (this.round = this.run());
    return (this.nextRound ??= this.round.then(() => {
      this.nextRound = undefined;
      return this.now();
    }));
  }

  /** For a request that needs the server to have the rider's records. Rejects if it does not. */
  async flush(): Promise<void> {
    await this.now();
    const { problem } = this.status.getState();
    if (problem) throw problem;
  }

  /** Signed on the phone, so it needs no signal. Undefined before the first sync. */
  mediaUrl(id: string, variant: MediaVariant): string | undefined {
    const { mediaPass } = this.exchange.position;
    return mediaPass && this.ports.serverUrl + mediaPath(mediaPass, id, variant);
  }

  async close(): Promise<void> {
    this.closed = true;
    for (const stop of this.stopListening) stop();
    this.cancelTimer();
    this.request.abort();
    await this.round;
  }

  private progress(): Pick<SyncStatus, 'hasPulled' | 'mediaPass'> {
    const { cursor, mediaPass } = this.exchange.position;
    return { hasPulled: cursor !== null, mediaPass };
  }

  private problemKind(): string | undefined {
    const { problem } = this.status.getState();
    return problem instanceof ApiFailure ? problem.kind : undefined;
  }

  private runIn(ms: number): void {
    this.cancelTimer();
    const started = this.stopListening.length > 0 && !this.closed;
    if (started) this.cancelTimer = this.ports.clock.after(ms, () => void this.now());
  }

  private async run(): Promise<void> {
    this.cancelTimer();
    this.request = new AbortController();
    this.status.setState({ syncing: true });
    let problem: Error | undefined;
    try {
      while ((await this.exchange.run(this.request.signal)) && !this.closed);
    } catch (error) {
      problem = error as Error;
    }
    this.round = undefined;
    this.failures = problem ? this.failures + 1 : 0;
    const retryAfterMs = problem instanceof ApiFailure ? problem.retryAfterMs : undefined;
    if (problem) this.runIn(backoffMs(this.failures, this.ports.random, retryAfterMs));
    else this.runIn(this.entries.unsentCount > 0 ? AFTER_EDIT_MS : POLL_MS);
    this.status.setState({ syncing: false, problem, ...this.progress() });
  }
}
