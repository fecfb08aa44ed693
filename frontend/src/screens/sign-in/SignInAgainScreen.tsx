import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { BackHeader, Page, Text } from '@/components';
import { useUser } from '@/hooks/useRecords';
import { useNav } from '@/navigation';
import { SignInForm } from './SignInForm';
import { useSessionExpired } from './useSessionExpired';

export function SignInAgainScreen(): ReactElement {
  const { email } = useUser();
  const nav = useNav();
  const expired = useSessionExpired();
  const focused = useIsFocused();

  useEffect(() => {
    if (focused && !expired) nav.goBack();
  }, [focused, expired, nav]);

  return (
    <Page width="narrow" gap="xxl" header={<BackHeader title="Sign in again" />}>
      <Text tone="muted">
        Your session has ended. Everything you saved is still on this device, and will be sent once
        you sign in.
      </Text>
      <SignInForm mode="signIn" initial={{ email, password: '', displayName: '' }} />
    </Page>
  );
}

/** Opens that screen over whatever the rider is doing, which is still there when she comes back. */
export function SignInAgainPrompt(): null {
  const nav = useNav();
  const expired = useSessionExpired();
  useEffect(() => {
    if (expired) nav.navigate('SignInAgain');
  }, [expired, nav]);
  return null;
}
