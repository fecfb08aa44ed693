import type { Routes } from '@/navigation';
import { ArenaScreen } from './ArenaScreen';
import { ArenasScreen } from './ArenasScreen';

export type ArenasParams = {
  Arenas: undefined;
  Arena: { arenaId: string };
};

export const arenasRoutes: Routes<ArenasParams> = {
  Arenas: {
    component: ArenasScreen,
    title: 'Arenas',
    path: 'arenas',
    kind: 'push',
    link: { label: 'Arenas', icon: 'location-outline', order: 2 },
  },
  Arena: { component: ArenaScreen, title: 'Arena', path: 'arenas/:arenaId', kind: 'push' },
};
