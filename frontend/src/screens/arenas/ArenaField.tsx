import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { PickerField, type Bound } from '@/forms';
import { useRecords } from '@/hooks/useRecords';
import { ArenaSheet } from './ArenaSheet';
import { arenaOptions } from './arena-options';

interface ArenaFieldProps<Typed extends FieldValues, Saved> extends Bound<Typed, Saved> {
  /** Leaves out the "No arena" choice. */
  required?: boolean;
  onPicked?: (arenaId: string | null) => void;
}

/** Holds an arena's id, or null. An arena can be added without leaving the form. */
export function ArenaField<Typed extends FieldValues, Saved>({
  required,
  ...picker
}: ArenaFieldProps<Typed, Saved>): ReactElement {
  const { field } = useController({ control: picker.control, name: picker.name });
  const [searched, setSearched] = useState<string>();
  return (
    <>
      <PickerField<Typed, Saved, string>
        {...picker}
        options={arenaOptions(useRecords('arena'))}
        noneLabel={required ? undefined : 'No arena'}
        add={{ label: 'New arena', onPress: setSearched }}
      />
      {searched !== undefined && (
        <ArenaSheet
          name={searched}
          onChosen={(arenaId) => {
            field.onChange(arenaId);
            picker.onPicked?.(arenaId);
          }}
          onClose={() => setSearched(undefined)}
        />
      )}
    </>
  );
}
