import { buildBackend } from '@barrel/backend/server';
import { readSettings } from '@barrel/backend/settings';
import { KIND_NAMES } from '@barrel/domain/records/registry';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { startTestServer, type TestServer } from '../../support/server';
import { seedFirstRider, type FirstRider } from './first-rider';
import { routesOf, walk } from './walk';

const WALK_TIMEOUT_MS = 180_000;

let server: TestServer;
let first: FirstRider;

beforeAll(async () => {
  server = await startTestServer({ media: { ffmpeg: false } });
  first = await seedFirstRider(server);
});
afterAll(() => server.close());

it(
  'shows and changes nothing private on any route, for a second rider or for nobody',
  async () => {
    const routes = await routesOf(server.url);
    const lists = routes
      .filter(
        ({ method, path, security }) => method === 'GET' && security?.length && !/{/.test(path),
      )
      .map(({ path }) => path);
    const before = await first.everything(lists);
    const seeded = new Set(before.changes.map(({ kind }: { kind: string }) => kind));
    expect(seeded).toEqual(new Set(KIND_NAMES));

    const { findings, requests } = await walk(server.url, routes, first);
    expect(findings).toEqual([]);
    expect(requests).toBeGreaterThan(routes.length);
    expect(await first.everything(lists)).toEqual(before);
  },
  WALK_TIMEOUT_MS,
);

it('catches careless routes that it has never heard of', async () => {
  const careless = await buildBackend(readSettings(server.env), { media: { runJobs: false } });
  onTestFinished(careless.close);
  const { records } = careless.context;
  const schema = { params: z.object({ id: z.string() }) };
  careless.app.get('/careless/:id', { schema }, async ({ params }) => ({
    horse: await records.get(first.rider.id, 'horse', params.id),
  }));
  careless.app.delete('/careless/:id', { schema }, async ({ params }) => {
    await records.transact(first.rider.id, (writer) =>
      writer.patch('goal', params.id, { done: true }),
    );
    return {};
  });
  const url = await careless.app.listen({ port: 0, host: '127.0.0.1' });
  const added = (await routesOf(url)).filter(({ path }) => path.startsWith('/careless'));

  const before = await first.everything([]);
  const { findings } = await walk(url, added, first);
  expect(findings).toEqual(['GET /careless/{id} shows something private']);
  expect(await first.everything([])).not.toEqual(before);
});
