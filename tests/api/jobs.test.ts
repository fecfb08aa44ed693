import { Jobs, type JobHandler } from '@barrel/backend/features/jobs/jobs';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { PATIENTLY } from '../support/media-storage';
import { startTestServer, type TestServer } from '../support/server';

const job = (subject = 'one') => ({ kind: 'chore', ownerId: 'rider', subject });
let server: TestServer;
let workers: Jobs[];

beforeEach(async () => {
  server = await startTestServer({ media: { runJobs: false } });
  workers = [];
});
afterEach(async () => {
  await Promise.all(workers.map((each) => each.stop()));
  await server.close();
});

const db = () => server.backend.context.db;
const rows = () => db().selectFrom('jobs').selectAll().execute();
const never = (signal: AbortSignal) =>
  new Promise<void>((_, reject) => signal.addEventListener('abort', reject));
async function worker(handler: JobHandler) {
  const jobs = new Jobs(server.backend.context);
  jobs.define('chore', 2, handler);
  workers.push(jobs);
  await jobs.start();
  return jobs;
}

test('workers that share a database run each job once', async () => {
  const ran: string[] = [];
  const team = await Promise.all(
    [1, 2, 3].map(() => worker(async ({ subject }) => void ran.push(subject))),
  );
  const subjects = Array.from({ length: 30 }, (_, n) => String(n + 10));
  await Promise.all(subjects.map((subject, n) => team[n % 3].add(db(), job(subject))));
  await expect.poll(rows, PATIENTLY).toEqual([]);
  expect(ran.sort()).toEqual(subjects);
});

test('a job that is asked for while it runs, runs again', async () => {
  let runs = 0;
  const jobs: Jobs = await worker(async () => (++runs === 1 ? jobs.add(db(), job()) : undefined));
  await jobs.add(db(), job());
  await expect.poll(rows, PATIENTLY).toEqual([]);
  expect(runs).toBe(2);
});

test('a job that fails is tried again', async () => {
  const jobs = await worker(async ({ attempts }) => {
    if (attempts === 1) throw new Error('Not yet');
  });
  await jobs.add(db(), job());
  await expect.poll(rows, PATIENTLY).toMatchObject([{ lastError: 'internal' }]);
  server.advance(60_000);
  await expect.poll(rows, PATIENTLY).toEqual([]);
});

test('a worker that stops hands its job back', async () => {
  const jobs = await worker(({ signal }) => never(signal));
  await jobs.add(db(), job());
  await expect.poll(rows, PATIENTLY).toMatchObject([{ attempts: 1 }]);
  await jobs.stop();
  expect(await rows()).toMatchObject([{ attempts: 0, leaseUntil: 0 }]);
});

test('a job is taken over when its lease ends, and not before', async () => {
  const ran: string[] = [];
  await worker(async ({ subject }) => void ran.push(subject));
  const held = { runAt: new Date(0).toISOString(), requests: 1, attempts: 1, leaseId: 'another' };
  await db()
    .insertInto('jobs')
    .values([
      { ...job('alive'), ...held, leaseUntil: Date.now() + 600_000 },
      { ...job('killed'), ...held, leaseUntil: Date.now() + 100 },
    ])
    .execute();
  await expect.poll(rows, PATIENTLY).toMatchObject([job('alive')]);
  expect(ran).toEqual(['killed']);
});
