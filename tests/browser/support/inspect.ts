import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails on any serious or critical finding of axe-core in what the page shows now. */
export async function expectAccessible(page: Page): Promise<void> {
  await page.evaluate(axe.source);
  const findings = await page.evaluate(async () => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run(
      // react-native-web takes the role, but not aria-modal, off a sheet that another covers.
      { exclude: ['[aria-modal]:not([role])'] },
      { resultTypes: ['violations'], preload: false },
    );
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
      );
  });
  expect(findings).toEqual([]);
}

/** With SHOTS_DIR set, saves NAME-light.png and NAME-dark.png there. Otherwise does nothing. */
export async function shot(page: Page, name: string): Promise<void> {
  const folder = process.env.SHOTS_DIR;
  if (!folder) return;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Long enough for a sheet to finish sliding in.
    await page.waitForTimeout(300);
    await page.screenshot({ path: path.join(folder, `${name}-${colorScheme}.png`) });
  }
}
