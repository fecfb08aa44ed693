import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/** Calls `check` each minute, and when the app comes back to the front. */
export function watchClock(check: () => void): () => void {
  const timer = setInterval(check, MINUTE_MS);
  const waking = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** The current minute, for what is due and what has passed. */
export function useNow(): Date {
  const minute = useSyncExternalStore(watchClock, () => Math.floor(Date.now() / MINUTE_MS));
  return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}
