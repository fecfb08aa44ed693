import type { Routes } from '@/navigation';
import { HomeScreen } from './HomeScreen';

export type HomeParams = {
  Home: undefined;
};

export const homeRoutes: Routes<HomeParams> = {
  Home: { component: HomeScreen, title: 'Home', path: 'home', kind: 'tab' },
};
