import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ApiFailure } from '@/api/failure';
import type { Session, SessionState } from '@/core/session/session';
import { runtime } from '@/runtime';
import type { Rider } from '@/runtime/rider';

const SERVER_ERROR_RETRIES = 2;

const RiderContext = createContext<Rider | undefined>(undefined);

export interface SessionView {
  state: SessionState<Rider>;
  session: Session<Rider>;
  takeOver: () => void;
}

/** Suspends for the moment that the app takes to launch. */
export function useSession(): SessionView {
  const app = use(runtime.app());
  return { ...app, state: useStore(app.session.state) };
}

function newQueryClient(): QueryClient {
  // Whether there is signal is found by trying, never taken from the system's opinion.
  const networkMode = 'always';
  const retry = (failures: number, error: Error): boolean =>
    error instanceof ApiFailure && error.kind === 'busy' && failures < SERVER_ERROR_RETRIES;
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode, retry, refetchOnReconnect: true },
      mutations: { networkMode },
    },
  });
}

/** Give it `key={rider.id}`, so that nothing fetched for one rider is shown to the next. */
export function RiderProvider({
  rider,
  children,
}: {
  rider: Rider;
  children: ReactNode;
}): ReactNode {
  const [queries] = useState(newQueryClient);
  return (
    <RiderContext value={rider}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </RiderContext>
  );
}

export function useRider(): Rider {
  const rider = use(RiderContext);
  if (!rider) throw new Error('This screen needs a signed-in rider');
  return rider;
}
