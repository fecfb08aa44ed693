import type { ByteRange } from '@barrel/domain/upload/protocol';
import type { Readable } from 'node:stream';

export type Bytes = AsyncIterable<Uint8Array>;

export interface StoredFile {
  key: string;
  sizeBytes: number;
}

/** A range of an unfinished upload, and the piece that holds it. A piece may hold more. */
export interface Piece {
  range: ByteRange;
  pieceId: string;
}

/** Where a store that is not on this machine may put a working copy. */
export interface Workspace {
  dir: string;
  signal: AbortSignal;
}

export class MissingFile extends Error {
  constructor(key: string) {
    super(`The media store has no ${key}`);
  }
}

/**
 * Where media lives. A key is `<folder>/<name>`. An upload arrives as pieces, which belong to a
 * folder but are not files: they are never listed or read by key. Whatever a call has written is
 * durable once it resolves. Reading what is not there throws `MissingFile`.
 */
export interface MediaStore {
  /** Replaces the file, whole or not at all. Fails unless `bytes` has exactly `sizeBytes`. */
  write(key: string, bytes: Bytes, sizeBytes: number): Promise<void>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  sizeOf(key: string): Promise<number | undefined>;
  list(): AsyncIterable<StoredFile>;
  /** The path of the file, or of a copy of it, on this machine. For reading only. */
  localCopy(key: string, workspace: Workspace): Promise<string>;
  /** Removes the files and pieces in a folder and in the folders below it. */
  removeFolder(folder: string): Promise<void>;

  /** Gives the piece's id. Ranges that one process writes at the same time must not overlap. */
  writePiece(folder: string, range: ByteRange, bytes: Bytes): Promise<string>;
  /** The file that pieces land in, each at its own offset, if the store works that way. */
  growingFile(folder: string): string | undefined;
  /** The path of the whole upload on this machine. `key` is the name that `keep` will give it. */
  gather(key: string, pieces: Piece[], workspace: Workspace): Promise<string>;
  /** Makes a gathered upload the file at `key`. Safe to repeat, with `gather`, after a crash. */
  keep(key: string, gathered: string, signal: AbortSignal): Promise<void>;
  removePieces(folder: string): Promise<void>;

  /** `Infinity` where the store cannot tell. */
  freeBytes(): Promise<number>;
  close(): void;
}

export const folderOf = (key: string): string => key.slice(0, key.lastIndexOf('/'));

/** Keys come from backups too, and must never lead out of the store. */
export function checkedKey(key: string): string {
  if (!/^[\w-]+(\/[\w-]+)*$/.test(key)) throw new Error(`"${key}" is not a media key`);
  return key;
}

/** Passes the bytes on, and throws before the last of them if there are too few or too many. */
export async function* exactly(sizeBytes: number, bytes: Bytes): Bytes {
  let seen = 0;
  let last: Uint8Array | undefined;
  for await (const part of bytes) {
    seen += part.length;
    if (seen > sizeBytes) break;
    if (seen < sizeBytes) yield part;
    else last ??= part;
  }
  if (seen !== sizeBytes) throw new Error(`Expected exactly ${sizeBytes} bytes`);
  if (last) yield last;
}
