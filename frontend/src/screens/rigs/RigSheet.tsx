import { KINDS, type RecordOf } from '@barrel/domain/records/registry';
import { odometer, year } from '@barrel/domain/values/fields';
import { asTyped, typedCount, typedMoney } from '@barrel/domain/values/typed';
import { useState, type ReactElement } from 'react';
import { Columns } from '@/components';
import { useRider } from '@/context/SessionContext';
import { DayField, FormSheet, SegmentedField, TextField, useAppForm } from '@/forms';
import { useNewId } from '@/hooks/useRecords';
import { z } from 'zod';

const schema = z.object({
  ...KINDS.rig.fields.shape,
  year: typedCount(year),
  purchasePrice: typedMoney,
  odometer: typedCount(odometer),
});

const KIND_OPTIONS = [
  { value: 'truck', label: 'Truck' },
  { value: 'trailer', label: 'Trailer' },
] as const;

interface RigSheetProps {
  /** Absent for a new one. */
  rig?: RecordOf<'rig'>;
  onClose: () => void;
  onDeleted?: () => void;
}

export function RigSheet({ rig, onClose, onDeleted }: RigSheetProps): ReactElement {
  const { records } = useRider();
  const newId = useNewId();
  const [opened] = useState(rig);
  const form = useAppForm(schema, {
    kind: rig?.kind ?? 'truck',
    name: rig?.name ?? '',
    make: rig?.make ?? '',
    year: asTyped(rig?.year),
    purchasePrice: asTyped(rig?.purchasePrice, 2),
    purchaseDate: rig?.purchaseDate ?? null,
    odometer: asTyped(rig?.odometer),
  });
  const { control } = form;
  return (
    <FormSheet
      title={rig ? 'Edit rig' : 'Add rig'}
      form={form}
      onClose={onClose}
      onSave={(values) => records.saveForm('rig', rig?.id ?? newId, opened, values)}
      remove={
        rig && {
          label: 'Delete rig',
          question: `Delete ${rig.name}?`,
          message:
            'Its maintenance log goes too, with those costs in Money. Trips and other expenses stay.',
          onConfirm: () => records.remove('rig', rig.id).then(onDeleted),
        }
      }
    >
      <SegmentedField control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
      <TextField control={control} name="name" label="Name" kind="name" />
      <Columns shares={[2, 1]}>
        <TextField control={control} name="make" label="Make" kind="name" />
        <TextField control={control} name="year" label="Year" kind="whole" />
      </Columns>
      <TextField control={control} name="odometer" label="Odometer" kind="whole" />
      <TextField
        control={control}
        name="purchasePrice"
        label="Purchase price"
        kind="money"
        hint="It is not counted as an expense."
      />
      <DayField control={control} name="purchaseDate" label="Bought" optional />
    </FormSheet>
  );
}
