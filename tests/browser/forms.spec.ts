import { expect, expectAccessible, test } from './support';

test('a form shows errors inline, guards typed text, and saves a double tap once', async ({
  page,
  device,
  rider,
}) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  await device.openTab('Horses');
  await button('Add horse').first().click();

  await field('Breed').fill('Paint');
  await button('Save').click();
  await expect(field('Name')).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByText('Not saved yet')).toBeVisible();
  await expectAccessible(page);

  await button('Close').click();
  await button('Keep editing').click();
  await page.goBack();
  await button('Keep editing').click();
  await expect(field('Breed')).toHaveValue('Paint');

  await field('Name').fill('Dusty');
  await expect(page.getByText('Not saved yet')).toBeHidden();
  await button('Save').dblclick();
  await expect.poll(() => rider.list('/horses')).toMatchObject([{ name: 'Dusty', breed: 'Paint' }]);
  await expect(page.getByRole('dialog')).toBeHidden();
});
