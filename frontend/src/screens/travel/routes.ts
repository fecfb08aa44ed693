import type { Routes } from '@/navigation';
import { TravelReportScreen } from './TravelReportScreen';
import { TravelScreen } from './TravelScreen';

export type TravelParams = {
  Travel: undefined;
  TravelReport: undefined;
};

export const travelRoutes: Routes<TravelParams> = {
  Travel: {
    component: TravelScreen,
    title: 'Travel',
    path: 'travel',
    kind: 'push',
    link: { label: 'Travel', icon: 'navigate-outline', order: 3 },
  },
  TravelReport: {
    component: TravelReportScreen,
    title: 'Fuel and travel',
    path: 'travel/report',
    kind: 'push',
  },
};
