import { setTimeout as pause } from 'node:timers/promises';
import { readSettings } from '@barrel/backend/settings';
import { openStore } from '@barrel/backend/storage/media/open-store';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { makeVideo, putChunk, sha256Of, untilVideo } from '../support/media';
import { PATIENTLY, objectsInBucket } from '../support/media-storage';
import { apiClient, signUp } from '../support/server';
import { startServerProcess } from '../support/server-process';
import { SteadyRider, unlessCutOff } from '../support/steady-rider';
import { freshServices } from '../support/storage';

async function twoServers() {
  const { env, drop } = await freshServices();
  const servers = await Promise.all([1, 2].map(() => startServerProcess(env)));
  onTestFinished(() => Promise.all(servers.map((server) => server.close())).then(drop));
  return { env, doomed: servers[0], survivor: servers[1] };
}

test('two servers share every upload, and with one killed nothing is lost or missed', async () => {
  const { env, doomed, survivor } = await twoServers();
  const { token } = await signUp(doomed.url);
  let [turn, chunks, working] = [0, 0, true];
  let killed: Promise<void> | undefined;
  const anyServer = () => (killed || turn++ % 2 ? survivor.url : doomed.url);

  const synced = new Map<string, unknown>();
  let cursor: string | null = null;
  async function pull() {
    const reply = await apiClient(anyServer(), token).create('/sync', { cursor });
    for (const { kind, id, record } of reply.changes) synced.set(`${kind}/${id}`, record);
    cursor = reply.cursor;
  }
  const following = (async () => {
    for (; working; await pause(10)) await pull().catch(unlessCutOff);
  })();

  // Four phones of one rider, so that both servers write to one stream of changes at once.
  const phones = [1, 2, 3, 4].map(() => new SteadyRider(token, anyServer));
  const count = () => void (++chunks === 110 && (killed = doomed.kill()));
  await Promise.all(
    phones.map(async (phone) => {
      while (!killed) await phone.step(count).catch(unlessCutOff);
      await phone.expectNothingLost();
      await phone.step();
    }),
  );
  for (const phone of phones) await phone.expectEveryVideoWhole();
  const videos = phones.flatMap((phone) => phone.videos);
  for (const { id } of videos)
    await untilVideo({ ...survivor, token }, id, { hasViewingCopy: true });
  working = false;
  await following.then(pull);

  const followed = new Map(synced);
  synced.clear();
  cursor = null;
  await pull();
  expect(followed).toEqual(synced);
  expect([...synced.keys()].filter((key) => key.startsWith('video/'))).toHaveLength(videos.length);
  await expect.poll(() => objectsInBucket(env), PATIENTLY).toHaveLength(2 * videos.length);
}, 300_000);

test('a server that is killed while finishing has its job taken over', async () => {
  const { env, doomed, survivor } = await twoServers();
  const rider = await signUp(doomed.url);
  const file = makeVideo(64 * 2 ** 20);
  const db = new pg.Client({ connectionString: env.DATABASE_URL });
  await db.connect();
  onTestFinished(() => db.end());

  await survivor.kill();
  const { id, uploadUrl } = await rider.create('/videos', {
    date: '2026-05-02',
    sizeBytes: file.length,
  });
  for (let at = 0; at < file.length; at += 2 ** 23)
    await putChunk(rider, uploadUrl, file, at, at + 2 ** 23);
  const held = `select 1 from jobs where kind = 'finish' and lease_id is not null`;
  while ((await db.query(held)).rowCount === 0) await pause(2);
  await doomed.kill();
  expect((await db.query(held)).rowCount).toBe(1);

  await survivor.start();
  expect((await untilVideo({ ...rider, url: survivor.url }, id)).sha256).toBe(sha256Of(file));
}, 300_000);

test('a server makes its bucket if need be, and names the settings if it is refused', async () => {
  const { env, drop } = await freshServices();
  onTestFinished(drop);
  const open = (changes: object) => openStore(readSettings({ ...env, ...changes }));
  const store = await open({ S3_BUCKET: `${env.S3_BUCKET}-new` });
  onTestFinished(() => store.close());
  expect(await store.list()[Symbol.asyncIterator]().next()).toMatchObject({ done: true });
  await expect(open({ S3_SECRET_ACCESS_KEY: 'mistyped' })).rejects.toThrow('S3_SECRET_ACCESS_KEY');
});
