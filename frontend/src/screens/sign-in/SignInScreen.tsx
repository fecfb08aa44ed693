import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Page, Stack, Text } from '@/components';
import { SignInForm, type Entered } from './SignInForm';

const logo: number = require('../../../assets/logo.png');

export function SignInScreen(): ReactElement {
  const [mode, setMode] = useState<'signIn' | 'signUp'>('signIn');
  const [entered, setEntered] = useState<Entered>({ displayName: '', email: '', password: '' });
  return (
    <Page centered width="narrow" gutter="xxl" gap="huge">
      <Stack align="center">
        <Image
          source={logo}
          accessibilityLabel="Three barrels and the cloverleaf"
          style={styles.logo}
        />
        <Text role="heading" variant="display" align="center">
          Barrel Racing Record
        </Text>
        <Text variant="label" tone="muted" align="center">
          Every horse, every run, every dollar
        </Text>
      </Stack>
      <SignInForm
        key={mode}
        mode={mode}
        initial={entered}
        onSwitch={(typed) => {
          setEntered(typed);
          setMode(mode === 'signIn' ? 'signUp' : 'signIn');
        }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ logo: { width: 112, height: 112 } });
