import { formatDay } from '@barrel/domain/values/day';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabHeader, Touchable } from '@/components';
import { PhotoAvatar } from '@/components/photos';
import { useRecord, useUser } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useNav } from '@/navigation';
import { SyncButton } from '@/screens/sync/SyncButton';

export function HomeHeader(): ReactElement {
  const nav = useNav();
  const { id, displayName } = useUser();
  const profile = useRecord('profile', id);
  const [firstName] = displayName.split(/\s+/);
  return (
    <TabHeader
      kicker={formatDay(useToday(), 'EEEE, MMM d')}
      title={`Hi, ${firstName}`}
      leading={
        // The button lies over the avatar, whose initial is a picture and no part of its name.
        <View>
          <PhotoAvatar photoUrl={profile?.photoUrl} name={displayName} size={54} />
          <Touchable
            label="Profile"
            style={StyleSheet.absoluteFill}
            onPress={() => nav.navigate('Profile')}
          >
            {null}
          </Touchable>
        </View>
      }
      actions={<SyncButton />}
    />
  );
}
