import type { Routes } from '@/navigation';
import { UploadsScreen } from './UploadsScreen';

export type UploadsParams = {
  Uploads: undefined;
};

export const uploadsRoutes: Routes<UploadsParams> = {
  Uploads: { component: UploadsScreen, title: 'Uploads', path: 'uploads', kind: 'push' },
};
