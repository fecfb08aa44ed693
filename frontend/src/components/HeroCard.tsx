import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fills, radius, space } from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import type { Action } from './useAction';

interface HeroCardProps {
  label: string;
  value: string;
  subline?: string;
  badge?: string;
  onPress?: Action;
}

export function HeroCard({ label, value, subline, badge, onPress }: HeroCardProps): ReactElement {
  return (
    <Card padding="xl" gap="xs" onPress={onPress} style={styles.hero}>
      <Row>
        <Text variant="label" tone="white" grow>
          {label}
        </Text>
        {badge ? (
          <View style={styles.badge}>
            <Text variant="label" tone="white">
              {badge}
            </Text>
          </View>
        ) : null}
        {onPress && <Icon name="chevron-forward" tone="white" />}
      </Row>
      <Text variant="display" tone="white">
        {value}
      </Text>
      {subline ? (
        <Text variant="small" tone="white">
          {subline}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { backgroundColor: fills.blue, borderWidth: 0, borderRadius: radius.hero },
  badge: {
    maxWidth: '50%',
    backgroundColor: 'rgba(0, 0, 0, 0.25)',
    borderRadius: 10,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
