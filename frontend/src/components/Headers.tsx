import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNav } from '@/navigation/useNav';
import { space, TOUCH_TARGET } from '@/theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import type { Action } from './useAction';

export interface LabelledAction {
  label: string;
  onPress: Action;
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Before the title, such as an Avatar. */
  leading?: ReactNode;
  /** IconButtons at the right. */
  actions?: ReactNode;
  /** The solid plus button. Its label is the spoken name. */
  add?: LabelledAction;
}

export function TabHeader({
  title,
  subtitle,
  kicker,
  leading,
  actions,
  add,
}: HeaderProps & { kicker?: string }): ReactElement {
  return (
    <Row style={styles.tab}>
      {leading}
      <Stack grow gap="none">
        {kicker ? (
          <Text variant="label" tone="muted">
            {kicker}
          </Text>
        ) : null}
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <Row gap="xs">
        {actions}
        {add && <IconButton icon="add" variant="solid" {...add} />}
      </Row>
    </Row>
  );
}

export function BackHeader({ title, subtitle, leading, actions, add }: HeaderProps): ReactElement {
  const nav = useNav();
  return (
    <Row gap="sm" style={styles.pushed}>
      <IconButton icon="arrow-back" label="Back" onPress={nav.goBack} />
      <Row grow gap="sm" justify="center">
        {leading}
        <Stack gap="none" style={styles.titles}>
          <Text role="heading" variant="heading" align="center" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted" align="center" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
      </Row>
      <Row gap="none" justify="flex-end" style={styles.slot}>
        {actions}
        {add && <IconButton icon="add" variant="solid" {...add} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: { paddingHorizontal: space.xl, paddingTop: space.lg, paddingBottom: space.sm },
  pushed: { paddingHorizontal: space.md, paddingVertical: space.sm },
  titles: { flexShrink: 1 },
  slot: { minWidth: TOUCH_TARGET },
});
