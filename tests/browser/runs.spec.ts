import { makeVideo } from '../support/media';
import { expect, expectAccessible, shot, test } from './support';
import { button, expectFigures, fill, radio, save, shownText } from './support/money';

const YEAR = new Date().getFullYear();

test.beforeEach(async ({ rider, device, page }) => {
  await rider.create('/horses', { name: 'Dusty' });
  await device.open('horses');
  await button(page, /^Dusty/).click();
  await button(page, 'Log run').click();
});

test('acceptance 2: a run feeds earnings and Money, and follows its edits', async ({
  page,
  device,
  rider,
}) => {
  await fill(page, { Time: '15.912', 'Winning time': '15.3', Division: '2d', Placing: '1st' });
  await fill(page, { 'Entry fee': '50', Winnings: '320', Notes: 'Wide on second' });
  await button(page, 'Add side pot').click();
  await fill(page, { 'Side pot name': 'Derby', 'Pot winnings': '80' });
  await expectAccessible(page);
  await shot(page, 'run-form-money');
  await button(page, 'Save').dblclick();
  await expectFigures(page, { [`${YEAR} season`]: '$400.00', Lifetime: '$400.00' });
  await page.getByRole('tab', { name: 'Runs' }).click();
  await button(page, /15\.912/).click();
  await expect(page.getByText('Wide on second')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'runs');

  await button(page, 'Back').click();
  await expect(button(page, /^Dusty/)).toContainText('$400');
  await device.openTab('Money');
  await expectFigures(page, { Income: '$400.00', Expenses: '$50.00', Net: '$350.00' });
  await expect.poll(() => rider.list('/runs')).toMatchObject([{ division: '2D', placing: 1 }]);

  await button(page, /^Entry fees/).click();
  await expect(page.getByRole('heading', { name: 'Dusty’s run' })).toBeVisible();
  await shot(page, 'run');
  await button(page, 'Edit run').click();
  await fill(page, { 'Pot fee': '25' });
  await save(page);
  await button(page, 'Back').click();
  await expectFigures(page, { Income: '$400.00', Expenses: '$75.00' });

  await button(page, /^Winnings/).click();
  await button(page, 'Delete run').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No transactions yet')).toBeVisible();
  await expect.poll(() => rider.list('/transactions')).toEqual([]);
});

test('the form suggests a division, and never overwrites the rider’s', async ({ page, rider }) => {
  const division = page.getByLabel('Division', { exact: true });
  await radio(page, '3D').click();
  await fill(page, { 'Winning time': '15.000' });
  const examples = { '15.499': '1D', '15.500': '2D', '16.999': '3D', '17.000': '4D' };
  for (const [Time, suggested] of Object.entries(examples)) {
    await fill(page, { Time });
    await expect(page.getByText(`Suggested: ${suggested}`)).toBeVisible();
    await expect(division).toHaveValue('3D');
  }
  await shot(page, 'run-form');

  await button(page, 'Split: 4D standard').click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await fill(page, { Gaps: '1, 0.5' });
  await button(page, 'Save').click();
  await expect(page.getByText('List up to 10 rising seconds')).toBeVisible();
  await fill(page, { Gaps: '.5 3', Time: '16.002', 'Winning time': '15.502' });
  await button(page, 'Use 2D').click();
  await save(page);
  await expect
    .poll(() => rider.list('/runs'))
    .toMatchObject([{ division: '2D', split: '0, 0.5, 3' }]);
});

test('a value out of range gets a message, and the form keeps what was typed', async ({
  page,
  rider,
}) => {
  const typed = { Time: '15234', 'Entry fee': '12.345', Winnings: '-5', Notes: 'Deep ground' };
  await fill(page, typed);
  await button(page, 'Save').click();
  for (const message of ['at most 999.999', 'at most two decimals', 'cannot be negative']) {
    await expect(page.getByRole('alert').filter({ hasText: message })).toBeVisible();
  }
  for (const [label, value] of Object.entries(typed)) {
    await expect(page.getByLabel(label, { exact: true })).toHaveValue(value);
  }
  await shot(page, 'run-form-errors');

  await fill(page, { Time: ' 15,2s', 'Entry fee': '1250,50', Winnings: '$1,250.50' });
  await save(page);
  await expect
    .poll(() => rider.list('/runs'))
    .toMatchObject([{ timeSec: 15.2, fee: 1250.5, winnings: 1250.5, notes: 'Deep ground' }]);
});

test('a run needs only a horse and a date, and "No time" empties the time', async ({
  page,
  rider,
}) => {
  await fill(page, { Time: '15.2' });
  await button(page, 'No time').click();
  await page.getByRole('switch', { name: 'Knocked barrel' }).click();
  await save(page);
  await page.getByRole('tab', { name: 'Runs' }).click();
  await expect(shownText(page, 'No time')).toBeVisible();
  await expect.poll(() => rider.list('/runs')).toMatchObject([{ timeSec: null, penalty: true }]);
  expect(await rider.list('/transactions')).toEqual([]);
});

test('a video attached before the run is saved takes the run’s horse, arena and date', async ({
  page,
  device,
  rider,
}) => {
  await device.goOffline();
  await button(page, 'Add video').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  const buffer = Buffer.from(makeVideo());
  await (await chooser).setFiles({ name: 'run.mp4', mimeType: 'video/mp4', buffer });
  await expect(button(page, /^Play Dusty/)).toBeVisible();
  await shot(page, 'run-form-video');
  await button(page, /^Arena:/).click();
  await button(page, 'New arena').click();
  await fill(page, { Name: 'Lone Star' });
  await page.getByRole('dialog').getByRole('button', { name: /^Save/ }).click();
  await expect(button(page, 'Arena: Lone Star')).toBeVisible();
  await fill(page, { Date: '2026-05-05', Time: '15.2' });
  await shot(page, 'run-form-top');
  await save(page);
  await page.getByRole('tab', { name: 'Videos' }).click();
  await expect(button(page, /^Dusty.*15\.200/)).toContainText('15.200');
  await shot(page, 'horse-videos');
  await page.getByRole('tab', { name: 'Runs' }).click();
  await button(page, /15\.200/).click();
  await expect(button(page, /^Play Dusty/)).toBeVisible();
  await shot(page, 'runs-video');

  await device.goOnline();
  await expect.poll(() => rider.list('/videos')).toMatchObject([{ status: 'ready' }]);
  const [{ id: runId, horseId, arenaId }] = await rider.list('/runs');
  expect(arenaId).not.toBeNull();
  expect(await rider.list('/videos')).toMatchObject([
    { runId, horseId, arenaId, date: '2026-05-05' },
  ]);
});
