import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Ink, type Tone } from '@/theme';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './useAction';

interface RecordRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon tile: an Avatar or a picture. */
  leading?: ReactNode;
  /** Under the subtitle: badges or a progress bar. */
  children?: ReactNode;
  /** An amount or a time at the right. */
  value?: string;
  valueTone?: Ink;
  /** At the right and part of the row's press, such as a Badge. */
  trailing?: ReactNode;
  /** Controls at the right, pressed on their own. */
  actions?: ReactNode;
  done?: boolean;
  edge?: Tone;
  onPress?: Action;
  label?: string;
  /** Without `onPress`, a tap opens this under the row. */
  details?: ReactNode;
}

export function RecordRow(props: RecordRowProps): ReactElement {
  const { title, subtitle, icon, tone, value, actions, done, details, onPress } = props;
  const [open, setOpen] = useState(false);
  const opensInPlace = !onPress && Boolean(details);
  const press = opensInPlace ? () => setOpen(!open) : onPress;
  const chevron = opensInPlace ? (open ? 'chevron-up' : 'chevron-down') : 'chevron-forward';

  const summary = (
    <Row>
      {props.leading ??
        (icon && <IconTile name={done ? 'checkmark' : icon} tone={done ? 'green' : tone} />)}
      <Stack grow gap="xs">
        <Text variant="strong" struck={done} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {props.children}
      </Stack>
      {value ? (
        <Text variant="strong" tone={props.valueTone} align="right" tabular>
          {value}
        </Text>
      ) : null}
      {props.trailing}
      {press && !actions && (opensInPlace || !value) && (
        <Icon name={chevron} size={18} tone="muted" />
      )}
    </Row>
  );

  return (
    <Card padding="none" edge={props.edge} footer={open && details}>
      <Row gap="none">
        {press ? (
          <Touchable
            onPress={press}
            label={props.label}
            aria-expanded={opensInPlace ? open : undefined}
            style={styles.summary}
          >
            {summary}
          </Touchable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        {actions ? (
          <Row gap="none" style={styles.actions}>
            {actions}
          </Row>
        ) : null}
      </Row>
    </Card>
  );
}

/** A label at the left and its value at the right, for the lines of a card. */
export function DetailLine({
  label,
  value,
  tone,
}: {
  label: string;
  value: string;
  tone?: Ink;
}): ReactElement {
  return (
    <Row justify="space-between" align="flex-start">
      <Text tone="muted">{label}</Text>
      <Text variant="strong" tone={tone} align="right" tabular>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, paddingHorizontal: space.lg, paddingVertical: 14 },
  actions: { paddingRight: space.sm },
});
