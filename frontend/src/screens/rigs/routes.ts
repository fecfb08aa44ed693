import type { Routes } from '@/navigation';
import { RigScreen } from './RigScreen';
import { RigsScreen } from './RigsScreen';

export type RigsParams = {
  Rigs: undefined;
  Rig: { rigId: string };
};

export const rigsRoutes: Routes<RigsParams> = {
  Rigs: {
    component: RigsScreen,
    title: 'Rigs',
    path: 'rigs',
    kind: 'push',
    link: { label: 'Rigs', icon: 'bus-outline', order: 4 },
  },
  Rig: { component: RigScreen, title: 'Rig', path: 'rigs/:rigId', kind: 'push' },
};
