import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, radius, space, useTheme } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  /** Large and centred, for a time or an amount. */
  big?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A bare text box. In a form, use TextField, which adds the visible label and the error. */
export function Input({
  label,
  invalid,
  big,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: InputProps): ReactElement {
  const styles = useInputStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.text, input.multiline && styles.multiline, big && styles.big, style]}
      />
      {trailing}
    </View>
  );
}

interface SearchFieldProps {
  /** Also the placeholder: "Search arenas". */
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchField({ onChange, onSubmit, ...input }: SearchFieldProps): ReactElement {
  return (
    <Input
      {...input}
      role="searchbox"
      placeholder={input.label}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="search-outline" size={20} tone="muted" />}
      trailing={
        input.value !== '' && (
          <IconButton icon="close-circle" tone="muted" label="Clear" onPress={() => onChange('')} />
        )
      }
    />
  );
}

/** Shared by everything that looks like a field. */
export const useInputStyles = makeStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: tones.blue.ink, boxShadow: `0 0 0 1px ${tones.blue.ink}` },
  invalid: { borderColor: tones.red.ink, boxShadow: `0 0 0 1px ${tones.red.ink}` },
  leading: { paddingLeft: 14, marginRight: -space.sm },
  text: {
    flex: 1,
    minWidth: 0,
    padding: 14,
    fontSize: 16,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  big: { fontSize: 28, fontWeight: '800', textAlign: 'center', paddingHorizontal: space.xs },
}));
