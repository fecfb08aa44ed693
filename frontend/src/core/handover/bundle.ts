import { CHUNK_UNIT, MAX_CHUNK_BYTES, type ByteRange } from '@barrel/domain/upload/protocol';
import type { Parcel } from './ports';

/** iOS copes with a few hundred tasks. Each later video in line gets a smaller share. */
const TASKS = 256;
/** Chunk files never take the room that the next recording needs. */
const SPARE_DISK_BYTES = 600 * 1024 * 1024;

/** A cut chunk counts for nothing, so the smallest that the share of tasks allows is the best. */
export function pieceBytes(missingBytes: number, placeInLine: number): number {
  const units = Math.ceil((missingBytes * placeInLine) / TASKS / CHUNK_UNIT);
  return Math.min(Math.max(units, 1) * CHUNK_UNIT, MAX_CHUNK_BYTES);
}

export interface Piece {
  range: ByteRange;
  path: string;
  digest: Uint8Array;
}

export interface BundlePorts {
  files: DeviceFiles;
  digest: Digest;
}

/** One upload cut into a file for each chunk, since a background task sends one whole file. */
export class Bundle {
  private readonly pieces = new Map<number, Piece>();
  private readonly step: number;
  /** The disk had no room for the last piece. */
  short = false;

  constructor(
    private readonly ports: BundlePorts,
    readonly folder: string,
    private readonly parcel: Parcel,
    placeInLine: number,
  ) {
    this.step = pieceBytes(parcel.sizeBytes - totalBytes(parcel.received), placeInLine);
  }

  /** The chunks that hold any byte outside `received`, which is merged. */
  wanted(received: ByteRange[]): ByteRange[] {
    const { sizeBytes } = this.parcel;
    const ranges: ByteRange[] = [];
    for (let start = 0; start < sizeBytes; start += this.step) {
      const end = Math.min(start + this.step, sizeBytes);
      if (!received.some(([from, to]) => from <= start && end <= to)) ranges.push([start, end]);
    }
    return ranges;
  }

  has([start]: ByteRange): boolean {
    return this.pieces.has(start);
  }

  /** Cuts the piece if need be. Undefined if it cannot be read, or the disk has no room. */
  async piece(range: ByteRange): Promise<Piece | undefined> {
    if (!this.has(range) && !this.short) await this.cut(range).catch(() => (this.short = true));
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
    const { files, digest } = this.ports;
    if ((await files.freeBytes()) < SPARE_DISK_BYTES + end - start) throw new Error('No room');
    const bytes = await files.read(this.parcel.path, start, end);
    const path = `${this.folder}/${start}`;
    await files.write(path, bytes);
    this.pieces.set(start, { range: [start, end], path, digest: await digest(bytes) });
  }
}
