import { listingReply } from '@barrel/domain/market/listings';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { Transport } from '@/api/client';
import { ChangedElsewhere, ListingSaver } from '@/core/market/save-listing';
import { Outbox } from '@/core/messages/outbox';
import { openDevice } from '../support/device';
import { BARN, listHorse } from '../support/market';
import { uploadPhoto } from '../support/media';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** The server gets the first write to this path, and the phone never hears its reply. */
function losingOneReply(path: string) {
  let lost = false;
  return (transport: Transport): Transport =>
    async (request) => {
      const reply = await transport(request);
      if (lost || request.method === 'GET' || !request.path.startsWith(path)) return reply;
      lost = true;
      throw new Error('connection reset');
    };
}

describe('the outbox', () => {
  async function parties() {
    const [seller, buyer] = await Promise.all([server.signUp(), server.signUp()]);
    const { id: listingId, title: listingTitle } = await listHorse(seller);
    const received = async () => (await seller.list('/messages')).map(({ body }) => body).reverse();
    return { buyer, received, to: { listingId, listingTitle, withId: seller.id, withName: 'Sam' } };
  }
  const phases = (outbox: Outbox) => outbox.outgoing.getState().map(({ phase }) => phase);
  const retryAll = (outbox: Outbox) =>
    Promise.all(outbox.outgoing.getState().map(({ id }) => outbox.retry(id)));

  it('keeps failed messages in order across a restart, until Retry sends them', async () => {
    const { buyer, to, received } = await parties();
    const device = await openDevice(buyer);
    device.network.set({ online: false });
    const outbox = await Outbox.open(device);
    for (const text of ['One', 'Two', 'Three']) await outbox.send(to, text);
    await expect.poll(() => phases(outbox)).toEqual(['failed', 'failed', 'failed']);

    const restarted = await Outbox.open(await openDevice(buyer, { storage: device.storage }));
    await Promise.all([retryAll(restarted), retryAll(restarted)]);
    expect(await received()).toEqual(['One', 'Two', 'Three']);
    expect(await device.storage.entries('message/')).toEqual([]);
  });

  it('does not double a message whose reply was lost', async () => {
    const { buyer, to, received } = await parties();
    const outbox = await Outbox.open(
      await openDevice(buyer, { wrap: losingOneReply('/messages') }),
    );
    await outbox.send(to, 'Once');
    await expect.poll(() => phases(outbox)).toEqual(['failed']);
    await retryAll(outbox);
    expect([phases(outbox), await received()]).toEqual([['sent'], ['Once']]);
  });

  it('refuses a message that the phone has no room to keep', async () => {
    const { buyer, to } = await parties();
    const device = await openDevice(buyer);
    const outbox = await Outbox.open(device);
    device.storage.full = true;
    await expect(outbox.send(to, 'Hello')).rejects.toThrow('full');
    expect(phases(outbox)).toEqual([]);
  });
});

describe('saving a listing', () => {
  async function unsyncedHorse(options?: Parameters<typeof openDevice>[1]) {
    const seller = await server.signUp();
    const device = await openDevice(seller, options);
    const { id: horseId } = await device.records.create('horse', { name: 'Dusty' });
    const words = { title: 'Dusty', description: '', status: 'draft' as const };
    const fields = { ...words, horseId, price: 5, location: BARN, photoUrls: [], videoIds: [] };
    return { seller, device, fields, saver: new ListingSaver(device, device.newId()) };
  }

  it('sends the horse first, and waits for a photo that is on its way', async () => {
    let asked = (): void => {};
    const photoAskedFor = new Promise<void>((resolve) => (asked = resolve));
    const { seller, device, fields, saver } = await unsyncedHorse({
      wrap: (transport) => (request) =>
        transport(request).finally(() => request.path.startsWith('/photos/') && asked()),
    });
    const id = device.newId();
    const saving = saver.save({ ...fields, status: 'active', photoUrls: [`/photos/${id}`] });
    await photoAskedFor;
    await uploadPhoto(seller, undefined, { id });
    expect((await saving).status).toBe('active');
  });

  it('keeps what was changed after a try whose reply was lost', async () => {
    const { seller, fields, saver } = await unsyncedHorse({ wrap: losingOneReply('/listings') });
    await expect(saver.save(fields)).rejects.toThrow('Cannot reach');
    await saver.save({ ...fields, price: 6 });
    expect(await seller.list('/listings?mine=true')).toMatchObject([{ price: 6 }]);
  });

  it("merges with another device's edit, and asks before overwriting one", async () => {
    const seller = await server.signUp();
    const opened = listingReply.parse(await listHorse(seller));
    const device = await openDevice(seller);
    const saver = () => new ListingSaver(device, opened.id, opened);
    await seller.ok('PUT', `/listings/${opened.id}`, { ...opened, price: 1 });
    expect(await saver().save({ ...opened, title: 'New' })).toMatchObject({
      title: 'New',
      price: 1,
    });

    const clashing = saver();
    await expect(clashing.save({ ...opened, price: 2 })).rejects.toThrow(ChangedElsewhere);
    expect(await clashing.save({ ...opened, price: 2 })).toMatchObject({ title: 'New', price: 2 });
  });
});
