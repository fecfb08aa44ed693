import { formatDays } from '@barrel/domain/rules/event-agenda';
import { entryStatus, type CatalogEvent } from '@barrel/domain/rules/event-catalog';
import { importedItems } from '@barrel/domain/rules/event-import';
import type { ReactElement } from 'react';
import { Badge, Card, Row, Text } from '@/components';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useNav } from '@/navigation';

const ENTRY_BADGES = {
  upcoming: { label: 'Entries not open yet', icon: 'time-outline', tone: 'amber' },
  open: { label: 'Entries open', icon: 'lock-open-outline', tone: 'green' },
  closed: { label: 'Entries closed', icon: 'lock-closed-outline', tone: 'neutral' },
} as const;

export function EventBadges({ event }: { event: CatalogEvent }): ReactElement {
  const status = entryStatus(event, useNow());
  const isAdded = importedItems(event.id, useRecords('calendarItem')).length > 0;
  return (
    <Row wrap gap="sm">
      {status && <Badge {...ENTRY_BADGES[status]} />}
      {isAdded && <Badge label="On your calendar" icon="checkmark" tone="blue" />}
      {!event.isPublic && <Badge label="Only you" icon="eye-off-outline" tone="violet" />}
    </Row>
  );
}

export function EventCard({ event }: { event: CatalogEvent }): ReactElement {
  const nav = useNav();
  const { id, name, association, startDate, endDate, arena, distanceMiles } = event;
  const away = distanceMiles === undefined ? '' : `${Math.round(distanceMiles)} mi`;
  return (
    <Card gap="xs" onPress={() => nav.navigate('Event', { eventId: id })}>
      <Text variant="label" tone="blue">
        {[formatDays(startDate, endDate), association].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="subheading">{name}</Text>
      <Text variant="small" tone="muted">
        {[arena?.name, arena?.city, away].filter(Boolean).join(' · ')}
      </Text>
      <EventBadges event={event} />
    </Card>
  );
}
