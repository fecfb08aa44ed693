import type { Page } from '@playwright/test';
import { listHorse, viewingCopyOf } from '../support/market';
import { makeJpeg, uploadVideo } from '../support/media';
import { expect, expectAccessible, shot, test } from './support';
import { button, shownText } from './support/money';

const bubbles = (page: Page, text: string) => page.getByRole('log').getByText(text);

async function say(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await button(page, 'Send').click();
}

async function filterByPrice(page: Page, min: string, max: string) {
  await button(page, /^Price/).click();
  await page.getByLabel('Min price').fill(min);
  await page.getByLabel('Max price').fill(max);
  await button(page, 'Show horses').click();
}

async function fillListing(page: Page) {
  await page.getByLabel('Title').fill('Finished 1D gelding');
  await page.getByLabel('Price', { exact: true }).fill('$12,500');
  await button(page, /^Location/).click();
  await page.getByRole('searchbox', { name: 'Town or ZIP code' }).fill('lipan tx');
  await button(page, 'Lipan, TX').click();
}

test('acceptance 11: a buyer finds a listing by price and they talk, until it is sold', async ({
  page,
  device,
  rider,
  server,
  newDevice,
}) => {
  const horse = { name: 'Dusty', breed: 'Quarter Horse', sex: 'gelding', birthYear: 2018 };
  const { id: horseId } = await rider.create('/horses', horse);
  await viewingCopyOf(rider, (await uploadVideo(rider, undefined, { horseId })).id);
  await device.open('my-listings');
  await button(page, 'List a horse').click();
  await page.getByRole('radio', { name: 'Dusty' }).click();
  await fillListing(page);
  await page.getByLabel('Description').fill('Hauls alone, stands tied and is 100% sound.');
  await button(page, 'Save').click();
  await expect(shownText(page, 'Add a photo, or a video that has finished').first()).toBeVisible();
  await button(page, 'Add video from log').click();
  await page.getByRole('radio', { name: /Dusty · May 2/ }).click();
  await expect(shownText(page, 'Add a photo, or a video')).toHaveCount(0);
  await shot(page, 'listing-form');
  await button(page, 'Save').click();
  await expect(shownText(page, 'For sale')).toBeVisible();
  await shot(page, 'my-listings');

  const { page: buyer } = await newDevice(await server.signUp('Bea Buyer'));
  await button(buyer, 'Marketplace').click();
  await filterByPrice(buyer, '20,000', '');
  await expect(shownText(buyer, 'No horses match')).toBeVisible();
  await filterByPrice(buyer, '$10,000', '15000');
  await expect(shownText(buyer, '$12,500')).toBeVisible();
  await expectAccessible(buyer);
  await shot(buyer, 'market');
  await button(buyer, /Finished 1D gelding/).click();
  await expect(shownText(buyer, 'Casey Rider')).toBeVisible();
  await expectAccessible(buyer);
  await shot(buyer, 'listing');

  await button(buyer, 'Video 1').click();
  const played = () => buyer.locator('video').evaluate((video: HTMLVideoElement) => video.duration);
  await expect.poll(played).toBeGreaterThan(1);
  await button(buyer, /^Close/).click();
  await button(buyer, 'Message seller').click();
  await say(buyer, 'Is he still available?');
  await expect.poll(() => rider.list('/messages')).toHaveLength(1);

  await device.open();
  await button(page, /^Messages.*1/).click();
  await expect(shownText(page, '1 unread')).toBeVisible();
  await shot(page, 'inbox');
  await button(page, /Bea Buyer/).click();
  await expect(bubbles(page, 'Is he still available?')).toBeVisible();
  await say(page, 'He is. Come and try him on Sunday.');
  await expect(bubbles(buyer, 'Come and try him on Sunday')).toBeVisible();
  await expect(bubbles(buyer, 'Is he still available?')).toHaveCount(1);
  await expect.poll(async () => (await rider.ok('GET', '/threads')).unread).toBe(0);
  await expectAccessible(buyer);
  await shot(buyer, 'thread');

  await button(page, 'View listing').click();
  await button(page, 'Mark sold').click();
  await button(page.getByRole('dialog'), 'Mark sold').click();
  await expect(button(page, 'List again')).toBeVisible();
  await button(buyer, 'Back').click();
  await expect(shownText(buyer, 'This listing has ended').first()).toBeVisible();
  await button(buyer, 'Back').click();
  await expect(shownText(buyer, 'No horses match')).toBeVisible();
});

test('a message that fails stays across a restart, and Retry sends it once', async ({
  page,
  device,
  server,
}) => {
  const seller = await server.signUp('Sam Seller');
  await device.open(`market/${(await listHorse(seller)).id}`);
  await button(page, 'Message seller').click();
  await expect(shownText(page, 'No messages yet')).toBeVisible();
  await device.goOffline();
  await say(page, 'Would you take 11,000?');
  await expect(shownText(page, 'Not sent · No signal')).toBeVisible();
  await shot(page, 'thread-failed');

  await device.open('inbox');
  await button(page, /Sam Seller.*Not sent/).click();
  await expect(bubbles(page, 'Would you take 11,000?')).toBeVisible();
  await device.goOnline();
  await button(page, 'Retry').click();
  await expect(page.getByRole('log').getByText(/\d:\d\d [AP]M/)).toBeVisible();
  await expect(bubbles(page, 'Would you take 11,000?')).toHaveCount(1);
  expect(await seller.list('/messages')).toHaveLength(1);
});

test('a listing waits for a new horse and photo, and is edited, withdrawn and deleted', async ({
  page,
  device,
  rider,
}) => {
  const mine = () => rider.list('/listings?mine=true');
  await device.open('my-listings');
  await button(page, 'List a horse').click();
  await fillListing(page);
  await device.goOffline();
  await button(page, 'New horse').click();
  await page.getByLabel('Name', { exact: true }).fill('Peanut');
  await button(page, 'Save horse').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  const photo = { name: 'peanut.jpg', mimeType: 'image/jpeg', buffer: await makeJpeg() };
  await (await choosing).setFiles(photo);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shownText(page, 'Cannot reach the server')).toBeVisible();
  await device.goOnline();
  await button(page, 'Save').click();
  await expect(shownText(page, 'For sale')).toBeVisible();

  await button(page, 'Edit').click();
  await page.getByLabel('Price', { exact: true }).fill('9999,50');
  await button(page, 'Save').click();
  await expect(shownText(page, '$9,999.50')).toBeVisible();
  await button(page, 'Withdraw').click();
  await button(page.getByRole('dialog'), 'Withdraw').click();
  await expect(shownText(page, 'Withdrawn')).toBeVisible();
  expect(await mine()).toMatchObject([{ status: 'withdrawn', price: 9999.5, town: 'Lipan, TX' }]);

  await button(page, 'Edit').click();
  await button(page, 'Delete listing').click();
  await button(page, 'Delete').click();
  await expect(shownText(page, 'Nothing listed')).toBeVisible();
});

test("says so when offline, and when a listing is someone else's", async ({
  page,
  device,
  server,
}) => {
  const listing = await listHorse(await server.signUp());
  await device.open(`listing-form?listingId=${listing.id}`);
  await expect(shownText(page, 'This listing is not yours')).toBeVisible();

  await device.goOffline();
  await device.open('market');
  await expect(shownText(page, 'You’re offline').last()).toBeVisible();
  await shot(page, 'market-offline');
  await device.goOnline();
  await expect(shownText(page, listing.title)).toBeVisible();
  const cover = page.getByRole('img', { name: 'Cover photo' });
  await expect(cover).toHaveJSProperty('naturalWidth', 320);
});
