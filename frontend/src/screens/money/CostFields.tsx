import { formatCents, toCents } from '@barrel/domain/values/money';
import { asTyped, typedMoney } from '@barrel/domain/values/typed';
import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { z } from 'zod';
import { SwitchField, TextField } from '@/forms';

interface Costed {
  cost: number | null;
  addToMoney: boolean;
}

type TypedCost = { cost: string; addToMoney: boolean };

/** Spread into the schema of a form whose record has a cost. */
export const costSchema = { cost: typedMoney, addToMoney: z.boolean() };

export function costAsTyped(record: Costed | undefined): TypedCost {
  return { cost: asTyped(record?.cost, 2), addToMoney: record?.addToMoney ?? true };
}

export function formatCost({ cost }: Costed): string | undefined {
  return cost === null ? undefined : formatCents(toCents(cost));
}

export function CostFields<Typed extends TypedCost, Saved>({
  control,
}: {
  control: Control<Typed, unknown, Saved>;
}): ReactElement {
  return (
    <>
      <TextField control={control} name={'cost' as FieldPath<Typed>} label="Cost" kind="money" />
      <SwitchField
        control={control}
        name={'addToMoney' as FieldPath<Typed>}
        label="Add to Money"
        hint="Counts this cost as one expense."
      />
    </>
  );
}
