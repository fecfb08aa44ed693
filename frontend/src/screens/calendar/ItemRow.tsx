import type { RecordOf } from '@barrel/domain/records/registry';
import { daysOf, formatDays, isAhead } from '@barrel/domain/rules/event-agenda';
import { ZoneClock, formatTime, formatWallTime, zoneName } from '@barrel/domain/rules/event-zone';
import { formatDay } from '@barrel/domain/values/day';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Icon, RecordRow, Row, Touchable } from '@/components';
import { useRider } from '@/context/SessionContext';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { useNav } from '@/navigation';
import { TOUCH_TARGET } from '@/theme';
import { ITEM_LOOKS } from './item-types';

type Item = RecordOf<'calendarItem'>;

/** On the rider's clock and, where that shows another time, on the event's too. */
function describeWhen(item: Item, eventZone: string | undefined, withDay: boolean): string {
  const { from, to } = daysOf(item);
  if (item.allDay) {
    if (from !== to) return formatDays(from, to);
    return withDay ? formatDay(from, 'EEE, MMM d') : 'All day';
  }
  const clock = new ZoneClock();
  const start = clock.wallTime(item.start);
  const end = item.end ? clock.wallTime(item.end) : undefined;
  const here = [
    withDay || from !== to ? formatWallTime(start) : formatTime(start),
    ...(end ? [from === to ? formatTime(end) : formatWallTime(end)] : []),
  ].join(' – ');
  const there = eventZone && new ZoneClock(eventZone).wallTime(item.start);
  if (!there || (there.day === start.day && there.time === start.time)) return here;
  const thereText = there.day === start.day ? formatTime(there) : formatWallTime(there);
  return `${here} (${thereText} ${zoneName(eventZone)})`;
}

/** `withDay` is for lists that have no heading for the day. */
export function ItemRow({
  item,
  withDay = false,
}: {
  item: Item;
  withDay?: boolean;
}): ReactElement {
  const { records } = useRider();
  const nav = useNav();
  const now = useNow();
  const zone = useRecord('event', item.eventId)?.timeZone;
  const horse = useRecord('horse', item.horseId);
  const when = useMemo(() => describeWhen(item, zone, withDay), [item, zone, withDay]);
  const { label, icon, tone } = ITEM_LOOKS[item.type];
  const isLate = item.type === 'payment' && !item.done && !isAhead(item, now);
  return (
    <RecordRow
      title={item.title}
      subtitle={horse ? `${when} · ${horse.name}` : when}
      edge={tone}
      done={item.done}
      onPress={() => nav.navigate('CalendarItem', { itemId: item.id })}
      actions={
        <Touchable
          role="checkbox"
          aria-checked={item.done}
          label={`Done: ${item.title}`}
          style={styles.tick}
          onPress={() => records.update('calendarItem', item.id, { done: !item.done })}
        >
          <Icon
            name={item.done ? 'checkmark-circle' : 'ellipse-outline'}
            size={28}
            tone={item.done ? 'green' : 'muted'}
          />
        </Touchable>
      }
    >
      <Row wrap gap="sm">
        <Badge label={label} icon={icon} tone={tone} />
        {isLate && <Badge label="Overdue" icon="alert-circle" tone="red" />}
      </Row>
    </RecordRow>
  );
}

const styles = StyleSheet.create({
  tick: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
