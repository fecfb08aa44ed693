import { changedFields } from '@barrel/domain/records/merge';
import {
  KINDS,
  LINKS,
  parseFields,
  riderFields,
  type AnyRecord,
  type Draft,
  type Fields,
  type KindName,
  type RecordOf,
} from '@barrel/domain/records/registry';
import { followsOnChange } from '@barrel/domain/records/settle';
import { dequal } from 'dequal/lite';
import type { Entries } from './entries';
import type { Entry, SetAside } from './entry';
import { afterPull } from './reconcile';

/** A rider's personal records on this device. Every write is stored here first, and synced later. */
export class RecordStore {
  constructor(private readonly entries: Entries) {}

  /** Newest first, with links settled. The same array until something in it changes. */
  all<K extends KindName>(kind: K): RecordOf<K>[] {
    return this.entries.tables.all(kind) as RecordOf<K>[];
  }

  get<K extends KindName>(kind: K, id: string | null | undefined): RecordOf<K> | undefined {
    return (id ? this.entries.tables.get(kind, id) : undefined) as RecordOf<K> | undefined;
  }

  /** True for a record deleted here or elsewhere; false for one this phone has never heard of. */
  wasDeleted(kind: KindName, id: string): boolean {
    return this.entries.tables.find(kind, id) === 'deleted';
  }

  /** Whether the server has the record as it is shown here. */
  isSynced(kind: KindName, id: string): boolean {
    const { server, pending } = this.entries.of(kind, id);
    return server !== null && !pending;
  }

  get unsentCount(): number {
    return this.entries.unsentCount;
  }

  get setAside(): SetAside[] {
    return this.entries.setAside;
  }

  readonly subscribe = (listener: () => void): (() => void) => this.entries.subscribe(listener);

  /** A repeat of an id makes no second record. The id of a deleted record brings it back. */
  async create<K extends KindName>(
    kind: K,
    draft: Draft<K>,
    id: string = this.entries.newId(),
  ): Promise<RecordOf<K>> {
    const fields = parseFields(kind, draft);
    await this.entries.change(() => (this.get(kind, id) ? [] : [this.edited(kind, id, fields)]));
    return this.shown(kind, id, fields);
  }

  /** Pass only what the rider changed: the other fields keep whatever another device gave them. */
  update<K extends KindName>(kind: K, id: string, changes: Partial<Draft<K>>): Promise<void> {
    return this.updateMany(kind, [id], changes);
  }

  /** The same change to several records, in one write. */
  updateMany<K extends KindName>(
    kind: K,
    ids: string[],
    changes: Partial<Draft<K>>,
  ): Promise<void> {
    return this.entries.change(() => ids.map((id) => this.changed(kind, id, changes)));
  }

  /**
   * Saves a form. `opened` is the record as it was when the form opened, or undefined for a new
   * one, so that only what the rider changed overwrites what arrived while she typed.
   */
  async saveForm<K extends KindName>(
    kind: K,
    id: string,
    opened: RecordOf<K> | undefined,
    values: Partial<Draft<K>>,
  ): Promise<RecordOf<K>> {
    const typed = parseFields(kind, { ...opened, ...values });
    await this.entries.change(() => {
      const changes = opened ? changedFields(kind, opened as AnyRecord, typed) : typed;
      if (this.get(kind, id)) return [this.changed(kind, id, changes)];
      // It or its horse may have been deleted elsewhere while she typed. Saved as a plain edit, it
      // is then refused by the server and set aside for her, not lost.
      const entry = this.edited(kind, id, typed);
      return [{ ...entry, pending: entry.pending && { ...entry.pending, revive: undefined } }];
    });
    return this.shown(kind, id, typed);
  }

  /** Records that link to it vanish, or are unlinked, by their kind's rule. */
  remove(kind: KindName, id: string): Promise<void> {
    return this.entries.change(() => {
      // Its videos keep the horse, arena and date that they show now.
      const followers = followsOnChange(kind)
        ? this.all('video').filter((v) => v.runId === id)
        : [];
      return [
        ...followers.map((v) => this.changed('video', v.id, {})),
        this.edited(kind, id, null),
      ];
    });
  }

  /** Keeps a copy that the server gave outside a sync, such as an arena from the catalog. */
  remember<K extends KindName>(kind: K, copy: RecordOf<K>): Promise<void> {
    const record = copy as AnyRecord;
    return this.entries.change(() => {
      const entry = this.entries.of(kind, record.id);
      const isNews = !entry.server || entry.server.updatedAt < record.updatedAt;
      return isNews ? [afterPull(entry, record, this.entries)] : [];
    });
  }

  /** "Use mine": makes a set-aside edit again, bringing back whatever was deleted under it. */
  insist(aside: SetAside): Promise<void> {
    const { kind, id, changes, copy } = aside;
    return this.entries.change(() => {
      if (!this.setAside.some((each) => each.asideId === aside.asideId)) return [];
      if (!changes) return [without(this.edited(kind, id, null), aside)];
      const fields = parseFields(kind, { ...(this.get(kind, id) ?? copy), ...changes });
      const parents = this.revivedParents(kind, fields);
      return [...parents, without(this.edited(kind, id, fields), aside)];
    });
  }

  /** "Discard" */
  discard(aside: SetAside): Promise<void> {
    return this.entries.change(() => [without(this.entries.of(aside.kind, aside.id), aside)]);
  }

  private revivedParents(kind: KindName, fields: Fields): Entry[] {
    return LINKS[kind].flatMap(({ field, target, onDelete }) => {
      const parentId = fields[field];
      if (onDelete !== 'delete' || typeof parentId !== 'string') return [];
      if (!this.wasDeleted(target, parentId)) return [];
      const { server, lastCopy = server } = this.entries.of(target, parentId);
      if (!lastCopy) throw new Error(`Its ${KINDS[target].label} was deleted for good`);
      return [this.edited(target, parentId, riderFields(target, lastCopy))];
    });
  }

  private shown<K extends KindName>(kind: K, id: string, fields: Fields): RecordOf<K> {
    return this.get(kind, id) ?? ({ ...fields, id } as RecordOf<K>);
  }

  private changed(kind: KindName, id: string, changes: object): Entry {
    const shown = this.get(kind, id);
    if (!shown) throw new Error(`This ${KINDS[kind].label} was deleted`);
    const given = Object.entries(changes).filter(([, value]) => value !== undefined);
    return this.edited(kind, id, parseFields(kind, { ...shown, ...Object.fromEntries(given) }));
  }

  private edited(kind: KindName, id: string, fields: Fields | null): Entry {
    const entry = this.entries.of(kind, id);
    const { server, pending, deleted } = entry;
    const current = pending ? pending.fields : server && riderFields(kind, server);
    if (dequal(current, fields) && (pending || server || deleted)) return entry;
    // An edit keeps its place, so that records reach the server in the order they were made.
    const order = pending?.fields && fields ? pending.order : this.entries.nextOrder();
    if (pending || server) return { ...entry, pending: { ...pending, order, fields } };
    // Brought back, it has no shared past: wherever another device's copy differs, she is asked.
    const origin = deleted ? {} : (fields ?? {});
    return { ...entry, pending: { order, fields, origin, revive: deleted } };
  }
}

function without(entry: Entry, { asideId }: SetAside): Entry {
  return { ...entry, setAside: entry.setAside?.filter((each) => each.asideId !== asideId) };
}
