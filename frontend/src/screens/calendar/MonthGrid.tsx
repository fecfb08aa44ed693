import { ITEM_TYPES } from '@barrel/domain/records/kinds/calendar';
import type { RecordOf } from '@barrel/domain/records/registry';
import { itemsOn, monthWeeks, shiftMonth } from '@barrel/domain/rules/event-agenda';
import { formatDay, type Day } from '@barrel/domain/values/day';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, IconButton, Row, Text, Touchable } from '@/components';
import { useToday } from '@/hooks/useToday';
import { fills, makeStyles, radius, space } from '@/theme';
import { ITEM_LOOKS } from './item-types';

type Item = RecordOf<'calendarItem'>;

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const ICONS_PER_DAY = 3;
/** Seven columns leave no room for text to grow further. */
const MAX_FONT_SCALE = 1.3;

interface DayCellProps {
  day: Day;
  items: Item[];
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

function DayCell({ day, items, isSelected, isToday, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  const types = ITEM_TYPES.filter((type) => items.some((item) => item.type === type));
  const spoken = [
    formatDay(day, 'EEEE, MMMM d'),
    ...(isToday ? ['today'] : []),
    ...types.map((type) => ITEM_LOOKS[type].label.toLowerCase()),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={spoken.join(', ')}
      onPress={onPress}
      style={[styles.column, styles.cell, isSelected && styles.selected]}
    >
      <View style={[styles.disc, items.length > 0 && styles.busy, isToday && styles.today]}>
        <Text
          variant="smallStrong"
          tone={isToday ? 'white' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatDay(day, 'd')}
        </Text>
      </View>
      <Row gap="none">
        {types.slice(0, ICONS_PER_DAY).map((type) => (
          <Icon key={type} name={ITEM_LOOKS[type].icon} tone={ITEM_LOOKS[type].tone} size={12} />
        ))}
      </Row>
    </Touchable>
  );
}

interface MonthGridProps {
  /** Its month is the one shown. */
  selected: Day;
  /** Those of the month. */
  items: Item[];
  onSelect: (day: Day) => void;
}

export function MonthGrid({ selected, items, onSelect }: MonthGridProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const turn = (months: number): void => {
    const first = shiftMonth(selected, months);
    onSelect(first === shiftMonth(today, 0) ? today : first);
  };
  return (
    <Card padding="sm" gap="xs" style={styles.card}>
      <Row>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => turn(-1)} />
        <Text role="heading" variant="subheading" align="center" grow>
          {formatDay(selected, 'MMMM yyyy')}
        </Text>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => turn(1)} />
      </Row>
      <Row gap="none" aria-hidden>
        {WEEKDAYS.map((name) => (
          <Text
            key={name}
            variant="caption"
            tone="muted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.column}
          >
            {name}
          </Text>
        ))}
      </Row>
      <View role="radiogroup" aria-label="Day">
        {monthWeeks(selected).map((week, row) => (
          <Row key={row} gap="none" align="stretch">
            {week.map((day, column) =>
              day ? (
                <DayCell
                  key={day}
                  day={day}
                  items={itemsOn(items, { from: day, to: day })}
                  isSelected={day === selected}
                  isToday={day === today}
                  onPress={() => onSelect(day)}
                />
              ) : (
                <View key={column} style={styles.column} />
              ),
            )}
          </Row>
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  card: { borderRadius: radius.hero },
  column: { width: `${100 / WEEKDAYS.length}%` },
  cell: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingTop: space.xs,
    borderRadius: radius.badge,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: tones.blue.ink },
  disc: { width: 26, height: 26, borderRadius: 13, alignItems: 'center', justifyContent: 'center' },
  busy: { backgroundColor: colors.hairline },
  today: { backgroundColor: fills.blue },
}));
