import { counted } from '@barrel/domain/values/words';
import type { ReactElement } from 'react';
import { BackHeader, Button, EmptyState, ListPage, RecordRow, SectionLabel } from '@/components';
import { useRider } from '@/context/SessionContext';
import { useSyncStatus } from '@/hooks/useRecords';
import { SetAsideCard } from './SetAsideCard';
import { SyncProblem } from './SyncProblem';

export function SyncScreen(): ReactElement {
  const { sync } = useRider();
  const { unsent, setAside } = useSyncStatus();
  const outbox =
    unsent > 0 ? (
      <RecordRow
        icon="cloud-upload-outline"
        tone="amber"
        title={`${counted(unsent, 'change')} waiting to be sent`}
        subtitle="Saved on this device."
      />
    ) : (
      <RecordRow icon="cloud-done-outline" tone="green" title="No changes waiting" />
    );
  return (
    <ListPage
      width="form"
      header={<BackHeader title="Sync" />}
      footer={<Button icon="sync-outline" label="Sync now" onPress={() => sync.now()} />}
      onRefresh={() => sync.now()}
      top={
        <>
          {outbox}
          <SyncProblem />
          <SectionLabel title="Set aside" />
        </>
      }
      items={setAside}
      keyOf={(aside) => aside.asideId}
      renderItem={(aside) => <SetAsideCard key={aside.asideId} aside={aside} />}
      empty={
        <EmptyState
          compact
          icon="git-compare-outline"
          title="Nothing to decide"
          message="If two devices change the same thing, your version waits here for you."
        />
      }
    />
  );
}
