import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SelectBox } from '@/components';
import { Field, type Bound } from '@/forms';
import { PlaceSheet, type Place, type PlaceChoices } from './PlaceSheet';

/** Holds a `Place` or null. */
export function PlaceField<Typed extends FieldValues, Saved>({
  control,
  name,
  label,
  hint,
  ...choices
}: Bound<Typed, Saved> & PlaceChoices): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SelectBox
        label={label}
        icon="location-outline"
        text={(field.value as Place | null)?.name}
        placeholder={choices.noneLabel ?? 'Choose a town'}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PlaceSheet
          {...choices}
          title={label}
          onChange={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
