import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { readSettings } from '@barrel/backend/settings';
import { openStore } from '@barrel/backend/storage/media/open-store';
import { MissingFile, type MediaStore, type Piece } from '@barrel/backend/storage/media/store';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { freshStorage } from '../support/storage';

// The contract of a media store: the disk's, or with TEST_STORAGE=services, S3's.
const { signal } = new AbortController();
const bytes = randomBytes(300_000);
let store: MediaStore;
let dir: string;
let folder: string;
let key: string;

beforeAll(async () => {
  dir = await mkdtemp(path.join(tmpdir(), 'barrel-'));
  const storage = await freshStorage();
  store = await openStore(readSettings({ DATA_DIR: dir, ...storage.env }));
  return storage.drop;
});
beforeEach(() => {
  folder = `${randomUUID()}/clip`;
  key = `${folder}/original`;
});
afterAll(async () => {
  store.close();
  await rm(dir, { recursive: true });
});

const write = (name: string, body = bytes) => store.write(name, Readable.from([body]), body.length);
const holds = async (name: string, body: Buffer) =>
  (await buffer(await store.read(name))).equals(body);
async function listed(prefix: string) {
  const files = [];
  for await (const file of store.list()) if (file.key.startsWith(prefix)) files.push(file);
  return files;
}
async function piece(start: number, end: number): Promise<Piece> {
  const body = Readable.from([bytes.subarray(start, end)]);
  return { range: [start, end], pieceId: await store.writePiece(folder, [start, end], body) };
}

test('gives back what was written, whole, in part and as a local file', async () => {
  await write(key);
  expect(await store.sizeOf(key)).toBe(bytes.length);
  expect(await holds(key, bytes)).toBe(true);
  expect(await buffer(await store.read(key, [5, 9]))).toEqual(bytes.subarray(5, 9));
  expect((await readFile(await store.localCopy(key, { dir, signal }))).equals(bytes)).toBe(true);
  expect(await listed(folder)).toEqual([{ key, sizeBytes: bytes.length }]);
});

test('says so when a file is not there', async () => {
  expect(await store.sizeOf(key)).toBeUndefined();
  await expect(store.read(key)).rejects.toThrow(MissingFile);
  await expect(store.localCopy(key, { dir, signal })).rejects.toThrow(MissingFile);
});

test('replaces a file whole or not at all', async () => {
  await write(key);
  async function* broken() {
    yield Buffer.alloc(100);
    throw new Error('The source broke');
  }
  await expect(store.write(key, broken(), 200)).rejects.toThrow('The source broke');
  for (const sent of [[100], [200, 1]]) {
    const body = Readable.from(sent.map((length) => Buffer.alloc(length)));
    await expect(store.write(key, body, 200)).rejects.toThrow('exactly 200 bytes');
  }
  expect(await holds(key, bytes)).toBe(true);
  await write(key, Buffer.from('new'));
  expect(await listed(folder)).toEqual([{ key, sizeBytes: 3 }]);
});

test('refuses a key that leads out of the store', async () => {
  await expect(write(`${folder}/../../../outside`)).rejects.toThrow('not a media key');
  await expect(store.removeFolder('')).rejects.toThrow('not a media key');
});

test('joins pieces in any order, lists none, and can finish twice', async () => {
  const pieces = await Promise.all([piece(200_000, 300_000), piece(0, 50_000)]);
  // The first half of this one lost a race to the piece above.
  pieces.push({ ...(await piece(0, 200_000)), range: [50_000, 200_000] });
  expect(await listed(folder)).toEqual([]);
  for (let times = 0; times < 2; times++) {
    await store.keep(key, await store.gather(key, pieces, { dir, signal }), signal);
  }
  await store.removePieces(folder);
  expect(await holds(key, bytes)).toBe(true);
});

test('removes a folder with its pieces and subfolders, and nothing beside it', async () => {
  const [owner = ''] = folder.split('/');
  const neighbour = `${owner}-too/clip/original`;
  await Promise.all([write(`${folder}/poster`), write(neighbour)]);
  const pieces = [await piece(0, 1000)];
  for (let times = 0; times < 2; times++) await store.removeFolder(owner);
  expect((await listed(owner)).map((file) => file.key)).toEqual([neighbour]);
  await expect(store.gather(key, pieces, { dir, signal })).rejects.toThrow(MissingFile);
});
