import { createWriteStream } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { Context } from '../../context';
import { engineOf } from '../../storage/database';
import { DiskStore } from '../../storage/media/disk-store';
import { syncFolder } from '../../storage/media/files';
import { SCHEMA_VERSIONS } from '../../storage/migrations';
import { rowsOf, tableNames, type Row } from '../../storage/table-dump';
import type { Media } from '../media';
import { copyFiles, filesIn, manifestFile, mediaFolder, tableFile, type Manifest } from './layout';

const PRIVATE = { mode: 0o600, flush: true };
/** zlib is slow on many small writes. */
const LINES_PER_WRITE = 500;

async function writeRows(rows: AsyncIterable<Row>, file: string): Promise<number> {
  let count = 0;
  async function* lines(): AsyncIterable<string> {
    let text = '';
    for await (const row of rows) {
      text += `${JSON.stringify(row)}\n`;
      if (++count % LINES_PER_WRITE > 0) continue;
      yield text;
      text = '';
    }
    yield text;
  }
  await pipeline(lines, createGzip(), createWriteStream(file, PRIVATE));
  return count;
}

/** All from one snapshot, which blocks no writer. */
function saveTables({ db, settings }: Context, folder: string): Promise<Manifest['tables']> {
  const engine = engineOf(settings);
  const snapshot = db.transaction().setAccessMode('read only').setIsolationLevel('repeatable read');
  return snapshot.execute(async (within) => {
    const tables: Manifest['tables'] = [];
    for (const name of await tableNames(within, engine)) {
      const rows = await writeRows(rowsOf(within, engine, name), tableFile(folder, name));
      tables.push({ name, rows });
    }
    return tables;
  });
}

/** Tables first and then files, with removals held back, so every file that a row names is there. */
export async function saveBackup(
  context: Context,
  media: Media,
  folder: string,
): Promise<Manifest> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) {
    throw new Error(`${folder} is not empty. Each backup needs a folder of its own.`);
  }
  return media.keepingFiles(async () => {
    const takenAt = context.now().toISOString();
    const tables = await saveTables(context, folder);
    const copy = new DiskStore(mediaFolder(folder));
    const files = await copyFiles(await filesIn(media.store), media.store, copy);
    const schema = SCHEMA_VERSIONS.at(-1)!;
    const saved: Manifest = { format: 1, takenAt, schema, tables, files };
    await writeFile(manifestFile(folder), JSON.stringify(saved, null, 2), PRIVATE);
    await syncFolder(folder);
    return saved;
  });
}
