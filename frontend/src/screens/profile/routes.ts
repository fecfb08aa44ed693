import type { Routes } from '@/navigation';
import { ProfileScreen } from './ProfileScreen';

export type ProfileParams = {
  Profile: undefined;
};

export const profileRoutes: Routes<ProfileParams> = {
  Profile: { component: ProfileScreen, title: 'Profile', path: 'profile', kind: 'push' },
};
