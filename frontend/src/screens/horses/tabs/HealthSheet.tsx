import { HEALTH_TYPES, healthRecord } from '@barrel/domain/records/kinds/horses';
import type { RecordOf } from '@barrel/domain/records/registry';
import { capitalised } from '@barrel/domain/values/words';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { ChipsField, DayField, FormSheet, TextField, useAppForm } from '@/forms';
import { filled } from '@/forms/filled';
import { useToday } from '@/hooks/useToday';
import { costAsTyped, CostFields, costSchema } from '../../money/CostFields';
import { useCareEditor, type CareSheetProps } from './useCareEditor';

const { type, date, product, notes } = healthRecord.fields.shape;
const schema = z.object({ type, date: filled(date), product, notes, ...costSchema });
const TYPE_OPTIONS = HEALTH_TYPES.map((value) => ({ value, label: capitalised(value) }));

export function HealthSheet(props: CareSheetProps<RecordOf<'healthRecord'>>): ReactElement {
  const { record } = props;
  const today = useToday();
  const form = useAppForm(schema, {
    type: record?.type ?? 'vet',
    date: record?.date ?? today,
    product: record?.product ?? '',
    notes: record?.notes ?? '',
    ...costAsTyped(record),
  });
  const { control } = form;
  return (
    <FormSheet form={form} {...useCareEditor('healthRecord', props)}>
      <ChipsField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <DayField control={control} name="date" label="Date" />
      <TextField control={control} name="product" label="Product or treatment" />
      <CostFields control={control} />
      <TextField control={control} name="notes" label="Notes" kind="multiline" />
    </FormSheet>
  );
}
