import type { Point } from '@barrel/domain/values/geo';
import * as Location from 'expo-location';
import { POSITION_TIMEOUT_MS, PositionFailure } from './position-failure';

/** Asks for permission if it has to. Rejects with a `PositionFailure`. */
export async function currentPosition(): Promise<Point> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new PositionFailure('denied');
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new PositionFailure('unavailable'));
    // Under a steel roof the system can wait for a fix without end.
    const timer = setTimeout(fail, POSITION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), fail)
      .finally(() => clearTimeout(timer));
  });
}
