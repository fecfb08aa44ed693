import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { CountBubble } from './IconButton';
import { Stack } from './Layout';
import { Text } from './Text';
import type { Action } from './useAction';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: Action;
  /** A tinted ground. Without one it is a plain card. */
  tone?: Tone;
  /** How many things are new behind it. */
  count?: number;
}

/** A big button with its icon over its label. Set several side by side in Columns or a Grid. */
export function ActionTile({ icon, label, onPress, tone, count }: ActionTileProps): ReactElement {
  return (
    <Card
      tone={tone}
      padding="md"
      label={count ? `${label}, ${count} new` : label}
      onPress={onPress}
      style={styles.tile}
    >
      <Stack align="center" gap="xs">
        <Icon name={icon} size={26} tone={!tone || tone === 'neutral' ? 'blue' : tone} />
        <Text variant="smallStrong" align="center">
          {label}
        </Text>
        {count ? <CountBubble count={count} /> : null}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
