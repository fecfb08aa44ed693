import { vi } from 'vitest';
import type { Transport } from '@/api/client';
import type { AppProcess } from './fakes/app-process';
import { fakeBackgroundActions } from './fakes/background-actions';
import { fakeFileSystem } from './fakes/file-system';
import { fakeModules } from './fakes/modules';
import type { Phone } from './phone';

const noService = async () => ({ close: async () => {} });

/** Loads the app's real runtime and adapters afresh, as a launch does, over the native fakes. */
export async function loadApp(phone: Phone, app: AppProcess) {
  vi.resetModules();
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', phone.wire.url);
  for (const [name, module] of Object.entries(fakeModules(phone, app))) {
    vi.doMock(name, () => module);
  }
  vi.doMock('react-native-background-actions', () => fakeBackgroundActions(phone, app));
  vi.doMock('expo-file-system', () =>
    fakeFileSystem(app, phone.disk, phone.os === 'ios' ? phone.session : undefined),
  );
  vi.doMock('expo/fetch', () => ({
    fetch: (url: string, init: RequestInit) =>
      app.request((signal) => fetch(url, { ...init, signal }), init.signal),
  }));

  // React Native's own timers and XMLHttpRequest, which stop with the process.
  vi.doMock('@/core/ports', async (original) => ({
    ...(await original<object>()),
    systemClock: app.clock,
  }));
  vi.doMock('@/api/client', async (original) => {
    const client = await original<typeof import('@/api/client')>();
    const httpTransport = (url: string): Transport => {
      const send = client.httpTransport(url, { proxy: false });
      return (request) => {
        if (request.body instanceof ArrayBuffer) app.crash('A chunk was turned into base64');
        return app.request((signal) => send({ ...request, signal }), request.signal);
      };
    };
    return { ...client, httpTransport };
  });

  // The rider's other services have native modules and tests of their own.
  vi.doMock('@/runtime/library', (original) =>
    phone.options.withLibrary ? original() : { openLibrary: noService },
  );
  vi.doMock('@/platform/poster', () => ({ makePoster: () => Promise.reject(new Error('Codec')) }));
  vi.doMock('@/platform/save-original', () => ({}));
  vi.doMock('@/runtime/reminders', () => ({ openReminders: noService }));
  vi.doMock('@/runtime/trips', () => ({ openTrips: noService }));
  vi.doMock('@/runtime/messages', () => ({ openMessages: noService }));

  await import('@/runtime/safety-net');
  return (await import('@/runtime')).runtime;
}
