import { formatDay } from '@barrel/domain/values/day';
import { dotted } from '@barrel/domain/values/words';
import type { ReactElement } from 'react';
import { ActionTile, Columns, Sheet, Text } from '@/components';
import { useRecord } from '@/hooks/useRecords';
import { AddedSheet } from './AddedSheet';
import { useAddVideos, type AddOptions } from './useAddVideos';

export function AddVideoSheet({
  onClose,
  ...options
}: AddOptions & { onClose: () => void }): ReactElement {
  const { batch, add } = useAddVideos(options);
  const run = useRecord('run', options.links?.runId);
  const { horseId, arenaId } = run ?? options.links ?? {};
  const horse = useRecord('horse', horseId);
  const arena = useRecord('arena', arenaId);
  const filedUnder = dotted(horse?.name, arena?.name, run && formatDay(run.date));

  if (batch) return <AddedSheet batch={batch} onClose={onClose} />;
  return (
    <Sheet title="Add video" onClose={onClose}>
      <Text tone="muted">
        {filedUnder
          ? `It will be filed under ${filedUnder}.`
          : 'Choose as many as you like. Each is filed under the day it was filmed.'}
      </Text>
      <Columns>
        <ActionTile
          tone="blue"
          icon="videocam-outline"
          label="Record"
          onPress={async () => (await add('camera')) && onClose()}
        />
        <ActionTile
          tone="blue"
          icon="images-outline"
          label="Choose from library"
          onPress={async () => (await add('library')) && onClose()}
        />
      </Columns>
    </Sheet>
  );
}
