import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { openGate } from './gate';

export interface Account {
  email: string;
  password: string;
}

export interface DeviceOptions extends BrowserContextOptions {
  /** Something that stands in front of the server, such as a simulated bad link. */
  serverUrl?: string;
}

export async function fillSignIn(page: Page, { email, password }: Account) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** One phone: a browser profile of its own, with its own connection to the server. */
export async function openDevice(
  browser: Browser,
  { serverUrl, ...options }: DeviceOptions & { serverUrl: string },
) {
  const gate = await openGate(serverUrl);
  const context = await browser.newContext({ ...options, baseURL: gate.url });
  const faults: string[] = [];
  context.on('weberror', (event) => faults.push(`Page error: ${event.error().stack}`));
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== gate.url) {
      faults.push(`Request to another origin: ${request.url()}`);
    }
  });
  const page = await context.newPage();

  /** Loads the app afresh at a path under /app/, such as 'horses'. That also starts a sync. */
  const open = (path = '') => page.goto(`/app/${path}`);

  return {
    page,
    context,
    gate,
    url: gate.url,
    /** Uncaught errors and requests to other origins. Any of them fails the test. */
    faults,
    open,
    async signIn(account: Account) {
      await open();
      await fillSignIn(page, account);
      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    },
    openTab: (name: string) => page.getByRole('tab', { name, exact: true }).last().click(),
    /** No signal, and the browser knows it. The app can still be reloaded. */
    async goOffline() {
      // Not `controller`: a page that was loading while the worker activated never gets one.
      const workerState = async () =>
        (await navigator.serviceWorker.getRegistration())?.active?.state;
      await expect.poll(() => page.evaluate(workerState)).toBe('activated');
      gate.shut();
      await context.setOffline(true);
    },
    async goOnline() {
      gate.open();
      await context.setOffline(false);
    },
    async close() {
      await context.close();
      await gate.close();
    },
  };
}

export type Device = Awaited<ReturnType<typeof openDevice>>;
