import type { Routes } from '@/navigation';

export type SyncParams = Record<never, never>;

export const syncRoutes: Routes<SyncParams> = {};
