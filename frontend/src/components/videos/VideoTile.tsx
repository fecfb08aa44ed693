import { formatClockTime } from '@barrel/domain/video/clock-time';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, type IconName } from '@/components';
import { fills, radius, space } from '@/theme';

interface VideoTileProps {
  posterUri?: string | null;
  durationSec?: number | null;
  /** In the middle. Null draws none. */
  icon?: IconName | null;
  /** As wide as its parent, where the usual tile is 120 by 80. */
  large?: boolean;
}

/** The words on a tile, which the name of the control around it must include. */
export function lengthOf(durationSec?: number | null): string {
  return durationSec ? formatClockTime(Math.max(1, durationSec)) : '';
}

/** Decorative: the control around it carries the name. */
export function VideoTile({
  posterUri,
  durationSec,
  icon = 'play',
  large,
}: VideoTileProps): ReactElement {
  return (
    <View aria-hidden style={[styles.tile, large ? styles.large : styles.small]}>
      {posterUri ? (
        <Image
          // A signed URL changes every few days, and the picture behind it does not.
          source={{ uri: posterUri, cacheKey: posterUri.split('?')[0] }}
          recyclingKey={posterUri}
          contentFit={large ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {icon && (
        <View style={[styles.disc, large && styles.largeDisc]}>
          <Icon name={icon} size={large ? 32 : 16} tone="white" />
        </View>
      )}
      {durationSec ? (
        <View style={[styles.length, large && styles.largeLength]}>
          <Text variant="caption" tone="white" tabular maxFontSizeMultiplier={1.2}>
            {lengthOf(durationSec)}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: fills.black,
  },
  small: { width: 120, height: 80, borderRadius: radius.field },
  large: { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.card },
  disc: { padding: space.sm, borderRadius: 32, backgroundColor: fills.scrim },
  largeDisc: { padding: space.lg },
  length: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    paddingHorizontal: 5,
    borderRadius: 6,
    backgroundColor: fills.black,
  },
  largeLength: { right: space.md, bottom: space.md },
});
