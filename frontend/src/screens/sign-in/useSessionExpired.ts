import { useSession } from '@/context/SessionContext';

export function useSessionExpired(): boolean {
  const { state } = useSession();
  return state.phase === 'signedIn' && state.expired;
}
