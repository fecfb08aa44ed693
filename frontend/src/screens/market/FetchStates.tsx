import type { ReactElement, ReactNode } from 'react';
import { isOffline } from '@/api/failure';
import { Banner, failureMessage, LoadFailure, Loading } from '@/components';

interface FetchProps {
  error: Error | null;
  refresh: () => unknown;
}

/** In place of something that has not arrived. */
export function NotLoaded({ error, refresh }: FetchProps): ReactElement {
  if (!error) return <Loading />;
  const offline = isOffline(error);
  const message = offline ? undefined : failureMessage(error);
  return <LoadFailure offline={offline} message={message} onRetry={refresh} />;
}

/** Above something that arrived earlier, and could not be read again. */
export function StaleBanner({ error, refresh }: FetchProps): ReactNode {
  if (!error) return null;
  const offline = isOffline(error);
  return (
    <Banner
      tone="amber"
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={offline ? 'You’re offline, so this may be out of date.' : failureMessage(error)}
      action={{ label: 'Refresh', onPress: refresh }}
    />
  );
}
