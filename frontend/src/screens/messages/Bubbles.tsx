import type { Message } from '@barrel/domain/market/messages';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Button, Row, Stack, Text, useConfirm } from '@/components';
import { useRider } from '@/context/SessionContext';
import type { Outgoing } from '@/core/messages/outbox';
import { fills, makeStyles, radius, space } from '@/theme';
import { sentLabel } from './sent-label';

interface BubbleProps {
  body: string;
  /** The other rider's name, on what she wrote. */
  from?: string;
  note: string;
  failed?: boolean;
  children?: ReactNode;
}

function Bubble({ body, from, note, failed, children }: BubbleProps): ReactElement {
  const styles = useStyles();
  const mine = from === undefined;
  return (
    <Row align="flex-end" gap="sm" justify={mine ? 'flex-end' : 'flex-start'}>
      {!mine && (
        <View style={styles.avatar}>
          <Avatar name={from} size={32} />
        </View>
      )}
      <Stack gap="xs" align={mine ? 'flex-end' : 'flex-start'} style={styles.column}>
        <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
          <Text
            selectable
            accessibilityHint={`From ${from ?? 'you'}`}
            tone={mine ? 'white' : 'text'}
            style={styles.body}
          >
            {body}
          </Text>
        </View>
        <Text variant="caption" tone={failed ? 'red' : 'muted'} align={mine ? 'right' : undefined}>
          {note}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}

export function SentBubble({ message, from }: { message: Message; from?: string }): ReactElement {
  const edited = message.updatedAt === message.sentAt ? '' : ' · edited';
  return <Bubble body={message.body} from={from} note={sentLabel(message.sentAt) + edited} />;
}

export function WaitingBubble({ message }: { message: Outgoing }): ReactElement {
  const { messages } = useRider();
  const confirm = useConfirm();
  const { id, body } = message;
  if (message.phase !== 'failed') {
    return <Bubble body={body} note={message.phase === 'sent' ? 'Sent' : 'Sending…'} />;
  }

  async function discard(): Promise<void> {
    const question = { title: 'Discard this message?', confirmLabel: 'Discard', danger: true };
    if (await confirm(question)) await messages.forget([id]);
  }

  return (
    <Bubble failed body={body} note={`Not sent · ${message.reason}`}>
      <Row gap="sm">
        <Button small variant="secondary" label="Discard" onPress={discard} />
        <Button small icon="refresh" label="Retry" onPress={() => messages.retry(id)} />
      </Row>
    </Bubble>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  column: { maxWidth: '90%', flexShrink: 1 },
  avatar: { marginBottom: space.xl },
  bubble: { maxWidth: '100%', padding: space.lg, borderRadius: radius.hero },
  mine: { backgroundColor: fills.blue, borderBottomRightRadius: 4 },
  theirs: {
    backgroundColor: colors.inset,
    borderBottomLeftRadius: 4,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  body: { lineHeight: 24 },
}));
