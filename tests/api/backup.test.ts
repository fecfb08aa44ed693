import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkOriginals } from '@barrel/backend/features/backup/check';
import { loadBackup } from '@barrel/backend/features/backup/restore';
import { saveBackup } from '@barrel/backend/features/backup/save';
import { readSettings } from '@barrel/backend/settings';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { everythingOf, fillAccount } from '../support/backups';
import { openDevice } from '../support/device';
import { startTestServer, type TestRider, type TestServer } from '../support/server';

let [source, target]: TestServer[] = [];
let rider: TestRider;
let made: Awaited<ReturnType<typeof fillAccount>>;
let folder: string;

beforeEach(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'barrel-backup-'));
  [source, target] = [await startTestServer(), await startTestServer()];
  await target.stop();
  rider = await source.signUp();
  made = await fillAccount(rider);
});
afterEach(() => Promise.all([source.close(), target.close(), rm(folder, { recursive: true })]));

const backUp = () => saveBackup(source.backend.context, source.backend.media, folder);
const load = (server: TestServer) => loadBackup(readSettings(server.env), folder);
async function restore() {
  await load(target);
  await target.start();
  await target.backend.media.afterRestore();
}

it('restores every record and every hash from a backup taken while riders write', async () => {
  const before = await everythingOf(source.url, rider.token);
  const busy = await source.signUp();
  const { id: horseId } = await busy.create('/horses', { name: 'Busy' });
  let writing = true;
  const writes = (async () => {
    while (writing) await busy.create('/runs', { horseId, date: '2026-05-01', fee: 1 });
  })();
  await backUp().finally(() => (writing = false));
  await writes;
  await restore();

  expect(await everythingOf(target.url, rider.token)).toEqual(before);
  const torn = await everythingOf(target.url, busy.token);
  expect(torn['/transactions']).toHaveLength(torn['/runs'].length);
  const { context, media } = target.backend;
  expect(await checkOriginals(context, media)).toEqual({ checked: 2, faults: [] });
});

it('gets back from a phone what it did after the backup', async () => {
  await backUp();
  const phone = await openDevice(rider);
  await phone.sync.flush();
  await phone.records.update('run', made.run.id, { notes: 'after the backup' });
  await phone.records.create('horse', { name: 'Newer' });
  await phone.sync.flush();
  await phone.records.update('horse', made.horse.id, { breed: 'Paint' });
  await restore();

  const moved = await openDevice({ ...rider, url: target.url }, { storage: phone.storage });
  await moved.sync.flush();
  const restored = await everythingOf(target.url, rider.token);
  expect(restored['/runs']).toMatchObject([{ notes: 'after the backup' }]);
  expect(restored['/horses']).toMatchObject([{ name: 'Newer' }, { breed: 'Paint' }]);
  expect([moved.records.unsentCount, moved.records.setAside]).toEqual([0, []]);
});

it('overwrites nothing, and takes no unfinished or damaged backup', async () => {
  await expect(load(target)).rejects.toThrow('not a finished backup');
  await backUp();
  await expect(backUp()).rejects.toThrow('not empty');
  await expect(load(source)).rejects.toThrow('already has accounts');
  await truncate(path.join(folder, 'records.ndjson.gz'), 100);
  await expect(load(target)).rejects.toThrow('damaged');
  await writeFile(path.join(folder, 'manifest.json'), '{"format":2}');
  await expect(load(target)).rejects.toThrow('later version');
  await target.start();
  expect((await target.nobody.post('/auth/login', rider)).status).toBe(401);
});

it('finds an original that has changed', async () => {
  const { context, media } = source.backend;
  const key = await media.originalKey(rider.id, made.video.id);
  await media.store.write(
    key!,
    (async function* () {
      yield Buffer.from('rot');
    })(),
    3,
  );
  const { faults } = await checkOriginals(context, media);
  expect(faults).toEqual([expect.stringContaining(`Damaged: video ${made.video.id}`)]);
});
