import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { everythingOf, fillAccount } from '../support/backups';
import { command } from '../support/command';
import { startTestServer, type TestServer } from '../support/server';
import { freshServices } from '../support/storage';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

it('backs up a running SQLite server, and restores it into PostgreSQL and S3', async () => {
  const rider = await server.signUp();
  await fillAccount(rider);
  const folder = path.join(server.dataDir, 'backup');
  expect(await command(server.env, 'backup', folder)).toMatchObject({ code: 0 });

  const services = await freshServices();
  const grown = await startTestServer({ env: services.env });
  onTestFinished(() => grown.close().then(services.drop));
  await grown.stop();
  const restored = await command(grown.env, 'restore', folder);
  expect(restored.stdout).toContain('Checked 2 originals: 0 damaged or missing');
  await grown.start();
  expect(await everythingOf(grown.url, rider.token)).toEqual(
    await everythingOf(server.url, rider.token),
  );
  expect(await command(grown.env, 'check')).toMatchObject({ code: 0 });
}, 180_000);

it('resets a forgotten password, which ends her sessions and her lock-out', async () => {
  const { email, get } = await server.signUp();
  const login = (password: string) => server.nobody.post('/auth/login', { email, password });
  for (let i = 0; i < 10; i++) await login('forgotten');
  const { stdout } = await command(server.env, 'reset-password', email.toUpperCase());
  expect((await login(stdout.trim())).status).toBe(200);
  expect((await get('/horses')).status).toBe(401);
});

it('imports events once, and none from a file with a bad row', async () => {
  const file = path.join(server.dataDir, 'events.csv');
  const csv =
    'Name,Arena,Town,Time zone,Start date\nImport test,Test pen,Lipan TX,Central,2099-04-01\n';
  await writeFile(file, `${csv}Broken,Test pen,Lipan TX,Central,2099-02-30\n`);
  expect(await command(server.env, 'import-events', file)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Row 3'),
  });
  await writeFile(file, csv);
  expect((await command(server.env, 'import-events', file)).stdout).toContain('1 added');
  expect((await command(server.env, 'import-events', file)).stdout).toContain('0 added');
});

it.each([
  [{ PORT: 'eighty' }, 'serve', 'PORT'],
  [{}, 'serve', 'EADDRINUSE'],
  [{ DATA_DIR: 'no-such-folder' }, 'check', 'There is no data in'],
])('says why it cannot start (%#)', async (env, name, cause) => {
  const { code, stderr } = await command({ ...server.env, ...env }, name);
  expect([code, stderr]).toEqual([1, expect.stringContaining(cause)]);
});
