import { expect, expectAccessible, shot, test } from './support';
import { button, expectFigures, fill, radio, save, shownText } from './support/money';

const YEAR = new Date().getFullYear();
const date = `${YEAR}-01-02`;

test('acceptance 1: a first horse appears in the list, once after a double tap', async ({
  page,
  device,
  rider,
}) => {
  await device.openTab('Horses');
  await expect(page.getByText('No horses yet')).toBeVisible();
  await shot(page, 'horses-empty');
  await button(page, 'Add horse').click();
  await fill(page, { 'Birth year': '19' });
  await button(page, 'Save').click();
  await expect(page.getByText('This is required')).toBeVisible();
  await expect(page.getByText('Use a whole number from 1900 to 2199')).toBeVisible();
  await fill(page, { Name: 'Dusty', Breed: 'Quarter Horse', 'Birth year': String(YEAR - 8) });
  await radio(page, 'Gelding').click();
  await expectAccessible(page);
  await shot(page, 'horse-form');
  await button(page, 'Save').dblclick();

  await expect(button(page, /^Dusty/)).toContainText('Gelding · 8 years · Quarter Horse');
  await expect.poll(() => rider.list('/horses')).toMatchObject([{ name: 'Dusty' }]);
  await expectAccessible(page);
  await shot(page, 'horses');
});

test('acceptance 3: the chart counts runs by division, and by season', async ({
  page,
  device,
  rider,
}) => {
  const horse = await rider.create('/horses', { name: 'Dusty' });
  await rider.create('/runs', { horseId: horse.id, date: '2020-05-05' });
  await device.open(`horses/${horse.id}`);
  for (const Division of ['1D', '2d', '2 - D']) {
    await button(page, 'Log run').click();
    await fill(page, { Division });
    await save(page);
  }
  await page.getByRole('tab', { name: 'Divisions' }).click();
  const chart = page.getByRole('img', { name: 'Runs by division' });
  await expect(chart).toHaveAccessibleName(/1D: 1, 2D: 2, 3D: 0, 4D: 0, Unplaced: 1$/);
  await expectAccessible(page);
  await shot(page, 'divisions');
  await radio(page, '2020').click();
  await expect(chart).toHaveAccessibleName(/1D: 0, 2D: 0, 3D: 0, 4D: 0, Unplaced: 1$/);
});

test('acceptance 10: a share link shows earnings signed out, until it is revoked', async ({
  page,
  device,
  newDevice,
}) => {
  await device.goOffline();
  await device.open('run-form');
  await button(page, 'New horse').click();
  await fill(page, { Name: 'Dusty' });
  await button(page, 'Save horse').click();
  await expect(radio(page, 'Dusty')).toBeChecked();
  await fill(page, { Winnings: '1250.5' });
  await save(page);
  await device.openTab('Horses');
  await button(page, /^Dusty/).click();
  await button(page, 'Share').click();
  await button(page, 'Create link').click();
  await expect(page.getByText('You’re offline. Making a link needs a connection.')).toBeVisible();

  await device.goOnline();
  await button(page, 'Create link').click();
  const link = await page.getByText(/\/s\/\w+$/).innerText();
  await device.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy link').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(link);
  await expectAccessible(page);
  await shot(page, 'share');

  const { page: viewer } = await newDevice(null, { javaScriptEnabled: false });
  await viewer.goto(new URL(link).pathname);
  await expect(viewer.getByRole('heading')).toHaveText('Dusty');
  await expect(viewer.getByRole('definition')).toHaveText('$1,250.50');
  await shot(viewer, 'share-page');

  await button(page, 'Revoke link').click();
  await expect(page.getByText('The link no longer works.')).toBeVisible();
  await viewer.reload();
  await expect(viewer.getByRole('heading')).toContainText('not available');
  await shot(viewer, 'share-gone');
});

test('a cost makes one expense, unless "Add to Money" is off', async ({ page, device, rider }) => {
  const horse = await rider.create('/horses', { name: 'Dusty' });
  await device.open(`horses/${horse.id}?tab=health`);
  await button(page, 'Add health record').click();
  await radio(page, 'Farrier').click();
  await fill(page, { 'Product or treatment': 'Front shoes', Cost: '120', Notes: 'Rim shoes' });
  await expect(page.getByRole('switch', { name: 'Add to Money' })).toBeChecked();
  await shot(page, 'health-form');
  await save(page);
  await expectAccessible(page);
  await shot(page, 'health');

  await page.getByRole('tab', { name: 'Nutrition' }).click();
  await button(page, 'Add feed').click();
  await fill(page, { Feed: 'Alfalfa', Amount: '2 flakes', Cost: '30', Ended: '2020-01-01' });
  await page.getByRole('switch', { name: 'Add to Money' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('The end is before the start')).toBeVisible();
  await fill(page, { Ended: '' });
  await save(page);
  await expect(button(page, /^Alfalfa/)).toContainText('$30.00');
  await shot(page, 'nutrition');

  await device.open('money');
  await expectFigures(page, { Expenses: '$120.00' });
  await button(page, /^Front shoes/).click();
  await expect(page.getByRole('tab', { name: 'Health' })).toHaveAttribute('aria-selected', 'true');
});

test('deleting a horse offers Archive first, then names what goes with it', async ({
  page,
  device,
  rider,
}) => {
  const { id: horseId } = await rider.create('/horses', { name: 'Dusty' });
  const run = await rider.create('/runs', { horseId, date, fee: 50, winnings: 320 });
  await rider.create('/health-records', { horseId, date, type: 'vet', cost: 25 });
  await rider.create('/videos', { runId: run.id, date, sizeBytes: 1000 });
  await device.open(`horses/${horseId}`);
  await shot(page, 'overview');
  await button(page, 'Delete horse').click();
  await button(page, 'Archive').click();
  await expect(button(page, 'Restore')).toBeVisible();
  await device.open('money');
  await expectFigures(page, { Income: '$320.00', Expenses: '$75.00' });

  await device.openTab('Horses');
  await button(page, 'Archived (1)').click();
  await button(page, /^Dusty/).click();
  await button(page, 'Restore').click();
  await button(page, 'Delete horse').click();
  await button(page, 'Delete instead').click();
  await expect(shownText(page, /^1 video has not been uploaded yet/)).toContainText(
    'This also deletes 1 run, 1 care record, $320.00 of income and $75.00 of expenses.',
  );
  await shot(page, 'delete-horse');
  await button(page, 'Delete').click();
  await expect(shownText(page, 'No horses yet')).toBeVisible();
  await expect.poll(() => rider.list('/transactions')).toEqual([]);
  expect(await rider.list('/videos?trashed=true')).toHaveLength(1);
});
