import {
  KIND_NAMES,
  LINKS,
  ownedDefaults,
  sortKey,
  type AnyRecord,
  type KindName,
} from '@barrel/domain/records/registry';
import { settle, type FindLinked } from '@barrel/domain/records/settle';
import type { Entry } from './entry';

/** Until the server stamps a record it sorts as the newest, whatever the phone's clock says. */
const NOT_YET_STAMPED = Date.UTC(9000, 0);

interface Table {
  /** Each record as the rider left it, before links are settled. */
  own: Map<string, AnyRecord | 'deleted'>;
  sorted?: AnyRecord[];
  settled?: { list: AnyRecord[]; byId: Map<string, AnyRecord> };
  /** The last list given out, which is reused if nothing in it changed. */
  lastList?: AnyRecord[];
}

function ownView({ kind, id, server, pending, deleted }: Entry): AnyRecord | 'deleted' | undefined {
  if (!pending) return server ?? (deleted && 'deleted');
  if (!pending.fields) return 'deleted';
  if (server) return { ...server, ...pending.fields };
  const stamp = new Date(NOT_YET_STAMPED + pending.order).toISOString();
  return { ...ownedDefaults(kind), ...pending.fields, id, createdAt: stamp, updatedAt: stamp };
}

/** What screens read: each kind's records, newest first, worked out on demand and then kept. */
export class Tables {
  private readonly tables = Object.fromEntries(
    KIND_NAMES.map((kind) => [kind, { own: new Map() }]),
  ) as Record<KindName, Table>;

  show(entry: Entry): void {
    const table = this.tables[entry.kind];
    const view = ownView(entry);
    if (view) table.own.set(entry.id, view);
    else table.own.delete(entry.id);
    table.sorted = undefined;
    this.unsettle(entry.kind);
  }

  all(kind: KindName): AnyRecord[] {
    return this.settled(kind).list;
  }

  get(kind: KindName, id: string): AnyRecord | undefined {
    return this.settled(kind).byId.get(id);
  }

  readonly find: FindLinked = (kind, id) =>
    this.get(kind, id) ?? (this.tables[kind].own.has(id) ? 'deleted' : 'unseen');

  private unsettle(changed: KindName): void {
    // A table is settled only after those it links to, so an unsettled one has no settled dependents.
    if (!this.tables[changed].settled) return;
    this.tables[changed].settled = undefined;
    for (const kind of KIND_NAMES) {
      if (LINKS[kind].some((link) => link.target === changed)) this.unsettle(kind);
    }
  }

  private settled(kind: KindName): NonNullable<Table['settled']> {
    const table = this.tables[kind];
    if (table.settled) return table.settled;
    table.sorted ??= [...table.own.values()]
      .filter((record) => record !== 'deleted')
      .map((record) => ({ record, key: sortKey(kind, record) }))
      .sort((a, b) => (a.key < b.key ? 1 : a.key > b.key ? -1 : 0))
      .map(({ record }) => record);

    const list: AnyRecord[] = [];
    const byId = new Map<string, AnyRecord>();
    for (const own of table.sorted) {
      const result = settle(kind, own, this.find);
      if (!('record' in result)) continue;
      list.push(result.record);
      byId.set(own.id, result.record);
    }
    const { lastList } = table;
    const same = lastList?.length === list.length && list.every((each, i) => each === lastList[i]);
    table.lastList = same ? lastList : list;
    return (table.settled = { list: table.lastList, byId });
  }
}
