import { PassThrough } from 'node:stream';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { apiClient, PASSWORD, startTestServer, type TestServer } from '../support/server';

const DAY = 86_400_000;
let server: TestServer;
let log = '';

beforeAll(async () => {
  const logTo = new PassThrough().on('data', (line) => (log += line));
  server = await startTestServer({ logTo, env: { LOG_LEVEL: 'debug' } });
});
afterAll(() => server.close());

const login = (email: string, password: string) =>
  server.nobody.post('/auth/login', { email, password });

describe('accounts', () => {
  it('signs up, and signs in whatever the case and outer spaces of the email', async () => {
    const body = { email: ' Jo@Example.COM ', password: PASSWORD, displayName: 'Jo' };
    const made = await server.nobody.post('/auth/signup', body);
    expect(made.status).toBe(201);
    expect(made.body.user).toMatchObject({ email: 'jo@example.com', displayName: 'Jo' });
    expect((await login('JO@example.com  ', PASSWORD)).body.user.id).toBe(made.body.user.id);
    const again = await server.nobody.post('/auth/signup', { ...body, email: 'jo@example.com' });
    expect([again.status, again.body.code]).toEqual([409, 'email_taken']);
  });

  it.each([
    ['email', { email: 'jo' }],
    ['password', { password: 'short' }],
    ['displayName', { displayName: '  ' }],
  ])('names a bad %s', async (field, bad) => {
    const good = { email: 'new@example.com', password: PASSWORD, displayName: 'Jo' };
    const reply = await server.nobody.post('/auth/signup', { ...good, ...bad });
    expect([reply.status, reply.body.code, reply.body.field]).toEqual([400, 'invalid', field]);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const rider = await server.signUp();
    const wrong = await login(rider.email, 'not the one');
    expect(wrong.status).toBe(401);
    expect((await login('nobody@example.com', PASSWORD)).body).toEqual(wrong.body);
  });

  it('limits guessing, even in parallel, and lifts the limit later', async () => {
    const [rider, neighbour] = [await server.signUp(), await server.signUp()];
    const guesses = Array.from({ length: 20 }, (_, i) => login(rider.email, `guess ${i}`));
    const checked = (await Promise.all(guesses)).filter((reply) => reply.status === 401);
    expect(checked.length).toBeLessThanOrEqual(11);
    const locked = await login(rider.email, PASSWORD);
    expect(locked.status).toBe(429);
    expect(Number(locked.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await login(neighbour.email, PASSWORD)).status).toBe(200);
    server.advance(16 * 60_000);
    expect((await login(rider.email, PASSWORD)).status).toBe(200);
  });

  it('stores neither password nor token, and logs neither', async () => {
    const rider = await server.signUp();
    await rider.get('/horses?signature=a-secret-query');
    await server.nobody.get('/s/a-secret-path');
    await server.nobody.get('/nowhere/a-secret-path');
    const { db } = server.backend.context;
    const stored = JSON.stringify([
      await db.selectFrom('accounts').selectAll().execute(),
      await db.selectFrom('sessions').selectAll().execute(),
    ]);
    expect(stored).toContain('$argon2id$');
    expect(
      log
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line).req?.url),
    ).toContain('/horses');
    for (const secret of [rider.token, PASSWORD, 'a-secret']) {
      expect(stored + log).not.toContain(secret);
    }
  });

  it('ends a session at logout, or after half a year unused', async () => {
    const [leaving, busy, idle] = await Promise.all([1, 2, 3].map(() => server.signUp()));
    expect((await leaving.post('/auth/logout')).status).toBe(204);
    expect((await leaving.get('/horses')).body.code).toBe('unauthorized');
    server.advance(100 * DAY);
    await busy.get('/horses');
    server.advance(100 * DAY);
    expect((await busy.get('/horses')).status).toBe(200);
    expect((await idle.get('/horses')).status).toBe(401);
  });

  it('signs out other devices when the password changes', async () => {
    const rider = await server.signUp();
    const other = apiClient(server.url, (await login(rider.email, PASSWORD)).body.token);
    const change = { currentPassword: 'wrong', newPassword: 'a new password' };
    expect((await rider.post('/auth/password', change)).body.field).toBe('currentPassword');
    await rider.ok('POST', '/auth/password', { ...change, currentPassword: PASSWORD });
    expect((await rider.get('/horses')).status).toBe(200);
    expect((await other.get('/horses')).status).toBe(401);
    expect((await login(rider.email, PASSWORD)).status).toBe(401);
    expect((await login(rider.email, 'a new password')).status).toBe(200);
  });

  it('deletes an account with its records, only with its password', async () => {
    const rider = await server.signUp();
    await rider.create('/horses', { name: 'Dusty' });
    expect((await rider.post('/auth/delete-account', { password: 'wrong' })).status).toBe(403);
    await rider.ok('POST', '/auth/delete-account', { password: PASSWORD });
    expect((await rider.get('/horses')).status).toBe(401);
    const left = server.backend.context.db.selectFrom('records').where('ownerId', '=', rider.id);
    expect(await left.selectAll().execute()).toEqual([]);
  });
});
