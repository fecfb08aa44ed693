import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { BARN, listHorse, viewingCopyOf } from '../../support/market';
import { download, makeJpeg, uploadPhoto, uploadVideo } from '../../support/media';
import { startTestServer } from '../../support/server';

/** As phones write a position into a video. */
export const FILMED_AT = '+32.2512-098.1712/';
export const FILE_COMMENT = 'filmed behind the barn';
const NOTES = 'ducks at second when sore';

/** The same checks for each way of making a viewing copy. `film` gives a video that holds a position. */
export function checkBuyerView(ffmpeg: string | false, film: () => Promise<Buffer>) {
  async function listed() {
    const server = await startTestServer({ media: { ffmpeg } });
    onTestFinished(server.close);
    const [seller, buyer] = await Promise.all([server.signUp(), server.signUp()]);
    const home = { homeName: NOTES, homeLat: BARN.lat, homeLng: BARN.lng };
    await seller.ok('PUT', `/users/${seller.id}`, { ...seller.user, ...home });
    const [original, located] = [await film(), await makeJpeg({ located: true })];
    expect(original.includes(FILMED_AT) && original.includes(FILE_COMMENT)).toBe(true);
    expect((await sharp(located).metadata()).exif).toBeDefined();

    const arena = await seller.create('/arenas', { name: NOTES, city: 'Lipan, TX', ...BARN });
    const video = await uploadVideo(seller, original, { notes: NOTES, arenaId: arena.id });
    await uploadPhoto(seller, located, { videoId: video.id });
    const photo = await uploadPhoto(seller, located);
    const media = { videoIds: [video.id], photoUrls: [photo.ref] };
    const listing = await listHorse(seller, media, { name: NOTES, registeredName: NOTES });
    await viewingCopyOf(seller, video.id);
    const { photoUrls, videos } = await buyer.ok('GET', `/listings/${listing.id}`);
    const urls: string[] = [videos[0].playUrl, videos[0].posterUrl, photoUrls[0]];
    const statuses = (paths = urls, init?: RequestInit) =>
      Promise.all(paths.map(async (path) => (await download(server.url, path, init)).status));
    return { server, seller, buyer, listing, video, photo, urls, statuses };
  }

  it("gives a buyer nothing that holds the seller's position, email or notes", async () => {
    const { server, seller, buyer, listing, urls } = await listed();
    await buyer.create('/messages', { listingId: listing.id, body: 'Where is he?' });
    await seller.create('/messages', { listingId: listing.id, body: 'Near town' });
    const near = `/listings?near=${BARN.lat},${BARN.lng}`;
    const routes = ['/listings', near, `/listings/${listing.id}`, '/threads', '/messages'];
    const fetched = await Promise.all(routes.map(async (route) => (await buyer.get(route)).text));
    for (const text of fetched) expect(text).toContain(listing.id);
    for (const url of urls) {
      const { status, bytes, headers } = await download(server.url, url);
      expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
      fetched.push(bytes.toString('latin1'), JSON.stringify([...headers]));
      if (url.includes('/viewing')) expect(bytes.toString('latin1')).not.toMatch(/©xyz|loci/);
      else expect((await sharp(bytes).metadata()).exif).toBeUndefined();
    }
    const secrets = ['32.251', '98.171', seller.email, NOTES, FILE_COMMENT, 'signature='];
    expect(secrets.filter((secret) => fetched.join().includes(secret))).toEqual([]);
  });

  it("opens only the listing's own files, and only while it is active", async () => {
    const { seller, buyer, listing, video, photo, urls, statuses } = await listed();
    const [playUrl = '', , photoUrl = ''] = urls;
    expect(await statuses(urls, { headers: { range: 'bytes=0-1' } })).toEqual([206, 206, 206]);
    expect(await statuses(urls, { method: 'HEAD' })).toEqual([200, 200, 200]);
    const others = [
      playUrl.replace('/viewing', '/original'),
      playUrl.replace('/viewing', '/photo'),
      playUrl.replace(video.id, (await uploadVideo(seller)).id),
      playUrl.replace(/\?.*/, ''),
      photoUrl.replace(photo.id, (await uploadPhoto(seller)).id),
    ];
    expect(await statuses(others)).toEqual(others.map(() => 404));

    const path = `/listings/${listing.id}`;
    const moveTo = async (status: string) =>
      seller.ok('PUT', path, { ...(await seller.ok('GET', path)), status });
    for (const status of ['withdrawn', 'sold', 'draft', 'deleted']) {
      await moveTo('active');
      const current = [(await buyer.ok('GET', path)).videos[0].playUrl];
      expect(await statuses(current)).toEqual([200]);
      await (status === 'deleted' ? seller.delete(path) : moveTo(status));
      expect(await statuses([...current, ...urls])).toEqual([404, 404, 404, 404]);
    }
  });
}
