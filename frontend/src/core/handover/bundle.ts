import { CHUNK_UNIT, MAX_CHUNK_BYTES, type ByteRange } from '@barrel/domain/upload/protocol';
import { bytesIn, missingRanges } from '@barrel/domain/upload/ranges';
import type { Parcel, QueuePorts } from '../uploads';
import type { Courier } from './ports';

/** iOS copes with a few hundred tasks. Each later video in line gets a smaller share. */
const TASKS = 256;
/** Chunk files leave room for another recording. */
export const SPARE_DISK_BYTES = 200 * 1024 * 1024;

/** A cut chunk counts for nothing, so the smallest that the share of tasks allows is the best. */
export function pieceBytes(missingBytes: number, placeInLine: number): number {
  const units = Math.ceil((missingBytes * placeInLine) / TASKS / CHUNK_UNIT);
  return Math.min(Math.max(units, 1) * CHUNK_UNIT, MAX_CHUNK_BYTES);
}

export interface Piece {
  path: string;
  digest: Uint8Array;
}

export interface BundlePorts extends Pick<QueuePorts, 'files' | 'digest'> {
  courier: Courier;
}

/** One upload cut into a file for each chunk, since a background task sends one whole file. */
export class Bundle {
  /** The last piece could not be cut, most likely for want of room. */
  short = false;
  private readonly pieces = new Map<number, Piece>();
  private readonly step: number;

  constructor(
    private readonly ports: BundlePorts,
    readonly folder: string,
    private readonly parcel: Parcel,
    placeInLine: number,
  ) {
    this.step = pieceBytes(parcel.sizeBytes - bytesIn(parcel.received), placeInLine);
  }

  /** The chunks that hold any byte outside `received`. */
  wanted(received: ByteRange[]): ByteRange[] {
    const { sizeBytes } = this.parcel;
    const starts = new Set<number>();
    for (const [from, to] of missingRanges([0, sizeBytes], received)) {
      for (let start = from - (from % this.step); start < to; start += this.step) starts.add(start);
    }
    return [...starts].map((start) => [start, Math.min(start + this.step, sizeBytes)]);
  }

  nextUncut(received: ByteRange[]): ByteRange | undefined {
    return this.short ? undefined : this.wanted(received).find(([at]) => !this.pieces.has(at));
  }

  /** Cuts it if need be. Undefined if that cannot be done. */
  async piece(range: ByteRange): Promise<Piece | undefined> {
    if (!this.pieces.has(range[0]) && !this.short) await this.cut(range);
    return this.pieces.get(range[0]);
  }

  /** Frees the pieces that have arrived, which may make room for more. */
  async prune(received: ByteRange[]): Promise<void> {
    const wanted = new Set(this.wanted(received).map(([start]) => start));
    for (const [start, { path }] of this.pieces) {
      if (wanted.has(start)) continue;
      this.pieces.delete(start);
      await this.ports.files.remove(path);
    }
    this.short = false;
  }

  private async cut([start, end]: ByteRange): Promise<void> {
    const { files, digest, courier } = this.ports;
    const path = `${this.folder}/${start}`;
    this.short = courier.freeBytes() < SPARE_DISK_BYTES + end - start;
    if (this.short) return;
    try {
      const bytes = await files.read(this.parcel.path, start, end);
      await files.write(path, bytes);
      this.pieces.set(start, { path, digest: await digest(bytes) });
    } catch {
      // The queue meets the same fault when it sends this range, and puts it into words.
      this.short = true;
    }
  }
}
