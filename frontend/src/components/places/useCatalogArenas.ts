import type { RecordOf } from '@barrel/domain/records/registry';
import { arenasReply } from '@barrel/domain/rules/event-catalog';
import { useQuery } from '@tanstack/react-query';
import { useRider } from '@/context/SessionContext';
import { useDebounced } from '@/hooks/useDebounced';

/**
 * Catalog arenas whose name or town matches, less those on the phone already; none with no signal.
 * Before linking to one, keep it with `records.remember('arena', it)`.
 */
export function useCatalogArenas(typed: string): RecordOf<'arena'>[] {
  const { api, records } = useRider();
  const q = useDebounced(typed.trim());
  const { data } = useQuery({
    queryKey: ['catalog-arenas', q],
    queryFn: () => api.get('/catalog/arenas', arenasReply, { q }),
    enabled: q.length >= 2,
  });
  return (data?.items ?? []).filter(({ id }) => !records.get('arena', id));
}
