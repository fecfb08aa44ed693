import { randomUUID } from 'node:crypto';
import { Api, httpTransport, type Transport } from '@/api/client';
import { systemClock, type Clock, type Connection, type KeyValueStore } from '@/core/ports';
import { openRecords } from '@/core/records';
import type { RiderBase } from '@/core/session/rider';

/** A device's key-value store. While `full` is set, a write stores its first half and then fails. */
export function memoryStore(data = new Map<string, string>()) {
  const store = {
    data,
    full: false,
    keysWritten: 0,
    get: async (key: string) => data.get(key) ?? null,
    entries: async (prefix: string) => [...data].filter(([key]) => key.startsWith(prefix)),
    async write(changes: [string, string | null][]) {
      for (const [key, value] of store.full ? changes.slice(0, changes.length >> 1) : changes) {
        store.keysWritten++;
        if (value === null) data.delete(key);
        else data.set(key, value);
      }
      if (store.full) throw new Error('database or disk is full');
    },
  };
  return store satisfies KeyValueStore;
}

export function fakeNetwork() {
  let connection: Connection = { online: true, metered: false };
  const listeners = new Set<(connection: Connection) => void>();
  return {
    current: () => connection,
    subscribe(listener: (connection: Connection) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    set(change: Partial<Connection>) {
      connection = { ...connection, ...change };
      for (const listener of [...listeners]) listener(connection);
    },
  };
}

interface DeviceOptions {
  /** Pass an earlier device's store to restart its app. */
  storage?: ReturnType<typeof memoryStore>;
  /** Stands between the app and the server. */
  wrap?: (transport: Transport) => Transport;
  clock?: Clock;
  random?: () => number;
}

/**
 * The app's real record store and sync for one rider, as a `RiderBase`. It syncs when told to, until
 * `sync.start()`. `network.set({ online: false })` really cuts it off.
 */
export async function openDevice(
  rider: { id: string; url: string; token: string },
  options: DeviceOptions = {},
) {
  const { storage = memoryStore(), clock = systemClock, random = Math.random } = options;
  const network = fakeNetwork();
  const direct = httpTransport(rider.url, { proxy: false });
  const link = options.wrap?.(direct) ?? direct;
  const transport: Transport = (request) =>
    network.current().online ? link(request) : Promise.reject(new Error('no signal'));
  const api = new Api(transport, { token: async () => rider.token, rejected: () => {} });
  const newId = () => randomUUID();
  const ports = { id: rider.id, serverUrl: rider.url, api, storage, network, clock, random, newId };
  return { ...ports, ...(await openRecords(ports)), onSignIn: () => () => {} } satisfies RiderBase;
}

export type TestDevice = Awaited<ReturnType<typeof openDevice>>;
