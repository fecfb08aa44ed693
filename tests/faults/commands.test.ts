import { MAX_FILE_BYTES } from '@barrel/domain/upload/protocol';
import { expect, test } from 'vitest';
import { makeVideo, sha256Of } from '../support/media';
import { isChunk } from '../support/uploader';
import { clip, setUpWorld, shortClip } from './world';

const world = setUpWorld();

test('an empty file, or one over 500 MB, is refused when added and left where it was', async () => {
  const { uploads, files } = world.phone;
  const add = (size: number) =>
    uploads.addVideo({ ...files.pick(shortClip), size }, { date: '2026-05-02' });
  await expect(add(0)).rejects.toThrow('This file is empty.');
  await expect(add(MAX_FILE_BYTES.video + 1)).rejects.toThrow('is 501 MB. The limit is 500 MB.');
  expect([files.cache.size, files.data.size]).toEqual([2, 0]);
});

test('it shows percent and time left, and a pause outlives a relaunch', async () => {
  const { phone } = world;
  const id = await phone.film(clip);
  await phone.untilPercent(id, 50);
  const state = phone.stateOf(id);
  expect(state?.tag === 'sending' && state.secondsLeft).toBeOneOf([1, 2, 3]);
  await phone.queue.pause(id);
  phone.delivered.length = 0;
  await phone.relaunch();
  await phone.clock.pass(60_000);
  expect([phone.stateOf(id), phone.delivered.length]).toEqual([{ tag: 'paused' }, 0]);
  expect(phone.queue.get(id)!.percent).toBeGreaterThanOrEqual(50);
  await phone.queue.resume(id);
  await world.expectArrived(id);
});

test('"send first" overtakes the running upload, and wastes none of it', async () => {
  const { phone } = world;
  const [first, second] = [await phone.film(clip), await phone.film(shortClip)];
  await phone.untilPercent(first, 10);
  await phone.queue.sendFirst(second);
  await phone.untilPercent(second, 100);
  expect(phone.queue.get(first)!.percent).toBeLessThan(100);
  await world.expectArrived(first);
  expect(phone.asked.filter(isChunk).length).toBe(phone.delivered.filter(isChunk).length);
});

test('"Wi-Fi only" stops on mobile data, also after a relaunch, except for "send this one now"', async () => {
  const { phone } = world;
  await phone.uploads.setWifiOnly(true);
  const [first, second] = [await phone.film(clip), await phone.film(shortClip)];
  await phone.untilPercent(first, 10);
  phone.network.set({ metered: true });
  phone.delivered.length = 0;
  await phone.clock.pass(5000);
  await phone.relaunch();
  await phone.queue.whenIdle();
  expect([phone.stateOf(first), phone.delivered.length]).toEqual([
    { tag: 'waiting', on: 'wifi' },
    0,
  ]);
  expect(phone.queue.lender.parcels()).toEqual([]);
  await phone.queue.sendNow(second);
  await phone.clock.until(() => !phone.queue.get(second));
  expect(phone.delivered.some(({ path }) => path.includes(first))).toBe(false);
  phone.network.set({ metered: false });
  await world.expectArrived(first);
});

test('a background task can wait until all is sent, or until the signal is gone', async () => {
  const { phone } = world;
  const untilIdle = async () => {
    let idle = false;
    void phone.queue.whenIdle().then(() => (idle = true));
    await phone.clock.until(() => idle);
  };
  phone.signal = false;
  const id = await phone.film(shortClip);
  await untilIdle();
  expect(phone.stateOf(id)).toEqual({ tag: 'waiting', on: 'signal' });
  phone.signal = true;
  phone.queue.wake();
  await untilIdle();
  expect([phone.files.data.size, phone.rider.records.get('video', id)?.status]).toEqual([
    0,
    'ready',
  ]);
});

test('nothing of a lent upload is sent until it is reclaimed', async () => {
  const { phone } = world;
  const id = await phone.film(clip, { notes: 'as filmed' });
  await phone.untilPercent(id, 30);
  phone.queue.lender.lend(id);
  await phone.rider.records.update('video', id, { notes: 'edited' });
  phone.delivered.length = 0;
  await phone.clock.pass(60_000);
  expect([phone.stateOf(id), phone.delivered.length]).toEqual([{ tag: 'handedOver' }, 0]);
  expect(phone.queue.lender.parcels()).toMatchObject([{ createBody: { id, notes: 'as filmed' } }]);
  phone.queue.lender.reclaim(id);
  await world.expectArrived(id);
  expect(phone.chunkBytesDelivered()).toBeLessThan(0.71 * clip.length);
});

test('a hook may keep the file before the queue lets go of it', async () => {
  const { queue, files } = world.phone;
  let kept: Uint8Array | undefined;
  queue.onReady(async ({ path, sizeBytes }) => (kept = await files.read(path, 0, sizeBytes)));
  await world.expectArrived(await world.phone.film(shortClip), shortClip);
  expect(sha256Of(kept!)).toBe(sha256Of(shortClip));
});

test('a file is known again by its bytes, while queued and once uploaded', async () => {
  const { phone } = world;
  const find = (bytes: Buffer) =>
    phone.uploads.findDuplicate({
      size: bytes.length,
      read: async (start, end) => bytes.subarray(start, end),
    });
  const id = await phone.film(shortClip);
  expect(await find(shortClip)).toBe(id);
  await phone.untilEmpty();
  expect([await find(shortClip), await find(makeVideo(shortClip.length, 9))]).toEqual([
    id,
    undefined,
  ]);
});
