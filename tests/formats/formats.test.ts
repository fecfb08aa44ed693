import { readdirSync, readFileSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { loadBackup } from '@barrel/backend/features/backup/restore';
import { readSettings } from '@barrel/backend/settings';
import { describe, expect, it, onTestFinished } from 'vitest';
import { Outbox } from '@/core/messages/outbox';
import { everythingOf } from '../support/backups';
import { memoryStore, openDevice } from '../support/device';
import { untilVideo } from '../support/media';
import { apiClient, startTestServer, type TestServer } from '../support/server';
import { memoryFiles, openUploader } from '../support/uploader';

const fixtures = fileURLToPath(new URL('../fixtures', import.meta.url));

describe.each(readdirSync(fixtures).filter((name) => name.startsWith('format-')))('%s', (name) => {
  const inFixture = (file: string) => path.join(fixtures, name, file);
  const facts = JSON.parse(readFileSync(inFixture('facts.json'), 'utf8'));

  /** A server on the fixture's data and at its date, since sessions and the trash expire. */
  async function serverFrom(load: (server: TestServer) => Promise<unknown>) {
    const server = await startTestServer();
    onTestFinished(() => server.close());
    await server.stop();
    await rm(server.dataDir, { recursive: true });
    await load(server);
    server.advance(Date.parse(facts.savedAt) - Date.now());
    await server.start();
    const { token } = await server.nobody.create('/auth/login', facts.rider);
    return {
      server,
      rider: { ...apiClient(server.url, token), id: facts.rider.id, url: server.url, token },
    };
  }
  const dataFolder = (server: TestServer) =>
    cp(inFixture('server'), server.dataDir, { recursive: true });
  const backup = (server: TestServer) => loadBackup(readSettings(server.env), inFixture('backup'));

  it.each([
    ['data folder', dataFolder],
    ['backup', backup],
  ])('the %s opens whole', async (_, load) => {
    const { server, rider } = await serverFrom(load);
    expect(await everythingOf(server.url, rider.token)).toMatchObject(facts.records);
    expect((await server.nobody.get(`/s/${facts.shareToken}`)).text).toContain('$320.10');
    expect(await rider.list('/listings?q=gelding')).toMatchObject([{ id: facts.listingId }]);
    expect(await rider.list('/messages')).toMatchObject([{ body: 'Is he sound?' }]);
  });

  it("the phone's store opens whole, and sends all that was unsent", async () => {
    const { rider } = await serverFrom(dataFolder);
    const { keys, files } = JSON.parse(readFileSync(inFixture('phone.json'), 'utf8'));
    const phone = await openDevice(rider, { storage: memoryStore(new Map(Object.entries(keys))) });
    expect(phone.records.all('run')).toMatchObject([{ notes: 'stands', winnings: 320.1 }]);
    expect(phone.records.setAside).toMatchObject([{ changes: { notes: 'set aside' } }]);

    const stored = Object.entries<string>(files).map(
      ([file, data]) => [file, Buffer.from(data, 'base64')] as const,
    );
    const uploads = await openUploader(phone, memoryFiles(new Map(stored)));
    onTestFinished(() => uploads.close('suspend'));
    await phone.sync.flush();
    expect((await untilVideo(rider, facts.queued.id)).sha256).toBe(facts.queued.sha256);
    expect((await rider.list('/horses')).map((horse) => horse.breed)).toContain('unsent edit');
    expect(await rider.list('/goals')).toMatchObject([{ text: 'unsent record' }]);
    const messages = await Outbox.open(phone);
    expect(messages.outgoing.getState()).toMatchObject([{ body: 'unsent message' }]);
  });
});
