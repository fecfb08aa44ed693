import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fills, makeStyles, radius, space } from '@/theme';
import { DialogOutlet, MODAL_PROPS } from './Dialog';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { useAction, type Action } from './useAction';

interface SheetProps {
  title: string;
  onClose: Action;
  children: ReactNode;
  /** Fixed under the scrolling body. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to its children. */
  tall?: boolean;
}

/** A bottom sheet. It is open for as long as it is rendered: `{open && <Sheet … />}`. */
export function Sheet({ title, onClose, children, footer, tall }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A Modal covers every screen, so it steps aside while another screen is opened from it.
  const onTop = useIsFocused();
  const close = useAction(onClose).run;
  const [translateY] = useState(() => new Animated.Value(120));

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(translateY, { toValue: 0, duration: 160, useNativeDriver }).start();
  }, [translateY]);

  return (
    <Modal {...MODAL_PROPS} visible={onTop} aria-label={title} onRequestClose={() => close()}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.huge }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => close()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            styles.sheet,
            tall && styles.tall,
            { paddingBottom: insets.bottom + space.md, transform: [{ translateY }] },
          ]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="heading" grow numberOfLines={2}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={() => close()} />
          </Row>
          {tall ? (
            <View style={[styles.body, styles.tall]}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <DialogOutlet />
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: fills.scrim },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 640,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { flex: 1 },
  header: { paddingLeft: space.xxl, paddingRight: space.md, paddingTop: space.lg },
  body: { gap: space.lg, paddingHorizontal: space.xxl, paddingVertical: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.xxl, paddingTop: space.md },
}));
