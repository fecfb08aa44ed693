import { nutritionEntry } from '@barrel/domain/records/kinds/horses';
import type { RecordOf } from '@barrel/domain/records/registry';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { DayField, FormSheet, SwitchField, TextField, useAppForm } from '@/forms';
import { filled } from '@/forms/filled';
import { useToday } from '@/hooks/useToday';
import { costAsTyped, CostFields, costSchema } from '../../money/CostFields';
import { useCareEditor, type CareSheetProps } from './useCareEditor';

const { feed, amount, supplement, startDate, endDate } = nutritionEntry.fields.shape;
const schema = z.object({
  feed,
  amount,
  supplement,
  startDate: filled(startDate),
  endDate,
  ...costSchema,
});

export function FeedSheet(props: CareSheetProps<RecordOf<'nutritionEntry'>>): ReactElement {
  const { record } = props;
  const today = useToday();
  const form = useAppForm(schema, {
    feed: record?.feed ?? '',
    amount: record?.amount ?? '',
    supplement: record?.supplement ?? false,
    startDate: record?.startDate ?? today,
    endDate: record?.endDate ?? null,
    ...costAsTyped(record),
  });
  const { control } = form;
  return (
    <FormSheet form={form} {...useCareEditor('nutritionEntry', props)}>
      <TextField control={control} name="feed" label="Feed" />
      <TextField control={control} name="amount" label="Amount" placeholder="3 lb, twice a day" />
      <SwitchField control={control} name="supplement" label="Supplement" />
      <DayField control={control} name="startDate" label="Started" />
      <DayField
        control={control}
        name="endDate"
        label="Ended"
        hint="Leave empty while it is still fed."
        optional
      />
      <CostFields control={control} />
    </FormSheet>
  );
}
