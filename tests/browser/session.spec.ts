import { expect, expectAccessible, shot, test } from './support';

const YEAR_MS = 366 * 24 * 60 * 60 * 1000;

test('an ended session asks for the password over the app', async ({ page, server, rider }) => {
  await page.getByRole('button', { name: 'Sync' }).click();
  server.advance(2 * YEAR_MS);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await expect(page.getByLabel('Email')).toHaveValue(rider.email);
  await expectAccessible(page);
  await shot(page, 'sign-in-again');

  await page.getByRole('button', { name: 'Back' }).click();
  const banner = page.getByText('Session ended').filter({ visible: true });
  await expect(banner).toBeVisible();
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByLabel('Password', { exact: true }).fill(rider.password);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Sync', exact: true })).toBeVisible();
  await expect(banner).toBeHidden();
});

test('a second tab waits until it is told to take over', async ({ page, device }) => {
  const second = await device.context.newPage();
  await second.goto('/app/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await expectAccessible(second);
  await shot(second, 'another-tab');

  await second.getByRole('button', { name: 'Use this tab' }).click();
  await expect(second.getByRole('heading', { name: 'Hi, Casey' })).toBeVisible();
  await expect(page.getByText('Open in another tab')).toBeVisible();
});

test('a reloaded screen keeps its place, and Back leads to Home', async ({ page }) => {
  await page.getByRole('button', { name: 'Sync' }).click();
  await expect(page).toHaveURL(/\/app\/sync$/);
  await page.reload();
  await expect(page).toHaveTitle('Sync · Barrel Racing Record');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Hi, Casey' })).toBeVisible();
  await expect(page).toHaveURL(/\/app\/home$/);
});

test('Home has two panes on a wide screen, and one on a small phone', async ({ page }) => {
  const season = page.getByRole('button', { name: 'Season net' });
  const more = page.getByRole('heading', { name: 'More' });
  const gapAcross = async () => (await more.boundingBox())!.x - (await season.boundingBox())!.x;

  await page.setViewportSize({ width: 1180, height: 820 });
  await expect.poll(gapAcross).toBeGreaterThan(400);
  await expectAccessible(page);
  await shot(page, 'home-wide');

  await page.setViewportSize({ width: 320, height: 568 });
  await expect.poll(gapAcross).toBe(0);
  await shot(page, 'home-small');
});
