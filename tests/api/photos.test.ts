import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  blockHashOf,
  download,
  makeJpeg,
  makeVideo,
  putChunk,
  uploadPhoto,
  uploadVideo,
} from '../support/media';
import { PATIENTLY, passDays, storedFor } from '../support/media-storage';
import { startTestServer, type TestRider, type TestServer } from '../support/server';

let server: TestServer;
let rider: TestRider;

beforeAll(async () => {
  server = await startTestServer();
  rider = await server.signUp();
});
afterAll(() => server.close());

const shapeAt = async (url: string) => sharp((await download(server.url, url)).bytes).metadata();

test('a photo is resized, turned upright and stripped of its metadata', async () => {
  const sent = await makeJpeg({ width: 3000, height: 1500, orientation: 6, located: true });
  expect(sent.includes('Barn camera')).toBe(true);
  const { id, url, ...photo } = await uploadPhoto(rider, sent);
  expect(photo).toMatchObject({
    ref: `/photos/${id}`,
    sizeBytes: sent.length,
    blockHash: blockHashOf(sent),
  });
  expect((await rider.ok('GET', photo.ref)).url).toBe(url);
  const { width, height, format, exif } = await shapeAt(url);
  expect([width, height, format, exif]).toEqual([1024, 2048, 'jpeg', undefined]);
  await expect.poll(() => storedFor(server, id), PATIENTLY).toEqual(['photo']);
  expect((await (await server.signUp()).get(photo.ref)).status).toBe(404);
});

test('a file that is no photo, or has too many pixels or bytes, is refused in words', async () => {
  const jpeg = await makeJpeg();
  const huge = Buffer.from(jpeg);
  huge.writeUInt32BE((9000 << 16) | 9000, huge.lastIndexOf('ffc00011', undefined, 'hex') + 5);
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [makeVideo(), svg, jpeg.subarray(0, -200)]) {
    await expect(uploadPhoto(rider, bytes)).rejects.toThrow(/422 .*not_a_photo/);
  }
  await expect(uploadPhoto(rider, huge)).rejects.toThrow(/422 .*64 megapixels/);
  expect((await rider.post('/photos', { sizeBytes: 31 * 2 ** 20 })).status).toBe(413);
});

test('its bytes may come first, a repeat makes nothing, and a deleted one stays deleted', async () => {
  const [id, bytes] = [randomUUID(), await makeJpeg()];
  const draft = { id, sizeBytes: bytes.length };
  await putChunk(rider, `/photos/${id}/upload`, bytes);
  expect((await rider.post('/photos', draft)).status).toBe(201);
  expect((await rider.post('/photos', draft)).status).toBe(200);
  const { url } = await rider.ok('POST', `/photos/${id}/complete`);
  expect((await rider.delete(`/photos/${id}`)).status).toBe(204);
  expect((await download(server.url, url)).status).toBe(404);
  expect((await rider.post('/photos', draft)).status).toBe(410);
  expect((await putChunk(rider, `/photos/${id}/upload`, bytes)).status).toBe(410);
});

test.each(['before', 'after'])("a photo sent %s its video is that video's poster", async (when) => {
  const videoId = randomUUID();
  const steps = [
    async () => uploadPhoto(rider, await makeJpeg({ width: 123 }), { videoId }),
    () => uploadVideo(rider, makeVideo(), { id: videoId }),
  ];
  for (const step of when === 'before' ? steps : steps.reverse()) await step();
  const { posterUrl } = await rider.ok('GET', `/videos/${videoId}`);
  expect((await shapeAt(posterUrl)).width).toBe(123);
});

test('a photo goes once nothing has named it for 30 days', async () => {
  const video = await uploadVideo(rider);
  const poster = await uploadPhoto(rider, undefined, { videoId: video.id });
  const [onHorse, listed, unused] = await Promise.all([1, 2, 3].map(() => uploadPhoto(rider)));
  const horse = await rider.create('/horses', {
    name: 'Dusty',
    sex: 'mare',
    photoUrl: onHorse.ref,
  });
  server.backend.media.keepPhotosNamedBy(async () => [listed.id]);
  const statuses = () =>
    Promise.all(
      [poster, listed, onHorse, unused].map(async ({ ref }) => (await rider.get(ref)).status),
    );

  await passDays(server, 29);
  expect(await statuses()).toEqual([200, 200, 200, 200]);
  await rider.ok('PUT', `/horses/${horse.id}`, { ...horse, photoUrl: null });
  await passDays(server, 2);
  expect(await statuses()).toEqual([200, 200, 200, 404]);
  expect(await storedFor(server, unused.id)).toEqual([]);
  await passDays(server, 31);
  expect(await statuses()).toEqual([200, 200, 404, 404]);
});
