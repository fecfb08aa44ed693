import { KINDS } from '@barrel/domain/records/registry';
import { useEffect, type ReactElement } from 'react';
import { z } from 'zod';
import { Banner, Button, Card } from '@/components';
import { TextField, useAppForm, useSubmit } from '@/forms';
import { useKeepTyped } from '@/hooks/useKeepTyped';
import { useProfile } from './useProfile';

const bioForm = z.object({ bio: KINDS.profile.fields.shape.bio });

export function BioCard(): ReactElement {
  const [{ bio }, save] = useProfile();
  const form = useAppForm(bioForm, { bio });
  const { reset, formState } = form;
  const changed = formState.isDirty;
  const { submit, problem } = useSubmit(form, async (values) => {
    await save(values);
    reset(values);
  });
  // A bio that arrives from another device never replaces one that is being typed.
  useEffect(() => {
    if (!changed) reset({ bio });
  }, [bio, changed, reset]);
  useKeepTyped(changed, 'Discard the changes to your bio?');

  return (
    <Card gap="md">
      <TextField
        control={form.control}
        name="bio"
        label="Bio"
        kind="multiline"
        placeholder="What the program or the announcer should say about you"
      />
      {problem && <Banner tone="red" message={problem} />}
      {changed && <Button label="Save bio" onPress={submit} />}
    </Card>
  );
}
