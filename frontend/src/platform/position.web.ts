import type * as phone from './position';
import { POSITION_TIMEOUT_MS, PositionFailure } from './position-failure';

export const currentPosition: typeof phone.currentPosition = () =>
  new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code, PERMISSION_DENIED }) =>
        reject(new PositionFailure(code === PERMISSION_DENIED ? 'denied' : 'unavailable')),
      { timeout: POSITION_TIMEOUT_MS },
    );
  });
