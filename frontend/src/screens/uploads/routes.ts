import type { Routes } from '@/navigation';

export type UploadsParams = Record<never, never>;

export const uploadsRoutes: Routes<UploadsParams> = {};
