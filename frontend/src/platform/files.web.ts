import { createStore, get, promisifyRequest } from 'idb-keyval';
import type { PickedFile } from '@/core/uploads';
import type * as phone from './files';

/** IndexedDB, because the origin's private file system is absent over plain HTTP. */
const withStore = createStore('barrel-racing-record-files', 'files');

function change(apply: (store: IDBObjectStore) => void): Promise<void> {
  return withStore('readwrite', (store) => {
    apply(store);
    return promisifyRequest(store.transaction);
  });
}

async function blobOf({ uri, file }: PickedFile): Promise<Blob> {
  return file ?? (await fetch(uri)).blob();
}

async function readRange(blob: Blob, start: number, end: number): Promise<Uint8Array> {
  return new Uint8Array(await blob.slice(start, end).arrayBuffer());
}

export const bytesOf: typeof phone.bytesOf = (picked) => ({
  size: picked.size,
  read: async (start, end) => readRange(await blobOf(picked), start, end),
});

export const openFiles: typeof phone.openFiles = (riderId) => {
  const keyOf = (path: string): string => (path ? `${riderId}/${path}` : riderId);
  const inside = (path: string): IDBKeyRange =>
    IDBKeyRange.bound(`${keyOf(path)}/`, `${keyOf(path)}/\uffff`);
  const urls = new Map<string, string>();
  const find = (path: string): Promise<Blob | undefined> => get(keyOf(path), withStore);

  async function open(path: string): Promise<Blob> {
    const blob = await find(path);
    if (!blob) throw new Error(`There is no file at ${path}`);
    return blob;
  }

  function forgetUrls(path: string): void {
    for (const [key, url] of urls) {
      if (!`${key}/`.startsWith(`${keyOf(path)}/`)) continue;
      URL.revokeObjectURL(url);
      urls.delete(key);
    }
  }

  async function put(path: string, blob: Blob): Promise<void> {
    await change((store) => store.put(blob, keyOf(path)));
    forgetUrls(path);
  }

  return {
    async adopt(picked, path) {
      // Asks the browser not to clear the store when the disk runs low.
      void navigator.storage?.persist();
      const blob = await blobOf(picked);
      // Some browsers store a File as a link to the original, which the rider may then delete.
      await put(path, blob.slice(0, blob.size, blob.type));
    },

    async move(from, to) {
      const blob = await open(from);
      await change((store) => {
        store.put(blob, keyOf(to));
        store.delete(keyOf(from));
      });
      [from, to].forEach(forgetUrls);
    },

    size: async (path) => (await find(path))?.size,
    read: async (path, start, end) => readRange(await open(path), start, end),
    readText: async (path) => (await open(path)).text(),
    write: (path, content) => put(path, new Blob([content as BlobPart])),

    async list(path) {
      const keys = await withStore('readonly', (store) =>
        promisifyRequest(store.getAllKeys(inside(path))),
      );
      const names = keys.map((key) => (key as string).slice(keyOf(path).length + 1));
      return [...new Set(names.map((name) => name.replace(/\/.*/, '')))];
    },

    async remove(path) {
      await change((store) => {
        store.delete(keyOf(path));
        store.delete(inside(path));
      });
      forgetUrls(path);
    },

    async uri(path) {
      const blob = await open(path);
      const url = urls.get(keyOf(path)) ?? URL.createObjectURL(blob);
      urls.set(keyOf(path), url);
      return url;
    },
  };
};
