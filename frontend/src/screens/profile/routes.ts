import type { Routes } from '@/navigation';

export type ProfileParams = Record<never, never>;

export const profileRoutes: Routes<ProfileParams> = {};
