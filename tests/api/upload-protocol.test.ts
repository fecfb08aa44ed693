import { randomBytes, randomUUID } from 'node:crypto';
import { CHUNK_UNIT as UNIT, MAX_CHUNK_BYTES } from '@barrel/domain/upload/protocol';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  blockHashOf,
  download,
  makeJpeg,
  makeVideo,
  openChunk,
  putChunk,
  sha256Of,
  untilVideo,
  uploadVideo,
} from '../support/media';
import { PATIENTLY } from '../support/media-storage';
import { startTestServer, type TestRider, type TestServer } from '../support/server';

const LIMIT = 524_288_000;
const date = '2026-05-02';
const file = makeVideo(4 * UNIT + 1000);
let server: TestServer;
let rider: TestRider;

beforeAll(async () => {
  server = await startTestServer();
  rider = await server.signUp();
});
afterAll(() => server.close());

const create = (bytes = file) => rider.create('/videos', { date, sizeBytes: bytes.length });
const received = async (uploadUrl: string) => (await rider.get(uploadUrl)).body.received;
const unseen = (id = randomUUID()) => ({ id, uploadUrl: `/videos/${id}/upload` });

describe('POST /videos', () => {
  test('is 201 with an uploadUrl, and a repeat is 200 and changes nothing', async () => {
    const { id, uploadUrl } = unseen();
    const first = await rider.post('/videos', { id, date, sizeBytes: 1000, notes: 'first' });
    expect(first).toMatchObject({ status: 201, body: { id, status: 'uploading', uploadUrl } });
    const repeat = await rider.post('/videos', { id, date, sizeBytes: 2000, notes: 'second' });
    expect(repeat).toMatchObject({ status: 200, body: first.body });
  });

  test('takes 500 MiB, and refuses one byte more and an empty file', async () => {
    const largest = await rider.create('/videos', { date, sizeBytes: LIMIT });
    await rider.delete(`/videos/${largest.id}`);
    const { id } = unseen();
    const over = await rider.post('/videos', { id, date, sizeBytes: LIMIT + 1 });
    expect(over).toMatchObject({ status: 413, body: { code: 'too_large' } });
    expect(over.body.message).toContain('500 MB');
    expect((await rider.get(`/videos/${id}`)).status).toBe(404);
    const empty = await rider.post('/videos', { date, sizeBytes: 0 });
    expect([empty.status, empty.body.message]).toEqual([400, 'sizeBytes: This file is empty']);
  });

  test('the limit holds for sync too', async () => {
    const fields = { date, sizeBytes: LIMIT + 1 };
    const edit = { editId: randomUUID(), kind: 'video', id: randomUUID(), baseUpdatedAt: null };
    const { results } = await rider.create('/sync', { edits: [{ ...edit, fields }] });
    expect(results[0]).toMatchObject({ outcome: 'refused', refusal: { code: 'too_large' } });
  });
});

describe('a chunk', () => {
  test('is counted once, in any order, with ranges merged and sorted', async () => {
    const { id, uploadUrl } = await create();
    const progress = { status: 'uploading', sizeBytes: file.length };
    expect((await rider.get(uploadUrl)).body).toEqual({
      ...progress,
      received: [],
      lastByteAt: null,
    });
    expect(await putChunk(rider, uploadUrl, file, 4 * UNIT)).toEqual({
      status: 200,
      body: { id, status: 'uploading', receivedBytes: 1000 },
    });
    await putChunk(rider, uploadUrl, file, UNIT, 2 * UNIT);
    expect((await putChunk(rider, uploadUrl, file, 0, 2 * UNIT)).body.receivedBytes).toBe(
      2 * UNIT + 1000,
    );
    expect((await rider.get(uploadUrl)).body).toEqual({
      ...progress,
      received: [
        [0, 2 * UNIT],
        [4 * UNIT, file.length],
      ],
      lastByteAt: expect.stringMatching(/^\d{4}-.*Z$/),
    });
  });

  test('fault 5: one that is cut short, empty, too long or flipped is not counted', async () => {
    const { uploadUrl } = await create();
    const flipped = Buffer.from(file.subarray(0, UNIT));
    flipped[77] ^= 1;
    for (const [body, code] of [
      [flipped, 'wrong_digest'],
      [file.subarray(0, UNIT - 1), 'wrong_length'],
      [file.subarray(0, UNIT + 1), 'wrong_length'],
      [Buffer.alloc(0), 'wrong_length'],
    ] as const) {
      const refusal = { status: 422, body: { code } };
      expect(await putChunk(rider, uploadUrl, file, 0, UNIT, { body })).toMatchObject(refusal);
      const withNoLength = openChunk(rider, uploadUrl, file, 0, UNIT);
      withNoLength.request.write(body);
      withNoLength.request.end();
      expect(await withNoLength.reply).toMatchObject(refusal);
    }
    expect(await received(uploadUrl)).toEqual([]);
    expect((await putChunk(rider, uploadUrl, file, 0, UNIT)).status).toBe(200);
  });

  test('that has stalled shows in lastByteAt, and blocks no resend of its range', async () => {
    const { id, uploadUrl } = await create();
    const stalled = openChunk(rider, uploadUrl, file, 0, 2 * UNIT);
    stalled.request.write(Buffer.alloc(UNIT));
    await expect
      .poll(async () => (await rider.get(uploadUrl)).body.lastByteAt, PATIENTLY)
      .not.toBeNull();
    expect(await received(uploadUrl)).toEqual([]);
    expect((await putChunk(rider, uploadUrl, file)).status).toBe(200);
    stalled.request.end(Buffer.alloc(UNIT));
    expect((await stalled.reply).status).toBe(422);
    expect((await rider.create(`/videos/${id}/complete`, {})).sha256).toBe(sha256Of(file));
  });

  test.each([
    [`bytes 1-${UNIT}/${file.length}`, 400],
    [`bytes 0-${UNIT - 2}/${file.length}`, 400],
    [`bytes 0-${UNIT - 1}/*`, 400],
    [`bytes ${UNIT}-0/${file.length}`, 400],
    [`bytes 0-${UNIT - 1}/100`, 400],
    ['', 400],
    [`bytes 0-${UNIT - 1}/${file.length + 1}`, 422],
    [`bytes 0-${MAX_CHUNK_BYTES + UNIT - 1}/${LIMIT}`, 413],
    [`bytes 0-${UNIT - 1}/${LIMIT + 1}`, 413],
  ])('with Content-Range "%s" is %i', async (range, status) => {
    const { uploadUrl } = await create();
    const headers = { 'content-range': range };
    expect((await putChunk(rider, uploadUrl, file, 0, UNIT, { headers })).status).toBe(status);
    expect(await received(uploadUrl)).toEqual([]);
  });

  test('needs a SHA-256 digest, among others or alone, and takes any content type', async () => {
    const { uploadUrl } = await create();
    const send = async (headers: Record<string, string>) =>
      (await putChunk(rider, uploadUrl, file, 0, UNIT, { headers })).status;
    const digest = Buffer.from(sha256Of(file.subarray(0, UNIT)), 'hex').toString('base64');
    expect(await send({ 'content-digest': 'md5=:AAAA:' })).toBe(400);
    expect(await send({ 'content-digest': `md5=:AAAA:, sha-256=:${digest}:` })).toBe(200);
    for (const type of ['application/json', 'text/plain', 'video/mp4']) {
      expect(await send({ 'content-type': type })).toBe(200);
    }
  });

  test('never changes an acknowledged byte, before or after the video is ready', async () => {
    const { id, uploadUrl } = await create();
    await putChunk(rider, uploadUrl, file, 0, UNIT);
    await putChunk(rider, uploadUrl, file, 2 * UNIT, 3 * UNIT);
    const other = Buffer.from(file)
      .fill(7, 0, UNIT)
      .fill(7, 2 * UNIT, 3 * UNIT);
    expect((await putChunk(rider, uploadUrl, other)).status).toBe(200);
    const { blobUrl } = await rider.create(`/videos/${id}/complete`, {});
    const late = await putChunk(rider, uploadUrl, other);
    expect(late.body).toEqual({ id, status: 'ready', receivedBytes: file.length });
    expect(sha256Of((await download(rider.url, blobUrl)).bytes)).toBe(sha256Of(file));
  });

  test('may come before its record, whose links may name what has not synced', async () => {
    const { id, uploadUrl } = unseen();
    expect((await rider.get(uploadUrl)).status).toBe(404);
    expect((await putChunk(rider, uploadUrl, file)).body.receivedBytes).toBe(file.length);
    expect((await rider.post(`/videos/${id}/complete`)).status).toBe(404);
    const wrong = await rider.post('/videos', { id, date, sizeBytes: 5 });
    expect(wrong).toMatchObject({ status: 409, body: { code: 'size_mismatch' } });

    const fields = { date, sizeBytes: file.length, runId: randomUUID() };
    const edit = { editId: randomUUID(), kind: 'video', id, baseUpdatedAt: null, fields };
    await rider.create('/sync', { edits: [edit] });
    expect(await untilVideo(rider, id)).toMatchObject({ ...fields, sha256: sha256Of(file) });
  });

  test("goes only to its sender's own account", async () => {
    const { id, uploadUrl } = await create();
    const stranger = await server.signUp();
    expect((await stranger.get(uploadUrl)).status).toBe(404);
    expect((await stranger.post(`/videos/${id}/complete`)).status).toBe(404);
    await putChunk(stranger, uploadUrl, file);
    await stranger.delete(`/videos/${id}`);
    expect(await received(uploadUrl)).toEqual([]);
    expect((await putChunk({ ...rider, token: 'none' }, uploadUrl, file)).status).toBe(401);
  });
});

describe('complete', () => {
  test('names what is missing, then gives the ready video, and is safe to repeat', async () => {
    const large = makeVideo(MAX_CHUNK_BYTES + 3 * UNIT + 5);
    const { id, uploadUrl } = await create(large);
    await putChunk(rider, uploadUrl, large, UNIT, UNIT + MAX_CHUNK_BYTES);
    const missing = [
      [0, UNIT],
      [UNIT + MAX_CHUNK_BYTES, large.length],
    ];
    const early = await rider.post(`/videos/${id}/complete`);
    expect(early).toMatchObject({ status: 409, body: { code: 'incomplete', missing } });

    for (const [start, end] of missing) await putChunk(rider, uploadUrl, large, start, end);
    const replies = await Promise.all([1, 2, 3].map(() => rider.post(`/videos/${id}/complete`)));
    const hashes = { sha256: sha256Of(large), blockHash: blockHashOf(large) };
    const body = { id, status: 'ready', sizeBytes: large.length, durationSec: 2, ...hashes };
    for (const reply of replies) expect(reply).toMatchObject({ status: 200, body });
    expect(await received(uploadUrl)).toEqual([[0, large.length]]);
  });

  test('need not be called', async () => {
    const { id, uploadUrl } = await create();
    await putChunk(rider, uploadUrl, file);
    expect((await untilVideo(rider, id)).sha256).toBe(sha256Of(file));
  });

  test.each([
    ['noise', async () => randomBytes(UNIT)],
    ['one byte', async () => Buffer.from('x')],
    ['a photo', () => makeJpeg()],
    ['a recording cut before its index', async () => file.subarray(0, 32)],
  ])('says that %s is not a video', async (_, make) => {
    const bytes = await make();
    const { id, uploadUrl } = await create(bytes);
    await putChunk(rider, uploadUrl, bytes);
    for (let times = 0; times < 2; times++) {
      const reply = await rider.post(`/videos/${id}/complete`);
      expect(reply).toMatchObject({ status: 422, body: { code: 'not_a_video' } });
      expect(reply.body.message).toContain('not a video');
    }
    expect((await rider.get(`/videos/${id}`)).body).toMatchObject({
      status: 'failed',
      blobUrl: null,
    });
  });

  test('leaves the size and the duration to the server, whatever an edit says', async () => {
    const { id } = await uploadVideo(rider, file, { durationSec: 99 });
    const video = await untilVideo(rider, id, { hasViewingCopy: true });
    const edit = { ...video, notes: 'Wide', sizeBytes: 5, durationSec: 7, status: 'failed' };
    expect(await rider.ok('PUT', `/videos/${id}`, edit)).toMatchObject({
      notes: 'Wide',
      sizeBytes: file.length,
      durationSec: 2,
      status: 'ready',
    });
  });
});

describe('restart', () => {
  test('lets a file that failed be sent again', async () => {
    const { id, uploadUrl } = await create();
    await putChunk(rider, uploadUrl, Buffer.alloc(file.length));
    await untilVideo(rider, id, { status: 'failed' });
    expect(await rider.ok('POST', `/videos/${id}/restart`)).toMatchObject({
      status: 'uploading',
      failure: null,
    });
    await putChunk(rider, uploadUrl, file);
    expect((await untilVideo(rider, id)).sha256).toBe(sha256Of(file));
  });

  test('discards a ready file only when given its hash, so a late repeat does no harm', async () => {
    const { id, uploadUrl, blockHash } = await uploadVideo(
      rider,
      makeVideo(file.length, 'misread'),
    );
    const restart = (body: object) => rider.create(`/videos/${id}/restart`, body);
    expect((await restart({})).status).toBe('ready');
    expect(await restart({ blockHash })).toMatchObject({
      status: 'uploading',
      sha256: null,
      playUrl: null,
    });
    await putChunk(rider, uploadUrl, file, 0, UNIT);
    await restart({ blockHash });
    expect(await received(uploadUrl)).toEqual([[0, UNIT]]);
    await putChunk(rider, uploadUrl, file);
    await untilVideo(rider, id);
    const { blobUrl } = await restart({ blockHash });
    expect(sha256Of((await download(rider.url, blobUrl)).bytes)).toBe(sha256Of(file));
  });
});

describe('fault 15: DELETE', () => {
  test.each(['an unseen id', 'early chunks', 'a partial upload', 'a ready video'])(
    'of %s is 204, and nothing reappears',
    async (what) => {
      const { id, uploadUrl } = unseen();
      const draft = { id, date, sizeBytes: file.length };
      if (what === 'a ready video') await uploadVideo(rider, file, { id });
      if (what === 'a partial upload') await rider.create('/videos', draft);
      if (what !== 'an unseen id') await putChunk(rider, uploadUrl, file, 0, UNIT);
      for (let times = 0; times < 2; times++)
        expect((await rider.delete(`/videos/${id}`)).status).toBe(204);

      expect(await putChunk(rider, uploadUrl, file)).toMatchObject({
        status: 410,
        body: { code: 'gone' },
      });
      expect((await rider.post('/videos', draft)).status).toBe(410);
      expect((await rider.post(`/videos/${id}/complete`)).status).toBe(410);
      expect((await rider.get(uploadUrl)).status).toBe(410);
      expect((await rider.get(`/videos/${id}`)).status).toBe(404);
      expect((await rider.list('/videos')).map((video) => video.id)).not.toContain(id);
    },
  );

  test('refuses a chunk that was already on its way', async () => {
    const { id, uploadUrl } = await create();
    const slow = openChunk(rider, uploadUrl, file);
    slow.request.write(file.subarray(0, UNIT));
    await expect
      .poll(async () => (await rider.get(uploadUrl)).body.lastByteAt, PATIENTLY)
      .not.toBeNull();
    await rider.delete(`/videos/${id}`);
    slow.request.end(file.subarray(UNIT));
    expect((await slow.reply).status).toBe(410);
  });
});
