import type { RecordOf } from '@barrel/domain/records/registry';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Icon, Row, Text } from '@/components';
import { useRider } from '@/context/SessionContext';
import { isWished, playableVariant, type KeeperState } from '@/core/library';
import { useHolding } from '@/hooks/useLibrary';

export const WAITING_WORDS: Record<NonNullable<KeeperState['waitingOn']>, string> = {
  signal: 'Downloads when there is signal',
  wifi: 'Downloads on Wi-Fi',
  server: 'Download failed · trying again',
  space: 'No room on this phone to download',
};

function downloadWords(video: RecordOf<'video'>, state: KeeperState): string | null {
  if (!isWished(video, state)) return null;
  const { downloading, waitingOn } = state;
  if (downloading?.id === video.id) return `Downloading ${Math.floor(downloading.fraction * 100)}%`;
  return waitingOn ? WAITING_WORDS[waitingOn] : 'Waiting to download';
}

/** Says whether an uploaded video is on this phone. Draws nothing unless it is to be kept. */
export function KeptStatus({ video }: { video: RecordOf<'video'> }): ReactElement | null {
  const isHere = playableVariant(useHolding(video.id)) !== undefined;
  const pending = useStore(useRider().library.keeper.state, (state) => downloadWords(video, state));
  if (video.status !== 'ready' || !pending) return null;
  const tone = isHere ? 'green' : 'muted';
  return (
    <Row gap="xs">
      <Icon name={isHere ? 'phone-portrait-outline' : 'download-outline'} size={14} tone={tone} />
      <Text variant="small" tone={tone} tabular grow>
        {isHere ? 'On this phone' : pending}
      </Text>
    </Row>
  );
}
