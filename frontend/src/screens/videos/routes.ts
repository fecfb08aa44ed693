import type { Routes } from '@/navigation';
import { PlayerScreen } from './player/PlayerScreen';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
import { StorageScreen } from './StorageScreen';
import { VideoScreen } from './VideoScreen';
import { VideosScreen } from './VideosScreen';

export type VideosParams = {
  Videos: undefined;
  Video: { videoId: string };
  /** One of the rider's videos, or a `url` on our server with a `title`. */
  Player: { videoId?: string; url?: string; title?: string };
  RecentlyDeleted: undefined;
  Storage: undefined;
};

export const videosRoutes: Routes<VideosParams> = {
  Videos: { component: VideosScreen, title: 'Videos', path: 'videos', kind: 'tab' },
  Video: { component: VideoScreen, title: 'Video', path: 'videos/:videoId', kind: 'push' },
  Player: { component: PlayerScreen, title: 'Player', path: 'player', kind: 'fullScreen' },
  RecentlyDeleted: {
    component: RecentlyDeletedScreen,
    title: 'Recently deleted',
    path: 'recently-deleted',
    kind: 'push',
  },
  Storage: { component: StorageScreen, title: 'On this phone', path: 'storage', kind: 'push' },
};
