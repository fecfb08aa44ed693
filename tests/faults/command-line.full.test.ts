import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startBadLink } from '../support/bad-link';
import { runProgram } from '../support/command';
import { sha256Of, writeVideo } from '../support/media';
import { PATIENTLY } from '../support/media-storage';
import { startTestServer, type TestRider, type TestServer } from '../support/server';

const SIZE = 6e6;
const PROGRAM = [
  '--import',
  'tsx',
  fileURLToPath(new URL('../../frontend/node/upload.ts', import.meta.url)),
];
const profile = { upMbps: 16, downMbps: 50, rttMs: 20, loss: 0 };

let server: TestServer;
let rider: TestRider;
let folder: string;
let sha256: string;

beforeAll(async () => {
  server = await startTestServer({ media: { ffmpeg: false } });
  folder = await mkdtemp(path.join(tmpdir(), 'barrel-'));
  sha256 = await writeVideo(path.join(folder, 'run.mp4'), SIZE);
  const filmed = new Date(2026, 4, 2, 23, 30);
  await utimes(path.join(folder, 'run.mp4'), filmed, filmed);
});
beforeEach(async () => void (rider = await server.signUp()));
afterAll(() => server.close().then(() => rm(folder, { recursive: true })));

const settings = (url: string) => ({
  SERVER_URL: url,
  RIDER_EMAIL: rider.email,
  RIDER_PASSWORD: rider.password,
  INIT_CWD: folder,
  TMPDIR: folder,
});
const upload = (files: string[], url = server.url, env = {}) =>
  runProgram(process.execPath, [...PROGRAM, ...files], { ...settings(url), ...env });

async function openLink(options = {}) {
  const link = await startBadLink({ targetPort: server.port, profile, ...options });
  onTestFinished(link.close);
  const crossed = (share: number) =>
    expect.poll(() => link.stats.bytesUp, PATIENTLY).toBeGreaterThan(SIZE * share);
  return { ...link, crossed };
}

test('it names each file that cannot be sent, sends the rest, and leaves its input alone', async () => {
  await writeFile(path.join(folder, 'empty.mp4'), '');
  await writeFile(path.join(folder, 'notes.mp4'), 'not a video at all');
  const { code, stdout, stderr } = await upload(['empty.mp4', 'notes.mp4', 'none.mp4', 'run.mp4']);
  expect(code).toBe(1);
  expect(stderr).toMatch(/empty.mp4.*is empty[^]*notes.mp4.*not a video[^]*none.mp4.*no such file/);
  expect(stdout).toMatch(/^run.mp4: ready/);
  expect(await rider.list('/videos')).toMatchObject([{ sha256, date: '2026-05-02' }]);
  expect(sha256Of(await readFile(path.join(folder, 'run.mp4')))).toBe(sha256);
});

test('a wrong password or command is refused in words', async () => {
  const [password, address] = await Promise.all([
    upload(['run.mp4'], server.url, { RIDER_PASSWORD: 'wrong' }),
    upload(['run.mp4'], 'localhost:3000'),
  ]);
  expect(password).toMatchObject({ code: 1, stderr: expect.stringMatching(/Could not sign in/) });
  expect(address).toMatchObject({ code: 2, stderr: expect.stringMatching(/^SERVER_URL must/) });
});

test('faults 3, 4 and 5 on real sockets: no signal at sign-in, silence, a reset and a flipped byte', async () => {
  const link = await openLink({ flipByteAt: 500_000 });
  link.setOnline(false);
  const uploading = upload(['run.mp4'], link.url);
  await expect.poll(() => link.stats.refused, PATIENTLY).toBeGreaterThan(6);
  link.setOnline(true);
  await link.crossed(0.3);
  link.drop('silence');
  await link.crossed(0.7);
  link.drop('reset');
  expect((await uploading).code).toBe(0);
  expect(await rider.list('/videos')).toMatchObject([{ sha256 }]);
});

test('fault 1: a run that was killed resumes when it is repeated', async () => {
  const link = await openLink();
  const env = { ...process.env, ...settings(link.url) };
  const first = spawn(process.execPath, [...PROGRAM, 'run.mp4'], { env, stdio: 'ignore' });
  await link.crossed(0.6);
  first.kill('SIGKILL');
  await once(first, 'exit');
  link.drop('reset');
  const before = link.stats.bytesUp;
  expect((await upload(['run.mp4'], link.url)).code).toBe(0);
  expect(link.stats.bytesUp - before).toBeLessThan(SIZE);
  expect(await rider.list('/videos')).toMatchObject([{ sha256 }]);
});
