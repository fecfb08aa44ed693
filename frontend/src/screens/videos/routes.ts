import type { Routes } from '@/navigation';

export type VideosParams = Record<never, never>;

export const videosRoutes: Routes<VideosParams> = {};
