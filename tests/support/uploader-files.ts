import { randomUUID } from 'node:crypto';
import type { FileStore, PickedFile } from '@/core/uploads';

/**
 * A rider's files in memory, with the system's `cache` that picked files lie in. While `full` is
 * set, a write stores its first half and then fails. `root` is the folder that iOS may move.
 */
export function memoryFiles(data = new Map<string, Uint8Array>()) {
  const cache = new Map<string, Uint8Array>();
  const found = (from: typeof data, name: string) => {
    const bytes = from.get(name);
    if (!bytes) throw new Error(`No such file: ${name}`);
    return bytes;
  };
  const inside = (folder: string) => [...data.keys()].filter((p) => p.startsWith(`${folder}/`));
  const files = {
    data,
    cache,
    full: false,
    root: 'file:///documents',
    pick(bytes: Uint8Array, name = 'IMG_0001.MOV'): PickedFile {
      const uri = `file:///cache/${randomUUID()}`;
      cache.set(uri, bytes);
      return { uri, name, size: bytes.length };
    },
    async adopt({ uri }: PickedFile, path: string) {
      if (files.full) throw new Error('No space left on device');
      data.set(path, found(cache, uri));
      cache.delete(uri);
    },
    size: async (path: string) => data.get(path)?.length,
    read: async (path: string, start: number, end: number): Promise<Uint8Array> =>
      new Uint8Array(found(data, path).subarray(start, end)),
    readText: async (path: string) => new TextDecoder().decode(found(data, path)),
    async write(path: string, content: Uint8Array | string) {
      const bytes = Buffer.from(content);
      data.set(path, files.full ? bytes.subarray(0, bytes.length >> 1) : bytes);
      if (files.full) throw new Error('No space left on device');
    },
    list: async (folder: string) => [
      ...new Set(inside(folder).map((path) => path.slice(folder.length + 1).split('/')[0]!)),
    ],
    async remove(path: string) {
      for (const each of [path, ...inside(path)]) data.delete(each);
    },
    uri: async (path: string) => `${files.root}/${path}`,
  };
  return files satisfies FileStore;
}

export type MemoryFiles = ReturnType<typeof memoryFiles>;
