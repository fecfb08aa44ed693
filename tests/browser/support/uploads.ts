import type { FileChooser, Page } from '@playwright/test';
import { button } from './money';

type Files = Parameters<FileChooser['setFiles']>[0];

/** Picks videos from the library, through the "Add video" of the screen that is showing. */
export async function pickVideos(page: Page, files: Files): Promise<void> {
  await button(page, 'Add video').last().click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose from library').click(),
  ]);
  await chooser.setFiles(files);
}

/** Picks videos, and accepts where the app has filed them. */
export async function chooseVideos(page: Page, files: Files): Promise<void> {
  await pickVideos(page, files);
  await button(page, 'Done').waitFor();
  const adding = page.getByRole('progressbar', { name: 'Adding videos' });
  await adding.waitFor({ state: 'detached', timeout: 60_000 });
  await button(page, 'Done').click();
}
