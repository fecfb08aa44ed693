import type { Routes } from '@/navigation';
import { MoneyScreen } from './MoneyScreen';

export type MoneyParams = {
  Money: undefined;
};

export const moneyRoutes: Routes<MoneyParams> = {
  Money: { component: MoneyScreen, title: 'Money', path: 'money', kind: 'tab' },
};
