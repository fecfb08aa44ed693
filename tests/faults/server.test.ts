import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DiskStore } from '@barrel/backend/storage/media/disk-store';
import { FILE_FAILURES } from '@barrel/domain/upload/protocol';
import { afterAll, expect, test, vi } from 'vitest';
import { statusOf, type Upload } from '@/core/uploads';
import { makeJpeg } from '../support/media';
import { answer, isChunk, rangeOf } from '../support/uploader';
import { clip, setUpWorld, shortClip } from './world';

const folder = mkdtempSync(path.join(tmpdir(), 'barrel-'));
afterAll(() => rm(folder, { recursive: true, force: true }));
const store = new DiskStore(folder);
const world = setUpWorld({ media: { store } });

test('eight server errors in a row fail it, and a reconnect or a launch tries again', async () => {
  const { phone } = world;
  const told = vi.fn();
  phone.queue.onFailed(told);
  const times = new Set<number>();
  phone.meddle = () => (times.add(phone.clock.now()), answer(502, 'Bad gateway'));
  const id = await phone.film(shortClip);
  await phone.untilState(id, 'failed');
  expect(phone.stateOf(id)).toMatchObject({ reason: 'server' });
  expect(statusOf(phone.stateOf(id)!)).toBe('failed');
  expect(times.size).toBe(8);
  expect(phone.clock.now()).toBeGreaterThan(60_000);
  expect(told).not.toHaveBeenCalled();

  phone.network.set({ online: true });
  await phone.untilState(id, 'failed');
  expect(times.size).toBeGreaterThanOrEqual(15);
  phone.meddle = (request, pass) => pass(request);
  await phone.relaunch();
  await world.expectArrived(id, shortClip);
});

test('an accepted chunk resets the count of server errors', async () => {
  const { phone } = world;
  let chunks = 0;
  phone.meddle = (request, pass) =>
    isChunk(request) && chunks++ % 5 ? answer(500) : pass(request);
  const id = await phone.film(clip);
  await world.expectArrived(id);
  expect(chunks).toBeGreaterThan(5 * 8);
});

test('Retry-After holds back every upload, even through a wake', async () => {
  const { phone } = world;
  phone.meddle = () => answer(429, '', { 'retry-after': '90' });
  phone.signal = false;
  const [id] = [await phone.film(shortClip), await phone.film(shortClip)];
  phone.signal = true;
  await phone.clock.pass(1000);
  expect(phone.stateOf(id)).toEqual({ tag: 'waiting', on: 'server' });
  phone.meddle = (request, pass) => pass(request);
  phone.queue.wake();
  await phone.clock.pass(85_000);
  expect(phone.delivered.length).toBe(0);
  await world.expectArrived(id, shortClip);
});

test("fault 12: with the server's disk full it says so and keeps the file, and Retry works later", async () => {
  const { phone } = world;
  const full = vi.spyOn(store, 'freeBytes').mockResolvedValue(0);
  const id = await phone.film(shortClip);
  await phone.untilState(id, 'failed');
  full.mockRestore();
  expect(phone.stateOf(id)).toMatchObject({
    reason: 'space',
    message: "The server's disk is full",
  });
  world.expectKept(id, shortClip);
  await phone.queue.retry(id);
  await world.expectArrived(id, shortClip);
});

test('fault 14: the first video is refused, and the second finishes', async () => {
  const { phone, rider } = world;
  const told: Upload[] = [];
  phone.queue.onFailed((upload) => told.push(upload));
  const junk = Buffer.alloc(70_000, 7);
  const [first, second] = [await phone.film(junk), await phone.film(shortClip)];
  await phone.clock.until(() => !phone.queue.get(second) && told.length > 0);
  expect(told).toMatchObject([{ id: first, state: { message: FILE_FAILURES.not_a_video } }]);
  world.expectKept(first, junk);
  expect((await rider.ok('GET', `/videos/${second}`)).status).toBe('ready');

  phone.delivered.length = 0;
  await phone.queue.retry(first);
  await phone.untilState(first, 'failed');
  expect(phone.chunkBytesDelivered()).toBe(junk.length);
});

test('fault 14: a video that only meets server errors holds up no other', async () => {
  const { phone } = world;
  const first = await phone.film(clip);
  phone.meddle = (request, pass) => (request.path.includes(first) ? answer(500) : pass(request));
  const second = await phone.film(shortClip);
  await phone.clock.until(() => !phone.queue.get(second), 10_000);
  expect(statusOf(phone.stateOf(first)!)).toBe('uploading');
});

test('a photo takes the same queue, ahead of videos, through the same faults', async () => {
  const { phone, rider } = world;
  phone.signal = false;
  const videoId = await phone.film(clip);
  const poster = await phone.uploads.addPhoto(phone.files.pick(await makeJpeg(), 'a.jpg'), {
    videoId,
  });
  await phone.relaunch();
  let cuts = 0;
  phone.meddle = (request, pass) =>
    isChunk(request) && rangeOf(request)[0] === 0 && !cuts++ ? Promise.reject() : pass(request);
  phone.signal = true;
  await phone.clock.until(() => !phone.queue.get(poster));
  expect(phone.queue.get(videoId)!.percent).toBeLessThan(100);
  await world.expectArrived(videoId);
  expect((await rider.ok('GET', `/videos/${videoId}`)).hasPoster).toBe(true);
});
