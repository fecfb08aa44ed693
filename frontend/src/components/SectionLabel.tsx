import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Button } from './Button';
import type { LabelledAction } from './Headers';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionLabelProps {
  title: string;
  /** A small "+ Add" button. Its label is the spoken name, such as "Add health record". */
  add?: LabelledAction;
  trailing?: ReactNode;
}

export function SectionLabel({ title, add, trailing }: SectionLabelProps): ReactElement {
  return (
    <Row style={!add && styles.spaced}>
      <Text role="heading" aria-level={2} variant="label" tone="muted" grow style={styles.title}>
        {title}
      </Text>
      {trailing}
      {add && (
        <Button
          small
          variant="tinted"
          icon="add"
          label="Add"
          spokenLabel={add.label}
          onPress={add.onPress}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: space.sm },
  title: { letterSpacing: 1.5 },
});
