import { formatDay } from '@barrel/domain/values/day';
import type { ReactElement } from 'react';
import { Avatar, TabHeader } from '@/components';
import { useUser } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { SyncButton } from '@/screens/sync/SyncButton';

export function HomeHeader(): ReactElement {
  const { displayName } = useUser();
  const [firstName] = displayName.split(/\s+/);
  return (
    <TabHeader
      kicker={formatDay(useToday(), 'EEEE, MMM d')}
      title={`Hi, ${firstName}`}
      leading={<Avatar name={displayName} size={54} />}
      actions={<SyncButton />}
    />
  );
}
