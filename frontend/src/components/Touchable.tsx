import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@/theme';
import { useAction, type Action } from './useAction';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: Action;
  /** The spoken name, when the text inside is not enough. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((busy: boolean) => ReactNode);
}

/** The base of every control: a 48 target, a pressed look, and no silent failure. */
export function Touchable({
  onPress,
  label,
  role = 'button',
  disabled,
  style,
  children,
  ...rest
}: TouchableProps): ReactElement {
  const { run, busy } = useAction(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => run()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    >
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
