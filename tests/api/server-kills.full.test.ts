import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { PATIENTLY, filesOnDisk } from '../support/media-storage';
import { signUp } from '../support/server';
import { startServerProcess } from '../support/server-process';
import { SteadyRider, unlessCutOff } from '../support/steady-rider';
import { freshStorage } from '../support/storage';

test('fault 2: twenty kill -9s, mid-chunk and mid-finish, lose no acknowledged byte or record', async () => {
  const storage = await freshStorage();
  const server = await startServerProcess(storage.env);
  onTestFinished(() => server.close().then(storage.drop));
  const accounts = await Promise.all([1, 2, 3].map(() => signUp(server.url)));
  const riders = accounts.map(({ token }) => new SteadyRider(token, () => server.url));

  for (let round = 0; round < 20; round++) {
    // With three riders at different points, a kill meets creates, chunks and finishing alike.
    let chunksLeft = 3 + ((round * 11) % 47);
    let killed: Promise<void> | undefined;
    const countDown = () => void (--chunksLeft === 0 && (killed = server.kill()));
    await Promise.all(
      riders.map(async (rider) => {
        while (!killed) await rider.step(countDown).catch(unlessCutOff);
      }),
    );
    await killed;
    await server.start();
    for (const rider of riders) await rider.expectNothingLost();
  }

  for (const rider of riders) await rider.step();
  for (const rider of riders) await rider.expectEveryVideoWhole();
  expect(riders.flatMap((rider) => rider.videos).length).toBeGreaterThan(30);
  const leftovers = async () =>
    (await filesOnDisk(server.dataDir)).filter(
      (file) => !file.startsWith('media') || !['original', 'viewing'].includes(path.basename(file)),
    );
  await expect.poll(leftovers, PATIENTLY).toEqual([]);
}, 600_000);
