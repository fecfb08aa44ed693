import type { Routes } from '@/navigation';

export type RigsParams = Record<never, never>;

export const rigsRoutes: Routes<RigsParams> = {};
