import { CHUNK_UNIT } from '@barrel/domain/upload/protocol';
import { expect, test } from 'vitest';
import { statusOf } from '@/core/uploads';
import { seededRandom } from '../support/bad-link';
import { makeVideo } from '../support/media';
import { answer, hang, isChunk, rangeOf } from '../support/uploader';
import { clip, setUpWorld, shortClip } from './world';

const HOUR_MS = 3_600_000;
const world = setUpWorld();

test('fault 3: after 48 hours with no signal it is still uploading, and finishes on reconnect', async () => {
  const { phone } = world;
  phone.signal = false;
  const id = await phone.film(clip);
  await phone.clock.pass(48 * HOUR_MS);
  expect(phone.stateOf(id)).toEqual({ tag: 'waiting', on: 'signal' });
  expect(statusOf(phone.stateOf(id)!)).toBe('uploading');
  expect(phone.asked.length).toBeLessThan(48 * 100);

  phone.signal = true;
  phone.network.set({ online: true });
  await phone.clock.until(() => phone.delivered.some(isChunk), 2000);
  await world.expectArrived(id);
});

test("fault 3: it finds the signal with no event, even while the system says there's none", async () => {
  const { phone } = world;
  const id = await phone.film(clip);
  await phone.untilPercent(id, 30);
  phone.signal = false;
  phone.network.set({ online: false });
  await phone.clock.pass(10 * 60_000);
  phone.signal = true;
  phone.asked.length = 0;
  await phone.clock.until(() => phone.asked.some(isChunk), 2000);
  await world.expectArrived(id);
});

test('fault 4: when every connection goes silent it notices within seconds', async () => {
  const { phone } = world;
  const id = await phone.film(clip);
  await phone.untilPercent(id, 30);
  phone.meddle = hang;
  await phone.clock.pass(6000);
  phone.meddle = (request, pass) => pass(request);
  await phone.untilEmpty(15_000);
  await world.expectArrived(id);
});

test.each([
  ['one chunk', /upload$/, 'PUT'],
  ['the create', /^\/videos$/, 'POST'],
  ['the complete', /complete$/, 'POST'],
])('fault 4: %s goes silent while the rest is answered', async (_, path, method) => {
  const { phone } = world;
  let hung = 0;
  phone.meddle = (request, pass) =>
    request.method === method && path.test(request.path) && !hung++ ? hang(request) : pass(request);
  const id = await phone.film(shortClip);
  await phone.clock.until(() => phone.queue.get(id)?.percent === 100, 15_000);
  await phone.untilEmpty(120_000);
  await world.expectArrived(id, shortClip);
});

test('a slow link behind a proxy that holds each chunk back is not taken for silence for ever', async () => {
  const { phone } = world;
  phone.meddle = async (request, pass) => {
    const held = new Promise<void>((done) =>
      phone.clock.after(isChunk(request) ? 20_000 : 0, done),
    );
    await Promise.race([held, hang(request)]);
    return pass(request);
  };
  await world.expectArrived(await phone.film(shortClip), shortClip);
});

test.each([
  ['cut short', (body: ArrayBuffer) => body.slice(0, 1000)],
  ['empty', () => new ArrayBuffer(0)],
  [
    'changed in one byte',
    (body: ArrayBuffer) => new Uint8Array(body).map((b, at) => (at === 9 ? ~b : b)).buffer,
  ],
])('fault 5: a chunk that arrives %s is not counted, and is sent again', async (_, spoil) => {
  const { phone } = world;
  let spoiled = 0;
  phone.meddle = (request, pass) => {
    const spoils = isChunk(request) && rangeOf(request)[0] === CHUNK_UNIT && spoiled++ < 3;
    return pass(spoils ? { ...request, body: spoil(request.body as ArrayBuffer) } : request);
  };
  await world.expectArrived(await phone.film(shortClip), shortClip);
  expect(spoiled).toBe(4);
});

test('fault 5: a chunk is read again three times at most, and Retry resumes', async () => {
  const { phone } = world;
  let tries = 0;
  phone.meddle = (request, pass) => {
    const spoils = isChunk(request) && rangeOf(request)[1] === clip.length && ++tries <= 4;
    return pass(spoils ? { ...request, body: new ArrayBuffer(1) } : request);
  };
  const id = await phone.film(clip);
  await phone.untilState(id, 'failed');
  expect([phone.stateOf(id), tries]).toMatchObject([{ reason: 'damaged' }, 4]);
  world.expectKept(id);
  phone.delivered.length = 0;
  await phone.queue.retry(id);
  await world.expectArrived(id);
  expect(phone.chunkBytesDelivered()).toBeLessThan(clip.length / 2);
});

test("fault 5: a chunk misread from the phone's disk is caught by the hash of the whole", async () => {
  const { phone } = world;
  const { read } = phone.files;
  let misreads = 0;
  phone.files.read = async (path, start, end) => {
    const bytes = await read(path, start, end);
    if (start === CHUNK_UNIT && !misreads++) bytes[5]! ^= 1;
    return bytes;
  };
  await world.expectArrived(await phone.film(shortClip), shortClip);
  expect(phone.chunkBytesDelivered()).toBe(2 * shortClip.length);
});

test('fault 6: chunks that are shuffled, doubled and sent at once give the identical file', async () => {
  const { phone } = world;
  const random = seededRandom(6);
  phone.meddle = async (request, pass) => {
    if (!isChunk(request)) return pass(request);
    await new Promise<void>((done) => phone.clock.after(random() * 900, done));
    return (await Promise.all([pass(request), pass(request)]))[0];
  };
  await world.expectArrived(await phone.film(clip));
  const starts = phone.delivered.filter(isChunk).map((request) => rangeOf(request)[0]);
  expect(starts).not.toEqual(starts.toSorted((a, b) => a - b));
  expect(phone.chunkBytesDelivered()).toBe(2 * clip.length);
});

test('fault 7: lost replies to the create, a chunk and complete leave one video, sent once', async () => {
  const { phone, rider } = world;
  const lost = new Set<string>();
  phone.meddle = async (request, pass) => {
    const reply = await pass(request);
    const route = `${request.method} ${request.path}`;
    const waits =
      request.method === 'GET' || (isChunk(request) && rangeOf(request)[0] < clip.length / 2);
    if (waits || lost.has(route)) return reply;
    lost.add(route);
    throw new Error('connection reset');
  };
  await world.expectArrived(await phone.film(clip));
  expect(lost.size).toBe(3);
  expect(phone.chunkBytesDelivered()).toBe(clip.length);
  expect(await rider.list('/videos')).toHaveLength(1);
});

test.each(['<html>Welcome to the arena Wi-Fi</html>', '{"portal":true}'])(
  'fault 8: a sign-in page that answers 200 with %s counts as no signal',
  async (page) => {
    const { phone } = world;
    phone.meddle = () => answer(200, page);
    const id = await phone.film(shortClip);
    await phone.clock.pass(10 * 60_000);
    expect(phone.queue.get(id)).toMatchObject({ sentBytes: 0, state: { on: 'signal' } });
    phone.meddle = (request, pass) => pass(request);
    await world.expectArrived(id, shortClip);
  },
);

test.each([
  ['answers 413', () => answer(413, '<html>Request Entity Too Large</html>')],
  ['cuts the connection', () => Promise.reject(new Error('broken pipe'))],
])('fault 9: it finishes behind a proxy that %s for bodies over 1 MB', async (_, refuse) => {
  const { phone } = world;
  const large = makeVideo(14e6);
  let refused = 0;
  phone.meddle = (request) => {
    if (!isChunk(request) || (request.body as ArrayBuffer).byteLength <= 1e6)
      return phone.atOnce(request);
    refused++;
    return refuse();
  };
  await world.expectArrived(await phone.film(large), large);
  expect(refused).toBeGreaterThan(0);
  expect(refused).toBeLessThanOrEqual(10);
});
