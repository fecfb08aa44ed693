import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer, type TestRider, type TestServer } from '../support/server';

let server: TestServer;
let rider: TestRider;
let horse: { id: string; updatedAt: string };

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  rider = await server.signUp();
  horse = await rider.create('/horses', { name: 'Dusty' });
});

const addRun = (fields = {}) =>
  rider.create('/runs', { horseId: horse.id, date: '2026-05-01', ...fields });

describe('a collection', () => {
  it('fills in empty values, and creates nothing on a repeat', async () => {
    const body = { id: randomUUID(), horseId: horse.id, date: '2026-05-01' };
    const first = await rider.post('/runs', body);
    expect(first.status).toBe(201);
    expect(first.body).toMatchObject({ ...body, fee: 0, penalty: false, notes: '', sidePots: [] });
    const repeat = await rider.post('/runs', { ...body, id: body.id.toUpperCase(), fee: 9 });
    expect([repeat.status, repeat.body]).toEqual([200, first.body]);
    expect(await rider.list('/runs')).toHaveLength(1);
  });

  it("refuses a stale PUT with the current copy, and ignores the server's fields", async () => {
    const edit = { ...horse, name: 'Rusty', shareToken: 'mine', ownerId: randomUUID() };
    const saved = await rider.ok('PUT', `/horses/${horse.id}`, edit);
    expect(saved).toMatchObject({ name: 'Rusty', shareToken: null, ownerId: rider.id });
    const stale = await rider.put(`/horses/${horse.id}`, { ...horse, name: 'Late' });
    expect([stale.status, stale.body.code, stale.body.current]).toEqual([409, 'conflict', saved]);
  });

  it('does not bring a deleted record back', async () => {
    expect((await rider.delete(`/horses/${horse.id}`)).status).toBe(204);
    expect((await rider.delete(`/horses/${horse.id}`)).status).toBe(204);
    expect((await rider.get(`/horses/${horse.id}`)).status).toBe(404);
    expect((await rider.put(`/horses/${horse.id}`, horse)).status).toBe(404);
    expect((await rider.post('/horses', horse)).status).toBe(410);
  });

  it.each([
    ['timeSec', 1000],
    ['timeSec', 15.2345],
    ['fee', -1],
    ['fee', 12.345],
    ['date', '2026-02-30'],
    ['horseId', undefined],
    ['notes', 'x'.repeat(10_001)],
  ])('names a bad %s', async (field, value) => {
    const reply = await rider.post('/runs', {
      horseId: horse.id,
      date: '2026-05-01',
      [field]: value,
    });
    expect([reply.status, reply.body.field]).toEqual([400, field]);
    expect(reply.body.message).toContain(field);
  });

  it('refuses a huge or broken body, and a made-up cursor', async () => {
    expect((await rider.post('/horses', { name: 'x'.repeat(2_200_000) })).body.code).toBe(
      'too_large',
    );
    expect((await rider.post('/horses')).status).toBe(400);
    expect((await rider.get('/horses?cursor=nonsense')).body.field).toBe('cursor');
  });

  it('pages newest first, and filters by link and by days inclusive', async () => {
    const days = ['2026-05-02', '2026-05-04', '2026-05-01', '2026-05-03', '2026-05-03'];
    for (const date of days) await addRun({ date });
    await addRun({ horseId: randomUUID(), date: '2026-05-03' });
    const dates = async (query: string) => (await rider.list(`/runs?${query}`)).map((r) => r.date);
    expect(await dates(`limit=2&horseId=${horse.id}`)).toEqual(days.toSorted().reverse());
    expect(await dates('from=2026-05-02&to=2026-05-03')).toHaveLength(4);
  });

  it("keeps riders apart, even when one reuses the other's id", async () => {
    const other = await server.signUp();
    const route = `/horses/${horse.id}`;
    for (const reply of [other.get(route), other.put(route, horse), other.delete(route)]) {
      expect((await reply).status).toBe(404);
    }
    await other.create('/horses', { id: horse.id, name: 'Theirs' });
    await other.delete(route);
    expect((await rider.get(route)).body).toEqual(horse);
  });
});

describe('links', () => {
  const addVideo = (links: object) =>
    rider.create('/videos', { date: '2026-01-01', sizeBytes: 10, ...links });

  it('a video follows its run, even one that arrives later, and outlives it', async () => {
    const [runId, arenaId, otherHorse] = [randomUUID(), randomUUID(), randomUUID()];
    const { id } = await addVideo({ runId });
    const video = () => rider.ok('GET', `/videos/${id}`);
    const run = await addRun({ id: runId, arenaId });
    expect(await video()).toMatchObject({ horseId: horse.id, arenaId, date: '2026-05-01' });
    await rider.ok('PUT', `/runs/${runId}`, { ...run, horseId: otherHorse });
    await rider.delete(`/runs/${runId}`);
    expect(await video()).toMatchObject({ runId: null, horseId: otherHorse, arenaId });
  });

  it('a deleted horse takes its runs and money, and its videos go to Recently deleted', async () => {
    const run = await addRun({ fee: 50, winnings: 320 });
    await rider.create('/health-records', {
      horseId: horse.id,
      date: run.date,
      type: 'vet',
      cost: 9,
    });
    const video = await addVideo({ runId: run.id });
    expect(await rider.list('/transactions')).toHaveLength(3);
    await rider.delete(`/horses/${horse.id}`);
    for (const route of ['/runs', '/health-records', '/transactions', '/videos']) {
      expect(await rider.list(route)).toEqual([]);
    }
    expect(await rider.list('/videos?trashed=true')).toMatchObject([{ id: video.id }]);
  });

  it("a run's transactions follow it, and cannot be changed by themselves", async () => {
    const run = await addRun({ fee: 50, winnings: 320 });
    await rider.ok('PUT', `/runs/${run.id}`, { ...run, winnings: 0, fee: 60 });
    const [expense, ...rest] = await rider.list('/transactions');
    expect([expense.kind, expense.amount, rest]).toEqual(['expense', 60, []]);
    const route = `/transactions/${expense.id}`;
    expect((await rider.put(route, { ...expense, amount: 1 })).body.code).toBe('read_only');
    expect((await rider.delete(route)).body.code).toBe('read_only');
  });
});

it('describes every route in OpenAPI, with the schema that validates it', async () => {
  const { paths } = await server.nobody.ok('GET', '/openapi.json');
  const { schema } = paths['/runs'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['horseId', 'date']);
  expect(schema.properties.fee.minimum).toBe(0);
  expect(Object.keys(paths)).toEqual(expect.arrayContaining(['/sync', '/health', '/rigs/{id}']));
});
