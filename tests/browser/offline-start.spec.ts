import { expect, test } from './support';

test('the app starts with no signal once it has loaded', async ({ device }) => {
  await device.goOffline();
  await device.page.close();

  const page = await device.context.newPage();
  await page.goto('/app/');
  await expect(page.getByRole('heading', { name: 'Hi, Casey' })).toBeVisible();
  const iconFonts = await page.evaluate(() =>
    document.fonts.load('16px ionicons').then((f) => f.length),
  );
  expect(iconFonts).toBeGreaterThan(0);

  await page.goto('/app/sync');
  await expect(page.getByRole('heading', { name: 'Sync', exact: true })).toBeVisible();
});

test('a new build replaces the stored one whole', async ({ newDevice }) => {
  const { page, open } = await newDevice();
  await page.goto('/health');
  await page.evaluate(async () => {
    const older = await caches.open('web-app-older');
    await older.put('/app/index.html', new Response('An older build'));
  });

  await open();
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  const names = await page.evaluate(() => caches.keys());
  expect(names).toHaveLength(1);
  expect(names).not.toContain('web-app-older');
});
