import type { Routes } from '@/navigation';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  Settings: undefined;
};

export const settingsRoutes: Routes<SettingsParams> = {
  Settings: { component: SettingsScreen, title: 'Settings', path: 'settings', kind: 'push' },
};
