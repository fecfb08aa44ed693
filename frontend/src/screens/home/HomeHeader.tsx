import { formatDay } from '@barrel/domain/values/day';
import type { ReactElement } from 'react';
import { TabHeader } from '@/components';
import { PhotoAvatar } from '@/components/photos';
import { useRecord, useUser } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { SyncButton } from '@/screens/sync/SyncButton';

export function HomeHeader(): ReactElement {
  const { id, displayName } = useUser();
  const profile = useRecord('profile', id);
  const [firstName] = displayName.split(/\s+/);
  return (
    <TabHeader
      kicker={formatDay(useToday(), 'EEEE, MMM d')}
      title={`Hi, ${firstName}`}
      leading={<PhotoAvatar photoUrl={profile?.photoUrl} name={displayName} size={54} />}
      actions={<SyncButton />}
    />
  );
}
