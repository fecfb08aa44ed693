/** What the core needs of any device. `platform/` has the phone's and the web's. */

/** Small texts by key. Each key is written whole or not at all; several together may not be. */
export interface KeyValueStore {
  get: (key: string) => Promise<string | null>;
  entries: (prefix: string) => Promise<[key: string, value: string][]>;
  /** A null value removes its key. Rejects if the disk is full. */
  write: (changes: [key: string, value: string | null][]) => Promise<void>;
}

/** One account's part of a store, so that each rider's data is kept apart on the phone. */
export function scoped(store: KeyValueStore, scope: string): KeyValueStore {
  return {
    get: (key) => store.get(scope + key),
    entries: async (prefix) =>
      (await store.entries(scope + prefix)).map(([key, value]) => [key.slice(scope.length), value]),
    write: (changes) => store.write(changes.map(([key, value]) => [scope + key, value])),
  };
}

export interface Clock {
  /** Milliseconds that only go forward. They time things, and never date them. */
  now: () => number;
  /** Gives a function that cancels the timer. */
  after: (ms: number, run: () => void) => () => void;
}

export const systemClock: Clock = {
  now: () => performance.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

export interface Connection {
  /** The system's opinion. It may prompt a try, and never blocks one. */
  online: boolean;
  /** Mobile data, or any link that the system calls expensive. */
  metered: boolean;
}

export interface NetworkMonitor {
  current: () => Connection;
  /** Gives a function that stops listening. */
  subscribe: (listener: (connection: Connection) => void) => () => void;
}
