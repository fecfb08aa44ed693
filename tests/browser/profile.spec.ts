import type { Page } from '@playwright/test';
import { makeJpeg } from '../support/media';
import { expect, expectAccessible, fillSignIn, shot, test } from './support';
import { button, shownText } from './support/money';

async function pickPhoto(page: Page, opener: string | RegExp, colour: string) {
  const buffer = await makeJpeg({ colour });
  const choosing = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await choosing).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function saveSheet(page: Page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('the whole profile works offline, survives a restart, and syncs', async ({
  page,
  device,
  rider,
}) => {
  const { id: horseId } = await rider.create('/horses', { name: 'Dusty' });
  await rider.create('/runs', { horseId, date: '2019-05-02', winnings: 1250.5 });
  await device.open('profile');
  await expect(shownText(page, '$1,250.50').first()).toBeVisible();
  await shot(page, 'profile-empty');
  await device.goOffline();

  await pickPhoto(page, /Add photo/, '#3366cc');
  await expect(button(page, /Change photo/)).toBeVisible();
  await page.getByLabel('Bio').fill('Third-generation barrel racer.');
  await button(page, 'Save bio').click();
  await button(page, 'Add membership').click();
  await page.getByLabel('Association').fill('NBHA');
  await page.getByLabel('Member number').fill('104233');
  await pickPhoto(page, 'Choose photo', '#aa3333');
  await expect(button(page, /^Remove/)).toBeVisible();
  await saveSheet(page);
  await button(page, 'Add long-term goal').click();
  await page.getByLabel('Goal', { exact: true }).fill('Qualify for the NFR');
  await saveSheet(page);
  await page.getByRole('checkbox', { name: 'Qualify for the NFR' }).click();
  for (const [caption, colour] of Object.entries({ Buckle: '#ccaa33', Vegas: '#339966' })) {
    await button(page, 'Add picture').click();
    await pickPhoto(page, 'Choose photo', colour);
    await expect(button(page, /^Remove/)).toBeVisible();
    await page.getByLabel('Caption').fill(caption);
    await saveSheet(page);
  }
  await button(page, 'Arrange pictures').click();
  await button(page, 'Move Vegas earlier').click();
  await expect(button(page, 'Move Buckle later')).toBeDisabled();
  await shot(page, 'profile-board');

  await device.open('profile');
  await expect(page.getByLabel('Bio')).toHaveValue('Third-generation barrel racer.');
  await expect(page.getByRole('checkbox', { name: 'Qualify for the NFR' })).toBeChecked();
  await expect(page.getByRole('img', { name: 'NBHA card' })).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await expectAccessible(page);
  await shot(page, 'profile');

  await device.goOnline();
  const board = async () =>
    (await rider.list('/vision-items'))
      .sort((a, b) => a.order - b.order)
      .map((each) => each.caption);
  await expect.poll(board).toEqual(['Vegas', 'Buckle']);
  expect(await rider.list('/goals')).toMatchObject([{ horizon: 'long', done: true }]);
  const { bio, memberships } = await rider.ok('GET', `/profiles/${rider.id}`);
  expect([bio, memberships[0].number]).toEqual(['Third-generation barrel racer.', '104233']);
  await expect
    .poll(async () => (await rider.get(memberships[0].photoUrl)).body.status)
    .toBe('ready');
});

test('settings change the name, home, season and theme', async ({ page, device, rider }) => {
  await button(page, /^Profile/).click();
  await button(page, 'Settings').click();
  await button(page, /^Name/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Casey Jo');
  await saveSheet(page);
  await button(page, /^Home location/).click();
  await page.getByRole('searchbox').fill('Lipan, Texas');
  await button(page, 'Lipan, TX').click();
  await button(page, /^Season starts/).click();
  await page.getByRole('radio', { name: 'October' }).click();
  await expect
    .poll(() => rider.ok('GET', `/users/${rider.id}`))
    .toMatchObject({ displayName: 'Casey Jo', homeName: 'Lipan, TX', seasonStartMonth: 10 });
  await shot(page, 'settings');

  await page.getByRole('radio', { name: 'Dark' }).click();
  await device.open('settings');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expectAccessible(page);
});

test('changing the password signs out other devices, and not this one', async ({
  page,
  device,
  rider,
}) => {
  await device.open('settings');
  await button(page, /^Change password/).click();
  await page.getByLabel('Current password', { exact: true }).fill('not my password');
  await page.getByLabel('New password', { exact: true }).fill('cloverleaf 2027');
  await button(page, 'Save').click();
  await expect(shownText(page, 'That is not your password')).toBeVisible();
  await page.getByLabel('Current password', { exact: true }).fill(rider.password);
  await button(page, 'Save').click();
  await button(page, 'OK').click();
  expect((await rider.get('/horses')).status).toBe(401);
  await device.open('my-listings');
  await expect(shownText(page, 'Nothing listed')).toBeVisible();

  await device.open('settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await fillSignIn(page, { ...rider, password: 'cloverleaf 2027' });
  await expect(page.getByLabel('Password', { exact: true })).toHaveCount(0);
});

test('signing out says what is unsent, and keeps it', async ({ page, device, rider }) => {
  await device.open('profile');
  await device.goOffline();
  await button(page, 'Add short-term goal').click();
  await page.getByLabel('Goal', { exact: true }).fill('Tighter first barrel');
  await saveSheet(page);
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(shownText(page, 'Not sent yet: 1 change.')).toBeVisible();
  await shot(page, 'sign-out');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await device.goOnline();
  await fillSignIn(page, rider);
  await expect.poll(() => rider.list('/goals')).toMatchObject([{ text: 'Tighter first barrel' }]);
});

test('deleting the account needs the password, and ends it', async ({ page, device, rider }) => {
  await device.open('settings');
  await button(page, 'Delete account').click();
  for (const password of ['not my password', rider.password]) {
    expect((await rider.get('/horses')).status).toBe(200);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await shot(page, 'delete-account');
    await button(page, 'Delete my account').click();
    await button(page, 'Delete').click();
    const wrong = password !== rider.password;
    await expect(
      wrong ? shownText(page, 'not your password') : button(page, 'Sign in'),
    ).toBeVisible();
  }
  await fillSignIn(page, rider);
  await expect(shownText(page, 'Wrong email or password')).toBeVisible();
});
