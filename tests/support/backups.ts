import { KIND_NAMES, KINDS } from '@barrel/domain/records/registry';
import { download, makeVideo, sha256Of, uploadPhoto, uploadVideo } from './media';
import { apiClient, type TestRider } from './server';

/** A little of everything that a server keeps. */
export async function fillAccount(rider: TestRider) {
  const photo = await uploadPhoto(rider);
  const horse = await rider.create('/horses', { name: 'Señor Dusty 🐎', photoUrl: photo.ref });
  const arena = await rider.create('/arenas', { name: 'Home pen', lat: 32.5, lng: -98.04 });
  const links = { horseId: horse.id, arenaId: arena.id };
  const run = await rider.create('/runs', {
    ...links,
    date: '2026-05-01',
    fee: 50,
    winnings: 320.1,
  });
  const video = await uploadVideo(rider, makeVideo(70_000, 1), { runId: run.id });
  const trashed = await uploadVideo(rider, makeVideo(20_000, 2));
  await rider.delete(`/videos/${trashed.id}`);
  await rider.create(`/horses/${horse.id}/share`, {});
  const dates = { startDate: '2099-03-12', endDate: '2099-03-13' };
  await rider.create('/events', { name: 'Test race', arenaId: arena.id, ...dates });
  return { horse, run, video };
}

/** Every record as the API gives it, less what the server's jobs add later, and each original's hash. */
export async function everythingOf(url: string, token: string) {
  const api = apiClient(url, token);
  const routes = [...KIND_NAMES.map((kind) => KINDS[kind].path), '/videos?trashed=true'];
  const all: Record<string, unknown[]> = {};
  for (const route of routes) {
    all[route] = [];
    for (const record of await api.list(route)) {
      if (!route.startsWith('/videos')) all[route].push(record);
      else {
        const { id, date, horseId, runId, arenaId, status, sha256, blobUrl } = record;
        const stored = status === 'ready' && sha256Of((await download(url, blobUrl)).bytes);
        all[route].push({ id, date, horseId, runId, arenaId, status, sha256, stored });
      }
    }
  }
  return all;
}
