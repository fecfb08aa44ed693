import { eventsReply } from '@barrel/domain/rules/event-catalog';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { isOffline } from '@/api/failure';
import {
  BackHeader,
  EmptyState,
  ListPage,
  LoadFailure,
  Loading,
  SearchField,
  failureMessage,
} from '@/components';
import { useRider } from '@/context/SessionContext';
import { useDebounced } from '@/hooks/useDebounced';
import { useToday } from '@/hooks/useToday';
import { useNav } from '@/navigation';
import { EventCard } from './EventCard';
import { EventFilters, NO_FILTERS } from './EventFilters';
import { EVENTS_KEY } from './queries';

const PAGE_SIZE = 30;

export function EventsScreen(): ReactElement {
  const { api } = useRider();
  const nav = useNav();
  const today = useToday();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const { place, radiusMiles, association, from, to } = filters;
  const query = {
    q: useDebounced(typed.trim()),
    near: place ? `${place.lat.toFixed(3)},${place.lng.toFixed(3)}` : undefined,
    radiusMiles,
    association,
    from: from ?? (to && to < today ? undefined : today),
    to: to ?? undefined,
    limit: PAGE_SIZE,
  };
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetching } = useInfiniteQuery({
    queryKey: [EVENTS_KEY, 'search', query],
    queryFn: ({ pageParam }) => api.get('/events', eventsReply, { ...query, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
  const events = useMemo(() => data?.pages.flatMap(({ items }) => items) ?? [], [data]);

  const publish = { label: 'Publish event', onPress: () => nav.navigate('EventForm') };
  const clear = (): void => {
    setTyped('');
    setFilters(NO_FILTERS);
  };
  const isFiltered = Boolean(query.q || place || association || from || to);
  const failure = error && (
    <LoadFailure
      offline={isOffline(error)}
      message={
        isOffline(error)
          ? 'Finding events needs signal. Your calendar works without it.'
          : failureMessage(error)
      }
      onRetry={() => refetch()}
    />
  );
  const nothing = isFiltered ? (
    <EmptyState
      icon="search-outline"
      title="No events match"
      message="Try a wider distance or other dates."
      action={{ label: 'Clear filters', onPress: clear }}
    />
  ) : (
    <EmptyState
      icon="trophy-outline"
      title="No upcoming events"
      message="Know of a race? Publish it, and every rider can add it to her calendar."
      action={publish}
    />
  );

  return (
    <ListPage
      header={<BackHeader title="Find events" add={publish} />}
      top={
        <>
          <SearchField label="Search events" value={typed} onChange={setTyped} />
          <EventFilters
            filters={filters}
            onChange={(next) => setFilters({ ...filters, ...next })}
          />
        </>
      }
      items={events}
      keyOf={({ id }) => id}
      renderItem={(event) => <EventCard event={event} />}
      twoColumnsWhenWide
      empty={failure ?? (data ? nothing : <Loading />)}
      bottom={events.length > 0 && (failure ?? (hasNextPage && <Loading />))}
      onRefresh={() => refetch()}
      onEndReached={() => {
        if (hasNextPage && !isFetching) void fetchNextPage();
      }}
    />
  );
}
