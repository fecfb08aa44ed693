import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, points, radius, space, useTheme, type Space, type Tone } from '@/theme';
import { Touchable } from './Touchable';
import type { Action } from './useAction';

export interface CardProps {
  children: ReactNode;
  /** Makes the body one button. Other controls then belong in `footer`. */
  onPress?: Action;
  label?: string;
  /** Whether the pressable body is showing its `footer`, for cards that open in place. */
  expanded?: boolean;
  /** Under a hairline, outside the pressable body. */
  footer?: ReactNode;
  /** A tinted ground. `neutral` is the inset colour. */
  tone?: Tone;
  /** A coloured left edge. */
  edge?: Tone;
  /** A blue border. */
  highlighted?: boolean;
  padding?: Space;
  gap?: Space;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  label,
  expanded,
  footer,
  tone,
  edge,
  highlighted,
  padding = 'lg',
  gap = 'sm',
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const body = { padding: points(padding), gap: points(gap), flexGrow: 1 };
  return (
    <View
      style={[
        styles.card,
        tone && { backgroundColor: tones[tone].tint, borderColor: tones[tone].tint },
        highlighted && styles.highlighted,
        style,
      ]}
    >
      {onPress ? (
        <Touchable onPress={onPress} label={label} aria-expanded={expanded} style={body}>
          {children}
        </Touchable>
      ) : (
        <View style={body}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      {edge && <View style={[styles.edge, { backgroundColor: tones[edge].ink }]} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  highlighted: { borderColor: tones.blue.ink },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
}));
