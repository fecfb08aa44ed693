import { listingsReply } from '@barrel/domain/market/listings';
import { useState, type ReactElement } from 'react';
import { BackHeader, Button, EmptyState, ListPage, SearchField } from '@/components';
import { useDebounced } from '@/hooks/useDebounced';
import { usePages } from '@/hooks/usePages';
import { useNav } from '@/navigation';
import { NotLoaded, StaleBanner } from './FetchStates';
import { FilterChips, type Area } from './FilterChips';
import { NO_FILTERS } from './filters';
import { ListingCard } from './ListingCard';
import { LISTINGS } from './useListing';

export function MarketScreen(): ReactElement {
  const nav = useNav();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [area, setArea] = useState<Area>({ place: null, miles: 250 });
  const { place, miles } = area;
  const wanted = Object.entries({
    ...filters,
    q: useDebounced(typed.trim()),
    near: place && `${place.lat.toFixed(4)},${place.lng.toFixed(4)}`,
    radiusMiles: place && miles,
  }).flatMap(([name, value]) => (value === null || value === '' ? [] : [[name, value] as const]));
  const found = usePages({
    key: LISTINGS,
    path: '/listings',
    query: { ...Object.fromEntries(wanted), limit: 20 },
    reply: listingsReply,
  });

  const nothing =
    wanted.length > 0 ? (
      <EmptyState
        icon="search-outline"
        title="No horses match"
        message="Try fewer keywords or wider filters."
      />
    ) : (
      <EmptyState
        icon="storefront-outline"
        title="No horses for sale yet"
        message="Check back soon, or list one of your own."
        action={{ label: 'List a horse', onPress: () => nav.navigate('ListingForm') }}
      />
    );
  return (
    <ListPage
      header={<BackHeader title="Marketplace" />}
      footer={
        <Button
          variant="tinted"
          icon="pricetags-outline"
          label="My listings"
          onPress={() => nav.navigate('MyListings')}
        />
      }
      top={
        <>
          <SearchField label="Search horses" value={typed} onChange={setTyped} />
          <FilterChips filters={filters} onFilters={setFilters} area={area} onArea={setArea} />
          {Boolean(found.items?.length) && <StaleBanner {...found} />}
        </>
      }
      twoColumnsWhenWide
      items={found.items ?? []}
      keyOf={(listing) => listing.id}
      renderItem={(listing) => <ListingCard listing={listing} />}
      onRefresh={found.refresh}
      onEndReached={found.loadMore}
      empty={found.items && !found.error ? nothing : <NotLoaded {...found} />}
    />
  );
}
