import type { KindName } from '@barrel/domain/records/registry';
import {
  SYNC_LIMITS,
  syncReply,
  syncRequest,
  type Change,
  type Edit,
  type EditResult,
} from '@barrel/domain/sync/protocol';
import type { MediaPass } from '@barrel/domain/upload/media-url';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { asRefusal } from '../../http/errors';
import type { Database } from '../../storage/database';
import { applyEdit } from './apply-edit';
import { decodeRecord } from './rows';
import type { RecordWriter } from './writer';

/** A batch is one transaction, and so one disk sync. A refused edit is undone alone. */
async function applyOrRefuse(writer: RecordWriter, edit: Edit): Promise<EditResult> {
  await sql`savepoint edit`.execute(writer.db);
  let result: EditResult;
  try {
    result = await applyEdit(writer, edit);
  } catch (error) {
    const refusal = asRefusal(error);
    if (!refusal || refusal.code === 'no_space') throw error;
    await sql`rollback to savepoint edit`.execute(writer.db);
    const record = (await writer.row(edit.kind, edit.id))?.record ?? null;
    const { code, message } = refusal;
    result = { outcome: 'refused', record, refusal: { code, message } };
  }
  await sql`release savepoint edit`.execute(writer.db);
  return result;
}

async function changesSince(
  db: Database,
  ownerId: string,
  since: number,
): Promise<{ changes: Change[]; seq: number; more: boolean }> {
  const rows = await db
    .selectFrom('records')
    .select(['kind', 'id', 'data', 'seq'])
    .where('ownerId', '=', ownerId)
    .where('seq', '>', since)
    .orderBy('seq')
    .limit(SYNC_LIMITS.changesPerPage + 1)
    .$narrowType<{ kind: KindName }>()
    .execute();
  const page = rows.slice(0, SYNC_LIMITS.changesPerPage);
  return {
    changes: page.map(({ kind, id, data }) => ({ kind, id, record: decodeRecord(data) })),
    seq: page.at(-1)?.seq ?? since,
    more: rows.length > page.length,
  };
}

export function syncRoute(
  app: App,
  { db, records }: Context,
  passFor: (ownerId: string) => MediaPass,
): void {
  const schema = {
    summary: "Push a phone's edits, and pull what changed since its cursor",
    tags: ['sync'],
    body: syncRequest,
    response: { 200: syncReply },
  };
  app.post('/sync', { schema }, async ({ riderId, body: { cursor, edits } }) => {
    const account = await db
      .selectFrom('accounts')
      .select(['syncEpoch', 'seq'])
      .where('id', '=', riderId)
      .executeTakeFirstOrThrow();
    const [epoch, since] = cursor?.split(':') ?? [account.syncEpoch, '0'];
    const rewound = epoch !== account.syncEpoch || !(Number(since) <= account.seq);

    const results: EditResult[] = [];
    if (edits.length > 0 && !rewound) {
      await records.transact(riderId, async (writer) => {
        for (const edit of edits) results.push(await applyOrRefuse(writer, edit));
      });
    }
    const { changes, seq, more } = await changesSince(db, riderId, rewound ? 0 : Number(since));
    // No two of a rider's records share an `updatedAt`, so this finds the ones sent already.
    const answered = new Set(results.map((result) => result.record?.updatedAt));
    return {
      results,
      changes: changes.filter(({ record }) => !record || !answered.has(record.updatedAt)),
      cursor: `${account.syncEpoch}:${seq}`,
      more,
      rewound,
      mediaPass: passFor(riderId),
    };
  });
}
