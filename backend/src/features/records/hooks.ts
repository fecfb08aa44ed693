import type { AnyRecord, KindName, RecordOf } from '@barrel/domain/records/registry';
import type { RecordWriter } from './writer';

export interface RecordChange<R> {
  id: string;
  /** Null when the record is new. */
  before: R | null;
  /** Null when it is being deleted. */
  after: R | null;
  /** False for what the server does itself, such as following a run or deleting a horse's records. */
  byRider: boolean;
}

/** Gives the record to store in place of `after`, or throws an `ApiError` to refuse the change. */
type Before<R> = (writer: RecordWriter, change: RecordChange<R>) => Promise<R | null> | R | null;
type After<R> = (writer: RecordWriter, change: RecordChange<R>) => Promise<void>;

/** How features add to a kind. Hooks run in the write's transaction, for the routes and sync alike. */
export class RecordHooks {
  private readonly befores: [KindName, Before<AnyRecord>][] = [];
  private readonly afters: [KindName, After<AnyRecord>][] = [];

  beforeWrite<K extends KindName>(kind: K, hook: Before<RecordOf<K>>): void {
    this.befores.push([kind, hook as unknown as Before<AnyRecord>]);
  }

  afterWrite<K extends KindName>(kind: K, hook: After<RecordOf<K>>): void {
    this.afters.push([kind, hook as unknown as After<AnyRecord>]);
  }

  async runBefore(
    writer: RecordWriter,
    kind: KindName,
    change: RecordChange<AnyRecord>,
  ): Promise<AnyRecord | null> {
    let { after } = change;
    for (const [hooked, hook] of this.befores) {
      if (hooked === kind) after = await hook(writer, { ...change, after });
    }
    return after;
  }

  async runAfter(
    writer: RecordWriter,
    kind: KindName,
    change: RecordChange<AnyRecord>,
  ): Promise<void> {
    for (const [hooked, hook] of this.afters) if (hooked === kind) await hook(writer, change);
  }
}
