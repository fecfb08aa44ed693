import type { Fix } from '@barrel/domain/rules/odometer';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import type { Gps } from '@/core/trips/gps';
import { fixOf } from './gps-fix';

const TASK = 'count-trip-miles';
const WATCH = { accuracy: Location.Accuracy.High, timeInterval: 2000, distanceInterval: 20 };

/** Started by the rider and shown to her, so both systems need only the "while using" permission. */
const IN_BACKGROUND: Location.LocationTaskOptions = {
  ...WATCH,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // By default iOS pauses at a fuel stop, and does not start again.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Trip under way',
    notificationBody: 'Counting your miles.',
  },
};

/** Call it at module scope: the system may start the app for this alone, with no screen. */
export function defineGpsTask(take: (fixes: Fix[]) => Promise<void>): void {
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
    take((data?.locations ?? []).map(fixOf)),
  );
}

export function deviceGps(): Gps {
  let subscription: { remove: () => void } | undefined;
  const isRunning = (): Promise<boolean> =>
    Location.hasStartedLocationUpdatesAsync(TASK).catch(() => false);
  const startTask = (): Promise<boolean> =>
    Location.startLocationUpdatesAsync(TASK, IN_BACKGROUND).then(() => true, isRunning);
  return {
    async isDenied() {
      const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
      return !granted && !canAskAgain;
    },
    askPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
    async start(onFixes) {
      subscription?.remove();
      const inBackground = await startTask();
      subscription = inBackground
        ? // Android starts the service only while the app is in front, so a restart needs this.
          AppState.addEventListener('change', (state) => state === 'active' && void startTask())
        : // Expo Go has no background location.
          await Location.watchPositionAsync(WATCH, (location) => onFixes([fixOf(location)]));
      return inBackground;
    },
    async stop() {
      subscription?.remove();
      subscription = undefined;
      if (await isRunning()) await Location.stopLocationUpdatesAsync(TASK);
    },
  };
}
