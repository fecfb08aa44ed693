import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fills, inkColor, makeStyles, radius, space, useTheme, type Ink } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './useAction';

const INKS = {
  primary: 'white',
  danger: 'white',
  secondary: 'text',
  tinted: 'blue',
  dangerTinted: 'red',
  plain: 'blue',
} as const satisfies Record<string, Ink>;

export interface ButtonProps {
  label: string;
  onPress: Action;
  variant?: keyof typeof INKS;
  icon?: IconName;
  /** As wide as its label, where the usual button fills its parent. */
  small?: boolean;
  disabled?: boolean;
  /** Shows the spinner for work that `onPress` did not start. */
  busy?: boolean;
  /** A fuller spoken name, such as "Add health record" for "Add". */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  small,
  disabled,
  busy,
  spokenLabel,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const tone = INKS[variant];
  const spinnerColor = inkColor(useTheme(), tone);
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={() => (busy ? undefined : onPress())}
      disabled={disabled}
      style={small && styles.hug}
    >
      {(running) => (
        <View style={[styles.face, small ? styles.small : styles.full, styles[variant]]}>
          <View style={[styles.content, (running || busy) && styles.hidden]}>
            {icon && <Icon name={icon} size={small ? 16 : 20} tone={tone} />}
            <Text variant={small ? 'smallStrong' : 'action'} tone={tone} align="center">
              {label}
            </Text>
          </View>
          {(running || busy) && (
            <ActivityIndicator aria-hidden color={spinnerColor} style={StyleSheet.absoluteFill} />
          )}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  hug: { alignItems: 'flex-start', maxWidth: '100%' },
  face: { justifyContent: 'center', maxWidth: '100%' },
  full: { flexGrow: 1, minHeight: 52, borderRadius: radius.button, padding: space.md },
  small: {
    minHeight: 36,
    borderRadius: radius.field,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hidden: { opacity: 0 },
  primary: { backgroundColor: fills.blue },
  danger: { backgroundColor: fills.red },
  secondary: { backgroundColor: colors.inset, borderWidth: 1, borderColor: colors.hairline },
  tinted: { backgroundColor: tones.blue.tint },
  dangerTinted: { backgroundColor: tones.red.tint },
  plain: {},
}));
