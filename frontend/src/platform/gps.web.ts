import type * as phone from './gps';
import { fixOf } from './gps-fix';
import { currentPosition } from './position';
import type { PositionFailure } from './position-failure';

/** A browser has no background location. */
export const defineGpsTask: typeof phone.defineGpsTask = () => {};

export const deviceGps: typeof phone.deviceGps = () => {
  let watch = 0;
  const permission = async (): Promise<PermissionState> =>
    (await navigator.permissions.query({ name: 'geolocation' })).state;
  return {
    isDenied: async () => (await permission()) === 'denied',
    askPermission: async () =>
      (await permission()) === 'granted' ||
      currentPosition().then(
        () => true,
        (failure: PositionFailure) => failure.kind !== 'denied',
      ),
    async start(onFixes) {
      navigator.geolocation.clearWatch(watch);
      watch = navigator.geolocation.watchPosition((position) => onFixes([fixOf(position)]), null, {
        enableHighAccuracy: true,
      });
      return false;
    },
    stop: async () => navigator.geolocation.clearWatch(watch),
  };
};
