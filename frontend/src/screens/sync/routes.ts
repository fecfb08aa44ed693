import type { Routes } from '@/navigation';
import { SyncScreen } from './SyncScreen';

export type SyncParams = {
  Sync: undefined;
};

export const syncRoutes: Routes<SyncParams> = {
  Sync: { component: SyncScreen, title: 'Sync', path: 'sync', kind: 'push' },
};
