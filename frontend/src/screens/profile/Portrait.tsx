import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Row, Stack, Text, Touchable, useChoose } from '@/components';
import { PhotoAvatar, usePickPhoto } from '@/components/photos';
import { useUser } from '@/hooks/useRecords';
import { fills, makeStyles } from '@/theme';
import { useProfile } from './useProfile';

export function Portrait(): ReactElement {
  const styles = useStyles();
  const { displayName } = useUser();
  const [{ photoUrl }, save] = useProfile();
  const pickPhoto = usePickPhoto();
  const choose = useChoose();

  async function change(): Promise<void> {
    const choices = [
      { value: 'pick', label: 'Change photo' },
      { value: 'remove', label: 'Remove photo', danger: true },
    ];
    const wanted = photoUrl ? await choose({ title: 'Profile photo', choices }) : 'pick';
    if (wanted === 'remove') await save({ photoUrl: null });
    const picked = wanted === 'pick' && (await pickPhoto());
    if (picked) await save({ photoUrl: picked });
  }

  return (
    <Touchable onPress={change}>
      <Row gap="lg">
        <View>
          <PhotoAvatar name={displayName} photoUrl={photoUrl} size={70} />
          <View style={styles.badge}>
            <Icon name="camera" size={14} tone="white" />
          </View>
        </View>
        <Stack grow gap="none">
          <Text variant="heading">{displayName}</Text>
          <Text variant="smallStrong" tone="blue">
            {photoUrl ? 'Change photo' : 'Add photo'}
          </Text>
        </Stack>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: fills.blue,
  },
}));
