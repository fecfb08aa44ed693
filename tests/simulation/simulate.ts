import assert from 'node:assert/strict';
import { KINDS, riderFields, type KindName } from '@barrel/domain/records/registry';
import { download, sha256Of } from '../support/media';
import { filesOnDisk, passDays } from '../support/media-storage';
import type { TestServer } from '../support/server';
import { KINDS_IN_PLAY } from './ledger-of-edits';
import { setDiskFull, setSignal, STEPS } from './steps';
import { openWorld, type World } from './world';

const STEPS_PER_SEED = 50;

async function misbehave(world: World) {
  const { clock, faults, oneOf, phones, random } = world;
  const weighted = STEPS.flatMap(([weight, step]) => Array<typeof step>(weight).fill(step));
  faults.rate = 0.1 + random() * 0.3;
  for (let i = 0; i < STEPS_PER_SEED; i++) {
    const phone = oneOf(phones)!;
    try {
      await oneOf(weighted)!(world, phone);
    } catch (error) {
      // A full disk is the one reason for which the app may turn a rider's action down.
      if (!phone.storage.full) throw error;
    }
    await clock.pass(oneOf([0, 0, 20, 150, 700, 3000])!);
  }
}

/** With no tap from the rider, everything is sent, or is in view as failed or deleted. */
async function comeToRest({ clock, phones }: World) {
  const isWaitingForRider = ({ state }) => ['failed', 'deleted'].includes(state.tag);
  const isAtRest = ({ rider, queue }) =>
    rider.records.unsentCount === 0 && queue.state.getState().uploads.every(isWaitingForRider);
  // Twice, since what one phone sends may give the other more to do.
  for (let round = 0; round < 2; round++) {
    await clock.until(() => phones.every(isAtRest));
    await clock.pass(31_000);
  }
  await clock.until(() =>
    phones.every((phone) => isAtRest(phone) && !phone.rider.sync.status.getState().syncing),
  );
}

async function checkAgreement({ account, phones, edits, deletedHorses }: World) {
  const contents = (kind: KindName, records: any[]) =>
    Object.fromEntries(records.map((r) => [r.id, { ...riderFields(kind, r), status: r.status }]));
  const onServer = [];
  for (const kind of KINDS_IN_PLAY) {
    const stored = (await account.list(KINDS[kind].path)).filter((record) => !record.source);
    if (kind === 'video') stored.push(...(await account.list('/videos?trashed=true')));
    for (const { rider } of phones) {
      assert.deepEqual(contents(kind, rider.records.all(kind)), contents(kind, stored));
    }
    onServer.push(stored);
  }
  const inView = [onServer, phones.map(({ rider }) => rider.records.setAside)];
  assert.deepEqual(edits.vanished(inView, deletedHorses), [], 'edits vanished unseen');
}

/** What waits for the rider still has its file. She then retries or restores each. */
async function answerPhones({ phones, filmed }: World) {
  for (const phone of phones) {
    for (const { id, path, state } of phone.queue.state.getState().uploads) {
      assert.equal(sha256Of(phone.files.data.get(path)!), sha256Of(filmed.get(id)!));
      await (state.tag === 'failed' ? phone.queue.retry(id) : phone.uploads.keep(id));
    }
  }
}

async function checkVideos({ server, account, phones, filmed }: World) {
  const videos = [
    ...(await account.list('/videos')),
    ...(await account.list('/videos?trashed=true')),
  ];
  assert.deepEqual(
    videos.map(({ id }) => id).sort(),
    [...filmed.keys()].sort(),
    'videos lost or doubled',
  );
  for (const { id, trashed } of videos) {
    if (trashed) await account.create(`/videos/${id}/restore`, {});
    const { status, blobUrl } = await account.ok('GET', `/videos/${id}`);
    assert.equal(status, 'ready');
    assert.equal(sha256Of((await download(server.url, blobUrl)).bytes), sha256Of(filmed.get(id)!));
  }
  for (const phone of phones)
    assert.deepEqual([...phone.files.data.keys()], [], 'files left on a phone');
  await passDays(server, 0);
  const isKept = /\/(original|viewing|poster)$/;
  const leftOver = (await filesOnDisk(server.dataDir)).filter((file) => !isKept.test(file));
  assert.deepEqual(leftOver, [], 'temporary files left on the server');
}

/** Throws if this seed ends with anything lost, doubled or stuck. Gives the number of videos. */
export async function simulate(server: TestServer, seed: number) {
  const world = await openWorld(server, seed);
  try {
    await misbehave(world);
    Object.assign(world.faults, { rate: 0, serverFull: false });
    for (const phone of world.phones) {
      setDiskFull(phone, false);
      setSignal(phone, true);
    }
    await comeToRest(world);
    await checkAgreement(world);
    // A restored video may only now meet the refusal that its deletion had hidden.
    for (let round = 0; round < 2; round++) {
      await answerPhones(world);
      await comeToRest(world);
    }
    await checkAgreement(world);
    await checkVideos(world);
    return world.filmed.size;
  } finally {
    for (const phone of world.phones) phone.kill();
    await server.backend.media.eraseAccount(world.account.id);
    await passDays(server, 0);
  }
}
