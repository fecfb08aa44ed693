import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateTimeInput } from '@/platform/DateTimeInput';
import type { DateTimeInputProps } from '@/platform/date-time-input-props';
import { Field, type Bound } from './Field';

interface DateFieldProps<Typed extends FieldValues, Saved> extends Bound<Typed, Saved> {
  /** Offers to clear the value. An empty field holds null. */
  optional?: boolean;
}

function DateTimeField<Typed extends FieldValues, Saved>({
  control,
  name,
  hint,
  ...input
}: DateFieldProps<Typed, Saved> & Pick<DateTimeInputProps, 'mode'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={input.label} hint={hint} error={fieldState.error?.message}>
      <DateTimeInput
        {...input}
        value={field.value || null}
        onChange={field.onChange}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}

/** Holds 'YYYY-MM-DD' or null. */
export function DayField<Typed extends FieldValues, Saved>(
  props: DateFieldProps<Typed, Saved>,
): ReactElement {
  return <DateTimeField {...props} mode="date" />;
}

/** Holds 'HH:mm' or null. */
export function TimeOfDayField<Typed extends FieldValues, Saved>(
  props: DateFieldProps<Typed, Saved>,
): ReactElement {
  return <DateTimeField {...props} mode="time" />;
}
