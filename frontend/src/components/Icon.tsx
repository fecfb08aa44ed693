import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { inkColor, useTheme, type Ink, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
}

/** Decorative: the control or text beside it carries the name. */
export function Icon({ name, size = 22, tone = 'text' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={inkColor(useTheme(), tone)} />;
}

interface IconTileProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  round?: boolean;
}

export function IconTile({ name, size = 46, tone = 'blue', round }: IconTileProps): ReactElement {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / (round ? 2 : 3),
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: useTheme().tones[tone].tint,
      }}
    >
      <Icon name={name} size={Math.round(size / 2)} tone={tone} />
    </View>
  );
}
