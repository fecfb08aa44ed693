import type { RecordOf } from '@barrel/domain/records/registry';
import { seasonRange } from '@barrel/domain/rules/season';
import { formatDay } from '@barrel/domain/values/day';
import { counted } from '@barrel/domain/values/words';
import { filterVideos } from '@barrel/domain/video/finding';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Button, Columns, EmptyState, IconButton, ListPage, TabHeader } from '@/components';
import { VideoRow } from '@/components/videos';
import { useRider } from '@/context/SessionContext';
import { useRunOf, useVideos } from '@/hooks/useLibrary';
import { useUser } from '@/hooks/useRecords';
import { UploadsLine } from '@/screens/uploads/UploadsLine';
import { AddVideoSheet } from './AddVideoSheet';
import { FilingSheet } from './FilingSheet';
import { LibraryMenu } from './LibraryMenu';
import { useDeleteVideos } from './useDeleteVideos';
import { VideoFilters, type Choices } from './VideoFilters';

type Video = RecordOf<'video'>;

const dayFilmed = (video: Video): string => video.date;

export function VideosScreen(): ReactElement {
  const { sync } = useRider();
  const { seasonStartMonth } = useUser();
  const { trash } = useDeleteVideos();
  const [choices, setChoices] = useState<Choices>({});
  const [selection, setSelection] = useState<ReadonlySet<string>>();
  const [sheet, setSheet] = useState<'add' | 'menu'>();
  // Held apart from the selection, since filing can take a video out of the filtered list.
  const [filing, setFiling] = useState<string[]>();
  const all = useVideos();
  const runOf = useRunOf();
  const shown = useMemo(() => {
    const season = choices.season ? seasonRange(choices.season, seasonStartMonth) : null;
    return filterVideos(all, { ...choices, season }, runOf);
  }, [all, choices, seasonStartMonth, runOf]);
  const selected = selection ? shown.filter(({ id }) => selection.has(id)) : [];

  const toggle = useCallback((videoId: string) => {
    setSelection((before) => {
      const after = new Set(before);
      if (!after.delete(videoId)) after.add(videoId);
      return after;
    });
  }, []);
  const stopSelecting = (): void => setSelection(undefined);
  const add = { label: 'Add video', onPress: () => setSheet('add') };
  const isAll = selected.length === shown.length;

  const header = selection ? (
    <TabHeader
      title={`${selected.length} selected`}
      subtitle="Tap the videos to file or delete"
      actions={
        <>
          <Button
            small
            variant="plain"
            label={isAll ? 'None' : 'All'}
            spokenLabel={isAll ? 'Select none' : 'Select all'}
            onPress={() => setSelection(new Set(isAll ? [] : shown.map(({ id }) => id)))}
          />
          <IconButton icon="close" variant="inset" label="Stop selecting" onPress={stopSelecting} />
        </>
      }
    />
  ) : (
    <TabHeader
      title="Videos"
      subtitle={
        (shown.length < all.length ? `${shown.length} of ` : '') + counted(all.length, 'video')
      }
      add={add}
      actions={
        <>
          {shown.length > 0 && (
            <IconButton
              icon="checkmark-circle-outline"
              label="Select videos"
              onPress={() => setSelection(new Set())}
            />
          )}
          <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setSheet('menu')} />
        </>
      }
    />
  );

  const footer = selection && (
    <Columns>
      <Button
        variant="dangerTinted"
        icon="trash-outline"
        label="Delete"
        disabled={selected.length === 0}
        onPress={async () => (await trash(selected)) && stopSelecting()}
      />
      <Button
        icon="folder-outline"
        label="File"
        disabled={selected.length === 0}
        onPress={() => setFiling(selected.map(({ id }) => id))}
      />
    </Columns>
  );

  return (
    <>
      <ListPage
        width="form"
        header={header}
        footer={footer}
        items={shown}
        keyOf={(video) => video.id}
        sectionOf={dayFilmed}
        sectionTitle={(day) => formatDay(day, 'EEEE, MMM d, yyyy')}
        renderItem={(video) => (
          <VideoRow
            withoutDay
            video={video}
            selected={selection?.has(video.id)}
            onSelect={toggle}
          />
        )}
        onRefresh={() => sync.now()}
        top={
          <>
            <UploadsLine />
            {all.length > 0 && <VideoFilters videos={all} value={choices} onChange={setChoices} />}
          </>
        }
        empty={
          all.length > 0 ? (
            <EmptyState
              icon="funnel-outline"
              title="No videos match"
              message="Try another horse, arena, season or division."
              action={{ label: 'Show all', onPress: () => setChoices({}) }}
            />
          ) : (
            <EmptyState
              icon="videocam-outline"
              title="No videos yet"
              message="Record a run or bring in the ones you have. Each is filed by day, horse and arena."
              action={{ ...add, label: 'Add your first video' }}
            />
          )
        }
      />
      {sheet === 'add' && <AddVideoSheet onClose={() => setSheet(undefined)} />}
      {sheet === 'menu' && <LibraryMenu onClose={() => setSheet(undefined)} />}
      {filing && (
        <FilingSheet
          videoIds={filing}
          onClose={() => {
            setFiling(undefined);
            stopSelecting();
          }}
        />
      )}
    </>
  );
}
