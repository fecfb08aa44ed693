import { randomUUID } from 'node:crypto';
import { DISK_MARGIN_BYTES } from '@barrel/backend/features/media/space';
import { CHUNK_UNIT as UNIT } from '@barrel/domain/upload/protocol';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { makeVideo, putChunk, sha256Of, untilVideo, uploadVideo } from '../support/media';
import { startTestServer, type TestRider, type TestServer } from '../support/server';

const file = makeVideo(4 * UNIT);
const draft = { date: '2026-05-02', sizeBytes: file.length };
const diskFull = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
let server: TestServer;
let rider: TestRider;

beforeEach(async () => {
  server = await startTestServer({
    env: { RIDER_QUOTA_GB: String((2.5 * file.length) / 2 ** 30) },
  });
  rider = await server.signUp();
});
afterEach(() => server.close());

test('fault 12: the quota counts open uploads, refuses no synced record, and frees at once', async () => {
  await uploadVideo(rider, file);
  const raced = await Promise.all([1, 2, 3].map(() => rider.post('/videos', draft)));
  expect(raced.map((reply) => reply.status).sort()).toEqual([201, 507, 507]);
  expect(await rider.list('/videos')).toHaveLength(2);
  expect((await rider.post('/photos', draft)).body.code).toBe('quota_exceeded');
  expect((await (await server.signUp()).post('/videos', draft)).status).toBe(201);

  const id = randomUUID();
  const edit = { editId: randomUUID(), kind: 'video', id, baseUpdatedAt: null, fields: draft };
  expect((await rider.create('/sync', { edits: [edit] })).results[0].outcome).toBe('applied');
  const send = () => putChunk(rider, `/videos/${id}/upload`, file);
  expect(await send()).toMatchObject({
    status: 507,
    body: { message: 'Your cloud storage is full' },
  });
  await rider.delete(`/videos/${raced.find((reply) => reply.status === 201)!.body.id}`);
  expect((await send()).status).toBe(200);
});

test('fault 12: disk space that is promised to one upload is not given to another', async () => {
  vi.spyOn(server.backend.media.store, 'freeBytes').mockResolvedValue(
    DISK_MARGIN_BYTES + file.length + 1,
  );
  const { id, uploadUrl } = await rider.create('/videos', draft);
  const refused = await (await server.signUp()).post('/videos', draft);
  expect(refused).toMatchObject({ status: 507, body: { code: 'no_space' } });
  await putChunk(rider, uploadUrl, file);
  expect((await untilVideo(rider, id)).sha256).toBe(sha256Of(file));
});

test('fault 12: a disk that fills mid-chunk or mid-finish is 507, and loses nothing', async () => {
  const { store } = server.backend.media;
  const { id, uploadUrl } = await rider.create('/videos', draft);
  await putChunk(rider, uploadUrl, file, 0, UNIT);
  vi.spyOn(store, 'writePiece').mockRejectedValueOnce(diskFull);
  expect((await putChunk(rider, uploadUrl, file, UNIT)).status).toBe(507);
  expect((await rider.get(uploadUrl)).body.received).toEqual([[0, UNIT]]);

  const keep = vi.spyOn(store, 'keep').mockRejectedValue(diskFull);
  await putChunk(rider, uploadUrl, file, UNIT);
  expect((await rider.post(`/videos/${id}/complete`)).status).toBe(507);
  keep.mockRejectedValue(new Error('The store is down'));
  await expect.poll(async () => (await rider.post(`/videos/${id}/complete`)).status).toBe(503);
  keep.mockRestore();
  expect((await untilVideo(rider, id)).sha256).toBe(sha256Of(file));
});

test('fault 2: a server that stops between storing the file and saying so finishes by itself', async () => {
  const { store } = server.backend.media;
  const keep = store.keep.bind(store);
  const kept = new Promise((resolve) => {
    vi.spyOn(store, 'keep').mockImplementation(async (key, gathered, signal) => {
      resolve(await keep(key, gathered, signal));
      throw new Error('Stopped here');
    });
  });
  const { id, uploadUrl } = await rider.create('/videos', draft);
  await putChunk(rider, uploadUrl, file);
  await kept;
  await server.restart();
  expect((await untilVideo(rider, id)).sha256).toBe(sha256Of(file));
});

test('bytes that the store has lost are asked for again', async () => {
  const [id, { context, media }] = [randomUUID(), server.backend];
  await putChunk(rider, `/videos/${id}/upload`, file);
  const { folder } = await context.db
    .selectFrom('uploads')
    .select('folder')
    .executeTakeFirstOrThrow();
  await media.store.removePieces(folder);
  await rider.create('/videos', { id, ...draft });
  const reply = await rider.post(`/videos/${id}/complete`);
  expect(reply).toMatchObject({ status: 409, body: { missing: [[0, file.length]] } });
});
