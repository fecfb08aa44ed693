import type { AnyRecord, Fields, KindName } from '@barrel/domain/records/registry';
import type { Edit } from '@barrel/domain/sync/protocol';

/** The rider's unsent change to a record, always on top of the entry's `server` copy. */
export interface Pending {
  /** Its place in the outbox. */
  order: number;
  /** All the rider's fields as she left them; null if she deleted the record. */
  fields: Fields | null;
  /** For a record with no server copy, the values it was first saved with. */
  origin?: Fields;
  revive?: boolean;
  /** An edit that may have reached the server. It is sent again, unchanged, until it is answered. */
  sent?: Edit;
}

/** An edit that lost to the server's copy. It stays in view until the rider decides. */
export interface SetAside {
  asideId: string;
  kind: KindName;
  id: string;
  /**
   * `changed`: another device changed the same fields, or changed what she deleted.
   * `deleted`: another device deleted the record. `refused`: `message` says why.
   */
  reason: 'changed' | 'deleted' | 'refused';
  message?: string;
  /** What she changed; null if she deleted the record. */
  changes: Fields | null;
  /** The whole record as she last saw it. */
  copy: Fields;
}

/** All that the phone knows of one record. It is stored under one key, so it changes whole. */
export interface Entry {
  kind: KindName;
  id: string;
  server: AnyRecord | null;
  /** The server has a delete marker for it. */
  deleted?: true;
  /** A deleted horse or rig, kept so that "Use mine" on one of its records can bring it back. */
  lastCopy?: Fields;
  /** The server was restored from a backup, and has not yet shown that it still has this copy. */
  unconfirmed?: true;
  pending?: Pending;
  setAside?: SetAside[];
}

export const entryKey = (kind: KindName, id: string): string => `record/${kind}/${id}`;
