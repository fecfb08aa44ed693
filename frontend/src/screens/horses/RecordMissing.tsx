import type { ReactElement } from 'react';
import { BackHeader, EmptyState, Loading, Page } from '@/components';
import { useSyncStatus } from '@/hooks/useRecords';

/** The page behind an address whose record this device does not hold. */
export function RecordMissing({ noun }: { noun: string }): ReactElement {
  const { syncing, hasPulled } = useSyncStatus();
  return (
    <Page header={<BackHeader title="Not found" />}>
      {syncing && !hasPulled ? (
        <Loading />
      ) : (
        <EmptyState
          icon="help-circle-outline"
          title={`This ${noun} isn’t here`}
          message="It was deleted, or it has not reached this device yet."
        />
      )}
    </Page>
  );
}
