import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { BARN, listHorse, viewingCopyOf } from '../support/market';
import { download, uploadPhoto, uploadVideo } from '../support/media';
import { startTestServer, type TestRider, type TestServer } from '../support/server';

let server: TestServer;
let seller: TestRider;
let buyer: TestRider;

beforeAll(async () => {
  server = await startTestServer({ media: { ffmpeg: false } });
  [seller, buyer] = await Promise.all([server.signUp('Sam Seller'), server.signUp()]);
});
afterAll(() => server.close());

const read = (id: string) => seller.ok('GET', `/listings/${id}`);
const edit = async (id: string, changes: object) =>
  seller.put(`/listings/${id}`, { ...(await read(id)), ...changes });
const found = async (query: string) =>
  (await buyer.list(`/listings?${query}`)).map((listing) => listing.id);
const refusal = ({ status, body }: { status: number; body?: Record<string, string> }) => [
  status,
  body?.field ?? body?.code,
];

it('acceptance 11: a listing with a video is found by price until it is sold', async () => {
  const video = await uploadVideo(seller);
  const { id } = await listHorse(seller, { price: 8250.5, photoUrls: [], videoIds: [video.id] });
  expect(await found('minPrice=8000&maxPrice=8250.50')).toEqual([id]);
  expect(await found('minPrice=8250.51&maxPrice=9000')).toEqual([]);

  await edit(id, { status: 'sold' });
  expect(await found('minPrice=8000&maxPrice=9000')).toEqual([]);
  expect((await buyer.get(`/listings/${id}`)).status).toBe(404);
  expect(await seller.list('/listings?mine=true')).toMatchObject([{ id, status: 'sold' }]);
});

describe('writing', () => {
  it('makes one listing of a repeated POST, and none after a delete', async () => {
    const listing = await listHorse(seller, { id: randomUUID() });
    const repeat = await seller.post('/listings', { ...listing, title: 'Other' });
    expect([repeat.status, repeat.body]).toEqual([200, listing]);
    expect(refusal(await buyer.post('/listings', listing))).toEqual([400, 'horseId']);
    await expect(listHorse(buyer, { id: listing.id })).rejects.toThrow('id_taken');
    expect(await read(listing.id)).toEqual(listing);

    expect((await seller.delete(`/listings/${listing.id}`)).status).toBe(204);
    expect((await seller.delete(`/listings/${listing.id}`)).status).toBe(204);
    expect(refusal(await seller.post('/listings', listing))).toEqual([410, 'gone']);
    expect(await found('')).not.toContain(listing.id);
  });

  it('takes the record as last read, ignores what the server owns, and refuses a stale copy', async () => {
    const listing = await listHorse(seller);
    const path = `/listings/${listing.id}`;
    const owned = { sellerId: buyer.id, breed: 'Unicorn', town: 'Nowhere' };
    const saved = await seller.ok('PUT', path, { ...listing, ...owned, price: 9 });
    expect(saved).toEqual({ ...listing, price: 9, updatedAt: expect.any(String) });
    const stale = await seller.put(path, { ...listing, title: 'Late' });
    expect([stale.status, stale.body]).toMatchObject([409, { code: 'conflict', current: saved }]);
  });

  it("answers not_yours on another's active listing, and 404 on her draft", async () => {
    const active = await listHorse(seller);
    const draft = await listHorse(seller, { status: 'draft' });
    const path = `/listings/${active.id}`;
    for (const copy of [active, await buyer.ok('GET', path)]) {
      expect(refusal(await buyer.put(path, { ...copy, price: 1 }))).toEqual([403, 'not_yours']);
    }
    expect(refusal(await buyer.delete(path))).toEqual([403, 'not_yours']);
    for (const method of ['GET', 'PUT', 'DELETE']) {
      const body = method === 'PUT' ? draft : undefined;
      expect((await buyer.send(method, `/listings/${draft.id}`, body)).status).toBe(404);
    }
    expect(refusal(await seller.put(path, { ...active, price: -1 }))).toEqual([400, 'price']);
    expect((await seller.put('/listings/nonsense', active)).status).toBe(404);
    expect(await read(active.id)).toEqual(active);
  });

  it("goes on the market only with the seller's own photo or ready video", async () => {
    const { id } = await listHorse(seller, { status: 'draft', photoUrls: [] });
    const unsent = await seller.create('/videos', { sizeBytes: 100_000, date: '2026-05-02' });
    const attempts = [
      [{}, 'photoUrls'],
      [{ videoIds: [unsent.id] }, 'photoUrls'],
      [{ videoIds: [(await uploadVideo(buyer)).id] }, 'videoIds'],
      [{ photoUrls: [(await uploadPhoto(buyer)).ref] }, 'photoUrls'],
      [{ photoUrls: ['https://example.com/horse.jpg'] }, 'photoUrls.0'],
    ] as const;
    for (const [media, field] of attempts) {
      expect(refusal(await edit(id, { status: 'active', ...media }))).toEqual([400, field]);
    }
    const photoUrls = [(await uploadPhoto(seller)).ref];
    await edit(id, { status: 'active', photoUrls, videoIds: [unsent.id] });
    expect(await buyer.ok('GET', `/listings/${id}`)).toMatchObject({ videos: [], videoIds: [] });
  });

  it('stores the nearest town, never the barn', async () => {
    const listing = await listHorse(seller);
    const [town] = (await buyer.ok('GET', '/places?q=stephenville tx')).items;
    expect(listing).toMatchObject({
      town: 'Stephenville, TX',
      location: { lat: town.lat, lng: town.lng },
    });
    expect(await found(`near=${BARN.lat},${BARN.lng}&radiusMiles=1`)).toEqual([]);
    expect(await found(`near=${town.lat},${town.lng}&radiusMiles=0`)).toContain(listing.id);
  });
});

describe("following the seller's records", () => {
  it('takes breed, sex and age from the horse, with no conflict for her next edit', async () => {
    const listing = await listHorse(seller, {}, { breed: 'Paint' });
    const horse = await seller.ok('GET', `/horses/${listing.horseId}`);
    const changes = { breed: 'Appaloosa', sex: 'mare', birthYear: new Date().getFullYear() - 7 };
    await seller.ok('PUT', `/horses/${horse.id}`, { ...horse, ...changes });
    expect(await buyer.list('/listings?breed=appaloosa')).toMatchObject([{ sex: 'mare', age: 7 }]);
    expect(await found('breed=paint')).toEqual([]);
    expect((await seller.put(`/listings/${listing.id}`, listing)).status).toBe(200);
  });

  it('is withdrawn when the horse is deleted', async () => {
    const { id, horseId } = await listHorse(seller);
    await seller.delete(`/horses/${horseId}`);
    expect((await read(id)).status).toBe('withdrawn');
    expect(await found('')).not.toContain(id);
    expect(refusal(await edit(id, { status: 'active' }))).toEqual([400, 'horseId']);
    expect((await edit(id, { status: 'sold' })).status).toBe(200);
  });

  it('loses a deleted video, and is withdrawn when nothing is left to show', async () => {
    const videoIds = [(await uploadVideo(seller)).id, (await uploadVideo(seller)).id];
    const { id } = await listHorse(seller, { photoUrls: [], videoIds });
    await viewingCopyOf(seller, videoIds[0]);
    const { playUrl } = (await buyer.ok('GET', `/listings/${id}`)).videos[0];
    expect((await download(server.url, playUrl)).status).toBe(200);

    await seller.delete(`/videos/${videoIds[0]}`);
    expect(await read(id)).toMatchObject({ status: 'active', videoIds: [videoIds[1]] });
    expect((await download(server.url, playUrl)).status).toBe(404);
    await seller.delete(`/videos/${videoIds[1]}`);
    expect(await read(id)).toMatchObject({ status: 'withdrawn', videos: [] });
  });
});
