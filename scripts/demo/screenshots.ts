// Redraws the README's pictures from a running demo: npx tsx scripts/demo/screenshots.ts [address]
import { mkdir } from 'node:fs/promises';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import config from '../../playwright.config';
import { fillSignIn } from '../../tests/browser/support/device';
import { button } from '../../tests/browser/support/money';
import { RIDER } from './season';

const [WIDTH, HEIGHT, GAP] = [390, 844, 24];
const GROUNDS = { light: '#cbd5e1', dark: '#334155' };

const tab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name, exact: true }).last().click();

const SCREENS: ((page: Page) => Promise<void>)[] = [
  (page) => page.getByText('Season net').waitFor(),
  (page) => tab(page, 'Videos'),
  async (page) => {
    await tab(page, 'Horses');
    await button(page, /^Sample Bay/).click();
    await tab(page, 'Runs');
  },
  async (page) => {
    await page.goto('/app/arenas');
    await button(page, /^Sample County Arena/).click();
  },
];

const browser = await chromium.launch(config.use?.launchOptions);
try {
  const baseURL = process.argv[2] ?? 'http://127.0.0.1:3000';
  const page = await browser.newPage({ baseURL, viewport: { width: WIDTH, height: HEIGHT } });
  await page.goto('/app/');
  await fillSignIn(page, RIDER);
  const shots = { light: [] as Buffer[], dark: [] as Buffer[] };
  const schemes = ['light', 'dark'] as const;
  for (const open of SCREENS) {
    await open(page);
    for (const colorScheme of schemes) {
      await page.emulateMedia({ colorScheme });
      // Long enough for the posters to arrive.
      await page.waitForTimeout(2000);
      shots[colorScheme].push(await page.screenshot());
    }
  }
  await mkdir('docs/images', { recursive: true });
  const size = { width: SCREENS.length * (WIDTH + GAP) + GAP, height: HEIGHT + 2 * GAP };
  for (const scheme of schemes) {
    await sharp({ create: { ...size, channels: 3, background: GROUNDS[scheme] } })
      .composite(
        shots[scheme].map((input, n) => ({ input, top: GAP, left: GAP + n * (WIDTH + GAP) })),
      )
      .png({ palette: true })
      .toFile(`docs/images/screens-${scheme}.png`);
  }
} finally {
  await browser.close();
}
