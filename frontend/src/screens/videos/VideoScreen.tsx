import type { RecordOf } from '@barrel/domain/records/registry';
import { dotted } from '@barrel/domain/values/words';
import { useState, type ReactElement } from 'react';
import {
  BackHeader,
  Banner,
  Button,
  IconButton,
  Page,
  RecordRow,
  SectionLabel,
  Stack,
  Touchable,
} from '@/components';
import { KeptStatus } from '@/components/videos/KeptStatus';
import { useVideoWords } from '@/components/videos/useVideoWords';
import { lengthOf, VideoTile } from '@/components/videos/VideoTile';
import { useRider } from '@/context/SessionContext';
import { usePosterUri } from '@/hooks/useLibrary';
import { useRecord } from '@/hooks/useRecords';
import { useNav, useParams } from '@/navigation';
import { RecordMissing } from '@/screens/horses/RecordMissing';
import { UploadStatus } from '@/screens/uploads/UploadStatus';
import { FilingFields } from './FilingFields';
import { NotesSheet } from './NotesSheet';
import { useDeleteVideos } from './useDeleteVideos';
import { VideoCopies } from './VideoCopies';

function VideoDetails({ video }: { video: RecordOf<'video'> }): ReactElement {
  const nav = useNav();
  const { records } = useRider();
  const { trash } = useDeleteVideos();
  const { title, arena, day, result } = useVideoWords(video);
  const posterUri = usePosterUri(video);
  const [isNoting, setIsNoting] = useState(false);
  const { id: videoId, runId, date, trashed } = video;
  const known = { horseId: video.horseId ?? undefined, arenaId: video.arenaId ?? undefined };

  const bin = !trashed && (
    <IconButton
      icon="trash-outline"
      label="Delete video"
      onPress={async () => (await trash([video])) && nav.goBack()}
    />
  );

  return (
    <Page
      width="form"
      header={<BackHeader title={title} subtitle={dotted(arena, day)} actions={bin} />}
    >
      {trashed && (
        <Banner
          tone="amber"
          message="This video is in Recently deleted."
          action={{
            label: 'Restore',
            onPress: () => records.update('video', videoId, { trashed: false }),
          }}
        />
      )}
      <Stack gap="sm">
        <Touchable
          label={`Play video ${lengthOf(video.durationSec)}`}
          onPress={() => nav.navigate('Player', { videoId })}
        >
          <VideoTile large posterUri={posterUri} durationSec={video.durationSec} />
        </Touchable>
        <UploadStatus videoId={videoId} />
        <KeptStatus video={video} />
      </Stack>
      {runId && result ? (
        <RecordRow
          icon="stopwatch-outline"
          title={result}
          subtitle="Open the run"
          onPress={() => nav.navigate('Run', { runId })}
        />
      ) : (
        <Button
          variant="tinted"
          icon="stopwatch-outline"
          label="Make a run from this video"
          onPress={() => nav.navigate('RunForm', { ...known, date, videoId })}
        />
      )}
      <RecordRow
        icon="create-outline"
        title="Performance notes"
        subtitle={video.notes || 'Add what went right, and what to work on'}
        onPress={() => setIsNoting(true)}
      />
      {!trashed && <VideoCopies video={video} />}
      <SectionLabel title="Filed under" />
      <FilingFields videos={[video]} />
      {isNoting && <NotesSheet video={video} onClose={() => setIsNoting(false)} />}
    </Page>
  );
}

export function VideoScreen(): ReactElement {
  const video = useRecord('video', useParams<'Video'>().videoId);
  return video ? <VideoDetails key={video.id} video={video} /> : <RecordMissing noun="video" />;
}
