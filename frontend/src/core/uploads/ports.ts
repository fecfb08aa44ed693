import type { Api } from '../../api/client';
import type { Clock, NetworkMonitor } from '../ports';

/** A file that the rider picked or recorded, which is not yet in her store. */
export interface PickedFile {
  uri: string;
  size: number;
  name?: string | null;
  /** On the web. */
  file?: Blob;
}

/**
 * One rider's files. Paths are relative, since the folder that holds them moves on iOS updates.
 * Whatever stores a file makes its folders, replaces any file there, and rejects on a full disk.
 */
export interface FileStore {
  /** Takes a picked file out of the system's cache. If it rejects, the source is as it was. */
  adopt: (source: PickedFile, path: string) => Promise<void>;
  /** Undefined if there is no such file. */
  size: (path: string) => Promise<number | undefined>;
  /** The bytes of `[start, end)`, without loading the rest. Rejects if there is no such file. */
  read: (path: string, start: number, end: number) => Promise<Uint8Array>;
  /** Rejects if there is no such file. */
  readText: (path: string) => Promise<string>;
  /** Need not be atomic: a crash may leave any part of it. */
  write: (path: string, content: Uint8Array | string) => Promise<void>;
  /** The names directly inside a folder; none if there is no such folder. */
  list: (folder: string) => Promise<string[]>;
  /** Removes a file, or a folder with all that it holds. It need not exist. */
  remove: (path: string) => Promise<void>;
  /** What a player or an image can open. */
  uri: (path: string) => Promise<string>;
}

/**
 * SHA-256 of at most a few MiB. A file is hashed by one call after another, so where reading and
 * hashing are both synchronous, this must let the event loop turn before it resolves.
 */
export type Digest = (bytes: Uint8Array) => Promise<Uint8Array>;

export interface QueuePorts {
  files: FileStore;
  digest: Digest;
  /** Chunks go through it as `ArrayBuffer` bodies. */
  api: Api;
  clock: Clock;
  network: NetworkMonitor;
  random: () => number;
}
