import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { httpTransport } from '@/api/client';
import { fakeNetwork, memoryStore } from '../../../../tests/support/device';
import { startTestServer, type TestServer } from '../../../../tests/support/server';
import { systemClock } from '../ports';
import type { RiderBase, RiderService } from './rider';
import { Session } from './session';

let server: TestServer;
const sessions: Session<RiderBase & RiderService>[] = [];

beforeAll(async () => void (server = await startTestServer()));
afterEach(() => Promise.all(sessions.splice(0).map((session) => session.standBack())));
afterAll(() => server.close());

function newPhone() {
  const phone = { storage: memoryStore(), tokens: new Map(), online: true, locked: false, launch };
  const direct = httpTransport(server.url, { proxy: false });
  async function launch() {
    await sessions.pop()?.standBack();
    const session = new Session({
      serverUrl: server.url,
      transport: (request) => (phone.online ? direct(request) : Promise.reject(new Error())),
      storage: phone.storage,
      vault: {
        read: async (id) => (phone.locked ? Promise.reject(new Error()) : phone.tokens.get(id)),
        write: async (id, token) => void phone.tokens.set(id, token),
        remove: async (id) => void phone.tokens.delete(id),
      },
      network: fakeNetwork(),
      clock: systemClock,
      random: Math.random,
      newId: () => randomUUID(),
      equip: async (base) => ({ ...base, close: async () => {} }),
    });
    sessions.push(session);
    await session.restore();
    return session;
  }
  return phone;
}

/** A phone with one horse that its rider added with no signal. */
async function withUnsentHorse() {
  const [phone, account] = [newPhone(), await server.signUp('Jo')];
  const session = await phone.launch();
  await session.signIn(account.email, account.password);
  phone.online = false;
  await session.rider!.records.create('horse', { name: 'Dusty' });
  return { phone, account, session };
}

it('opens with no signal, and shows all that it knew', async () => {
  const { phone, account } = await withUnsentHorse();
  const { records } = (await phone.launch()).rider!;
  expect(records.get('user', account.id)?.displayName).toBe('Jo');
  expect(records.all('horse')).toMatchObject([{ name: 'Dusty' }]);
});

it('takes a locked keychain for no signal, not for signed out', async () => {
  const { phone, account } = await withUnsentHorse();
  phone.locked = true;
  const session = await phone.launch();
  phone.online = true;
  await session.rider!.sync.now();
  expect(session.state.getState()).toMatchObject({ phase: 'signedIn', expired: false });
  phone.locked = false;
  await session.rider!.sync.flush();
  expect(await account.list('/horses')).toHaveLength(1);
});

it('keeps unsent work through a 401, and sends it after she signs in again', async () => {
  const { phone, account, session } = await withUnsentHorse();
  const change = { currentPassword: account.password, newPassword: 'another password' };
  await account.ok('POST', '/auth/password', change);
  phone.online = true;
  await session.rider!.sync.now();
  expect(session.state.getState()).toMatchObject({ expired: true });
  await session.signIn(account.email, change.newPassword);
  await session.rider!.sync.flush();
  expect(await account.list('/horses')).toHaveLength(1);
});

it('keeps unsent work through a sign-out, where another rider neither sees nor sends it', async () => {
  const { phone, account, session } = await withUnsentHorse();
  await session.signOut();
  expect(phone.tokens.size).toBe(0);
  phone.online = true;
  const other = await server.signUp();
  await session.signIn(other.email, other.password);
  await session.rider!.sync.flush();
  expect(session.rider!.records.all('horse')).toEqual([]);
  expect([await other.list('/horses'), await account.list('/horses')]).toEqual([[], []]);

  await session.signIn(account.email, account.password);
  await session.rider!.sync.flush();
  expect(await account.list('/horses')).toHaveLength(1);
});

it('leaves nothing on the phone of a deleted account, and everything if that fails', async () => {
  const { phone, account, session } = await withUnsentHorse();
  await expect(session.deleteAccount(account.password)).rejects.toMatchObject({ kind: 'offline' });
  expect(session.rider!.records.all('horse')).toHaveLength(1);
  phone.online = true;
  await session.deleteAccount(account.password);
  expect([phone.storage.data.size, phone.tokens.size]).toEqual([0, 0]);
});
