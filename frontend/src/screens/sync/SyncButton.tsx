import { counted } from '@barrel/domain/values/words';
import type { ReactElement } from 'react';
import { IconButton } from '@/components';
import { useSyncStatus } from '@/hooks/useRecords';
import { useNav } from '@/navigation';

export function SyncButton(): ReactElement {
  const { unsent, problem } = useSyncStatus();
  const nav = useNav();
  return (
    <IconButton
      icon={problem ? 'cloud-offline-outline' : 'sync-outline'}
      label={unsent > 0 ? `Sync, ${counted(unsent, 'change')} waiting` : 'Sync'}
      count={unsent}
      onPress={() => nav.navigate('Sync')}
    />
  );
}
