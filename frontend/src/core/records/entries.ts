import type { KindName } from '@barrel/domain/records/registry';
import pLimit from 'p-limit';
import type { KeyValueStore } from '../ports';
import { entryKey, type Entry, type SetAside } from './entry';
import type { Numbering } from './reconcile';
import { Tables } from './tables';

/** The durable set of entries. Local edits and the server's changes both go through `change`. */
export class Entries implements Numbering {
  readonly tables = new Tables();
  private readonly byKey = new Map<string, Entry>();
  private readonly unsent = new Map<string, Entry>();
  private readonly contested = new Map<string, SetAside[]>();
  private asides: SetAside[] = [];
  private readonly listeners = new Set<() => void>();
  private readonly inTurn = pLimit(1);
  private lastOrder = 0;

  private constructor(
    private readonly storage: KeyValueStore,
    readonly newId: () => string,
  ) {}

  static async open(storage: KeyValueStore, newId: () => string): Promise<Entries> {
    const entries = new Entries(storage, newId);
    const stored = await storage.entries('record/');
    entries.hold(stored.map(([, json]) => JSON.parse(json) as Entry));
    return entries;
  }

  readonly nextOrder = (): number => ++this.lastOrder;

  /** An empty entry for a record that the phone has never heard of. */
  of(kind: KindName, id: string): Entry {
    return this.byKey.get(entryKey(kind, id)) ?? { kind, id, server: null };
  }

  all(): Entry[] {
    return [...this.byKey.values()];
  }

  /** The entries with an unsent change, oldest first. */
  outbox(): Entry[] {
    return [...this.unsent.values()].sort((a, b) => a.pending!.order - b.pending!.order);
  }

  get unsentCount(): number {
    return this.unsent.size;
  }

  get setAside(): SetAside[] {
    return this.asides;
  }

  /**
   * Stores the entries that `decide` gives, and only then shows them, so what the rider sees is on
   * the disk. Changes take turns: `decide` always sees the result of the one before.
   */
  change(decide: () => Entry[]): Promise<void> {
    return this.inTurn(async () => {
      const changed = decide().filter((entry) => entry !== this.of(entry.kind, entry.id));
      if (changed.length === 0) return;
      await this.storage.write(
        changed.map((entry) => [entryKey(entry.kind, entry.id), JSON.stringify(entry)]),
      );
      this.hold(changed);
      for (const listener of this.listeners) listener();
    });
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private hold(entries: Entry[]): void {
    let asidesChanged = false;
    for (const entry of entries) {
      const key = entryKey(entry.kind, entry.id);
      const before = this.byKey.get(key);
      this.byKey.set(key, entry);
      const looksTheSame =
        before?.server === entry.server &&
        before.deleted === entry.deleted &&
        before.pending?.fields === entry.pending?.fields;
      if (!looksTheSame) this.tables.show(entry);

      if (entry.pending) this.unsent.set(key, entry);
      else this.unsent.delete(key);
      this.lastOrder = Math.max(this.lastOrder, entry.pending?.order ?? 0);

      if (entry.setAside === before?.setAside) continue;
      this.contested.set(key, entry.setAside ?? []);
      asidesChanged = true;
    }
    if (asidesChanged) this.asides = [...this.contested.values()].flat();
  }
}
