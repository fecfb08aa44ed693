import type { Routes } from '@/navigation';

export type TravelParams = Record<never, never>;

export const travelRoutes: Routes<TravelParams> = {};
