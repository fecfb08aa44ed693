import type { RecordOf } from '@barrel/domain/records/registry';
import { formatDay } from '@barrel/domain/values/day';
import { dotted } from '@barrel/domain/values/words';
import type { ReactElement } from 'react';
import { Button, Card, IconTile, Row, Stack, Text, useConfirm } from '@/components';
import { VideoTile } from '@/components/videos/VideoTile';
import { useRider } from '@/context/SessionContext';
import { formatSize } from '@/core/handover/workload';
import { statusOf, type Upload } from '@/core/uploads';
import { usePosterUri } from '@/hooks/useLibrary';
import { useRecord } from '@/hooks/useRecords';
import { UploadRemedy, UploadStatus } from './UploadStatus';

interface UploadCardProps {
  upload: Upload;
  /** Another upload would be sent before it. */
  behindOthers: boolean;
}

function Poster({ video }: { video: RecordOf<'video'> }): ReactElement {
  const uri = usePosterUri(video);
  const icon = uri ? null : 'videocam-outline';
  return <VideoTile posterUri={uri} durationSec={video.durationSec} icon={icon} />;
}

export function UploadCard({ upload, behindOthers }: UploadCardProps): ReactElement {
  const { uploads } = useRider();
  const confirm = useConfirm();
  const { id, kind, state } = upload;
  const video = useRecord('video', id);
  const horse = useRecord('horse', video?.horseId);
  const arena = useRecord('arena', video?.arenaId);
  const name = dotted(horse?.name, arena?.name) || (kind === 'video' ? 'Video' : 'Photo');
  const deleted = state.tag === 'deleted';
  const going = statusOf(state) === 'uploading' && state.tag !== 'paused';

  async function discard(): Promise<void> {
    const sure = await confirm({
      title: deleted ? `Delete this ${kind} for good?` : 'Cancel this upload?',
      message: `This ${kind} is not in the cloud, and will be deleted from the app. If you made it with the app’s camera, this is the only copy.`,
      confirmLabel: `Delete ${kind}`,
      cancelLabel: 'Keep it',
      danger: true,
    });
    // It may have finished while she read the question.
    if (sure && uploads.queue.get(id)) await uploads.cancel(id);
  }

  const controls = (
    <Row wrap gap="sm">
      <UploadRemedy upload={upload} />
      {deleted && <Button small label="Upload it after all" onPress={() => uploads.keep(id)} />}
      {going && (
        <Button
          small
          variant="tinted"
          icon="pause"
          label="Pause"
          onPress={() => uploads.queue.pause(id)}
        />
      )}
      {going && behindOthers && (
        <Button
          small
          variant="tinted"
          icon="arrow-up"
          label="Send first"
          onPress={() => uploads.queue.sendFirst(id)}
        />
      )}
      <Button
        small
        variant="dangerTinted"
        label={deleted ? 'Delete for good' : 'Cancel'}
        onPress={discard}
      />
    </Row>
  );

  return (
    <Stack role="group" aria-label={name}>
      <Card gap="md" footer={state.tag !== 'ready' && controls}>
        <Row>
          {video ? (
            <Poster video={video} />
          ) : (
            <IconTile name={kind === 'video' ? 'videocam-outline' : 'image-outline'} />
          )}
          <Stack grow gap="none">
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="small" tone="muted">
              {dotted(video && formatDay(video.date), formatSize(upload.sizeBytes))}
            </Text>
          </Stack>
        </Row>
        <UploadStatus videoId={id} wordsOnly />
      </Card>
    </Stack>
  );
}
