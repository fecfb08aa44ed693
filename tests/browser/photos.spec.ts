import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { makeJpeg } from '../support/media';
import { expect, expectAccessible, shot, test } from './support';
import { button, fill, save } from './support/money';

async function choosePhoto(page: Page, name: string, mimeType: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

/** The width of the picture that the horse's card has drawn, in its own pixels. */
const widthOnCard = (page: Page) =>
  button(page, /^Dusty/)
    .locator('img')
    .evaluate((image: HTMLImageElement) => image.naturalWidth);

test('a photo added offline shows at once, is sent later, and is kept on both phones', async ({
  page,
  device,
  rider,
  newDevice,
}) => {
  await device.goOffline();
  await device.open('horses');
  await button(page, 'Add horse').click();
  await fill(page, { Name: 'Dusty' });
  const png = await sharp(await makeJpeg())
    .resize(2400, 1200)
    .png()
    .toBuffer();
  await choosePhoto(page, 'Dusty.PNG', 'image/png', png);
  await expect(page.getByRole('img', { name: 'Photo' })).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'horse-photo');
  await save(page);
  await page.reload();
  await expect.poll(() => widthOnCard(page)).toBe(2048);

  await device.goOnline();
  await expect.poll(() => rider.list('/horses')).toHaveLength(1);
  const other = await newDevice(rider);
  await other.openTab('Horses');
  await expect.poll(() => widthOnCard(other.page), { timeout: 30_000 }).toBeGreaterThan(0);

  for (const phone of [device, other]) {
    await phone.goOffline();
    await phone.open('horses');
    await expect.poll(() => widthOnCard(phone.page)).toBeGreaterThan(0);
  }
});

test('a file that is no photo gets a message, and the form keeps its text', async ({
  page,
  device,
}) => {
  await device.open('horse-form');
  await fill(page, { Name: 'Dusty' });
  await choosePhoto(page, 'notes.jpg', 'image/jpeg', Buffer.from('not a picture'));
  await expect(page.getByText('That could not be read as a photo')).toBeVisible();
  await button(page, 'OK').click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Dusty');
});
