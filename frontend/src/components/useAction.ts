import { useRef, useState } from 'react';
import { failureMessage, useTell } from './useDialogs';

/** A press handler. It may return a promise, and it may fail. */
export type Action = () => unknown;

/** Runs an action at most once at a time, and shows its failure in a dialog. */
export function useAction<Args extends unknown[] = []>(
  action: ((...args: Args) => unknown) | undefined,
): { run: (...args: Args) => void; busy: boolean } {
  const tell = useTell();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function attempt(...args: Args): Promise<void> {
    if (running.current) return;
    try {
      const result = action?.(...args);
      if (!(result instanceof Promise)) return;
      running.current = true;
      setBusy(true);
      await result;
    } catch (error) {
      void tell('That didn’t work', failureMessage(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run: (...args) => void attempt(...args), busy };
}
