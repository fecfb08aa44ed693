import { useEffect, useId, type ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useDialogStore, type OpenQuestion } from '@/context/DialogContext';
import { fills, makeStyles, radius, space } from '@/theme';
import { Button } from './Button';
import { Columns, Stack } from './Layout';
import { Text } from './Text';

/** What every Modal shares. iOS drops a presentation that starts while another is animating. */
export const MODAL_PROPS = {
  transparent: true,
  animationType: 'none',
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  supportedOrientations: ['portrait', 'landscape'],
} satisfies Modal['props'];

/** The most characters that fit on a button half as wide as the dialog. */
const SHORT_LABEL = 8;

function Dialog({ question }: { question: OpenQuestion }): ReactElement {
  const styles = useStyles();
  const { title, message, choices, cancelLabel = 'Cancel', answer } = question;
  const labels = [cancelLabel, ...choices.map((choice) => choice.label)];
  const sideBySide = labels.length === 2 && labels.every((label) => label.length <= SHORT_LABEL);
  const cancel = <Button variant="secondary" label={cancelLabel} onPress={() => answer(null)} />;
  const buttons = choices.map(({ value, label, danger }) => (
    <Button
      key={value}
      label={label}
      variant={danger ? 'danger' : 'primary'}
      onPress={() => answer(value)}
    />
  ));
  return (
    <Modal {...MODAL_PROPS} aria-label={title} onRequestClose={() => answer(null)}>
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Stack gap="sm">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text tone="muted">{message}</Text> : null}
          </Stack>
          {sideBySide ? (
            <Columns>
              {cancel}
              {buttons}
            </Columns>
          ) : (
            <Stack gap="sm">
              {buttons}
              {cancel}
            </Stack>
          )}
        </ScrollView>
      </View>
    </Modal>
  );
}

/**
 * Shows the open question if this is the newest outlet. iOS presents a Modal only from inside
 * the topmost one, so there is an outlet at the root and another in every sheet.
 */
export function DialogOutlet(): ReactElement | null {
  const store = useDialogStore();
  const id = useId();
  useEffect(() => {
    store.setState(({ outlets }) => ({ outlets: [...outlets, id] }));
    return () => store.setState(({ outlets }) => ({ outlets: outlets.filter((o) => o !== id) }));
  }, [store, id]);
  const question = useStore(store, ({ outlets, questions }) =>
    outlets.at(-1) === id ? questions[0] : undefined,
  );
  return question ? <Dialog question={question} /> : null;
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.huge,
    backgroundColor: fills.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.hero,
    backgroundColor: colors.card,
  },
  content: { padding: space.xxl, gap: space.xxl },
}));
