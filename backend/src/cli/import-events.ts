import { readFile } from 'node:fs/promises';
import type { DateOrder } from '../features/catalog/csv/dates';
import { importEvents } from '../features/catalog/import-events';
import { readSettings } from '../settings';
import { withBackend } from './with-backend';

/** The catalog may be loaded before the server's first start, so this makes the database if need be. */
export async function importEventsFile(file: string, dateOrder?: DateOrder): Promise<void> {
  const csv = await readFile(file, 'utf8');
  const settings = readSettings(process.env);
  const { added, updated, unchanged, arenas, ignoredColumns } = await withBackend(
    settings,
    ({ context }) => importEvents(context, csv, dateOrder),
  );
  console.log(
    `Events: ${added} added, ${updated} updated, ${unchanged} unchanged. Arenas: ${arenas}.`,
  );
  if (ignoredColumns.length > 0) console.log(`Ignored columns: ${ignoredColumns.join(', ')}.`);
  if (!settings.databaseUrl) console.error(`The data is in ${settings.dataDir}.`);
}
