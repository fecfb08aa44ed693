import { KINDS, type RecordOf } from '@barrel/domain/records/registry';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  Button,
  EmptyState,
  Grid,
  IconButton,
  Row,
  SectionLabel,
  Stack,
  Text,
  Touchable,
} from '@/components';
import { Photo, PhotoField } from '@/components/photos';
import { useRider } from '@/context/SessionContext';
import { FormSheet, TextField, useAppForm } from '@/forms';
import { useNewId, useRecords } from '@/hooks/useRecords';
import { space } from '@/theme';

type Picture = RecordOf<'visionItem'>;

const pictureForm = z.object({
  imageUrl: z.string().nullable().pipe(z.string('Choose a picture')),
  caption: KINDS.visionItem.fields.shape.caption,
});

interface SheetProps {
  opened?: Picture;
  /** The place of a new picture. */
  nextOrder: number;
  onClose: () => void;
}

function PictureSheet({ opened, nextOrder, onClose }: SheetProps): ReactElement {
  const { records } = useRider();
  const newId = useNewId();
  const id = opened?.id ?? newId;
  const { imageUrl = null, caption = '', order = nextOrder } = opened ?? {};
  const form = useAppForm(pictureForm, { imageUrl, caption });
  return (
    <FormSheet
      title={opened ? 'Edit picture' : 'Add picture'}
      form={form}
      onSave={(values) => records.saveForm('visionItem', id, opened, { ...values, order })}
      onClose={onClose}
      remove={
        opened && {
          label: 'Delete picture',
          question: 'Take this picture off the board?',
          onConfirm: () => records.remove('visionItem', id),
        }
      }
    >
      <PhotoField control={form.control} name="imageUrl" label="Picture" />
      <TextField control={form.control} name="caption" label="Caption" />
    </FormSheet>
  );
}

export function VisionBoard(): ReactElement {
  const { records } = useRider();
  // Two phones may give two pictures one place, so the id breaks the tie alike on both.
  const pictures = [...useRecords('visionItem')].sort(
    (a, b) => a.order - b.order || (a.id < b.id ? -1 : 1),
  );
  const [sheet, setSheet] = useState<{ opened?: Picture }>();
  const [arranging, setArranging] = useState(false);

  async function move(from: number, to: number): Promise<void> {
    const arranged = [...pictures];
    arranged.splice(to, 0, ...arranged.splice(from, 1));
    for (const [order, picture] of arranged.entries()) {
      if (picture.order !== order) await records.update('visionItem', picture.id, { order });
    }
  }

  return (
    <>
      <SectionLabel
        title="Vision board"
        add={{ label: 'Add picture', onPress: () => setSheet({}) }}
      />
      <Grid>
        {pictures.map((picture, index) => {
          const name = picture.caption || `picture ${index + 1}`;
          return (
            <Stack key={picture.id} gap="none">
              <Touchable
                label={`Edit ${name}`}
                style={styles.tile}
                onPress={() => setSheet({ opened: picture })}
              >
                <Photo photoUrl={picture.imageUrl} label={name} style={styles.square} />
                {picture.caption ? <Text variant="small">{picture.caption}</Text> : null}
              </Touchable>
              {arranging && (
                <Row justify="space-between">
                  <IconButton
                    icon="arrow-back"
                    label={`Move ${name} earlier`}
                    disabled={index === 0}
                    onPress={() => move(index, index - 1)}
                  />
                  <IconButton
                    icon="arrow-forward"
                    label={`Move ${name} later`}
                    disabled={index === pictures.length - 1}
                    onPress={() => move(index, index + 1)}
                  />
                </Row>
              )}
            </Stack>
          );
        })}
      </Grid>
      {pictures.length === 0 && (
        <EmptyState
          compact
          icon="images-outline"
          title="Nothing on the board"
          message="Add pictures of what you are riding for."
        />
      )}
      {(pictures.length > 1 || arranging) && (
        <Button
          variant="secondary"
          label={arranging ? 'Done arranging' : 'Arrange pictures'}
          onPress={() => setArranging(!arranging)}
        />
      )}
      {sheet && (
        <PictureSheet
          {...sheet}
          nextOrder={(pictures.at(-1)?.order ?? -1) + 1}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ tile: { gap: space.xs }, square: { aspectRatio: 1 } });
