import type { Page } from '@playwright/test';
import { expect, expectAccessible, shot, test, type Device } from './support';

const DAY_MS = 86_400_000;
const inDays = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString();

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

/** Headless Chromium has nowhere to show a notification, so the page's are collected instead. */
async function collectNotifications({ page, open }: Device, answer: NotificationPermission) {
  const titles: string[] = [];
  await page.exposeFunction('notified', (title: string) => titles.push(title));
  await page.addInitScript(`window.Notification = class {
    static permission = 'default';
    static async requestPermission() { return (this.permission = '${answer}'); }
    constructor(title) { notified(title); }
  }`);
  await open('calendar');
  return titles;
}

async function addPayment(page: Page, day: string) {
  await button(page, 'Add calendar item').click();
  await page.getByLabel('Title').fill('Futurity payment');
  await page.getByRole('radio', { name: 'Payment' }).click();
  await page.getByLabel('Date', { exact: true }).fill(day);
  await page.getByLabel('Time', { exact: true }).fill('17:00');
  await expect(page.getByRole('checkbox', { name: '1 day before' })).toBeChecked();
  await shot(page, 'item-form');
  await button(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name: 'Done: Futurity payment' })).toBeVisible();
}

test('acceptance 5: a payment reminds one day before', async ({ device, page }) => {
  await page.clock.install({ time: '2027-03-01T12:00:00Z' });
  const titles = await collectNotifications(device, 'granted');
  await addPayment(page, '2027-03-12');

  await page.clock.setSystemTime('2027-03-11T22:50:00Z');
  await page.clock.runFor(5000);
  expect(titles).toEqual([]);
  await page.clock.setSystemTime('2027-03-11T23:00:00Z');
  await page.clock.runFor(5000);
  await expect.poll(() => titles).toEqual(['Futurity payment (in 1 day)']);
});

test('denied permission gives the banner and the badge on Home', async ({ device, page }) => {
  await collectNotifications(device, 'denied');
  await addPayment(page, inDays(5).slice(0, 10));
  await expect(shown(page, /Allow notifications in your browser's settings/).last()).toBeVisible();
  await device.openTab('Home');
  await expect(page.getByRole('status').filter({ hasText: 'Reminders are off' })).toBeVisible();
  await expect(shown(page, '1 due')).toBeVisible();
  await shot(page, 'home-denied');
  await shown(page, 'Next up').scrollIntoViewIfNeeded();
  await shot(page, 'home-agenda');
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Done: Futurity payment' }).first().click();
  await expect(shown(page, '1 due')).toBeHidden();
});

test('items are edited, ticked and deleted offline, and follow the preferences', async ({
  rider,
  device,
  page,
}) => {
  const types = ['competition', 'deadline', 'payment', 'horseCare', 'custom'];
  const items = [];
  for (const [n, type] of types.entries()) {
    items.push(
      await rider.create('/calendar-items', {
        type,
        title: `My ${type}`,
        start: inDays(1 + n / 4),
      }),
    );
  }
  await device.open('calendar');
  await page.getByRole('radio', { name: 'Agenda' }).click();
  const ticks = page.getByRole('checkbox', { name: /^Done/ });
  await expect(ticks).toHaveCount(5);
  await device.goOffline();

  await page.getByRole('checkbox', { name: 'Done: My deadline' }).click();
  await shot(page, 'agenda');
  await expectAccessible(page);
  await button(page, /My payment/).click();
  await page.getByLabel('Title').fill('Stall fee');
  await page.getByLabel('End date').fill('2020-01-01');
  await button(page, 'Save').click();
  await expect(shown(page, 'The end is before the start')).toBeVisible();
  await page.getByLabel('End date').fill('');
  await button(page, 'Save').click();
  await button(page, /My custom/).click();
  await button(page, 'Delete item').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(ticks).toHaveCount(4);

  await button(page, 'Calendar preferences').click();
  await page.getByRole('switch', { name: 'Horse care' }).click();
  await page.getByRole('checkbox', { name: '1 week before' }).click();
  await shot(page, 'preferences');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(ticks).toHaveCount(3);

  await device.goOnline();
  await expect
    .poll(async () => (await rider.list('/calendar-items')).reverse())
    .toMatchObject([{}, { done: true }, { title: 'Stall fee', start: items[2].start }, {}]);
  await expect
    .poll(() => rider.ok('GET', `/users/${rider.id}`))
    .toMatchObject({
      reminderDefaults: [1440, 10_080],
      visibleTypes: types.filter((type) => type !== 'horseCare'),
    });
});
