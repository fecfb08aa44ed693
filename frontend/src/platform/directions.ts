import type { RecordOf } from '@barrel/domain/records/registry';
import { Linking, Platform } from 'react-native';

const LINK = Platform.select({
  ios: 'maps://?dirflg=d&daddr=',
  android: 'geo:0,0?q=',
  default: 'https://www.google.com/maps/dir/?api=1&destination=',
});

/** Opens the device's maps app. A town's centre is not the arena, so there the name is searched for. */
export function openDirections({
  name,
  city,
  lat,
  lng,
  isApproximate,
}: RecordOf<'arena'>): Promise<void> {
  const byName = lat === null || isApproximate;
  const destination = byName ? [name, city].filter(Boolean).join(', ') : `${lat},${lng}`;
  return Linking.openURL(LINK + encodeURIComponent(destination));
}
