import type { Api } from '../../api/client';
import type { Clock, KeyValueStore, NetworkMonitor } from '../ports';
import type { RecordStore, Sync } from '../records';

/** One signed-in rider on this device: what every service of hers is built from. */
export interface RiderBase {
  id: string;
  /** With no trailing slash. */
  serverUrl: string;
  api: Api;
  records: RecordStore;
  sync: Sync;
  /** Her own part of the device's store. `record/` and `sync` are taken. */
  storage: KeyValueStore;
  network: NetworkMonitor;
  clock: Clock;
  random: () => number;
  newId: () => string;
  /** Fires when she signs in again after her session had ended. */
  onSignIn: (listener: () => void) => () => void;
}

/**
 * `suspend`: another tab took over. `signOut`: stop, and keep all unsent work.
 * `erase`: her account is gone, so remove her files too; her part of the store is wiped after.
 */
export type CloseReason = 'suspend' | 'signOut' | 'erase';

export interface RiderService {
  close: (reason: CloseReason) => Promise<void>;
}
