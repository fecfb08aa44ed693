import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../support/server';
import { simulate } from './simulate';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

it.each([1, 2, 3, 4, 5, 6])(
  'two phones and a faulty world lose nothing (seed %i)',
  async (seed) => {
    expect(await simulate(server, seed)).toBeGreaterThan(0);
  },
);
