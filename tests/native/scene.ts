import { expect, onTestFinished, vi } from 'vitest';
import { startBadLink, type BadLinkOptions } from '../support/bad-link';
import { sha256Of } from '../support/media';
import { startTestServer } from '../support/server';
import { Phone, type PhoneOptions } from './phone';

export const MB = 1024 * 1024;
/** Slow enough to be interrupted: 1 MB a second. */
export const SLOW = { upMbps: 8, downMbps: 50, rttMs: 0, loss: 0 };

export const until = (test: () => unknown, timeout = 40_000) =>
  vi.waitUntil(test, { timeout, interval: 20 });

type SceneOptions = PhoneOptions & Pick<BadLinkOptions, 'profile'>;

/** A rider signed in on a phone, with a link to the real backend. No test may crash the app. */
export async function scene(os: Phone['os'], { profile, ...options }: SceneOptions = {}) {
  const server = await startTestServer();
  const wire = await startBadLink({ targetPort: server.port, profile });
  const account = await server.signUp();
  const phone = new Phone(os, wire, options);
  onTestFinished(async () => {
    phone.close();
    await wire.close();
    await server.close();
    vi.unstubAllEnvs();
    expect(phone.runs.flatMap((run) => run.crashes)).toEqual([]);
  });
  await phone.open();
  await (await phone.accounts()).signIn(account.email, account.password);
  const rider = await phone.open();

  const onServer = async (id: string) => (await account.get(`/videos/${id}`)).body;
  const receivedBytes = async (id: string) => {
    const { received = [] } = (await account.get(`/videos/${id}/upload`)).body;
    return received.reduce((sum: number, [start, end]: number[]) => sum + end! - start!, 0);
  };
  async function expectReady(id: string, bytes: Uint8Array, timeout?: number) {
    await until(async () => (await onServer(id)).status === 'ready', timeout);
    const video = await onServer(id);
    expect(video.sha256).toBe(sha256Of(bytes));
    return video;
  }
  return { server, wire, account, phone, rider, onServer, receivedBytes, expectReady };
}
