import type { ReactElement } from 'react';
import { isOffline } from '@/api/failure';
import { Banner, failureMessage } from '@/components';
import { useSyncStatus } from '@/hooks/useRecords';
import { useNav } from '@/navigation';
import { useSessionExpired } from '@/screens/sign-in/useSessionExpired';

/** Why changes are not reaching the server. Draws nothing when they are. */
export function SyncProblem(): ReactElement | null {
  const { problem } = useSyncStatus();
  const nav = useNav();
  if (useSessionExpired()) {
    return (
      <Banner
        tone="amber"
        icon="lock-closed-outline"
        title="Session ended"
        message="Sign in again to send your changes and videos. Nothing is lost."
        action={{ label: 'Sign in', onPress: () => nav.navigate('SignInAgain') }}
      />
    );
  }
  if (!problem) return null;
  return isOffline(problem) ? (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      message="You’re offline. Changes are saved here and sent when you have signal."
    />
  ) : (
    <Banner tone="amber" title="Not synced" message={failureMessage(problem)} />
  );
}
