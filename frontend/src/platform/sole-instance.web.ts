import type { InstanceEvents } from './sole-instance';

const LOCK = 'barrel-racing-record';

/** A reloading page lets go of its lock a moment after the new one asks for it. */
const HANDOVER_MS = 1000;

/** Two tabs would each overwrite the other's outbox, so one holds a lock and the rest wait for it. */
export function claimInstance({ gained, lost }: InstanceEvents): () => void {
  // Plain HTTP on a local network has no locks.
  if (!navigator.locks) {
    gained();
    return gained;
  }
  let waiting = new AbortController();

  function request(options: LockOptions): void {
    const notice = setTimeout(lost, HANDOVER_MS);
    navigator.locks
      .request(LOCK, options, () => {
        clearTimeout(notice);
        gained();
        return new Promise<never>(() => {});
      })
      .catch(() => {
        clearTimeout(notice);
        if (options.signal?.aborted) return;
        lost();
        wait();
      });
  }
  function wait(): void {
    waiting = new AbortController();
    request({ signal: waiting.signal });
  }

  wait();
  return () => {
    waiting.abort();
    request({ steal: true });
  };
}
