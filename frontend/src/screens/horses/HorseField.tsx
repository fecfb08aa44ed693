import { horse as horseKind } from '@barrel/domain/records/kinds/horses';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { Chip, ChipRow } from '@/components';
import { useRider } from '@/context/SessionContext';
import { Field, FormSheet, PickerField, TextField, useAppForm, type Bound } from '@/forms';
import { useNewId, useRecords } from '@/hooks/useRecords';
import { horseOptions } from './horse-options';

/** A bigger barn gets a picker with search. */
const MOST_CHIPS = 8;

const nameOnly = z.object({ name: horseKind.fields.shape.name });

interface NewHorseProps {
  name: string;
  onAdded: (horseId: string) => void;
  onClose: () => void;
}

function NewHorseSheet({ name, onAdded, onClose }: NewHorseProps): ReactElement {
  const { records } = useRider();
  const id = useNewId();
  const form = useAppForm(nameOnly, { name });
  return (
    <FormSheet
      title="Add horse"
      saveLabel="Save horse"
      form={form}
      onSave={async (values) => onAdded((await records.create('horse', values, id)).id)}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Name" kind="name" autoFocus />
    </FormSheet>
  );
}

interface HorseFieldProps<Typed extends FieldValues, Saved> extends Bound<Typed, Saved> {
  /** Lets the rider take her choice back, which leaves null. */
  optional?: boolean;
  onPicked?: (horseId: string | null) => void;
}

/** Holds a horse's id. A horse can be added without leaving the form. */
export function HorseField<Typed extends FieldValues, Saved>({
  optional,
  onPicked,
  ...bound
}: HorseFieldProps<Typed, Saved>): ReactElement {
  const { field, fieldState } = useController({ control: bound.control, name: bound.name });
  const [firstId] = useState<string | null>(field.value);
  const [newName, setNewName] = useState<string>();
  const options = horseOptions(useRecords('horse'), firstId);

  function pick(horseId: string | null): void {
    field.onChange(horseId);
    onPicked?.(horseId);
  }

  return (
    <>
      {options.length > MOST_CHIPS ? (
        <PickerField
          {...bound}
          options={options}
          noneLabel={optional ? 'No horse' : undefined}
          add={{ label: 'New horse', onPress: setNewName }}
          onPicked={onPicked}
        />
      ) : (
        <Field label={bound.label} hint={bound.hint} error={fieldState.error?.message}>
          <ChipRow wrap role="radiogroup" label={bound.label}>
            {options.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                selected={value === field.value}
                onPress={() => pick(optional && value === field.value ? null : value)}
              />
            ))}
            <Chip dashed icon="add" label="New horse" onPress={() => setNewName('')} />
          </ChipRow>
        </Field>
      )}
      {newName !== undefined && (
        <NewHorseSheet name={newName} onAdded={pick} onClose={() => setNewName(undefined)} />
      )}
    </>
  );
}
