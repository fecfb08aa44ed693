import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { saveBackup } from '@barrel/backend/features/backup/save';
import { Outbox } from '@/core/messages/outbox';
import { everythingOf, fillAccount } from '../support/backups';
import { openDevice } from '../support/device';
import { listHorse, viewingCopyOf } from '../support/market';
import { makeVideo, putChunk, sha256Of } from '../support/media';
import { passDays } from '../support/media-storage';
import { startTestServer } from '../support/server';
import { memoryFiles, openUploader } from '../support/uploader';

// When a release changes a stored format: npx tsx tests/formats/save-fixture.ts tests/fixtures/format-N
// A released fixture is never changed or removed.

const [folder] = process.argv.slice(2);
await mkdir(folder);
const server = await startTestServer();
const [rider, buyer] = [await server.signUp(), await server.signUp('Test Buyer')];
const { horse, run, video } = await fillAccount(rider);
const listing = await listHorse(rider, { videoIds: [video.id] });
await buyer.create('/messages', { listingId: listing.id, body: 'Is he sound?' });
await viewingCopyOf(rider, video.id);

// A phone with one of everything unsent: a lost edit, an edit, a new record, a video and a message.
const phone = await openDevice(rider);
await phone.sync.flush();
await phone.records.update('run', run.id, { notes: 'set aside' });
await rider.ok('PUT', `/runs/${run.id}`, { ...run, notes: 'stands' });
await phone.sync.flush();
phone.network.set({ online: false });
await phone.records.update('horse', horse.id, { breed: 'unsent edit' });
await phone.records.create('goal', { horizon: 'short', text: 'unsent record' });
const messages = await Outbox.open(phone);
await messages.send(
  { listingId: listing.id, withId: buyer.id, withName: 'Test Buyer', listingTitle: listing.title },
  'unsent message',
);
const [files, bytes] = [memoryFiles(), makeVideo(70_000, 3)];
const uploads = await openUploader(phone, files);
const queuedId = await uploads.addVideo(files.pick(bytes), { date: run.date, runId: run.id });
await Promise.all([uploads.close('suspend'), messages.close(), phone.sync.close()]);
await putChunk(rider, `/videos/${queuedId}/upload`, bytes, 0, 65_536);

await passDays(server, 0);
const facts = {
  savedAt: new Date().toISOString(),
  rider: { id: rider.id, email: rider.email, password: rider.password },
  shareToken: (await rider.ok('GET', `/horses/${horse.id}`)).shareToken,
  listingId: listing.id,
  queued: { id: queuedId, sha256: sha256Of(bytes) },
  records: await everythingOf(server.url, rider.token),
};
const stored = {
  keys: Object.fromEntries(phone.storage.data),
  files: Object.fromEntries(
    [...files.data].map(([name, data]) => [name, Buffer.from(data).toString('base64')]),
  ),
};
await saveBackup(server.backend.context, server.backend.media, path.join(folder, 'backup'));
await server.stop();
await cp(server.dataDir, path.join(folder, 'server'), { recursive: true });
await writeFile(path.join(folder, 'facts.json'), JSON.stringify(facts, null, 1));
await writeFile(path.join(folder, 'phone.json'), JSON.stringify(stored, null, 1));
await server.close();
