import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { inkColor, typography, useTheme, type Ink, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Ink;
  align?: 'center' | 'right';
  /** Takes the free width of a Row. */
  grow?: boolean;
  struck?: boolean;
  /** Digits of equal width, for columns of amounts and times. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  grow,
  struck,
  tabular,
  style,
  ...rest
}: TextProps): ReactElement {
  const color = inkColor(useTheme(), tone);
  return (
    <NativeText
      {...rest}
      style={[
        styles.base,
        styles[variant],
        align && styles[align],
        grow && styles.grow,
        struck && styles.struck,
        tabular && styles.tabular,
        { color },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  tabular: { fontVariant: ['tabular-nums'] },
});
