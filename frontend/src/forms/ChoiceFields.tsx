import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import {
  Chips,
  MultiChips,
  PickerSheet,
  Segmented,
  SelectBox,
  Toggle,
  type Option,
  type PickerProps,
} from '@/components';
import { Field, type Bound } from './Field';

interface ChoiceFieldProps<Typed extends FieldValues, Saved, T> extends Bound<Typed, Saved> {
  options: readonly Option<T>[];
}

export function SwitchField<Typed extends FieldValues, Saved>({
  control,
  name,
  label,
  hint,
}: Bound<Typed, Saved>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message}>
      <Toggle label={label} help={hint} value={field.value === true} onChange={field.onChange} />
    </Field>
  );
}

/** Holds one value, or with `multiple` an array. With `optional`, a second tap clears it to null. */
export function ChipsField<Typed extends FieldValues, Saved, T>({
  control,
  name,
  hint,
  multiple,
  optional,
  ...choice
}: ChoiceFieldProps<Typed, Saved, T> & { multiple?: boolean; optional?: boolean }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={choice.label} hint={hint} error={fieldState.error?.message}>
      {multiple ? (
        <MultiChips {...choice} values={field.value} onChange={field.onChange} />
      ) : (
        <Chips<T>
          {...choice}
          wrap
          value={field.value}
          onChange={(value) => field.onChange(optional && value === field.value ? null : value)}
        />
      )}
    </Field>
  );
}

export function SegmentedField<Typed extends FieldValues, Saved, T>({
  control,
  name,
  hint,
  ...choice
}: ChoiceFieldProps<Typed, Saved, T>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={choice.label} hint={hint} error={fieldState.error?.message}>
      <Segmented<T> {...choice} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

interface PickerFieldProps<Typed extends FieldValues, Saved, T>
  extends ChoiceFieldProps<Typed, Saved, T>, Pick<PickerProps<T>, 'noneLabel' | 'add'> {
  placeholder?: string;
  /** Called after a pick, to fill other fields from it. */
  onPicked?: (value: T | null) => void;
}

export function PickerField<Typed extends FieldValues, Saved, T>({
  control,
  name,
  label,
  hint,
  placeholder,
  onPicked,
  ...picker
}: PickerFieldProps<Typed, Saved, T>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SelectBox
        label={label}
        text={picker.options.find((option) => option.value === field.value)?.label}
        placeholder={placeholder ?? picker.noneLabel}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet<T>
          {...picker}
          title={label}
          value={field.value}
          onChange={(value) => {
            field.onChange(value);
            onPicked?.(value);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
