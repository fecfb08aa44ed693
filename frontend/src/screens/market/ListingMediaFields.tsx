import { LISTING_LIMITS } from '@barrel/domain/market/listings';
import type { RecordOf } from '@barrel/domain/records/registry';
import { formatDay } from '@barrel/domain/values/day';
import { dotted } from '@barrel/domain/values/words';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { Button, Grid, IconButton, PickerSheet, RecordRow, Row, Stack, Text } from '@/components';
import { Photo, usePickPhoto } from '@/components/photos';
import { useRider } from '@/context/SessionContext';
import { Field } from '@/forms';
import { useRecords } from '@/hooks/useRecords';
import type { listingForm } from './listing-form';

interface MediaFieldProps {
  control: Control<z.input<typeof listingForm>, unknown, z.output<typeof listingForm>>;
}

export function PhotosField({ control }: MediaFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'photoUrls' });
  const pickPhoto = usePickPhoto();
  const photos = field.value ?? [];
  const without = (url: string): string[] => photos.filter((each) => each !== url);

  async function add(): Promise<void> {
    const url = await pickPhoto();
    if (url) field.onChange([...without(url), url]);
  }

  return (
    <Field label="Photos" error={fieldState.error?.message}>
      {photos.length > 0 && (
        <Grid>
          {photos.map((url, index) => (
            <Stack key={url} gap="none">
              <Photo photoUrl={url} label={`Photo ${index + 1}`} />
              <Row justify="space-between" gap="none">
                {index === 0 ? (
                  <Text variant="smallStrong">Cover</Text>
                ) : (
                  <IconButton
                    icon="star-outline"
                    label={`Make photo ${index + 1} the cover`}
                    onPress={() => field.onChange([url, ...without(url)])}
                  />
                )}
                <IconButton
                  icon="trash-outline"
                  tone="red"
                  label={`Remove photo ${index + 1}`}
                  onPress={() => field.onChange(without(url))}
                />
              </Row>
            </Stack>
          ))}
        </Grid>
      )}
      {photos.length < LISTING_LIMITS.photos && (
        <Button variant="tinted" icon="camera-outline" label="Add photo" onPress={add} />
      )}
    </Field>
  );
}

export function VideosField({ control }: MediaFieldProps): ReactElement {
  const { records } = useRider();
  const { field, fieldState } = useController({
    control,
    name: 'videoIds',
    // A video meets the need that the photos' field asked about.
    rules: { deps: 'photoUrls' },
  });
  const horseId = useWatch({ control, name: 'horseId' });
  const videos = useRecords('video');
  const [picking, setPicking] = useState(false);
  const chosen = field.value ?? [];
  const offered = videos
    .filter((video) => !video.trashed && !chosen.includes(video.id))
    .sort((a, b) => Number(b.horseId === horseId) - Number(a.horseId === horseId));

  function describe(video: RecordOf<'video'> | undefined): { label: string; detail: string } {
    if (!video || video.trashed) return { label: 'Video', detail: 'Not in your log' };
    return {
      label: dotted(records.get('horse', video.horseId)?.name, formatDay(video.date)),
      detail: dotted(
        records.get('arena', video.arenaId)?.name,
        video.notes.slice(0, 60),
        video.status !== 'ready' && 'Shown once it has uploaded',
      ),
    };
  }

  return (
    <Field
      label="Videos"
      hint={
        offered.length + chosen.length === 0
          ? 'Videos that you add to your log can be shown here.'
          : 'Buyers get a copy without its location or your notes.'
      }
      error={fieldState.error?.message}
    >
      {chosen.map((id) => {
        const { label, detail } = describe(records.get('video', id));
        const remove = (): void => field.onChange(chosen.filter((each) => each !== id));
        return (
          <RecordRow
            key={id}
            icon="videocam-outline"
            title={label}
            subtitle={detail}
            actions={<IconButton icon="close" label={`Remove video ${label}`} onPress={remove} />}
          />
        );
      })}
      {offered.length > 0 && chosen.length < LISTING_LIMITS.videos && (
        <Button
          variant="tinted"
          icon="videocam-outline"
          label="Add video from log"
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <PickerSheet
          title="Your videos"
          options={offered.map((video) => ({ value: video.id, ...describe(video) }))}
          value={null}
          onChange={(id) => id && field.onChange([...chosen, id])}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
