import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { RIDER } from '../../scripts/demo/season';
import { apiClient } from '../support/server';

test('the demo fills a folder of its own once, signs in and has ready videos', async () => {
  const cwd = await mkdtemp(path.join(tmpdir(), 'barrel-demo-'));
  onTestFinished(() => rm(cwd, { recursive: true, force: true }));
  const loader = path.resolve('node_modules/tsx/dist/loader.mjs');
  const env = { PORT: '0', DATA_DIR: 'real', TSX_TSCONFIG_PATH: path.resolve('tsconfig.json') };

  for (let start = 0; start < 2; start++) {
    const args = ['--import', loader, path.resolve('scripts/demo/main.ts')];
    const demo = spawn(process.execPath, args, { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });
    const ended = once(demo, 'exit');
    try {
      const said = String(await Promise.race([once(demo.stdout, 'data'), ended]));
      expect(said).toContain(RIDER.password);
      const url = /http:\/\/127\.0\.0\.1:\d+/.exec(said)![0];
      const rider = apiClient(url, (await apiClient(url).create('/auth/login', RIDER)).token);
      expect(await rider.list('/runs')).toHaveLength(20);
      const filed = { status: 'ready', runId: expect.any(String) };
      expect(await rider.list('/videos')).toMatchObject(Array(6).fill(filed));
    } finally {
      demo.kill();
      await ended;
    }
  }
  expect(await readdir(cwd)).toEqual(['demo-data']);
}, 120_000);
