import {
  CATEGORIES_BY_KIND,
  transaction as kindOfRecord,
} from '@barrel/domain/records/kinds/money';
import type { RecordOf } from '@barrel/domain/records/registry';
import { asTyped, required, typedMoney } from '@barrel/domain/values/typed';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Segmented } from '@/components';
import { useRider } from '@/context/SessionContext';
import { ChipsField, DayField, FormSheet, PickerField, TextField, useAppForm } from '@/forms';
import { filled } from '@/forms/filled';
import { useNewId, useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { byName, horseOptions } from '../horses/horse-options';
import { categoryOptions } from './categories';

type Transaction = RecordOf<'transaction'>;

const { shape } = kindOfRecord.fields;
const schema = z.object({
  kind: shape.kind,
  amount: required(typedMoney),
  category: filled(shape.category),
  date: filled(shape.date),
  horseId: shape.horseId,
  rigId: shape.rigId,
  note: shape.note,
});

const KIND_OPTIONS = [
  { value: 'expense', label: 'Expense' },
  { value: 'income', label: 'Income' },
] as const;

interface TransactionSheetProps {
  /** Absent for a new one. */
  record?: Transaction;
  onSaved: (saved: Transaction) => void;
  onClose: () => void;
}

export function TransactionSheet({
  record,
  onSaved,
  onClose,
}: TransactionSheetProps): ReactElement {
  const { records } = useRider();
  const newId = useNewId();
  const today = useToday();
  const horses = horseOptions(useRecords('horse'), record?.horseId);
  const rigs = byName(useRecords('rig')).map(({ id, name }) => ({ value: id, label: name }));
  const form = useAppForm(schema, {
    kind: record?.kind ?? 'expense',
    amount: asTyped(record?.amount, 2),
    category: record?.category ?? null,
    date: record?.date ?? today,
    horseId: record?.horseId ?? null,
    rigId: record?.rigId ?? null,
    note: record?.note ?? '',
  });
  const { control } = form;
  const [kind, category] = useWatch({ control, name: ['kind', 'category'] });
  const categories = new Set([...CATEGORIES_BY_KIND[kind], ...(category ? [category] : [])]);

  function switchKind(next: Transaction['kind']): void {
    form.setValue('kind', next, { shouldDirty: true });
    if (category && !CATEGORIES_BY_KIND[next].includes(category)) form.setValue('category', null);
  }

  return (
    <FormSheet
      title={`${record ? 'Edit' : 'Add'} ${kind}`}
      form={form}
      onClose={onClose}
      onSave={async (values) =>
        onSaved(await records.saveForm('transaction', record?.id ?? newId, record, values))
      }
      remove={
        record && {
          label: 'Delete transaction',
          question: 'Delete this transaction?',
          onConfirm: () => records.remove('transaction', record.id),
        }
      }
    >
      <Segmented label="Kind" options={KIND_OPTIONS} value={kind} onChange={switchKind} />
      <TextField control={control} name="amount" label="Amount" kind="money" big />
      <ChipsField
        control={control}
        name="category"
        label="Category"
        options={categoryOptions([...categories])}
        hint={
          category === 'winnings'
            ? 'Only winnings entered on a run count as earnings. They appear here by themselves.'
            : undefined
        }
      />
      <DayField control={control} name="date" label="Date" />
      {horses.length > 0 && (
        <PickerField
          control={control}
          name="horseId"
          label="Horse"
          noneLabel="No horse"
          options={horses}
        />
      )}
      {rigs.length > 0 && (
        <PickerField control={control} name="rigId" label="Rig" noneLabel="No rig" options={rigs} />
      )}
      <TextField control={control} name="note" label="Note" kind="multiline" />
    </FormSheet>
  );
}
