import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';
import { IconButton, Input, Text } from '@/components';
import { Field, type Bound } from './Field';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  multiline: { multiline: true },
  whole: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  money: { inputMode: 'decimal' },
  // The decimal keypad of an iPhone has no minus sign.
  signed: Platform.select<TextInputProps>({
    ios: { keyboardType: 'numbers-and-punctuation' },
    default: VERBATIM,
  }),
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  url: { ...VERBATIM, inputMode: 'url' },
  password: VERBATIM,
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Typed extends FieldValues, Saved>
  extends
    Bound<Typed, Saved>,
    Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'autoComplete' | 'maxLength'> {
  /** Chooses the keypad. Whatever the kind, the value is text for the schema to read. */
  kind?: keyof typeof KINDS;
  /** Large and centred, for a time or an amount. */
  big?: boolean;
  /** Called by the keyboard's return key. */
  onSubmit?: () => void;
}

export function TextField<Typed extends FieldValues, Saved>({
  control,
  name,
  label,
  hint,
  kind = 'text',
  onSubmit,
  ...input
}: TextFieldProps<Typed, Saved>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [revealed, setRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={error?.message} centered={input.big}>
      <Input
        {...KINDS[kind]}
        {...input}
        ref={ref}
        label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={onSubmit}
        invalid={error !== undefined}
        secureTextEntry={kind === 'password' && !revealed}
        leading={
          kind === 'money' && (
            <Text aria-hidden variant={input.big ? 'heading' : 'body'} tone="muted">
              $
            </Text>
          )
        }
        trailing={
          kind === 'password' && (
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              tone="muted"
              label={revealed ? 'Hide characters' : 'Show characters'}
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
      />
    </Field>
  );
}
