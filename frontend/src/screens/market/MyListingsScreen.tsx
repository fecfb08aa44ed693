import { listingsReply } from '@barrel/domain/market/listings';
import type { ReactElement } from 'react';
import { BackHeader, EmptyState, ListPage } from '@/components';
import { usePages } from '@/hooks/usePages';
import { useNav } from '@/navigation';
import { NotLoaded, StaleBanner } from './FetchStates';
import { ListingCard } from './ListingCard';
import { SellerActions } from './SellerActions';
import { LISTINGS } from './useListing';

export function MyListingsScreen(): ReactElement {
  const nav = useNav();
  const mine = usePages({
    key: LISTINGS,
    path: '/listings',
    query: { mine: true, limit: 20 },
    reply: listingsReply,
  });
  const listings = mine.items ?? [];
  const add = { label: 'List a horse', onPress: () => nav.navigate('ListingForm') };
  return (
    <ListPage
      header={<BackHeader title="My listings" add={listings.length > 0 ? add : undefined} />}
      top={listings.length > 0 && mine.error && <StaleBanner {...mine} />}
      twoColumnsWhenWide
      items={listings}
      keyOf={(listing) => listing.id}
      renderItem={(listing) => (
        <ListingCard listing={listing} actions={<SellerActions listing={listing} />} />
      )}
      onRefresh={mine.refresh}
      onEndReached={mine.loadMore}
      empty={
        mine.items && !mine.error ? (
          <EmptyState
            icon="pricetags-outline"
            title="Nothing listed"
            message="List a horse with a photo, or with videos from your log."
            action={add}
          />
        ) : (
          <NotLoaded {...mine} />
        )
      }
    />
  );
}
