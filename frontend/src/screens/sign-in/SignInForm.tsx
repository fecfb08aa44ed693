import { loginRequest, signupRequest } from '@barrel/domain/sync/accounts';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { ApiFailure } from '@/api/failure';
import { Banner, Button, Stack } from '@/components';
import { useSession } from '@/context/SessionContext';
import { TextField, useAppForm, useSubmit } from '@/forms';

export type Entered = z.input<typeof signupRequest>;

/** Signing in shares the form's values, and has no use for the name. */
const signInFields = loginRequest.extend({ displayName: z.string() });

interface SignInFormProps {
  mode: 'signIn' | 'signUp';
  initial: Entered;
  /** Offers the other mode, and hands over what has been typed so far. */
  onSwitch?: (entered: Entered) => void;
}

export function SignInForm({ mode, initial, onSwitch }: SignInFormProps): ReactElement {
  const { session } = useSession();
  const isNew = mode === 'signUp';
  const form = useAppForm<Entered, Entered>(isNew ? signupRequest : signInFields, initial);
  const [worthRetrying, setWorthRetrying] = useState(false);

  const { submit, saving, problem } = useSubmit(form, async ({ email, password, displayName }) => {
    try {
      await (isNew
        ? session.signUp(email, password, displayName)
        : session.signIn(email, password));
    } catch (error) {
      setWorthRetrying(error instanceof ApiFailure && ['offline', 'busy'].includes(error.kind));
      throw error;
    }
  });

  const { control } = form;
  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;
  return (
    <Stack gap="lg">
      {isNew && (
        <TextField
          control={control}
          name="displayName"
          label="Name"
          kind="name"
          autoComplete="name"
        />
      )}
      <TextField
        control={control}
        name="email"
        label="Email"
        kind="email"
        onSubmit={() => form.setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        label="Password"
        kind="password"
        autoComplete={isNew ? 'new-password' : 'current-password'}
        hint={isNew ? '8 characters or more' : undefined}
        onSubmit={submit}
      />
      {problem && !hasFieldErrors && (
        <Banner
          tone="red"
          message={problem}
          action={worthRetrying ? { label: 'Retry', onPress: submit } : undefined}
        />
      )}
      <Button label={isNew ? 'Sign up' : 'Sign in'} busy={saving} onPress={submit} />
      {onSwitch && (
        <Stack align="center">
          <Button
            small
            variant="plain"
            label={isNew ? 'I already have an account' : 'New here? Create an account'}
            onPress={() => onSwitch(form.getValues())}
          />
        </Stack>
      )}
    </Stack>
  );
}
