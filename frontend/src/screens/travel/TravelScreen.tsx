import type { RecordOf } from '@barrel/domain/records/registry';
import { useMemo, useState, type ReactElement } from 'react';
import { BackHeader, Button, EmptyState, ListPage, SectionLabel } from '@/components';
import { useRider } from '@/context/SessionContext';
import { useRecords } from '@/hooks/useRecords';
import { useNav } from '@/navigation';
import { LiveTripCard } from './LiveTripCard';
import { StartTripSheet } from './StartTripSheet';
import { TripRow } from './TripRow';
import { TripSheet } from './TripSheet';
import { useRunningTrip } from './useRunningTrip';

export function TravelScreen(): ReactElement {
  const nav = useNav();
  const { sync } = useRider();
  const trips = useRecords('trip');
  const running = useRunningTrip();
  const log = useMemo(() => trips.filter((trip) => trip !== running), [trips, running]);
  const [starting, setStarting] = useState(false);
  const [editing, setEditing] = useState<RecordOf<'trip'>>();

  return (
    <>
      <ListPage
        width="form"
        header={<BackHeader title="Travel" />}
        top={
          <>
            {running ? (
              <LiveTripCard trip={running} />
            ) : (
              <Button icon="navigate" label="Start a trip" onPress={() => setStarting(true)} />
            )}
            <Button
              variant="tinted"
              icon="document-text-outline"
              label="Fuel and travel report"
              onPress={() => nav.navigate('TravelReport')}
            />
            <SectionLabel title="Trip log" />
          </>
        }
        items={log}
        keyOf={(trip) => trip.id}
        renderItem={(trip) => <TripRow trip={trip} onPress={() => setEditing(trip)} />}
        onRefresh={() => sync.now()}
        empty={
          <EmptyState
            icon="map-outline"
            title="No finished trips"
            message="Start one here, or from an arena’s Navigate, to count its miles."
          />
        }
      />
      {starting && <StartTripSheet onClose={() => setStarting(false)} />}
      {editing && <TripSheet trip={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
