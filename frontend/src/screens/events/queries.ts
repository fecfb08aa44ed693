import { eventReply, type CatalogEvent } from '@barrel/domain/rules/event-catalog';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRider } from '@/context/SessionContext';

/** The start of every query key for events, so that publishing can refresh them all. */
export const EVENTS_KEY = 'events';

export function useCatalogEvent(eventId: string | undefined): UseQueryResult<CatalogEvent> {
  const { api } = useRider();
  return useQuery({
    queryKey: [EVENTS_KEY, 'one', eventId],
    queryFn: () => api.get(`/events/${encodeURIComponent(eventId ?? '')}`, eventReply),
    enabled: eventId !== undefined,
    // An earlier visit's answer may be older than the copy that has synced since.
    gcTime: 0,
  });
}
