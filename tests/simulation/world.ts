import { randomUUID } from 'node:crypto';
import type { Transport } from '@/api/client';
import { seededRandom } from '../support/bad-link';
import type { TestServer } from '../support/server';
import { openPhone } from '../support/uploader';
import { virtualClock } from '../support/virtual-clock';
import { ledgerOfEdits } from './ledger-of-edits';

/** One rider, her two phones, the real server, and a network that can misbehave. */
export async function openWorld(server: TestServer, seed: number) {
  const [random, luck] = [seededRandom(seed), seededRandom(~seed)];
  const account = await server.signUp();
  const clock = virtualClock();
  const edits = ledgerOfEdits();
  const faults = { rate: 0, serverFull: false };
  /** Requests that the network will deliver a second time, late. */
  const echoes: (() => Promise<unknown>)[] = [];

  const unreliable =
    (transport: Transport): Transport =>
    async (request) => {
      const fate = luck() < faults.rate ? Math.floor(luck() * 5) : -1;
      if (fate === 0) throw new Error('dropped');
      if (fate === 1) return { status: 503, headers: {}, body: '' };
      const deliver = async (signal?: AbortSignal) => {
        const reply = await transport({ ...request, signal });
        edits.noteReply(reply.body);
        return reply;
      };
      if (fate === 2) echoes.push(deliver);
      if (fate === 3) await deliver();
      const reply = await deliver();
      if (fate === 4) throw new Error('reply lost');
      return reply;
    };

  function fillServerDisk() {
    const { store } = server.backend.media;
    const { writePiece, freeBytes } = Object.getPrototypeOf(store);
    store.freeBytes = async () => (faults.serverFull ? 0 : freeBytes.call(store));
    store.writePiece = async (...piece) => {
      if (faults.serverFull) throw Object.assign(new Error('Disk full'), { code: 'ENOSPC' });
      return writePiece.apply(store, piece);
    };
  }
  fillServerDisk();

  return {
    server,
    account,
    clock,
    edits,
    faults,
    echoes,
    random,
    newId: randomUUID,
    phones: [
      await openPhone(account, clock, unreliable),
      await openPhone(account, clock, unreliable),
    ],
    /** The bytes of each video that an app accepted. */
    filmed: new Map<string, Uint8Array>(),
    deletedHorses: new Set<string>(),
    oneOf: <T>(items: readonly T[]): T | undefined => items[Math.floor(random() * items.length)],
    restartServer: () => clock.during(server.restart().then(fillServerDisk)),
  };
}

export type World = Awaited<ReturnType<typeof openWorld>>;
