import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { Api, type Transport } from '@/api/client';
import type { ApiFailure } from '@/api/failure';
import { backoffMs } from '@/core/backoff';
import { MAX_LANES } from '@/core/uploads/pace';
import { MAX_SERVER_ERRORS } from '@/core/uploads/runner';

export interface Account {
  serverUrl: string;
  email: string;
  password: string;
}

const PATIENCE_MS = { first: 4000, longest: 30_000 };
const OFFLINE_WAIT_MS = 500;

/** Opens the chunks' connections while the rider signs in, which saves their handshakes later. */
export function warmUp(transport: Transport, signal: AbortSignal): void {
  const request = { method: 'GET', path: '/health', signal, timeoutMs: PATIENCE_MS.first } as const;
  for (let lane = 0; lane < MAX_LANES; lane++) transport(request).catch(() => {});
}

/** Gives a token. Waits out a lost signal however long it lasts, calling `onWaiting` at each try. */
export async function signIn(
  transport: Transport,
  { email, password }: Account,
  onWaiting: () => void,
): Promise<string> {
  const api = new Api(transport);
  const request = { method: 'POST', path: '/auth/login', body: { email, password } } as const;
  for (let patienceMs = PATIENCE_MS.first, serverErrors = 0; ;) {
    const signal = AbortSignal.timeout(patienceMs);
    try {
      const reply = z.object({ token: z.string() });
      return (await api.send({ ...request, signal, timeoutMs: 0 }, reply)).token;
    } catch (error) {
      const { kind, retryAfterMs } = error as ApiFailure;
      if (kind !== 'offline' && (kind !== 'busy' || ++serverErrors >= MAX_SERVER_ERRORS))
        throw error;
      if (signal.aborted) patienceMs = Math.min(patienceMs * 2, PATIENCE_MS.longest);
      onWaiting();
      const isBusy = kind === 'busy';
      await sleep(isBusy ? backoffMs(serverErrors, Math.random, retryAfterMs) : OFFLINE_WAIT_MS);
    }
  }
}
