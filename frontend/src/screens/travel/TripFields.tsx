import { KINDS } from '@barrel/domain/records/registry';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { PickerField, TextField } from '@/forms';
import { useRecords } from '@/hooks/useRecords';
import { byName } from '../horses/horse-options';

const { arenaId, rigId, purpose } = KINDS.trip.fields.shape;

/** Spread into the schema of a form that has `TripFields`. */
export const tripSchema = { arenaId, rigId, purpose };

export function TripFields<Typed extends FieldValues, Saved>({
  control,
}: {
  control: Control<Typed, unknown, Saved>;
}): ReactElement {
  const arenas = byName(useRecords('arena')).map(({ id, name, city }) => {
    return { value: id, label: name, detail: city };
  });
  const rigs = byName(useRecords('rig')).map(({ id, name }) => ({ value: id, label: name }));
  const field = (
    name: keyof typeof tripSchema,
  ): { control: typeof control; name: FieldPath<Typed> } => {
    return { control, name: name as FieldPath<Typed> };
  };
  return (
    <>
      {arenas.length > 0 && (
        <PickerField {...field('arenaId')} label="Arena" noneLabel="No arena" options={arenas} />
      )}
      {rigs.length > 0 && (
        <PickerField {...field('rigId')} label="Rig" noneLabel="No rig" options={rigs} />
      )}
      <TextField {...field('purpose')} label="Purpose" hint="A tax mileage log needs one." />
    </>
  );
}
