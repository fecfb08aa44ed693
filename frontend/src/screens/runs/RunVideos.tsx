import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Stack } from '@/components';
import { AddVideoButton, VideoRow } from '@/components/videos';
import { useVideos } from '@/hooks/useLibrary';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import type { RunControl } from './run-form';

/** A saved run's videos, and the way to add one. */
export function RunVideos({ runId }: { runId: string }): ReactElement {
  return (
    <Stack>
      {useVideos({ runId }).map((video) => (
        <VideoRow key={video.id} video={video} />
      ))}
      <AddVideoButton links={{ runId }} />
    </Stack>
  );
}

interface NewRunVideosProps {
  control: RunControl;
  videoIds: readonly string[];
  onAdded: (videoIds: string[]) => void;
}

/**
 * The videos of a run that is not saved yet. Each is queued at once under the form's horse and
 * arena, so it is kept even if the run never is.
 */
export function NewRunVideos({ control, videoIds, onAdded }: NewRunVideosProps): ReactElement {
  const today = useToday();
  const [horseId, arenaId, date] = useWatch({ control, name: ['horseId', 'arenaId', 'date'] });
  const videos = useRecords('video').filter(({ id, trashed }) => !trashed && videoIds.includes(id));
  return (
    <Stack>
      {videos.map((video) => (
        <VideoRow key={video.id} video={video} />
      ))}
      <AddVideoButton links={{ horseId, arenaId, date: date ?? today }} onAdded={onAdded} />
    </Stack>
  );
}
