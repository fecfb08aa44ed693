import { expect, expectAccessible, fillSignIn, shot, test } from './support';

test('a new rider signs up, and is still signed in after a reload', async ({ newDevice }) => {
  const { page, open } = await newDevice();
  await open();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('button', { name: 'Sign up', exact: true }).click();
  await expect(page.getByText('Use at least 8 characters')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'sign-up');

  await page.getByLabel('Name').fill('Casey Jones');
  await page.getByLabel('Email').fill(' Casey@Example.com ');
  await page.getByLabel('Password', { exact: true }).fill('turn and burn');
  await page.getByRole('button', { name: 'Sign up', exact: true }).dblclick();
  await expect(page.getByRole('heading', { name: 'Hi, Casey' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Hi, Casey' })).toBeVisible();
  await expect(page).toHaveTitle('Home · Barrel Racing Record');
  await expectAccessible(page);
  await shot(page, 'home-new');
});

test('a wrong password shows inline and keeps the email', async ({ newDevice, rider }) => {
  const { page, open } = await newDevice();
  await open();
  await fillSignIn(page, { email: rider.email, password: 'not the one' });
  await expect(page.getByRole('alert')).toContainText(/email or password/i);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();
  await expect(page.getByLabel('Email')).toHaveValue(rider.email);
  await expectAccessible(page);
  await shot(page, 'sign-in-wrong');
});

test('a network failure keeps the form, and Retry signs in', async ({ newDevice, rider }) => {
  const { page, open, goOffline, goOnline } = await newDevice();
  await open();
  await goOffline();
  await fillSignIn(page, rider);
  await expect(page.getByRole('alert')).toContainText('Cannot reach the server');
  await shot(page, 'sign-in-offline');

  await goOnline();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'Hi, Casey' })).toBeVisible();
});
