import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Button, SelectBox, Sheet } from '@/components';
import { useTheme } from '@/theme';
import type { DateTimeInputProps } from './date-time-input-props';

const MODES = {
  date: { stored: 'yyyy-MM-dd', shown: 'MMM d, yyyy', icon: 'calendar-outline', ios: 'inline' },
  time: { stored: 'HH:mm', shown: 'h:mm a', icon: 'time-outline', ios: 'spinner' },
} as const;

/** The system's picker: a dialog on Android, and a calendar or wheel in a sheet on iOS. */
export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  optional,
  invalid,
}: DateTimeInputProps): ReactElement {
  const { scheme } = useTheme();
  const { stored, shown, icon, ios } = MODES[mode];
  const [draft, setDraft] = useState<Date | null>(null);
  const current = value === null ? null : parse(value, stored, new Date());

  function keep(picked: Date): void {
    setDraft(null);
    onChange(format(picked, stored));
  }

  function open(): void {
    Keyboard.dismiss();
    const start = current ?? new Date();
    if (Platform.OS === 'ios') setDraft(start);
    else DateTimePickerAndroid.open({ mode, value: start, onValueChange: (_, at) => keep(at) });
  }

  return (
    <>
      <SelectBox
        label={label}
        text={current && format(current, shown)}
        icon={icon}
        invalid={invalid}
        onPress={open}
        onClear={optional ? () => onChange(null) : undefined}
      />
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button label="Done" onPress={() => keep(draft)} />}
        >
          <DateTimePicker
            mode={mode}
            display={ios}
            value={draft}
            themeVariant={scheme}
            onValueChange={(_, at) => setDraft(at)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
