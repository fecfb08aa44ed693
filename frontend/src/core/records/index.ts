import type { Api } from '../../api/client';
import type { KeyValueStore } from '../ports';
import { Entries } from './entries';
import { Exchange } from './exchange';
import { RecordStore } from './store';
import { Sync, type SyncPorts } from './sync';

export type { SetAside } from './entry';
export type { RecordStore } from './store';
export type { Sync, SyncStatus } from './sync';

export interface RecordPorts extends SyncPorts {
  /** The rider's own part of the device's store. */
  storage: KeyValueStore;
  api: Api;
  newId: () => string;
}

/** Opens a rider's records from the device alone. Syncing begins with `sync.start()`. */
export async function openRecords(
  ports: RecordPorts,
): Promise<{ records: RecordStore; sync: Sync }> {
  const entries = await Entries.open(ports.storage, ports.newId);
  const exchange = await Exchange.open(entries, ports.storage, ports.api);
  return { records: new RecordStore(entries), sync: new Sync(entries, exchange, ports) };
}
