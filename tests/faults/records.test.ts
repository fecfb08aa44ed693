import { expect, test } from 'vitest';
import { makeJpeg } from '../support/media';
import { PATIENTLY, storedFor } from '../support/media-storage';
import { isChunk } from '../support/uploader';
import { clip, setUpWorld } from './world';

const world = setUpWorld();

async function halfSent(draft = {}) {
  const id = await world.phone.film(clip, draft);
  await world.phone.untilPercent(id, 40);
  return id;
}

async function expectNothingMoreSent() {
  const { phone } = world;
  await phone.clock.pass(0);
  phone.asked.length = 0;
  await phone.relaunch();
  await phone.clock.pass(60_000);
  expect(phone.asked.some(isChunk)).toBe(false);
}

test.each([true, false])(
  'fault 15: cancelled mid-upload (signal: %s), nothing reappears',
  async (signal) => {
    const { phone, rider, server } = world;
    const id = await halfSent();
    phone.signal = signal;
    await phone.uploads.addPhoto(phone.files.pick(await makeJpeg()), { videoId: id });
    await phone.uploads.cancel(id);
    phone.signal = true;
    await expectNothingMoreSent();
    expect([phone.files.data.size, phone.rider.records.all('video')]).toEqual([0, []]);
    expect((await rider.get(`/videos/${id}/upload`)).status).toBe(410);
    expect(await rider.list('/videos?trashed=true')).toEqual([]);
    await expect.poll(() => storedFor(server, id), PATIENTLY).toEqual([]);
  },
);

test('fault 15: trashed here with no signal, it stops and keeps the file; restored, it resumes', async () => {
  const { phone } = world;
  const id = await halfSent();
  phone.signal = false;
  await phone.rider.records.update('video', id, { trashed: true });
  await phone.untilState(id, 'deleted');
  phone.signal = true;
  await expectNothingMoreSent();
  world.expectKept(id);
  await phone.rider.records.update('video', id, { trashed: false });
  await world.expectArrived(id);
});

test('fault 15: deleted on another phone, it stops and asks; "keep" uploads it after all', async () => {
  const { phone, rider } = world;
  const id = await halfSent();
  await rider.ok('DELETE', `/videos/${id}`);
  await phone.clock.until(() => phone.stateOf(id)?.tag === 'deleted', 2000);
  await expectNothingMoreSent();
  expect(await rider.list('/videos')).toEqual([]);
  world.expectKept(id);
  await phone.uploads.keep(id);
  await world.expectArrived(id);
});

test('fault 15: a video that was deleted for good can be kept, as a new one', async () => {
  const { phone, rider } = world;
  const id = await halfSent({ notes: 'clean run' });
  await phone.rider.records.remove('video', id);
  await expectNothingMoreSent();
  await phone.uploads.keep(id);
  await phone.relaunch();
  const [video] = phone.rider.records.all('video');
  expect(await world.expectArrived(video!.id)).toMatchObject({ notes: 'clean run' });
  expect(await rider.list('/videos')).toHaveLength(1);
});

async function runWithVideo() {
  const { records } = world.phone.rider;
  const dusty = await records.create('horse', { name: 'Dusty', sex: 'mare' });
  const run = await records.create('run', { horseId: dusty.id, date: '2026-05-02' });
  return { dusty, run, id: await halfSent({ runId: run.id, horseId: dusty.id }) };
}

test('fault 19: the video follows a run that is edited mid-upload, and keeps its own edits', async () => {
  const { phone } = world;
  const { run, id } = await runWithVideo();
  const { records } = phone.rider;
  phone.signal = false;
  const blaze = await records.create('horse', { name: 'Blaze', sex: 'gelding' });
  await records.update('run', run.id, { horseId: blaze.id, date: '2026-05-03' });
  await records.update('video', id, { notes: 'wide on second' });
  await phone.relaunch();
  phone.signal = true;
  const filed = { runId: run.id, horseId: blaze.id, date: '2026-05-03', notes: 'wide on second' };
  expect(await world.expectArrived(id)).toMatchObject(filed);
  expect(phone.rider.records.get('video', id)).toMatchObject({ ...filed, status: 'ready' });
  expect(phone.rider.records.setAside).toEqual([]);
});

test('fault 19: the video is unlinked and kept when its run is deleted mid-upload', async () => {
  const { dusty, run, id } = await runWithVideo();
  await world.phone.rider.records.remove('run', run.id);
  expect(await world.expectArrived(id)).toMatchObject({ runId: null, horseId: dusty.id });
});
