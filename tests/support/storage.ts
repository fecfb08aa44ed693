import { randomUUID } from 'node:crypto';

/** Set by `.ci/services`, which starts both servers on loopback. */
const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;
const TEST_S3_ENDPOINT = process.env.TEST_S3_ENDPOINT;

export const hasServices = Boolean(TEST_DATABASE_URL && TEST_S3_ENDPOINT);

async function administer(statement: string) {
  const { default: pg } = await import('pg');
  const client = new pg.Client({ connectionString: TEST_DATABASE_URL });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty PostgreSQL database and an empty S3 bucket. */
export async function freshServices() {
  if (!hasServices) throw new Error('Set TEST_DATABASE_URL and TEST_S3_ENDPOINT: see .ci/services');
  const name = `t${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const { S3Client, CreateBucketCommand, DeleteObjectCommand, PutObjectCommand } =
    await import('@aws-sdk/client-s3');
  const credentials = { accessKeyId: 'test', secretAccessKey: 'test-secret' };
  const options = { endpoint: TEST_S3_ENDPOINT, region: 'us-east-1', forcePathStyle: true };
  const s3 = new S3Client({ ...options, credentials, maxAttempts: 12 });
  await s3.send(new CreateBucketCommand({ Bucket: name }));
  // SeaweedFS answers before it can store, and gives a bucket its volumes at the first write.
  const first = { Bucket: name, Key: 'first' };
  await s3.send(new PutObjectCommand({ ...first, Body: 'x'.repeat(100_000) }));
  await s3.send(new DeleteObjectCommand(first));
  s3.destroy();
  const env: Record<string, string> = {
    DATABASE_URL: new URL(name, TEST_DATABASE_URL).href,
    S3_ENDPOINT: TEST_S3_ENDPOINT!,
    S3_BUCKET: name,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
  return { env, drop: () => administer(`drop database ${name} with (force)`) };
}

/** SQLite and disk, or with `TEST_STORAGE=services` PostgreSQL and S3, for the same suites. */
export async function freshStorage() {
  return process.env.TEST_STORAGE === 'services'
    ? freshServices()
    : { env: {}, drop: async () => {} };
}
