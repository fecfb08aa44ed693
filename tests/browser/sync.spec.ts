import { expect, expectAccessible, shot, test, type Device } from './support';

const button = ({ page }: Device, name: string) => page.getByRole('button', { name, exact: true });

async function editHorse(device: Device, name: string, changes: Record<string, string>) {
  const { page } = device;
  await device.openTab('Horses');
  await page.getByRole('button', { name }).click();
  await button(device, 'Edit horse').click();
  for (const [label, text] of Object.entries(changes)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }
  await button(device, 'Save').click();
  await button(device, 'Back').click();
  await device.openTab('Home');
}

test('two phones edit one horse: both edits survive, and the clash waits for the rider', async ({
  rider,
  newDevice,
}) => {
  const { id } = await rider.create('/horses', { name: 'Dusty' });
  const stored = () => rider.ok('GET', `/horses/${id}`);
  const [truck, barn] = await Promise.all([newDevice(rider), newDevice(rider)]);
  const { page } = truck;
  await truck.openTab('Horses');
  await expect(page.getByRole('button', { name: 'Dusty' })).toBeVisible();

  await truck.goOffline();
  await editHorse(truck, 'Dusty', { Name: 'Dusty Rose', Breed: 'Quarter Horse' });
  await page.reload();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'home-offline');
  await button(truck, 'Sync, 1 change waiting').click();
  await expect(page.getByText('1 change waiting to be sent')).toBeVisible();
  await shot(page, 'sync-waiting');
  await button(truck, 'Back').click();

  await editHorse(barn, 'Dusty', { Name: 'Dust Devil' });
  await expect.poll(stored).toMatchObject({ name: 'Dust Devil' });

  await truck.goOnline();
  await button(truck, 'Review').click();
  await expect.poll(stored).toMatchObject({ name: 'Dust Devil', breed: 'Quarter Horse' });
  await expect(page.getByRole('main')).toContainText(/Yours\s*Dusty Rose\s*Saved now\s*Dust Devil/);
  await expectAccessible(page);
  await shot(page, 'sync-set-aside');

  await button(truck, 'Use mine').click();
  await expect(page.getByText('Nothing to decide')).toBeVisible();
  await expect.poll(stored).toMatchObject({ name: 'Dusty Rose', breed: 'Quarter Horse' });

  await button(barn, 'Sync').click();
  await button(barn, 'Sync now').click();
  await button(barn, 'Back').click();
  await barn.openTab('Horses');
  await expect(barn.page.getByRole('button', { name: 'Dusty Rose' })).toBeVisible();
});

test('an edit to a horse deleted elsewhere can be discarded', async ({ rider, device, page }) => {
  const { id } = await rider.create('/horses', { name: 'Dusty' });
  await device.open('horses');
  await expect(page.getByRole('button', { name: 'Dusty' })).toBeVisible();
  await device.goOffline();
  await editHorse(device, 'Dusty', { Breed: 'Paint' });
  await rider.ok('DELETE', `/horses/${id}`);

  await device.goOnline();
  await button(device, 'Review').click();
  await expect(page.getByRole('main')).toContainText(/deleted on another device.*Paint/);
  await shot(page, 'sync-deleted');
  await button(device, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('Nothing to decide')).toBeVisible();
  expect(await rider.list('/horses')).toEqual([]);
});
