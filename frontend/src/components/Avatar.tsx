import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  uri?: string | null;
  size?: number;
  /** A rounded square, where the usual avatar is a circle. */
  square?: boolean;
  ring?: boolean;
}

/** Decorative. The initial lies under the picture, so it shows while that loads or if it fails. */
export function Avatar({ name, uri, size = 48, square, ring }: AvatarProps): ReactElement {
  const styles = useStyles();
  const [initial = ''] = name.trim();
  const shape = { width: size, height: size, borderRadius: size * (square ? 0.3 : 0.5) };
  return (
    <View aria-hidden style={[styles.avatar, ring && styles.ring, shape]}>
      <Text
        variant="heading"
        tone="blue"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42 }}
      >
        {initial.toUpperCase()}
      </Text>
      {uri ? (
        <Image source={{ uri }} recyclingKey={uri} alt="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: tones.blue.tint,
  },
  ring: { borderWidth: 2, borderColor: tones.blue.ink },
}));
