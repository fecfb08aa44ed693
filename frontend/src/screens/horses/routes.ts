import type { Routes } from '@/navigation';

export type HorsesParams = Record<never, never>;

export const horsesRoutes: Routes<HorsesParams> = {};
