import type { Routes } from '@/navigation';

export type EventsParams = Record<never, never>;

export const eventsRoutes: Routes<EventsParams> = {};
