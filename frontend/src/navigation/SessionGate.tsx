import { useState, type ReactElement } from 'react';
import { EmptyState, failureMessage, LoadFailure, Loading, Page } from '@/components';
import { RiderProvider, useSession } from '@/context/SessionContext';
import { SignInAgainPrompt } from '@/screens/sign-in/SignInAgainScreen';
import { SignInScreen } from '@/screens/sign-in/SignInScreen';
import { Navigator } from './Navigator';

export function Launching(): ReactElement {
  return (
    <Page centered>
      <Loading label="Opening your records" />
    </Page>
  );
}

/** Shows the app to a signed-in rider, and otherwise whatever stands in the way. */
export function SessionGate(): ReactElement {
  const { state, session, takeOver } = useSession();
  // The address bar still names the screen where the last rider signed out.
  const [wasSignedOut, setWasSignedOut] = useState(false);
  if (state.phase === 'signedOut' && !wasSignedOut) setWasSignedOut(true);

  switch (state.phase) {
    case 'loading':
      return <Launching />;
    case 'signedOut':
      return <SignInScreen />;
    case 'elsewhere':
      return (
        <Page centered width="narrow">
          <EmptyState
            icon="browsers-outline"
            title="Open in another tab"
            message="Your records can be open in only one tab at a time."
            action={{ label: 'Use this tab', onPress: takeOver }}
          />
        </Page>
      );
    case 'unreadable':
      return (
        <Page centered width="narrow">
          <LoadFailure
            title="Couldn’t open your records"
            message={failureMessage(state.error)}
            onRetry={() => session.restore()}
          />
        </Page>
      );
    case 'signedIn':
      return (
        <RiderProvider key={state.rider.id} rider={state.rider}>
          <Navigator startAtHome={wasSignedOut}>
            <SignInAgainPrompt />
          </Navigator>
        </RiderProvider>
      );
  }
}
