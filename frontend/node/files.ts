import { open, stat } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import type { FileStore } from '@/core/uploads/ports';

export async function readPart(file: string, start: number, end: number): Promise<Uint8Array> {
  const handle = await open(file);
  try {
    const bytes = Buffer.allocUnsafeSlow(end - start);
    const { bytesRead } = await handle.read(bytes, 0, bytes.length, start);
    return bytes.subarray(0, bytesRead);
  } finally {
    await handle.close();
  }
}

/**
 * A store that reads each adopted file where it lies, its `uri` being its path, and holds the rest
 * in memory. So it never changes the disk, and any number can run at once.
 */
export function filesInPlace(): FileStore {
  const entries = new Map<string, string | Buffer>();
  const entryAt = (path: string): string | Buffer => {
    const entry = entries.get(path);
    if (entry === undefined) throw new Error(`There is no file at ${path}`);
    return entry;
  };
  const inside = (folder: string): string[] =>
    [...entries.keys()].filter((path) => path.startsWith(`${folder}/`));
  const files: FileStore = {
    async adopt({ uri }, path) {
      await stat(uri);
      entries.set(path, uri);
    },
    async size(path) {
      const entry = entries.get(path);
      if (typeof entry !== 'string') return entry?.length;
      return (await stat(entry).catch(() => undefined))?.size;
    },
    async read(path, start, end) {
      const entry = entryAt(path);
      return typeof entry === 'string' ? readPart(entry, start, end) : entry.subarray(start, end);
    },
    readText: async (path) =>
      new TextDecoder().decode(await files.read(path, 0, (await files.size(path)) ?? 0)),
    write: async (path, content) => void entries.set(path, Buffer.from(content)),
    list: async (folder) => [
      ...new Set(inside(folder).map((path) => path.slice(folder.length + 1).replace(/\/.*/, ''))),
    ],
    async remove(path) {
      for (const each of [path, ...inside(path)]) entries.delete(each);
    },
    async uri(path) {
      const entry = entryAt(path);
      if (typeof entry === 'string') return pathToFileURL(entry).href;
      return `data:;base64,${entry.toString('base64')}`;
    },
  };
  return files;
}
