import { existsSync } from 'node:fs';
import { buildBackend, type Backend } from '../server';
import { readSettings, type Settings } from '../settings';
import { sqliteFile } from '../storage/database';

/** The settings of a command that works on existing data. A mistyped folder is not made anew. */
export function settingsOfExistingData(): Settings {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl && !existsSync(sqliteFile(settings.dataDir))) {
    throw new Error(`There is no data in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL.`);
  }
  return settings;
}

/** Runs a command on the server's own code and storage. The server may be running meanwhile. */
export async function withBackend<T>(
  settings: Settings,
  work: (backend: Backend) => Promise<T>,
): Promise<T> {
  const backend = await buildBackend(
    { ...settings, logLevel: 'warn' },
    { logTo: process.stderr, media: { runJobs: false } },
  );
  try {
    return await work(backend);
  } finally {
    await backend.close();
  }
}
