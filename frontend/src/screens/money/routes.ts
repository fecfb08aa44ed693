import type { Routes } from '@/navigation';

export type MoneyParams = Record<never, never>;

export const moneyRoutes: Routes<MoneyParams> = {};
