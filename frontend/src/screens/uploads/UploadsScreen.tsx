import type { ReactElement } from 'react';
import { BackHeader, Banner, EmptyState, ListPage, SettingsGroup } from '@/components';
import { useRider } from '@/context/SessionContext';
import { describeWorkload, withoutPosters } from '@/core/handover/workload';
import { statusOf } from '@/core/uploads';
import { useUploads } from '@/hooks/useUploads';
import { UploadCard } from './UploadCard';
import { WifiOnlyRow } from './UploadSettings';

export function UploadsScreen(): ReactElement {
  const { sync, uploads: service } = useRider();
  const uploads = withoutPosters(useUploads());
  const waiting = uploads.filter(({ state }) => statusOf(state) === 'uploading');
  const next = waiting.find(({ state }) => state.tag !== 'paused');

  return (
    <ListPage
      header={
        <BackHeader
          title="Uploads"
          subtitle={waiting.length > 0 ? describeWorkload(waiting) : undefined}
        />
      }
      items={uploads}
      keyOf={({ id }) => id}
      renderItem={(upload) => (
        <UploadCard key={upload.id} upload={upload} behindOthers={upload !== next} />
      )}
      top={
        service.background.mode === 'none' && (
          <Banner
            tone="neutral"
            message="Here, uploads run only while the app is open. They carry on when you come back."
          />
        )
      }
      empty={
        <EmptyState
          icon="cloud-done-outline"
          title="Nothing waiting"
          message="Every video and photo from this device is in the cloud."
        />
      }
      bottom={
        <SettingsGroup>
          <WifiOnlyRow />
        </SettingsGroup>
      }
      onRefresh={() => {
        service.queue.wake();
        return sync.now();
      }}
    />
  );
}
