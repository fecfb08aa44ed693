import { CHUNK_UNIT, type ByteRange } from '@barrel/domain/upload/protocol';
import { bytesIn, mergeRanges, missingRanges } from '@barrel/domain/upload/ranges';
import { ApiFailure, isOffline } from '../../api/failure';
import { readRange } from './block-hash';
import { arrivesDamaged } from './fault';
import type { Job } from './job';
import { MAX_LANES, type Pace } from './pace';
import type { QueuePorts } from './ports';
import { hasStatus, type Remote } from './remote';

const MAX_REREADS = 3;
/** A chunk that later ones have passed this many times over, for this long, is on a dead connection. */
const LEFT_BEHIND = { times: 4 * MAX_LANES, ms: 3000 };

interface Flight {
  range: ByteRange;
  startedAt: number;
  overtakenBytes: number;
  control: AbortController;
}

const sizeOf = ({ range: [start, end] }: Flight): number => end - start;

/** Sends what the server lacks of one file, several chunks at once and roughly in file order. */
export class Transfer {
  private readonly flights = new Set<Flight>();
  private failure?: unknown;
  private largestLostBytes = 0;
  private windingDown = false;
  private opened = 0;
  private stopStagger?: () => void;
  private onLanded = (): void => {};

  constructor(
    private readonly ports: QueuePorts,
    private readonly job: Job,
    private readonly remote: Remote,
    private readonly pace: Pace,
    private received: ByteRange[],
    private readonly onAccepted: (received: ByteRange[]) => void,
  ) {}

  /** Resolves true once every byte is acknowledged, and false if it was wound down before that. */
  async run(): Promise<boolean> {
    for (this.fill(); this.flights.size > 0; this.fill()) {
      await new Promise<void>((resolve) => (this.onLanded = resolve));
    }
    this.stopStagger?.();
    if (this.failure) throw this.failure;
    return bytesIn(this.received) === this.job.sizeBytes;
  }

  /** The largest chunk that the link failed under, or 0. */
  get lostBytes(): number {
    return this.largestLostBytes;
  }

  /** Starts no more chunks, and lets those in flight land. */
  windDown(): void {
    this.windingDown = true;
  }

  /** After a passing trouble the chunks in flight may still land; after any other they are cut. */
  fail(error: unknown): void {
    if (!this.failure || isOffline(this.failure)) this.failure = error;
    this.windDown();
    const passing = isOffline(error) || (error instanceof ApiFailure && error.kind === 'busy');
    if (!passing) this.remote.hangUp();
  }

  private fill(): void {
    while (!this.windingDown && this.flights.size < this.pace.lanes) {
      if (this.stopStagger && this.flights.size > 0) return;
      const range = this.nextRange();
      if (!range) return;
      const startedAt = this.ports.clock.now();
      const flight = { range, startedAt, overtakenBytes: 0, control: new AbortController() };
      this.flights.add(flight);
      void this.fly(flight);
      if (++this.opened < this.pace.lanes && this.pace.staggerMs > 0) this.stagger();
    }
  }

  private stagger(): void {
    this.stopStagger?.();
    this.stopStagger = this.ports.clock.after(this.pace.staggerMs, () => {
      this.stopStagger = undefined;
      this.fill();
    });
  }

  private nextRange(): ByteRange | undefined {
    const taken = [...this.received, ...[...this.flights].map(({ range }) => range)];
    const missing = missingRanges([0, this.job.sizeBytes], taken);
    if (!missing[0]) return undefined;
    const [start, end] = missing[0];
    const usual = this.pace.chunkBytes(this.flights.size, this.ports.random());
    return [start, Math.min(start + Math.min(usual, this.fairShare(bytesIn(missing))), end)];
  }

  /** Near the end, the size that has every lane finish together. */
  private fairShare(unsentBytes: number): number {
    const { bytesPerMs, lanes } = this.pace;
    const now = this.ports.clock.now();
    let leftBytes = unsentBytes;
    for (const flight of this.flights) {
      leftBytes += Math.max(sizeOf(flight) - ((now - flight.startedAt) * bytesPerMs) / lanes, 0);
    }
    return Math.ceil(leftBytes / lanes / CHUNK_UNIT) * CHUNK_UNIT;
  }

  private async fly(flight: Flight): Promise<void> {
    try {
      await this.send(flight);
      this.land(flight);
    } catch (error) {
      if (hasStatus(error, 413) && sizeOf(flight) > CHUNK_UNIT) this.pace.tooLarge(sizeOf(flight));
      else if (!flight.control.signal.aborted) {
        const lostBytes = isOffline(error) ? sizeOf(flight) : 0;
        this.largestLostBytes = Math.max(this.largestLostBytes, lostBytes);
        this.fail(error);
      }
    }
    this.flights.delete(flight);
    this.onLanded();
  }

  private async send({ range, control }: Flight): Promise<void> {
    for (let rereads = 0; rereads <= MAX_REREADS; rereads++) {
      const bytes = await readRange(this.ports.files, this.job, ...range);
      try {
        return await this.remote.put(range, bytes, await this.ports.digest(bytes), control.signal);
      } catch (error) {
        if (!hasStatus(error, 422)) throw error;
      }
    }
    throw arrivesDamaged();
  }

  private land(flight: Flight): void {
    const now = this.ports.clock.now();
    this.pace.accepted(sizeOf(flight), now - flight.startedAt, this.flights.size);
    this.received = mergeRanges([...this.received, flight.range]);
    this.onAccepted(this.received);
    for (const other of this.flights) {
      if (other.startedAt >= flight.startedAt) continue;
      other.overtakenBytes += sizeOf(flight);
      const isPassed = other.overtakenBytes > LEFT_BEHIND.times * sizeOf(other);
      if (isPassed && now - other.startedAt > LEFT_BEHIND.ms) other.control.abort();
    }
  }
}
