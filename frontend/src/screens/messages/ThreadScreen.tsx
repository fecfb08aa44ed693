import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BackHeader, Banner, Button, Divider, EmptyState, IconButton, Screen } from '@/components';
import { useRider } from '@/context/SessionContext';
import { useNav, useParams } from '@/navigation';
import { NotLoaded, StaleBanner } from '@/screens/market/FetchStates';
import { space } from '@/theme';
import { SentBubble, WaitingBubble } from './Bubbles';
import { Composer } from './Composer';
import { useThread, type OpenThread } from './useThread';
import { nameOf } from './useThreads';

const LISTING_NOTES = { sold: 'This horse has been sold.', ended: 'This listing has ended.' };

function Conversation({ about, missing, history, waiting }: OpenThread): ReactElement {
  const { id: riderId } = useRider();
  const scroller = useRef<ScrollView>(null);
  const scrolledTo = useRef<string>(undefined);
  const sent = [...(history.items ?? [])].reverse();
  const newest = `${sent.at(-1)?.id} ${waiting.at(-1)?.id} ${waiting.at(-1)?.phase}`;
  const otherName = about ? nameOf(about) : '';

  function followNewest(): void {
    if (scrolledTo.current !== newest) scroller.current?.scrollToEnd({ animated: false });
    scrolledTo.current = newest;
  }

  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label="Conversation"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={followNewest}
      // The keyboard takes room from the bottom, where the newest messages are.
      onLayout={() => scroller.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.content}
    >
      {history.loadMore && (
        <Button variant="secondary" label="Earlier messages" onPress={history.loadMore} />
      )}
      {sent.map((message) => (
        <SentBubble
          key={message.id}
          message={message}
          from={message.fromId === riderId ? undefined : otherName}
        />
      ))}
      {waiting.map((message) => (
        <WaitingBubble key={message.id} message={message} />
      ))}
      {sent.length + waiting.length === 0 &&
        (history.items ? (
          <EmptyState
            icon="chatbubble-outline"
            title={missing ? 'No such conversation' : 'No messages yet'}
            message={
              missing
                ? 'Its listing is no longer on the market.'
                : 'Only the two of you see what is written here. Your email is not shared.'
            }
          />
        ) : (
          <NotLoaded {...history} />
        ))}
    </ScrollView>
  );
}

export function ThreadScreen(): ReactElement {
  const nav = useNav();
  const { messages } = useRider();
  const { listingId, withId } = useParams<'Thread'>();
  const thread = useThread({ listingId, withId });
  const { about, history, waiting } = thread;
  const status = about?.listingStatus ?? 'active';

  const header = (
    <>
      <BackHeader
        title={about ? nameOf(about) : 'Conversation'}
        subtitle={about?.listingTitle}
        actions={
          about &&
          status === 'active' && (
            <IconButton
              icon="pricetag-outline"
              label="View listing"
              onPress={() => nav.navigate('Listing', { listingId })}
            />
          )
        }
      />
      <Divider />
    </>
  );
  const footer =
    about?.withName === null ? (
      <Banner message="This rider has deleted her account, and her messages went with it." />
    ) : (
      about && (
        <>
          {(history.items?.length || waiting.length) > 0 && <StaleBanner {...history} />}
          {status !== 'active' && <Banner message={LISTING_NOTES[status]} />}
          <Composer onSend={(text) => messages.send(about, text)} />
        </>
      )
    );

  return (
    <Screen width="form" header={header} footer={footer}>
      <Conversation {...thread} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: space.xl, gap: space.md } });
