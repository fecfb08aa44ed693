import type { Connection, NetworkMonitor } from '@/core/ports';

/** Where there is a `navigator.connection`, NetInfo ignores the `online` and `offline` events. */
export async function watchNetwork(): Promise<NetworkMonitor> {
  const link = (navigator as { connection?: EventTarget & { type?: string } }).connection;
  const current = (): Connection => ({
    online: navigator.onLine,
    metered: link?.type === 'cellular',
  });
  return {
    current,
    subscribe(listener) {
      const listening = new AbortController();
      const tell = (): void => listener(current());
      window.addEventListener('online', tell, listening);
      window.addEventListener('offline', tell, listening);
      link?.addEventListener('typechange', tell, listening);
      return () => listening.abort();
    },
  };
}
