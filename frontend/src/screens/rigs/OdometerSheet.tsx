import { odometer } from '@barrel/domain/values/fields';
import { asTyped, required, typedCount } from '@barrel/domain/values/typed';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useRider } from '@/context/SessionContext';
import { FormSheet, TextField, useAppForm } from '@/forms';

const schema = z.object({ odometer: required(typedCount(odometer)) });

interface OdometerSheetProps {
  rigId: string;
  reading: number | null;
  onClose: () => void;
}

export function OdometerSheet({ rigId, reading, onClose }: OdometerSheetProps): ReactElement {
  const { records } = useRider();
  const form = useAppForm(schema, { odometer: asTyped(reading) });
  return (
    <FormSheet
      title="Update odometer"
      form={form}
      onClose={onClose}
      onSave={(values) => records.update('rig', rigId, values)}
    >
      <TextField
        control={form.control}
        name="odometer"
        label="Odometer"
        kind="whole"
        big
        autoFocus
      />
    </FormSheet>
  );
}
