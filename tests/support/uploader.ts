import { randomUUID } from 'node:crypto';
import type { ByteRange } from '@barrel/domain/upload/protocol';
import { httpTransport, type ApiRequest, type Transport } from '@/api/client';
import type { RawReply } from '@/api/failure';
import type { RiderBase } from '@/core/session/rider';
import { Session } from '@/core/session/session';
import { openUploadService, type FileStore } from '@/core/uploads';
import { nodeDigest } from '../../frontend/node/ports';
import { seededRandom } from './bad-link';
import { fakeNetwork, memoryStore } from './device';
import { memoryFiles, type MemoryFiles } from './uploader-files';
import { virtualClock, type VirtualClock } from './virtual-clock';

export { memoryFiles };

/** The app's real upload service on a device from `openDevice`, started. */
export async function openUploader(base: RiderBase, files: FileStore) {
  const uploads = await openUploadService(base, { files, digest: nodeDigest });
  uploads.queue.start();
  return uploads;
}

/** The link that upload requests take: each chunk is a few units, and takes about a second. */
const LINK = { roundTripMs: 50, bytesPerMs: 100 };

export const isChunk = (request: ApiRequest) => request.body instanceof ArrayBuffer;
export const isUploadRequest = ({ path }: ApiRequest) => /^\/(videos|photos)/.test(path);

export function rangeOf(request: ApiRequest): ByteRange {
  const [first, last] = request.headers!['content-range']!.match(/\d+/g)!.map(Number);
  return [first!, last! + 1];
}

/** Never answers, as a silent connection does. */
export const hang = ({ signal }: ApiRequest) =>
  new Promise<never>((_, reject) => {
    if (signal?.aborted) reject(new Error('aborted'));
    signal?.addEventListener('abort', () => reject(new Error('aborted')));
  });

export const answer = async (status: number, body: unknown = '', headers = {}) => ({
  status,
  headers,
  body: typeof body === 'string' ? body : JSON.stringify(body),
});

/** Stands between the app and the server for upload requests. `pass` is the way on. */
export type Meddler = (request: ApiRequest, pass: Transport) => Promise<RawReply>;

/** Once its app is killed, no call on it starts and none ends. */
function mortal<T extends object>(target: T, life: { over: boolean }): T {
  const never = new Promise(() => {});
  return new Proxy(target, {
    get(_, key) {
      const member = Reflect.get(target, key);
      if (typeof member !== 'function') return member;
      return (...args: unknown[]) =>
        life.over ? never : member(...args).finally(() => life.over && never);
    },
  });
}

/**
 * A phone with the app's real session, records, sync and uploads, on a virtual clock. What is on its
 * disk outlives `relaunch`, which kills the app wherever it is.
 */
export async function openPhone(
  account: { url: string; email: string; password: string },
  clock: VirtualClock = virtualClock(),
  wrap = (transport: Transport) => transport,
) {
  const disks = new Map<string, MemoryFiles>();
  const tokens = new Map<string, string>();
  const storage = memoryStore();
  const direct = wrap(httpTransport(account.url, { proxy: false }));
  let life = { over: false };
  const inFlight = new Set<ApiRequest>();

  const real: Transport = (request) => clock.during(direct(request));
  const overLink: Transport = async (request) => {
    const bytes = isChunk(request) ? (request.body as ArrayBuffer).byteLength : 0;
    const takesMs = LINK.roundTripMs + bytes / LINK.bytesPerMs;
    await Promise.race([hang(request), new Promise<void>((done) => clock.after(takesMs, done))]);
    if (!phone.signal) throw new Error('no signal');
    phone.delivered.push(request);
    return real(request);
  };
  const send: Transport = async (request) => {
    if (!isUploadRequest(request)) return phone.signal ? real(request) : Promise.reject();
    phone.asked.push(request);
    if (!phone.signal) throw new Error('no signal');
    if (isChunk(request)) inFlight.add(request);
    phone.mostChunksAtOnce = Math.max(phone.mostChunksAtOnce, inFlight.size);
    return phone.meddle(request, overLink).finally(() => inFlight.delete(request));
  };

  function launch() {
    const own = (life = { over: false });
    inFlight.clear();
    const diskOf = (id: string) => disks.get(id) ?? disks.set(id, memoryFiles()).get(id)!;
    const vault = {
      read: async (id: string) =>
        phone.keychainLocked ? Promise.reject(new Error('locked')) : (tokens.get(id) ?? null),
      write: async (id: string, token: string) => void tokens.set(id, token),
      remove: async (id: string) => void tokens.delete(id),
    };
    return new Session({
      serverUrl: account.url,
      transport: mortal({ send }, own).send,
      storage: mortal(storage, own),
      vault,
      network,
      clock: { now: clock.now, after: (ms, run) => clock.after(ms, () => own.over || run()) },
      random: seededRandom(1),
      newId: randomUUID,
      async equip(base) {
        const uploads = await openUploader(base, mortal(diskOf(base.id), own));
        return { ...base, uploads, close: (reason) => uploads.close(reason) };
      },
    });
  }

  const network = fakeNetwork();
  let session = launch();
  const phone = {
    clock,
    network,
    storage,
    /** The truth, of which `network` is only the system's opinion. */
    signal: true,
    keychainLocked: false,
    meddle: ((request, pass) => pass(request)) as Meddler,
    /** For a meddler: the way to the server over a link that takes no time. */
    atOnce: real,
    /** The upload requests that the app made, and those of them that reached the server. */
    asked: [] as ApiRequest[],
    delivered: [] as ApiRequest[],
    mostChunksAtOnce: 0,
    get session() {
      return session;
    },
    get rider() {
      return session.rider!;
    },
    get uploads() {
      return session.rider!.uploads;
    },
    get queue() {
      return session.rider!.uploads.queue;
    },
    get files() {
      return disks.get(session.rider!.id)!;
    },
    stateOf: (id: string) => phone.queue.get(id)?.state,
    film: (bytes: Uint8Array, draft: object = {}) =>
      phone.uploads.addVideo(phone.files.pick(bytes), { date: '2026-05-02', ...draft }),
    chunkBytesDelivered: () =>
      phone.delivered.filter(isChunk).reduce((sum, r) => sum + rangeOf(r)[1] - rangeOf(r)[0], 0),
    untilPercent: (id: string, percent: number) =>
      clock.until(() => (phone.queue.get(id)?.percent ?? 100) >= percent),
    untilState: (id: string, tag: string) => clock.until(() => phone.stateOf(id)?.tag === tag),
    untilEmpty: (withinMs?: number) =>
      clock.until(() => phone.queue.state.getState().uploads.length === 0, withinMs),
    kill: () => void (life.over = true),
    async relaunch() {
      phone.kill();
      session = launch();
      await session.restore();
    },
  };
  await session.signIn(account.email, account.password);
  return phone;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;
