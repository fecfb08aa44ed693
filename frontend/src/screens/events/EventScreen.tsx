import { formatDays } from '@barrel/domain/rules/event-agenda';
import type { CatalogEvent } from '@barrel/domain/rules/event-catalog';
import { eventDates } from '@barrel/domain/rules/event-import';
import { ZoneClock, inBothZones } from '@barrel/domain/rules/event-zone';
import { formatDay } from '@barrel/domain/values/day';
import type { ReactElement } from 'react';
import { ApiFailure, isOffline } from '@/api/failure';
import {
  BackHeader,
  Banner,
  EmptyState,
  HeroCard,
  IconButton,
  LoadFailure,
  Loading,
  Page,
  RecordRow,
  SectionLabel,
  failureMessage,
} from '@/components';
import { useRider } from '@/context/SessionContext';
import { keepArena } from '@/core/reminders/add-to-calendar';
import { useRecord } from '@/hooks/useRecords';
import { useNav, useParams } from '@/navigation';
import { ITEM_LOOKS } from '../calendar/item-types';
import { EventBadges } from './EventCard';
import { ImportButton } from './ImportButton';
import { useCatalogEvent } from './queries';

function EventDates({ event }: { event: CatalogEvent }): ReactElement {
  const clock = new ZoneClock();
  return (
    <>
      <SectionLabel title="Deadlines and go-rounds" />
      {eventDates(event).map(({ role, type, label, start, allDay }) => {
        const { icon, tone } = ITEM_LOOKS[type];
        const { there, here } = inBothZones(start, event.timeZone, clock);
        const when = allDay ? formatDay(event.startDate) : [there, here].filter(Boolean).join('\n');
        return (
          <RecordRow key={role} title={label} subtitle={when} icon={icon} tone={tone} edge={tone} />
        );
      })}
    </>
  );
}

export function EventScreen(): ReactElement {
  const { eventId } = useParams<'Event'>();
  const rider = useRider();
  const nav = useNav();
  const { data, error, refetch } = useCatalogEvent(eventId);
  const copy = useRecord('event', eventId);
  const copiedArena = useRecord('arena', copy?.arenaId) ?? null;
  const isGone = error instanceof ApiFailure && error.status === 404;
  const kept = copy && { ...copy, arena: copiedArena, isWithdrawn: copy.isWithdrawn || isGone };
  // The copy on the phone serves with no signal, and is the newer once a correction has synced.
  const event = isGone || !data || (kept && kept.updatedAt > data.updatedAt) ? kept : data;

  if (!event) {
    return (
      <Page centered header={<BackHeader title="Event" />}>
        {!error && <Loading />}
        {isGone && (
          <EmptyState
            icon="trophy-outline"
            title="Not in the catalog"
            message="Its publisher may have deleted it."
          />
        )}
        {error && !isGone && (
          <LoadFailure
            offline={isOffline(error)}
            message={failureMessage(error)}
            onRetry={() => refetch()}
          />
        )}
      </Page>
    );
  }

  const { arena, isWithdrawn } = event;
  const edit = event.createdBy === rider.id && !isWithdrawn && (
    <IconButton
      icon="create-outline"
      label="Edit event"
      onPress={() => nav.navigate('EventForm', { eventId })}
    />
  );

  return (
    <Page
      width="form"
      gap="md"
      header={<BackHeader title="Event" actions={edit} />}
      footer={<ImportButton event={event} />}
      onRefresh={() => refetch()}
    >
      {isWithdrawn && <Banner tone="amber" message="This event was taken out of the catalog." />}
      {error && !isGone && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={`${isOffline(error) ? 'You are offline. ' : ''}This is the event as of your last sync.`}
        />
      )}
      <HeroCard
        label={event.association || 'Event'}
        value={event.name}
        subline={formatDays(event.startDate, event.endDate)}
      />
      <EventBadges event={event} />
      {arena && (
        <RecordRow
          icon="location-outline"
          title={arena.name}
          subtitle={arena.city}
          onPress={async () => {
            await keepArena(rider, arena);
            nav.navigate('Arena', { arenaId: arena.id });
          }}
        />
      )}
      <EventDates event={event} />
    </Page>
  );
}
