/** Browsers allow a service worker only over HTTPS or on localhost. The dev server has none. */
export function prepareOfflineStart(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker
    .register('/app/service-worker.js')
    .catch((error: unknown) => console.warn('The app will need a connection to start.', error));
}
