import type { RecordOf } from '@barrel/domain/records/registry';
import { tripMiles } from '@barrel/domain/rules/odometer';
import { odometer } from '@barrel/domain/values/fields';
import { asTyped, required, typedCount, typedMiles } from '@barrel/domain/values/typed';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Columns } from '@/components';
import { useRider } from '@/context/SessionContext';
import { FormSheet, TextField, useAppForm } from '@/forms';
import { TripFields, tripSchema } from './TripFields';

const schema = z.object({
  ...tripSchema,
  miles: required(typedMiles),
  startOdo: typedCount(odometer),
  endOdo: typedCount(odometer),
});

/** Corrects a trip. The miles of one with both readings follow from those. */
export function TripSheet({
  trip,
  onClose,
}: {
  trip: RecordOf<'trip'>;
  onClose: () => void;
}): ReactElement {
  const { records } = useRider();
  const { arenaId, rigId, purpose } = trip;
  const form = useAppForm(schema, {
    arenaId,
    rigId,
    purpose,
    miles: asTyped(trip.miles),
    startOdo: asTyped(trip.startOdo),
    endOdo: asTyped(trip.endOdo),
  });
  const { control } = form;
  return (
    <FormSheet
      title="Edit trip"
      form={form}
      onClose={onClose}
      onSave={(values) =>
        records.saveForm('trip', trip.id, trip, { ...values, miles: tripMiles(values) })
      }
      remove={{
        label: 'Delete trip',
        question: 'Delete this trip?',
        onConfirm: () => records.remove('trip', trip.id),
      }}
    >
      {trip.startOdo === null || trip.endOdo === null ? (
        <TextField control={control} name="miles" label="Miles" kind="decimal" big />
      ) : (
        <Columns>
          <TextField control={control} name="startOdo" label="Odometer at start" kind="whole" />
          <TextField control={control} name="endOdo" label="Odometer at end" kind="whole" />
        </Columns>
      )}
      <TripFields control={control} />
    </FormSheet>
  );
}
