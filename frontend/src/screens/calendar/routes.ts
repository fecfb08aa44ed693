import type { Routes } from '@/navigation';
import { CalendarScreen } from './CalendarScreen';
import { ItemFormScreen } from './ItemFormScreen';
import { PreferencesScreen } from './PreferencesScreen';

export type CalendarParams = {
  Calendar: { day?: string } | undefined;
  CalendarItem: { itemId?: string; day?: string } | undefined;
  CalendarPreferences: undefined;
};

export const calendarRoutes: Routes<CalendarParams> = {
  Calendar: { component: CalendarScreen, title: 'Calendar', path: 'calendar', kind: 'tab' },
  CalendarItem: {
    component: ItemFormScreen,
    title: 'Calendar item',
    path: 'calendar-item',
    kind: 'form',
  },
  CalendarPreferences: {
    component: PreferencesScreen,
    title: 'Calendar preferences',
    path: 'calendar-preferences',
    kind: 'push',
  },
};
