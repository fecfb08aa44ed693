import { threadsReply, type ThreadKey } from '@barrel/domain/market/messages';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useRider } from '@/context/SessionContext';
import type { Outgoing } from '@/core/messages/outbox';

const UNREAD_REFRESH_MS = 60_000;

/** Every query about threads starts with this key. */
export const THREADS = 'threads';

export const threadId = ({ listingId, withId }: ThreadKey): string => `${listingId}/${withId}`;

export const nameOf = ({ withName }: { withName: string | null }): string =>
  withName ?? 'Deleted account';

export function useOutgoing(): Outgoing[] {
  return useStore(useRider().messages.outgoing);
}

export function useUnreadCount(): number {
  const { api } = useRider();
  const { data } = useQuery({
    queryKey: [THREADS, 'unread'],
    queryFn: () => api.get('/threads', threadsReply, { limit: 1 }),
    enabled: useIsFocused(),
    refetchInterval: UNREAD_REFRESH_MS,
  });
  return data?.unread ?? 0;
}
