import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { fills, inkColor, makeStyles, radius, useTheme, type Ink } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './useAction';

const INKS = { plain: 'text', solid: 'white', inset: 'text', tinted: 'blue' } as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: Action;
  variant?: keyof typeof INKS;
  tone?: Ink;
  round?: boolean;
  disabled?: boolean;
  /** A number on the corner. Say it in `label` too. */
  count?: number;
}

export function IconButton({
  icon,
  variant = 'plain',
  tone = INKS[variant],
  round,
  count,
  ...control
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const color = inkColor(useTheme(), tone);
  return (
    <Touchable {...control} style={styles.target}>
      {(busy) => (
        <View style={[styles.face, styles[variant], round && styles.round]}>
          {busy ? (
            <ActivityIndicator aria-hidden color={color} />
          ) : (
            <Icon name={icon} size={24} tone={tone} />
          )}
          {count ? <CountBubble count={count} /> : null}
        </View>
      )}
    </Touchable>
  );
}

/** Sits on the top right corner of its parent. */
export function CountBubble({ count }: { count: number }): ReactElement {
  return (
    <View aria-hidden style={useStyles().count}>
      <Text variant="label" tone="white" maxFontSizeMultiplier={1.2} style={{ letterSpacing: 0 }}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  target: { alignItems: 'center' },
  face: {
    width: 44,
    height: 44,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: 22 },
  plain: {},
  solid: { backgroundColor: fills.blue },
  inset: { backgroundColor: colors.inset },
  tinted: { backgroundColor: tones.blue.tint },
  count: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fills.red,
  },
}));
