import { fastestFirst } from '@barrel/domain/video/finding';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { EmptyState, List } from '@/components';
import { useRider } from '@/context/SessionContext';
import { useRunOf, useVideos } from '@/hooks/useLibrary';
import { VideoRow } from './VideoRow';

export type VideoOrder = 'newest' | 'fastest';

interface VideoListProps {
  horseId?: string;
  runId?: string;
  arenaId?: string;
  order?: VideoOrder;
  /** Scroll with the list, above and below the videos. */
  top?: ReactNode;
  bottom?: ReactNode;
}

/** The videos of a horse, run or arena. It is virtualised, and fills its parent. */
export function VideoList({ order, top, bottom, ...links }: VideoListProps): ReactElement {
  const { sync } = useRider();
  const newest = useVideos(links);
  const runOf = useRunOf();
  const videos = useMemo(
    () => (order === 'fastest' ? fastestFirst(newest, runOf) : newest),
    [order, newest, runOf],
  );
  return (
    <List
      items={videos}
      keyOf={(video) => video.id}
      renderItem={(video) => <VideoRow video={video} withoutArena={Boolean(links.arenaId)} />}
      top={top}
      bottom={bottom}
      onRefresh={() => sync.now()}
      empty={
        <EmptyState
          compact
          icon="videocam-outline"
          title="No videos yet"
          message="Add a video, and it is filed here."
        />
      }
    />
  );
}
