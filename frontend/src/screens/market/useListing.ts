import { listingReply, type Listing } from '@barrel/domain/market/listings';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { ApiFailure } from '@/api/failure';
import { useRider } from '@/context/SessionContext';

/** Every query about listings starts with this key. */
export const LISTINGS = 'listings';

interface FetchedListing {
  listing?: Listing;
  /** Sold, withdrawn or deleted, and not the rider's own. */
  ended: boolean;
  /** Whether the server has answered since the screen opened. */
  fresh: boolean;
  error: Error | null;
  refresh: () => Promise<unknown>;
}

export function useListing(id: string): FetchedListing {
  const { api } = useRider();
  const { data, error, refetch, isFetchedAfterMount } = useQuery({
    queryKey: [LISTINGS, id],
    queryFn: () =>
      api.get(`/listings/${encodeURIComponent(id)}`, listingReply).catch((failure: unknown) => {
        if (failure instanceof ApiFailure && failure.status === 404) return null;
        throw failure;
      }),
    enabled: useIsFocused(),
  });
  return {
    listing: data ?? undefined,
    ended: data === null,
    fresh: isFetchedAfterMount,
    error,
    refresh: () => refetch(),
  };
}
