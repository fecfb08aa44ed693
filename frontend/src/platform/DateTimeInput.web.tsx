import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useInputStyles } from '@/components/Input';
import { radius, useTheme } from '@/theme';
import type { DateTimeInputProps } from './date-time-input-props';

/** The browser's own input, whose values already have the stored formats. */
export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  invalid,
}: DateTimeInputProps): ReactElement {
  const styles = useInputStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={[styles.box, invalid && styles.invalid]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        // Without a limit, browsers take years of six digits.
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        style={{
          flex: 1,
          minWidth: 0,
          height: 50,
          padding: '0 12px',
          border: 0,
          borderRadius: radius.field,
          background: 'none',
          color: colors.text,
          colorScheme: scheme,
          font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif',
        }}
      />
    </View>
  );
}
