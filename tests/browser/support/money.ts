import { expect, type Locator, type Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const radio = (within: Page | Locator, name: string) =>
  within.getByRole('radio', { name, exact: true });

export const shownText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** Types into text boxes, by their labels. */
export async function fill(within: Page | Locator, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await within.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(value);
  }
}

/** Saves the open form and waits for it to close. */
export async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toHaveCount(0);
}

/** Checks the figures of a totals board or of Home's tiles, by their labels. */
export async function expectFigures(page: Page, figures: Record<string, string>) {
  for (const [label, value] of Object.entries(figures)) {
    await expect(
      page.getByRole('group', { name: `${label}: ${value}`, exact: true }),
    ).toBeVisible();
  }
}
