import { threadsReply, type Thread } from '@barrel/domain/market/messages';
import { useMemo, type ReactElement } from 'react';
import {
  Avatar,
  BackHeader,
  Badge,
  EmptyState,
  ListPage,
  RecordRow,
  Row,
  Text,
} from '@/components';
import type { Addressee, Outgoing } from '@/core/messages/outbox';
import { usePages } from '@/hooks/usePages';
import { useNav } from '@/navigation';
import { NotLoaded, StaleBanner } from '@/screens/market/FetchStates';
import { sentLabel } from './sent-label';
import { nameOf, threadId, THREADS, useOutgoing } from './useThreads';

const REFRESH_MS = 10_000;

type Line = Addressee & Partial<Thread> & { unsent?: boolean };

/** Threads with a message that failed come first, also those that the server does not know yet. */
function withUnsent(threads: Thread[], outgoing: Outgoing[]): Line[] {
  const lines = new Map<string, Line>();
  for (const message of outgoing.filter((each) => each.phase === 'failed')) {
    lines.set(threadId(message), { ...message, lastBody: message.body, unsent: true });
  }
  for (const thread of threads) {
    lines.set(threadId(thread), { ...lines.get(threadId(thread)), ...thread });
  }
  return [...lines.values()];
}

function ThreadRow({ line }: { line: Line }): ReactElement {
  const nav = useNav();
  const { listingId, withId, listingTitle, lastBody, lastAt, unread = 0, unsent } = line;
  return (
    <RecordRow
      leading={<Avatar name={nameOf(line)} />}
      title={nameOf(line)}
      subtitle={lastAt ? `${listingTitle} · ${sentLabel(lastAt)}` : listingTitle}
      onPress={() => nav.navigate('Thread', { listingId, withId })}
    >
      {lastBody ? (
        <Text variant={unread > 0 ? 'smallStrong' : 'small'} numberOfLines={1}>
          {lastBody}
        </Text>
      ) : null}
      {(unread > 0 || unsent) && (
        <Row wrap gap="sm">
          {unread > 0 && <Badge tone="blue" label={`${unread} unread`} />}
          {unsent && <Badge tone="red" icon="alert-circle-outline" label="Not sent" />}
        </Row>
      )}
    </RecordRow>
  );
}

export function InboxScreen(): ReactElement {
  const nav = useNav();
  const inbox = usePages({
    key: THREADS,
    path: '/threads',
    query: { limit: 50 },
    reply: threadsReply,
    refreshMs: REFRESH_MS,
  });
  const outgoing = useOutgoing();
  const lines = useMemo(() => withUnsent(inbox.items ?? [], outgoing), [inbox.items, outgoing]);
  return (
    <ListPage
      header={<BackHeader title="Messages" />}
      width="form"
      top={lines.length > 0 && inbox.error && <StaleBanner {...inbox} />}
      items={lines}
      keyOf={threadId}
      renderItem={(line) => <ThreadRow line={line} />}
      onRefresh={inbox.refresh}
      onEndReached={inbox.loadMore}
      empty={
        inbox.items && !inbox.error ? (
          <EmptyState
            icon="chatbubbles-outline"
            title="No messages yet"
            message="Ask a seller about a horse, or list one of your own."
            action={{ label: 'Browse horses', onPress: () => nav.navigate('Market') }}
          />
        ) : (
          <NotLoaded {...inbox} />
        )
      }
    />
  );
}
