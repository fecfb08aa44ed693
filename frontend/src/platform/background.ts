import { Platform } from 'react-native';
import { catchUp, mayGoOnAlone } from '@/core/handover/catch-up';
import { Handover } from '@/core/handover/handover';
import type { Background, BackgroundService } from '@/core/handover/ports';
import { keepServiceRunning } from '@/core/handover/service-keeper';
import type { RiderBase } from '@/core/session/rider';
import type { QueuePorts, Upload, UploadQueue } from '@/core/uploads';
import { openBackgroundService } from './background-service';
import { backgroundCourier } from './courier';
import { askToNotify, notifyNow } from './local-notifications';
import { presence } from './presence';
import { setSafetyNet } from './safety-net';

type Device = Pick<QueuePorts, 'files' | 'digest'>;

/** A phone that refuses notifications or background time still uploads. */
const ignore = (): void => {};

function tellOfFailure({ id, kind, videoId, state }: Upload): void {
  if (videoId || state.tag !== 'failed') return;
  const notice = { id: `upload:${id}`, title: `A ${kind} did not upload`, body: state.message };
  notifyNow('uploads', notice).catch(ignore);
}

/** Asks when a video is queued, which is when the reason is plain. */
function askToNotifyWhenQueued(queue: UploadQueue): () => void {
  const stop = queue.state.subscribe(({ uploads }, before) => {
    const isNew = uploads.length > before.uploads.length && uploads.at(-1)?.kind === 'video';
    if (!isNew || !presence.inFront()) return;
    stop();
    askToNotify('uploads').catch(ignore);
  });
  return stop;
}

/** Keeps the safety net up only while something waits, so that an idle app is never woken. */
function mindSafetyNet({ records }: RiderBase, queue: UploadQueue): () => void {
  let isUp: boolean | undefined;
  function review(): void {
    const unsent = !presence.inFront() && records.unsentCount > 0;
    const wanted = unsent || queue.state.getState().uploads.some(mayGoOnAlone);
    if (wanted !== isUp) setSafetyNet((isUp = wanted)).catch(ignore);
  }
  const stops = [queue.state.subscribe, presence.subscribe, records.subscribe].map((on) =>
    on(review),
  );
  review();
  return () => {
    for (const stop of stops) stop();
    setSafetyNet(false).catch(ignore);
  };
}

async function openSender(
  base: RiderBase,
  queue: UploadQueue,
  device: Device,
  service: BackgroundService | undefined,
): Promise<Background> {
  const work = (): Promise<void> => catchUp(base, queue);
  const workUntil: Background['catchUp'] = (timeUp) => Promise.race([timeUp, work()]);
  if (!service) return { mode: 'none', catchUp: workUntil, close: async () => {} };
  if (Platform.OS === 'android') {
    const close = keepServiceRunning({ service, presence, clock: base.clock }, queue);
    return { mode: 'service', catchUp: workUntil, close };
  }
  const courier = backgroundCourier(base.id);
  const handover = new Handover({ ...base, ...device, courier, presence, service }, queue.lender);
  await handover.open();
  return {
    mode: 'handover',
    catchUp: (timeUp) => handover.visit(work, timeUp),
    close: () => handover.close(),
  };
}

export async function openBackground(
  base: RiderBase,
  queue: UploadQueue,
  device: Device,
): Promise<Background> {
  const service = await openBackgroundService();
  const sender = await openSender(base, queue, device, service);
  const stops = [
    presence.subscribe(() => presence.inFront() && queue.wake()),
    queue.onFailed(tellOfFailure),
    askToNotifyWhenQueued(queue),
    service && mindSafetyNet(base, queue),
  ];
  return {
    ...sender,
    close() {
      for (const stop of stops) stop?.();
      return sender.close();
    },
  };
}
