import { SYNC_LIMITS, syncReply, type Edit, type SyncReply } from '@barrel/domain/sync/protocol';
import type { MediaPass } from '@barrel/domain/upload/media-url';
import type { Api } from '../../api/client';
import { ApiFailure } from '../../api/failure';
import type { KeyValueStore } from '../ports';
import type { Entries } from './entries';
import { entryKey, type Entry } from './entry';
import { takeBatch } from './outbox';
import { afterAnswer, afterPull, afterRewind, afterRewoundPull } from './reconcile';

const POSITION_KEY = 'sync';

/** Time for a page of changes to come down, and for each edit to go up, on one bar. */
const TIMEOUT_MS = { base: 30_000, perEdit: 200 };

/** How far this phone has synced. It is stored after the entries it covers, never before. */
export interface Position {
  cursor: string | null;
  /** The phone is pulling everything from a restored server, and sends nothing until it has. */
  rewinding?: boolean;
  mediaPass?: MediaPass;
}

/** One round trip with the server: push a batch of the outbox, and take in a page of changes. */
export class Exchange {
  private batchBytes: number = SYNC_LIMITS.batchBytes;

  private constructor(
    private readonly entries: Entries,
    private readonly storage: KeyValueStore,
    private readonly api: Api,
    public position: Position,
  ) {}

  static async open(entries: Entries, storage: KeyValueStore, api: Api): Promise<Exchange> {
    const stored = await storage.get(POSITION_KEY);
    const position = stored ? (JSON.parse(stored) as Position) : { cursor: null };
    return new Exchange(entries, storage, api, position);
  }

  /** Resolves to whether there is more to push or pull. */
  async run(signal: AbortSignal): Promise<boolean> {
    const { entries } = this;
    const { cursor, rewinding } = this.position;
    const edits = rewinding ? [] : await takeBatch(entries, this.batchBytes);
    const timeoutMs = TIMEOUT_MS.base + TIMEOUT_MS.perEdit * edits.length;
    let reply: SyncReply;
    try {
      const request = { path: '/sync', body: { cursor, edits }, timeoutMs, signal };
      reply = await this.api.send({ method: 'POST', ...request }, syncReply);
    } catch (error) {
      if (!(error instanceof ApiFailure && error.status === 413 && edits.length > 1)) throw error;
      this.batchBytes /= 2;
      return true;
    }

    const { mediaPass, more } = reply;
    if (reply.rewound) {
      await entries.change(() => entries.all().map(afterRewind));
      await this.moveTo({ cursor: null, rewinding: true, mediaPass });
      return true;
    }
    await entries.change(() => this.absorb(edits, reply));
    if (rewinding && !more) {
      const missing = (): Entry[] => entries.all().filter((entry) => entry.unconfirmed);
      await entries.change(() => missing().map((entry) => afterRewoundPull(entry, entries)));
    }
    await this.moveTo({ cursor: reply.cursor, rewinding: rewinding && more, mediaPass });
    return more || entries.unsentCount > 0;
  }

  private absorb(edits: Edit[], { results, changes }: SyncReply): Entry[] {
    const { entries } = this;
    const next = new Map<string, Entry>();
    edits.forEach(({ kind, id }, i) => {
      const result = results[i];
      if (result) next.set(entryKey(kind, id), afterAnswer(entries.of(kind, id), result, entries));
    });
    for (const { kind, id, record } of changes) {
      const key = entryKey(kind, id);
      next.set(key, afterPull(next.get(key) ?? entries.of(kind, id), record, entries));
    }
    return [...next.values()];
  }

  private async moveTo(position: Position): Promise<void> {
    const json = JSON.stringify(position);
    if (json === JSON.stringify(this.position)) return;
    await this.storage.write([[POSITION_KEY, json]]);
    this.position = position;
  }
}
