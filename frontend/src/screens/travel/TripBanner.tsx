import { formatMiles } from '@barrel/domain/values/miles';
import { dotted } from '@barrel/domain/values/words';
import type { ReactElement } from 'react';
import { Banner } from '@/components';
import { useRecord } from '@/hooks/useRecords';
import { useNav } from '@/navigation';
import { useCountedMiles, useRunningTrip } from './useRunningTrip';

export function TripBanner(): ReactElement | null {
  const nav = useNav();
  const trip = useRunningTrip();
  const arena = useRecord('arena', trip?.arenaId);
  const miles = useCountedMiles(trip?.id);
  if (!trip) return null;
  return (
    <Banner
      tone="blue"
      icon="navigate"
      title="Trip under way"
      message={dotted(
        arena && `To ${arena.name}`,
        miles !== undefined && `${formatMiles(miles)} miles`,
      )}
      action={{ label: 'Open trip', onPress: () => nav.navigate('Travel') }}
    />
  );
}
