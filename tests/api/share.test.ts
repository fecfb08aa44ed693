import { afterAll, beforeAll, expect, it } from 'vitest';
import { openDevice } from '../support/device';
import { PASSWORD, startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function sharedHorse(fields: object = {}) {
  const rider = await server.signUp('Casey Rider');
  const horse = await rider.create('/horses', { name: 'Dusty', ...fields });
  const route = `/horses/${horse.id}/share`;
  const { token } = await rider.create(route, undefined);
  return { rider, horse, route, token, view: () => server.nobody.get(`/s/${token}`) };
}

async function expectNotAvailable(reply: ReturnType<TestServer['nobody']['get']>) {
  const { status, text, headers } = await reply;
  expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
  expect(text).toContain('not available');
}

it('shows one horse’s name and earnings by the rider’s seasons, and nothing else', async () => {
  const { rider, horse, view } = await sharedHorse({ registeredName: 'Secret Papers' });
  await rider.ok('PUT', `/users/${rider.id}`, { ...rider.user, seasonStartMonth: 10 });
  const other = await rider.create('/horses', { name: 'Biscuit' });
  const run = (fields: object) => rider.create('/runs', { horseId: horse.id, ...fields });
  await run({ date: '2026-09-30', winnings: 1250.5, fee: 77.77, notes: 'Sore hock' });
  await run({ date: '2026-10-01', winnings: 320, sidePots: [{ name: 'Derby', winnings: 80 }] });
  await run({ date: '2026-10-01', winnings: 999, horseId: other.id });
  const sale = { kind: 'income', category: 'sale', amount: 8000, date: '2026-10-02' };
  await rider.create('/transactions', { ...sale, horseId: horse.id });

  const { status, text, headers } = await view();
  expect(status).toBe(200);
  expect(/<body>(.*)<\/body>/s.exec(text)?.[1]?.replace(/(<[^>]+>|\s)+/g, ' ')).toBe(
    ' Dusty Lifetime earnings $1,650.50 Season Earnings 2026–27 $400.00 2025–26 $1,250.50 Barrel Racing Record ',
  );
  for (const secret of [horse.id, rider.id, 'Casey', 'Secret']) expect(text).not.toContain(secret);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'text/html; charset=utf-8',
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex, nofollow',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
});

it('keeps a name as text', async () => {
  const { view } = await sharedHorse({ name: '</title><script>Tom & "Jerry"' });
  const { text } = await view();
  expect(text).not.toContain('<script');
  expect(text).toContain('&lt;script&gt;Tom &amp; &quot;Jerry&quot;');
});

it('keeps one link until it is revoked, and never gives an old one again', async () => {
  const { rider, horse, route, token, view } = await sharedHorse();
  expect(await rider.create(route, {})).toEqual({ token });
  expect((await rider.delete(route)).status).toBe(204);
  expect((await rider.delete(route)).status).toBe(204);
  expect((await rider.ok('GET', `/horses/${horse.id}`)).shareToken).toBeNull();
  await expectNotAvailable(view());

  const next = await rider.create(route, {});
  expect((await server.nobody.get(`/s/${next.token}`)).status).toBe(200);
  await expectNotAvailable(view());
});

it('is not changed by an edit of the horse', async () => {
  const { rider, horse, token, view } = await sharedHorse();
  const read = await rider.ok('GET', `/horses/${horse.id}`);
  const edit = { ...read, name: 'Rusty', archived: true, shareToken: 'a'.repeat(32) };
  expect((await rider.ok('PUT', `/horses/${horse.id}`, edit)).shareToken).toBe(token);
  expect((await view()).text).toContain('Rusty');
  await expectNotAvailable(server.nobody.get(`/s/${edit.shareToken}`));
});

it('ends with the horse, and stays ended if the horse is brought back', async () => {
  const { rider, horse, view } = await sharedHorse();
  const { records, sync } = await openDevice(rider);
  await sync.flush();
  await records.remove('horse', horse.id);
  await sync.flush();
  await expectNotAvailable(view());

  await records.create('horse', { name: 'Dusty' }, horse.id);
  await sync.flush();
  expect((await rider.ok('GET', `/horses/${horse.id}`)).shareToken).toBeNull();
  await expectNotAvailable(view());
});

it('ends with the account', async () => {
  const { rider, view } = await sharedHorse();
  await rider.ok('POST', '/auth/delete-account', { password: PASSWORD });
  await expectNotAvailable(view());
});

it('is the owner’s alone to make and revoke', async () => {
  const { route, view } = await sharedHorse();
  const stranger = await server.signUp();
  for (const method of ['POST', 'DELETE']) {
    expect((await stranger.send(method, route)).status).toBe(404);
    expect((await server.nobody.send(method, route)).status).toBe(401);
  }
  expect((await view()).status).toBe(200);
});

it.each(['nonsense', '0'.repeat(32), '%00', ''])('says that "%s" is not available', (token) =>
  expectNotAvailable(server.nobody.get(`/s/${token}`)),
);
