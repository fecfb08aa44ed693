import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { startTestServer, type TestRider, type TestServer } from '../../support/server';
import { openDevice, type Account, type Device, type DeviceOptions } from './device';

export { expect };
export { fillSignIn, type Device } from './device';
export { expectAccessible, shot } from './inspect';

const webRoot = fileURLToPath(new URL('../../../dist/web', import.meta.url));

interface Fixtures {
  /** Set with `test.use({ serverOptions: { env: { … } } })`. */
  serverOptions: NonNullable<Parameters<typeof startTestServer>[0]>;
  /** The real backend, empty at the start of each test. `server.signUp()` makes more riders. */
  server: TestServer;
  /** An account, and an API client signed in to it. */
  rider: TestRider;
  /** Another phone: on Home when given an account, and otherwise on a blank page. */
  newDevice: (account?: Account | null, options?: DeviceOptions) => Promise<Device>;
  /** The rider's phone, signed in and on Home. `page` is its page. */
  device: Device;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    if (!existsSync(webRoot)) throw new Error('Build the app first: npm run build:web');
    const server = await startTestServer({ webRoot, ...serverOptions });
    await provide(server);
    await server.close();
  },

  rider: async ({ server }, provide) => provide(await server.signUp('Casey Rider')),

  newDevice: async ({ browser, server }, provide) => {
    const devices: Device[] = [];
    await provide(async (account, options) => {
      const device = await openDevice(browser, { serverUrl: server.url, ...options });
      devices.push(device);
      if (account) await device.signIn(account);
      return device;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(devices.flatMap((device) => device.faults)).toEqual([]);
  },

  device: async ({ newDevice, rider }, provide) => provide(await newDevice(rider)),

  page: ({ device }, provide) => provide(device.page),
});
