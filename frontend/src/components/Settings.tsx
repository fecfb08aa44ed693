import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/theme';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Divider, Row, Stack } from './Layout';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';
import { Toggle, type ToggleProps } from './Toggle';
import { Touchable } from './Touchable';
import type { Action } from './useAction';

export function SettingsGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack>
      {title ? <SectionLabel title={title} /> : null}
      <Card padding="none" gap="none">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && (
              <View style={styles.divider}>
                <Divider />
              </View>
            )}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

interface SettingsRowProps {
  icon: IconName;
  title: string;
  help?: string;
  /** `red` colours the title too. */
  tone?: Tone;
  /** The current choice, at the right. */
  value?: string;
  onPress?: Action;
  /** Makes the row a switch. */
  toggle?: Omit<ToggleProps, 'label' | 'help'>;
}

export function SettingsRow({
  icon,
  title,
  help,
  tone,
  value,
  onPress,
  toggle,
}: SettingsRowProps): ReactElement {
  const content = (
    <Row gap="lg" style={styles.row}>
      <IconTile name={icon} size={38} tone={tone} />
      <Stack grow gap="none">
        {toggle ? (
          <Toggle label={title} help={help} {...toggle} />
        ) : (
          <>
            <Text variant="strong" tone={tone === 'red' ? 'red' : 'text'}>
              {title}
            </Text>
            {help ? (
              <Text variant="small" tone="muted">
                {help}
              </Text>
            ) : null}
          </>
        )}
      </Stack>
      {value ? (
        <Text tone="muted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 68, paddingHorizontal: space.lg, paddingVertical: 10 },
  divider: { paddingLeft: 70 },
  value: { maxWidth: '40%' },
});
