import type { Routes } from '@/navigation';

export type ArenasParams = Record<never, never>;

export const arenasRoutes: Routes<ArenasParams> = {};
