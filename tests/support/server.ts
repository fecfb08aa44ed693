import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startServer, type ServerOptions } from '@barrel/backend/server';
import { readSettings } from '@barrel/backend/settings';
import { freshStorage } from './storage';

export const PASSWORD = 'turn and burn';

/** A JSON client. It never throws on a status: `ok` does, and gives the body alone. */
export function apiClient(url: string, token?: string) {
  async function send(method: string, route: string, body?: unknown) {
    const response = await fetch(url + route, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    const { status, headers } = response;
    return { status, headers, text, body: isJson ? JSON.parse(text) : undefined };
  }
  async function ok(method: string, route: string, body?: unknown) {
    const reply = await send(method, route, body);
    if (reply.status >= 300) throw new Error(`${method} ${route}: ${reply.status} ${reply.text}`);
    return reply.body;
  }
  return {
    send,
    ok,
    get: (route: string) => send('GET', route),
    post: (route: string, body?: unknown) => send('POST', route, body),
    put: (route: string, body?: unknown) => send('PUT', route, body),
    delete: (route: string) => send('DELETE', route),
    create: (route: string, body: unknown) => ok('POST', route, body),
    /** Every page of a collection. */
    async list(route: string) {
      const items = [];
      for (let cursor = ''; ;) {
        const page = await ok('GET', `${route}${route.includes('?') ? '&' : '?'}${cursor}`);
        items.push(...page.items);
        if (!page.nextCursor) return items;
        cursor = `cursor=${page.nextCursor}`;
      }
    },
  };
}

export async function signUp(url: string, displayName = 'Test Rider') {
  const email = `${randomUUID()}@example.com`;
  const { token, user } = await apiClient(url).create('/auth/signup', {
    email,
    password: PASSWORD,
    displayName,
  });
  return { ...apiClient(url, token), url, token, user, id: user.id, email, password: PASSWORD };
}

/**
 * The real backend on a free port, with storage of its own. `advance` moves its clock, `stop` and
 * `start` keep its data and port, and `close` removes everything.
 */
export async function startTestServer({
  env = {},
  ...options
}: ServerOptions & { env?: Record<string, string> } = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'barrel-'));
  const storage = await freshStorage();
  const variables = { PORT: '0', LOG_LEVEL: 'silent', DATA_DIR: dataDir, ...storage.env, ...env };
  let aheadMs = 0;
  const boot = () =>
    startServer(readSettings(variables), {
      now: () => new Date(Date.now() + aheadMs),
      ...options,
      // Unless a test asks for ffmpeg, it behaves the same on a machine that has none.
      media: { ffmpeg: false, ...options.media },
    });
  let backend = await boot();
  let running = true;
  const { url } = backend;
  variables.PORT = new URL(url).port;

  async function stop() {
    if (!running) return;
    running = false;
    const closed = backend.close();
    backend.app.server.closeAllConnections();
    await closed;
  }
  async function start() {
    backend = await boot();
    running = true;
  }
  return {
    url,
    port: Number(variables.PORT),
    dataDir,
    /** The settings, for a second process on the same storage. */
    env: variables,
    get backend() {
      return backend;
    },
    nobody: apiClient(url),
    signUp: (displayName?: string) => signUp(url, displayName),
    advance: (ms: number) => void (aheadMs += ms),
    stop,
    start,
    restart: () => stop().then(start),
    async close() {
      await stop();
      await storage.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestRider = Awaited<ReturnType<typeof signUp>>;
