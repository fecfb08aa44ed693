import { MAX_MESSAGE_LENGTH } from '@barrel/domain/market/messages';
import { useState, type ReactElement } from 'react';
import { Platform, TextInput } from 'react-native';
import { IconButton, Row, Text } from '@/components';
import { useKeepTyped } from '@/hooks/useKeepTyped';
import { makeStyles, radius, space, TOUCH_TARGET, useTheme } from '@/theme';

const TALLEST = 120;

export function Composer({ onSend }: { onSend: (text: string) => Promise<void> }): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [text, setText] = useState('');
  const [contentHeight, setContentHeight] = useState(0);
  const blank = text.trim() === '';
  const excess = text.length - MAX_MESSAGE_LENGTH;
  useKeepTyped(!blank, 'Discard your message?');

  async function send(): Promise<void> {
    await onSend(text);
    setText((typed) => (typed.startsWith(text) ? typed.slice(text.length) : typed));
    setContentHeight(0);
  }

  return (
    <>
      {excess > 0 && (
        <Text role="alert" variant="small" tone="red">
          Too long by {excess.toLocaleString('en-US')} characters
        </Text>
      )}
      <Row align="flex-end" gap="sm">
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Write a message"
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          value={text}
          onChangeText={setText}
          onContentSizeChange={(event) => setContentHeight(event.nativeEvent.contentSize.height)}
          // A phone's box grows by itself. A browser's has to be told.
          style={[styles.input, Platform.OS === 'web' && { height: text ? contentHeight : 0 }]}
        />
        <IconButton
          round
          variant="solid"
          icon="send"
          label="Send"
          disabled={blank || excess > 0}
          onPress={send}
        />
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: TALLEST,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.inset,
    color: colors.text,
    fontSize: 16,
    lineHeight: 22,
  },
}));
