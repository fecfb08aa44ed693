import type { LinkField } from '@barrel/domain/records/declare';
import { LINKS, type KindName, type RecordOf } from '@barrel/domain/records/registry';
import { z } from 'zod';
import { ApiError } from '../../http/errors';
import { readCursor, toPage, type Page } from '../../http/paging';
import type { Database } from '../../storage/database';
import { RecordHooks } from './hooks';
import { decodeRecord, readRow } from './rows';
import { RecordWriter } from './writer';

export interface RecordFilter extends Partial<Record<LinkField, string>> {
  from?: string;
  to?: string;
  trashed?: boolean;
  cursor?: string;
  /** Without one, every match is given. */
  limit?: number;
}

const position = z.tuple([z.string(), z.string()]);

/** Reads and writes riders' personal records. Every call names the one rider it may touch. */
export class RecordService {
  readonly hooks = new RecordHooks();

  constructor(
    private readonly db: Database,
    private readonly now: () => Date,
  ) {}

  /**
   * Runs `work` in a transaction that locks the rider's account row. Her writes therefore commit
   * in the order of their sequence numbers, across processes too, and no sync can skip one.
   * Pass `within` to join a transaction that is already open.
   */
  transact<T>(
    ownerId: string,
    work: (writer: RecordWriter) => Promise<T>,
    within?: Database,
  ): Promise<T> {
    const locked = async (db: Database): Promise<T> => {
      const account = db.updateTable('accounts').where('id', '=', ownerId);
      const held = await account
        .set((columns) => ({ seq: columns.ref('seq') }))
        .returning(['seq', 'lastStamp'])
        .executeTakeFirst();
      if (!held) throw new ApiError(401, 'unauthorized', 'This account no longer exists');
      const clock = { seq: held.seq, stampMs: Date.parse(held.lastStamp) };
      const result = await work(new RecordWriter(db, ownerId, clock, this.hooks, this.now));
      const lastStamp = new Date(clock.stampMs).toISOString();
      if (lastStamp !== held.lastStamp) await account.set({ seq: clock.seq, lastStamp }).execute();
      return result;
    };
    return within ? locked(within) : this.db.transaction().execute(locked);
  }

  /** Includes a video in "Recently deleted". Not for use inside a transaction. */
  async get<K extends KindName>(
    ownerId: string,
    kind: K,
    id: string,
  ): Promise<RecordOf<K> | undefined> {
    const row = await readRow(this.db, ownerId, kind, id);
    return (row?.record ?? undefined) as RecordOf<K> | undefined;
  }

  /** Newest first. Not for use inside a transaction. */
  async list<K extends KindName>(
    ownerId: string,
    kind: K,
    filter: RecordFilter = {},
  ): Promise<Page<RecordOf<K>>> {
    const { from, to, cursor, limit } = filter;
    let query = this.db
      .selectFrom('records')
      .select(['data', 'sortKey', 'id'])
      .where('ownerId', '=', ownerId)
      .where('kind', '=', kind as string)
      .where('state', '=', filter.trashed ? 'trashed' : 'live')
      .orderBy('sortKey', 'desc')
      .orderBy('id', 'desc');
    for (const { field } of LINKS[kind]) {
      const linked = filter[field];
      if (linked) query = query.where(field, '=', linked);
    }
    if (from) query = query.where('sortKey', '>=', from);
    // Whatever follows the day in a sort key comes before `Z`.
    if (to) query = query.where('sortKey', '<', `${to}Z`);
    if (cursor) {
      const after = readCursor(cursor, position);
      query = query.where((eb) => eb(eb.refTuple('sortKey', 'id'), '<', eb.tuple(...after)));
    }
    const rows = await (limit ? query.limit(limit + 1) : query).execute();
    const page = toPage(rows, limit ?? rows.length, (row) => [row.sortKey, row.id]);
    return { ...page, items: page.items.map((row) => decodeRecord(row.data) as RecordOf<K>) };
  }
}
