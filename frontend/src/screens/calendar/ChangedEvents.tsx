import { planImport } from '@barrel/domain/rules/event-import';
import { isAhead } from '@barrel/domain/rules/event-agenda';
import { useMemo, type ReactNode } from 'react';
import { Banner } from '@/components';
import { useRider } from '@/context/SessionContext';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useNav } from '@/navigation';

/** Says which coming events on the calendar were changed or withdrawn since she imported them. */
export function ChangedEvents(): ReactNode {
  const { records } = useRider();
  const nav = useNav();
  const now = useNow();
  const items = useRecords('calendarItem');
  const events = useRecords('event');
  const changed = useMemo(() => {
    const coming = items.filter((item) => item.imported && !item.done && isAhead(item, now));
    const comingIds = new Set(coming.map(({ eventId }) => eventId));
    return events.filter((event) => {
      if (!comingIds.has(event.id)) return false;
      const { add, change, remove } = planImport(event, items, []);
      // An item that she deleted herself is no news.
      const gained = add.some(({ id }) => !records.wasDeleted('calendarItem', id));
      return event.isWithdrawn || gained || change.length + remove.length > 0;
    });
  }, [events, items, now, records]);

  return changed.map(({ id, name, isWithdrawn }) => (
    <Banner
      key={id}
      tone="amber"
      message={`${name} ${isWithdrawn ? 'was taken out of the catalog' : 'has changed'} since you added it.`}
      action={{ label: 'Review', onPress: () => nav.navigate('Event', { eventId: id }) }}
    />
  ));
}
