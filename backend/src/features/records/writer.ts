import {
  followsOnChange,
  settle,
  type FindLinked,
  type Settled,
} from '@barrel/domain/records/settle';
import {
  LINKS,
  linkFieldFor,
  sortKey,
  type AnyRecord,
  type Fields,
  type KindName,
  type RecordOf,
} from '@barrel/domain/records/registry';
import { dequal } from 'dequal/lite';
import type { Database } from '../../storage/database';
import type { RecordHooks } from './hooks';
import { readRow, type StoredRecord } from './rows';

/** A retry that comes after more edits than this to one record is merged like a new edit. */
const EDITS_REMEMBERED = 8;

/** A record before the server has stamped it. */
export type Unstamped<K extends KindName> = Omit<RecordOf<K>, 'createdAt' | 'updatedAt'>;

export interface RiderEdit {
  editId?: string;
}

/** Writes one rider's records inside a transaction that holds her lock. */
export class RecordWriter {
  constructor(
    /** The open transaction. */
    readonly db: Database,
    readonly ownerId: string,
    /** The last sequence number and instant given out. */
    readonly clock: { seq: number; stampMs: number },
    private readonly hooks: RecordHooks,
    private readonly now: () => Date,
  ) {}

  row(kind: KindName, id: string): Promise<StoredRecord | undefined> {
    return readRow(this.db, this.ownerId, kind, id);
  }

  /** Includes a video in "Recently deleted". */
  async get<K extends KindName>(kind: K, id: string): Promise<RecordOf<K> | undefined> {
    return ((await this.row(kind, id))?.record ?? undefined) as RecordOf<K> | undefined;
  }

  /** Stores a record on the server's own authority. Nothing is written if nothing changes. */
  async save<K extends KindName>(kind: K, record: Unstamped<K>): Promise<RecordOf<K>> {
    const { id } = record as Unstamped<'horse'>;
    return (await this.write(kind, id, await this.row(kind, id), record)) as RecordOf<K>;
  }

  /** Changes some fields, the server's own included. Undefined if there is no such record. */
  async patch<K extends KindName>(
    kind: K,
    id: string,
    changes: Partial<RecordOf<K>>,
  ): Promise<RecordOf<K> | undefined> {
    const row = await this.row(kind, id);
    if (!row?.record) return undefined;
    return (await this.write(kind, id, row, { ...row.record, ...changes })) as RecordOf<K>;
  }

  /** Leaves a marker, even for an id not seen yet, so that the record cannot appear later. */
  async remove(kind: KindName, id: string): Promise<void> {
    await this.write(kind, id, await this.row(kind, id), null);
  }

  /** Applies the rule for links to a record, against the rider's records as they are now. */
  async settle(kind: KindName, record: AnyRecord): Promise<Settled> {
    const linked = new Map<string, ReturnType<FindLinked>>();
    for (const { field, target } of LINKS[kind]) {
      const id = record[field];
      const row = typeof id === 'string' ? await this.row(target, id) : undefined;
      if (row) linked.set(`${target}/${String(id)}`, row.record ?? 'deleted');
    }
    return settle(kind, record, (target, id) => linked.get(`${target}/${id}`) ?? 'unseen');
  }

  /** The one path by which a record is stored or deleted. `row` is what is stored now. */
  async write(
    kind: KindName,
    id: string,
    row: StoredRecord | undefined,
    wanted: Fields | null,
    edit?: RiderEdit,
  ): Promise<AnyRecord | null> {
    const before = row?.record ?? null;
    const stamps = { createdAt: before?.createdAt, updatedAt: before?.updatedAt };
    const change = { id, before, byRider: edit !== undefined };
    const proposed = (wanted && { ...wanted, id, ...stamps }) as AnyRecord | null;
    const content = await this.hooks.runBefore(this, kind, { ...change, after: proposed });
    if (row && !edit && dequal(before, content)) return before;

    this.clock.stampMs = Math.max(this.now().getTime(), this.clock.stampMs + 1);
    const updatedAt = new Date(this.clock.stampMs).toISOString();
    const after = content && { ...content, createdAt: before?.createdAt ?? updatedAt, updatedAt };
    const editIds = [...(row?.editIds ?? []), ...(edit?.editId ? [edit.editId] : [])];
    await this.store(kind, id, after, editIds, Boolean((content ?? before)?.source));
    await this.hooks.runAfter(this, kind, { ...change, after });
    if (after === null || followsOnChange(kind)) await this.settleDependents(kind, id);
    return after;
  }

  private async store(
    kind: KindName,
    id: string,
    record: AnyRecord | null,
    editIds: string[],
    derived: boolean,
  ): Promise<void> {
    const link = (field: string): string | null =>
      LINKS[kind].some((each) => each.field === field)
        ? ((record?.[field] ?? null) as string)
        : null;
    const columns = {
      state: !record ? 'deleted' : record.trashed ? 'trashed' : 'live',
      seq: derived ? 0 : ++this.clock.seq,
      data: record && JSON.stringify(record),
      editIds: editIds.slice(-EDITS_REMEMBERED).join(' '),
      sortKey: record ? sortKey(kind, record) : '',
      horseId: link('horseId'),
      runId: link('runId'),
      arenaId: link('arenaId'),
      rigId: link('rigId'),
    } as const;
    await this.db
      .insertInto('records')
      .values({ ownerId: this.ownerId, kind, id, ...columns })
      .onConflict((conflict) => conflict.columns(['id', 'kind', 'ownerId']).doUpdateSet(columns))
      .execute();
  }

  private async settleDependents(target: KindName, targetId: string): Promise<void> {
    const field = linkFieldFor(target);
    if (!field) return;
    const dependents = await this.db
      .selectFrom('records')
      .select(['kind', 'id'])
      .where('ownerId', '=', this.ownerId)
      .where(field, '=', targetId)
      .$narrowType<{ kind: KindName }>()
      .execute();
    for (const { kind, id } of dependents) {
      // Read afresh: settling one dependent may have changed the next.
      const row = await this.row(kind, id);
      if (!row?.record) continue;
      const settled = await this.settle(kind, row.record);
      await this.write(kind, id, row, 'record' in settled ? settled.record : null);
    }
  }
}
