import {
  messagesReply,
  threadsReply,
  type Message,
  type Thread,
  type ThreadKey,
} from '@barrel/domain/market/messages';
import { useEffect, useMemo } from 'react';
import { noContent } from '@/api/client';
import { useRider } from '@/context/SessionContext';
import type { Addressee, Outgoing } from '@/core/messages/outbox';
import { usePages, type Pages } from '@/hooks/usePages';
import { useListing } from '@/screens/market/useListing';
import { threadId, THREADS, useOutgoing } from './useThreads';

const MESSAGES_REFRESH_MS = 3000;
const HEADING_REFRESH_MS = 15_000;

export interface OpenThread {
  /** Undefined while nothing on this device or the server says whom it is with. */
  about?: Addressee & Partial<Pick<Thread, 'listingStatus'>>;
  /** Neither a thread nor a listing to start one on. */
  missing: boolean;
  /** Newest first. */
  history: Pages<Message>;
  waiting: Outgoing[];
}

/** Keeps a thread fresh while its screen is in front, and marks what it shows as read. */
export function useThread(key: ThreadKey): OpenThread {
  const { api, messages } = useRider();
  const { listingId, withId } = key;
  const history = usePages({
    key: THREADS,
    path: '/messages',
    query: { listingId, withId, limit: 50 },
    reply: messagesReply,
    refreshMs: MESSAGES_REFRESH_MS,
  });
  const threads = usePages({
    key: THREADS,
    path: '/threads',
    query: { listingId, withId },
    reply: threadsReply,
    refreshMs: HEADING_REFRESH_MS,
  }).items;
  const { listing, ended } = useListing(listingId);

  const arrived = useMemo(() => history.items?.map(({ id }) => id) ?? [], [history.items]);
  const waiting = useOutgoing().filter(
    (each) => threadId(each) === threadId(key) && !arrived.includes(each.id),
  );
  // If either fails, it is done again the next time that the thread changes or opens.
  useEffect(() => void messages.forget(arrived).catch(() => {}), [messages, arrived]);
  const upTo = history.items?.find((message) => message.fromId === withId)?.sentAt;
  useEffect(() => {
    if (upTo) api.post('/threads/read', { listingId, withId, upTo }, noContent).catch(() => {});
  }, [api, listingId, withId, upTo, arrived]);

  const withSeller =
    listing?.sellerId === withId
      ? { ...key, withName: listing.sellerName, listingTitle: listing.title }
      : undefined;
  const about = threads?.[0] ?? withSeller ?? waiting[0];
  const missing = !about && threads !== undefined && (ended || listing !== undefined);
  return { about, missing, history, waiting };
}
