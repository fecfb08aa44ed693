import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const FROM_SOURCE = ['--import', 'tsx', 'backend/src/cli/main.ts', 'serve'];

/** Gives the first address that the program prints to standard error. */
function addressOf(child: ChildProcess) {
  return new Promise<string>((resolve, reject) => {
    let said = '';
    child.stderr?.on('data', (text) => {
      said += text;
      const url = /http:\/\/127\.0\.0\.1:\d+(?=\/)/.exec(said)?.[0];
      if (url) resolve(url);
    });
    child.on('error', reject).on('exit', () => reject(new Error(`The server ended: ${said}`)));
  });
}

/**
 * The server as a process of its own, on a free port and a data folder of its own. It sees only
 * the settings in `env`, so it finds no ffmpeg unless PATH is among them. `kill` is `kill -9`,
 * `start` brings it back on the same port and data, and `close` removes everything.
 */
export async function startServerProcess(env: Record<string, string> = {}, args = FROM_SOURCE) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'barrel-'));
  const variables = { PORT: '0', PATH: dataDir, LOG_LEVEL: 'silent', DATA_DIR: dataDir, ...env };
  let child: ChildProcess;

  function start() {
    child = spawn(process.execPath, args, {
      cwd: ROOT,
      env: variables,
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    return addressOf(child);
  }
  async function kill() {
    if (child.kill('SIGKILL')) await once(child, 'exit');
  }
  const url = await start();
  variables.PORT = new URL(url).port;
  return {
    url,
    port: Number(variables.PORT),
    dataDir,
    get pid() {
      return child.pid as number;
    },
    start,
    kill,
    async close() {
      await kill();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
