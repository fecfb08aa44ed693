import type { Routes } from '@/navigation';
import { HorseFormScreen } from './HorseFormScreen';
import { HorseScreen } from './HorseScreen';
import { HorsesScreen } from './HorsesScreen';

export type HorseTab = 'overview' | 'health' | 'nutrition' | 'runs' | 'videos' | 'divisions';

export type HorsesParams = {
  Horses: undefined;
  Horse: { horseId: string; tab?: HorseTab };
  HorseForm: { horseId?: string } | undefined;
};

export const horsesRoutes: Routes<HorsesParams> = {
  Horses: { component: HorsesScreen, title: 'Horses', path: 'horses', kind: 'tab' },
  Horse: { component: HorseScreen, title: 'Horse', path: 'horses/:horseId', kind: 'push' },
  HorseForm: {
    component: HorseFormScreen,
    title: 'Horse details',
    path: 'horse-form',
    kind: 'form',
  },
};
