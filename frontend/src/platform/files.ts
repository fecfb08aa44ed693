import type { ByteSource } from '@barrel/domain/video/byte-source';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStore, PickedFile } from '@/core/uploads/ports';

export interface DeviceFiles extends FileStore {
  /** Renames a file within the store, replacing any file at `to`. */
  move: (from: string, to: string) => Promise<void>;
}

/** Worked out at each use: the documents folder moves when iOS updates the app. */
const partsOf = (riderId: string, path: string): [Directory, ...string[]] => [
  Paths.document,
  'riders',
  riderId,
  ...path.split('/').filter(Boolean),
];

export function riderFile(riderId: string, path: string): File {
  return new File(...partsOf(riderId, path));
}

/** `File.slice` would load the whole file. */
async function readRange(file: File, start: number, end: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return await handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

/** Reads a picked file where it lies. */
export function bytesOf({ uri, size }: PickedFile): ByteSource {
  return { size, read: (start, end) => readRange(new File(uri), start, end) };
}

/** One rider's folder in the app's documents, which the system never purges. `''` is all of it. */
export function openFiles(riderId: string): DeviceFiles {
  const file = (path: string): File => riderFile(riderId, path);
  const folder = (path: string): Directory => new Directory(...partsOf(riderId, path));

  function target(path: string): File {
    const destination = file(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    return destination;
  }

  return {
    adopt: async ({ uri }, path) => new File(uri).move(target(path), { overwrite: true }),
    move: async (from, to) => file(from).move(target(to), { overwrite: true }),
    size: async (path) => (file(path).exists ? file(path).size : undefined),
    read: (path, start, end) => readRange(file(path), start, end),
    readText: async (path) => file(path).text(),
    write: async (path, content) => target(path).write(content),
    list: async (path) => (folder(path).exists ? folder(path).list() : []).map(({ name }) => name),

    async remove(path) {
      const entry = folder(path).exists ? folder(path) : file(path);
      if (entry.exists) entry.delete();
    },

    uri: async (path) => file(path).uri,
  };
}
