import type { RecordOf } from '@barrel/domain/records/registry';
import { counted } from '@barrel/domain/values/words';
import { daysLeftInTrash, TRASH_DAYS } from '@barrel/domain/video/finding';
import { useMemo, type ReactElement } from 'react';
import { BackHeader, Button, Columns, EmptyState, ListPage, Row, Text } from '@/components';
import { VideoRow } from '@/components/videos';
import { useRider } from '@/context/SessionContext';
import { useRecords } from '@/hooks/useRecords';
import { useDeleteVideos } from './useDeleteVideos';

export function RecentlyDeletedScreen(): ReactElement {
  const { records, sync } = useRider();
  const { erase } = useDeleteVideos();
  const all = useRecords('video');
  const trashed = useMemo(() => all.filter((video) => video.trashed), [all]);

  function restore(videos: RecordOf<'video'>[]): Promise<void> {
    const ids = videos.map(({ id }) => id);
    return records.updateMany('video', ids, { trashed: false });
  }

  const actions = (video: RecordOf<'video'>): ReactElement => (
    <Row gap="sm" wrap>
      <Text variant="small" tone="muted" grow>
        {counted(daysLeftInTrash(video, new Date()), 'day')} left
      </Text>
      <Button small variant="dangerTinted" label="Delete for good" onPress={() => erase([video])} />
      <Button small label="Restore" onPress={() => restore([video])} />
    </Row>
  );

  return (
    <ListPage
      header={<BackHeader title="Recently deleted" subtitle={counted(trashed.length, 'video')} />}
      items={trashed}
      keyOf={(video) => video.id}
      renderItem={(video) => <VideoRow key={video.id} video={video} footer={actions(video)} />}
      onRefresh={() => sync.now()}
      empty={
        <EmptyState
          icon="trash-outline"
          title="Nothing here"
          message={`A video that you delete waits here for ${TRASH_DAYS} days, in case you want it back.`}
        />
      }
      footer={
        trashed.length > 1 && (
          <Columns>
            <Button variant="dangerTinted" label="Delete all" onPress={() => erase(trashed)} />
            <Button variant="tinted" label="Restore all" onPress={() => restore(trashed)} />
          </Columns>
        )
      }
    />
  );
}
