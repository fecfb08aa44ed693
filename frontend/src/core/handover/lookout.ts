import { uploadPath, uploadProgress } from '@barrel/domain/upload/protocol';
import { ApiFailure } from '../../api/failure';
import type { RiderBase } from '../session/rider';
import type { Lender, Parcel } from '../uploads';

/** No byte for this long, with the server in reach, and the system's tasks count as gone. */
export const QUIET_MS = 6000;

/**
 * After a relaunch the system's tasks cannot be listed, so only the server can tell whether they
 * are at work. They run in turn: while any of them moves, the others are waiting behind it.
 */
export class Lookout {
  /** Bytes have arrived since the last `reset`. */
  sawMovement = false;
  private readonly lastByteAt = new Map<string, string | null>();
  private stillSince?: number;
  private lookedAt = 0;

  constructor(
    private readonly ports: Pick<RiderBase, 'api' | 'clock'>,
    private readonly lender: Lender,
  ) {}

  get quiet(): boolean {
    return this.stillSince !== undefined && this.lookedAt - this.stillSince >= QUIET_MS;
  }

  reset(): void {
    this.lastByteAt.clear();
    this.sawMovement = false;
    this.stillSince = undefined;
  }

  /** Gives the ids of those that need no more bytes. */
  async look(parcels: Parcel[]): Promise<string[]> {
    const ended: string[] = [];
    for (const { id, kind } of parcels) {
      try {
        const progress = await this.ports.api.get(uploadPath(kind, id), uploadProgress);
        this.lender.report(id, progress.received);
        this.note(id, progress.lastByteAt);
        if (progress.status !== 'uploading') ended.push(id);
      } catch (error) {
        const status = error instanceof ApiFailure ? error.status : undefined;
        if (status === 404) this.note(id, null);
        else if (status === 401 || status === 410) ended.push(id);
        else {
          this.stillSince = undefined;
          break;
        }
      }
    }
    return ended;
  }

  private note(id: string, lastByteAt: string | null): void {
    const moved = this.lastByteAt.has(id) && this.lastByteAt.get(id) !== lastByteAt;
    this.lastByteAt.set(id, lastByteAt);
    this.sawMovement ||= moved;
    this.lookedAt = this.ports.clock.now();
    if (moved || this.stillSince === undefined) this.stillSince = this.lookedAt;
  }
}
