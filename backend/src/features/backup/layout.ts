import path from 'node:path';
import pLimit from 'p-limit';
import { z } from 'zod';
import { MissingFile, type MediaStore, type StoredFile } from '../../storage/media/store';

const FILES_AT_ONCE = 4;

/** Written last, so a folder without one is an unfinished backup. */
export const manifest = z.object({
  format: z.literal(1),
  takenAt: z.string(),
  /** The migration that the tables were at. A later release loads them at that one, then migrates. */
  schema: z.string(),
  tables: z.array(z.object({ name: z.string().regex(/^\w+$/), rows: z.number() })),
  files: z.number(),
});
export type Manifest = z.infer<typeof manifest>;

export const manifestFile = (folder: string): string => path.join(folder, 'manifest.json');
export const mediaFolder = (folder: string): string => path.join(folder, 'media');
export const tableFile = (folder: string, table: string): string =>
  path.join(folder, `${table}.ndjson.gz`);

export async function filesIn(store: MediaStore): Promise<StoredFile[]> {
  const files: StoredFile[] = [];
  for await (const file of store.list()) files.push(file);
  return files;
}

/** Gives the number copied. A file that has gone since it was listed was already being removed. */
export async function copyFiles(
  files: StoredFile[],
  from: MediaStore,
  to: MediaStore,
): Promise<number> {
  let copied = 0;
  await pLimit(FILES_AT_ONCE).map(files, async ({ key, sizeBytes }) => {
    try {
      await to.write(key, await from.read(key), sizeBytes);
      copied++;
    } catch (error) {
      if (!(error instanceof MissingFile)) throw error;
    }
  });
  return copied;
}
