import type { Routes } from '@/navigation';

export type CalendarParams = Record<never, never>;

export const calendarRoutes: Routes<CalendarParams> = {};
