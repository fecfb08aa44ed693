import type { Clock } from '../ports';

/** Runs `listener` once `signal` aborts, at once if it has. Gives a function that stops listening. */
export function onAbort(signal: AbortSignal, listener: () => void): () => void {
  if (signal.aborted) listener();
  else signal.addEventListener('abort', listener);
  return () => signal.removeEventListener('abort', listener);
}

/** Resolves early if `signal` aborts. */
export function sleep(clock: Clock, ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const cancel = clock.after(ms, wake);
    const stopListening = onAbort(signal, wake);
    function wake(): void {
      cancel();
      stopListening();
      resolve();
    }
  });
}
