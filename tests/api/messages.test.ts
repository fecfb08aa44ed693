import { randomUUID } from 'node:crypto';
import { MESSAGES_PER_MINUTE } from '@barrel/backend/features/market/send-message';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { listHorse } from '../support/market';
import { startTestServer, type TestRider, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function conversation() {
  const [seller, buyer] = await Promise.all([server.signUp('Sam'), server.signUp('Bea')]);
  const listing = await listHorse(seller);
  const say = (from: TestRider, body: string, more: object = {}) =>
    from.post('/messages', { listingId: listing.id, body, ...more });
  const first = (await say(buyer, 'Is he sound?')).body;
  return { seller, buyer, listing, say, first };
}

const bodies = async (rider: TestRider, query = '') =>
  (await rider.list(`/messages?${query}`)).map(({ body }) => body);
const inbox = (rider: TestRider) => rider.ok('GET', '/threads');

it('keeps one thread for each buyer, private to the two', async () => {
  const { seller, buyer, listing, say, first } = await conversation();
  const rival = await server.signUp('Rae');
  expect(first).toMatchObject({ fromId: buyer.id, toId: seller.id, listingId: listing.id });
  expect((await say(seller, 'To nobody known', { toId: rival.id })).status).toBe(400);
  expect((await say(rival, 'Psst', { toId: buyer.id })).status).toBe(400);
  await say(rival, 'I offer more');
  expect((await say(seller, 'To which one?')).body.field).toBe('toId');
  await say(seller, 'Very', { toId: buyer.id });

  expect(await bodies(buyer, 'limit=1')).toEqual(['Very', 'Is he sound?']);
  expect(await bodies(seller, `listingId=${listing.id}&withId=${rival.id}`)).toEqual([
    'I offer more',
  ]);
  expect(await bodies(rival, `listingId=${listing.id}&withId=${buyer.id}`)).toEqual([]);
  expect((await rival.get(`/messages/${first.id}`)).status).toBe(404);
  expect(await seller.list('/threads?limit=1')).toMatchObject([
    { withName: 'Bea', lastBody: 'Very', listingTitle: listing.title, listingStatus: 'active' },
    { withName: 'Rae', lastBody: 'I offer more' },
  ]);
});

it('counts unread messages until they have been seen', async () => {
  const { seller, buyer, listing, say, first } = await conversation();
  await say(buyer, 'And current on shots?');
  expect(await inbox(seller)).toMatchObject({ unread: 2, items: [{ unread: 2 }] });
  expect(await inbox(buyer)).toMatchObject({ unread: 0, items: [{ unread: 0 }] });
  const seen = { listingId: listing.id, withId: buyer.id, upTo: first.sentAt };
  await seller.create('/threads/read', seen);
  expect(await inbox(seller)).toMatchObject({ unread: 1, items: [{ unread: 1 }] });
});

it('sends one message for repeats of an id, even at once', async () => {
  const { seller, buyer, say, first } = await conversation();
  const id = randomUUID();
  const replies = await Promise.all([1, 2, 3].map(() => say(buyer, 'Hello?', { id })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect(await bodies(seller)).toEqual(['Hello?', 'Is he sound?']);
  expect((await say(seller, 'Mine now', { id: first.id })).body.code).toBe('id_taken');
});

it('lets both write at the same moment', async () => {
  const { seller, buyer, say } = await conversation();
  const sent = await Promise.all([1, 2, 3, 4].flatMap(() => [say(seller, 'a'), say(buyer, 'b')]));
  expect(new Set(sent.map(({ status }) => status))).toEqual(new Set([201]));
});

it('lets only its writer correct or delete a message', async () => {
  const { seller, buyer, say, first } = await conversation();
  const path = `/messages/${first.id}`;
  expect((await seller.put(path, { ...first, body: 'I will pay double' })).status).toBe(403);
  expect((await seller.delete(path)).status).toBe(403);
  expect((await buyer.ok('PUT', path, { ...first, body: 'Is she?' })).body).toBe('Is she?');
  expect((await buyer.put(path, first)).body.code).toBe('conflict');
  expect((await buyer.delete(path)).status).toBe(204);
  expect((await say(buyer, first.body, { id: first.id })).status).toBe(410);
  expect(await inbox(seller)).toMatchObject({ unread: 0, items: [{ lastBody: null }] });
});

it.each(['', ' \n ', 'a\0b', 'x'.repeat(4001)])('refuses bad text %#', async (body) => {
  const rider = await server.signUp();
  const reply = await rider.post('/messages', { listingId: randomUUID(), body });
  expect([reply.status, reply.body.field]).toEqual([400, 'body']);
});

it('keeps a thread open after its listing ends, but opens no new one', async () => {
  const { seller, buyer, listing, say } = await conversation();
  const path = `/listings/${listing.id}`;
  await seller.ok('PUT', path, { ...listing, status: 'sold', title: 'Private thought' });
  expect((await say(await server.signUp(), 'Too late?')).status).toBe(404);
  expect((await say(seller, 'Come on Sunday')).status).toBe(201);
  const shown = { listingTitle: listing.title };
  expect((await inbox(buyer)).items).toMatchObject([{ ...shown, listingStatus: 'sold' }]);

  await seller.delete(path);
  expect((await say(buyer, 'See you then')).status).toBe(201);
  expect((await inbox(buyer)).items).toMatchObject([{ ...shown, listingStatus: 'ended' }]);
});

it("erases a deleted account's listings and words, and closes its threads", async () => {
  const { seller, buyer, listing, say } = await conversation();
  await say(seller, 'Call me on 555 0100');
  await seller.create('/auth/delete-account', { password: seller.password });
  expect(await inbox(buyer)).toMatchObject({
    unread: 0,
    items: [{ withName: null, listingStatus: 'ended', lastBody: 'Is he sound?' }],
  });
  expect(await bodies(buyer)).toEqual(['Is he sound?']);
  expect((await say(buyer, 'Hello?')).body.code).toBe('thread_closed');
  expect((await buyer.list('/listings?q=gelding')).map(({ id }) => id)).not.toContain(listing.id);

  const heir = await server.signUp();
  await listHorse(heir, { id: listing.id });
  expect(await bodies(heir, `listingId=${listing.id}`)).toEqual([]);
  expect((await inbox(buyer)).items[0].listingStatus).toBe('ended');
});

it('limits how fast one rider sends, and still answers her repeats', async () => {
  const { seller, buyer, say, first } = await conversation();
  for (let sent = 1; sent < MESSAGES_PER_MINUTE; sent++) await say(buyer, 'Buy now');
  const refused = await say(buyer, 'One more');
  expect([refused.status, refused.body.code]).toEqual([429, 'rate_limited']);
  expect((await say(buyer, first.body, { id: first.id })).status).toBe(200);
  expect((await say(seller, 'Please stop')).status).toBe(201);
  server.advance(Number(refused.headers.get('retry-after')) * 1000);
  expect((await say(buyer, 'One more')).status).toBe(201);
});
