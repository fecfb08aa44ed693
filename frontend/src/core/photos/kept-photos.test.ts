import { afterEach, expect, it, vi } from 'vitest';
import { openDevice } from '../../../../tests/support/device';
import { KeptPhotos, type PhotoPorts } from './kept-photos';

const bytes = new Uint8Array([1, 2, 3]);
const elsewhere = `/photos/${crypto.randomUUID()}`;

function setUp() {
  const stored = new Map<string, Uint8Array>();
  const files = {
    size: async (path: string) => stored.get(path)?.length,
    write: vi.fn(async (path: string, content: Uint8Array) => void stored.set(path, content)),
    move: async (from: string, to: string) => void stored.set(to, stored.get(from)!).delete(from),
    list: async () => [...stored.keys()].map((path) => path.slice('photos/'.length)),
    remove: async (path: string) => void stored.delete(path),
    uri: async (path: string) => `file:///${path}`,
  };
  const photos = new KeptPhotos({
    files: files as unknown as PhotoPorts['files'],
    enqueue: async () => {},
    signedUrl: () => 'signed',
    newId: () => crypto.randomUUID(),
  });
  return { photos, files, stored };
}

const answerWith = (type: string) =>
  vi.stubGlobal('fetch', async () => new Response(bytes, { headers: { 'content-type': type } }));

afterEach(() => vi.unstubAllGlobals());

it('keeps a downloaded photo, and never a captive portal’s page', async () => {
  const { photos, stored } = setUp();
  answerWith('text/html');
  await expect(photos.uriOf(elsewhere)).rejects.toThrow();
  expect(stored.size).toBe(0);
  answerWith('image/jpeg');
  await photos.uriOf(elsewhere);
  answerWith('text/html');
  expect(await photos.uriOf(elsewhere)).toBe(`file://${elsewhere}.jpg`);
});

it('shows a photo from the server when the phone is full', async () => {
  const { photos, files } = setUp();
  files.write.mockRejectedValue(new Error('disk full'));
  answerWith('image/jpeg');
  expect(await photos.uriOf(elsewhere)).toBe('signed');
});

it('sweeps away only the copies that no record names', async () => {
  const { photos, stored } = setUp();
  const { records } = await openDevice({ id: crypto.randomUUID(), url: '', token: '' });
  const add = () => photos.add({ uri: 'picked', bytes });
  const [photoUrl, imageUrl] = await Promise.all([add(), add(), add()]);
  await records.create('horse', { name: 'Dusty', photoUrl });
  await records.create('visionItem', { imageUrl });
  await photos.sweep(records);
  expect([...stored.keys()].map((path) => `/${path}`)).toEqual([
    `${photoUrl}.jpg`,
    `${imageUrl}.jpg`,
  ]);
});
