import { nextUp, pressingDeadlines } from '@barrel/domain/rules/event-agenda';
import type { ReactElement } from 'react';
import { EmptyState, SectionLabel, Stack } from '@/components';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useNav } from '@/navigation';
import { ChangedEvents } from './ChangedEvents';
import { Deadlines } from './Deadlines';
import { ItemRow } from './ItemRow';

/** Home's part of the calendar: the deadlines that are near, and the next three items. */
export function HomeAgenda(): ReactElement {
  const nav = useNav();
  const now = useNow();
  const items = useRecords('calendarItem');
  const next = nextUp(items, now);
  return (
    <Stack>
      <ChangedEvents />
      <Deadlines items={pressingDeadlines(items, now)} now={now} />
      <SectionLabel title="Next up" />
      {next.map((item) => (
        <ItemRow key={item.id} item={item} withDay />
      ))}
      {next.length === 0 && (
        <EmptyState
          compact
          icon="calendar-clear-outline"
          title="Nothing coming up"
          message="Races, deadlines and horse care from your calendar show here."
          action={{ label: 'Plan something', onPress: () => nav.navigate('CalendarItem') }}
        />
      )}
    </Stack>
  );
}
