import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { z } from 'zod';
import type { ApiRequest } from '@/api/client';
import { useRider } from '@/context/SessionContext';

interface PagesRequest<T> {
  /** What other code invalidates it by. */
  key: string;
  path: string;
  query: ApiRequest['query'];
  reply: z.ZodType<{ items: T[]; nextCursor: string | null }>;
  refreshMs?: number;
}

export interface Pages<T> {
  /** Undefined until the first page arrives. A later failure leaves them as they were. */
  items: T[] | undefined;
  error: Error | null;
  refresh: () => Promise<unknown>;
  /** Undefined when there are no more. */
  loadMore?: () => Promise<unknown>;
}

/** A collection that only the server holds. It is read again on return to the screen, or to signal. */
export function usePages<T>({ key, path, query, reply, refreshMs }: PagesRequest<T>): Pages<T> {
  const { api, network } = useRider();
  const focused = useIsFocused();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [key, path, query],
    queryFn: ({ pageParam }) => api.get(path, reply, { ...query, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: focused,
    refetchInterval: refreshMs,
  });
  useEffect(
    () => network.subscribe(({ online }) => void (online && focused && refetch())),
    [network, focused, refetch],
  );
  return {
    items: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    error,
    refresh: () => refetch(),
    loadMore: hasNextPage ? () => fetchNextPage() : undefined,
  };
}
