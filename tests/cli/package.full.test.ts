import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';
import { runProgram } from '../support/command';
import { download, makeVideo, sha256Of, untilVideo, uploadVideo } from '../support/media';
import { signUp } from '../support/server';

const root = fileURLToPath(new URL('../..', import.meta.url));

async function npm(cwd: string, ...args: string[]) {
  const { code, stderr } = await runProgram('npm', args, {}, cwd);
  expect(code, stderr).toBe(0);
}

it('installs outside the checkout, serves the app, plays a video and stops cleanly', async () => {
  const home = await mkdtemp(path.join(tmpdir(), 'barrel-package-'));
  onTestFinished(() => rm(home, { recursive: true, force: true }));
  await npm(root, 'pack', '--pack-destination', home);
  await npm(home, 'install', '--prefix', home, `./${(await readdir(home))[0]}`);

  const program = path.join(home, 'node_modules/.bin/barrel-racing-record');
  const { stdout: help } = await runProgram(program, ['--help']);
  for (const name of ['serve', 'import-events', 'reset-password', 'backup', 'restore', 'check']) {
    expect(help).toContain(`  ${name}`);
  }

  const server = spawn(program, ['serve'], { cwd: home, env: { ...process.env, PORT: '0' } });
  onTestFinished(() => void server.kill('SIGKILL'));
  const log: string[] = [];
  createInterface(server.stdout).on('line', (line) => log.push(line));
  const [greeting] = await once(createInterface(server.stderr), 'line');
  const url = /http:[^ ]*(?=\/app)/.exec(greeting)![0];

  expect(await (await fetch(url)).text()).toContain('<title>Barrel Racing Record');
  const rider = await signUp(url);
  expect((await rider.ok('GET', '/places?q=lipan tx')).items).toMatchObject([{ name: 'Lipan' }]);
  const file = makeVideo();
  const { id } = await uploadVideo(rider, file);
  const video = await untilVideo(rider, id, { hasViewingCopy: true });
  expect(sha256Of((await download(url, video.blobUrl)).bytes)).toBe(sha256Of(file));
  const start = await download(url, video.playUrl, { headers: { range: 'bytes=0-1' } });
  expect(start.status).toBe(206);

  server.kill('SIGTERM');
  expect(await once(server, 'close')).toEqual([0, null]);
  expect(log.map((line) => JSON.parse(line).msg)).toContain('shutting down');
  expect(log.join()).not.toMatch(new RegExp(`${rider.token}|${rider.password}|signature=`));
}, 1_200_000);
