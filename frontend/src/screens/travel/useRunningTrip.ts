import type { RecordOf } from '@barrel/domain/records/registry';
import { milesOn } from '@barrel/domain/rules/odometer';
import { useStore } from 'zustand';
import { useRider } from '@/context/SessionContext';
import { useRecords } from '@/hooks/useRecords';

/** The newest trip that has not ended, on whichever device it began. */
export function useRunningTrip(): RecordOf<'trip'> | undefined {
  return useRecords('trip').find((trip) => trip.endedAt === null);
}

/** Undefined unless this device is counting that trip. */
export function useCountedMiles(tripId: string | undefined): number | undefined {
  return useStore(useRider().trips.state, ({ tracking }) =>
    tracking && tracking.tripId === tripId ? milesOn(tracking.odometer) : undefined,
  );
}
