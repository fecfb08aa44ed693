import type { RiderBase } from '../session/rider';
import { isUnderWay, type Upload, type UploadQueue } from '../uploads';
import { delay } from './delay';
import { needsSending } from './workload';

/** Longer than most dropouts, and short enough not to hold the phone awake for nothing. */
const WAIT_FOR_SIGNAL_MS = 15_000;

/** Whether it could get further with no tap from the rider. */
export function mayGoOnAlone({ state }: Upload): boolean {
  if (state.tag === 'failed') return state.reason === 'server';
  if (state.tag === 'waiting') return state.on !== 'signIn';
  return state.tag !== 'paused' && state.tag !== 'deleted';
}

/** Syncs and sends until nothing more can be done as things stand. */
export async function catchUp(
  { sync, clock }: Pick<RiderBase, 'sync' | 'clock'>,
  queue: UploadQueue,
): Promise<void> {
  const some = (test: (upload: Upload) => boolean): boolean =>
    queue.state.getState().uploads.some(test);
  queue.wake();
  await sync.now();
  do {
    await queue.whenIdle();
    if (!some(needsSending)) return;
    await delay(clock, WAIT_FOR_SIGNAL_MS);
  } while (some(({ state }) => isUnderWay(state)));
}
