import { randomUUID } from 'node:crypto';
import { CHUNK_UNIT as UNIT } from '@barrel/domain/upload/protocol';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  download,
  makeVideo,
  putChunk,
  sha256Of,
  untilVideo,
  uploadPhoto,
  uploadVideo,
} from '../support/media';
import { PATIENTLY, passDays, storedFor } from '../support/media-storage';
import { PASSWORD, startTestServer, type TestRider, type TestServer } from '../support/server';

const file = makeVideo(12 * UNIT);
let server: TestServer;
let rider: TestRider;

beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (rider = await server.signUp()));
afterAll(() => server.close());

async function halfSent() {
  const video = await rider.create('/videos', { date: '2026-05-02', sizeBytes: file.length });
  await putChunk(rider, video.uploadUrl, file, 0, UNIT);
  return video;
}
async function settled(fields = {}) {
  const { id } = await uploadVideo(rider, file, fields);
  return untilVideo(rider, id, { hasViewingCopy: true });
}
const received = async (uploadUrl: string) => (await rider.get(uploadUrl)).body.received;
const trash = () => rider.list('/videos?trashed=true');

test('a deleted video restores for 30 days, and then its bytes are gone', async () => {
  const { id } = await settled();
  await uploadPhoto(rider, undefined, { videoId: id });
  await rider.delete(`/videos/${id}`);
  await passDays(server, 29);
  expect(await trash()).toMatchObject([{ id, trashedAt: expect.any(String) }]);
  const restored = await rider.ok('POST', `/videos/${id}/restore`);
  expect(restored).toMatchObject({ status: 'ready', trashed: false, trashedAt: null });

  await rider.delete(`/videos/${id}`);
  await passDays(server, 29);
  const [{ blobUrl }] = await trash();
  expect(sha256Of((await download(server.url, blobUrl)).bytes)).toBe(sha256Of(file));
  await passDays(server, 2);
  expect(await trash()).toEqual([]);
  expect(await storedFor(server, rider.id)).toEqual([]);
  expect((await download(server.url, blobUrl)).status).toBe(404);
  expect((await rider.post(`/videos/${id}/restore`)).status).toBe(410);
});

test("a horse's videos are trashed with it; a sync edit restores, and a sync delete is final", async () => {
  const horse = await rider.create('/horses', { name: 'Dusty', sex: 'mare' });
  const { id } = await settled({ horseId: horse.id });
  await rider.delete(`/horses/${horse.id}`);
  const edit = async (base: { updatedAt: string }, fields: object | null) => {
    const change = {
      editId: randomUUID(),
      kind: 'video',
      id,
      baseUpdatedAt: base.updatedAt,
      fields,
    };
    return (await rider.create('/sync', { edits: [change] })).results[0].record;
  };
  const [trashed] = await trash();
  const restored = await edit(trashed, { ...trashed, trashed: false });
  await passDays(server, 31);
  expect(await storedFor(server, id)).toEqual(['original', 'viewing']);
  await edit(restored, null);
  await expect.poll(() => storedFor(server, id), PATIENTLY).toEqual([]);
});

test('fault 15: deleting mid-upload drops the bytes, and a restore starts from nothing', async () => {
  const { id, uploadUrl } = await halfSent();
  await rider.delete(`/videos/${id}`);
  await expect.poll(() => storedFor(server, id), PATIENTLY).toEqual([]);
  await rider.ok('POST', `/videos/${id}/restore`);
  expect(await received(uploadUrl)).toEqual([]);
  await putChunk(rider, uploadUrl, file);
  expect((await untilVideo(rider, id)).sha256).toBe(sha256Of(file));
});

test('unfinished bytes go after 30 idle days, and the record stays', async () => {
  const { id, uploadUrl } = await halfSent();
  await putChunk(rider, `/videos/${randomUUID()}/upload`, file);
  await passDays(server, 31);
  expect(await storedFor(server, rider.id)).toEqual([]);
  expect((await rider.get(uploadUrl)).body).toMatchObject({ status: 'uploading', received: [] });
  await putChunk(rider, uploadUrl, file);
  expect((await untilVideo(rider, id)).sha256).toBe(sha256Of(file));
});

test('fault 17: clean-up and ten restarts mid-upload leave the file whole and nothing else', async () => {
  const { id, uploadUrl } = await halfSent();
  for (let unit = 1; unit <= 10; unit++) {
    await server.restart();
    await passDays(server, 20);
    await putChunk(rider, uploadUrl, file, unit * UNIT, (unit + 1) * UNIT);
  }
  await putChunk(rider, uploadUrl, file, 11 * UNIT);
  expect((await untilVideo(rider, id)).sha256).toBe(sha256Of(file));
  await expect.poll(() => storedFor(server, id), PATIENTLY).toEqual(['original', 'viewing']);
});

test("deleting the account removes all of her media and nobody else's, even across a restart", async () => {
  const other = await uploadVideo(await server.signUp());
  await Promise.all([settled(), halfSent(), uploadPhoto(rider)]);
  await server.backend.media.keepingFiles(async () => {
    await rider.create('/auth/delete-account', { password: PASSWORD });
    await passDays(server, 0);
    expect(await storedFor(server, rider.id)).toContain('original');
  });
  await server.restart();
  await passDays(server, 1);
  expect(await storedFor(server, rider.id)).toEqual([]);
  expect(await storedFor(server, other.id)).toContain('original');
});

test('after a restore, an upload that was under way is sent again', async () => {
  const [ready, { id, uploadUrl }] = await Promise.all([settled(), halfSent()]);
  const { media } = server.backend;
  const stray = await media.store.read((await media.originalKey(rider.id, ready.id))!);
  await media.store.write(`${rider.id}/later/original`, stray, file.length);
  await media.afterRestore();
  expect(await storedFor(server, `${rider.id}/later`)).toEqual([]);
  expect((await download(server.url, ready.blobUrl)).status).toBe(200);
  expect(await received(uploadUrl)).toEqual([]);
  await putChunk(rider, uploadUrl, file);
  expect((await untilVideo(rider, id)).sha256).toBe(sha256Of(file));
});
