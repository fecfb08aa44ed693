import { Image } from 'expo-image';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius } from '@/theme';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { usePhotoUri } from './usePhotoUri';

interface PhotoProps {
  /** `/photos/<id>` for the rider's own, or any other picture's path on our server. */
  photoUrl: string | null | undefined;
  /** What it shows, for a screen reader. */
  label: string;
  /** `contain` shows the whole picture, such as a card that has to be read. */
  fit?: 'cover' | 'contain';
  /** Without a height, it is 4:3. */
  style?: StyleProp<ViewStyle>;
}

/** The icon lies under the picture, so it shows for one that this phone has not got yet. */
export function Photo({ photoUrl, label, fit = 'cover', style }: PhotoProps): ReactElement {
  const styles = useStyles();
  const uri = usePhotoUri(photoUrl);
  return (
    <View style={[styles.frame, !StyleSheet.flatten(style)?.height && styles.shaped, style]}>
      <Icon name="image-outline" size={32} tone="muted" />
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={photoUrl}
          accessibilityLabel={label}
          contentFit={fit}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

export function PhotoAvatar({
  photoUrl,
  ...avatar
}: Omit<ComponentProps<typeof Avatar>, 'uri'> & Pick<PhotoProps, 'photoUrl'>): ReactElement {
  return <Avatar {...avatar} uri={usePhotoUri(photoUrl)} />;
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
  shaped: { aspectRatio: 4 / 3 },
}));
