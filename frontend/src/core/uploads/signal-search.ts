import { isOffline, noSignal } from '../../api/failure';
import { MAX_LANES } from './pace';
import type { QueuePorts } from './ports';
import { onAbort } from './waiting';

/** The wait between tries, by how long the signal has been gone. Each try may wake the radio. */
const SCHEDULE = [
  { forMs: 10_000, everyMs: 125 },
  { forMs: 15 * 60_000, everyMs: 1000 },
  { forMs: 2 * 3_600_000, everyMs: 15_000 },
];
const SLOWEST_MS = 60_000;
/** While the system says there is no network, its own event is the quick way back. */
const QUICKEST_WITH_NO_NETWORK_MS = 1000;
/** A shorter gap is not worth telling the rider, or ending a background task for. */
const BLIP_MS = 4000;

type Ask<T> = (limits: { withinMs: number; signal: AbortSignal }) => Promise<T>;

/** Knows whether the server can be reached, and looks for it while it cannot. */
export class SignalSearch {
  private lostAt?: number;
  private startOver?: () => void;

  constructor(
    private readonly ports: Pick<QueuePorts, 'clock' | 'network'>,
    private readonly onChange: () => void,
  ) {}

  get isLost(): boolean {
    return this.lostAt !== undefined;
  }

  /** Lost for more than a blip. */
  get isGone(): boolean {
    return this.isLost && (!this.ports.network.current().online || this.lostForMs > BLIP_MS);
  }

  lose(): void {
    this.lostAt ??= this.ports.clock.now();
  }

  /** Something hints that the signal is back: tries at once, as if it had only just gone. */
  prompt(): void {
    if (this.isLost) this.lostAt = this.ports.clock.now();
    this.startOver?.();
  }

  /**
   * Asks until our server answers, well or badly. Tries overlap, each with more patience than the
   * last, so that a slow link gets through; and those still open leave connections for the chunks.
   * Only small requests are risked, since a chunk that is given up may still be sent by the system.
   */
  find<T>(ask: Ask<T>, replyMs: number, signal: AbortSignal): Promise<T> {
    return new Promise((resolve, reject) => {
      const tries = Array<AbortController | undefined>(MAX_LANES).fill(undefined);
      let stopTimer = (): void => {};
      let over = false;
      const end = (found: boolean, settle: () => void): void => {
        if (over) return;
        over = true;
        stopTimer();
        this.startOver = undefined;
        if (found) this.lostAt = undefined;
        settle();
        this.onChange();
      };
      const tick = (): void => {
        const slot = tries.indexOf(undefined);
        if (slot >= 0) {
          const control = (tries[slot] = new AbortController());
          ask({ withinMs: replyMs * (1.5 + slot), signal: control.signal }).then(
            (answer) => end(true, () => resolve(answer)),
            (error) => {
              if (!isOffline(error)) end(true, () => reject(error));
              else if (tries[slot] === control) tries[slot] = undefined;
            },
          );
        }
        stopTimer = this.ports.clock.after(this.waitMs, tick);
        this.onChange();
      };
      this.startOver = () => {
        stopTimer();
        for (const control of tries) control?.abort();
        tries.fill(undefined);
        tick();
      };
      onAbort(signal, () => end(false, () => reject(noSignal())));
      if (!over) tick();
    });
  }

  private get lostForMs(): number {
    return this.ports.clock.now() - (this.lostAt ?? Infinity);
  }

  private get waitMs(): number {
    const waitMs = SCHEDULE.find(({ forMs }) => this.lostForMs < forMs)?.everyMs ?? SLOWEST_MS;
    const { online } = this.ports.network.current();
    return online ? waitMs : Math.max(waitMs, QUICKEST_WITH_NO_NETWORK_MS);
  }
}
