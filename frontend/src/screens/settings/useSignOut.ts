import { counted } from '@barrel/domain/values/words';
import { useConfirm } from '@/components';
import { useRider, useSession } from '@/context/SessionContext';
import type { Rider } from '@/runtime/rider';

function unsentWork({ records, uploads, messages }: Rider): string[] {
  const queued = uploads.queue.state.getState().uploads;
  const files = queued.filter(({ state, videoId }) => state.tag !== 'ready' && !videoId);
  const counts = {
    video: files.filter(({ kind }) => kind === 'video').length,
    photo: files.filter(({ kind }) => kind === 'photo').length,
    change: records.unsentCount + records.setAside.length,
    message: messages.outgoing.getState().filter(({ phase }) => phase !== 'sent').length,
  };
  return Object.entries(counts).flatMap(([noun, count]) => (count > 0 ? counted(count, noun) : []));
}

/** Says what is unsent, and signs out if the rider agrees. */
export function useSignOut(): () => Promise<void> {
  const rider = useRider();
  const { session } = useSession();
  const confirm = useConfirm();
  return async () => {
    const unsent = unsentWork(rider);
    const message =
      unsent.length > 0
        ? `Not sent yet: ${unsent.join(', ')}. Unsent work stays on this device, and waits until you sign in here again.`
        : 'Everything you entered has reached the server.';
    const question = { title: 'Sign out?', message, confirmLabel: 'Sign out', danger: true };
    if (await confirm(question)) await session.signOut();
  };
}
