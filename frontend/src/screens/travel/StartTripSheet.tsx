import { KINDS, type RecordOf } from '@barrel/domain/records/registry';
import { odometer } from '@barrel/domain/values/fields';
import { typedCount } from '@barrel/domain/values/typed';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components';
import { useRider } from '@/context/SessionContext';
import { FormSheet, SegmentedField, TextField, useAppForm } from '@/forms';
import { useNewId } from '@/hooks/useRecords';
import { openDirections } from '@/platform/directions';
import { TripFields, tripSchema } from './TripFields';

const schema = z
  .object({ ...tripSchema, mode: KINDS.trip.fields.shape.mode, startOdo: typedCount(odometer) })
  .refine(({ mode, startOdo }) => mode === 'gps' || startOdo !== null, {
    path: ['startOdo'],
    error: 'This is required',
  });

interface StartTripSheetProps {
  /** The arena whose Navigate opened the sheet. */
  arena?: RecordOf<'arena'>;
  onClose: () => void;
}

export function StartTripSheet({ arena, onClose }: StartTripSheetProps): ReactElement {
  const { records, trips } = useRider();
  const id = useNewId();
  const [last] = records.all('trip');
  const form = useAppForm(schema, {
    arenaId: arena?.id ?? null,
    rigId: last?.rigId ?? null,
    purpose: '',
    mode: last?.mode ?? 'gps',
    startOdo: '',
  });
  const { control, setValue } = form;
  const mode = useWatch({ control, name: 'mode' });
  const denied = useQuery({
    queryKey: ['location denied'],
    queryFn: trips.gps.isDenied,
    gcTime: 0,
  });
  useEffect(() => {
    if (denied.data) setValue('mode', 'manual');
  }, [denied.data, setValue]);

  async function start(values: z.output<typeof schema>): Promise<void> {
    const startOdo = values.mode === 'manual' ? values.startOdo : null;
    await trips.start(id, { ...values, startOdo }).finally(denied.refetch);
    const destination = records.get('arena', values.arenaId);
    if (destination) await openDirections(destination);
  }

  return (
    <FormSheet
      title="Start a trip"
      saveLabel="Start trip"
      form={form}
      onClose={onClose}
      onSave={start}
    >
      {arena && (
        <Button
          variant="tinted"
          icon="navigate"
          label="Navigate without a trip"
          onPress={() => openDirections(arena).then(onClose)}
        />
      )}
      <SegmentedField
        control={control}
        name="mode"
        label="Count miles by"
        options={[
          { value: 'gps', label: 'GPS', disabled: denied.data },
          { value: 'manual', label: 'Odometer' },
        ]}
        hint={
          denied.data
            ? 'GPS is off because location is denied. Allow it in your device’s settings.'
            : undefined
        }
      />
      {mode === 'manual' && (
        <TextField control={control} name="startOdo" label="Odometer now" kind="whole" />
      )}
      <TripFields control={control} />
    </FormSheet>
  );
}
