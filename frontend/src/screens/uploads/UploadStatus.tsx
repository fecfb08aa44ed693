import type { ReactElement } from 'react';
import { Button, ProgressBar, Row, Stack, Text } from '@/components';
import { useRider } from '@/context/SessionContext';
import type { Upload } from '@/core/uploads';
import { useUpload } from '@/hooks/useUploads';
import { useUploadWords } from './useUploadWords';

interface UploadStatusProps {
  videoId: string;
  /** Leaves the button out, for use inside something that is itself pressed. */
  wordsOnly?: boolean;
}

/** The one step that gets a stuck upload going, if there is one. */
export function UploadRemedy({ upload }: { upload: Upload }): ReactElement | null {
  const { queue } = useRider().uploads;
  const { id, state } = upload;
  if (state.tag === 'failed') {
    return <Button small icon="refresh" label="Retry" onPress={() => queue.retry(id)} />;
  }
  if (state.tag === 'paused') {
    return <Button small icon="play" label="Resume" onPress={() => queue.resume(id)} />;
  }
  if (state.tag === 'waiting' && state.on === 'wifi') {
    return <Button small label="Send this one now" onPress={() => queue.sendNow(id)} />;
  }
  return null;
}

export function UploadStatus({ videoId, wordsOnly }: UploadStatusProps): ReactElement | null {
  const upload = useUpload(videoId);
  const words = useUploadWords(videoId);
  if (!words) return null;
  const { line, tone, detail } = words;
  const hasBar = upload && upload.state.tag !== 'deleted' && upload.state.tag !== 'ready';
  const ink = tone === 'neutral' ? 'muted' : tone;
  return (
    <Stack gap="xs">
      {hasBar && (
        <ProgressBar
          value={upload.sentBytes / upload.sizeBytes}
          label="Upload progress"
          tone={tone === 'blue' ? 'blue' : 'neutral'}
        />
      )}
      <Text variant="smallStrong" tone={ink} tabular>
        {line}
      </Text>
      {detail ? <Text variant="small">{detail}</Text> : null}
      {upload && !wordsOnly && (
        <Row>
          <UploadRemedy upload={upload} />
        </Row>
      )}
    </Stack>
  );
}
