import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import type { Transport } from '@/api/client';
import { openDevice, type TestDevice } from '../support/device';
import { startTestServer, type TestRider, type TestServer } from '../support/server';

let server: TestServer;
let rider: TestRider;
let phone: TestDevice;
let tablet: TestDevice;
let horseId: string;
/** What becomes of the phone's next request, and a count of them. */
let link: { trips: number; loseReply?: boolean; meanwhile?: () => Promise<unknown> };

const wrap =
  (transport: Transport): Transport =>
  async (request) => {
    const { loseReply, meanwhile } = link;
    link = { trips: link.trips + 1 };
    const reply = await transport(request);
    await meanwhile?.();
    if (loseReply) throw new Error('connection reset');
    return reply;
  };

async function syncBoth() {
  for (const device of [tablet, phone, tablet]) await device.sync.flush();
}
const horseOn = (device: TestDevice) => device.records.get('horse', horseId);
const addRun = (device: TestDevice, fields = {}) =>
  device.records.create('run', { horseId, date: '2026-05-01', ...fields });

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  link = { trips: 0 };
  rider = await server.signUp();
  [phone, tablet] = [await openDevice(rider, { wrap }), await openDevice(rider)];
  horseId = (await phone.records.create('horse', { name: 'Dusty' })).id;
  await syncBoth();
});

describe('the outbox', () => {
  it('keeps edits made with no signal across a restart, and sends 200 in one round trip', async () => {
    phone.network.set({ online: false });
    for (let i = 0; i < 200; i++) await addRun(phone, { notes: `${i}` });
    await phone.sync.now();
    expect(phone.sync.status.getState().problem).toMatchObject({ kind: 'offline' });

    phone = await openDevice(rider, { wrap, storage: phone.storage });
    const order = phone.records.all('run').map((run) => run.notes);
    link.trips = 0;
    await phone.sync.flush();
    expect([link.trips, phone.records.unsentCount]).toEqual([1, 0]);
    expect((await rider.list('/runs')).map((run) => run.notes)).toEqual(order);
    expect(order.slice(0, 2)).toEqual(['199', '198']);
  });

  it('writes one key for one edit, and shows nothing that the disk refused', async () => {
    phone.storage.keysWritten = 0;
    await phone.records.update('horse', horseId, { name: 'Rusty' });
    expect(phone.storage.keysWritten).toBe(1);
    phone.storage.full = true;
    await expect(phone.records.update('horse', horseId, { name: 'Lost' })).rejects.toThrow('full');
    expect(horseOn(phone)?.name).toBe('Rusty');
  });

  it('keeps an edit made while an earlier one is on its way', async () => {
    await phone.records.update('horse', horseId, { name: 'First' });
    link.meanwhile = () => phone.records.update('horse', horseId, { name: 'Second' });
    await syncBoth();
    expect([horseOn(tablet)?.name, phone.records.setAside]).toEqual(['Second', []]);
  });

  it('makes no conflict of a lost reply, whoever edits before the retry', async () => {
    await phone.records.update('horse', horseId, { name: 'First', breed: 'Paint' });
    link.loseReply = true;
    await phone.sync.now();
    await phone.records.update('horse', horseId, { name: 'Second' });
    await tablet.sync.flush();
    await tablet.records.update('horse', horseId, { breed: 'Quarter' });
    await syncBoth();
    expect(horseOn(tablet)).toMatchObject({ name: 'Second', breed: 'Quarter' });
    expect(phone.records.setAside).toEqual([]);
  });

  it('lets one bad edit block no other', async () => {
    const edit = (fields: object) => {
      return { editId: randomUUID(), kind: 'horse', id: randomUUID(), baseUpdatedAt: null, fields };
    };
    const edits = [edit({ name: 'A' }), edit({ name: '' }), edit({ name: 'B' })];
    const { results } = await rider.create('/sync', { edits });
    expect(results.map((each) => each.outcome)).toEqual(['applied', 'refused', 'applied']);
    expect(results[1].refusal.message).toContain('name');
  });

  it('syncs by itself after an edit, and when the signal returns', async () => {
    phone.sync.start();
    await addRun(phone);
    await expect.poll(() => rider.list('/runs'), { timeout: 20_000 }).toHaveLength(1);
    phone.network.set({ online: false });
    await addRun(phone);
    phone.network.set({ online: true });
    await expect.poll(() => rider.list('/runs'), { timeout: 20_000 }).toHaveLength(2);
    await phone.sync.close();
  });
});

describe('two devices', () => {
  it('keep edits to different fields, and set aside the loser of one field', async () => {
    await tablet.records.update('horse', horseId, { name: 'Tablet', birthYear: 2015 });
    await phone.records.update('horse', horseId, { name: 'Phone', breed: 'Paint' });
    await syncBoth();
    expect(horseOn(phone)).toMatchObject({ name: 'Tablet', birthYear: 2015, breed: 'Paint' });
    expect(horseOn(tablet)).toEqual(horseOn(phone));

    phone = await openDevice(rider, { storage: phone.storage });
    expect(phone.records.setAside).toMatchObject([
      { reason: 'changed', changes: { name: 'Phone' } },
    ]);
    await phone.records.insist(phone.records.setAside[0]);
    await syncBoth();
    expect([horseOn(tablet)?.name, phone.records.setAside]).toEqual(['Phone', []]);
  });

  it('set aside a delete of what the other has changed', async () => {
    await tablet.records.update('horse', horseId, { name: 'Keep me' });
    const run = await addRun(tablet);
    await phone.records.remove('horse', horseId);
    await syncBoth();
    expect(phone.records.get('run', run.id)).toBeDefined();
    expect(phone.records.setAside).toMatchObject([{ reason: 'changed', changes: null }]);
    await phone.records.discard(phone.records.setAside[0]);
    expect([horseOn(phone)?.name, phone.records.setAside]).toEqual(['Keep me', []]);
  });

  it('show a run made for a deleted horse as a conflict, and can bring both back', async () => {
    await tablet.records.remove('horse', horseId);
    const run = await addRun(phone, { winnings: 320 });
    await syncBoth();
    expect(phone.records.all('run')).toEqual([]);
    expect(phone.records.setAside).toMatchObject([{ message: 'Its horse was deleted' }]);
    await phone.records.insist(phone.records.setAside[0]);
    await syncBoth();
    expect(tablet.records.get('run', run.id)?.winnings).toBe(320);
    expect(horseOn(tablet)?.name).toBe('Dusty');
  });

  it("make no conflict of the rider's own edits to what she then deleted", async () => {
    const run = await addRun(phone);
    await syncBoth();
    await tablet.records.update('run', run.id, { fee: 5 });
    await phone.records.update('run', run.id, { notes: 'wide on first' });
    await addRun(phone);
    await phone.records.remove('horse', horseId);
    expect(phone.records.all('run')).toEqual([]);
    await syncBoth();
    expect([phone.records.setAside, await rider.list('/runs')]).toEqual([[], []]);
  });

  it('save a form over only the fields that were changed in it', async () => {
    const opened = horseOn(phone)!;
    await tablet.records.update('horse', horseId, { breed: 'Paint' });
    await syncBoth();
    await phone.records.saveForm('horse', horseId, opened, { ...opened, name: 'Rusty' });
    expect(horseOn(phone)).toMatchObject({ name: 'Rusty', breed: 'Paint' });
  });

  it('set aside a form whose record was deleted while it was open', async () => {
    const opened = horseOn(phone)!;
    await tablet.records.remove('horse', horseId);
    await syncBoth();
    await phone.records.saveForm('horse', horseId, opened, { name: 'Rusty' });
    await syncBoth();
    expect(phone.records.setAside).toMatchObject([{ reason: 'deleted', copy: { name: 'Rusty' } }]);
  });

  it('show a video under its run before the server has heard of either', async () => {
    const run = await addRun(phone);
    const draft = { date: '2020-01-01', sizeBytes: 10, runId: run.id };
    const { id } = await phone.records.create('video', draft);
    await phone.records.update('run', run.id, { date: '2026-06-06' });
    await phone.records.remove('run', run.id);
    const filed = { runId: null, horseId, date: '2026-06-06' };
    expect(phone.records.get('video', id)).toMatchObject(filed);
    await syncBoth();
    expect(tablet.records.get('video', id)).toMatchObject(filed);
  });
});
