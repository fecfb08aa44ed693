import type { Routes } from '@/navigation';
import { ListingFormScreen } from './ListingFormScreen';
import { ListingScreen } from './ListingScreen';
import { MarketScreen } from './MarketScreen';
import { MyListingsScreen } from './MyListingsScreen';

export type MarketParams = {
  Market: undefined;
  MyListings: undefined;
  Listing: { listingId: string };
  ListingForm: { listingId?: string } | undefined;
};

export const marketRoutes: Routes<MarketParams> = {
  Market: {
    component: MarketScreen,
    title: 'Marketplace',
    path: 'market',
    kind: 'push',
    link: { label: 'Marketplace', icon: 'storefront-outline', order: 5 },
  },
  MyListings: {
    component: MyListingsScreen,
    title: 'My listings',
    path: 'my-listings',
    kind: 'push',
  },
  Listing: { component: ListingScreen, title: 'Listing', path: 'market/:listingId', kind: 'push' },
  ListingForm: {
    component: ListingFormScreen,
    title: 'Listing details',
    path: 'listing-form',
    kind: 'form',
  },
};
