import { counted } from '@barrel/domain/values/words';
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  BackHeader,
  Banner,
  Button,
  EmptyState,
  ListPage,
  SettingsGroup,
  SettingsRow,
  Text,
  TotalsBoard,
  useConfirm,
} from '@/components';
import { VideoRow } from '@/components/videos';
import { WAITING_WORDS } from '@/components/videos/KeptStatus';
import { useRider } from '@/context/SessionContext';
import { formatSize } from '@/core/handover/workload';
import { heldBytes, isWished } from '@/core/library';
import { useVideos } from '@/hooks/useLibrary';
import { useRecords } from '@/hooks/useRecords';
import { useUploads } from '@/hooks/useUploads';

export function StorageScreen(): ReactElement {
  const { keeper } = useRider().library;
  const confirm = useConfirm();
  const { videoIds, arenaIds, waitingOn } = useStore(keeper.state);
  const { held } = useStore(keeper.shelf.state);
  const arenas = useRecords('arena').filter(({ id }) => arenaIds.includes(id));
  const all = useVideos();
  const kept = useMemo(
    () => all.filter((video) => isWished(video, { videoIds, arenaIds })),
    [all, videoIds, arenaIds],
  );
  const keptBytes = kept.reduce((sum, { id }) => sum + heldBytes(held.get(id)), 0);
  const unsentBytes = useUploads().reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

  async function freeUp(): Promise<void> {
    const sure = await confirm({
      title: `Free up ${formatSize(keptBytes)}?`,
      message: `${counted(kept.length, 'kept video')} will need signal to play. Nothing is deleted from the cloud, and videos that are not uploaded yet stay on this phone.`,
      confirmLabel: 'Free up',
    });
    if (sure) await keeper.freeUpSpace();
  }

  const top = (
    <>
      <TotalsBoard
        figures={[
          { label: 'Kept to watch', value: formatSize(keptBytes) },
          { label: 'Not uploaded', value: formatSize(unsentBytes) },
        ]}
      />
      <Text variant="small" tone="muted">
        A video stays on this phone until the cloud has checked every byte of it. Freeing up space
        never removes your only copy.
      </Text>
      {waitingOn && (
        <Banner
          tone="amber"
          message={WAITING_WORDS[waitingOn]}
          action={
            waitingOn === 'wifi'
              ? undefined
              : { label: 'Retry', onPress: () => void keeper.retry() }
          }
        />
      )}
      {arenas.length > 0 && (
        <SettingsGroup title="Kept arenas">
          {arenas.map(({ id, name, city }) => (
            <SettingsRow
              key={id}
              icon="location-outline"
              title={name}
              help={city}
              toggle={{ value: true, onChange: () => keeper.setKept('arenaIds', [id], false) }}
            />
          ))}
        </SettingsGroup>
      )}
    </>
  );

  return (
    <ListPage
      header={<BackHeader title="On this phone" />}
      top={top}
      items={kept}
      keyOf={(video) => video.id}
      sectionOf={() => 'Kept videos'}
      renderItem={(video) => <VideoRow video={video} />}
      empty={
        <EmptyState
          compact
          icon="phone-portrait-outline"
          title="No videos kept"
          message="Turn on “Keep on this phone” for a video or an arena to watch with no signal."
        />
      }
      footer={kept.length > 0 && <Button label="Free up space" onPress={freeUp} />}
    />
  );
}
