import { setImmediate as nextTurn, setTimeout as realSleep } from 'node:timers/promises';
import type { Clock } from '@/core/ports';

const HOUR_MS = 3_600_000;

/**
 * A clock that moves only inside `until` and `pass`, and only while no real work is pending. So days
 * go by at once, and no timeout ever fires because the machine is busy.
 */
export function virtualClock() {
  const timers = new Set<{ at: number; run: () => void }>();
  let now = 0;
  let pending = 0;

  /** Waits for real work, or else runs the next timer that is due by `deadline`. */
  async function step(deadline: number) {
    if (pending > 0) return realSleep(1, true);
    const [next] = [...timers].sort((a, b) => a.at - b.at);
    if (!next || next.at > deadline) return false;
    timers.delete(next);
    now = Math.max(now, next.at);
    next.run();
    return true;
  }

  const clock = {
    now: () => now,
    after(ms: number, run: () => void) {
      const timer = { at: now + Math.max(ms, 1), run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Holds time still until this real work has settled. */
    during<T>(work: Promise<T>) {
      pending++;
      return work.finally(() => pending--);
    },
    /** Throws if the condition is still false after `withinMs` on this clock. */
    async until(condition: () => unknown, withinMs = HOUR_MS) {
      const deadline = now + withinMs;
      for (await nextTurn(); !condition(); await nextTurn()) {
        if (!(await step(deadline))) throw new Error(`Not within ${withinMs} ms: ${condition}`);
      }
    },
    async pass(ms: number) {
      const deadline = now + ms;
      do await nextTurn();
      while (await step(deadline));
      now = deadline;
    },
  };
  return clock satisfies Clock;
}

export type VirtualClock = ReturnType<typeof virtualClock>;
