import { arenasRoutes, type ArenasParams } from '@/screens/arenas/routes';
import { calendarRoutes, type CalendarParams } from '@/screens/calendar/routes';
import { eventsRoutes, type EventsParams } from '@/screens/events/routes';
import { homeRoutes, type HomeParams } from '@/screens/home/routes';
import { horsesRoutes, type HorsesParams } from '@/screens/horses/routes';
import { marketRoutes, type MarketParams } from '@/screens/market/routes';
import { messagesRoutes, type MessagesParams } from '@/screens/messages/routes';
import { moneyRoutes, type MoneyParams } from '@/screens/money/routes';
import { profileRoutes, type ProfileParams } from '@/screens/profile/routes';
import { rigsRoutes, type RigsParams } from '@/screens/rigs/routes';
import { runsRoutes, type RunsParams } from '@/screens/runs/routes';
import { settingsRoutes, type SettingsParams } from '@/screens/settings/routes';
import { signInRoutes, type SignInParams } from '@/screens/sign-in/routes';
import { syncRoutes, type SyncParams } from '@/screens/sync/routes';
import { travelRoutes, type TravelParams } from '@/screens/travel/routes';
import { uploadsRoutes, type UploadsParams } from '@/screens/uploads/routes';
import { videosRoutes, type VideosParams } from '@/screens/videos/routes';
import type { Route } from './route-types';

export type ScreenParams = ArenasParams &
  CalendarParams &
  EventsParams &
  HomeParams &
  HorsesParams &
  MarketParams &
  MessagesParams &
  MoneyParams &
  ProfileParams &
  RigsParams &
  RunsParams &
  SettingsParams &
  SignInParams &
  SyncParams &
  TravelParams &
  UploadsParams &
  VideosParams;

export const routes: Record<string, Route> = {
  ...arenasRoutes,
  ...calendarRoutes,
  ...eventsRoutes,
  ...homeRoutes,
  ...horsesRoutes,
  ...marketRoutes,
  ...messagesRoutes,
  ...moneyRoutes,
  ...profileRoutes,
  ...rigsRoutes,
  ...runsRoutes,
  ...settingsRoutes,
  ...signInRoutes,
  ...syncRoutes,
  ...travelRoutes,
  ...uploadsRoutes,
  ...videosRoutes,
};
