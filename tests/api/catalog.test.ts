import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openDevice } from '../support/device';
import { STEPHENVILLE, publishEvent, springJackpot } from '../support/events';
import { startTestServer, type TestRider, type TestServer } from '../support/server';

let server: TestServer;
let ann: TestRider;
let bea: TestRider;

beforeAll(async () => {
  server = await startTestServer();
  [ann, bea] = await Promise.all([server.signUp('Ann'), server.signUp('Bea')]);
});
afterAll(() => server.close());

const status = async (reply: Promise<{ status: number }>) => (await reply).status;

/** A phone whose rider has the event on her calendar. */
async function follower(rider: TestRider, eventId: string) {
  const phone = await openDevice(rider);
  const item = { type: 'custom', title: 'Haul', start: '2027-03-20T12:00:00Z', eventId } as const;
  await phone.records.create('calendarItem', item);
  await phone.sync.flush();
  return phone;
}

describe('events', () => {
  it('creates once, replaces, refuses a stale edit and deletes', async () => {
    const event = await publishEvent(ann, { id: randomUUID() });
    expect(event).toMatchObject({ ...springJackpot(), createdBy: ann.id, isPublic: true });
    const route = `/events/${event.id}`;
    expect(await ann.post('/events', { ...event, name: 'Again' })).toMatchObject({
      status: 200,
      body: event,
    });

    const goRounds = [{ label: 'go 1', date: '2027-03-20T17:00:00.000Z' }];
    const edited = await ann.ok('PUT', route, { ...event, goRounds, createdBy: bea.id });
    expect(edited).toMatchObject({ createdBy: ann.id, goRounds: [{ id: event.goRounds[0].id }] });
    expect(await ann.put(route, event)).toMatchObject({
      status: 409,
      body: { code: 'conflict', current: edited },
    });

    expect([await status(ann.delete(route)), await status(ann.delete(route))]).toEqual([204, 204]);
    expect(await status(ann.get(route))).toBe(404);
    expect(await status(ann.post('/events', event))).toBe(410);
    expect(await status(bea.post('/events', event))).toBe(404);
    expect(await ann.list('/events')).toEqual([]);
  });

  it.each([
    [true, 200, 403],
    [false, 404, 404],
  ])("guards another's event (public: %s)", async (isPublic, read, write) => {
    const event = await publishEvent(ann, { isPublic });
    const route = `/events/${event.id}`;
    expect(await status(bea.get(route))).toBe(read);
    expect(await status(bea.get(`/arenas/${event.arenaId}`))).toBe(read);
    expect(await status(bea.put(route, event))).toBe(write);
    expect(await status(bea.post('/events', event))).toBe(write);
    expect(await status(bea.delete(route))).toBe(write);
    expect((await bea.list('/events')).some(({ id }) => id === event.id)).toBe(isPublic);
    expect(await ann.list('/events')).toContainEqual(event);
    const phone = await follower(bea, event.id);
    expect(Boolean(phone.records.get('event', event.id))).toBe(isPublic);
  });

  it.each([
    [{ endDate: '2027-03-19' }, 'endDate'],
    [{ entryClose: '2027-02-01T00:00:00Z' }, 'entryClose'],
    [{ timeZone: 'Texas' }, 'timeZone'],
    [{ arenaId: randomUUID() }, 'arenaId'],
  ])('refuses %j', async (changes, field) => {
    const { id: arenaId } = await ann.create('/arenas', { name: 'Home pen' });
    const reply = await ann.post('/events', { ...springJackpot(), arenaId, ...changes });
    expect(reply).toMatchObject({ status: 400, body: { field } });
    expect((await ann.get(`/arenas/${arenaId}`)).body.isPublic).toBe(false);
  });
});

describe('search', () => {
  const names = async (query: string) =>
    (await bea.list(`/events?q=findable&${query}`)).map(({ name }) => name.split(' ')[0]);
  const near = `near=${STEPHENVILLE.lat},${STEPHENVILLE.lng}`;

  beforeAll(async () => {
    const at = (name: string, association: string, month: string, place: typeof STEPHENVILLE) => {
      const days = { startDate: `2028-${month}-10`, endDate: `2028-${month}-12` };
      return publishEvent(ann, { name: `${name} findable`, association, ...days }, place);
    };
    await at('Vegas', 'WPRA', '12', { lat: 36.17, lng: -115.14 });
    await at('Home', 'NBHA', '05', STEPHENVILLE);
    await at('Waco', 'WPRA / N.B.H.A.', '04', { lat: 31.55, lng: -97.15 });
    await at('Fiji', 'IPRA', '06', { lat: -16.8, lng: 179.9 });
  });

  it.each([
    [`${near}&radiusMiles=0`, ['Home']],
    [`${near}&radiusMiles=76`, ['Home']],
    [`${near}&radiusMiles=78`, ['Waco', 'Home']],
    [`${near}&association=&from=&to=`, ['Waco', 'Home']],
    [`${near}&radiusMiles=99999&limit=1`, ['Waco', 'Home', 'Fiji', 'Vegas']],
    ['near=-16.8,-179.9&radiusMiles=20', ['Fiji']],
    ['association=nbha', ['Waco', 'Home']],
    ['association=PRA', []],
    ['association=%25', []],
    ['from=2028-05-12&to=2028-06-10', ['Home', 'Fiji']],
    ['from=2028-05-11&to=2028-05-11', ['Home']],
    ['from=2028-05-13&to=2028-06-09', []],
  ])('%s', async (query, expected) => expect(await names(query)).toEqual(expected));

  it("finds by the arena's town, gives the distance, and names a bad filter", async () => {
    const found = await bea.list(`/events?q=waco+stephenv&${near}`);
    expect(found).toMatchObject([{ distanceMiles: 77.3, arena: { name: 'Test Arena' } }]);
    expect((await bea.get('/events?near=Waco')).body).toMatchObject({ field: 'near' });
    expect(await status(bea.get('/events?near=132,-98'))).toBe(400);
  });
});

describe('arenas', () => {
  it("takes the town's centre until it is given coordinates", async () => {
    const { items } = await ann.ok('GET', '/places?q=lipan%20tx');
    expect(items[0]).toMatchObject({ name: 'Lipan', region: 'TX', country: 'US' });
    let arena = await ann.create('/arenas', { name: 'Pen', city: 'lipan tx' });
    const edit = async (changes: object) =>
      (arena = await ann.ok('PUT', `/arenas/${arena.id}`, { ...arena, ...changes }));
    expect(arena).toMatchObject({ lat: items[0].lat, lng: items[0].lng, isApproximate: true });
    expect(await edit({ name: 'Big pen' })).toMatchObject({ isApproximate: true });
    expect(await edit({ city: 'Ponoka, AB' })).toMatchObject({ lat: 52.6768, isApproximate: true });
    expect(await edit({ city: 'Springfield' })).toMatchObject({ lat: null, isApproximate: false });
    expect(await edit({ lat: 30, lng: -97 })).toMatchObject({ lat: 30, isApproximate: false });
    expect(await edit({ city: 'Lipan, TX' })).toMatchObject({ lat: 30, isApproximate: false });
  });

  it('enters the catalog with a public event, for good and in its publisher’s care', async () => {
    const own = await ann.create('/arenas', { name: 'Lone Oak Pen', ...STEPHENVILLE });
    const offered = async () => (await bea.ok('GET', '/catalog/arenas?q=oak+LON')).items;
    expect(await offered()).toEqual([]);
    expect(await status(bea.post('/events', { ...springJackpot(), arenaId: own.id }))).toBe(400);

    const { arena } = await publishEvent(ann, { arenaId: own.id });
    expect(await offered()).toEqual([arena]);
    const route = `/arenas/${own.id}`;
    expect(await status(ann.delete(route))).toBe(403);
    expect(await status(bea.post('/arenas', { id: own.id, name: 'Mine' }))).toBe(403);
    expect(await status(bea.put(route, { ...arena, name: 'Mine' }))).toBe(403);
    expect(await status(bea.delete(route))).toBe(403);

    await publishEvent(bea, { arenaId: own.id });
    const copy = await bea.ok('GET', route);
    expect(await status(bea.put(route, { ...copy, name: 'Mine' }))).toBe(403);
    expect(await status(bea.delete(route))).toBe(403);
    expect(await offered()).toEqual([arena]);
  });
});

describe("riders' copies", () => {
  it('reach the phone, follow corrections, and outlast the event', async () => {
    const event = await publishEvent(ann);
    const { records, sync } = await follower(bea, event.id);
    expect(records.get('event', event.id)?.goRounds).toEqual(event.goRounds);
    expect(records.get('arena', event.arenaId)).toMatchObject({ isPublic: true });

    const arena = await ann.ok('GET', `/arenas/${event.arenaId}`);
    await ann.ok('PUT', `/arenas/${arena.id}`, { ...arena, lat: 45, lng: -110 });
    await ann.ok('PUT', `/events/${event.id}`, { ...event, name: 'Renamed' });
    await sync.flush();
    expect(records.get('event', event.id)?.name).toBe('Renamed');
    expect(records.get('arena', arena.id)?.lat).toBe(45);
    expect(await bea.list('/events?near=45,-110')).toMatchObject([{ id: event.id }]);

    await ann.delete(`/events/${event.id}`);
    await sync.flush();
    expect(records.get('event', event.id)).toMatchObject({ name: 'Renamed', isWithdrawn: true });
    expect(records.setAside).toEqual([]);
  });

  it("stay whole when the publisher's account goes, which leaves nothing private", async () => {
    const cat = await server.signUp('Cat');
    const event = await publishEvent(cat);
    const hidden = await publishEvent(cat, { name: 'Shown at first' });
    const { records, sync } = await follower(bea, hidden.id);
    await cat.ok('PUT', `/events/${hidden.id}`, { ...hidden, name: 'Secret', isPublic: false });
    await cat.create('/auth/delete-account', { password: cat.password });
    expect(await status(ann.post('/events', hidden))).toBe(410);

    await sync.flush();
    expect(records.get('event', hidden.id)).toMatchObject({ name: hidden.name, isWithdrawn: true });
    expect(await bea.ok('GET', `/events/${event.id}`)).toMatchObject({
      createdBy: null,
      arena: { name: 'Test Arena', createdBy: null },
    });
    const { db } = server.backend.context;
    for (const table of ['events', 'catalogArenas', 'catalogCopies'] as const) {
      const stored = JSON.stringify(await db.selectFrom(table).selectAll().execute());
      expect(stored).not.toMatch(new RegExp(`Secret|${cat.id}`));
    }
  });
});
