import { KIND_NAMES, kindOf, type KindName } from '@barrel/domain/records/registry';
import { z } from 'zod';
import { BARN, listHorse, viewingCopyOf } from '../../support/market';
import { download, makeVideo, uploadPhoto, uploadVideo } from '../../support/media';
import type { TestRider, TestServer } from '../../support/server';
import { sample, type JsonSchema } from './sample';

/** In every field of free text that the first rider has. */
const SECRET = 'hushhush';

export interface Target {
  kind: string;
  id: string;
  updatedAt?: string;
}

/** One record of every declared kind, each linked to those made before it. */
async function seedKinds(rider: TestRider, photoRef: string) {
  const links: Record<string, string> = {};
  const targets: Target[] = [];
  const linkedTo: KindName[] = ['horse', 'arena', 'rig', 'event', 'run'];
  for (const kind of new Set([...linkedTo, ...KIND_NAMES])) {
    const { path, mode, fields } = kindOf(kind);
    const schema = z.toJSONSchema(fields, { io: 'input', unrepresentable: 'any' }) as JsonSchema;
    const named = { ...links, isPublic: false, homeLat: BARN.lat, homeLng: BARN.lng };
    let draft = sample(schema, { text: SECRET, named, photoRef }) as object;
    let record;
    if (mode === 'single') {
      draft = { ...(await rider.ok('GET', `${path}/${rider.id}`)), ...draft };
      record = await rider.ok('PUT', `${path}/${rider.id}`, draft);
    } else if (kind === 'video') {
      const file = makeVideo();
      record = await uploadVideo(rider, file, { ...draft, sizeBytes: file.length });
      await viewingCopyOf(rider, record.id);
      record = await rider.ok('GET', `${path}/${record.id}`);
    } else record = await rider.create(path, draft);
    links[`${kind}Id`] = record.id;
    targets.push({ kind, id: record.id, updatedAt: record.updatedAt });
  }
  return { links, targets };
}

/** A rider who has one of everything, all of it private. */
export async function seedFirstRider(server: TestServer) {
  const rider = await server.signUp();
  const photo = await uploadPhoto(rider);
  const { links, targets } = await seedKinds(rider, photo.ref);
  const unfinished = await rider.create('/videos', { sizeBytes: 200_000, date: '2026-05-02' });
  const { token } = await rider.create(`/horses/${links.horseId}/share`, {});
  const shown = { title: SECRET, photoUrls: [photo.ref], videoIds: [links.videoId] };
  const draft = await listHorse(rider, { ...shown, status: 'draft' });
  const elsewhere = await listHorse(await server.signUp());
  const message = await rider.create('/messages', { listingId: elsewhere.id, body: SECRET });
  for (const [kind, record] of Object.entries({ photo, unfinished, listing: draft, message })) {
    targets.push({ kind, id: record.id, updatedAt: record.updatedAt });
  }

  /** Events that others publish meanwhile join her catalog, as they should. */
  const hers = (reply: { items?: { createdBy?: string }[] }) =>
    reply.items?.filter(({ createdBy = rider.id }) => createdBy === rider.id) ?? reply;

  /** All that she can read, by sync, by every list, and of her files. */
  async function everything(lists: string[]) {
    const { changes } = await rider.create('/sync', {});
    const { blobUrl } = await rider.ok('GET', `/videos/${links.videoId}`);
    const reads = [...lists, `/videos/${unfinished.id}/upload`, '/listings?mine=true'];
    const replies = await Promise.all(reads.map((route) => rider.get(route)));
    const files = [blobUrl, photo.url, `/s/${token}`].map((url) => download(server.url, url));
    return {
      changes,
      reads: Object.fromEntries(reads.map((route, index) => [route, hers(replies[index]?.body)])),
      files: (await Promise.all(files)).map(({ status, bytes }) => [status, bytes.length]),
    };
  }

  return {
    rider,
    targets,
    everything,
    photoRef: photo.ref,
    links: {
      ...links,
      ownerId: rider.id,
      listingId: elsewhere.id,
      withId: rider.id,
      toId: rider.id,
    },
    secrets: [SECRET, rider.email, rider.token, token, String(BARN.lat)],
  };
}

export type FirstRider = Awaited<ReturnType<typeof seedFirstRider>>;
