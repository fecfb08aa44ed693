import type { Routes } from '@/navigation';

export type MarketParams = Record<never, never>;

export const marketRoutes: Routes<MarketParams> = {};
