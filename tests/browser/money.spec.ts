import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, shot, test } from './support';
import { button, expectFigures, fill, radio, save } from './support/money';

const HEADER = '\uFEFFdate,kind,category,amount,horse,rig,note';
const YEAR = new Date().getFullYear();

async function exportedLines(page: Page, choose?: () => Promise<void>) {
  await button(page, 'Export CSV').click();
  await choose?.();
  const download = page.waitForEvent('download');
  await button(page, 'Save CSV').click();
  return (await readFile(await (await download).path(), 'utf8')).split('\r\n').slice(0, -1);
}

async function pick(page: Page, picker: RegExp, option: string) {
  await button(page, picker).last().click();
  await radio(page, option).click();
}

test('acceptance 8: three expenses export as a header and three rows, offline', async ({
  page,
  device,
  rider,
}) => {
  await rider.create('/horses', { name: 'Señorita' });
  await rider.create('/rigs', { kind: 'truck', name: 'Dually' });
  await device.open('horses');
  await expect(button(page, /^Señorita/)).toBeVisible();
  await device.goOffline();
  await device.openTab('Money');
  await shot(page, 'money-empty');
  expect(await exportedLines(page)).toEqual([HEADER]);

  const expenses = [
    ['Feed', '$1,250.50', 'Hay, 100 bales', /^Horse:/, 'Señorita'],
    ['Fuel', '80,25', '=1+1', /^Rig:/, 'Dually'],
    ['Vet', '45', '', /^Horse:/, 'No horse'],
  ] as const;
  for (const [day, [category, Amount, Note, picker, option]] of expenses.entries()) {
    await button(page, 'Add transaction').click();
    await fill(page, { Amount, Note, Date: `${YEAR}-01-0${day + 1}` });
    await radio(page, category).click();
    if (day === 0) await shot(page, 'transaction');
    await pick(page, picker, option);
    await save(page);
  }
  await expectFigures(page, { Expenses: '$1,375.75', Net: '-$1,375.75' });
  await expectAccessible(page);
  await shot(page, 'money');
  expect(await exportedLines(page, () => shot(page, 'export'))).toEqual([
    HEADER,
    `${YEAR}-01-01,expense,feed,1250.50,Señorita,,"Hay, 100 bales"`,
    `${YEAR}-01-02,expense,fuel,80.25,,Dually,"'=1+1"`,
    `${YEAR}-01-03,expense,vet,45.00,,,`,
  ]);

  await pick(page, /^Horse/, 'Señorita');
  await expectFigures(page, { Expenses: '$1,250.50' });
  await pick(page, /^Category/, 'Fuel');
  await button(page, 'Show all').click();
  await expectFigures(page, { Expenses: '$1,375.75' });
  await device.goOnline();
  await expect.poll(() => rider.list('/transactions')).toHaveLength(3);
});

test('a season that starts in October, where a sale is income and not earnings', async ({
  page,
  device,
  rider,
}) => {
  await page.clock.setSystemTime('2026-11-15T12:00:00Z');
  await rider.ok('PUT', `/users/${rider.id}`, { ...rider.user, seasonStartMonth: 10 });
  const { id: horseId } = await rider.create('/horses', { name: 'Dusty', archived: true });
  await rider.create('/runs', { horseId, date: '2026-09-30', winnings: 100 });
  await rider.create('/runs', { horseId, date: '2026-10-01', winnings: 200, fee: 50 });
  const sale = { kind: 'income', category: 'sale', amount: 8000, date: '2027-02-01', horseId };
  await rider.create('/transactions', sale);

  await device.open(`horses/${horseId}`);
  await expectFigures(page, { '2026–27 season': '$200.00', Lifetime: '$300.00' });
  await device.open('home');
  await expectFigures(page, { Earnings: '$200.00', Expenses: '$50.00' });
  await expect(button(page, /^Season net/)).toContainText('$8,150.00');
  await button(page, /^Season net/).click();
  await expectFigures(page, { Income: '$8,200.00' });
  await pick(page, /^Season/, '2025–26');
  await expectFigures(page, { Income: '$100.00' });

  const days = async (choose?: () => Promise<void>) =>
    (await exportedLines(page, choose)).slice(1).map((line) => line.slice(0, 10));
  expect(await days()).toEqual(['2026-09-30']);
  expect(
    await days(async () => {
      await radio(page, 'Calendar year').click();
      await radio(page, '2026').click();
    }),
  ).toEqual(['2026-09-30', '2026-10-01', '2026-10-01']);
  expect(
    await days(async () => {
      await radio(page, 'Dates').click();
      await fill(page, { From: '2027-02-01' });
      await button(page, 'Save CSV').click();
      await expect(page.getByText('The end is before the start')).toBeVisible();
      await fill(page, { To: '2027-02-01' });
    }),
  ).toEqual(['2027-02-01']);
});

test('a transaction saved outside the filters is shown, and can be edited and deleted', async ({
  page,
  device,
  rider,
}) => {
  await device.openTab('Money');
  await button(page, 'Add transaction').click();
  await radio(page, 'Income').click();
  await fill(page, { Amount: '500', Date: '2020-03-03' });
  await button(page, 'Save').click();
  await expect(page.getByText('This is required')).toBeVisible();
  await radio(page, 'Sale').click();
  await button(page, 'Save').dblclick();
  await expect(button(page, 'Season: 2020')).toBeVisible();
  await expect.poll(() => rider.list('/transactions')).toMatchObject([{ amount: 500 }]);

  await button(page, /^Sale/).click();
  await fill(page, { Amount: '650' });
  await save(page);
  await expectFigures(page, { Income: '$650.00' });
  await button(page, /^Sale/).click();
  await button(page, 'Delete transaction').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No transactions yet')).toBeVisible();
});

test('a run at 23:30 on 31 December in Las Vegas belongs to that year', async ({
  newDevice,
  rider,
}) => {
  await rider.create('/horses', { name: 'Dusty' });
  const device = await newDevice(rider, { timezoneId: 'America/Los_Angeles' });
  const { page } = device;
  await page.clock.setSystemTime('2027-01-01T07:30:00Z');
  await device.open('horses');
  await button(page, /^Dusty/).click();
  await button(page, 'Log run').click();
  await fill(page, { Winnings: '100' });
  await save(page);
  await expectFigures(page, { '2026 season': '$100.00' });
  await expect.poll(() => rider.list('/runs')).toMatchObject([{ date: '2026-12-31' }]);
});
