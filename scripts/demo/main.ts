import { existsSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { startServer } from '@barrel/backend/server';
import { readSettings, type Settings } from '@barrel/backend/settings';
import { enterSeason, RIDER } from './season';

const webRoot = fileURLToPath(new URL('../../dist/web', import.meta.url));
const dataDir = path.resolve('demo-data');

/** Of the environment only PORT counts, so the demo never touches real data or leaves loopback. */
const settingsFor = (DATA_DIR: string, PORT?: string): Settings =>
  readSettings({ DATA_DIR, PORT, LOG_LEVEL: 'error' });

/** Fills a folder beside the real one, so that a run cut short leaves no half season. */
async function fill(): Promise<void> {
  const draft = await mkdtemp(`${dataDir}-`);
  try {
    const server = await startServer(settingsFor(draft, '0'));
    await enterSeason(server.url).finally(server.close);
    await rename(draft, dataDir);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

try {
  if (!existsSync(dataDir)) await fill();
  const server = await startServer(settingsFor(dataDir, process.env.PORT), { webRoot });
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void (closing ??= server.close()));
  }
  console.log(`The demo is at ${server.url}/app/
  Email     ${RIDER.email}
  Password  ${RIDER.password}
All of it is sample data. Delete ${dataDir} to start again.`);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
