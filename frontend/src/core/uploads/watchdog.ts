import type { UploadProgress } from '@barrel/domain/upload/protocol';
import { bytesIn } from '@barrel/domain/upload/ranges';
import { isOffline } from '../../api/failure';
import type { Clock } from '../ports';
import type { Pace } from './pace';
import { sleep } from './waiting';

interface Watch {
  clock: Clock;
  pace: Pace;
  ask: (withinMs: number) => Promise<UploadProgress>;
  /** When the server last answered a request of the upload's own. */
  heardAt: () => number;
  /** Whether the server has good reason to receive nothing and answer nothing. */
  isWorking: (progress: UploadProgress) => boolean;
}

/**
 * Resolves true when the upload's connections have gone silent, and false when `signal` aborts. It
 * goes by what the server has received: socket buffers make the phone's own progress lie.
 */
export async function fallsSilent(watch: Watch, signal: AbortSignal): Promise<boolean> {
  const { clock, pace, heardAt } = watch;
  let [askedAt, movedAt, lastSeen] = [-Infinity, -Infinity, ''];
  while (!signal.aborted) {
    const dueInMs = Math.max(heardAt(), askedAt) + pace.quietMs - clock.now();
    if (dueInMs > 0) {
      await sleep(clock, Math.min(dueInMs, 250), signal);
      continue;
    }
    askedAt = clock.now();
    try {
      const progress = await watch.ask(pace.replyMs);
      const seen = `${progress.lastByteAt} ${bytesIn(progress.received)}`;
      if (seen !== lastSeen || watch.isWorking(progress)) movedAt = clock.now();
      lastSeen = seen;
    } catch (error) {
      if (isOffline(error) && heardAt() < askedAt) break;
    }
    if (askedAt - Math.max(heardAt(), movedAt) > pace.stallMs) break;
  }
  return !signal.aborted;
}
