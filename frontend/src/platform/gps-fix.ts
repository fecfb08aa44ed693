import type { Fix } from '@barrel/domain/rules/odometer';

/** The shape that expo-location and the browser share. */
interface Position {
  timestamp: number;
  coords: { latitude: number; longitude: number; accuracy: number | null; speed: number | null };
}

export function fixOf({
  timestamp,
  coords: { latitude, longitude, accuracy, speed },
}: Position): Fix {
  return { lat: latitude, lng: longitude, at: timestamp, accuracy, speed };
}
