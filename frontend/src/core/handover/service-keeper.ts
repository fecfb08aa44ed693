import pLimit from 'p-limit';
import type { Clock } from '../ports';
import type { Upload, UploadQueue } from '../uploads';
import type { BackgroundService, Presence, ServiceNotice } from './ports';
import { bytesLeft, describeWorkload, needsSending, shareSent, withoutPosters } from './workload';

/** Android drops updates that come faster. */
const UPDATE_MS = 1000;
/** The service holds a wake lock, so a longer wait for signal is left to the safety net. */
export const PATIENCE_MS = 15 * 60_000;
/** Android allows six hours away from the app, and then ends the service without telling us. */
const LONGEST_AWAY_MS = 5.5 * 60 * 60_000;

export interface KeeperPorts {
  service: BackgroundService;
  presence: Presence;
  clock: Clock;
}

function noticeFor(work: Upload[]): ServiceNotice {
  const named = withoutPosters(work);
  const lacksSignal = work.some(({ state }) => state.tag === 'waiting' && state.on === 'signal');
  return {
    title: lacksSignal ? 'Waiting for signal' : 'Uploading',
    text: describeWorkload(named.length > 0 ? named : work),
    percent: Math.floor(shareSent(work) * 100),
  };
}

/**
 * Runs Android's foreground service for as long as the queue has work. It starts as soon as there
 * is any, because it cannot be started once the rider has left. Gives a function that ends it.
 */
export function keepServiceRunning(
  { service, presence, clock }: KeeperPorts,
  queue: Pick<UploadQueue, 'state'>,
): () => Promise<void> {
  const inTurn = pLimit(1);
  let shown: ServiceNotice | undefined;
  let [seenAt, movedAt, lastLeft] = [clock.now(), clock.now(), 0];
  let stopTicking = (): void => {};
  let closed = false;

  async function arrange(): Promise<void> {
    const work = queue.state
      .getState()
      .uploads.filter((upload) => needsSending(upload) || upload.state.tag === 'ready');
    const now = clock.now();
    if (presence.inFront()) seenAt = movedAt = now;
    if (bytesLeft(work) !== lastLeft) [movedAt, lastLeft] = [now, bytesLeft(work)];
    const isWorthIt = now - movedAt < PATIENCE_MS && now - seenAt < LONGEST_AWAY_MS;

    stopTicking();
    if (closed || work.length === 0 || !isWorthIt) {
      if (shown) await service.stop();
      shown = undefined;
      return;
    }
    if (!shown && !presence.inFront()) return;
    const notice = noticeFor(work);
    if (!shown) await service.start(notice);
    else if (JSON.stringify(notice) !== JSON.stringify(shown)) {
      await service.update(notice).catch(() => {});
    }
    shown = notice;
    stopTicking = clock.after(UPDATE_MS, review);
  }

  // A refused start leaves the work to the safety net, and is tried again at the next change.
  const review = (): Promise<void> => inTurn(arrange).catch(() => {});
  const reviewIfStopped = (): void => void (shown || inTurn.pendingCount > 0 || review());
  const stopListening = [queue.state.subscribe(reviewIfStopped), presence.subscribe(review)];
  void review();

  return () => {
    closed = true;
    for (const stop of stopListening) stop();
    return review();
  };
}
