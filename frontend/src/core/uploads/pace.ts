import { CHUNK_UNIT } from '@barrel/domain/upload/protocol';

/** Browsers allow six connections to a host and phones about five. One is left for the rest. */
export const MAX_LANES = 5;
const FEW_LANES = 3;
/** Below the protocol's limit, to bound memory and the time that one read holds the thread. */
const LARGEST_CHUNK = 32 * CHUNK_UNIT;
/** Proxies let this much through. */
const SAFE_CHUNK = 8 * CHUNK_UNIT;

/** A lane idles for a round trip between chunks, so a chunk should last many of them. */
const SHORTEST = { roundTrips: 6, ms: 250 };
/** It also idles while the server stores the chunk, which no round trip shows: hence `atLeastMs`. */
const LONGEST = { roundTrips: 24, atLeastMs: 1200, ms: 3300 };

/** A drop wastes half of every chunk in flight, so each is this part of what passes between drops. */
const STAKE = 1 / 150;
/** What is hoped to pass between drops on a link that has shown none. */
const HOPED_RUN_BYTES = 56e6;

const ASSUMED_ROUND_TRIP_MS = 600;

/** A speed in which each sample counts for more than the one before. */
class Meter {
  samples = 0;
  private bytes = 0;
  private ms = 0;

  constructor(private readonly memory: number) {}

  add(bytes: number, ms: number): void {
    this.bytes = this.bytes * this.memory + bytes;
    this.ms = this.ms * this.memory + ms;
    this.samples++;
  }

  get bytesPerMs(): number {
    return this.samples && this.bytes / Math.max(this.ms, 0.01);
  }
}

/** What has been measured of one link, and how to send on it. Only the server's answers count. */
export class Pace {
  private shortestTripMs?: number;
  private speed = new Meter(0.8);
  private readonly speedOnMany = new Meter(0.95);
  private readonly speedOnFew = new Meter(0.95);
  private chunkMs = 0;
  private runBytes = 0;
  private usualRunBytes?: number;
  /** Drops in a row with no chunk accepted between them. */
  private barrenDrops = 0;
  /** Recent verdicts of silence. Each doubles the patience, in case the link was only slow. */
  private alarms = 0;
  private proxyCap = LARGEST_CHUNK;
  private suspectedCap = LARGEST_CHUNK;

  answered(ms: number): void {
    this.shortestTripMs = Math.min(this.shortestTripMs ?? Infinity, ms);
  }

  /** A chunk took `ms` from start to answer, as one of `lanes` in flight. */
  accepted(bytes: number, ms: number, lanes: number): void {
    if (lanes === MAX_LANES) this.speedOnMany.add(bytes, ms / lanes);
    else if (lanes === FEW_LANES && lanes === this.lanes) this.speedOnFew.add(bytes, ms / lanes);
    this.speed.add(bytes, ms / lanes);
    this.answered(ms);
    this.chunkMs += (ms - this.chunkMs) * (this.chunkMs ? 0.3 : 1);
    this.runBytes += bytes;
    this.barrenDrops = 0;
    this.alarms = Math.max(this.alarms - 0.15, 0);
    this.suspectedCap = Math.min(this.suspectedCap * 1.01, LARGEST_CHUNK);
  }

  /** The link failed under chunks of up to `largestBytes`. */
  dropped(largestBytes: number): void {
    // A proxy may cut a body that is too large before its 413 can be read.
    if (largestBytes > SAFE_CHUNK) this.suspectedCap = Math.max(largestBytes / 2, SAFE_CHUNK);
    if (this.runBytes === 0) {
      this.barrenDrops++;
      this.speed = new Meter(0.8);
      return;
    }
    this.usualRunBytes = ((this.usualRunBytes ?? this.runBytes) + this.runBytes) / 2;
    this.runBytes = 0;
  }

  fellSilent(): void {
    this.alarms = Math.min(this.alarms + 1, 4);
  }

  /** Something on the way answered 413 to a chunk of this size. */
  tooLarge(bytes: number): void {
    const half = Math.floor(bytes / 2 / CHUNK_UNIT) * CHUNK_UNIT;
    this.proxyCap = Math.min(this.proxyCap, Math.max(half, CHUNK_UNIT));
  }

  /** 0 until a chunk has been accepted. */
  get bytesPerMs(): number {
    return this.speed.bytesPerMs;
  }

  /** Where even the smallest chunks put too much at stake, fewer are sent at once. */
  get lanes(): number {
    if (this.barrenDrops > 1) return Math.max(FEW_LANES + 2 - this.barrenDrops, 1);
    const fewAreEnough = this.bytesPerMs * this.shortestChunkMs < (FEW_LANES + 0.5) * CHUNK_UNIT;
    const fewAreSlower =
      this.speedOnFew.samples >= 6 &&
      this.speedOnFew.bytesPerMs < 0.72 * this.speedOnMany.bytesPerMs;
    return this.stakeBytes < CHUNK_UNIT && fewAreEnough && !fewAreSlower ? FEW_LANES : MAX_LANES;
  }

  /** Few lanes of equal chunks would all idle at the same moment, unless they start apart. */
  get staggerMs(): number {
    return this.lanes < MAX_LANES ? (this.shortestTripMs ?? 0) : 0;
  }

  /**
   * The size of the next chunk, while `inFlight` others are out. `chance`, from 0 to 1, rounds it
   * up or down, which keeps the lanes out of step.
   */
  chunkBytes(inFlight: number, chance: number): number {
    const laneSpeed = this.bytesPerMs / this.lanes;
    if (!laneSpeed) {
      return Math.min((this.barrenDrops > 1 ? 1 : 1 + (inFlight % 3)) * CHUNK_UNIT, this.proxyCap);
    }
    const { roundTrips, atLeastMs, ms } = LONGEST;
    const longestMs = Math.min(Math.max(roundTrips * this.roundTripMs, atLeastMs), ms);
    const wanted = Math.max(
      laneSpeed * this.shortestChunkMs,
      Math.min(laneSpeed * longestMs, this.stakeBytes),
    );
    const units = Math.floor(Math.min(wanted, this.suspectedCap) / CHUNK_UNIT + chance);
    return Math.min(Math.max(units, 1) * CHUNK_UNIT, this.proxyCap);
  }

  /** How long without an answer before it is worth asking the server. */
  get quietMs(): number {
    return this.chunkMs ? Math.max((2 * this.chunkMs) / this.lanes, 400) : 1000;
  }

  /** How long a small request may take, on a connection that has yet to be opened. */
  get replyMs(): number {
    return Math.max(6 * this.roundTripMs, 1000) * 2 ** this.alarms;
  }

  /** How long the server may see no byte. A proxy may hold a chunk back until it has all of it. */
  get stallMs(): number {
    return Math.max(1.5 * this.chunkMs, 6 * this.roundTripMs, 2000) * 2 ** this.alarms;
  }

  private get roundTripMs(): number {
    return this.shortestTripMs ?? ASSUMED_ROUND_TRIP_MS;
  }

  private get shortestChunkMs(): number {
    return Math.max(SHORTEST.roundTrips * this.roundTripMs, SHORTEST.ms);
  }

  private get stakeBytes(): number {
    return Math.max(this.runBytes, this.usualRunBytes ?? HOPED_RUN_BYTES) * STAKE;
  }
}
