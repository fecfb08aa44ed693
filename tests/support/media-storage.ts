import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { TestServer } from './server';

export const DAY_MS = 24 * 3600 * 1000;

/** For `expect.poll`, on a loaded machine. */
export const PATIENTLY = { timeout: 50_000, interval: 25 };

/** Every file under the data folder's media and scratch folders. */
export async function filesOnDisk(dataDir: string) {
  const entries = await readdir(dataDir, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && entry.parentPath !== dataDir)
    .map((entry) => path.relative(dataDir, path.join(entry.parentPath, entry.name)));
}

/** Every object in the bucket that these settings name, if they name one. */
export async function objectsInBucket(env: Record<string, string>) {
  if (!env.S3_BUCKET) return [];
  const { S3Client, ListObjectsV2Command } = await import('@aws-sdk/client-s3');
  const s3 = new S3Client({
    endpoint: env.S3_ENDPOINT,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId: env.S3_ACCESS_KEY_ID, secretAccessKey: env.S3_SECRET_ACCESS_KEY },
  });
  const listing = s3.send(new ListObjectsV2Command({ Bucket: env.S3_BUCKET }));
  const { Contents = [] } = await listing.finally(() => s3.destroy());
  return Contents.map((object) => object.Key!);
}

/** The names of whatever is stored for a rider, a video or a photo, pieces and all. */
export async function storedFor(server: Pick<TestServer, 'dataDir' | 'env'>, id: string) {
  const all = [...(await filesOnDisk(server.dataDir)), ...(await objectsInBucket(server.env))];
  return all
    .filter((file) => file.includes(id))
    .map((file) => path.basename(file))
    .sort();
}

/** Moves the server's clock on, and waits until no job is due. */
export async function passDays(server: TestServer, days: number) {
  server.advance(days * DAY_MS);
  const { db, now } = server.backend.context;
  const due = () => db.selectFrom('jobs').select('kind').where('runAt', '<=', now().toISOString());
  while (await due().executeTakeFirst()) await new Promise((resolve) => setTimeout(resolve, 25));
}
