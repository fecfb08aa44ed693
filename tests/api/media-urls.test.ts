import { mediaPath } from '@barrel/domain/upload/media-url';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { download, makeVideo, untilVideo, uploadVideo } from '../support/media';
import { DAY_MS } from '../support/media-storage';
import { startTestServer, type TestRider, type TestServer } from '../support/server';

const SIZE = 5000;
const file = makeVideo(SIZE);
let server: TestServer;
let rider: TestRider;
let id: string;
let blobUrl: string;

beforeAll(async () => {
  server = await startTestServer();
  rider = await server.signUp();
  ({ id, blobUrl } = await uploadVideo(rider, file));
});
afterAll(() => server.close());

const get = (headers: Record<string, string> = {}, method = 'GET') =>
  download(server.url, blobUrl, { method, headers });

test.each(['GET', 'HEAD'])('%s needs no token, and is never compressed', async (method) => {
  const { status, headers, bytes } = await get({ 'accept-encoding': 'gzip' }, method);
  expect([status, bytes]).toEqual([200, method === 'GET' ? file : Buffer.alloc(0)]);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'video/mp4',
    'content-length': String(SIZE),
    'accept-ranges': 'bytes',
  });
  expect(headers.has('content-encoding')).toBe(false);
});

test.each([
  ['bytes=0-1', 0, 2],
  ['bytes=4000-', 4000, SIZE],
  ['bytes=-100', SIZE - 100, SIZE],
  ['bytes=-9000', 0, SIZE],
  ['bytes=4990-9000', 4990, SIZE],
])('Range %s is 206', async (range, start, end) => {
  const { status, headers, bytes } = await get({ range });
  expect([status, bytes]).toEqual([206, file.subarray(start, end)]);
  expect(headers.get('content-range')).toBe(`bytes ${start}-${end - 1}/${SIZE}`);
  expect((await get({ range }, 'HEAD')).headers.get('content-length')).toBe(String(end - start));
});

test('a range past the end is 416, and one that is not understood is ignored', async () => {
  const { status, headers } = await get({ range: `bytes=${SIZE}-` });
  expect([status, headers.get('content-range')]).toEqual([416, `bytes */${SIZE}`]);
  for (const range of ['frames=0-1', 'bytes=soon', 'bytes=0-1,10-11']) {
    expect((await get({ range })).status).toBe(200);
  }
});

test('a player can check that its cached part is still current', async () => {
  const etag = (await get()).headers.get('etag')!;
  expect((await get({ 'if-none-match': etag })).status).toBe(304);
  expect((await get({ range: 'bytes=0-1', 'if-range': etag })).status).toBe(206);
  expect((await get({ range: 'bytes=0-1', 'if-range': '"older"' })).status).toBe(200);
});

test('the original downloads under a name, which stays text', async () => {
  const name = encodeURIComponent('Señor "Dusty"\r\n1/2.MOV');
  const { headers, bytes } = await download(server.url, `${blobUrl}&download=${name}`);
  expect(bytes).toEqual(file);
  expect(headers.get('content-disposition')).toBe(
    `attachment; filename="Se_or  Dusty 1 2.mp4"; filename*=UTF-8''Se%C3%B1or%20%20Dusty%201%202.mp4`,
  );
});

test('the phone signs the same URLs from its pass, and its records hold none', async () => {
  const { playUrl } = await untilVideo(rider, id, { hasViewingCopy: true });
  const { mediaPass, changes } = await rider.create('/sync', {});
  expect(mediaPath(mediaPass, id, 'original')).toBe(blobUrl);
  expect(mediaPath(mediaPass, id, 'viewing')).toBe(playUrl);
  expect(JSON.stringify(changes)).not.toContain('signature');
  expect((await download(server.url, mediaPath(mediaPass, id, 'poster'))).status).toBe(404);
});

test('a signature opens one file alone', async () => {
  const stranger = await server.signUp();
  const { mediaPass } = await stranger.create('/sync', {});
  for (const url of [
    blobUrl.replace('/original', '/viewing'),
    blobUrl.replace('expires=', 'expires=9'),
    blobUrl.replace(/\?.*/, ''),
    mediaPath({ ...mediaPass, ownerId: rider.id }, id, 'original'),
  ]) {
    expect((await download(server.url, url)).status).toBe(403);
  }
  expect((await download(server.url, mediaPath(mediaPass, id, 'original'))).status).toBe(404);
});

test('a URL survives a restart, lasts at least a week, and then expires', async () => {
  await server.restart();
  server.advance(6.9 * DAY_MS);
  expect((await get()).status).toBe(200);
  server.advance(7.2 * DAY_MS);
  expect((await get()).status).toBe(403);
  const fresh = await rider.ok('GET', `/videos/${id}`);
  expect((await download(server.url, fresh.blobUrl)).status).toBe(200);
});
