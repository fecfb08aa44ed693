import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton, Page, Row, Text } from '@/components';
import { useNav } from '@/navigation/useNav';
import { makeStyles, space } from '@/theme';
import { useEditor, type EditorProps } from './useEditor';

/** The long form: the whole of a screen whose route has the kind `form`. */
export function FormPage<Typed extends FieldValues, Saved>(
  props: EditorProps<Typed, Saved>,
): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const nav = useNav();
  const editor = useEditor(props, () => {
    // `onSave` may have moved on already, for instance to the record that it made.
    if (navigation.isFocused()) nav.goBack();
  });

  usePreventRemove(editor.unsaved, ({ data }) => {
    void editor.mayLeave().then((leave) => leave && navigation.dispatch(data.action));
  });

  const header = (
    <Row style={styles.bar}>
      <IconButton icon="close" label="Close" disabled={editor.saving} onPress={nav.goBack} />
      <Text role="heading" variant="subheading" align="center" grow numberOfLines={1}>
        {props.title}
      </Text>
      <IconButton icon="checkmark" tone="blue" label="Done" onPress={editor.save} />
    </Row>
  );

  return (
    <Page width="form" gap="xl" header={header} footer={editor.footer}>
      {props.children}
      {editor.removeButton}
    </Page>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    marginBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}));
