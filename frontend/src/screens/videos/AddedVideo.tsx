import type { RecordOf } from '@barrel/domain/records/registry';
import { formatOfficialTime } from '@barrel/domain/rules/run-result';
import { dotted } from '@barrel/domain/values/words';
import { useState, type ReactElement } from 'react';
import { Button, Chips, Row, Stack, Text } from '@/components';
import { VideoRow } from '@/components/videos/VideoRow';
import { useRider } from '@/context/SessionContext';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { UploadStatus } from '@/screens/uploads/UploadStatus';
import { useRefile } from './useRefile';

interface AddedVideoProps {
  videoId: string;
  isSuggested: boolean;
  isDayKnown: boolean;
  onChange: () => void;
}

/** One tap for the day's runs, where the app could not tell which it is. */
function RunChoice({ video }: { video: RecordOf<'video'> }): ReactElement | null {
  const { records } = useRider();
  const refile = useRefile([video]);
  const runs = useRecords('run').filter(({ date }) => date === video.date);
  if (runs.length === 0 || (runs.length === 1 && video.runId)) return null;
  return (
    <Chips
      wrap
      label="Which run is it?"
      value={video.runId}
      options={runs.map((run) => ({
        value: run.id,
        label: dotted(records.get('horse', run.horseId)?.name, formatOfficialTime(run.timeSec)),
      }))}
      onChange={(runId) => refile({ runId })}
    />
  );
}

export function AddedVideo({
  videoId,
  isSuggested,
  isDayKnown,
  onChange,
}: AddedVideoProps): ReactElement | null {
  const video = useRecord('video', videoId);
  const [asAdded] = useState(video);
  if (!video) return null;
  const isUntouched = (['date', 'horseId', 'runId', 'arenaId'] as const).every(
    (field) => video[field] === asAdded?.[field],
  );
  const isDayGuessed = !isDayKnown && !video.runId && video.date === asAdded?.date;
  const advice = isDayGuessed
    ? 'The file has no date, so check the day.'
    : isUntouched && isSuggested && 'Suggested from when and where it was filmed.';
  return (
    <VideoRow
      video={video}
      footer={
        <>
          <RunChoice video={video} />
          <Row>
            <Stack grow gap="xs">
              {advice ? <Text variant="small">{advice}</Text> : null}
              {video.status !== 'ready' && <UploadStatus videoId={videoId} />}
            </Stack>
            <Button
              small
              variant="tinted"
              label={video.horseId ? 'Change' : 'File it'}
              onPress={onChange}
            />
          </Row>
        </>
      }
    />
  );
}
