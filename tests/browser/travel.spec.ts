import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import { forecast } from '../support/forecast';
import { expect, expectAccessible, shot, test } from './support';
import { button, expectFigures, fill, radio, save, shownText } from './support/money';

const ARENA = { name: 'Test pen', city: 'Lipan, TX', lat: 32.5, lng: -98.2 };

/** Notes the links that the app opens, and follows none. */
async function catchLinks(page: Page) {
  const links: string[] = [];
  await page.exposeFunction('noteLink', (link: string) => links.push(link));
  await page.addInitScript('window.open = (link) => void window.noteLink(link)');
  return links;
}

async function check(page: Page, name: string) {
  await expectAccessible(page);
  await shot(page, name);
}

test('acceptance 9: a trailer is due once its odometer passes the next service', async ({
  page,
  rider,
}) => {
  await button(page, 'Rigs').click();
  await button(page, 'Add rig').click();
  await radio(page, 'Trailer').click();
  await fill(page, {
    Name: 'Slant',
    Make: 'Featherlite',
    Odometer: '48,000',
    'Purchase price': '$24,500',
  });
  await check(page, 'rig-form');
  await save(page);
  await button(page, /^Slant/).click();
  await button(page, 'Add service').click();
  await fill(page, { Service: 'Bearings', Cost: '180', 'Next due at odometer': '50000' });
  await check(page, 'service-form');
  await save(page);
  await expect(shownText(page, '50,000 mi')).toBeVisible();
  await expect(shownText(page, 'Service due')).toHaveCount(0);

  await button(page, 'Update odometer').click();
  await fill(page, { Odometer: '50100' });
  await save(page);
  await expect(shownText(page, 'Bearings was due at 50,000 mi.')).toBeVisible();
  await check(page, 'rig');
  await page.goBack();
  await expect(shownText(page, 'Service due')).toBeVisible();
  await check(page, 'rigs');
  await expect.poll(() => rider.list('/transactions')).toMatchObject([{ amount: 180 }]);
});

test('acceptance 12: a GPS trip from Navigate is recorded, through a reload, and reported', async ({
  newDevice,
  rider,
}) => {
  const arena = await rider.create('/arenas', ARENA);
  const geolocation = { latitude: 32.2, longitude: -98.2, accuracy: 5 };
  const { page, context, open } = await newDevice(rider, {
    permissions: ['geolocation'],
    geolocation,
  });
  const date = await page.evaluate(() => new Date().toLocaleDateString('en-CA'));
  await rider.create('/transactions', { kind: 'expense', category: 'fuel', amount: 20.8, date });
  const links = await catchLinks(page);
  await open(`arenas/${arena.id}`);
  await expect(shownText(page, 'Weather unavailable')).toBeVisible();
  await button(page, 'Navigate').click();
  await fill(page, { Purpose: 'Jackpot' });
  await check(page, 'start-trip');
  await button(page, 'Start trip').click();
  await expect.poll(() => links).toEqual([expect.stringContaining('destination=32.5%2C-98.2')]);

  await open('travel');
  for (const [latitude, miles] of [
    [32.3, '6.9'],
    [32.4, '13.8'],
    [32.5, '20.8'],
  ] as const) {
    await expect(page.getByTestId('trip-miles')).toBeVisible();
    await context.setGeolocation({ ...geolocation, latitude });
    await expect(page.getByTestId('trip-miles')).toHaveText(miles);
  }
  await check(page, 'live-trip');
  await open();
  await button(page, 'Open trip').click();
  await button(page, 'End trip').click();
  await expect(button(page, /^Test pen/)).toContainText('20.8 mi');

  await button(page, 'Fuel and travel report').click();
  await expectFigures(page, { Miles: '20.8', Spent: '$20.80', 'Per mile': '$1.00' });
  await check(page, 'travel-report');
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain(`trip,${date},,Test pen,Jackpot,,,20.8`);
});

test('with location denied, GPS is off with the reason and the odometer counts', async ({
  newDevice,
  rider,
}) => {
  await rider.create('/rigs', { kind: 'truck', name: 'Dually', odometer: 900 });
  const { page, open } = await newDevice(rider, { permissions: [] });
  await open('travel');
  await button(page, 'Start a trip').click();
  await expect(shownText(page, 'GPS is off because location is denied')).toBeVisible();
  await expect(radio(page, 'GPS')).toBeDisabled();
  await fill(page, { 'Odometer now': '1,000' });
  await button(page, /^Rig:/).click();
  await radio(page, 'Dually').click();
  await button(page, 'Start trip').click();

  await button(page, 'End trip').click();
  await fill(page, { 'Odometer now': '999' });
  await button(page, 'Save').click();
  await expect(shownText(page, 'The end reading is below the start')).toBeVisible();
  await fill(page, { 'Odometer now': '1182' });
  await save(page);
  await button(page, /^Trip.*182 mi/).click();
  await fill(page, { 'Odometer at end': '1180' });
  await check(page, 'trip-form');
  await save(page);
  await expect.poll(() => rider.list('/trips')).toMatchObject([{ miles: 180, mode: 'manual' }]);
  expect(await rider.list('/rigs')).toMatchObject([{ odometer: 1182 }]);
});

const withWeather = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  serverOptions: async ({}, provide) => {
    const mock = createServer((_, response) => response.end(JSON.stringify(forecast)));
    await once(mock.listen(0, '127.0.0.1'), 'listening');
    await provide({
      env: { WEATHER_URL: `http://127.0.0.1:${(mock.address() as AddressInfo).port}` },
    });
    mock.close().closeAllConnections();
  },
});

withWeather('an arena shows its weather', async ({ device, page, rider }) => {
  const arena = await rider.create('/arenas', ARENA);
  await device.open(`arenas/${arena.id}`);
  await expect(shownText(page, '72°F · Partly cloudy')).toBeVisible();
  await expect(shownText(page, 'Thunderstorms · 64° / 41°')).toBeVisible();
  await check(page, 'arena-weather');
});
