import type { RecordOf } from '@barrel/domain/records/registry';
import { daysOf, dueLabel } from '@barrel/domain/rules/event-agenda';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Card, Icon, Row, Text, Touchable } from '@/components';
import { useNav } from '@/navigation';
import { TOUCH_TARGET } from '@/theme';
import { ITEM_LOOKS } from './item-types';

interface DeadlinesProps {
  items: RecordOf<'calendarItem'>[];
  now: Date;
}

/** The amber card. Its badge is what warns a rider who gets no notifications. */
export function Deadlines({ items, now }: DeadlinesProps): ReactElement | null {
  const nav = useNav();
  if (items.length === 0) return null;
  return (
    <Card tone="amber" gap="none">
      <Row justify="space-between">
        <Text role="heading" variant="label" tone="amber">
          Deadlines
        </Text>
        <Badge tone="red" icon="alarm" label={`${items.length} due`} />
      </Row>
      {items.map((item) => (
        <Touchable
          key={item.id}
          style={styles.line}
          onPress={() => nav.navigate('Calendar', { day: daysOf(item).from })}
        >
          <Row gap="sm">
            <Icon name={ITEM_LOOKS[item.type].icon} size={18} tone="amber" />
            <Text variant="smallStrong" grow numberOfLines={2}>
              {item.title}
            </Text>
            <Text variant="smallStrong" tone="amber">
              {dueLabel(item, now)}
            </Text>
          </Row>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ line: { minHeight: TOUCH_TARGET, justifyContent: 'center' } });
