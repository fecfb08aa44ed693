import axios from 'axios';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { Intake, Keeper, playableVariant, type LibraryFiles } from '@/core/library';
import { PART_BYTES } from '@/core/library/download';
import { openDevice } from './support/device';
import { download, makeVideo, untilVideo, uploadVideo } from './support/media';
import { startTestServer, type TestServer } from './support/server';
import { memoryFiles, openUploader } from './support/uploader';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 50_000 });

async function openLibrary() {
  const rider = await server.signUp();
  const base = await openDevice(rider);
  const disk = memoryFiles();
  const files: LibraryFiles = {
    ...disk,
    join: (parts, to) => disk.write(to, Buffer.concat(parts.map((part) => disk.data.get(part)!))),
    async move(from, to) {
      disk.data.set(to, disk.data.get(from)!);
      disk.data.delete(from);
    },
  };
  const uploads = await openUploader(base, files);
  onTestFinished(() => uploads.close('signOut'));
  const intake = new Intake(base, uploads, {
    bytesOf: ({ uri, size }) => ({ size, read: async (a, b) => disk.cache.get(uri)!.slice(a, b) }),
    makePoster: () => Promise.reject(new Error('no decoder')),
  });
  async function launch() {
    const keeper = new Keeper(base, uploads.queue, files);
    await keeper.open();
    onTestFinished(() => keeper.close('signOut'));
    return keeper;
  }
  const add = (bytes: Uint8Array, links = {}) =>
    intake.accept(disk.pick(bytes), { source: 'library', links });
  return { rider, base, disk, uploads, launch, add };
}

test('the same file adds nothing: in one pick, while queued, or once uploaded', async () => {
  const { base, uploads, add } = await openLibrary();
  base.network.set({ online: false });
  const [one, other] = [makeVideo(20_000, 1), makeVideo(20_000, 2)];
  const outcomes = await Promise.all([add(one), add(one), add(other)]);
  expect(outcomes.map(({ tag }) => tag)).toEqual(['added', 'duplicate', 'added']);
  base.network.set({ online: true });
  await eventually(() => expect(uploads.queue.state.getState().uploads).toEqual([]));
  await base.sync.now();
  expect((await add(other)).tag).toBe('duplicate');
  expect(base.records.all('video')).toHaveLength(2);
});

test('a cut download leaves nothing kept, and resumes after a restart', async () => {
  const { rider, base, disk, launch } = await openLibrary();
  const bytes = makeVideo(2.5 * PART_BYTES);
  const { id } = await uploadVideo(rider, bytes);
  await base.sync.now();
  // The original, which is what is kept while there is no viewing copy.
  const video = { ...base.records.get('video', id)!, hasViewingCopy: false, hasPoster: false };
  vi.spyOn(base.records, 'all').mockReturnValue([video]);
  const { get } = axios;
  const signInPage = { status: 200, headers: {}, data: new ArrayBuffer(PART_BYTES) };
  const requests = vi.spyOn(axios, 'get').mockImplementationOnce(get).mockResolvedValue(signInPage);

  const first = await launch();
  await first.setKept('videoIds', [id], true);
  await first.whenIdle();
  expect(first.state.getState().waitingOn).toBe('signal');
  expect(first.shelf.of(id)).toEqual({});
  await first.close('suspend');

  requests.mockReset().mockImplementation(get);
  const second = await launch();
  await second.whenIdle();
  expect(requests).toHaveBeenCalledTimes(2);
  const path = second.shelf.pathOf(id, 'original');
  expect([...disk.data.keys()]).toEqual([path]);
  expect(bytes.equals(disk.data.get(path)!)).toBe(true);
});

test('a kept arena takes its later videos too, but only on Wi-Fi when that is set', async () => {
  const { rider, base, disk, uploads, launch } = await openLibrary();
  const arena = await rider.create('/arenas', { name: 'Lone Star' });
  const keeper = await launch();
  await uploads.setWifiOnly(true);
  base.network.set({ metered: true });
  await keeper.setKept('arenaIds', [arena.id], true);
  const { id } = await uploadVideo(rider, makeVideo(), { arenaId: arena.id });
  const { playUrl } = await untilVideo(rider, id, { hasViewingCopy: true });
  await base.sync.now();
  await keeper.whenIdle();
  expect([keeper.state.getState().waitingOn, disk.data.size]).toEqual(['wifi', 0]);

  base.network.set({ metered: false });
  await keeper.whenIdle();
  const { bytes } = await download(rider.url, playUrl);
  expect(bytes.equals(disk.data.get(keeper.shelf.pathOf(id, 'viewing'))!)).toBe(true);
});

test('freeing up space removes kept copies, and never a video that is not uploaded', async () => {
  const { rider, base, disk, uploads, launch, add } = await openLibrary();
  const keeper = await launch();
  const { id: arenaId } = await base.records.create('arena', { name: 'Lone Star' });
  await keeper.setKept('arenaIds', [arenaId], true);
  await add(makeVideo(20_000, 1), { arenaId });
  const [uploaded] = base.records.all('video');
  await eventually(() => expect(uploads.queue.get(uploaded!.id)).toBeUndefined());
  expect(playableVariant(keeper.shelf.of(uploaded!.id))).toBeDefined();

  base.network.set({ online: false });
  const onlyCopy = makeVideo(20_000, 2);
  const { videoId } = (await add(onlyCopy, { arenaId })) as { videoId: string };
  await keeper.freeUpSpace();
  expect([...disk.data.keys()].filter((path) => path.startsWith('library/'))).toEqual([]);

  base.network.set({ online: true });
  const { blobUrl } = await untilVideo(rider, videoId);
  expect((await download(rider.url, blobUrl)).bytes.equals(onlyCopy)).toBe(true);
});
