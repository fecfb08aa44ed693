import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Field, type Bound } from '@/forms';
import type { PhotoSource } from '@/platform/photo-picker';
import { Button } from '../Button';
import { Row, Stack } from '../Layout';
import { Photo } from './Photo';
import { usePickPhoto } from './usePickPhoto';

/** Holds `/photos/<id>` or null. The server drops a photo that no record comes to name. */
export function PhotoField<Typed extends FieldValues, Saved>({
  control,
  name,
  label,
  hint,
}: Bound<Typed, Saved>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const pickPhoto = usePickPhoto();

  async function pick(source: PhotoSource): Promise<void> {
    const photoUrl = await pickPhoto(source);
    if (photoUrl) field.onChange(photoUrl);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row gap="lg">
        <Photo photoUrl={field.value} label={label} style={styles.preview} />
        <Stack grow gap="none">
          <Button
            small
            variant="tinted"
            icon="camera-outline"
            label="Take photo"
            onPress={() => pick('camera')}
          />
          <Button
            small
            variant="tinted"
            icon="images-outline"
            label="Choose photo"
            onPress={() => pick('library')}
          />
          {field.value ? (
            <Button
              small
              variant="dangerTinted"
              icon="trash-outline"
              label="Remove photo"
              onPress={() => field.onChange(null)}
            />
          ) : null}
        </Stack>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ preview: { width: 132, height: 132 } });
