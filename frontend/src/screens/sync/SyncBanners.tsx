import { counted } from '@barrel/domain/values/words';
import type { ReactElement } from 'react';
import { Banner } from '@/components';
import { useSyncStatus } from '@/hooks/useRecords';
import { useNav } from '@/navigation';
import { SyncProblem } from './SyncProblem';

export function SyncBanners(): ReactElement {
  const { setAside } = useSyncStatus();
  const nav = useNav();
  return (
    <>
      <SyncProblem />
      {setAside.length > 0 && (
        <Banner
          tone="amber"
          icon="git-compare-outline"
          title={`${counted(setAside.length, 'change')} set aside`}
          message="Choose which version to keep."
          action={{ label: 'Review', onPress: () => nav.navigate('Sync') }}
        />
      )}
    </>
  );
}
