import { randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { Settings } from '../../settings';
import { openDatabase, type Database } from '../../storage/database';
import { DiskStore } from '../../storage/media/disk-store';
import { openStore } from '../../storage/media/open-store';
import type { MediaStore } from '../../storage/media/store';
import { SCHEMA_VERSIONS } from '../../storage/migrations';
import { loadRows, type Row } from '../../storage/table-dump';
import {
  copyFiles,
  filesIn,
  manifest,
  manifestFile,
  mediaFolder,
  tableFile,
  type Manifest,
} from './layout';

const damaged = (what: string): Error => new Error(`The backup is damaged: ${what}.`);

async function readManifest(folder: string): Promise<Manifest> {
  if (!existsSync(manifestFile(folder))) {
    throw new Error(`${folder} is not a finished backup: it has no manifest.json.`);
  }
  const found = manifest.safeParse(JSON.parse(await readFile(manifestFile(folder), 'utf8'))).data;
  if (found && SCHEMA_VERSIONS.includes(found.schema)) return found;
  throw new Error('This backup was made by a later version. Upgrade, and restore it then.');
}

async function* readRows(file: string): AsyncIterable<Row> {
  // An error in either stream reaches the reader through the last one.
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  try {
    for await (const line of createInterface({ input })) yield JSON.parse(line) as Row;
  } catch (error) {
    throw damaged(`${file} cannot be read (${(error as Error).message})`);
  }
}

async function refuseIfInUse(db: Database): Promise<void> {
  for (const table of ['accounts', 'events'] as const) {
    if (await db.selectFrom(table).select('id').limit(1).executeTakeFirst()) {
      throw new Error(`The database already has ${table}. Restore into an empty one.`);
    }
  }
}

async function loadFiles(folder: string, expected: number, store: MediaStore): Promise<void> {
  const source = new DiskStore(mediaFolder(folder));
  const files = await filesIn(source);
  if (files.length !== expected) throw damaged(`it has ${files.length} of its ${expected} files`);
  // Files that no record names are removed after a restore, so none may be there that matter.
  const keys = new Set(files.map(({ key }) => key));
  if ((await filesIn(store)).some(({ key }) => !keys.has(key))) {
    throw new Error('The media store has files that this backup lacks. Restore into an empty one.');
  }
  await copyFiles(files, source, store);
}

/** The tables go in last and together, so a restore that is cut short can simply be run again. */
export async function loadBackup(settings: Settings, folder: string): Promise<void> {
  const { schema, tables, files } = await readManifest(folder);
  const db = await openDatabase(settings, schema);
  try {
    await refuseIfInUse(db);
    const store = await openStore(settings);
    await loadFiles(folder, files, store).finally(() => store.close());
    await db.transaction().execute(async (within) => {
      await refuseIfInUse(within);
      for (const { name, rows } of tables) {
        const loaded = await loadRows(within, name, readRows(tableFile(folder, name)));
        if (loaded !== rows) throw damaged(`${name} has ${loaded} of its ${rows} rows`);
      }
      // Phones may hold more than the backup does. A new epoch makes them compare, and send it back.
      await within.updateTable('accounts').set({ syncEpoch: randomUUID() }).execute();
    });
  } finally {
    await db.destroy();
  }
}
