import type { RecordOf } from '@barrel/domain/records/registry';
import { dayOfTrip } from '@barrel/domain/rules/travel-report';
import { formatDay } from '@barrel/domain/values/day';
import { formatMiles } from '@barrel/domain/values/miles';
import { dotted } from '@barrel/domain/values/words';
import type { ReactElement } from 'react';
import { RecordRow } from '@/components';
import { useRecord } from '@/hooks/useRecords';

export function TripRow({
  trip,
  onPress,
}: {
  trip: RecordOf<'trip'>;
  onPress?: () => void;
}): ReactElement {
  const arena = useRecord('arena', trip.arenaId);
  const rig = useRecord('rig', trip.rigId);
  return (
    <RecordRow
      icon={trip.mode === 'gps' ? 'navigate-outline' : 'speedometer-outline'}
      title={arena?.name ?? (trip.purpose || 'Trip')}
      subtitle={dotted(formatDay(dayOfTrip(trip)), rig?.name, arena && trip.purpose)}
      value={trip.endedAt ? `${formatMiles(trip.miles)} mi` : 'Not ended'}
      onPress={onPress}
    />
  );
}
