import { linkFieldFor } from '@barrel/domain/records/registry';
import { SYNC_LIMITS, type Edit } from '@barrel/domain/sync/protocol';
import type { Entries } from './entries';
import type { Entry } from './entry';

/** UTF-8 takes at most this many bytes for one UTF-16 unit; most text takes one. */
const WIDEST_CHARACTER = 3;

function editOf({ kind, id, server, pending }: Entry, editId: string): Edit {
  const { fields = null, revive } = pending ?? {};
  return { editId, kind, id, baseUpdatedAt: server?.updatedAt ?? null, fields, revive };
}

function bytesOf(edit: Edit): number {
  const json = JSON.stringify(edit);
  return /^[\x20-\x7e]*$/.test(json) ? json.length : json.length * WIDEST_CHARACTER;
}

/**
 * Takes the next edits from the outbox, and notes on the disk that they may reach the server.
 * Deleting a horse, run, arena or rig waits for all other edits, so that the rider's own earlier
 * edits to its records cannot come back as conflicts.
 */
export async function takeBatch(entries: Entries, maxBytes: number): Promise<Edit[]> {
  const batch: Edit[] = [];
  await entries.change(() => {
    const outbox = entries.outbox();
    const first = outbox.filter(({ kind, pending }) => pending?.fields || !linkFieldFor(kind));
    const marked: Entry[] = [];
    let bytes = 0;
    for (const entry of (first.length > 0 ? first : outbox).slice(0, SYNC_LIMITS.editsPerBatch)) {
      const pending = entry.pending!;
      const sent = pending.sent ?? editOf(entry, entries.newId());
      bytes += bytesOf(sent);
      if (bytes > maxBytes && batch.length > 0) break;
      batch.push(sent);
      if (!pending.sent) marked.push({ ...entry, pending: { ...pending, sent } });
    }
    return marked;
  });
  return batch;
}
