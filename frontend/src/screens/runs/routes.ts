import type { Routes } from '@/navigation';

export type RunsParams = Record<never, never>;

export const runsRoutes: Routes<RunsParams> = {};
